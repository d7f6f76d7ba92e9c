import { hasSameNumbers } from './number-rules';
import { findAddedLines, isEqualAfter, type NearMissRule, type OutputMismatch } from './rule';

function countSurplusLines({ expected, actual }: OutputMismatch): number {
  return actual.split('\n').length - expected.split('\n').length;
}

function describeBlankLines(mismatch: OutputMismatch): string | null {
  if (!isEqualAfter(mismatch, (output) => output.split('\n').filter(Boolean).join('\n'))) {
    return null;
  }
  const surplus = countSurplusLines(mismatch);
  if (surplus === 0) return 'The text is right, but a blank line is in the wrong place.';
  return surplus > 0
    ? 'The text is right, but there is a blank line that should not be there.'
    : 'The text is right, but a blank line is missing. An empty print() makes one.';
}

function describeLineOrder(mismatch: OutputMismatch): string | null {
  const lines = mismatch.expected.split('\n');
  // Swapped booleans indicate an inverted condition, not a wrong order.
  if (lines.includes('True') && lines.includes('False')) return null;
  // The learner does not control the order of lines that `testCode` prints.
  if (mismatch.testCode?.includes('print(')) return null;
  return isEqualAfter(mismatch, (output) => output.split('\n').sort().join('\n'))
    ? 'You have all the right lines, but in the wrong order.'
    : null;
}

function describeLineBreaks(mismatch: OutputMismatch): string | null {
  const hasSameText = isEqualAfter(mismatch, (output) => output.replace(/\s/g, ''));
  if (!hasSameText || !hasSameNumbers(mismatch)) return null;
  const surplus = countSurplusLines(mismatch);
  if (surplus === 0) return 'The text is right, but the lines break in the wrong places.';
  return surplus > 0
    ? 'The text is right, but it is spread over too many lines.'
    : 'The text is right, but some of it should start on a new line.';
}

function describeMissingLines({ expected, actual }: OutputMismatch): string | null {
  return findAddedLines(actual, expected)
    ? 'The lines that you printed are right, but at least one more is missing.'
    : null;
}

function describeExtraLines({ expected, actual, isHidden }: OutputMismatch): string | null {
  if (expected === '') return isHidden ? null : 'In this test, nothing should be printed.';
  const extraLines = findAddedLines(expected, actual);
  if (!extraLines) return null;
  if (isHidden) return 'Your program prints more lines than it should.';
  const lineCount = extraLines.length === 1 ? 'one line' : `${extraLines.length} lines`;
  return `The expected output is there, but your program prints ${lineCount} too many.`;
}

export const LINE_RULES: NearMissRule[] = [
  describeBlankLines,
  describeLineOrder,
  describeLineBreaks,
  describeMissingLines,
  describeExtraLines,
];
