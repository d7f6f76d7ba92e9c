import { formatList } from '@/domain/format-list';

it.each([
  [[], ''],
  [['a'], 'a'],
  [['a', 'b'], 'a and b'],
  [['a', 'b', 'c, d'], 'a, b and c, d'],
])('formats %j as "%s"', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});
