import { getLineEnd, getLineStart, isCollapsed, type EditorState } from './editor-state';

export const INDENT_WIDTH = 4;

export function getIndentWidth(line: string): number {
  return line.search(/[^ ]|$/);
}

export function getPreviousIndentWidth(width: number): number {
  return Math.max(0, Math.ceil(width / INDENT_WIDTH) - 1) * INDENT_WIDTH;
}

function getNextIndentWidth(width: number): number {
  return (Math.floor(width / INDENT_WIDTH) + 1) * INDENT_WIDTH;
}

/** Re-indents each selected line. The selection stays on the same characters. */
export function reindentLines(
  { text, selection }: EditorState,
  getNewWidth: (width: number) => number,
): EditorState {
  const isCaret = isCollapsed(selection);
  const start = getLineStart(text, selection.start);
  // A selection that ends at the start of a line does not include that line.
  const end = getLineEnd(text, isCaret ? selection.end : selection.end - 1);
  const newSelection = { ...selection };
  let lineStart = start;

  const newLines = text
    .slice(start, end)
    .split('\n')
    .map((line) => {
      const width = getIndentWidth(line);
      const newWidth = line === '' && !isCaret ? 0 : getNewWidth(width);
      for (const edge of ['start', 'end'] as const) {
        const column = selection[edge] - lineStart;
        if (column > 0 || isCaret) newSelection[edge] += Math.max(newWidth - width, -column);
      }
      lineStart += line.length + 1;
      return ' '.repeat(newWidth) + line.slice(width);
    });

  return {
    text: text.slice(0, start) + newLines.join('\n') + text.slice(end),
    selection: newSelection,
  };
}

export function indentLines(state: EditorState): EditorState {
  return reindentLines(state, getNextIndentWidth);
}

export function outdentLines(state: EditorState): EditorState {
  return reindentLines(state, getPreviousIndentWidth);
}
