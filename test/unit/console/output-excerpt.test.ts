import { createOutputExcerpt } from '@/domain/console/output-excerpt';

it('shows a marked line break as ↵', () => {
  expect(createOutputExcerpt({ text: 'a\nb', range: [1, 2] })).toEqual({
    before: 'a',
    marked: '↵\n',
    after: 'b',
  });
});

it('spells out control characters', () => {
  expect(createOutputExcerpt({ text: '\r\x1b[1m\b', range: [1, 2] })).toEqual({
    before: '\\r',
    marked: '\\x1b',
    after: '[1m\\b',
  });
});

it('keeps 400 characters on each side of the mark', () => {
  expect(createOutputExcerpt({ text: 'x'.repeat(2_000), range: [1_000, 1_001] })).toEqual({
    before: `…${'x'.repeat(400)}`,
    marked: 'x',
    after: `${'x'.repeat(400)}…`,
  });
});

it('keeps the last 8 lines', () => {
  expect(createOutputExcerpt({ text: '1\n2\n3\n4\n5\n6\n7\n8\n9', range: [17, 17] }).before).toBe(
    '…2\n3\n4\n5\n6\n7\n8\n9',
  );
});
