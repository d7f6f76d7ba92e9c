import { getLineTokens } from '@/domain/syntax/source-lines';

import {
  CLOSING_BRACKETS,
  findOpenBracketIndex,
  getBracketBalance,
  isClosingBracket,
} from './brackets';
import { getCaretContext, type CaretContext } from './caret-context';
import { moveCaretToLineEnd } from './caret-moves';
import { insertText, replaceRange, type EditorState } from './editor-state';
import { getIndentWidth, getPreviousIndentWidth, INDENT_WIDTH } from './indentation';

const BLOCK_TERMINATOR = /^ *(?:return|break|continue|pass|raise)\b/;
const MAX_STATEMENT_LINE_COUNT = 100;

function createLineBreak(indentWidth: number): string {
  return `\n${' '.repeat(indentWidth)}`;
}

/** Returns the first line of the statement that ends at the caret. */
function findStatementStart({ lines, lineIndex, linePrefix, tokens }: CaretContext): string {
  let balance = 0;
  for (let index = lineIndex; index > lineIndex - MAX_STATEMENT_LINE_COUNT; index -= 1) {
    const line = lines[index];
    if (!line) break;
    balance += getBracketBalance(index === lineIndex ? tokens : getLineTokens(line));
    if (balance >= 0 && !line.startState) return line.text;
  }
  return linePrefix;
}

function getNewLineIndentWidth(context: CaretContext): number {
  const { linePrefix, lineSuffix, tokens, region } = context;
  if (region === 'string') return getIndentWidth(linePrefix);
  if (findOpenBracketIndex(tokens) !== -1) return getIndentWidth(linePrefix) + INDENT_WIDTH;

  const statementStart = findStatementStart(context);
  const width = getIndentWidth(statementStart);
  if (tokens[tokens.length - 1]?.text === ':') return width + INDENT_WIDTH;
  const endsBlock = BLOCK_TERMINATOR.test(statementStart) && lineSuffix.trim() === '';
  return endsBlock ? getPreviousIndentWidth(width) : width;
}

/** True in `print("hi|")`, but not in `[|]` or `[1,|]`, where a line break starts the next item. */
function isBeforeFinalClosers(context: CaretContext): boolean {
  const { linePrefix, lineSuffix, lexerState, tokens, region } = context;
  if (region === 'comment' || !/^[)\]}"']+$/.test(lineSuffix)) return false;
  if (lexerState) return lexerState.quote.length === 1;
  return (
    isClosingBracket(lineSuffix.charAt(0)) &&
    findOpenBracketIndex(tokens) !== -1 &&
    !/[([{,] *$/.test(linePrefix)
  );
}

/** The Return key. */
export function insertLineBreak(selectedState: EditorState): EditorState {
  const state = insertText(selectedState, '');
  const context = getCaretContext(state);
  if (isBeforeFinalClosers(context)) return insertLineBreak(moveCaretToLineEnd(state));

  const { linePrefix, lineSuffix, region } = context;
  const caret = state.selection.start;
  if (getIndentWidth(linePrefix) === linePrefix.length) {
    const indentRange = { start: caret - linePrefix.length, end: caret };
    return replaceRange(state.text, indentRange, `\n${linePrefix}`);
  }

  const lineBreak = createLineBreak(getNewLineIndentWidth(context));
  if (region !== 'code') return insertText(state, lineBreak);

  const trimmedPrefix = linePrefix.trimEnd();
  const spaceRange = {
    start: caret - (linePrefix.length - trimmedPrefix.length),
    end: caret + getIndentWidth(lineSuffix),
  };
  const isInEmptyPair = CLOSING_BRACKETS.get(trimmedPrefix.slice(-1)) === lineSuffix.charAt(0);
  const closerLineBreak = isInEmptyPair ? createLineBreak(getIndentWidth(linePrefix)) : '';
  return replaceRange(state.text, spaceRange, lineBreak, closerLineBreak);
}
