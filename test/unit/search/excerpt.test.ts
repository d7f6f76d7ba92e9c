import { createExcerpt, markTerms } from '@/domain/search/excerpt';

it('has no excerpt without a match', () => {
  expect(createExcerpt('A list.', ['dict'])).toBeNull();
});

it('starts at a whole word shortly before the first match at a word start', () => {
  expect(createExcerpt('Predict what happens when you loop over a Dict.', ['dict'])).toBe(
    '…when you loop over a Dict.',
  );
});

it('cuts the excerpt after 90 characters', () => {
  expect(createExcerpt(`dict ${'x'.repeat(100)}`, ['dict'])).toBe(`dict ${'x'.repeat(85)}…`);
});

it('marks a term literally', () => {
  expect(markTerms('text[::-1] is 1', ['[::-1]'])).toEqual([
    { text: 'text', isMarked: false },
    { text: '[::-1]', isMarked: true },
    { text: ' is 1', isMarked: false },
  ]);
});

it('marks the longest term, in any letter case', () => {
  expect(markTerms('Input', ['in', 'input'])).toEqual([{ text: 'Input', isMarked: true }]);
});
