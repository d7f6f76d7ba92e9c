import { getCompletions } from '@/domain/editor/completion/get-completions';
import { getTaskVocabulary } from '@/domain/editor/completion/task-vocabulary';

import { applyOperation, parseState } from './state-notation';

function getLabels(notation, vocabulary) {
  return getCompletions(parseState(notation), vocabulary).map((completion) => completion.label);
}

it.each([
  ['statements in an empty program', '|', ['print()', 'if', 'for']],
  ['a keyword', 'whi|', ['while']],
  ['a built-in', 'a = le|', ['len()']],
  ['a variable', 'total = 0\nprint(to|)', ['total']],
  ['a function', 'def greet():\n    pass\ngr|', ['greet()']],
  ['return in a function', 'def f():\n    |', ['return']],
  ['the clauses of an if', 'if a:\n    b\n    |', ['print()', 'else:', 'elif']],
  ['list methods', 'a = []\na.|', ['append()']],
  ['string methods', 'a = input()\na.|', ['lower()', 'strip()', 'split()']],
  ['module members', 'import random\nrandom.|', ['randint()']],
  ['modules', 'import ma|', ['math']],
  ['turtle methods', 't = turtle.Turtle()\nt.|', ['goto()', 'forward()']],
  ['the turtle module', 'import turtle\nturtle.|', ['goto()', 'forward()']],
  [
    'the next parameter to store',
    'def __init__(self, a, b):\n    self.a = a\n    self.|',
    ['b = b'],
  ],
  ['an exception without its capital', 'except v|', ['ValueError']],
  ['a singular loop variable', 'names = []\nfor |', ['name']],
  ['the plural of the loop variable', 'names = []\na = ""\nfor name in |', ['names', 'range()']],
  ['assignment after a new name', 'score|', ['=', '_']],
  ['a comparison in a condition', 'age = 1\nif age|', ['==']],
  ['a colon after a comparison', 'if age > 1|', [':']],
  ['variables in an f-string', 'name = 1\nf"|"', ['{}', '{name}']],
  ['decorators', '@|', ['property']],
])('starts with %s', (_title, notation, labels) => {
  expect(getLabels(notation).slice(0, labels.length)).toEqual(labels);
});

it('starts with the three most used dictionary methods', () => {
  expect(getLabels('a = {}\na.|').slice(0, 3).sort()).toEqual(['get()', 'items()', 'values()']);
});

it('offers a function that is defined far away', () => {
  expect(getLabels(`def greet():\n${'    pass\n'.repeat(500)}gr|`)).toContain('greet()');
});

it('offers operators after a name of 40,000 letters', () => {
  expect(getLabels(`${'a'.repeat(40_000)}|`)).toContain('=');
});

it.each(['# pri|', '|pri|'])('offers nothing at %s', (notation) => {
  expect(getLabels(notation)).toEqual([]);
});

it('offers no code in a string', () => {
  expect(getLabels('"pri|"')).not.toContain('print()');
});

it('offers a word of the task in a string', () => {
  expect(getLabels('print("we|")', 'Welcome, Ana')).toContain('Welcome,');
});

it('takes the vocabulary from the code and output of a task, not its prose', () => {
  const body = [
    { kind: 'paragraph', spans: [{ text: 'Set ' }, { text: 'total', style: 'code' }] },
    { kind: 'output', text: 'Sum: 3' },
  ];
  expect(getTaskVocabulary(body)).toBe('total\nSum: 3');
});

it.each([
  ['pr|', 'print()', 'print(|)'],
  ['pr|(1)', 'print()', 'print|(1)'],
  ['a = in|input()', 'int()', 'a = int(|input()'],
  ['a = ""\na.up|', 'upper()', 'a = ""\na.upper()|'],
  ['total = 0\ntot|l', 'total', 'total = 0\ntotal|'],
  ['index = x = 0\ninde|x', 'index', 'index = x = 0\nindex|'],
  ['score = 0\nsco|res + 1', 'score', 'score = 0\nscore| + 1'],
  ['pr|nt(1)', 'print()', 'print|(1)'],
  ['age = 1\na = st|age', 'str()', 'age = 1\na = str(|age'],
  ['a = "Welcome"\nb = "Wel|ome"', 'Welcome', 'a = "Welcome"\nb = "Welcome|"'],
  ['score |', '=', 'score = |'],
  ['score |= 1', '+=', 'score += |1'],
  ['if a:\n    b\n    |', 'else:', 'if a:\n    b\nelse:\n    |'],
  ['for i in range(3|)', ':', 'for i in range(3):\n    |'],
])('at %j, applies %s', (before, label, after) => {
  const { operation } = getCompletions(parseState(before)).find((entry) => entry.label === label);
  expect(applyOperation(operation, before)).toBe(after);
});
