import { splitGapLines } from '@/domain/quiz/gap-lines';

function listGaps(code, fillers) {
  return splitGapLines(code, fillers)
    .flatMap((line) => line.segments)
    .filter((segment) => segment.gapIndex !== null);
}

it('splits a line around its gap', () => {
  expect(splitGapLines('f(____)', ['1'])[0].segments).toEqual([
    { runs: [{ highlight: 'plain', text: 'f(' }], gapIndex: null },
    { runs: [{ highlight: 'number', text: '1' }], gapIndex: 0 },
    { runs: [{ highlight: 'plain', text: ')' }], gapIndex: null },
  ]);
});

it('leaves a gap without a filler empty', () => {
  expect(listGaps('a = ____\nb = ____', [undefined, '2'])).toEqual([
    { runs: [], gapIndex: 0 },
    { runs: [{ highlight: 'number', text: '2' }], gapIndex: 1 },
  ]);
});

it('highlights a filler inside a string as a string', () => {
  expect(listGaps('"""____"""', ['Add 20'])[0].runs).toEqual([
    { highlight: 'string', text: 'Add 20' },
  ]);
});

it('separates the indentation from the segments', () => {
  expect(splitGapLines('    ____', ['pass'])).toEqual([
    {
      indentLength: 4,
      segments: [{ runs: [{ highlight: 'keyword', text: 'pass' }], gapIndex: 0 }],
    },
  ]);
});
