import {
  createEditorState,
  getLineEnd,
  getLineStart,
  isCollapsed,
  type EditorState,
} from './editor-state';

/** A low surrogate, combining mark, variation selector, joiner or skin tone. */
const CHARACTER_CONTINUATION =
  /^(?:[\udc00-\udfff]|[\u0300-\u036f]|\ufe0f|\u200d|\ud83c[\udffb-\udfff])/;

/** Hermes has no `Intl.Segmenter`, so grapheme boundaries are approximated. */
export function findCharacterBoundary(text: string, offset: number, direction: -1 | 1): number {
  let boundary = offset;
  while (
    boundary > 0 &&
    boundary < text.length &&
    (CHARACTER_CONTINUATION.test(text.slice(boundary, boundary + 2)) ||
      text[boundary - 1] === '\u200d')
  ) {
    boundary += direction;
  }
  return Math.max(boundary, 0);
}

export function moveCaretLeft({ text, selection }: EditorState): EditorState {
  const offset = isCollapsed(selection) ? selection.start - 1 : selection.start;
  return createEditorState(text, findCharacterBoundary(text, offset, -1));
}

export function moveCaretRight({ text, selection }: EditorState): EditorState {
  const offset = isCollapsed(selection) ? selection.end + 1 : selection.end;
  return createEditorState(text, findCharacterBoundary(text, offset, 1));
}

export function moveCaretToLineEnd({ text, selection }: EditorState): EditorState {
  return createEditorState(text, getLineEnd(text, selection.end));
}

/** Puts the caret after the indentation of the one-based `lineNumber`. */
export function moveCaretToLine(text: string, lineNumber: number): EditorState {
  const textFromLine = text
    .split('\n')
    .slice(lineNumber - 1)
    .join('\n');
  return createEditorState(text, text.length - textFromLine.replace(/^ +/, '').length);
}

function moveCaretToColumn(text: string, lineStart: number, column: number): EditorState {
  const offset = Math.min(lineStart + column, getLineEnd(text, lineStart));
  return createEditorState(text, findCharacterBoundary(text, offset, -1));
}

export function moveCaretUp({ text, selection }: EditorState): EditorState {
  const lineStart = getLineStart(text, selection.start);
  if (lineStart === 0) return createEditorState(text, 0);
  return moveCaretToColumn(text, getLineStart(text, lineStart - 1), selection.start - lineStart);
}

export function moveCaretDown({ text, selection }: EditorState): EditorState {
  const column = selection.end - getLineStart(text, selection.end);
  return moveCaretToColumn(text, getLineEnd(text, selection.end) + 1, column);
}

/** Keeps a caret that is on a blank line, such as a gap in starter code; else goes to the end. */
export function moveCaretToInsertionPoint({ text, selection }: EditorState): EditorState {
  const lineEnd = getLineEnd(text, selection.end);
  const isLineBlank = text.slice(getLineStart(text, selection.end), lineEnd).trim() === '';
  return createEditorState(text, isLineBlank ? lineEnd : text.length);
}
