import once from 'lodash/once';

import { loadReferenceSummaries, loadReferenceWords } from '@/domain/reference/summaries';
import { BUILTINS, KEYWORDS } from '@/domain/syntax/python-names';

const loadEntriesByName = once(
  () =>
    new Map(
      loadReferenceSummaries()
        .filter(({ kind }) => kind !== 'term')
        .map((entry) => [entry.name, entry]),
    ),
);

/** True for a keyword, a built-in, or a module or member that the reference describes. */
export function isLibraryName(name: string): boolean {
  return BUILTINS.has(name) || KEYWORDS.has(name) || loadEntriesByName().has(name);
}

export function isLibraryCallable(name: string): boolean {
  const kind = loadEntriesByName().get(name)?.kind;
  return kind === 'method' || kind === 'function';
}

/** The reference's summaries and examples serve as a dictionary. `word` is letters or digits. */
export function isCommonWord(word: string): boolean {
  return [word, `${word}s`].some((form) => loadReferenceWords().has(form.toLowerCase()));
}
