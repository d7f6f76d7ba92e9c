import once from 'lodash/once';

import { loadReference } from '@/domain/reference/load-reference';
import { BUILTINS, KEYWORDS } from '@/domain/syntax/python-names';

const loadEntriesByName = once(
  () =>
    new Map(
      loadReference()
        .filter(({ kind }) => kind !== 'term')
        .map((entry) => [entry.name, entry]),
    ),
);

const loadReferenceText = once(() =>
  loadReference()
    .flatMap(({ summary, example }) => [...summary.map(({ text }) => text), example.code])
    .join(' '),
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
  return new RegExp(`(?:\\b|_)${word}s?(?:\\b|_)`, 'i').test(loadReferenceText());
}
