import { createPicture } from '@/domain/drawing/format-svg';
import { SHORT_TIMEOUTS } from '@/test/support/real-python';

import { python, setUpRunner } from './runner-fixture';

const { getRunner, runCode, runWithAnswers, setTimeouts } = setUpRunner();

const IMPORT = 'from turtle import *; hideturtle()\n';
/** Commands are buffered only after the first thousand. */
const FILL_FIRST_BATCH = 'for _ in range(1200): teleport(0, 0)\n';

async function runTurtle(code, answers = [], options = {}) {
  const result = await runWithAnswers(IMPORT + code, answers, options);
  const picture = createPicture(result.commands);
  return { ...result, ...picture, paths: picture.elements.map((element) => element.pathData) };
}

// The expected values are the output of CPython 3.14's turtle module.
it.each([
  [
    'forward(25); left(30); back(7); print(tuple(pos()), heading())',
    '(18.937822173508927, -3.4999999999999996) 30.0',
  ],
  ['circle(-50, 100); print(pos(), heading())', '(49.24,-58.68) 260.0'],
  ['begin_poly(); circle(100); print(len(get_poly()))', '29'],
  ['goto(10, 10); print(xcor(), towards(0, 0), distance((13, 14)))', '10 225.0 5.0'],
  ['mode("logo"); right(30); forward(10); print(pos(), heading())', '(5.00,8.66) 30.0'],
  [
    'left(90); degrees(400); print(heading()); radians(); print(heading())',
    '100.0\n1.5707963267948966',
  ],
  ['forward(9); left(9); circle(9); undo(); undo(); print(pos(), heading())', '(9.00,0.00) 0.0'],
  [
    'forward(5); twin = clone(); twin.forward(5); print(pos(), twin.pos())',
    '(5.00,0.00) (10.00,0.00)',
  ],
  ['color("red"); goto(3, 4); reset(); print(pos(), color())', "(0.00,0.00) ('black', 'black')"],
  [
    'colormode(255); color("#32c18f", (1, 2, 3)); print(color())',
    '((50.0, 193.0, 143.0), (1.0, 2.0, 3.0))',
  ],
  ['shapesize(4, 2); shearfactor(-0.5); print(shapetransform())', '(4.0, -1.0, -0.0, 2.0)'],
  ['tilt(30); tilt(15); speed("fast"); print(tiltangle(), speed())', '45.0 10'],
  ['print(2 * Vec2D(1, 2) - Vec2D(0, 1).rotate(90), abs(Vec2D(3, 4)))', '(3.00,4.00) 5.0'],
])('agrees with CPython on %s', async (code, expected) => {
  expect((await runTurtle(code)).stdout.trimEnd()).toBe(expected);
});

it.each([
  ['"LightSkyBlue"', '#87cefa'],
  ['" light  sky BLUE"', '#87cefa'],
  ['"grey50"', '#7f7f7f'],
  ['"green"', '#008000'],
  ['"#F80"', '#ff8800'],
  ['1, 0.5, 0', '#ff8000'],
  ['[0, 0, 1]', '#0000ff'],
])('reads the colour %s', async (color, expected) => {
  expect((await runTurtle(`bgcolor(${color})`)).background).toBe(expected);
});

it.each([
  ['fd(10); pu(); fd(10); pd(); lt(90); fd(5)', ['M0 0L10 0M20 0L20 -5']],
  ['fd(10); fd(10); undo(); bk(5)', ['M0 0L10 0', 'M10 0L5 0']],
  ['with fill(): goto(4, 0); goto(0, 3)', ['M0 0L4 0L0 -3Z', 'M0 0L4 0L0 -3']],
  ['fd(10); Turtle(visible=False).bk(5); clear()', ['M0 0L-5 0']],
  ['fd(10); clearscreen(); ht(); bk(5)', ['M0 0L-5 0']],
  ['shape("arrow"); stamp(); lt(90); stamp(); clearstamps(1)', ['M-10 0L10 0L0 -10Z']],
  ['setup(200, 100); setworldcoordinates(0, 0, 1, 1); ht(); goto(1, 1)', ['M-100 50L100 -50']],
  ['goto(1e300, float("-inf"))', ['M0 0L1000000 1000000']],
])('draws %s', async (code, expected) => {
  expect((await runTurtle(code)).paths).toEqual(expected);
});

it('lets a subclass reuse method names as attributes', async () => {
  const { stdout } = await runTurtle(python`
    class Ball(Turtle):
        def __init__(self):
            super().__init__("circle")
            self.speed = self.heading = self.position = self.left = 5
    ball = Ball()
    ball.setheading(90)
    ball.forward(ball.speed)
    print(ball.pos())
  `);
  expect(stdout).toBe('(0.00,5.00)\n');
});

it('notes once that key events are unavailable, and returns from the main loop', async () => {
  expect(await runTurtle('onkey(print, "Up"); listen(); done(); print("end")')).toMatchObject({
    stdout: 'end\n',
    stderr: "Key presses are not available in Snakelet's drawings.\n",
  });
});

it('notes that there is no Tk canvas, and skips the calls on it', async () => {
  expect(await runTurtle('getcanvas().winfo_toplevel().lift(); print("end")')).toMatchObject({
    stdout: 'end\n',
    stderr: 'Snakelet has no Tk canvas, so anything done with getcanvas() is skipped.\n',
  });
});

it('repeats numinput() until the answer is a number within its limits', async () => {
  const { stdout } = await runTurtle('print(numinput("", "Sides?", maxval=9))', ['x', '12', ' 6']);
  expect(stdout).toBe('Type a number, such as 5 or 2.5.\nThe largest allowed number is 9.\n6.0\n');
});

it('draws each line once across replays', async () => {
  const code = `${FILL_FIRST_BATCH}for _ in range(2): fd(1); fd(int(input()))`;
  expect((await runTurtle(code, ['10', '20'])).paths).toEqual(['M0 0L1 0L11 0L12 0L32 0']);
});

it.each(['input()', 'import time; time.sleep(50)'])('sends the drawing before %s', async (wait) => {
  const { status } = await runCode(`${IMPORT}${FILL_FIRST_BATCH}fd(1); ${wait}`, {
    isInteractive: true,
    onEvent: ({ commands }) => commands?.some(({ type }) => type === 'line') && getRunner().stop(),
  });
  expect(status).toBe('stopped');
});

it('keeps the drawing after a timeout', async () => {
  setTimeouts({ ...SHORT_TIMEOUTS, runTimeoutMs: 3_000 });
  const result = await runTurtle(`${FILL_FIRST_BATCH}fd(7)\nwhile True: pass`);
  expect(result).toMatchObject({ status: 'timeout', paths: ['M0 0L7 0'] });
});

it.each([
  ['while True: circle(50, steps=1000)', 'a drawing can have up to 400,000 steps'],
  ['while True: write("a")', 'a drawing can have up to 20,000 separate shapes'],
])('stops %s at a stated limit', async (code, message) => {
  const { error } = await runCode(IMPORT + code);
  expect(error).toMatchObject({ typeName: 'DrawingLimitError', message, line: 2 });
});

describe('Step through', () => {
  it('records the drawing so far at each step', async () => {
    const { trace, commands } = await runTurtle('fd(1)\nfd(2)', [], { shouldTrace: true });
    const countLines = ({ drawingLength }) =>
      commands.slice(0, drawingLength).filter(({ type }) => type === 'line').length;
    expect(trace.steps.map(countLines)).toEqual([0, 0, 1, 2]);
  });

  it("shows a turtle's state without the module's names", async () => {
    const { trace } = await runTurtle('t = Turtle(); t.fd(5)', [], { shouldTrace: true });
    expect(trace.steps.at(-1).frames[0].variables).toMatchObject([
      {
        name: 't',
        value: {
          items: ['position = (5.0, 0.0)', 'heading = 0.0', "pencolor = 'black'", 'isdown = True'],
        },
      },
    ]);
  });
});
