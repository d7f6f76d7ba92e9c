import { createTable, isDelimited, readRowPages } from '@/domain/files/table';
import { encodeContent } from '@/test/support/encode-content';

function readTable(text) {
  return createTable([...readRowPages(encodeContent(text))].flatMap((page) => page.value));
}

it.each([
  ['commas', 'payee,amount\nRail,"84,50"\nCafé,"12,40"\n'],
  ['semicolons and decimal commas', 'payee;amount\nRail;84,50\nCafé;12,40\n'],
  ['tabs', 'payee\tamount\nRail\t84,50\nCafé\t12,40'],
  ['a byte-order mark and CRLF', '\uFEFFpayee;amount\r\nRail;84,50\r\nCafé;12,40\r\n'],
  ['CR endings', 'payee;amount\rRail;84,50\rCafé;12,40\r'],
  ['empty rows', '\npayee;amount\n;\nRail;84,50\n\nCafé;12,40\n\n'],
  ["Excel's separator line", 'sep=;\npayee;amount\nRail;84,50\nCafé;12,40\n'],
  ['a title', 'March\n\npayee;amount\nRail;84,50\nCafé;12,40\n'],
])('reads a table with %s', (_description, text) => {
  expect(readTable(text)).toMatchObject({
    header: ['payee', 'amount'],
    rows: [
      ['Rail', '84,50'],
      ['Café', '12,40'],
    ],
  });
});

it('shows the rows above the header as the title', () => {
  expect(readTable('March;\nAccount 7;\npayee;amount\nRail;1').title).toBe('March · Account 7');
});

it('returns every row of a file whose quoted cells span pages', () => {
  const rows = Array.from({ length: 20_000 }, (_, index) => [`${index}`, `é;\n${index}`]);
  const text = rows.map(([id, note]) => `${id};"${note}"\r\n`).join('');
  expect(readTable(`id;note\r\n${text}`).rows).toEqual(rows);
});

it('reads only the start of a large file for its first page', () => {
  const [page] = readRowPages(encodeContent('1234567;1234567\n'.repeat(100_000)));
  expect([page.value.length, page.isLast]).toEqual([3_072, false]);
});

it('sizes each column by its longest cell, and marks columns of numbers', () => {
  expect(readTable('payee;sum\nCafé Roma;-1.284,50\nRail;').columns).toEqual([
    { characterCount: 9, isNumeric: false },
    { characterCount: 9, isNumeric: true },
  ]);
});

it('does not take dates for numbers', () => {
  expect(readTable('date;sum\n02.03.2026;1').columns[0].isNumeric).toBe(false);
});

it.each([
  ['a\tb\n1\t2\n', true],
  ['Dear Ana,\nthanks for the tea.\n', false],
  ['', false],
])('isDelimited(%j) is %s', (text, expected) => {
  expect(isDelimited(text)).toBe(expected);
});
