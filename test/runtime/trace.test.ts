import { SHORT_TIMEOUTS } from '@/test/support/real-python';

import { python, setUpRunner } from './runner-fixture';

const { runCode, runWithAnswers, setTimeouts } = setUpRunner();

const traceCode = (code, answers = []) => runWithAnswers(code, answers, { shouldTrace: true });
const recordSteps = async (code) => (await traceCode(code)).trace.steps;
const summarizeStep = ({ event, line, resultText }) =>
  `${event} ${line} ${resultText ?? ''}`.trim();
const getValues = (frame) =>
  Object.fromEntries(frame.variables.map(({ name, value }) => [name, value]));
const recordFinalValues = async (code) => getValues((await recordSteps(code)).at(-1).frames[0]);

describe('steps', () => {
  it('are not recorded by default', async () => {
    expect((await runCode('pass')).trace).toBeNull();
  });

  it('show the state before each line and at the end', async () => {
    const steps = await recordSteps('n = 1\nn += 1');
    expect(steps.map((step) => [summarizeStep(step), getValues(step.frames[0]).n?.text])).toEqual([
      ['line 1', undefined],
      ['line 2', '1'],
      ['end 2', '2'],
    ]);
  });

  it('hold no line of a program without statements', async () => {
    expect((await recordSteps('# To do')).map(summarizeStep)).toEqual(['end 1']);
  });

  it('cover main.py only', async () => {
    const steps = await recordSteps('import textwrap\ntextwrap.fill("a b")');
    expect(steps.map(summarizeStep)).toEqual(['line 1', 'line 2', 'end 2']);
  });

  it('hold the call stack and the return values of a recursion', async () => {
    const steps = await recordSteps('def f(n):\n  return n and n + f(n - 1)\nf(2)');
    const returnSteps = steps.filter((step) => step.event === 'return');
    expect(
      returnSteps.map((step) => [step.resultText, step.frames.map((frame) => frame.functionName)]),
    ).toEqual([
      ['0', [null, 'f', 'f', 'f']],
      ['1', [null, 'f', 'f']],
      ['3', [null, 'f']],
    ]);
  });

  it('show a yielded value', async () => {
    const steps = await recordSteps('def count():\n  yield 7\nnumbers = count()\nnext(numbers)');
    expect(steps.map(summarizeStep)).toEqual([
      'line 1',
      'line 3',
      'line 4',
      'line 2',
      'yield 2 7',
      'end 4',
    ]);
  });

  it('show an await as a pause and an asynchronous yield with its value', async () => {
    const steps = await recordSteps(python`
      import asyncio
      async def count():
          await asyncio.sleep(0)
          yield 7
      async def main():
          async for n in count(): pass
      asyncio.run(main())`);
    const suspensions = steps.filter(({ event }) => event === 'await' || event === 'yield');
    expect(suspensions.map(summarizeStep)).toEqual(['await 3', 'await 6', 'yield 4 7']);
  });

  it('omit the StopIteration that ends an await', async () => {
    const steps = await recordSteps(python`
      import asyncio
      async def main():
          await asyncio.gather(asyncio.sleep(0))
      asyncio.run(main())`);
    expect(steps.filter(({ event }) => event === 'exception')).toEqual([]);
  });

  it('identify the frames of one generator', async () => {
    const steps = await recordSteps(
      'def f():\n  yield 1\na, b = f(), f()\nnext(a), next(b), list(a)',
    );
    const ids = steps.flatMap((step) => step.frames[1]?.generatorId ?? []);
    expect(ids.map((id) => id === ids[0])).toEqual([true, true, false, false, true]);
  });

  it('tell a class body from a call', async () => {
    const steps = await recordSteps('class Dog:\n  def __init__(self): pass\nDog()');
    const frames = steps.flatMap((step) => step.frames.slice(1));
    expect(new Set(frames.map((frame) => `${frame.functionName} ${frame.isClassBody}`))).toEqual(
      new Set(['Dog true', '__init__ false']),
    );
  });

  it('omit the scope of type parameters', async () => {
    const steps = await recordSteps('def first[T](items: list[T]): pass');
    expect(steps.map(summarizeStep)).toEqual(['line 1', 'end 1']);
  });

  it('follow an uncaught exception through each frame', async () => {
    const steps = await recordSteps('def f():\n  {}["a"]\nf()');
    expect(steps.slice(3).map(summarizeStep)).toEqual([
      "exception 2 KeyError: 'a'",
      "exception 3 KeyError: 'a'",
      'end 3',
    ]);
  });

  it('count prompts and answers in outputLength', async () => {
    const { trace } = await traceCode('name = input("? ")\nprint(name)', ['🐍']);
    expect(trace.steps.map((step) => step.outputLength)).toEqual([0, 5, 8]);
  });

  it('start with the module frame in a function that testCode calls', async () => {
    const { trace } = await runCode('def f(): pass', { testCode: 'f()', shouldTrace: true });
    expect(trace.steps[1].frames.map((frame) => frame.functionName)).toEqual([null, 'f']);
  });
});

describe('variables', () => {
  it('exclude dunder names and modules', async () => {
    expect(Object.keys(await recordFinalValues('import math\n_count = 1'))).toEqual(['_count']);
  });

  it('share an objectId only between names of one mutable object', async () => {
    const { a, alias, copy, n } = await recordFinalValues('a = alias = [1]\ncopy = [1]\nn = 1');
    expect(alias.objectId).toBe(a.objectId);
    expect(copy.objectId).not.toBe(a.objectId);
    expect(n.objectId).toBeNull();
  });

  it('list the attributes of an instance', async () => {
    const { dog } = await recordFinalValues('class Dog: pass\ndog = Dog()\ndog.name = "Rex"');
    expect(dog).toMatchObject({ typeName: 'Dog', items: ["name = 'Rex'"] });
  });

  it('list the first 20 items of a container', async () => {
    const { squares } = await recordFinalValues('squares = dict.fromkeys(range(1000), 0)');
    expect([squares.items.at(-1), squares.omittedItemCount]).toEqual(['19: 0', 980]);
  });

  it.each([
    ['a list', 'days = list(range(1, 32))', 'days[30] = 0', [{ index: 30, text: '[30] = 0' }]],
    ['a long list', 'days = [0] * 365', 'days[300] += 1', [{ index: 300, text: '[300] = 1' }]],
    ['a dict', 'days = dict.fromkeys(range(99))', 'days[90] = 1', [{ index: 90, text: '90: 1' }]],
    ['an append', 'days = [0] * 25', 'days.append(7)', [{ index: 25, text: '[25] = 7' }]],
    [
      'a nested list',
      'days = [[] for _ in range(31)]',
      'days[30].append(1)',
      [{ index: 30, text: '[30] = [1]' }],
    ],
    ['a long row', 'days = [[0] * 31, [0] * 31]', 'days[1][30] = 1', [{ index: 1 }]],
    ['an unchanged list', 'days = [0] * 31', 'pass', []],
  ])('name the change beyond the shown text of %s', async (_name, setup, change, expectedItems) => {
    const { days } = await recordFinalValues(`${setup}\n${change}`);
    expect(days.omittedContent.changedItems).toMatchObject(expectedItems);
  });

  it('tell apart long strings that start alike', async () => {
    const { a, b } = await recordFinalValues('a = "x" * 100\nb = a + "y"');
    expect(a.omittedContent.hash).not.toBe(b.omittedContent.hash);
  });

  it('hold the random value that the run printed', async () => {
    const { stdout, trace } = await traceCode('import random\nn = random.random()\nprint(n)');
    expect(getValues(trace.steps.at(-1).frames[0]).n.text).toBe(stdout.trim());
  });
});

describe('recording', () => {
  it.each([
    [
      'calls no method of a learner-defined class',
      python`
        class Spy(list):
            def __repr__(self): print("called")
            __iter__ = __len__ = __repr__
        class Proxy:
            def __getattribute__(self, name): print("called")
            __dict__ = property(lambda self: print("called"))
        values = [Spy(), Proxy()]
        result = "ok"`,
    ],
    ['consumes no iterator', 'letters = iter("ok")\nresult = "".join(letters)'],
    [
      'keeps no object alive',
      python`
        import weakref
        class Dog: pass
        def create_reference():
            dog = Dog()
            return weakref.ref(dog)
        result = create_reference()() or "ok"`,
    ],
  ])('%s', async (_description, code) => {
    const lastStep = (await recordSteps(code)).at(-1);
    expect([lastStep.event, getValues(lastStep.frames[0]).result.text]).toEqual(['end', "'ok'"]);
  });

  it('stops at 2,000 steps while the program completes', async () => {
    const { stdout, trace } = await traceCode('for n in range(100_000): pass\nprint(n)');
    expect([stdout, trace.steps.length, trace.isTruncated]).toEqual(['99999\n', 2_000, true]);
  });

  it('is complete at exactly 2,000 steps', async () => {
    const { trace } = await traceCode('n = 1\n'.repeat(1_999));
    expect([trace.steps.length, trace.isTruncated]).toEqual([2_000, false]);
  });

  it('ends at the line on which the run timed out', async () => {
    setTimeouts(SHORT_TIMEOUTS);
    const { status, trace } = await traceCode('import time\ntime.sleep(60)\nn = 1');
    expect([status, trace.steps.at(-1).line, trace.isTruncated]).toEqual(['timeout', 2, true]);
  });

  it('reaches a timeout that follows slept answers', async () => {
    setTimeouts({ ...SHORT_TIMEOUTS, runTimeoutMs: 1_000 });
    const code = 'import time\nwhile input():\n  time.sleep(0.3)\ntime.sleep(60)';
    const { trace } = await traceCode(code, ['a', 'b', 'c', 'd', '']);
    expect(trace.steps.at(-1).line).toBe(4);
  });

  it('bounds the stack of an endless recursion', async () => {
    const { error, trace } = await traceCode('def f(n): f(n + 1)\nf(0)');
    expect([error.typeName, trace.steps.at(-1).frames.length]).toEqual(['RecursionError', 31]);
  });
});
