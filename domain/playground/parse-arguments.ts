import attempt from 'lodash/attempt';
import isError from 'lodash/isError';
import { split } from 'shlex';

import { straightenQuote } from '@/domain/editor/smart-quotes';

/** Smart punctuation replaces the `--` of an option with a dash. */
const LEADING_DASH = /(^|\s)[—–](?=\S)/g;

/** Splits `commandLine` as a POSIX shell does. Returns null for an unclosed quote or escape. */
export function parseArguments(commandLine: string): string[] | null {
  const text = Array.from(commandLine, straightenQuote)
    .join('')
    .replace(/\u00A0/g, ' ')
    .replace(LEADING_DASH, '$1--');
  const words = attempt(split, text);
  return isError(words) ? null : words;
}
