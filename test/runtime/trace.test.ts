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

  it('show a yielded value as a return', async () => {
    const steps = await recordSteps('def count():\n  yield 7\nnumbers = count()\nnext(numbers)');
    expect(steps.map(summarizeStep)).toEqual([
      'line 1',
      'line 3',
      'line 4',
      'line 2',
      'return 2 7',
      'end 4',
    ]);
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

  it('bounds the stack of an endless recursion', async () => {
    const { error, trace } = await traceCode('def f(n): f(n + 1)\nf(0)');
    expect([error.typeName, trace.steps.at(-1).frames.length]).toEqual(['RecursionError', 31]);
  });
});
