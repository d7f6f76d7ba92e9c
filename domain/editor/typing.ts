import { alignClause } from './blocks';
import { CLOSING_BRACKETS, isClosingBracket } from './brackets';
import { getCaretContext, type CaretContext } from './caret-context';
import { findCharacterBoundary, moveCaretRight } from './caret-moves';
import {
  getLineStart,
  insertText,
  isCollapsed,
  replaceRange,
  type EditorState,
} from './editor-state';
import { getPreviousIndentWidth, indentLines } from './indentation';
import { insertLineBreak } from './line-break';

const ASCII_EQUIVALENTS: ReadonlyMap<string, string> = new Map([
  ['“', '"'],
  ['”', '"'],
  ['„', '"'],
  ['«', '"'],
  ['»', '"'],
  ['‘', "'"],
  ['’', "'"],
  ['‚', "'"],
  ['\u00a0', ' '],
]);

const EMPTY_PAIRS = ['()', '[]', '{}', '""', "''"];
const ENDS_WITH_OPERAND = /[\w)\]}"']$/;
const ENDS_WITH_STRING_PREFIX = /\b(?:[bft]r|r[bft]|[rbuft])$/i;
const ENDS_WITH_ESCAPE = /(?:^|[^\\])(?:\\\\)*\\$/;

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
  const { linePrefix, lineSuffix, lexerState, region, tokens } = context;

  if (region === 'string') {
    const isAtCloser = lineSuffix[0] === quote && lexerState?.quote[0] === quote;
    return isAtCloser && !ENDS_WITH_ESCAPE.test(linePrefix)
      ? moveCaretRight(state)
      : insertText(state, quote);
  }
  if (!canInsertPair(context)) return insertText(state, quote);

  const lastLiteral = tokens[tokens.length - 1]?.text.replace(/^\w*/, '');
  if (lastLiteral === quote.repeat(2) && linePrefix.endsWith(quote)) {
    return insertText(state, quote, quote.repeat(3));
  }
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

function typeClosingBracket(state: EditorState, closer: string): EditorState {
  if (isCollapsed(state.selection) && state.text[state.selection.start] === closer) {
    const { region, lexerState } = getCaretContext(state);
    if (region === 'code' || lexerState?.kind === 'formatSpec') return moveCaretRight(state);
  }
  return insertText(state, closer);
}

/** One key of the system keyboard or the key bar. */
export function typeCharacter(state: EditorState, typedCharacter: string): EditorState {
  const character = ASCII_EQUIVALENTS.get(typedCharacter) ?? typedCharacter;
  const closer = CLOSING_BRACKETS.get(character);
  if (closer) return typeOpeningBracket(state, character, closer);
  if (isClosingBracket(character)) return typeClosingBracket(state, character);

  switch (character) {
    case '\n':
      return insertLineBreak(state);
    case '\t':
      return indentLines(state);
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
