import { formatIssue } from '@/scripts/content/content-issue';
import { checkConceptOrder } from '@/scripts/content/rules/concept-order';
import { listLessonParts } from '@/scripts/content/rules/content-parts';
import { findConcepts } from '@/scripts/content/rules/python-scripts';
import {
  createCodeStep,
  createExercise,
  createQuiz,
  parseLesson,
} from '@/test/support/content-fixtures';
import { setUpPython } from '@/test/support/real-python';

const python = setUpPython();

describe('findConcepts', () => {
  async function findNames(category, code, filePaths = []) {
    const [concepts] = await findConcepts(python.runner, [{ code, filePaths }]);
    return concepts
      .filter((concept) => concept.startsWith(category))
      .map((concept) => concept.split(':')[1])
      .join(' ');
  }

  it.each([
    ['f(-1, "a")', ''],
    ['f(sep="")', 'keyword-argument'],
    ['a = 1 + 2', 'arithmetic assignment'],
    ['a //= 2 % 3 ** 4', 'augmented-assignment floor-division modulo power'],
    ['True is None', 'boolean identity none'],
    ['f"{a}"', 'f-string'],
    ['f"{a!r:>3}"', 'f-string f-string-conversion format-spec'],
    ['a[1:]', 'slice subscript'],
    ['if a < b: c', 'comparison if'],
    ['if a: b\nelif c: d', 'else if'],
    ['a if not b else c in d', 'boolean-operator conditional-expression membership'],
    ['for a in b: continue', 'continue for'],
    ['while a: break\nelse: b', 'break loop-else while'],
    ['def f(): pass', 'def pass'],
    ['def f(a=1): return a', 'def default-parameter parameter return'],
    ['def f(a: dict[str, int] | None) -> None: a', 'annotation def parameter'],
    ['def f(*a): yield', 'def parameter variadic yield'],
    ['f(**a)', 'variadic'],
    ['global a; assert b; del c', 'assert del global'],
    ['lambda: (a := 1)', 'assignment-expression lambda'],
    ['[(1, 2), {3}, {4: 5}]', 'dict list set tuple'],
    ['for a, (b, c) in d: e', 'for loop-unpacking'],
    ['a, *b = c', 'assignment starred-target unpacking'],
    ['a & b', 'set-operator'],
    ['[a for a in b if a]', 'comprehension-filter list-comprehension'],
    ['{a: {b for b in a} for a in c}', 'dict-comprehension set-comprehension'],
    ['f(a for a in b)', 'generator-expression'],
    ['@a\nclass B(C): d', 'class decorator inheritance'],
    ['match a:\n    case 1 | 2: b', 'match'],
    ['try: raise\nfinally: a', 'finally raise try'],
    ['with a as b: import c', 'import with'],
    ['from a import b as c', 'from-import import-alias'],
    ['a = [____]', 'assignment list'],
    ['a = b ____ c', 'assignment'],
    ['____ f():\n    return', 'return'],
    ['a = "unclosed', ''],
  ])('finds the syntax of %j: %s', async (code, expected) => {
    expect(await findNames('syntax', code)).toBe(expected);
  });

  it.each([
    ['builtin', 'print(sorted(a, key=ord))', 'ord print sorted'],
    ['builtin', 'raise KeyError from ValueError', 'exceptions'],
    ['builtin', 'a: list[int]', 'int list'],
    ['builtin', 'sum = 0\ndef max(id): return max(id + sum)', ''],
    ['builtin', 'from math import pow\npow(2, 3)', ''],
    ['module', 'import os.path, helpers\nfrom math import pi', 'math os'],
    ['library', 'import re\nfrom math import ceil', ''],
    ['library', 'import os\nos.path.join(a)', 'os os.path os.path.join'],
    ['library', 'from math import ceil as up, floor\nup(a)', 'math math.ceil'],
    ['library', 'from math import *\na = 1\nprint(ceil(a))', 'math math.ceil'],
    ['library', 'import helpers\nhelpers.greet()', ''],
    ['method', 'a.strip().zfill(3)', 'strip zfill'],
    ['method', 'f(a, key=str.lower)', 'lower'],
    ['method', 'print(book.title)', ''],
    ['method', 'class A:\n    def add(self): pass\nA().add()', ''],
    ['method', 'import os.path\nos.path.join("a", "b")', ''],
    ['method', 'from collections import Counter\na = Counter()\na.update(b)', ''],
    ['method', 'import json\na = json.loads(b)\na.update(c)', 'update'],
  ])('finds each %s of %j: %s', async (category, code, expected) => {
    expect(await findNames(category, code)).toBe(expected);
  });

  it.each([
    ['def f(n): return f(n - 1)', true],
    ['def f(n): return g(n)\ndef g(n): return f(n)', true],
    ['def f(a): return sum(map(f, a))', true],
    ['def f(a):\n    def g(b): g(b)\n    g(a)', true],
    ['class A:\n    def size(self): return self.next.size()', true],
    ['def total(a):\n    total = 0\n    return total', false],
    ['def count(a): return a.count(1)', false],
    ['class A(B):\n    def __init__(self): super().__init__()', false],
    ['def f(): pass\ndef g(): f()\ng()', false],
  ])('finds whether %j is recursive: %s', async (code, expected) => {
    expect((await findNames('syntax', code)).includes('recursion')).toBe(expected);
  });

  it('ignores a module that an input file supplies', async () => {
    expect(await findNames('module', 'import calendar', ['calendar.py'])).toBe('');
  });
});

describe('checkConceptOrder', () => {
  const lengthStep = createCodeStep({ code: 'len("a")' });
  const laterLesson = parseLesson({
    id: 'later',
    introducedConcepts: ['builtin:len'],
    steps: [lengthStep, createQuiz()],
  });

  async function checkFirstLesson(step) {
    const lessons = [parseLesson({ steps: [step] }), laterLesson];
    const parts = lessons.flatMap(listLessonParts);
    return (await checkConceptOrder(python.runner, parts, lessons)).map(formatIssue);
  }

  it('accepts concepts of the same lesson and of earlier ones', async () => {
    expect(await checkFirstLesson(createCodeStep())).toEqual([]);
  });

  it('reports a module once, whichever of its names are used', async () => {
    const messages = await checkFirstLesson(createCodeStep({ code: 'import math\nmath.pi' }));
    expect(messages.filter((message) => message.includes('math'))).toEqual([
      expect.stringContaining('code uses module:math'),
    ]);
  });

  it('exempts incorrect solutions and the code of test cases', async () => {
    const tests = [{ expectedStdout: '', setupCode: 'import os', testCode: 'len("a")' }];
    expect(await checkFirstLesson(createExercise({ incorrectSolutions: ['[]'], tests }))).toEqual(
      [],
    );
  });

  it.each([
    ['code uses builtin:len before lesson "later" introduces it', lengthStep],
    ['solution uses syntax:list, which no lesson introduces', createExercise({ solution: '[]' })],
    [
      'code with the correct choice uses syntax:modulo, which no lesson introduces',
      createQuiz({ code: 'print(7 ____ 2)', choices: ['%', '+', '-'] }),
    ],
  ])('reports: %s', async (message, step) => {
    expect(await checkFirstLesson(step)).toEqual([`first.yaml: step "${step.id}": ${message}`]);
  });
});
