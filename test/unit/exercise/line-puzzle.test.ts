import { assembleProgram, createLinePuzzle } from '@/domain/exercise/line-puzzle';
import { curriculum, loadLessonContent } from '@/services/curriculum';

function listCodeLines(code) {
  return code.split('\n').filter((line) => line.trim() !== '');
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

it.each(['print(1)\n', 'print(1)\nprint(1)\n'])('has no puzzle for %j', (solution) => {
  expect(createLinePuzzle('', solution)).toBeNull();
});

describe('the real exercises', () => {
  const exercises = curriculum.lessons
    .flatMap(({ id }) => loadLessonContent(id).steps)
    .filter(({ kind }) => kind === 'exercise')
    .map(({ id, starterCode, solution }) => ({
      id,
      solutionLines: listCodeLines(solution),
      puzzle: createLinePuzzle(starterCode, solution),
    }))
    .filter(({ solutionLines }) => solutionLines.length > 1);

  it('have an order of lines that rebuilds the solution', () => {
    expect(exercises).not.toEqual([]);
    for (const { id, solutionLines, puzzle } of exercises) {
      const remainingLines = [...puzzle.shuffledLines];
      const startIndex = listCodeLines(puzzle.leadingLines.join('\n')).length;
      const lineIndexes = solutionLines
        .slice(startIndex, startIndex + remainingLines.length)
        .map((line) => {
          const index = remainingLines.indexOf(line);
          remainingLines[index] = null;
          return index;
        });
      expect([id, listCodeLines(assembleProgram(puzzle, lineIndexes))]).toEqual([
        id,
        solutionLines,
      ]);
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
