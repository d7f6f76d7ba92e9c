import { readdirSync } from 'node:fs';
import path from 'node:path';

import { checkLayout } from '@/domain/diagram/check-layout';
import { layOutDiagram } from '@/domain/diagram/diagram-layout';
import { getStdout, type BuildProgram } from '@/scripts/content/build-program';
import { createIssues, type ContentIssue } from '@/scripts/content/content-issue';
import { readScript, SCRIPT_DIRECTORY } from '@/scripts/content/read-script';
import { runCachedPrograms } from '@/scripts/content/run-cached-programs';

import { parseDiagramSpec } from './diagram-schemas';
import type { DiagramFence } from './list-diagram-fences';

const MAIN_SCRIPT = readScript('print_figure.py');
const FIGURE_MODULES = Object.fromEntries(
  readdirSync(path.join(SCRIPT_DIRECTORY, 'figures'))
    .filter((name) => name.endsWith('.py'))
    .map((name) => [`figures/${name}`, readScript(`figures/${name}`)]),
);

interface PanelJob {
  fence: DiagramFence;
  caption?: string;
  title?: string;
  program: BuildProgram;
}

/** A panel's program is the diagram's code, then the `run` of every panel up to that one. */
function listPanelJobs(fence: DiagramFence): PanelJob[] {
  const { caption, panels } = parseDiagramSpec(fence.block.source ?? '');
  return panels.map(({ title, ...panel }, index) => {
    const spec = panel.code === undefined ? { ...fence.defaultProgram, ...panel } : panel;
    const statements = panels.slice(0, index + 1).flatMap(({ run }) => run ?? []);
    const request = JSON.stringify({ ...spec, code: [spec.code, ...statements].join('\n') });
    const inputFiles = { ...fence.inputFiles, ...FIGURE_MODULES, 'request.json': request };
    const program = { code: MAIN_SCRIPT, stdin: spec.stdin, inputFiles };
    return { fence, caption, title: (title ?? panel.run)?.trimEnd(), program };
  });
}

function getLastLine(text: string): string {
  return text.trimEnd().split('\n').at(-1) ?? '';
}

/** Runs each fence's code, and replaces its block's `source` with the resulting `diagram`. */
export async function evaluateDiagrams(fences: DiagramFence[]): Promise<ContentIssue[]> {
  const runs = await runCachedPrograms(fences.flatMap(listPanelJobs), ({ program }) => program);
  return fences.flatMap((fence) => {
    const panelRuns = runs.filter(({ item }) => item.fence === fence);
    const messages = panelRuns.flatMap(({ result }) =>
      result.error ? getLastLine(result.error) : [],
    );
    if (messages.length === 0) {
      const panels = panelRuns.map(({ item, result }) => ({
        title: item.title,
        figure: JSON.parse(getLastLine(getStdout(result))),
      }));
      fence.block.diagram = { panels, caption: panelRuns[0]?.item.caption };
      delete fence.block.source;
      messages.push(...checkLayout(layOutDiagram(fence.block.diagram)));
    }
    return createIssues(
      fence,
      messages.map((message) => `diagram: ${message}`),
    );
  });
}
