import { formatCount } from '@/domain/format-count';

it.each([
  [0, '0 cards'],
  [1, '1 card'],
  [1200, '1,200 cards'],
])('formats %i as "%s"', (count, expectedText) => {
  expect(formatCount(count, 'card')).toBe(expectedText);
});
