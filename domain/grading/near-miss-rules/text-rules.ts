import { hasSameNumbers } from './number-rules';
import {
  applyFirstRule,
  findMatches,
  isEqualAfter,
  type NearMissRule,
  type OutputMismatch,
} from './rule';

const BRACKET_PATTERN = /[()[\]{}]/g;
// An apostrophe inside a word is punctuation, not a quote.
const QUOTE_PATTERN = /"|\B'|'\B/g;
const PUNCTUATION_AND_SPACE_PATTERN = /[.,!?:;'’ ]/g;

/** Removing a separator can turn `3.5` or `3 5` into `35`, so the numbers must match as well. */
function isEqualWithout(mismatch: OutputMismatch, pattern: RegExp): boolean {
  return (
    isEqualAfter(mismatch, (output) => output.replace(pattern, '')) && hasSameNumbers(mismatch)
  );
}

/** Positive when the actual output has more matches of `pattern` than the expected output. */
function countSurplus({ expected, actual }: OutputMismatch, pattern: RegExp): number {
  return findMatches(actual, pattern).length - findMatches(expected, pattern).length;
}

function describeLetterCase(mismatch: OutputMismatch): string | null {
  return isEqualAfter(mismatch, (output) => output.toLowerCase())
    ? 'Only the capital letters differ. Check which letters should be upper case and which lower case.'
    : null;
}

function describeSpacing(mismatch: OutputMismatch): string | null {
  if (!isEqualWithout(mismatch, /[ \t]/g)) return null;
  if (countSurplus(mismatch, /\t/g) !== 0)
    return 'Only the spacing differs. Check your tabs and spaces.';
  const surplus = countSurplus(mismatch, / /g);
  if (surplus === 0) return 'Only the spacing differs. Check where each space goes.';
  return `Only the spacing differs: your output has too ${surplus > 0 ? 'many' : 'few'} spaces.`;
}

function describeQuotedNumbers({ expected, actual }: OutputMismatch): string | null {
  return actual.replace(/'(-?\d+(?:\.\d+)?)'/g, '$1') === expected
    ? 'A number in quote marks is still text. Convert it with int() or float().'
    : null;
}

function describeQuotes(mismatch: OutputMismatch): string | null {
  if (!isEqualWithout(mismatch, QUOTE_PATTERN)) return null;
  const surplus = countSurplus(mismatch, QUOTE_PATTERN);
  if (surplus === 0) return 'Only the quote marks differ. Check their kind and where they go.';
  return surplus > 0
    ? 'Your output has quote marks that should not be there.'
    : 'Your output is missing some quote marks.';
}

function describeBrackets(mismatch: OutputMismatch): string | null {
  const hasSameBrackets = isEqualAfter(mismatch, (output) =>
    findMatches(output, BRACKET_PATTERN).join(''),
  );
  const hasSameItems = isEqualAfter(mismatch, (output) =>
    findMatches(output, /[^()[\]{}'",\s]+/g).join(' '),
  );
  if (hasSameBrackets || !hasSameItems) return null;
  const surplus = countSurplus(mismatch, BRACKET_PATTERN);
  if (surplus === 0) return 'The values are right, but the brackets round them are different.';
  return surplus > 0
    ? 'The values are right, but your output has brackets round them that should not be there.'
    : 'The values are right, but your output is missing brackets round them.';
}

function describePunctuation(mismatch: OutputMismatch): string | null {
  // In a grid of dots or a printed collection, the marks are data and not punctuation.
  if (!/[a-z]{2}|\d/i.test(mismatch.expected) || /[[{]|^\(/m.test(mismatch.expected)) return null;
  const hasSameWords = isEqualAfter(mismatch, (output) =>
    output.replace(PUNCTUATION_AND_SPACE_PATTERN, '').toLowerCase(),
  );
  if (!hasSameWords || !hasSameNumbers(mismatch)) return null;
  return isEqualWithout(mismatch, PUNCTUATION_AND_SPACE_PATTERN)
    ? 'The punctuation differs. Check marks such as commas, colons and full stops.'
    : 'The words are right. Check the capital letters, spaces and punctuation.';
}

const TEXT_RULES: NearMissRule[] = [
  describeLetterCase,
  describeSpacing,
  describeQuotedNumbers,
  describeQuotes,
  describeBrackets,
  describePunctuation,
];

export function describeTextDifference(mismatch: OutputMismatch): string | null {
  const hasSameLettersAndDigits = isEqualAfter(mismatch, (output) =>
    output.toLowerCase().replace(/\W/g, ''),
  );
  return hasSameLettersAndDigits ? applyFirstRule(TEXT_RULES, mismatch) : null;
}
