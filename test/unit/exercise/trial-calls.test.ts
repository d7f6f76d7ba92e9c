import { findTrialCallLine } from '@/domain/exercise/trial-calls';

const FUNCTION = 'def roll():\n    print(6)';

function findAfterFunction(earlierLines, referenceCode = FUNCTION) {
  const learnerCode = `${FUNCTION}\n${earlierLines}`;
  return findTrialCallLine(`${learnerCode}\n\nprint("New part")`, { learnerCode, referenceCode });
}

it.each([
  ['print("hi")', 3],
  ['score = roll()', 3],
  ['name = input()', 3],
  ['if __name__ == "__main__":\n    roll()', 4],
])('finds the trial call of %j on line %i', (earlierLines, expectedLineNumber) => {
  expect(findAfterFunction(earlierLines)).toBe(expectedLineNumber);
});

it.each([
  ['a comment', '# roll()'],
  ['a string', 'HELP = """\nroll()\n"""'],
  ['a constant', 'SIDES = list(range(6))'],
  ['a function with a wrapped signature', 'def play(\n    name,\n):\n    roll()'],
])('finds no trial call in %s', (_title, earlierLines) => {
  expect(findAfterFunction(earlierLines)).toBeNull();
});

it('accepts a function that the reference also calls', () => {
  expect(findAfterFunction('first = roll()', `${FUNCTION}\nFIRST = roll()`)).toBeNull();
});
