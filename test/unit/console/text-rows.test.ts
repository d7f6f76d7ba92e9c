import { splitTextRows } from '@/domain/console/text-rows';

it.each([
  ['keeps empty lines', 'a\n\nb', ['a', '', 'b']],
  ["reads the csv module's line breaks", 'a,1\r\nb,2', ['a,1', 'b,2']],
  ['wraps a long line', '0123456789ab', ['0123456789', 'ab']],
  ['keeps an emoji whole', '012345678🐍a', ['012345678🐍', 'a']],
  ['expands tabs', 'ab\tc', ['ab      c']],
])('%s', (_name, text, expectedRows) => {
  expect(splitTextRows(text, 10).map((row) => row.text)).toEqual(expectedRows);
});
