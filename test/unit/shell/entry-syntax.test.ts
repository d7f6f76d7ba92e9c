import { isEntryComplete, normalizeEntry } from '@/domain/shell/entry-syntax';
import { parseState } from '@/test/unit/editor/state-notation';

it.each([
  '2 + 2|',
  'print("hi|")',
  'print("a,|")',
  'items = [|]',
  'x[1:]|',
  'match = {1: 2}|',
  '1  # note:|',
  'if ready|',
  '"unclosed|',
  'for n in x:\n    print(n)\n    |',
  'def f():\n    return 1\nf()|',
  'x = [1,\n    2|]',
  'x = [1,\n    |',
  'x = """a\nif b:"""|',
])('runs %j on Return', (notation) => {
  expect(isEntryComplete(parseState(notation))).toBe(true);
});

it.each([
  'for n in x:|',
  'for n in x:  # note|',
  'if x: print(1)|',
  'match x:|',
  'match x:\n    case 1: pass|',
  '@cache|',
  'for n in x:\n    print(n)|',
  'def f(a,\n      b):|',
  'x = [1,|]',
  'x = [1, |]',
  'x = (1 +|',
  'x = 1 + \\|',
  'x = """a|"""',
  'x = """a\n|',
  'a = 1|\nb = 2',
])('continues %j on Return', (notation) => {
  expect(isEntryComplete(parseState(notation))).toBe(false);
});

it.each([
  [' 2 + 2 ', '2 + 2'],
  ['>>> 2 + 2', '2 + 2'],
  ['\nif x:\n    y\n    ', 'if x:\n    y'],
  [' \n', ''],
])('normalizes %j', (text, expectedCode) => {
  expect(normalizeEntry(text)).toBe(expectedCode);
});
