import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';
import range from 'lodash/range';

import { assembleProgram, createLinePuzzle } from '@/domain/exercise/line-puzzle';
import { curriculum, loadChallenge, loadLessonContent } from '@/services/curriculum';

function listCodeLines(code) {
  return code.split('\n').filter((line) => line.trim() !== '');
}

/** Backtracks, because one tile can be a prefix of another. */
function canRebuildSolution(puzzle, solutionLines, tileIndexes = []) {
  const remainingIndexes = difference([...puzzle.shuffledLines.keys()], tileIndexes);
  if (remainingIndexes.length === 0) {
    return isEqual(listCodeLines(assembleProgram(puzzle, tileIndexes)), solutionLines);
  }
  const prefixLines = listCodeLines(assembleProgram({ ...puzzle, trailingLines: [] }, tileIndexes));
  return (
    isEqual(prefixLines, solutionLines.slice(0, prefixLines.length)) &&
    remainingIndexes.some((index) =>
      canRebuildSolution(puzzle, solutionLines, [...tileIndexes, index]),
    )
  );
}

it('fixes the lines that the starter already has', () => {
  expect(createLinePuzzle('first\n# Here\nlast\n', 'first\nc\n\na\nb\nlast\n')).toEqual({
    leadingLines: ['first'],
    shuffledLines: ['a', 'b', 'c'],
    trailingLines: ['last'],
  });
});

it('extends a single changed line to three', () => {
  expect(createLinePuzzle('a\nb\nx\nd\n', 'a\nb\nc\nd\n')).toEqual({
    leadingLines: ['a'],
    shuffledLines: ['d', 'c', 'b'],
    trailingLines: [],
  });
});

it('groups the lines of a 40-line solution into 10 tiles', () => {
  const solution = range(40).join('\n');
  const { shuffledLines } = createLinePuzzle('', solution);
  expect(shuffledLines).toHaveLength(10);
  expect(shuffledLines).toContain('4\n5\n6\n7');
});

it('keeps a block with its header when it groups lines', () => {
  const solution = `${range(9).join('\n')}\nif a:\n    b\n`;
  expect(createLinePuzzle('', solution).shuffledLines).toContain('if a:\n    b');
});

it.each(['print(1)\n', 'print(1)\nprint(1)\n'])('has no puzzle for %j', (solution) => {
  expect(createLinePuzzle('', solution)).toBeNull();
});

describe('the real exercises and challenges', () => {
  const exercises = curriculum.lessons
    .flatMap(({ id }) => loadLessonContent(id).steps)
    .filter(({ kind }) => kind === 'exercise')
    .concat(curriculum.challenges.map(({ id }) => loadChallenge(id)))
    .map(({ id, starterCode, solution }) => ({
      id,
      solutionLines: listCodeLines(solution),
      starterLineCount: listCodeLines(starterCode).length,
      puzzle: createLinePuzzle(starterCode, solution),
    }))
    .filter(
      ({ solutionLines, starterLineCount }) =>
        solutionLines.length > 1 && solutionLines.length - starterLineCount <= 40,
    );

  it('have an order of lines that rebuilds the solution', () => {
    expect(exercises).not.toEqual([]);
    for (const { id, solutionLines, puzzle } of exercises) {
      expect([id, canRebuildSolution(puzzle, solutionLines)]).toEqual([id, true]);
    }
  });

  it('never start in the order of the solution', () => {
    for (const { solutionLines, puzzle } of exercises) {
      expect(listCodeLines(assembleProgram(puzzle, [...puzzle.shuffledLines.keys()]))).not.toEqual(
        solutionLines,
      );
    }
  });
});

it('has no puzzle for more than 40 lines', () => {
  const lines = Array.from({ length: 41 }, (_, index) => `print(${index})`);
  expect(createLinePuzzle('', lines.join('\n'))).toBeNull();
});
