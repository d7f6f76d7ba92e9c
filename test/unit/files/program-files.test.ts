import times from 'lodash/times';

import { chooseUnusedPath, normalizePath, validatePath } from '@/domain/files/file-paths';
import { validateFileLimits, validateOutputFile } from '@/domain/files/program-files';
import { formatByteCount } from '@/domain/format-count';
import { createDraft, hasUnsavedChanges } from '@/domain/playground/drafts';

const MEGABYTE = 1024 * 1024;

function createFile(path, byteCount = 1) {
  return { path, content: { id: path, byteCount } };
}

describe('validateFileLimits', () => {
  const twentyFiles = times(20, (index) => createFile(`${index}.txt`));
  const tenMegabytes = [createFile('a', 5 * MEGABYTE), createFile('b', 5 * MEGABYTE)];

  it.each([
    ['5 MB a file', [], 5 * MEGABYTE + 1],
    ['20 files', twentyFiles, 1],
    ['10 MB', tenMegabytes, 1],
  ])('names the limit of %s', (limit, files, byteCount) => {
    expect(validateFileLimits(files, 'new', byteCount)).toContain(limit);
  });

  it.each([
    ['0.txt', twentyFiles],
    ['a', tenMegabytes],
  ])('does not count the replaced file %s', (path, files) => {
    expect(validateFileLimits(files, path, 5 * MEGABYTE)).toBeNull();
  });
});

describe('validatePath', () => {
  it.each(['helpers.py', 'größe.py', 'Umsätze (März).csv', 'data/b.txt', '.env', '__proto__'])(
    'accepts %s',
    (path) => expect(validatePath(path, ['data/a.txt'])).toBeNull(),
  );

  it.each([
    ['', 'Type a name'],
    ['main.py', 'already has main.py'],
    ['data', 'already has data/a.txt'],
    ['../a.txt', 'Use a name like'],
    ['/a.txt', 'Use a name like'],
    ['C:\\a.txt', 'Use a name like'],
    ['my tools.py', 'couldn’t import'],
    ['2nd.py', 'couldn’t import'],
    ['x'.repeat(101), 'up to 100 characters'],
  ])('refuses "%s"', (path, cause) => {
    expect(validatePath(path, ['data/a.txt'])).toContain(cause);
  });
});

it('composes the accents of a name from iOS', () => {
  expect(normalizePath('cafe\u0301.csv ')).toBe('caf\u00e9.csv');
});

it.each([
  ['bank.csv', 'bank_3.csv'],
  ['main.py', 'main_2.py'],
  ['new.csv', 'new.csv'],
])('imports %s as %s', (name, expectedPath) => {
  expect(chooseUnusedPath(name, ['bank.csv', 'bank_2.csv'])).toBe(expectedPath);
});

it('refuses to keep a file whose directory is a file of the program', () => {
  expect(validateOutputFile([createFile('out')], { path: 'out/a.txt', byteCount: 1 })).toBe(
    'It can’t be kept beside your out.',
  );
});

it.each([
  ['an added file', { files: [createFile('a'), createFile('b')] }],
  ['a deleted file', { files: [] }],
  ['a renamed file', { files: [{ ...createFile('a'), path: 'b' }] }],
  ['new content', { files: [{ ...createFile('b'), path: 'a' }] }],
  ['arguments', { argumentText: '--all' }],
])('counts %s as an unsaved change', (_description, changes) => {
  const draft = createDraft({ title: 'One', code: '', files: [createFile('a')] });
  expect(hasUnsavedChanges({ ...draft, ...changes })).toBe(true);
});

it.each([
  [1, '1 byte'],
  [49_152, '48 KB'],
  [MEGABYTE - 1, '1 MB'],
  [4.2 * MEGABYTE, '4.2 MB'],
])('formats %d bytes as %s', (byteCount, text) => {
  expect(formatByteCount(byteCount)).toBe(text);
});
