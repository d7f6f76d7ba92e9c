import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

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
