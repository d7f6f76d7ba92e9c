import {
  createCaptureOptions,
  MATCHING_PICTURE_STDOUT,
  parseStoredPicture,
} from '@/domain/drawing/picture-test';
import { checkExercise } from '@/domain/grading/check-exercise';
import { describeNearMiss } from '@/domain/grading/near-miss';
import { setUpPython } from '@/test/support/real-python';

const python = setUpPython();

const PRELUDE = `from turtle import *
def square(size=100, angle=90, side_count=4):
    for _ in range(side_count): forward(size); left(angle)
def polygon(*points):
    teleport(*points[0]); begin_fill()
    for point in points[1:] + points[:1]: goto(point)
    end_fill()
`;
const FILLED_SQUARE = 'begin_fill(); square(); end_fill()';
const FILLED_STAR = 'begin_fill(); square(150, 144, 5); end_fill()';

function capturePicture(code, testCode?) {
  return python.runner.run(PRELUDE + code, [], createCaptureOptions({ testCode }));
}

async function gradeDrawing(targetCode, code, testCode?) {
  const targetPicture = parseStoredPicture((await capturePicture(targetCode, testCode)).stdout);
  const tests = [
    { isDrawing: true, expectedStdout: MATCHING_PICTURE_STDOUT, testCode, targetPicture },
  ];
  const { caseResults } = await checkExercise(python.runner, { tests }, PRELUDE + code);
  return caseResults[0];
}

it.each([
  ['goto in the other direction', 'square()', 'goto(0, 100); goto(100, 100); goto(100, 0); home()'],
  ['split, retraced and overlapping lines', 'fd(100)', 'fd(30); fd(50); bk(60); fd(80); bk(100)'],
  ['noise at a rounding boundary', 'goto(50.495, 20.5)', 'goto(50.505, 20.49)'],
  ['other spellings of a colour', 'color("gray"); square()', 'color(0.5, 0.5, 0.499); square()'],
  ['another first vertex', FILLED_SQUARE, 'polygon((100, 100), (100, 0), (0, 0), (0, 100))'],
  [
    'a fill in two parts',
    FILLED_SQUARE,
    'polygon((0, 0), (100, 0), (100, 100)); polygon((0, 0), (0, 100), (100, 100))',
  ],
  ['a fill without its outline of the same colour', FILLED_STAR, `penup(); ${FILLED_STAR}`],
  ['a circle started elsewhere', 'circle(50)', 'pu(); circle(50, 77); pd(); lt(180); circle(-50)'],
  [
    'a filled circle for a dot',
    'dot(80)',
    'teleport(0, -40); begin_fill(); circle(40); end_fill()',
  ],
  ['several turtles', 'fd(50); bk(100)', 'Turtle().fd(50); Turtle("turtle").bk(50)'],
  ['another speed and final state', 'square()', 'speed(0); square(); pu(); goto(900, 9); ht()'],
  ['marks that were erased', 'square()', 'circle(9); clear(); square(); dot(30); undo()'],
  ['marks that are hidden', 'dot(90, "red")', 'circle(9); dot(90, "red")'],
  [
    'stamps in another order',
    'pu(); stamp(); fd(40); stamp()',
    'pu(); fd(40); stamp(); home(); stamp()',
  ],
])('accepts %s', async (_name, targetCode, code) => {
  expect((await gradeDrawing(targetCode, code)).isPassed).toBe(true);
});

it.each([
  ['square()', '', 'Some of the target’s black lines are missing or incomplete.'],
  [
    'square()',
    'square(100, 90, 3); fd(95)',
    'Some of the target’s black lines are missing or incomplete.',
  ],
  [
    'square()',
    'square(); goto(100, 100)',
    'Your drawing has black lines where the target has none.',
  ],
  ['square()', 'square(); fd(90000)', 'Your drawing has black lines where the target has none.'],
  ['square()', 'square(); write("Hi")', 'Your drawing has black words where the target has none.'],
  ['square()', 'square(100, 80)', 'Some of your black lines are not where the target has them.'],
  ['square()', 'color("red"); square()', 'Some lines should be black, not red.'],
  ['dot(40, "navy")', 'dot(40, "blue")', 'Some dots should be another shade of blue.'],
  ['square()', 'bgcolor("yellow"); square()', 'The background should be white, not yellow.'],
  ['square()', 'pensize(2); square()', 'Some black lines are too thick.'],
  ['dot(30)', 'dot(20)', 'Some black dots are too small.'],
  [FILLED_SQUARE, 'square()', 'Some of the target’s black filled areas are missing or incomplete.'],
  [
    'dot(90); dot(20, "white")',
    'dot(90)',
    'Some of the target’s white dots are missing or incomplete.',
  ],
  [
    'square()',
    'teleport(20, 30); square()',
    'The shape is right, but it is 20 steps too far right and 30 steps too high.',
  ],
  ['square()', 'square(80)', 'The shape is right, but it is too small.'],
  [
    'square()',
    'square(100, -90)',
    'Your drawing is the target flipped top to bottom. Check which way you turn.',
  ],
  [
    'dot(90, "red"); dot(30)',
    'dot(30); dot(90, "red")',
    'The parts overlap in a different order. Draw what is at the back first.',
  ],
])('against %s, explains the failure of %s', async (targetCode, code, expected) => {
  expect(describeNearMiss(await gradeDrawing(targetCode, code), code)).toBe(expected);
});

it('grades only what the test code draws', async () => {
  expect((await gradeDrawing('', 'left(30); forward(40)', 'square()')).isPassed).toBe(true);
});

it('does not grade what a drawing function prints', async () => {
  expect((await gradeDrawing('', '', 'print("a", end=""); square()')).isPassed).toBe(true);
});

it('keeps the drawing of a program that raises', async () => {
  expect(await gradeDrawing('square()', 'hideturtle(); forward(60); 1 / 0')).toMatchObject({
    isPassed: false,
    drawing: { bounds: { maxX: 60.5 } },
  });
});

it.each([
  ['penup(); forward(9)', 'The program drew nothing'],
  ['write("Hi")', 'A stored picture cannot contain the text of write()'],
  ['forward(601)', 'A line has a coordinate beyond 600'],
])('rejects %s as a target', async (code, expected) => {
  expect((await capturePicture(code)).error.message).toBe(expected);
});
