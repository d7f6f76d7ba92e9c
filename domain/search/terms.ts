import memoize from 'lodash/memoize';
import { stemmer } from 'stemmer';

import { splitWords } from '@/domain/syntax/python-names';

const STOP_WORDS = new Set(
  splitWords(`
    a about an are at be by can could did do does explain how i into it its me meaning means my
    need of on please python should so some something that the there this to use used using want was
    way what whats when where which why will work works would you your
  `),
);

/** Python names that are also function words of English. They count only as part of a phrase. */
const AMBIGUOUS_WORDS = new Set(splitWords('and as for from if in is not or with'));

/** Each word stands for the first of its group, in the content and in a query. */
const SYNONYM_GROUPS = [
  'dictionary dict hashmap',
  'string str text',
  'list array',
  'item element',
  'integer int',
  'boolean bool',
  'character char',
  'function func',
  'variable var',
  'parameter param',
  'number num',
  'remove delete erase',
  'create make build define declare',
  'convert turn cast',
  'largest biggest highest greatest maximum',
  'smallest lowest minimum',
  'folder directory',
  'several multiple',
  'colour color',
  'bracket parenthesis parentheses',
];

/** The stemmer would confuse these with `generator`. */
const UNSTEMMED_WORDS = new Set(splitWords('general generic generics'));

const CANONICAL_STEMS = new Map(
  SYNONYM_GROUPS.flatMap((group) => {
    const [canonicalStem = '', ...stems] = splitWords(group).map(stemmer);
    return stems.map((stem) => [stem, canonicalStem] as const);
  }),
);

/** Dots and underscores separate words, except in a special name such as `__len__`. */
export const WORD_PATTERN = /__[a-z]+__|[a-z\d]+/g;

/** The lower-case words of `text`, without apostrophes. */
export function extractWords(text: string): string[] {
  return (
    text
      .toLowerCase()
      .replace(/(\w)'(\w)/g, '$1$2')
      .match(WORD_PATTERN) ?? []
  );
}

export const getTerm = memoize((word: string): string => {
  const stem = UNSTEMMED_WORDS.has(word) ? word : stemmer(word);
  return CANONICAL_STEMS.get(stem) ?? stem;
});

function omitUnlessEmpty(words: string[], omittedWords: Set<string>): string[] {
  const keptWords = words.filter((word) => !omittedWords.has(word));
  return keptWords.length > 0 ? keptWords : words;
}

export function omitStopWords(words: string[]): string[] {
  return omitUnlessEmpty(words, STOP_WORDS);
}

export function isContentWord(word: string): boolean {
  return !STOP_WORDS.has(word) && !AMBIGUOUS_WORDS.has(word);
}

/** One term as written and one of stems, without spaces, so `fstring` equals `f-strings`. */
export function getPhraseTerms(words: string[]): string[] {
  return [...new Set([words.join(''), words.map(getTerm).join('')])].filter(Boolean);
}

/** True for `+=`, `f"` and `[::-1]`; false for a word, a dotted name or a call, even in quotes. */
export function isSymbolic(chunk: string): boolean {
  return !/^(?:(["']).*\w.*\1|["(.]?\w[\w.'-]*(?:\(.*|\))?|\w\w+")[,.:;!?]*$/.test(chunk);
}
