import { findLongSharedPrefix } from '@/domain/exercise/shared-prefix';

const LONG_PARAGRAPH = `${'x = 1\n'.repeat(11)}\n`;

it('returns the whole paragraphs that all programs start with', () => {
  expect(
    findLongSharedPrefix([`${LONG_PARAGRAPH}a\nb\n\nz\n`, `${LONG_PARAGRAPH}a\nc\n\nz\n`]),
  ).toBe(LONG_PARAGRAPH);
});

it('returns nothing for a short prefix', () => {
  expect(findLongSharedPrefix(['x = 1\n\na\n', 'x = 1\n\nb\n'])).toBe('');
});

it('leaves the last paragraph of identical programs', () => {
  expect(findLongSharedPrefix([LONG_PARAGRAPH.repeat(2), LONG_PARAGRAPH.repeat(2)])).toBe(
    LONG_PARAGRAPH,
  );
});
