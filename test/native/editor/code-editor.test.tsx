import { fireEvent, screen } from '@testing-library/react-native';
import { Platform, ScrollView } from 'react-native';

import {
  advanceTime,
  focus,
  focusInput,
  getInput,
  renderEditor,
  sendSelectionEvent,
} from './render-editor';

jest.mock('@/components/code/use-code-metrics', () => ({
  CODE_PADDING: 10,
  useCodeMetrics: () => ({ fontSize: 15, lineHeight: 20, characterWidth: 10 }),
}));

const { scrollTo } = ScrollView.prototype;

function resizeViewport(axis, size) {
  const layout = { width: size, height: size };
  fireEvent(screen.getByTestId(`editor-scroll-${axis}`), 'layout', { nativeEvent: { layout } });
  advanceTime();
}

it.each([
  ['four lines for a short program', 1, 100],
  ['its content', 6, 140],
  ['maxHeight for a long program', 50, 200],
])('is as tall as %s', (_title, lineCount, height) => {
  renderEditor(`${'\n'.repeat(lineCount - 1)}|`, { maxHeight: 200 });
  expect(screen.root).toHaveStyle({ height });
});

it('keeps its input when maxHeight is removed', () => {
  const { setEditorProps } = renderEditor('a|', { maxHeight: 200 });
  const input = getInput();
  setEditorProps({});
  expect(getInput()).toBe(input);
});

it('starts scrolled to the caret', () => {
  renderEditor(`${'\n'.repeat(49)}|`);
  resizeViewport('y', 200);
  expect(scrollTo).toHaveBeenLastCalledWith({ y: 820, animated: false });
});

it('scrolls only once a shorter viewport hides the caret', () => {
  renderEditor(`${'\n'.repeat(9)}|`);
  resizeViewport('y', 400);
  resizeViewport('y', 100);
  expect(scrollTo.mock.calls).toEqual([[{ y: 120, animated: false }]]);
});

it('scrolls sideways to the caret of a long line', async () => {
  renderEditor(`${'a'.repeat(50)}|`);
  await focusInput();
  resizeViewport('x', 300);
  expect(scrollTo).toHaveBeenLastCalledWith({ x: 230, animated: false });
});

it('returns to the left edge when the caret fits there', async () => {
  renderEditor(`${'a'.repeat(50)}|`);
  await focusInput();
  resizeViewport('x', 300);
  sendSelectionEvent(8);
  advanceTime();
  expect(scrollTo).toHaveBeenLastCalledWith({ x: 0, animated: false });
});

it('shows the start of a long line while unfocused', () => {
  renderEditor(`${'a'.repeat(50)}|`);
  resizeViewport('x', 300);
  expect(scrollTo).not.toHaveBeenCalled();
});

it('scrolls to the error line', () => {
  renderEditor(`|${'\n'.repeat(49)}`, { errorLine: 30 });
  resizeViewport('y', 200);
  expect(scrollTo).toHaveBeenLastCalledWith({ y: 420, animated: false });
});

it('marks the error line', () => {
  renderEditor('a\nb\nc|', { errorLine: 3 });
  expect(screen.getByTestId('error-line-band')).toHaveStyle({ top: 50, height: 20 });
});

it('colours only the lines near the viewport', () => {
  renderEditor(`|${'pass\n'.repeat(1000)}`);
  resizeViewport('y', 200);
  expect(screen.getAllByText('pass')).toHaveLength(50);
});

it('takes the focus on a press below the code', () => {
  renderEditor('a|');
  fireEvent.press(screen.getByTestId('editor-empty-area'));
  expect(focus).toHaveBeenCalledTimes(1);
});

describe('a program that is larger than the screen of 750 by 1,334 points', () => {
  function renderLargeProgram(apiLevel, columnCount = 100) {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    renderEditor(`|${'a'.repeat(columnCount)}${'\n'.repeat(199)}`, { errorLine: 1 });
    resizeViewport('x', 300);
    resizeViewport('y', 500);
  }

  it.each([25, 28])('has an input of its own size at API level %i', (apiLevel) => {
    renderLargeProgram(apiLevel);
    expect(getInput()).toHaveStyle({ width: 1_070, height: 4_020 });
  });

  it.each([26, 27])('has an input as tall as the viewport at Android API level %i', (apiLevel) => {
    renderLargeProgram(apiLevel);
    const height = Platform.select({ ios: 4_020, android: 500 });
    expect(getInput()).toHaveStyle({ width: 1_070, height });
  });

  it('wraps a line that is too long for the input on Android 8', () => {
    renderLargeProgram(26, 1_000);
    expect(getInput()).toHaveStyle({ width: Platform.select({ ios: 10_340, android: 1_800 }) });
  });

  it('moves the line numbers when the input scrolls itself on Android 8', () => {
    renderLargeProgram(26);
    fireEvent.scroll(getInput(), { nativeEvent: { contentOffset: { x: 0, y: 2_000 } } });
    const translateY = Platform.select({ ios: 0, android: -2_000 });
    expect(screen.getByTestId('editor-gutter')).toHaveStyle({ transform: [{ translateY }] });
  });
});
