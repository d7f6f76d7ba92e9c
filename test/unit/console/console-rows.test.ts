import { appendOutput } from '@/domain/console/console-rows';

function appendStdout(rows, ...texts) {
  return appendOutput(
    rows,
    texts.map((text) => ({ stream: 'stdout', text })),
  );
}

function listRowTexts(rows) {
  return rows.map((row) => row.segments.map(({ text }) => text).join(''));
}

it('joins chunks into lines and keeps empty lines', () => {
  expect(listRowTexts(appendStdout([], 'a', 'b\n\nc', '\n'))).toEqual(['ab', '', 'c']);
});

it('keeps one segment per stream within a row', () => {
  const [row] = appendOutput(appendStdout([], 'a', 'b'), [{ stream: 'stderr', text: 'c' }]);
  expect(row.segments).toEqual([
    { stream: 'stdout', text: 'ab' },
    { stream: 'stderr', text: 'c' },
  ]);
});

it('continues a long line on further rows', () => {
  expect(appendStdout([], 'x'.repeat(2_500)).map((row) => row.length)).toEqual([1_000, 1_000, 500]);
});

it('does not split a surrogate pair between rows', () => {
  expect(listRowTexts(appendStdout([], `x${'🐍'.repeat(1_000)}`))[1]).toBe('🐍');
});

it('adds no empty row for a line break that follows a full row', () => {
  expect(appendStdout([], 'x'.repeat(1_000), '\n', 'y').map((row) => row.length)).toEqual([
    1_000, 1,
  ]);
});

it('reuses closed rows and leaves its input unchanged', () => {
  const rows = appendStdout([], 'a\nb');
  expect(appendStdout(rows, 'c')[0]).toBe(rows[0]);
  expect(listRowTexts(rows)).toEqual(['a', 'b']);
});
