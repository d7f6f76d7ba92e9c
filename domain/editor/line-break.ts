import findLast from 'lodash/findLast';

import { getLineTokens } from '@/domain/syntax/source-lines';

import { CLOSING_BRACKETS, findOpenBracketIndex, getBracketBalance } from './brackets';
import { getCaretContext, type CaretContext } from './caret-context';
import { moveCaretToLineEnd } from './caret-moves';
import { insertText, replaceRange, type EditorState } from './editor-state';
import { getIndentWidth, getPreviousIndentWidth, INDENT_WIDTH } from './indentation';

const BLOCK_TERMINATOR = /^ *(?:return|break|continue|pass|raise)\b/;
const ENDS_WITH_ESCAPE = /(?:^|[^\\])(?:\\\\)*\\$/;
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
  const lastText = tokens[tokens.length - 1]?.text;
  if (lastText === '{' || findOpenBracketIndex(tokens) !== -1)
    return getIndentWidth(linePrefix) + INDENT_WIDTH;

  const statementStart = findStatementStart(context);
  const width = getIndentWidth(statementStart);
  if (lastText === ':') return width + INDENT_WIDTH;
  const endsBlock = BLOCK_TERMINATOR.test(statementStart) && lineSuffix.trim() === '';
  return endsBlock ? getPreviousIndentWidth(width) : width;
}

/** True in `print("hi|")`, where a line break would be a syntax error. */
function isAtEndOfOneLineString(context: CaretContext): boolean {
  const { linePrefix, lineSuffix, lexerState, region } = context;
  return (
    region === 'string' &&
    lexerState?.quote.length === 1 &&
    !ENDS_WITH_ESCAPE.test(linePrefix) &&
    /^[)\]}"']+$/.test(lineSuffix)
  );
}

/** True in a string that starts its line. In any other, indentation would change a value. */
function isInDocstring({ lines, lineIndex }: CaretContext): boolean {
  const openerLine = findLast(lines, (line) => !line.startState, lineIndex);
  return /^ *r?(?:"""|''')/.test(openerLine?.text ?? '');
}

/** The Return key. */
export function insertLineBreak(selectedState: EditorState): EditorState {
  const state = insertText(selectedState, '');
  const context = getCaretContext(state);
  if (isAtEndOfOneLineString(context)) return insertLineBreak(moveCaretToLineEnd(state));
  if (context.region === 'string' && !isInDocstring(context)) return insertText(state, '\n');

  const { linePrefix, lineSuffix, tokens, region } = context;
  const caret = state.selection.start;
  if (getIndentWidth(linePrefix) === linePrefix.length) {
    const indentRange = { start: caret - linePrefix.length, end: caret };
    return replaceRange(state.text, indentRange, `\n${linePrefix}`);
  }

  const lineBreak = createLineBreak(getNewLineIndentWidth(context));
  if (region === 'string') return insertText(state, lineBreak);

  const spaceRange = { start: caret, end: caret + getIndentWidth(lineSuffix) };
  const isInEmptyPair =
    CLOSING_BRACKETS.get(tokens[tokens.length - 1]?.text ?? '') === lineSuffix.charAt(0);
  const closerLineBreak = isInEmptyPair ? createLineBreak(getIndentWidth(linePrefix)) : '';
  return replaceRange(state.text, spaceRange, lineBreak, closerLineBreak);
}
