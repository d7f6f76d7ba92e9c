import * as fc from 'fast-check';

import { countColumns } from '@/domain/syntax/columns';
import { splitSourceLines } from '@/domain/syntax/source-lines';
import { getPositionedRuns, getTextRuns } from '@/domain/syntax/text-runs';

import { assertProperty, codeArbitrary } from './code-arbitraries';

it('colours only the lines in the range', () => {
  expect(getTextRuns(splitSourceLines('1\n2\n3'), { startIndex: 1, endIndex: 2 })).toEqual([
    { highlight: 'plain', text: '1\n' },
    { highlight: 'number', text: '2' },
    { highlight: 'plain', text: '\n3' },
  ]);
});

it('covers the whole text for any range', () => {
  assertProperty(codeArbitrary, fc.nat(), fc.integer({ min: 1, max: 5 }), (code, seed, length) => {
    const lines = splitSourceLines(code);
    const startIndex = seed % lines.length;
    const runs = getTextRuns(lines, { startIndex, endIndex: startIndex + length });
    expect(runs.map((run) => run.text).join('')).toBe(code);
  });
});

it('positions the text after spaces and wide characters by column', () => {
  const [line] = splitSourceLines('  "a  世界b"');
  expect(getPositionedRuns(line).map(({ text, column }) => [text, column])).toEqual([
    ['"a', 2],
    ['世界', 6],
    ['b"', 10],
  ]);
});

it.each([
  ['café', 4],
  ['cafe\u0301', 4],
  ['世界', 4],
  ['😀', 2],
  ['👍🏽', 2],
  ['👩‍💻', 2],
])('counts the columns of %s', (text, columnCount) => expect(countColumns(text)).toBe(columnCount));
