import { getLineTokens, type SourceLine } from '@/domain/syntax/source-lines';
import type { Token } from '@/domain/syntax/token';

import type { CaretContext } from './caret-context';

export const CLOSING_BRACKETS: ReadonlyMap<string, string> = new Map([
  ['(', ')'],
  ['[', ']'],
  ['{', '}'],
]);

function isOpeningBracket(text: string): boolean {
  return CLOSING_BRACKETS.has(text);
}

export function isClosingBracket(text: string): boolean {
  return text === ')' || text === ']' || text === '}';
}

/** Returns the number of opening brackets in `tokens` minus the number of closing ones. */
export function getBracketBalance(tokens: readonly Token[]): number {
  const operators = tokens.filter((token) => token.kind === 'operator').map(({ text }) => text);
  return operators.filter(isOpeningBracket).length - operators.filter(isClosingBracket).length;
}

/** Returns the index of the innermost bracket that `tokens` leave open, or -1. */
export function findOpenBracketIndex(tokens: readonly Token[]): number {
  const openIndexes: number[] = [];
  tokens.forEach(({ kind, text }, index) => {
    if (kind === 'operator' && isOpeningBracket(text)) openIndexes.push(index);
    if (kind === 'operator' && isClosingBracket(text)) openIndexes.pop();
  });
  return openIndexes.pop() ?? -1;
}

/** Returns the line of the innermost bracket or replacement field that is open at the caret. */
export function findOpenerLine({ lines, lineIndex, tokens }: CaretContext): SourceLine | null {
  let closerCount = 0;
  for (let index = lineIndex; index >= 0; index -= 1) {
    const line = lines[index];
    if (!line) break;
    const lineTokens = index === lineIndex ? tokens : getLineTokens(line);
    for (const { text } of lineTokens.filter((token) => token.kind !== 'string').reverse()) {
      if (isClosingBracket(text)) closerCount += 1;
      if (isOpeningBracket(text)) closerCount -= 1;
      if (closerCount < 0) return line;
    }
  }
  return null;
}
