import { normalizeSnippetTitle, validateSnippetTitle } from '@/domain/playground/snippet-title';

it.each([
  ['', 'Untitled'],
  [' \n', 'Untitled'],
  ['  Dice \n game ', 'Dice game'],
])('normalises %j to %j', (title, expectedTitle) => {
  expect(normalizeSnippetTitle(title)).toBe(expectedTitle);
});

it('accepts 60 characters, counted after trimming and with an emoji as one', () => {
  expect(validateSnippetTitle(` ${'🐍'.repeat(60)} `)).toBeNull();
});

it('refuses 61 characters', () => {
  expect(validateSnippetTitle('a'.repeat(61))).toBe(
    'A title can have up to 60 characters. This one has 61.',
  );
});
