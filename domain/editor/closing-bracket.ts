import { getLineTokens } from '@/domain/syntax/source-lines';

import { CLOSING_BRACKETS, findOpenerLine } from './brackets';
import { getCaretContext, type CaretContext } from './caret-context';
import { moveCaretRight } from './caret-moves';
import {
  getLineStart,
  insertText,
  isCollapsed,
  replaceRange,
  type EditorState,
} from './editor-state';
import { getIndentWidth, INDENT_WIDTH } from './indentation';

/** True if a bracket that `closer` closes is opened on the caret's line and never closed. */
function isCloserMissing({ lines, lineIndex }: CaretContext, closer: string): boolean {
  let openCount = 0;
  for (const line of lines.slice(lineIndex)) {
    for (const { kind, text } of getLineTokens(line)) {
      if (kind !== 'operator') continue;
      if (CLOSING_BRACKETS.get(text) === closer) openCount += 1;
      if (text === closer && openCount > 0) openCount -= 1;
    }
    if (openCount === 0) return false;
  }
  return true;
}

/** Return in an empty pair moves the closer to a line of its own, below its opener's. */
function stepOverCloserBelow(state: EditorState, closerOffset: number): EditorState | null {
  const { text, selection } = state;
  const context = getCaretContext(state);
  const closerIndent = text.slice(getLineStart(text, closerOffset), closerOffset);
  const openerLine = findOpenerLine(context);
  if (!openerLine || getIndentWidth(openerLine.text) !== closerIndent.length) return null;

  const closer = text.charAt(closerOffset);
  const end = closerOffset + 1;
  const isAtItemIndent = context.linePrefix === closerIndent + ' '.repeat(INDENT_WIDTH);
  return replaceRange(
    text,
    { start: selection.start - (isAtItemIndent ? INDENT_WIDTH : 0), end },
    closer,
  );
}

/** Steps over the next closer if that already closes the open bracket; else inserts `closer`. */
export function typeClosingBracket(state: EditorState, closer: string): EditorState {
  const { text, selection } = state;
  const nextOffset = selection.start + text.slice(selection.start).search(/[^ \n]|$/);
  const insertedState = insertText(state, closer);
  if (!isCollapsed(selection) || text[nextOffset] !== closer) return insertedState;

  const context = getCaretContext(state);
  if (context.region !== 'code' && context.lexerState?.kind !== 'formatSpec') return insertedState;
  if (context.lineSuffix.trim() === '')
    return stepOverCloserBelow(state, nextOffset) ?? insertedState;
  return nextOffset === selection.start && !isCloserMissing(context, closer)
    ? moveCaretRight(state)
    : insertedState;
}
