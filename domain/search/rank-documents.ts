import sortBy from 'lodash/sortBy';
import takeWhile from 'lodash/takeWhile';

import { extractLessonId } from '@/domain/curriculum';
import type { SearchDocument } from '@/types/search';

import { matchQuery } from './match-query';
import { isSearchable, parseQuery } from './query';
import type { SearchIndex } from './search-index';

const MAX_ENTRY_COUNT = 3;
/** Shares of the best score below which a match is dropped. */
const MIN_ENTRY_SCORE_SHARE = 0.3;
const MIN_PARTIAL_MATCH_SCORE_SHARE = 0.4;
/** The lesson that teaches the best entry ranks at this share of that entry's score. */
const TEACHING_SCORE_SHARE = 0.4;
const UNTAUGHT_ENTRY_WEIGHT = 0.7;

/** `weight` scales the score, and `order` sorts the documents of one lesson. */
const KIND_RANKS: Record<SearchDocument['kind'], { weight: number; order: number }> = {
  reference: { weight: 1, order: 0 },
  lesson: { weight: 1, order: 0 },
  text: { weight: 0.5, order: 1 },
  code: { weight: 0.5, order: 1 },
  exercise: { weight: 0.4, order: 1 },
  quiz: { weight: 0.3, order: 2 },
  card: { weight: 0.3, order: 2 },
  challenge: { weight: 0.3, order: 0 },
};

interface ScoredDocument {
  document: SearchDocument;
  score: number;
  hasEveryTerm: boolean;
  /** True for a lesson whose whole title is in the query. */
  isNamedLesson: boolean;
}

export interface RankedDocuments {
  documents: SearchDocument[];
  /** What to mark in the documents. */
  terms: string[];
  symbols: string[];
}

function getWeight({ kind, target }: SearchDocument): number {
  const isUntaughtEntry = target.type === 'reference' && !target.teachingStepId;
  return isUntaughtEntry ? UNTAUGHT_ENTRY_WEIGHT : KIND_RANKS[kind].weight;
}

function isEntry({ document }: ScoredDocument): boolean {
  return document.kind === 'reference';
}

function getBestScore(results: ScoredDocument[]): number {
  return results[0]?.score ?? 0;
}

/** Leaves the last of the first rows to a lesson that matches better than the entry there. */
function selectEntries(results: ScoredDocument[]): ScoredDocument[] {
  const minScore = getBestScore(results) * MIN_ENTRY_SCORE_SHARE;
  const lessonScore = results.find(({ document }) => document.kind === 'lesson')?.score ?? 0;
  const entries = results.filter((result) => isEntry(result) && result.score >= minScore);
  // When `split` answers all of "split text", `str` is not worth a row for one word.
  const isFullyAnswered = entries[0]?.hasEveryTerm;
  return entries
    .filter(({ hasEveryTerm }) => hasEveryTerm || !isFullyAnswered)
    .slice(0, MAX_ENTRY_COUNT)
    .filter(({ score }, index) => index < MAX_ENTRY_COUNT - 1 || score > lessonScore);
}

function selectWordMatches(results: ScoredDocument[]): SearchDocument[] {
  const minScore = getBestScore(results) * MIN_PARTIAL_MATCH_SCORE_SHARE;
  return results
    .filter(({ score, hasEveryTerm }) => hasEveryTerm || score >= minScore)
    .map(({ document }) => document);
}

function selectSymbolMatches(documents: SearchDocument[], symbols: string[]): SearchDocument[] {
  if (symbols.length === 0) return [];
  return documents.filter(
    ({ kind, title, text }) =>
      kind !== 'reference' &&
      symbols.every((symbol) => `${title} ${text}`.toLowerCase().includes(symbol)),
  );
}

/** The lesson and the step that teach `entry`. */
function findTeachingDocuments(
  documents: SearchDocument[],
  entry?: SearchDocument,
): SearchDocument[] {
  const stepId = entry?.target.type === 'reference' ? entry.target.teachingStepId : undefined;
  if (!stepId) return [];
  const lessonId = extractLessonId(stepId);
  return documents.filter(
    ({ kind, target }) =>
      target.type === 'step' &&
      target.lessonId === lessonId &&
      (kind === 'lesson' || (kind !== 'card' && target.stepId === stepId)),
  );
}

/** Keeps each lesson's documents together, at the position of the first, and removes duplicates. */
function groupByLesson(documents: SearchDocument[]): SearchDocument[] {
  const groups = new Map<string | null, SearchDocument[]>();
  for (const document of new Set(documents)) {
    const lessonId = document.target.type === 'step' ? document.target.lessonId : null;
    const group = groups.get(lessonId) ?? [];
    group.push(document);
    groups.set(lessonId, group);
  }
  return [...groups.values()].flatMap((group) =>
    sortBy(group, ({ kind }) => KIND_RANKS[kind].order),
  );
}

/** A few reference entries, then the other documents by lesson, the best lesson first. */
export function rankDocuments(
  index: SearchIndex,
  documents: SearchDocument[],
  queryText: string,
): RankedDocuments {
  const query = parseQuery(isSearchable(queryText) ? queryText : '');
  const { matches, terms } = matchQuery(index, query);
  const results = matches
    .map(({ id, score, queryTerms, match }): ScoredDocument => {
      const document = documents[id];
      if (!document) throw new RangeError(`No search document at index ${id}`);
      return {
        document,
        score: score * getWeight(document),
        hasEveryTerm: terms.every((term) => queryTerms.includes(term)),
        isNamedLesson: document.kind === 'lesson' && Object.values(match).flat().includes('names'),
      };
    })
    .sort((first, second) => second.score - first.score);

  const entries = selectEntries(results);
  const otherResults = results.filter((result) => !isEntry(result));
  const wordMatches = selectWordMatches(otherResults);
  const symbolMatches = selectSymbolMatches([...wordMatches, ...documents], query.symbols);
  const otherDocuments = symbolMatches.length > 0 ? symbolMatches : wordMatches;
  const teachingScore = getBestScore(entries) * TEACHING_SCORE_SHARE;
  const teachingIndex = takeWhile(
    otherResults,
    ({ score, isNamedLesson, hasEveryTerm }) =>
      score > teachingScore || (isNamedLesson && hasEveryTerm),
  ).length;
  otherDocuments.splice(
    teachingIndex,
    0,
    ...findTeachingDocuments(documents, entries[0]?.document),
  );
  return {
    documents: [...entries.map(({ document }) => document), ...groupByLesson(otherDocuments)],
    terms,
    symbols: query.symbols,
  };
}
