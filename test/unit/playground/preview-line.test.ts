import { getPreviewLine } from '@/domain/playground/preview-line';

it.each([
  ['the first line', '\nprint(1)\nprint(2)', 'print(1)'],
  ['the line after the imports', 'import a\nfrom b import c\n\nroll = 1', 'roll = 1'],
  ['the text of a docstring', '"""\n  Rolls dice.\n"""', 'Rolls dice.'],
  ['an import when there is nothing else', 'import a\n', 'import a'],
  ['nothing for an empty program', ' \n', ''],
])('previews %s', (_title, code, expected) => expect(getPreviewLine(code)).toBe(expected));
