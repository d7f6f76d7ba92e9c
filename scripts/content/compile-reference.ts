import omit from 'lodash/omit';

import type { ReferenceEntry } from '@/types/reference';

import type { ContentSource } from './schemas';

const MODULE_NAME = /(?<=^(?:from|import) )\w+/gm;
/** Excludes the methods of a string literal, which completions order separately. */
const MEMBER_NAME = /(?<=[\w)\]]\.|^from \S+ import .*)\b\w+/gm;

export function compileReference({
  lessons,
  examples,
  reference,
}: ContentSource): ReferenceEntry[] {
  const steps = lessons.flatMap((lesson) => lesson.steps);
  const solutions = steps.filter((step) => step.kind === 'exercise').map((step) => step.solution);
  const programs = [...steps.filter((step) => step.kind === 'code'), ...examples];
  const code = [...solutions, ...programs.map((program) => program.code)].join('\n');
  const moduleNames: string[] = code.match(MODULE_NAME) ?? [];
  const memberNames: string[] = code.match(MEMBER_NAME) ?? [];
  return reference.map((entry) => {
    const usedNames = entry.kind === 'module' ? moduleNames : memberNames;
    return {
      ...omit(entry, 'filePath', 'concepts'),
      usageCount: usedNames.filter((name) => name === entry.name).length,
    };
  });
}
