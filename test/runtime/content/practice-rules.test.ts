import { checkChallengeSolutions, checkGrading } from '@/scripts/content/rules/exercise-rules';
import { listMutants } from '@/scripts/content/rules/python-scripts';
import { checkQuizAnswer } from '@/scripts/content/rules/quiz-answer-rules';
import {
  createDiscussion,
  createFillGaps,
  createMatchPairs,
  createOrderLines,
  createSelectLine,
  parseChallenge,
  parseDrill,
} from '@/test/support/practice-fixtures';
import { setUpPython } from '@/test/support/real-python';

const python = setUpPython();

describe('checkQuizAnswer', () => {
  const sum = { code: 'print(____ + ____)', expectedOutput: '7' };

  function checkItem(item) {
    return checkQuizAnswer(python.runner, parseDrill([item]).items[0]);
  }

  it.each([
    ['gaps with one answer', createFillGaps()],
    ['gaps with both answers listed', createFillGaps({ ...sum, otherAnswers: [['2', '5']] })],
    ['a faulty line', createSelectLine()],
    ['a line that raises', createSelectLine({ code: 'a = "x"\nA', actualOutput: 'NameError' })],
    ['pairs with a value, an output and an exception', createMatchPairs()],
    [
      'lines of which another order loops endlessly',
      createOrderLines({ code: 'n = 0\nwhile n < 2:\n    n += 1\n    continue\nprint(n)' }),
    ],
    [
      'lines that read an answer',
      createOrderLines({
        code: 'a = input("N: ")\na += "!"\nprint(a)',
        stdin: 'x',
        expectedOutput: 'N: x\nx!',
      }),
    ],
    [
      'lines that change an input file',
      createOrderLines({
        code: 'with open("a", "w") as file:\n    file.write("2")\nprint(open("a").read())',
        inputFiles: { a: '1' },
      }),
    ],
    [
      'turtle lines, each order of which gets a new turtle',
      createOrderLines({
        code: 'import turtle\nturtle.left(90)\nprint(turtle.heading())',
        expectedOutput: '90.0',
      }),
    ],
  ])('accepts %s', async (_, item) => {
    expect(await checkItem(item)).toEqual([]);
  });

  it.each([
    ['expectedOutput is "4", but the program gave "3"', createFillGaps({ expectedOutput: '4' })],
    ['otherAnswers must be [["2","5"]]', createFillGaps(sum)],
    ['otherAnswers must be []', createFillGaps({ otherAnswers: [['2', '5']] })],
    ['otherAnswers must be [[2,1,3]]', createOrderLines({ code: 'a = 1\nb = 2\nprint(a * b)' })],
    ['6 of 6 arrangements are correct', createOrderLines({ code: 'a = 1\nb = 1\nprint(2)' })],
    ['actualOutput is "b", but the program gave "a"', createSelectLine({ actualOutput: 'b' })],
    ['With corrections.0, expectedOutput is "y"', createSelectLine({ expectedOutput: 'y' })],
    [
      'corrections lacks line 1',
      createSelectLine({ code: 'a = 2\nprint(a + 1)', expectedOutput: '2', actualOutput: '3' }),
    ],
    ['pairs.2.1 is "IndexError"', createMatchPairs({ code: 'word = "ab "' })],
  ])('reports: %s', async (message, item) => {
    expect(await checkItem(item)).toEqual([expect.stringContaining(message)]);
  });
});

it('reports one of otherSolutions that fails', async () => {
  const challenge = parseChallenge({ otherSolutions: ['print(input().replace("e", ""))'] });
  expect(await checkGrading(python.runner, challenge)).toEqual([
    expect.stringContaining('otherSolutions.0 fails tests.4'),
  ]);
});

it.each([
  ['discussion.alternative fails tests.1', { discussion: createDiscussion('print("a")') }],
  ['slowSolution fails tests.1', { slowSolution: 'print("a")' }],
])('reports: %s', async (message, overrides) => {
  expect(await checkChallengeSolutions(python.runner, parseChallenge(overrides))).toContainEqual(
    expect.stringContaining(message),
  );
});

it('mutates an operator that follows non-ASCII text', async () => {
  expect(await listMutants(python.runner, 'a = "é"\nb = "é" + a')).toEqual([
    { line: 2, code: `a = "é"\nb = ('é' - a)` },
  ]);
});
