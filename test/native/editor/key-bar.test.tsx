import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  blur,
  focusInput,
  getRenderedText,
  renderEditor,
  sendSelectionEvent,
  setSelection,
} from './render-editor';

function getKey(name) {
  return screen.getByRole('button', { name });
}

async function renderKeyBar(notation) {
  renderEditor(notation);
  await focusInput();
}

it.each([
  ['types a symbol with its closer', 'a|', ['Opening square bracket'], 'a[]'],
  ['types at the moved caret', 'ab|', ['Move left', 'Underscore'], 'a_b'],
  ['inserts a completion', 'pr|', ['Insert print()'], 'print()'],
  ['undoes a replacement of the code', 'a|', ['Reset', 'Undo'], 'a'],
  ['redoes an edit', 'a|', ['Colon', 'Undo', 'Redo'], 'a:'],
  ['outdents the line', '    a|', ['Outdent'], 'a'],
])('%s', async (_title, notation, keyNames, expected) => {
  await renderKeyBar(notation);
  keyNames.forEach((name) => fireEvent.press(getKey(name)));
  expect(getRenderedText()).toBe(expected);
});

it('indents the lines selected in the input', async () => {
  await renderKeyBar('a\nb|');
  sendSelectionEvent(0, 3);
  fireEvent.press(getKey('Indent'));
  expect(getRenderedText()).toBe('    a\n    b');
});

it.each(['Undo', 'Redo'])('disables %s before any edit', async (name) => {
  await renderKeyBar('|');
  expect(getKey(name)).toBeDisabled();
});

it('repeats an arrow until it is released', async () => {
  await renderKeyBar('abcdef|');
  fireEvent(getKey('Move left'), 'longPress');
  advanceTime(210);
  fireEvent(getKey('Move left'), 'pressOut');
  advanceTime(500);
  expect(setSelection).toHaveBeenLastCalledWith(3, 3);
});

it('hides the keyboard', async () => {
  await renderKeyBar('|');
  fireEvent.press(getKey('Hide keyboard'));
  expect(blur).toHaveBeenCalledTimes(1);
});
