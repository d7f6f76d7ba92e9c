import { readFileSync } from 'node:fs';

import MarkdownIt from 'markdown-it';

import type { ContentIssue } from '@/scripts/content/content-issue';
import {
  listDiagramFences,
  type DiagramFence,
} from '@/scripts/content/diagram/list-diagram-fences';
import { CONTENT_DIRECTORY, isWithinPath } from '@/scripts/content/paths';
import { readContent } from '@/scripts/content/read-content';

export function readMarkdownFences(filePath: string): DiagramFence[] {
  return new MarkdownIt()
    .parse(readFileSync(filePath, 'utf8'), {})
    .filter(({ info }) => info === 'diagram')
    .map(({ content }, index) => ({
      filePath,
      location: `fence ${index + 1}`,
      block: { kind: 'diagram', source: content },
      defaultProgram: { code: '' },
    }));
}

/** `selectedPaths` are absolute content paths or Markdown files. None selects all content. */
export function selectFences(selectedPaths: string[]): {
  fences: DiagramFence[];
  issues: ContentIssue[];
} {
  function isSelected({ filePath }: { filePath: string }): boolean {
    return (
      selectedPaths.length === 0 ||
      selectedPaths.some((selectedPath) => isWithinPath(filePath, selectedPath))
    );
  }
  const { source, issues } = readContent(CONTENT_DIRECTORY);
  const markdownPaths = selectedPaths.filter((filePath) => filePath.endsWith('.md'));
  return {
    fences: [
      ...listDiagramFences(source).filter(isSelected),
      ...markdownPaths.flatMap(readMarkdownFences),
    ],
    issues: issues.filter(isSelected),
  };
}
