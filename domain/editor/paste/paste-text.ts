import { getOpenBlockWidths } from '@/domain/editor/blocks';
import { getCaretContext, type CaretContext } from '@/domain/editor/caret-context';
import { insertText, type EditorState } from '@/domain/editor/editor-state';
import { getIndentWidth } from '@/domain/editor/indentation';

import { isBlank, measureIndent, removeCommonMargin, shiftIndentation } from './pasted-indentation';
import { removeMarkup } from './remove-markup';
import { repairCharacters } from './repair-characters';

/** At the start of a line, pasted lines keep their indentation if a statement can have it there. */
function getTargetIndentWidth(context: CaretContext, pastedLines: string[]): number {
  if (context.linePrefix !== '') return getIndentWidth(context.linePrefix);
  const pastedWidth = measureIndent(pastedLines.find((line) => !isBlank(line)) ?? '');
  return getOpenBlockWidths(context).includes(pastedWidth) ? pastedWidth : 0;
}

function fitCode(context: CaretContext, text: string): string {
  const { linePrefix } = context;
  const lines = (isBlank(linePrefix) ? removeMarkup(text) : text).split('\n');
  const indentWidth = getTargetIndentWidth(context, lines);
  const source = (indentWidth === 0 ? removeCommonMargin(lines) : lines).join('\n');
  const code = shiftIndentation(repairCharacters(source, null).text, indentWidth);
  return linePrefix === '' ? ' '.repeat(indentWidth) + code.replace(/\n +$/, '\n') : code;
}

/** Inserts `pastedText` so that it runs as the code that it was copied from. */
export function pasteText(state: EditorState, pastedText: string): EditorState {
  const context = getCaretContext(state);
  const { linePrefix, lexerState, region } = context;
  const text = pastedText.replace(/^\ufeff/, '').replace(/\r\n?/g, '\n');
  if (region === 'comment') return insertText(state, text);

  const hasWholeLines =
    !lexerState && !isBlank(text) && (isBlank(linePrefix) || text.includes('\n'));
  return insertText(
    state,
    hasWholeLines ? fitCode(context, text) : repairCharacters(text, lexerState).text,
  );
}
