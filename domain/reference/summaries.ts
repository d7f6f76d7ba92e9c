import memoize from 'lodash/memoize';
import once from 'lodash/once';

import type { ReferenceSummary } from '@/types/reference';

import { createReferenceIndex } from './lookup';

/** Grouped by topic. `npm run build:content` writes the table, which is evaluated on first use. */
export function loadReferenceSummaries(): ReferenceSummary[] {
  return require('@/generated/content/reference-summaries.json');
}

export const loadReferenceIndex = once(() => createReferenceIndex(loadReferenceSummaries()));

/** Every word of the summaries and examples, in lower case. */
export const loadReferenceWords = once(
  () => new Set<string>(require('@/generated/content/reference-words.json')),
);

export const listModules = once(() =>
  loadReferenceSummaries().filter(({ kind }) => kind === 'module'),
);

/** `owner` is the qualified name of a type or module. */
export const listMembers = memoize((owner: string): ReferenceSummary[] =>
  loadReferenceSummaries().filter((entry) => entry.owner === owner),
);
