import { compileLicenses } from '@/scripts/licenses/compile-licenses';
import { unwrapText } from '@/scripts/licenses/unwrap-text';

function createLibrary(name, text = 'Text') {
  return { name, version: '1.0.0', licenseName: 'MIT', text };
}

describe('compileLicenses', () => {
  it('sorts by name, ignoring case and the scope sign', () => {
    const { libraries } = compileLicenses(
      ['Zstandard', '@expo/icons', 'diff'].map((name) => createLibrary(name)),
    );
    expect(libraries.map(({ name }) => name)).toEqual(['diff', '@expo/icons', 'Zstandard']);
  });

  it('stores a shared text once', () => {
    const { libraries, textsById } = compileLicenses([
      createLibrary('a', 'Shared'),
      createLibrary('b', 'Other'),
      createLibrary('c', 'Shared\n'),
    ]);
    expect(textsById).toEqual({ 'a@1.0.0': 'Shared', 'b@1.0.0': 'Other' });
    expect(libraries.map(({ textId }) => textId)).toEqual(['a@1.0.0', 'b@1.0.0', 'a@1.0.0']);
  });
});

describe('unwrapText', () => {
  const LONG_LINE = 'Permission is hereby granted, free of charge, to any';

  it.each([
    ['joins a wrapped line', `${LONG_LINE}\r\n  person`, `${LONG_LINE} person`],
    ['keeps a paragraph break', `${LONG_LINE}\n\n\nNext`, `${LONG_LINE}\n\nNext`],
    ['keeps the break after a short line', 'MIT License\nVersion 1', 'MIT License\nVersion 1'],
    ['keeps the break before a list item', `${LONG_LINE}\n1. Item`, `${LONG_LINE}\n1. Item`],
    ['removes an ASCII border', '********\n* Note *\n********', 'Note'],
  ])('%s', (_title, text, expectedText) => {
    expect(unwrapText(text)).toBe(expectedText);
  });
});
