import { existsSync } from 'node:fs';
import path from 'node:path';

import { explainError } from '@/domain/errors/explain-error';
import { SYNTAX_RULES } from '@/domain/errors/rule-order';
import { applyLineEdit } from '@/domain/fixes/line-edit';
import { createRepairingRunner } from '@/domain/fixes/repairing-runner';
import { CONCLUSIVE_TITLES, MISTAKE_KINDS } from '@/domain/fixes/select-mistake-kinds';
import { CONTENT_DIRECTORY } from '@/scripts/content/paths';
import { setUpPython } from '@/test/support/real-python';

const python = setUpPython();

function runProgram(code, options) {
  return createRepairingRunner(python.runner).run(code, [], options);
}

async function getFixedCode(code) {
  const { repair } = await runProgram(code);
  return repair?.fix ? applyLineEdit(code, repair.fix) : null;
}

describe('a fix', () => {
  it.each([
    ['if 1 > 0  # check\n    pass', 'if 1 > 0:  # check\n    pass'],
    ['if 1', 'if 1:'],
    ['print(1):', 'print(1)'],
    ['ages = {"Ana" 31}', 'ages = {"Ana": 31}'],
    ['print(len("tea", 2)', 'print(len("tea"), 2)'],
    ['name = input("Name: ".strip()', 'name = input("Name: ").strip()'],
    ['items = [\n    1,\n    2\nprint(items)', 'items = [\n    1,\n    2]\nprint(items)'],
    ['total = 1\nprinttotal)', 'total = 1\nprint(total)'],
    ['print(("a", 1)', 'print("a", 1)'],
    ['items = [1, 2)', 'items = [1, 2]'],
    ['n = 1\nprint(f"{n left")', 'n = 1\nprint(f"{n} left")'],
    ['n = 1\nprint("Total:, n)', 'n = 1\nprint("Total:", n)'],
    ['print("Hello, world)', 'print("Hello, world")'],
    ['print(Hello world")', 'print("Hello world")'],
    ['print("Hi"")', 'print("Hi")'],
    ['print(“It’s late”)', 'print("It’s late")'],
    ['año = "🐍"\nif año = "🐍":\n    pass', 'año = "🐍"\nif año == "🐍":\n    pass'],
    ['x = 1\ntext = fPoint({x})"', 'x = 1\ntext = f"Point({x})"'],
    ['print "Hi")', 'print ("Hi")'],
    ['a = ""\nb = a == "x" or a = "y"', 'a = ""\nb = a == "x" or a == "y"'],
    ['a = [\n  n for n in [1]\n  if n = 1\n]', 'a = [\n  n for n in [1]\n  if n == 1\n]'],
    [
      'class A:\n   def f(self):\n        pass\n    def g(self): pass',
      'class A:\n    def f(self):\n        pass\n    def g(self): pass',
    ],
    ['def f():\n   a = 1\n    b = 2', 'def f():\n    a = 1\n    b = 2'],
    ['def f():\n        if 1:\n        pass', 'def f():\n    if 1:\n        pass'],
    ['print(int("ff", 16)', 'print(int("ff", 16))'],
    ['whlie False:\n    pass', 'while False:\n    pass'],
    ['if 1 && 2:\n    pass', 'if 1 and 2:\n    pass'],
    ['n = 0\nn++', 'n = 0\nn += 1'],
    ['if 1:\nprint(1)', 'if 1:\n    print(1)'],
    ['if 1:\n\tpass\nif 2:\npass\n\tpass', 'if 1:\n\tpass\nif 2:\n\tpass\n\tpass'],
    ['if 1:\n      a = 1\n    b = 2', 'if 1:\n    a = 1\n    b = 2'],
    ['x = 1\r\nif x\r\n    pass\r\n', 'x = 1\r\nif x:\r\n    pass\r\n'],
  ])('turns %j into %j', async (code, expected) => {
    expect(await getFixedCode(code)).toBe(expected);
  });

  it.each([
    ['Print("Print")', 'print("Print")'],
    ['total = 1\nprint("totl", totl)', 'total = 1\nprint("totl", total)'],
    ['totl = 1\nprint(total)', 'total = 1\nprint(total)'],
    ['items = []\nitems.apend(1)', 'items = []\nitems.append(1)'],
    ['items = []\nitems.push(1)', 'items = []\nitems.append(1)'],
    ['import math\nmath.sqr(4)', 'import math\nmath.sqrt(4)'],
    ['console.log(1)', 'print(1)'],
    ['import math\nprint(sqrt(4))', 'import math\nprint(math.sqrt(4))'],
    ['import math\nprint(Math.pi)', 'import math\nprint(math.pi)'],
    [
      'class A:\n  def f(self): this.x = 1\nA().f()',
      'class A:\n  def f(self): self.x = 1\nA().f()',
    ],
    ['value = null', 'value = None'],
  ])('corrects the name in %j', async (code, expected) => {
    expect(await getFixedCode(code)).toBe(expected);
  });

  it.each([
    'n = abs(3 - 5',
    'print(1 2)',
    'if 1:\n    a = 1\n  b = 2',
    'cart = 1\ncard = 2\nprint(carx)',
    'print(1 / 0)',
    'rows = [\n  (0, 4, (2, 4),\n]',
    'rows = [\n  [0, 4, [2, 4],\n]',
    'for n in [1]:\n  {\n  a = n\n  }',
    'for n in [1]:\n  a = n\n  if a:\n  b = a\n  if b = 0:\n  b = 1',
    'for n in [1]: a = n\n    print(a)',
    'for n = 0\n    pass',
  ])('is not offered for %j', async (code) => {
    expect(await getFixedCode(code)).toBeNull();
  });

  it('does not open a field inside a format', async () => {
    const code = 'import math\nprint(f"Pi  math.pi:.4f}")';

    expect(await getFixedCode(code)).not.toBe('import math\nprint(f"Pi  math.pi:.4{f}")');
  });

  it('corrects the first of two mistakes', async () => {
    expect(await getFixedCode('if 1\n    pass\nif 2\n    pass')).toBe(
      'if 1:\n    pass\nif 2\n    pass',
    );
  });

  it('is never executed', async () => {
    expect(await getFixedCode('while True\n    exit(1)')).toBe('while True:\n    exit(1)');
  });

  it('edits the module that has the error', async () => {
    const { repair } = await runProgram('import tax', {
      inputFiles: { 'tax.py': '\nrates = [1, 2' },
    });

    expect(repair.fix).toEqual({ lineNumber: 2, text: 'rates = [1, 2]' });
  });
});

it('reports a run as stopped when Stop interrupts the search for a fix', async () => {
  const { run, checkEdits, stop } = python.runner;
  const runner = createRepairingRunner({
    run,
    checkEdits: (request) => {
      const verdicts = checkEdits(request);
      stop();
      return verdicts;
    },
  });

  expect((await runner.run('print(1', [])).status).toBe('stopped');
});

describe('the explanation', () => {
  it('omits advice that compiles but does nothing', async () => {
    expect(explainError(await runProgram('prints:'), 'prints:').message).toBe(
      'Only a line that starts a block, such as `if` or `def`, ends with a colon.',
    );
  });

  it('describes the fix when the rule does not', async () => {
    const code = 'print(("a", 1)';

    expect(explainError(await runProgram(code), code).title).toBe('One bracket too many');
  });

  it('omits advice that does not get past the error', async () => {
    const code = 'print 1 +* 2';

    expect(explainError(await runProgram(code), code).message).toBe(
      '`print` needs round brackets around what you give it.',
    );
  });
});

describe('the mistake kinds', () => {
  it('name only titles that a rule has', () => {
    const titles = MISTAKE_KINDS.flatMap(({ agreeingTitles = [], symptomTitles = [] }) => [
      ...agreeingTitles,
      ...symptomTitles,
    ]);

    expect(
      [...titles, ...CONCLUSIVE_TITLES].filter(
        (title) => !SYNTAX_RULES.some((rule) => rule.title === title),
      ),
    ).toEqual([]);
  });

  it('link to reference entries that exist', () => {
    const entryIds = MISTAKE_KINDS.map(({ wording }) => wording.entryId);

    expect(
      entryIds.filter((id) => !existsSync(path.join(CONTENT_DIRECTORY, `reference/${id}.yaml`))),
    ).toEqual([]);
  });
});
