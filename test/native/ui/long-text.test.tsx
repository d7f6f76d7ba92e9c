import { fireEvent, render, screen } from '@testing-library/react-native';
import times from 'lodash/times';
import Svg, { Text as SvgText } from 'react-native-svg';

import { HighlightedCode } from '@/components/code/highlighted-code';
import { TextLines } from '@/components/code/text-lines';
import { TracebackText } from '@/components/console/traceback-text';
import { PreformattedText } from '@/components/ui/preformatted-text';

const THOUSAND_LINES = times(1_000, (index) => `line${index + 1}`).join('\n');

function scrollTo(y) {
  fireEvent.scroll(screen.getByTestId('line-viewport'), { nativeEvent: { contentOffset: { y } } });
}

const listTexts = () =>
  screen.getAllByText(/./, { includeHiddenElements: true }).map((text) => text.children.join(''));
const listSvgTexts = () => screen.UNSAFE_getAllByType(SvgText).map(({ props }) => props.children);
const getMaxLineCount = () => Math.max(...listTexts().map((text) => text.split('\n').length));

describe('read-only code', () => {
  it('mounts only 5 chunks of 1,000 lines', () => {
    render(<HighlightedCode code={THOUSAND_LINES} />);
    expect(screen.UNSAFE_getAllByType(Svg)).toHaveLength(5);
  });

  it('replaces the chunks as it scrolls', () => {
    render(<HighlightedCode code={THOUSAND_LINES} />);
    scrollTo(100_000);
    expect(listSvgTexts()).toContain('line1000');
    expect(listSvgTexts()).not.toContain('line1');
  });

  it('mounts a distant centred line before any scroll event', () => {
    render(<HighlightedCode code={THOUSAND_LINES} maxHeight={200} centeredLine={1} />);
    screen.rerender(<HighlightedCode code={THOUSAND_LINES} maxHeight={200} centeredLine={900} />);
    expect(listSvgTexts()).toContain('line900');
  });

  it('bounds the Text of the line numbers', () => {
    render(<HighlightedCode code={THOUSAND_LINES} hasLineNumbers />);
    expect(getMaxLineCount()).toBeLessThan(100);
  });

  it('mounts no token beyond the width of the Svg', () => {
    render(<HighlightedCode code={'a '.repeat(5_000)} />);
    expect(listSvgTexts().length).toBeLessThan(250);
  });
});

describe('plain text', () => {
  it('reaches the last line by scrolling', () => {
    render(<TextLines text={THOUSAND_LINES} />);
    scrollTo(100_000);
    expect(screen.getByText(/line1000$/)).toBeOnTheScreen();
  });

  it('bounds each Text of a very long line', () => {
    render(<TextLines text={'x'.repeat(20_000)} />);
    const rows = listTexts().flatMap((text) => text.split('\n'));
    expect(Math.max(...rows.map((row) => row.length))).toBeLessThan(250);
  });

  it('bounds each Text of a long traceback', () => {
    render(<TracebackText traceback={THOUSAND_LINES} color="text" />);
    expect(getMaxLineCount()).toBeLessThan(25);
  });

  it("wraps a very long line of a test's output", () => {
    render(<PreformattedText text={'x'.repeat(1_200)} />);
    expect(screen.getByText(/x/)).toHaveStyle({ maxWidth: 2_000 });
  });
});
