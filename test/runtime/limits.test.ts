import { python, setUpRunner } from './runner-fixture';

const { getRunner, runCode, runWithAnswers } = setUpRunner();

async function expectWorkingInterpreter() {
  expect(await runCode('print(1)')).toMatchObject({ status: 'completed', stdout: '1\n' });
}

describe('stop()', () => {
  const stopOnEvent = (type) => (event) => event.type === type && getRunner().stop();

  it('ends a busy program whose output has streamed, and recovers', async () => {
    const code = 'print("a", end="")\nsum(range(10**12))';
    const result = await runCode(code, { onEvent: stopOnEvent('output') });
    expect(result).toMatchObject({ status: 'stopped', stdout: 'a' });
    await expectWorkingInterpreter();
  });

  it('keeps all 3,000 lines that precede a C call that never polls', async () => {
    const code = 'for n in range(3_000): print(n)\nsum(range(10**12))';
    const { stdout } = await runCode(code, {
      onEvent: ({ chunks }) => chunks.at(-1).text.endsWith('2999\n') && getRunner().stop(),
    });
    expect(stdout.trimEnd().split('\n')).toHaveLength(3_000);
  });

  it('ends a program at a prompt, and recovers', async () => {
    const result = await runCode('input()', {
      isInteractive: true,
      onEvent: stopOnEvent('needInput'),
    });
    expect(result.status).toBe('stopped');
    await expectWorkingInterpreter();
  });

  it.each([
    [
      'closed',
      'while True:\n  line = input()\n  with open("log.txt", "a") as log: log.write(line)',
    ],
    ['open', 'with open("log.txt", "w") as log:\n  while True: log.write(input())'],
  ])('lists a file that is %s at the prompt', async (_description, code) => {
    expect(await runWithAnswers(code, ['a', 'b', () => getRunner().stop()])).toMatchObject({
      status: 'stopped',
      outputFiles: [{ path: 'log.txt', text: 'ab' }],
    });
  });
});

describe('output limit', () => {
  it.each([
    ['for _ in range(10_000): print("x")', 'completed', 20_000],
    ['print("x\\n" * 10_000, end="y")', 'output_limit', 20_000],
    ['print("x" * 1_000_000, end="")', 'completed', 1_000_000],
    ['print("x" * 1_000_001, end="")', 'output_limit', 1_000_000],
    ['while True: print("x" * 100, end="")', 'output_limit', 1_000_000],
  ])('%s ends with status %s', async (code, status, length) => {
    const result = await runCode(code);
    expect([result.status, result.stdout.length]).toEqual([status, length]);
  });

  it('ends an endless print loop without a restart, and names its line', async () => {
    expect(await runCode('while True: print("x")')).toMatchObject({
      status: 'output_limit',
      stdout: 'x\n'.repeat(10_000),
      error: { line: 1 },
    });
    expect(getRunner().getState()).toBe('ready');
  });
});

describe('recursion', () => {
  it.each([
    ['a function', 'def f(): f()\nf()'],
    ['__str__', 'class Dog:\n  def __str__(self): return f"Dog {self}"\nprint(Dog())'],
    ['__setattr__', 'class Dog:\n  def __setattr__(self, n, v): self.age = v\nDog().age = 1'],
    ['functools.cache', 'import functools\n@functools.cache\ndef f(n): return f(n + 1)\nf(0)'],
  ])('reports endless recursion through %s and recovers', async (_description, code) => {
    expect(await runCode(code)).toMatchObject({
      status: 'error',
      traceback: expect.stringContaining('RecursionError'),
      error: { typeName: 'RecursionError', line: expect.any(Number) },
    });
    await expectWorkingInterpreter();
  });

  it.each(['cache', 'lru_cache'])('does not count the frames of functools.%s', async (name) => {
    const code = python`
      import functools, sys
      @functools.${name}
      def fib(n):
          return n if n < 2 else fib(n - 1) + fib(n - 2)
      print(fib(980) % 1000, sys.getrecursionlimit())`;
    expect((await runCode(code)).stdout).toBe('485 1000\n');
  });

  it('honours a raised recursion limit', async () => {
    const code = python`
      import sys
      sys.setrecursionlimit(10**6)
      def count(n): return n and 1 + count(n - 1)
      print(count(50_000))`;
    expect((await runCode(code)).stdout).toBe('50000\n');
  });
});

describe('deallocation', () => {
  it.each([
    'Node(chain)',
    '[chain]',
    '(chain,)',
    '{0: chain}',
    'frozenset([chain])',
    'collections.deque([chain])',
    'collections.OrderedDict(next=chain)',
    'types.SimpleNamespace(next=chain)',
    'ValueError(chain)',
    'create_closure(chain)',
    'generate(chain)',
    'types.MethodType(print, chain)',
  ])('frees a chain of 100,000 objects made by %s', async (expression) => {
    const code = python`
      import collections, types
      class Node:
          def __init__(self, next): self.next = next
      def create_closure(value): return lambda: value
      def generate(value): yield value
      chain = 0
      for _ in range(100_000):
          chain = ${expression}
      del chain
      print("freed")`;
    expect(await runCode(code)).toMatchObject({ status: 'completed', stdout: 'freed\n' });
  });

  it('calls the finalizer of every object in a chain', async () => {
    const code = python`
      count = 0
      class Node:
          def __init__(self, next): self.next = next
          def __del__(self):
              global count
              count += 1
      chain = None
      for _ in range(5_000):
          chain = Node(chain)
      del chain
      print(count)`;
    expect(await runCode(code)).toMatchObject({ stdout: '5000\n', stderr: '' });
  });
});

describe('memory and files', () => {
  it.each([
    'bytearray(300_000_000)',
    'bytearray(2**31 - 100)',
    'blocks = []\nwhile True: blocks.append(bytearray(10_000_000))',
    'blocks = [None] * 20_000\nfor index in range(20_000): blocks[index] = bytearray(20_000)',
  ])('raises MemoryError for %j and recovers', async (code) => {
    expect((await runCode(code)).error).toMatchObject({ typeName: 'MemoryError' });
    await expectWorkingInterpreter();
  });

  it.each([
    'open("a", "wb").write(bytes(17_000_000))',
    'open("a", "wb").truncate(10**9)',
    'for n in range(17): open(str(n), "wb").write(bytes(1_000_000))',
  ])('raises ENOSPC for %s', async (code) => {
    expect((await runCode(code)).error.message).toContain('No space left on device');
  });

  it('frees the space of a deleted file', async () => {
    const code = python`
      from pathlib import Path
      for _ in range(3):
          Path("a").write_bytes(bytes(10_000_000))
          Path("a").unlink()`;
    expect((await runCode(code)).status).toBe('completed');
  });

  it('recovers from a crash of the interpreter', async () => {
    expect((await runCode('import os\nos.abort()')).status).toBe('crashed');
    await expectWorkingInterpreter();
  });
});
