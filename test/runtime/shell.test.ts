import { joinRows } from '@/domain/console/terminal';
import { explainError } from '@/domain/errors/explain-error';
import { ShellSession } from '@/domain/shell/shell-session';
import { LONG_TIMEOUTS, SHORT_TIMEOUTS } from '@/test/support/real-python';

import { setUpRunner } from './runner-fixture';

const { getRunner, runCode, setTimeouts } = setUpRunner();

let session;

beforeAll(() => {
  session = new ShellSession(getRunner());
});

beforeEach(() => session.restart());

function formatItem(item) {
  if (item.type === 'drawing') return '[drawing]';
  if (item.type === 'output') return joinRows([item.row]).replace('\n', '');
  return `[${item.notice ?? (item.result.status === 'error' ? item.result.error?.typeName : item.result.status)}]`;
}

/** Resolves, at the next prompt, to the lines that follow the latest typed entry. */
async function waitForResponse() {
  while (session.getState().phase === 'running') {
    await new Promise((resolve) => setTimeout(resolve, 5));
  }
  const { items } = session.getState();
  return items.slice(items.findLastIndex(({ type }) => type === 'code') + 1).map(formatItem);
}

function submitEntries(...entries) {
  entries.forEach(session.submitEntry);
  return waitForResponse();
}

function submitAnswer(line) {
  session.submitInput(line);
  return waitForResponse();
}

const getFailure = () => session.getState().items.findLast(({ type }) => type === 'failure');

it.each([
  ['echoes a value', ['"a" * 2'], ["'aa'"]],
  ['echoes nothing for None', ['None'], []],
  ['binds _ to the latest value', ['6 * 7', 'x = 1', '_ + x'], ['43']],
  ['echoes each expression of an entry', ['1\ndef f():\n\n    return 2\nf()'], ['1', '2']],
  ['stays open after exit()', ['exit()'], ['[exitIgnored]']],
  ['accepts a comment', ['# note'], []],
  ['keeps what an entry did before its error', ['x = 1; 1 / 0', 'x'], ['1']],
  ['keeps a generator', ['g = (n for n in range(3))', 'next(g)', 'next(g)'], ['1']],
  [
    'keeps an open file',
    ['f = open("a", "w+")', 'f.write("hi")', 'f.seek(0)', 'f.read()'],
    ["'hi'"],
  ],
  [
    'keeps the recursion limit after an error',
    ['import sys; 1 / 0', 'sys.getrecursionlimit()'],
    ['1000'],
  ],
  [
    'survives a stack overflow',
    ['x = 1', 'class A:\n    def __str__(s): return str(s)', 'str(A())', 'x'],
    ['1'],
  ],
  [
    'defines a dataclass',
    ['import dataclasses', '@dataclasses.dataclass\nclass P:\n    x: int', 'P(1)'],
    ['P(x=1)'],
  ],
])('%s', async (_name, entries, expectedLines) => {
  expect(await submitEntries(...entries)).toEqual(expectedLines);
});

it('prints help for an object', async () => {
  expect(await submitEntries('help(len)')).toContain(
    '    Return the number of items in a container.',
  );
});

it('answers in the interactive help', async () => {
  await submitEntries('help()');
  expect(await submitAnswer('abs')).toContain('    Return the absolute value of the argument.');
});

it('outlines the namespace for completions', async () => {
  await submitEntries(
    'import math',
    'class Dog:\n    def bark(self): pass',
    'd = Dog(); d.age = 1; s = "a"',
  );
  expect(session.getState().namespaceOutline).toBe(
    'import math\nDog()\nd = None; d.age; d.bark()\ns = ""\n',
  );
});

it('has no variables after a restart', async () => {
  await submitEntries('x = 1');
  session.restart();
  expect(await submitEntries('x')).toEqual(['[NameError]']);
});

it('hides its variables from a run', async () => {
  await submitEntries('x = 1');
  expect((await runCode('x')).error.typeName).toBe('NameError');
});

describe('input()', () => {
  it('applies the effects before the prompt once', async () => {
    await submitEntries('n = 0; f = open("a", "w+b", 0); f.write(b"a")');
    await submitEntries(
      'n += 1; f.seek(0); c = f.read(); f.seek(0); f.write(c.swapcase()); s = input()',
    );
    await submitAnswer('Ana');
    expect(await submitEntries('n, open("a").read(), s')).toEqual(["(1, 'A', 'Ana')"]);
  });

  it('works after exit()', async () => {
    await submitEntries('exit()', 'input("Name: ")');
    expect(await submitAnswer('')).toEqual(['Name: ', "''"]);
  });

  it('is interrupted by Stop, which keeps the variables', async () => {
    await submitEntries('x = 1; input()');
    session.stop();
    expect([await waitForResponse(), await submitEntries('x')]).toEqual([['[stopped]'], ['1']]);
  });
});

describe('limits', () => {
  it('undoes an entry that times out', async () => {
    await submitEntries('x = 1');
    setTimeouts(SHORT_TIMEOUTS);
    expect(await submitEntries('while True: x += 1')).toEqual(['[timeout]', '[undone]']);
    setTimeouts(LONG_TIMEOUTS);
    expect(await submitEntries('x')).toEqual(['1']);
  });

  it('gives each entry its own output limit', async () => {
    const entry = 'print("\\n" * 6000)';
    expect(await submitEntries(entry, entry)).toHaveLength(6_001);
  });

  it('reports the loss of the variables when Stop ends a running entry', async () => {
    await submitEntries('x = 1');
    session.submitEntry('while True: pass');
    session.stop();
    expect(await waitForResponse()).toEqual(['[stopped]', '[lost]']);
    expect(await submitEntries('x')).toEqual(['[NameError]']);
  });
});

describe('turtle', () => {
  const LONG_PATH = 'for n in range(1200): dot(2); forward(1)';

  function getCommands() {
    const { drawing } = session.getState().items.findLast(({ type }) => type === 'drawing');
    return drawing.commands.slice(0, drawing.commandCount);
  }

  it('draws the same in several entries, with an answer and an undone entry, as in one', async () => {
    await submitEntries(`from turtle import *\n${LONG_PATH}\nleft(90); dot(9); back(5)`);
    const expectedCommands = getCommands();
    session.restart();
    await submitEntries('from turtle import *', LONG_PATH, 'circle(9); print("\\n" * 20_000)');
    await submitEntries('left(90); dot(9); name = input(); back(5)');
    await submitAnswer('');
    expect(getCommands()).toEqual(expectedCommands);
  });

  it('shows the picture only after an entry that draws', async () => {
    expect(await submitEntries('from turtle import *', 'forward(5)')).toEqual(['[drawing]']);
    expect(await submitEntries('xcor()')).toEqual(['5.0']);
  });
});

describe('errors', () => {
  it('explains a syntax error', async () => {
    await submitEntries('if True');
    const { result, code } = getFailure();
    expect(explainError(result, code).isFallback).toBe(false);
  });

  it('is explained from the earlier entry that holds the failing line', async () => {
    const definition = 'def double(number):\n    return numbr * 2';
    await submitEntries(definition, 'double(1)');
    expect(getFailure()).toMatchObject({ code: definition, result: { error: { line: 2 } } });
  });

  it('names main.py for a function of the loaded program', async () => {
    session.loadProgram('def invert(n):\n    return 1 / n', {});
    await submitEntries('invert(0)');
    expect(getFailure().result.error).toMatchObject({ line: 2, module: { path: 'main.py' } });
  });
});

describe('loadProgram', () => {
  const CODE = 'import sys, tax\n"not echoed"\ndef add_tax(n): return n * tax.RATE';

  it('runs the program without echoing its expressions', async () => {
    session.loadProgram('1\nprint(__name__)', {});
    expect((await waitForResponse()).slice(-3)).toEqual(['[loading]', '__main__', '[loaded]']);
  });

  it('provides its functions, files and arguments', async () => {
    const inputFiles = { 'tax.py': 'RATE = 2', 'a.txt': 'a' };
    session.loadProgram(CODE, { inputFiles, commandLineArguments: ['-v'] });
    expect(await submitEntries('add_tax(5), open("a.txt").read(), sys.argv')).toEqual([
      "(10, 'a', ['main.py', '-v'])",
    ]);
  });

  it('reads an edited module again, and keeps the variables', async () => {
    session.loadProgram(CODE, { inputFiles: { 'tax.py': 'RATE = 2' } });
    session.submitEntry('price = 5');
    session.loadProgram(CODE, { inputFiles: { 'tax.py': 'RATE = 3' } });
    expect(await submitEntries('add_tax(price)')).toEqual(['15']);
  });
});
