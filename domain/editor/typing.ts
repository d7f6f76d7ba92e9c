import { alignClause } from './blocks';
import { CLOSING_BRACKETS, isClosingBracket } from './brackets';
import { getCaretContext, type CaretContext } from './caret-context';
import { findCharacterBoundary } from './caret-moves';
import { typeClosingBracket } from './closing-bracket';
import {
  getLineStart,
  insertText,
  isCollapsed,
  replaceRange,
  type EditorState,
} from './editor-state';
import { getPreviousIndentWidth, indentLines } from './indentation';
import { insertLineBreak } from './line-break';
import { straightenQuote } from './smart-quotes';

const EMPTY_PAIRS = ['()', '[]', '{}', '""', "''"];
const ENDS_WITH_OPERAND = /[\w)\]}"']$/;
const ENDS_WITH_STRING_PREFIX = /\b(?:[bft]r|r[bft]|[rbuft])$/i;

function canInsertPair({ region, lineSuffix }: CaretContext): boolean {
  return region === 'code' && /^(?:[\s)\]},:]|$)/.test(lineSuffix);
}

function wrapSelection(state: EditorState, opener: string, closer: string): EditorState {
  const { start, end } = state.selection;
  const { text } = insertText(state, opener + state.text.slice(start, end) + closer);
  return { text, selection: { start: start + 1, end: end + 1 } };
}

function typeQuote(state: EditorState, quote: string): EditorState {
  if (!isCollapsed(state.selection)) return wrapSelection(state, quote, quote);
  const context = getCaretContext(state);
  const { linePrefix, lineSuffix, lexerState, region } = context;
  const insertedState = insertText(state, quote);
  const insertedContext = getCaretContext(insertedState);

  if (lexerState && region === 'string') {
    // The quote that ends the string replaces the closer after it, which may be three quotes.
    const isAtCloser = insertedContext.region === 'code' && lineSuffix.startsWith(lexerState.quote);
    const { start } = state.selection;
    const closerRange = { start, end: start + lexerState.quote.length };
    return isAtCloser ? replaceRange(state.text, closerRange, quote) : insertedState;
  }
  if (!canInsertPair(context)) return insertedState;

  const newScope = insertedContext.lexerState;
  if (newScope?.quote.length === 3) return insertText(state, quote, newScope.quote);
  const startsString =
    !ENDS_WITH_OPERAND.test(linePrefix) || ENDS_WITH_STRING_PREFIX.test(linePrefix);
  return insertText(state, quote, startsString ? quote : '');
}

function typeOpeningBracket(state: EditorState, opener: string, closer: string): EditorState {
  if (!isCollapsed(state.selection)) return wrapSelection(state, opener, closer);
  const context = getCaretContext(state);
  const { linePrefix, lineSuffix, lexerState, region } = context;

  if (opener === '{' && lexerState?.isInterpolated) {
    if (lexerState.kind === 'field' && linePrefix.endsWith('{') && lineSuffix.startsWith('}')) {
      // A second brace turns the empty field into the escape `{{`, which has no closer.
      const caret = state.selection.start;
      return replaceRange(state.text, { start: caret, end: caret + 1 }, opener);
    }
    if (region === 'string') return insertText(state, opener, /^\w/.test(lineSuffix) ? '' : closer);
  }
  return insertText(state, opener, canInsertPair(context) ? closer : '');
}

/** Outside strings and comments, Python accepts only the ASCII form of a quote or a space. */
function normalizeCharacter(state: EditorState, character: string): string {
  const asciiCharacter = character === '\u00a0' ? ' ' : straightenQuote(character);
  return asciiCharacter !== character && getCaretContext(state).region === 'code'
    ? asciiCharacter
    : character;
}

function typeTab(state: EditorState): EditorState {
  const isText = isCollapsed(state.selection) && getCaretContext(state).region !== 'code';
  return isText ? insertText(state, '\t') : indentLines(state);
}

/** One key of the system keyboard or the key bar. */
export function typeCharacter(state: EditorState, typedCharacter: string): EditorState {
  const character = normalizeCharacter(state, typedCharacter);
  const closer = CLOSING_BRACKETS.get(character);
  if (closer) return typeOpeningBracket(state, character, closer);
  if (isClosingBracket(character)) return typeClosingBracket(state, character);

  switch (character) {
    case '\n':
      return insertLineBreak(state);
    case '\t':
      return typeTab(state);
    case '"':
    case "'":
      return typeQuote(state, character);
    case ':':
    case ' ':
      return alignClause(insertText(state, character));
    default:
      return insertText(state, character);
  }
}

function isInEmptyPair(state: EditorState): boolean {
  const caret = state.selection.start;
  if (caret === 0 || !EMPTY_PAIRS.includes(state.text.slice(caret - 1, caret + 1))) return false;
  const { region, tokens, lineSuffix } = getCaretContext(state);
  if (isClosingBracket(lineSuffix.charAt(0))) return region === 'code';
  return region === 'string' && /^\w*["']$/.test(tokens[tokens.length - 1]?.text ?? '');
}

/** Backspace: deletes the selection, an indent level, an empty pair or one character. */
export function deleteBackward(state: EditorState): EditorState {
  const { text, selection } = state;
  if (!isCollapsed(selection)) return insertText(state, '');

  const caret = selection.start;
  if (isInEmptyPair(state)) return replaceRange(text, { start: caret - 1, end: caret + 1 }, '');

  const lineStart = getLineStart(text, caret);
  const start = /^ +$/.test(text.slice(lineStart, caret))
    ? lineStart + getPreviousIndentWidth(caret - lineStart)
    : findCharacterBoundary(text, caret - 1, -1);
  return replaceRange(text, { start, end: caret }, '');
}
