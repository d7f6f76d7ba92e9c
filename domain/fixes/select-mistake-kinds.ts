import type { ErrorExplanation } from '@/domain/errors/explain-error';

import { BRACKET_MISTAKES } from './bracket-mistakes';
import { INDENTATION_MISTAKE } from './indentation-mistakes';
import type { MistakeKind } from './mistake-kind';
import { QUOTE_MISTAKES } from './quote-mistakes';
import { TOKEN_MISTAKES } from './token-mistakes';

export const MISTAKE_KINDS = [
  ...BRACKET_MISTAKES,
  ...QUOTE_MISTAKES,
  ...TOKEN_MISTAKES,
  INDENTATION_MISTAKE,
];

/** Explanations of why a quote or bracket is unpaired, where adding its partner would hide the cause. */
export const CONCLUSIVE_TITLES = [
  'Apostrophe ends the text',
  'Backslash hides the quote',
  'Comment hides the bracket',
  'Curly quotes',
  'Text without quotes',
];

/** Returns the kinds of mistake that could lie behind the syntax error with `explanation`. */
export function selectMistakeKinds({ title, isFallback }: ErrorExplanation): MistakeKind[] {
  if (CONCLUSIVE_TITLES.includes(title)) return [];
  return MISTAKE_KINDS.filter(
    ({ agreeingTitles = [], symptomTitles }) =>
      !symptomTitles || isFallback || [...agreeingTitles, ...symptomTitles].includes(title),
  );
}
