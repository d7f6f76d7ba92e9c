import { createExcerpt, markMatches } from '@/domain/search/excerpt';

const SORT = { terms: ['sort'], symbols: [] };

it('has no excerpt without a match', () => {
  expect(createExcerpt('A list.', SORT)).toBeNull();
});

it('starts at a whole word shortly before the first matching word', () => {
  expect(createExcerpt('A resort is where you go when you are done Sorting.', SORT)).toBe(
    '…go when you are done Sorting.',
  );
});

it('cuts the excerpt at the first space after 70 characters', () => {
  expect(createExcerpt(`sort ${'x'.repeat(100)} more`, SORT)).toBe(`sort ${'x'.repeat(100)}…`);
});

it('reopens the code in which the excerpt starts', () => {
  expect(createExcerpt('`a_very_long_variable_name = sorted(x)`', SORT)).toBe('…`= sorted(x)`');
});

it('marks a symbol literally and keeps code formatting', () => {
  expect(markMatches('`text[::-1]` is 1', { terms: [], symbols: ['[::-1]'] })).toEqual([
    { text: 'text', isMarked: false, isCode: true },
    { text: '[::-1]', isMarked: true, isCode: true },
    { text: ' is 1', isMarked: false, isCode: false },
  ]);
});
