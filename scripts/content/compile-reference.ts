import omit from 'lodash/omit';
import sumBy from 'lodash/sumBy';

import type { ReferenceEntry } from '@/types/reference';

import type { ContentSource } from './schemas';

const MODULE_NAME = /(?<=^(?:from|import) )\w+/gm;
/** Excludes the methods of a string literal, which completions order separately. */
const MEMBER_NAME = /(?<=[\w)\]]\.|^from \S+ import .*)\b\w+/gm;
/** Excludes attribute reads, so that `node.right` is not a use of `turtle.right()`. */
const CALLABLE_NAME = /(?<=[\w)\]]\.)\w+(?=\()|(?<=^from \S+ import .*)\b\w+/gm;

interface NameUsage {
  moduleNames: string[];
  memberNames: string[];
  callableNames: string[];
}

const USAGE_FIELDS: Partial<Record<ReferenceEntry['kind'], keyof NameUsage>> = {
  module: 'moduleNames',
  function: 'callableNames',
  method: 'callableNames',
};

function findNameUsage(code: string): NameUsage {
  return {
    moduleNames: code.match(MODULE_NAME) ?? [],
    memberNames: code.match(MEMBER_NAME) ?? [],
    callableNames: code.match(CALLABLE_NAME) ?? [],
  };
}

export function compileReference({
  lessons,
  examples,
  reference,
}: ContentSource): ReferenceEntry[] {
  const steps = lessons.flatMap((lesson) => lesson.steps);
  const solutions = steps.filter((step) => step.kind === 'exercise').map((step) => step.solution);
  const programs = [...steps.filter((step) => step.kind === 'code'), ...examples];
  const sources = [...solutions, ...programs.map((program) => program.code)];
  const usages = sources.map(findNameUsage);
  const moduleNames = reference.filter(({ kind }) => kind === 'module').map(({ name }) => name);

  /** Filters by import, so that `file.write()` is not a use of `turtle.write()`. */
  function listOwnerUsages(owner = ''): NameUsage[] {
    const [rootName = ''] = owner.split('.');
    // `open()` returns an `io` object without an import.
    if (rootName === 'io' || !moduleNames.includes(rootName)) return usages;
    return usages.filter((usage) => usage.moduleNames.includes(rootName));
  }

  return reference.map((entry) => {
    const field = USAGE_FIELDS[entry.kind] ?? 'memberNames';
    const usageCount = sumBy(
      listOwnerUsages(entry.owner),
      (usage) => usage[field].filter((name) => name === entry.name).length,
    );
    return { ...omit(entry, 'filePath', 'concepts'), usageCount };
  });
}
