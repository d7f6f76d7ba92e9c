import { render, screen } from '@testing-library/react-native';
import Svg, { Text as SvgText } from 'react-native-svg';

import { HighlightedCode } from '@/components/code/highlighted-code';

it('gives the code to screen readers', () => {
  render(<HighlightedCode code="print(1)" />);
  expect(screen.getByLabelText('Python code: print(1)')).toBeOnTheScreen();
});

it('draws each token in its colour', () => {
  render(<HighlightedCode code="return 1" />);
  const texts = screen.UNSAFE_getAllByType(SvgText);
  expect(texts.map(({ props }) => [props.children, props.fill])).toEqual([
    ['return', '#7A35C9'],
    ['1', '#A84A00'],
  ]);
});

it('bounds the height of each Svg in a long program', () => {
  render(<HighlightedCode code={'a\n'.repeat(300)} />);
  const heights = screen.UNSAFE_getAllByType(Svg).map((svg) => svg.props.height);
  expect(Math.max(...heights)).toBeLessThanOrEqual(400);
});

it('marks no line beyond the end of the code', () => {
  render(<HighlightedCode code="a" markedLine={{ line: 2, tone: 'current' }} />);
  expect(screen.queryByTestId('current-line-band')).toBeNull();
});
