import { countStockTaps } from '@/scripts/bench/tap-count-keyboard';
import { typeWithKeyBar } from '@/scripts/bench/tap-count-simulation';

import { parseState } from './state-notation';

it.each([
  ['ab', 2],
  ['Ab', 3],
  ['a(b', 5],
  ['a = b', 7],
  ['a_b', 6],
])('counts the stock taps for %s', (text, tapCount) => expect(countStockTaps(text)).toBe(tapCount));

it('counts a chip, a key, shift, two letters and two closers', () => {
  expect(typeWithKeyBar(parseState('|'), 'print("Hi")', '').tapCount).toBe(7);
});

it('deletes an automatic closer that the text lacks', () => {
  expect(typeWithKeyBar(parseState('|\n]'), 'a = [', '').text).toBe('a = [\n]');
});
