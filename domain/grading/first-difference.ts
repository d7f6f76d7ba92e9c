import { diffArrays } from 'diff';

import { getCommonPrefixLength } from '@/domain/common-prefix';

import { trimOutput } from './trim-output';

export interface MarkedOutput {
  /** The output as graded, without trailing whitespace. */
  text: string;
  /** UTF-16 offsets in `text`. The range is empty where only the other side has text. */
  range: [start: number, end: number];
}

export interface OutputDifference {
  expected: MarkedOutput;
  actual: MarkedOutput;
}

// The diff is quadratic at worst, so it sees only this many characters around the first mismatch.
const CONTEXT_LENGTH = 200;

// A decimal number, a word, a run of spaces, or any other code point.
const TOKEN_PATTERN = /\d+\.\d+|[\wÀ-ɏ]+| +|[^]/gu;

function splitTokens(text: string): string[] {
  return text.match(TOKEN_PATTERN) ?? [];
}

/** Returns the first run of differing words on each side, or null when the outputs match. */
export function findFirstDifference(
  expectedOutput: string,
  actualOutput: string,
): OutputDifference | null {
  const expected = trimOutput(expectedOutput);
  const actual = trimOutput(actualOutput);
  if (expected === actual) return null;

  const mismatchOffset = getCommonPrefixLength(expected, actual);
  const windowStart = Math.max(0, mismatchOffset - CONTEXT_LENGTH);
  const windowEnd = mismatchOffset + CONTEXT_LENGTH;
  const expectedTokens = splitTokens(expected.slice(windowStart, windowEnd));
  const actualTokens = splitTokens(actual.slice(windowStart, windowEnd));
  const commonCount = getCommonPrefixLength(expectedTokens, actualTokens);
  const changes = diffArrays(expectedTokens.slice(commonCount), actualTokens.slice(commonCount));

  const start = windowStart + expectedTokens.slice(0, commonCount).join('').length;
  let expectedEnd = start;
  let actualEnd = start;
  for (const change of changes) {
    if (change.removed) expectedEnd += change.value.join('').length;
    else if (change.added) actualEnd += change.value.join('').length;
    else break;
  }

  return {
    expected: { text: expected, range: [start, expectedEnd] },
    actual: { text: actual, range: [start, actualEnd] },
  };
}
