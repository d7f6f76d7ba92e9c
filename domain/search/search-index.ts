import type { SearchDocument } from '@/types/content';

interface IndexEntry {
  document: SearchDocument;
  lowerCaseTitle: string;
  lowerCaseText: string;
}

export type SearchIndex = IndexEntry[];

/** Best first. "dict" starts a word in "dictionary" and is only part of one in "predict". */
const MATCH_RANKS = ['lessonTitle', 'titleWord', 'titlePart', 'textWord', 'textPart'] as const;
type MatchRank = (typeof MATCH_RANKS)[number];

export function createSearchIndex(documents: SearchDocument[]): SearchIndex {
  return documents.map((document) => ({
    document,
    lowerCaseTitle: document.title.toLowerCase(),
    lowerCaseText: document.text.toLowerCase(),
  }));
}

function isLetter(character: string): boolean {
  return character >= 'a' && character <= 'z';
}

/** The index of the first occurrence of `term` that is not in the middle of a word, or -1. */
export function findWordStart(lowerCaseText: string, term: string): number {
  let index = lowerCaseText.indexOf(term);
  while (index > 0 && isLetter(term.charAt(0)) && isLetter(lowerCaseText.charAt(index - 1))) {
    index = lowerCaseText.indexOf(term, index + 1);
  }
  return index;
}

function rankEntry(
  { document, lowerCaseTitle, lowerCaseText }: IndexEntry,
  terms: string[],
): MatchRank | null {
  const remainingTerms = terms.filter((term) => !lowerCaseTitle.includes(term));
  if (remainingTerms.length === 0) {
    if (terms.some((term) => findWordStart(lowerCaseTitle, term) === -1)) return 'titlePart';
    return document.kind === 'lesson' ? 'lessonTitle' : 'titleWord';
  }
  if (!remainingTerms.every((term) => lowerCaseText.includes(term))) return null;
  return remainingTerms.some((term) => findWordStart(lowerCaseText, term) === -1)
    ? 'textPart'
    : 'textWord';
}

/** The documents that contain every term, by rank and then in curriculum order. */
export function findDocuments(index: SearchIndex, terms: string[]): SearchDocument[] {
  if (terms.length === 0) return [];
  const documentsByRank = new Map<MatchRank, SearchDocument[]>(
    MATCH_RANKS.map((rank) => [rank, []]),
  );
  for (const entry of index) {
    const rank = rankEntry(entry, terms);
    if (rank) documentsByRank.get(rank)?.push(entry.document);
  }
  return [...documentsByRank.values()].flat();
}
