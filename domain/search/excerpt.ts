import escapeRegExp from 'lodash/escapeRegExp';

import { getTerm, WORD_PATTERN } from './terms';

const LEADING_CONTEXT_LENGTH = 22;
const EXCERPT_LENGTH = 70;
const MIN_MARKED_PREFIX_LENGTH = 2;

export interface Highlights {
  terms: string[];
  symbols: string[];
}

export interface MarkedSegment {
  text: string;
  isMarked: boolean;
  isCode: boolean;
}

/** Yields the symbols in `text`, and the words whose term starts with one of `terms`. */
function* findMatches(text: string, { terms, symbols }: Highlights): Generator<RegExpExecArray> {
  const pattern = new RegExp([...symbols.map(escapeRegExp), WORD_PATTERN.source].join('|'), 'gi');
  const prefixes = terms.filter((term) => term.length >= MIN_MARKED_PREFIX_LENGTH);
  for (const match of text.matchAll(pattern)) {
    const word = match[0].toLowerCase();
    if (symbols.includes(word) || prefixes.some((prefix) => getTerm(word).startsWith(prefix))) {
      yield match;
    }
  }
}

/** The part of `text` around its first match, or null when it has none. */
export function createExcerpt(text: string, highlights: Highlights): string | null {
  const [match] = findMatches(text, highlights);
  if (!match) return null;

  let start = Math.max(0, match.index - LEADING_CONTEXT_LENGTH);
  while (start > 0 && start < match.index && text[start - 1] !== ' ') start += 1;
  const spaceIndex = text.indexOf(' ', start + EXCERPT_LENGTH);
  const end = spaceIndex === -1 ? text.length : spaceIndex;
  const isStartInCode = text.slice(0, start).split('`').length % 2 === 0;
  const prefix = `${start > 0 ? '…' : ''}${isStartInCode ? '`' : ''}`;
  return `${prefix}${text.slice(start, end)}${end < text.length ? '…' : ''}`;
}

/** Splits `text` at its backticks, which it removes, and around its matches. */
export function markMatches(text: string, highlights: Highlights): MarkedSegment[] {
  return text.split('`').flatMap((part, partIndex) => {
    const matchOffsets = [...findMatches(part, highlights)].flatMap((match) => [
      match.index,
      match.index + match[0].length,
    ]);
    return [0, ...matchOffsets]
      .map((start, index) => ({
        text: part.slice(start, matchOffsets[index]),
        isMarked: index % 2 === 1,
        isCode: partIndex % 2 === 1,
      }))
      .filter((segment) => segment.text !== '');
  });
}
