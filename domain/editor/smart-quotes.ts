import { getCaretContext } from './caret-context';
import type { EditorState } from './editor-state';

const DOUBLE_QUOTES = '“”„';
const GUILLEMETS = '«»';
const SINGLE_QUOTES = '‘’‚';

export function straightenQuote(character: string): string {
  if (SINGLE_QUOTES.includes(character)) return "'";
  return (DOUBLE_QUOTES + GUILLEMETS).includes(character) ? '"' : character;
}

/**
 * Returns the characters that the keyboard sends for its `"` and `'` keys, or null if typing
 * `character` at `state` does not show that. Python has no typographic quotes outside strings and
 * comments, so one that is typed there comes from smart punctuation.
 */
export function detectSmartQuotes(state: EditorState, character: string): string | null {
  if (character === '"' || character === "'") return '';
  if (straightenQuote(character) === character || getCaretContext(state).region !== 'code') {
    return null;
  }
  return (GUILLEMETS.includes(character) ? GUILLEMETS : DOUBLE_QUOTES) + SINGLE_QUOTES;
}
