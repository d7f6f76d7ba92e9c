import countBy from 'lodash/countBy';
import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';
import sortedIndex from 'lodash/sortedIndex';
import sortedIndexOf from 'lodash/sortedIndexOf';
import uniq from 'lodash/uniq';
import MiniSearch, { type AsPlainObject, type Options } from 'minisearch';

import { parseQuery } from './query';
import { extractWords, getPhraseTerms, getTerm, isContentWord } from './terms';

export interface IndexedFields {
  /** The index of the document in the list of search documents. */
  id: number;
  /** What the document is called, one name on each line. Each is matched as a whole. */
  names?: string;
  /** Other names, in the form of `names`. */
  aliases?: string;
  title: string;
  keywords?: string;
  text: string;
}

/**
 * A serialised MiniSearch index. Loading all of it takes Hermes several frames, so a query loads
 * only the postings of its own terms, and their documents.
 */
export interface SearchIndex {
  statistics: Omit<AsPlainObject, 'index' | 'documentIds' | 'fieldLength'>;
  /** For each document, the length of each field. */
  fieldLengths: number[][];
  /** Sorted. */
  terms: string[];
  /** The JSON of each term's postings, parallel to `terms`. */
  postings: string[];
  /** What a misspelling can be corrected to, the most frequent word first. */
  vocabulary: string[];
}

export const PHRASE_FIELDS = ['names', 'aliases'];
export const WORD_FIELDS = ['title', 'keywords', 'text'];

/** A term in more texts than this, such as `print`, is slow to match and tells none apart. */
const MAX_TEXT_COUNT = 400;

function tokenizeWords(text: string): string[] {
  return extractWords(text).filter(isContentWord).map(getTerm);
}

function tokenizePhrase(phrase: string): string[] {
  const { words, symbols } = parseQuery(phrase);
  return [...getPhraseTerms(words), ...symbols];
}

const INDEX_OPTIONS: Options<IndexedFields> = {
  fields: [...PHRASE_FIELDS, ...WORD_FIELDS],
  tokenize: (text, fieldName = '') =>
    PHRASE_FIELDS.includes(fieldName)
      ? text.split('\n').flatMap(tokenizePhrase)
      : tokenizeWords(text),
  // Queries arrive as single terms.
  searchOptions: { tokenize: (term) => [term] },
};

export function createSearchIndex(documents: IndexedFields[]): SearchIndex {
  const textCounts = countBy(documents.flatMap(({ text }) => uniq(tokenizeWords(text))));
  const isCommon = (term: string): boolean => (textCounts[term] ?? 0) > MAX_TEXT_COUNT;
  const miniSearch = new MiniSearch({
    ...INDEX_OPTIONS,
    processTerm: (term, fieldName) => (fieldName === 'text' && isCommon(term) ? null : term),
  });
  miniSearch.addAll(documents);
  const { index, fieldLength, ...statistics } = miniSearch.toJSON();
  const sortedEntries = sortBy(index, ([term]) => term);
  const words = documents.flatMap(({ title, keywords = '' }) =>
    extractWords(`${title} ${keywords}`),
  );
  return {
    statistics: omit(statistics, 'documentIds'),
    fieldLengths: Object.values(fieldLength),
    terms: sortedEntries.map(([term]) => term),
    postings: sortedEntries.map(([, postings]) => JSON.stringify(postings)),
    vocabulary: sortBy(Object.entries(countBy(words)), ([, count]) => -count).map(([word]) => word),
  };
}

export function listTermsWithPrefix({ terms }: SearchIndex, prefix: string): string[] {
  return terms.slice(sortedIndex(terms, prefix), sortedIndex(terms, `${prefix}\uffff`));
}

/** Returns a MiniSearch that scores `terms` as the whole index would, and has no other term. */
export function loadTerms(index: SearchIndex, terms: string[]): MiniSearch<IndexedFields> {
  const entries = uniq(terms).flatMap((term): AsPlainObject['index'] => {
    const postings = index.postings[sortedIndexOf(index.terms, term)];
    return postings ? [[term, JSON.parse(postings)]] : [];
  });
  const partialIndex: AsPlainObject = {
    ...index.statistics,
    index: entries,
    documentIds: {},
    fieldLength: {},
  };
  const ids = entries.flatMap(([, postings]) => Object.values(postings).flatMap(Object.keys));
  for (const id of new Set(ids.map(Number))) {
    partialIndex.documentIds[id] = id;
    partialIndex.fieldLength[id] = index.fieldLengths[id] ?? [];
  }
  return MiniSearch.loadJS(partialIndex, INDEX_OPTIONS);
}
