import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, StyleSheet } from 'react-native';

import {
  advanceTime,
  blur,
  clear,
  focusInput,
  getInput,
  getRenderedText,
  renderEditor,
  sendChangeEvent,
  sendEdit,
  sendSelectionEvent,
  setSelection,
} from './render-editor';

function sendEdits(...notations) {
  for (const notation of notations) {
    sendEdit(notation);
    advanceTime();
  }
}

it('turns off the keyboard features that rewrite code', () => {
  renderEditor('|');
  expect(getInput().props).toMatchObject({
    autoCapitalize: 'none',
    autoComplete: 'off',
    autoCorrect: false,
    spellCheck: false,
    smartInsertDelete: false,
    keyboardType: Platform.select({ ios: 'ascii-capable', android: 'default' }),
  });
});

it('colours tokens inside the input', () => {
  renderEditor('import random|');
  expect(screen.getByText('import')).toHaveStyle({ color: '#7A35C9' });
});

it('sets the initial caret', () => {
  renderEditor('a\n|\nb');
  expect(setSelection.mock.calls).toEqual([[2, 2]]);
});

it('leaves the selection alone while a word is being composed', () => {
  renderEditor('|');
  sendEdits('k|', 'か|', 'かn|', 'かな|', '仮名|');
  expect([getRenderedText(), setSelection.mock.calls]).toEqual(['仮名', []]);
});

it('puts the caret inside a new pair', () => {
  renderEditor('print|');
  sendEdits('print(|');
  expect([getRenderedText(), setSelection.mock.lastCall]).toEqual(['print()', [6, 6]]);
});

it('sets the selection with the commit on iOS, and only after a frame on Android', () => {
  renderEditor('|');
  sendEdit('(|');
  expect(setSelection).toHaveBeenCalledTimes(Platform.select({ ios: 1, android: 0 }));
});

it.each([
  ['in one batch with the change', () => act(() => sendEdit('if a:\n|'))],
  [
    'after the indentation has mounted',
    () => {
      sendChangeEvent('if a:\n|');
      advanceTime();
      sendSelectionEvent(6);
    },
  ],
])('ignores the superseded selection of Return when it arrives %s', (_title, pressReturn) => {
  renderEditor('if a:|');
  pressReturn();
  advanceTime();
  sendEdit('if a:\n   |');
  expect(getRenderedText()).toBe('if a:\n');
});

it('overrides the caret move that Android reports when its text is replaced', () => {
  renderEditor('f|');
  sendEdit('f(|');
  sendSelectionEvent(3);
  advanceTime();
  expect(setSelection).toHaveBeenLastCalledWith(2, 2);
});

it('changes the children after a type-over, so that the native text is replaced', () => {
  renderEditor('f(|)');
  const previousStyle = screen.getByText('f()').props.style;
  sendEdit('f()|)');
  expect(screen.getByText('f()').props.style).not.toEqual(previousStyle);
});

it('ignores the change without new text that iOS sends on a caret move', () => {
  const { onChangeCode } = renderEditor('ab|');
  sendEdit('a|b');
  expect(onChangeCode).not.toHaveBeenCalled();
});

it('gives print(1) with the caret at the end for prinr, backspace, t(1)', () => {
  renderEditor('|');
  sendEdits('p|', 'pr|', 'pri|', 'prin|', 'prinr|', 'prin|', 'print|');
  sendEdits('print(|', 'print(1|)', 'print(1)|)');
  expect([getRenderedText(), setSelection.mock.lastCall]).toEqual(['print(1)', [8, 8]]);
});

it('straightens smart quotes typed key by key', () => {
  renderEditor('print(|)');
  sendEdits('print(“|)', 'print("I|")', 'print("It|")', 'print("It’|")');
  sendEdits('print("It\'s|")', 'print("It\'s”|")');
  expect(getRenderedText()).toBe('print("It\'s")');
});

it('reports a normalised paste to the screen', () => {
  const { onChangeCode } = renderEditor('|');
  sendEdit('if a:\r\n\tprint(“hi”)|');
  expect(onChangeCode.mock.calls).toEqual([['if a:\n    print("hi")']]);
});

it('explains a paste that is too long', async () => {
  renderEditor('|');
  await act(async () => sendEdit(`${'a'.repeat(50_001)}|`));
  expect(screen.getByText(/up to 50,000 characters/)).toBeOnTheScreen();
});

it('empties the native input after refusing a paste into an empty program', () => {
  renderEditor('|');
  clear.mockClear();
  sendEdits(`${'a'.repeat(50_001)}|`);
  expect(clear).toHaveBeenCalledTimes(1);
});

it('gives up the focus when the Back button hides the keyboard on Android', () => {
  renderEditor('|');
  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(blur).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));
});

it('gives the touch to a scroll view that asks for it, so that scrolling does not focus', () => {
  renderEditor('|');
  expect(getInput()).toHaveProp('rejectResponderTermination', false);
});

it('raises the text on iOS by half of the space above each line', () => {
  renderEditor('|');
  const { paddingTop } = StyleSheet.flatten(getInput().props.style);
  expect(paddingTop).toBeCloseTo(Platform.select({ ios: 9.5, android: 14 }));
});

// Android applies children that it skipped earlier as soon as the event count catches up.
it('renders the current text after a key that changes no colour', async () => {
  renderEditor('print(to|)');
  await focusInput();
  sendEdits('print(tot|)');
  expect(getRenderedText()).toBe('print(tot)');
});
