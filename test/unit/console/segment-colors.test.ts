import { getContrast } from 'color2k';
import range from 'lodash/range';

import { DARK_COLORS, LIGHT_COLORS } from '@/constants/colors';
import { getSegmentColors } from '@/domain/console/segment-colors';
import { Terminal } from '@/domain/console/terminal';

function getColors(text, colors = LIGHT_COLORS) {
  const [row] = new Terminal().write([{ stream: 'stdout', text }]);
  return getSegmentColors(row.segments[0], colors);
}

it("gives unstyled text its stream's colour", () => {
  expect(getSegmentColors({ text: 'x', style: { stream: 'stderr' } }, LIGHT_COLORS)).toEqual({
    color: '#FF9C90',
  });
});

it('keeps a colour that is readable', () => {
  expect(getColors('\x1b[32mx').color).toBe('#52D273');
});

it('swaps the colours of inverse text', () => {
  expect(getColors('\x1b[7mx')).toEqual({ color: '#0B1430', backgroundColor: '#8AFFA8' });
});

it('keeps the exact colours of block characters', () => {
  expect(getColors('\x1b[38;5;17;48;5;18m▀')).toEqual({
    color: '#00005F',
    backgroundColor: '#000087',
  });
});

it.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('gives each of the 256 colours a text contrast of 4.5 in the %s theme', (_name, colors) => {
  const renditions = range(256).flatMap((index) => [
    `38;5;${index}`,
    `2;38;5;${index}`,
    `48;5;${index}`,
    `38;5;${index};48;5;${index}`,
  ]);
  const unreadableRenditions = renditions.filter((rendition) => {
    const { color, backgroundColor } = getColors(`\x1b[${rendition}mx`, colors);
    return getContrast(color, backgroundColor) < 4.5;
  });
  expect(unreadableRenditions).toEqual([]);
});
