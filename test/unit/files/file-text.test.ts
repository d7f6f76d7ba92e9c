import { countBytes, readEditableText, serializeText } from '@/domain/files/file-text';
import { readLinePages } from '@/domain/files/text-pages';
import { readImportedProgram } from '@/domain/playground/imported-program';
import { encodeContent } from '@/test/support/encode-content';

function readLines(text) {
  return [...readLinePages(encodeContent(text))].flatMap((page) => page.value);
}

it.each([0, 1, 2, 3])('counts %i bytes of base64', (byteCount) => {
  expect(countBytes(encodeContent('x'.repeat(byteCount)))).toBe(byteCount);
});

it.each([
  ['not_utf8', 'Windows-1252', encodeContent('café au lait', 'latin1')],
  ['utf16', 'UTF-16', encodeContent('\uFEFFtea', 'utf16le')],
  ['binary', 'a database', encodeContent('SQLite format 3\0')],
  ['too_long', '50,001 characters', encodeContent('x'.repeat(50_001))],
  [
    'too_long',
    'a large file whose first page ends inside a character',
    encodeContent(`x${'語'.repeat(60_000)}`),
  ],
])('gives the reason %s for %s', (reason, _description, content) => {
  expect(readEditableText(content)).toBe(reason);
});

it('can edit 50,000 three-byte characters after a byte-order mark', () => {
  expect(readEditableText(encodeContent(`\uFEFF${'語'.repeat(50_000)}`)).text).toHaveLength(50_000);
});

describe('a file from Windows', () => {
  const editableText = readEditableText(encodeContent('\uFEFFa\r\nb\r\n'));

  it('is edited without its byte-order mark and carriage returns', () => {
    expect(editableText.text).toBe('a\nb\n');
  });

  it('keeps both after an edit', () => {
    expect(serializeText({ ...editableText, text: 'a\nc\n' })).toBe('\uFEFFa\r\nc\r\n');
  });
});

describe('readLinePages', () => {
  it.each(['\n', '\r\n', '\r'])('returns every line of a long file with %j endings', (ending) => {
    const lines = Array.from({ length: 30_000 }, (_, index) => `café 🐍 ${index}`);
    expect(readLines(lines.join(ending) + ending)).toEqual(lines);
  });

  it('adds no line where a page ends between CR and LF', () => {
    expect(readLines(`${'x'.repeat(49_151)}\r\nlast`).slice(-2)).toEqual(['x'.repeat(151), 'last']);
  });

  it('splits a very long line', () => {
    expect(readLines('x'.repeat(2_500)).map((line) => line.length)).toEqual([1_000, 1_000, 500]);
  });
});

describe('readImportedProgram', () => {
  it('takes the title from the name', () => {
    expect(readImportedProgram('Tax report.PY', encodeContent('\uFEFFprint(1)\r\n'))).toEqual({
      title: 'Tax report',
      code: 'print(1)\n',
    });
  });

  it.each([
    ['bank.csv', encodeContent('a,b'), 'isn’t a .py file'],
    ['long.py', encodeContent('#'.repeat(50_001)), 'up to 50,000 characters'],
    ['old.py', encodeContent('# café\n', 'latin1'), 'isn’t UTF-8'],
  ])('refuses %s with the cause', (name, content, cause) => {
    expect(readImportedProgram(name, content).errorMessage).toContain(cause);
  });
});
