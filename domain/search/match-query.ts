import { distance } from 'fastest-levenshtein';
import minBy from 'lodash/minBy';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import type { QueryCombination, SearchResult } from 'minisearch';

import type { SearchQuery } from './query';
import {
  listTermsWithPrefix,
  loadTerms,
  PHRASE_FIELDS,
  WORD_FIELDS,
  type SearchIndex,
} from './search-index';
import { getPhraseTerms, getTerm, isContentWord } from './terms';

const FIELD_BOOSTS = { names: 12, aliases: 8, title: 2.5, keywords: 1.5, text: 0.7 };
/** A document with many names is no worse a match for one of them. */
const PHRASE_BM25 = { k: 0.1, b: 0, d: 0.5 };
const SYMBOL_BOOST = 2;
const MAX_PHRASE_WORD_COUNT = 6;
const AMBIGUOUS_WORD_WEIGHT = 0.3;
const MIN_PREFIX_LENGTH = 2;
const MIN_CORRECTED_LENGTH = 4;
const MIN_TWO_EDIT_LENGTH = 6;

type TermQuery = Omit<QueryCombination, 'queries'> & { queries: string[] };

export interface QueryMatches {
  /** Best first. */
  matches: SearchResult[];
  /** The terms of the query's content words, after spelling correction. */
  terms: string[];
}

function createPhraseQuery(terms: string[], boost: number): TermQuery {
  return { queries: terms, fields: PHRASE_FIELDS, bm25: PHRASE_BM25, boostTerm: () => boost };
}

function sumWordWeights(words: string[]): number {
  return sumBy(words, (word) => (isContentWord(word) ? 1 : AMBIGUOUS_WORD_WEIGHT));
}

/** One query for each run of words, boosted by the square of its share of all `words`. */
function createPhraseQueries(words: string[]): TermQuery[] {
  const totalWeight = sumWordWeights(words);
  return words.flatMap((_firstWord, start) =>
    words.slice(start, start + MAX_PHRASE_WORD_COUNT).map((_lastWord, offset) => {
      const phrase = words.slice(start, start + offset + 1);
      const terms = getPhraseTerms(phrase);
      return createPhraseQuery(terms, (sumWordWeights(phrase) / totalWeight) ** 2 / terms.length);
    }),
  );
}

/** Swapped letters count as less than one edit, because they are the likeliest mistake. */
function countEdits(word: string, candidate: string): number {
  const editCount = distance(word, candidate);
  const isSwap = editCount === 2 && [...word].sort().join('') === [...candidate].sort().join('');
  return isSwap ? 0.5 : editCount;
}

/** Replaces a `word` that starts no term with the nearest word that has the same first letter. */
function correctSpelling(index: SearchIndex, word: string): string {
  const isKnown = [word, getTerm(word)].some((term) => listTermsWithPrefix(index, term).length > 0);
  if (isKnown || word.length < MIN_CORRECTED_LENGTH || !isContentWord(word)) return word;
  const maxEditCount = word.length < MIN_TWO_EDIT_LENGTH ? 1 : 2;
  const candidates = index.vocabulary.filter(
    (candidate) => candidate[0] === word[0] && countEdits(word, candidate) <= maxEditCount,
  );
  return minBy(candidates, (candidate) => countEdits(word, candidate)) ?? word;
}

/** Matches any word, phrase or symbol of `query`. */
export function matchQuery(index: SearchIndex, query: SearchQuery): QueryMatches {
  const words = query.words.map((word) => correctSpelling(index, word));
  const terms = uniq(words.filter(isContentWord).map(getTerm));
  const operators = query.symbols.flatMap((symbol) => symbol.match(/[^\w()[\]]+/g) ?? []);
  // Only the last word can still be incomplete.
  const prefixes = terms.slice(-1).filter((term) => term.length >= MIN_PREFIX_LENGTH);
  const queries: TermQuery[] = [
    {
      queries: terms,
      fields: WORD_FIELDS,
      prefix: (term) => prefixes.includes(term),
      weights: { prefix: 0.2, fuzzy: 0 },
    },
    createPhraseQuery(uniq([...query.symbols, ...operators]), SYMBOL_BOOST),
    ...createPhraseQueries(words),
  ];
  const miniSearch = loadTerms(index, [
    ...queries.flatMap((termQuery) => termQuery.queries),
    ...prefixes.flatMap((prefix) => listTermsWithPrefix(index, prefix)),
  ]);
  return { matches: miniSearch.search({ queries }, { boost: FIELD_BOOSTS }), terms };
}
