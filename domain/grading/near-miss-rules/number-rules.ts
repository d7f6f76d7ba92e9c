import { findMatches, isEqualAfter, type OutputMismatch } from './rule';

const NUMBER_PATTERN = /\d+(?:\.\d+)?/g;
/** In units of the last decimal place: one half, plus a margin for floating-point error. */
const MAX_ROUNDING_ERROR = 0.500001;

interface NumberPair {
  expected: string;
  actual: string;
}

export function hasSameNumbers(mismatch: OutputMismatch): boolean {
  return isEqualAfter(mismatch, (output) => findMatches(output, NUMBER_PATTERN).join(' '));
}

/** Returns the numbers that differ, or none if the text around them differs too. */
function findDifferingNumbers(mismatch: OutputMismatch): NumberPair[] {
  if (!isEqualAfter(mismatch, (output) => output.replace(NUMBER_PATTERN, '0'))) return [];
  const actualNumbers = findMatches(mismatch.actual, NUMBER_PATTERN);
  return findMatches(mismatch.expected, NUMBER_PATTERN)
    .map((expected, index) => ({ expected, actual: actualNumbers[index] ?? '' }))
    .filter(({ expected, actual }) => expected !== actual);
}

function countDecimals(number: string): number {
  return number.split('.')[1]?.length ?? 0;
}

function isRoundedFrom(rounded: string, precise: string): boolean {
  const decimalCount = countDecimals(rounded);
  // A wrong formula often lands within half a unit of a one-digit answer by chance.
  if (rounded.length === 1 || decimalCount >= countDecimals(precise)) return false;
  return Math.abs(Number(rounded) - Number(precise)) <= MAX_ROUNDING_ERROR / 10 ** decimalCount;
}

const NUMBER_ADVICE: { isMatch: (pair: NumberPair) => boolean; advice: string }[] = [
  {
    isMatch: ({ expected, actual }) => actual === `${expected}.0`,
    advice:
      'The value is right, but it should be a whole number. Both / and float() give a decimal point; int() removes it.',
  },
  {
    isMatch: ({ expected, actual }) => expected === `${actual}.0`,
    advice: 'The value is right, but it should be a float: a number with a decimal point.',
  },
  {
    isMatch: ({ expected, actual }) =>
      Number(expected) === Number(actual) && countDecimals(expected) !== countDecimals(actual),
    advice: 'The value is right, but check how many decimal places the task asks for.',
  },
  {
    isMatch: ({ expected, actual }) => isRoundedFrom(expected, actual),
    advice: 'There are too many decimal places. Check how the task asks you to round.',
  },
  {
    isMatch: ({ expected, actual }) => isRoundedFrom(actual, expected),
    advice: 'There are too few decimal places. Check where your number gets rounded or cut short.',
  },
];

export function describeNumberDifference(mismatch: OutputMismatch): string | null {
  const pairs = findDifferingNumbers(mismatch);
  const [firstPair] = pairs;
  if (!firstPair) return null;
  const advice = NUMBER_ADVICE.find(({ isMatch }) => pairs.every(isMatch))?.advice;
  if (!advice) return null;
  if (mismatch.isHidden) return advice;
  return `Your output has ${firstPair.actual} instead of ${firstPair.expected}. ${advice}`;
}
