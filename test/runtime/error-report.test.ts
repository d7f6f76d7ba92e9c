import { python, setUpRunner } from './runner-fixture';

const { runCode } = setUpRunner();

const DIVISION_PROGRAM = python`
  def share(total, people):
      return total / people
  names = ["Ana"]
  share(10, 0)`;

describe('traceback', () => {
  it('has source lines and carets, and no driver frame', async () => {
    expect((await runCode(DIVISION_PROGRAM)).traceback).toBe(python`
      Traceback (most recent call last):
        File "main.py", line 4, in <module>
          share(10, 0)
          ~~~~~^^^^^^^
        File "main.py", line 2, in share
          return total / people
                 ~~~~~~^~~~~~~~
      ZeroDivisionError: division by zero`);
  });

  it('shows a syntax error without a stack', async () => {
    expect((await runCode('if True\n  pass')).traceback).toBe(
      `  File "main.py", line 1\n    if True\n           ^\nSyntaxError: expected ':'\n`,
    );
  });

  it("includes Python's suggestion", async () => {
    expect((await runCode('total = 1\ntotl')).traceback).toContain("Did you mean: 'total'?");
  });

  it('keeps its last line when it is shortened', async () => {
    const { traceback } = await runCode('def ping(): pong()\ndef pong(): ping()\nping()');
    expect(traceback).toMatch(
      /^[^]{10000,20010}RecursionError: maximum recursion depth exceeded\n$/,
    );
  });
});

describe('error', () => {
  it('describes the innermost frame of the program', async () => {
    expect((await runCode(DIVISION_PROGRAM)).error).toEqual({
      typeName: 'ZeroDivisionError',
      message: 'division by zero',
      line: 2,
      columnRange: [11, 25],
      functionName: 'share',
      variables: [
        { name: 'total', typeName: 'int', valueText: '10' },
        { name: 'people', typeName: 'int', valueText: '0' },
        { name: 'share', typeName: 'function', valueText: '<function share>' },
        {
          name: 'names',
          typeName: 'list',
          valueText: "['Ana']",
          length: 1,
          firstItemTypeName: 'str',
        },
      ],
      node: {
        source: 'total / people',
        operands: [
          { source: 'total', typeName: 'int' },
          { source: 'people', typeName: 'int' },
        ],
      },
      expressions: [],
    });
  });

  it('does not run a property or __getitem__ to find the type of an operand', async () => {
    const { error, stdout } = await runCode(
      'class Box:\n  @property\n  def size(self): print("size")\n  def __getitem__(self, key): print("item")\nbox = Box()\nbox.size + box[0]',
    );

    expect(stdout).toBe('size\nitem\n');
    expect(error.node.operands).toEqual([
      { source: 'box.size', typeName: null },
      { source: 'box[0]', typeName: null },
    ]);
  });

  it.each([
    ['items.size', { target: 'items' }],
    ['items[1 + 1]', { target: 'items', argument: '1 + 1' }],
    ['items.pop(5)', { callee: 'items.pop', target: 'items', argument: '5' }],
    ['for item in len(items): pass', { operands: [{ source: 'len(items)', typeName: 'int' }] }],
    ['first, second = items', { operands: [{ source: 'items', typeName: 'list' }] }],
  ])('names the parts of %s', async (code, parts) => {
    expect((await runCode(`items = [1]\n${code}`)).error.node).toMatchObject(parts);
  });

  it("reports nearby literals, but not an f-string's text", async () => {
    const { error } = await runCode('print(f"total{missing}", 2)');

    expect(error.expressions).toEqual([{ name: '2', typeName: 'int', valueText: '2' }]);
  });

  it("has Python's own suggestion", async () => {
    expect((await runCode('import random\nrandom.gaus')).error.suggestion).toBe('gauss');
  });

  it.each([
    ['print("é🐍", missing)', 'NameError', [12, 19]],
    ['print("é🐍", 1 +* 2)', 'SyntaxError', [15, 16]],
  ])('counts the columns of %s in code points', async (code, typeName, columnRange) => {
    expect((await runCode(code)).error).toMatchObject({ typeName, line: 1, columnRange });
  });

  it.each([
    ['the standard library', 'import json\njson.loads("{")'],
    ['evaluated text', 'pass\neval("1 +")'],
  ])('points at the calling line for an error in %s', async (_description, code) => {
    const { error } = await runCode(code);
    expect(error.line).toBe(2);
  });

  it('has the globals and no line for an error in testCode', async () => {
    const { error } = await runCode('def dubble(n): pass', { testCode: 'double(2)' });
    expect(error).toMatchObject({ line: null, variables: [{ name: 'dubble' }] });
  });

  it("does not call the learner's __repr__", async () => {
    const result = await runCode(python`
      class Dog:
          def __repr__(self):
              while True: print("called")
      dogs = [Dog()]
      dogs[1]`);
    expect(result).toMatchObject({ status: 'error', stdout: '' });
    expect(result.error.variables.at(-1).valueText).toBe('[<Dog object>]');
  });

  it("prints the output of an exception's __str__ once", async () => {
    const result = await runCode(python`
      class StockError(Exception):
          def __str__(self):
              print("called")
              return "none left"
      raise StockError`);
    expect(result).toMatchObject({ stdout: 'called\n', error: { message: 'none left' } });
  });

  it('shortens a long message', async () => {
    const { error } = await runCode('raise ValueError("x" * 1_000_000)');
    expect(error.message).toHaveLength(2_000);
  });
});

describe('value text', () => {
  const DEFINITIONS = python`
    import collections, dataclasses, datetime, enum
    Colour = enum.Enum("Colour", "RED")
    Point = dataclasses.make_dataclass("Point", ["x"])
    SlotPoint = dataclasses.make_dataclass("SlotPoint", ["x"], slots=True)
    cycle = []
    cycle.append(cycle)`;

  it.each([
    ['(1,)', '(1,)'],
    ['set()', 'set()'],
    ['{"a": [1.5, None]}', "{'a': [1.5, None]}"],
    ['{"a": 1}.items()', "dict_items([('a', 1)])"],
    ['collections.Counter("aa")', "Counter({'a': 2})"],
    ['range(3)', 'range(0, 3)'],
    ['datetime.date(2024, 1, 2)', 'datetime.date(2024, 1, 2)'],
    ['Colour.RED', 'Colour.RED'],
    ['Point', "<class 'Point'>"],
    ['Point(1)', 'Point(x = 1)'],
    ['SlotPoint(1)', 'SlotPoint(x = 1)'],
    ['ValueError("bad")', "ValueError('bad')"],
    ['open("main.py")', "<file 'main.py'>"],
    ['cycle', '[[[[…]]]]'],
    ['10 ** 5000', '<int of about 5000 digits>'],
    ['"x" * 1000', `'${'x'.repeat(78)}…`],
    ['[1000000000] * 1000', `[${'1000000000, '.repeat(6)}…]`],
  ])('of %s', async (expression, valueText) => {
    const { error } = await runCode(`${DEFINITIONS}value = ${expression}\n1 / 0`);
    expect(error.variables.at(-1)).toMatchObject({ name: 'value', valueText });
  });
});
