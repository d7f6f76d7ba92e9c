import { createReferenceIndex, findEntryForCode } from '@/domain/reference/lookup';

const index = createReferenceIndex([
  { id: 'len', kind: 'builtin', name: 'len' },
  { id: 'else', kind: 'keyword', name: 'else' },
  { id: 'equal', kind: 'operator', name: '==' },
  { id: 'argument', kind: 'term', name: 'argument' },
  { id: 'str-count', kind: 'method', owner: 'str', name: 'count' },
  { id: 'list-count', kind: 'method', owner: 'list', name: 'count' },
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
])('links %s to the entry %s', (code, entryId) => {
  expect(findEntryForCode(index, code).id).toBe(entryId);
});

it.each(['items', 'count()', 'argument', 'box.len', 'len(a) == len(b)', 'constructor'])(
  'does not link %s',
  (code) => {
    expect(findEntryForCode(index, code)).toBeUndefined();
  },
);
