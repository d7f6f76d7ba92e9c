import { createReferenceIndex, findEntryForCode } from '@/domain/reference/lookup';

const index = createReferenceIndex([
  { id: 'len', kind: 'builtin', name: 'len' },
  { id: 'else', kind: 'keyword', name: 'else' },
  { id: 'equal', kind: 'operator', name: '==' },
  { id: 'argument', kind: 'term', name: 'argument' },
  { id: 'tuple-count', kind: 'method', owner: 'tuple', name: 'count' },
  { id: 'list-count', kind: 'method', owner: 'list', name: 'count', lessonIndex: 5 },
  { id: 'str-count', kind: 'method', owner: 'str', name: 'count', lessonIndex: 2 },
  { id: 'copy', kind: 'module', name: 'copy' },
  { id: 'list-copy', kind: 'method', owner: 'list', name: 'copy' },
  { id: 'math-log', kind: 'function', owner: 'math', name: 'log', lessonIndex: 5 },
  { id: 'functools-cache', kind: 'function', owner: 'functools', name: 'cache' },
  { id: 'dict-items', kind: 'method', owner: 'dict', name: 'items' },
  { id: 'pathlib-path', kind: 'class', owner: 'pathlib', name: 'Path' },
]);

it.each([
  ['len', 'len'],
  ['len(word)', 'len'],
  ['else:', 'else'],
  ['==', 'equal'],
  ['str.count', 'str-count'],
  ['prices.items()', 'dict-items'],
  ['Path', 'pathlib-path'],
  ['count()', 'str-count'],
  ['copy()', 'list-copy'],
  ['@cache', 'functools-cache'],
])('links %s to the entry %s', (code, entryId) => {
  expect(findEntryForCode(index, code, 9).id).toBe(entryId);
});

it.each([
  ['count()', 'list-count'],
  ['log()', 'math-log'],
])('links %s to %s in the lesson that teaches it', (code, entryId) => {
  expect(findEntryForCode(index, code, 5).id).toBe(entryId);
});

it.each(['items', 'job.log', 'log()', 'argument', 'box.len', 'len(a) == len(b)', 'constructor'])(
  'does not link %s',
  (code) => {
    expect(findEntryForCode(index, code, 9)).toBeUndefined();
  },
);
