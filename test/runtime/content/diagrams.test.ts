import { stringify } from 'yaml';

import { describeDiagram } from '@/domain/diagram/describe-diagram';
import { evaluateDiagrams } from '@/scripts/content/diagram/evaluate-diagrams';
import { readMarkdownFences } from '@/scripts/diagrams/select-fences';

const FACTORIAL = 'def f(n):\n  return 1 if n == 1 else n * f(n - 1)\nx = 7\nf(2)';

/** The text alternative states everything that a figure holds. */
const DESCRIPTION_CASES = [
  [
    'a slice with a negative index',
    { kind: 'cells', code: 's = "a b"', select: 's[-2:]', indexes: 'negative' },
    'Diagram of a sequence. Index -3: a. Index -2: space, highlighted. Index -1: b, highlighted. s[-2:] selects what is highlighted.',
  ],
  [
    'pointers and dimmed cells',
    { kind: 'cells', code: 'low = 1', value: '["x", 5]', pointers: ['low'], dim: 'range(low)' },
    'Diagram of a sequence. Index 0: "x", dimmed. Index 1: 5, marked low.',
  ],
  [
    'panels whose statements accumulate',
    {
      kind: 'cells',
      code: 's = [1, 2]',
      value: 's',
      panels: [{ run: 's.pop()' }, { run: 's.pop()' }],
    },
    's.pop(). Diagram of a sequence. Index 0: 1. s.pop(). Diagram of a sequence. No items.',
  ],
  [
    'an alias and a shallow copy',
    { kind: 'objects', code: 'a = [[1]]\nb = a\nc = a.copy()', names: ['a', 'b', 'c'] },
    'Diagram of names and objects. Object 1, list, named a and b: 0 is object 2. Object 2, list: [1]. Object 3, list, named c: 0 is object 2.',
  ],
  [
    'an instance that refers to itself',
    {
      kind: 'objects',
      code: 'class Node: pass\nn = Node()\nn.next = n',
      names: ['n'],
      highlight: 'n.next',
    },
    'Diagram of names and objects. Object 1, Node, named n: next is object 1 (highlighted).',
  ],
  [
    'the iterations of a loop, including one that continues',
    {
      kind: 'table',
      code: 'for n in [0, 4]:\n  if not n: continue\n  print(n * 2)',
      loop: ['n', 'output'],
    },
    'Table. Row 1: pass 1, n 0, output empty. Row 2: pass 2, n 4, output 8.',
  ],
  [
    'expressions that raise or have no repr',
    { kind: 'table', code: 'class Dog: pass', expressions: ['1 / 0', '[Dog()]'] },
    'Table. Row 1: code 1 / 0, result ZeroDivisionError. Row 2: code [Dog()], result [<Dog>].',
  ],
  [
    'the branch that stdin selects',
    { kind: 'flow', code: 'if input():\n  a = 1\nelse:\n  a = 2', stdin: 'yes' },
    'Flowchart. Box 1: if input(), on True to box 2, on False to box 3. Box 2: a = 1. Box 3 (skipped): a = 2.',
  ],
  [
    'a loop with a break',
    { kind: 'flow', code: 'for n in [1]:\n  if n:\n    break' },
    'Flowchart. Box 1: for n in [1], on next to box 2, on done to box 4. Box 2: if n, on True to box 3, on False to box 1. Box 3: break, then to box 4. Box 4: end.',
  ],
  [
    'the statement that an exception skips',
    { kind: 'flow', code: 'try:\n  int("x")\n  a = 1\nexcept ValueError:\n  a = 2' },
    'Flowchart. Box 1: try, then to box 2. Box 2: int("x"), then to box 3, on error to box 4. Box 3 (skipped): a = 1, on ok to box 6. Box 4: except ValueError, then to box 5. Box 5: a = 2, then to box 6. Box 6: end.',
  ],
  [
    'the deepest call stack',
    { kind: 'stack', code: FACTORIAL, hasVariables: true },
    'Diagram of calls. main program, where x is 7. That calls f(2), where n is 2, which returns 2. That calls f(1), where n is 1, which returns 1.',
  ],
  [
    'a call with variadic and keyword-only arguments',
    { kind: 'stack', code: 'def f(a, *b, c, **d): pass\nf(1, 2, 3, c=4, e=5)' },
    'Diagram of calls. main program. That calls f(1, 2, 3, c=4, e=5).',
  ],
  [
    'a call tree',
    { kind: 'tree', code: FACTORIAL, calls: 'f' },
    'Tree that starts at f(2) → 2. Under f(2): f(1) → 1.',
  ],
  [
    'a heap with a missing child',
    { kind: 'tree', heap: '[1, 3, 2, 7]' },
    'Tree that starts at 1. Under 1: 3, 2. Under 3: 7, nothing.',
  ],
  [
    'classes under their nearest listed ancestors',
    { kind: 'tree', classes: ['Exception', 'KeyError', 'LookupError'] },
    'Tree that starts at Exception. Under Exception: LookupError. Under LookupError: KeyError.',
  ],
  [
    'paths',
    { kind: 'tree', paths: ['a/b/c.txt', 'a/d.txt'] },
    'Tree that starts at a/. Under a/: b/, d.txt. Under b/: c.txt.',
  ],
  [
    'directed and undirected edges',
    { kind: 'graph', value: '{"A": ["B", "C"], "B": ["A"]}' },
    'Diagram of connections. A, B, C. A is joined to B. A leads to C.',
  ],
];

const ISSUE_CASES = [
  ['code that raises', { kind: 'cells', value: 'word' }, "NameError: name 'word' is not defined"],
  ['an unknown highlight', { kind: 'tree', heap: '[1]', highlight: 2 }, "highlight '2' is not one"],
  ['too many cells', { kind: 'cells', value: '"a" * 20' }, 'width is 437; the maximum is 312'],
];

const fences = [...DESCRIPTION_CASES, ...ISSUE_CASES].map(([name, spec]) => ({
  filePath: 'lesson.yaml',
  location: name,
  block: { kind: 'diagram', source: stringify(spec) },
  defaultProgram: { code: '' },
}));
const documentedFences = readMarkdownFences('docs/diagrams.md');
let issues;

beforeAll(async () => {
  issues = await evaluateDiagrams([...fences, ...documentedFences]);
});

it.each(DESCRIPTION_CASES)('evaluates %s', (name, _spec, expectedDescription) => {
  expect(issues.filter(({ location }) => location === name)).toEqual([]);
  const { block } = fences.find(({ location }) => location === name);
  expect(describeDiagram(block.diagram)).toBe(expectedDescription);
});

it.each(ISSUE_CASES)('reports %s', (name, _spec, expectedMessage) => {
  expect(issues.find(({ location }) => location === name).message).toContain(expectedMessage);
});

it('accepts the examples in the manual', () => {
  expect(documentedFences).not.toEqual([]);
  expect(issues.filter(({ filePath }) => filePath === 'docs/diagrams.md')).toEqual([]);
});
