import escapeRegExp from 'lodash/escapeRegExp';

import { findWordStart } from './search-index';

const LEADING_CONTEXT_LENGTH = 22;
const EXCERPT_LENGTH = 90;

export interface MarkedSegment {
  text: string;
  isMarked: boolean;
}

/** The part of `text` around its first match, or null when no term occurs in it. */
export function createExcerpt(text: string, terms: string[]): string | null {
  const lowerCaseText = text.toLowerCase();
  const matchIndex = [
    ...terms.map((term) => findWordStart(lowerCaseText, term)),
    ...terms.map((term) => lowerCaseText.indexOf(term)),
  ].find((index) => index !== -1);
  if (matchIndex === undefined) return null;

  let start = Math.max(0, matchIndex - LEADING_CONTEXT_LENGTH);
  while (start > 0 && start < matchIndex && text[start - 1] !== ' ') start += 1;
  const end = start + EXCERPT_LENGTH;
  return `${start > 0 ? '…' : ''}${text.slice(start, end)}${end < text.length ? '…' : ''}`;
}

export function markTerms(text: string, terms: string[]): MarkedSegment[] {
  const longestFirst = [...terms].sort((first, second) => second.length - first.length);
  // The capturing group makes split() return the matches at the odd indexes.
  const pattern = new RegExp(`(${longestFirst.map(escapeRegExp).join('|')})`, 'i');
  return text
    .split(pattern)
    .map((part, index) => ({ text: part, isMarked: index % 2 === 1 }))
    .filter((segment) => segment.text !== '');
}
