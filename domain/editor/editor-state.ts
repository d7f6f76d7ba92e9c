/** Offsets in UTF-16 code units, with `start <= end`. */
export interface TextRange {
  start: number;
  end: number;
}

export interface EditorState {
  text: string;
  selection: TextRange;
}

export type EditOperation = (state: EditorState) => EditorState;

export function createEditorState(text: string, caretOffset: number): EditorState {
  const offset = Math.min(Math.max(caretOffset, 0), text.length);
  return { text, selection: { start: offset, end: offset } };
}

export function isCollapsed(range: TextRange): boolean {
  return range.start === range.end;
}

export function areRangesEqual(first: TextRange, second: TextRange): boolean {
  return first.start === second.start && first.end === second.end;
}

export function areStatesEqual(first: EditorState, second: EditorState): boolean {
  return first.text === second.text && areRangesEqual(first.selection, second.selection);
}

/** Replaces `range` and leaves the caret between `beforeCaret` and `afterCaret`. */
export function replaceRange(
  text: string,
  range: TextRange,
  beforeCaret: string,
  afterCaret = '',
): EditorState {
  return createEditorState(
    text.slice(0, range.start) + beforeCaret + afterCaret + text.slice(range.end),
    range.start + beforeCaret.length,
  );
}

export function insertText(state: EditorState, beforeCaret: string, afterCaret = ''): EditorState {
  return replaceRange(state.text, state.selection, beforeCaret, afterCaret);
}

export function getLineStart(text: string, offset: number): number {
  return offset === 0 ? 0 : text.lastIndexOf('\n', offset - 1) + 1;
}

export function getLineEnd(text: string, offset: number): number {
  const lineBreakOffset = text.indexOf('\n', offset);
  return lineBreakOffset === -1 ? text.length : lineBreakOffset;
}
