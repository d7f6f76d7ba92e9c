import { createEditorModel, reduceEditor } from '@/domain/editor/editor-reducer';
import { getLineStart, insertText, replaceRange } from '@/domain/editor/editor-state';
import { getIndentWidth, reindentLines } from '@/domain/editor/indentation';

function pressKey(model, character) {
  const inputState = insertText(model.history.present, character);
  return reduceEditor(model, { type: 'inputChanged', inputState });
}

function pressBackspace(model) {
  const { text, selection } = model.history.present;
  const inputState = replaceRange(text, { start: selection.start - 1, end: selection.end }, '');
  return reduceEditor(model, { type: 'inputChanged', inputState });
}

function getCaretLineIndentWidth(model) {
  const { text, selection } = model.history.present;
  return getIndentWidth(text.slice(getLineStart(text, selection.start), selection.start));
}

function typeLine(initialModel, line) {
  if (line === '') return initialModel;
  const indentWidth = getIndentWidth(line);
  let model = initialModel;
  while (getCaretLineIndentWidth(model) > indentWidth) model = pressBackspace(model);
  while (getCaretLineIndentWidth(model) < indentWidth) model = pressKey(model, ' ');
  model = [...line.slice(indentWidth)].reduce(pressKey, model);

  // The same keys type a closer at the items' level and at the opener's; the editor picks the latter.
  const isCloserOutdented = /^ *[)\]}]/.test(line) && getCaretLineIndentWidth(model) < indentWidth;
  return isCloserOutdented
    ? reduceEditor(model, {
        type: 'operationRequested',
        operation: (state) => reindentLines(state, () => indentWidth),
      })
    : model;
}

/**
 * Types every character of `code` into an empty editor, as input events, and returns the text.
 * Automatic indentation is corrected with backspace and space before each line is typed.
 */
export function typeProgram(code) {
  const [firstLine, ...otherLines] = code.split('\n');
  return otherLines.reduce(
    (model, line) => typeLine(pressKey(model, '\n'), line),
    typeLine(createEditorModel('', 0), firstLine),
  ).history.present.text;
}
