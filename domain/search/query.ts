import uniq from 'lodash/uniq';

import { extractWords, isSymbolic, omitStopWords } from './terms';

export const MIN_QUERY_LENGTH = 2;

const QUESTION_FRAME = /^\s*what is (?=\S)|\?\s*$/g;
/** Anywhere else, `mean` is the average. */
const MEANING_QUESTION = /(\bwhat \S+ .+) mean\b/;

export interface SearchQuery {
  /** In lower case and in order, without stop words. */
  words: string[];
  /** The parts that are matched literally, such as `+=` and `[::-1]`. */
  symbols: string[];
}

export function isSearchable(query: string): boolean {
  return query.trim().length >= MIN_QUERY_LENGTH;
}

/** Phone keyboards type curly quotes, whereas the content has straight ones. */
export function parseQuery(query: string): SearchQuery {
  const text = query.replace(/[‘’‚]/g, "'").replace(/[“”„]/g, '"').toLowerCase();
  const chunks =
    text
      .replace(QUESTION_FRAME, '')
      .replace(MEANING_QUESTION, '$1')
      .match(/[^\s`]+/g) ?? [];
  // The `n` of `\n` and the `1` of `[::-1]` are not words.
  const words = chunks.flatMap((chunk) =>
    extractWords(chunk).filter((word) => word.length > 1 || !isSymbolic(chunk)),
  );
  return { words: omitStopWords(words), symbols: uniq(chunks.filter(isSymbolic)) };
}
