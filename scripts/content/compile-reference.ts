import omit from 'lodash/omit';

import type { ReferenceEntry } from '@/types/reference';

import type { ContentSource } from './schemas';

const MODULE_NAME = /(?<=^(?:from|import) )\w+/gm;
/** Excludes the methods of a string literal, which completions order separately. */
const MEMBER_NAME = /(?<=[\w)\]]\.|^from \S+ import .*)\b\w+/gm;
/** Excludes attribute reads, so that `node.right` is not a use of `turtle.right()`. */
const CALLABLE_NAME = /(?<=[\w)\]]\.)\w+(?=\()|(?<=^from \S+ import .*)\b\w+/gm;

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
  const callableNames: string[] = code.match(CALLABLE_NAME) ?? [];
  const namesByKind: Partial<Record<ReferenceEntry['kind'], string[]>> = {
    module: moduleNames,
    function: callableNames,
    method: callableNames,
  };
  return reference.map((entry) => {
    const usedNames = namesByKind[entry.kind] ?? memberNames;
    return {
      ...omit(entry, 'filePath', 'concepts'),
      usageCount: usedNames.filter((name) => name === entry.name).length,
    };
  });
}
