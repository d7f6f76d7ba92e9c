import { deleteBackward } from '@/domain/editor/typing';

import { applyOperation, typeText } from './state-notation';

it.each([
  ['closes a bracket', 'print|', '(', 'print(|)'],
  ['closes a quote', 'print(|)', '"', 'print("|")'],
  ['closes a quote after a string prefix', 'f|', '"', 'f"|"'],
  ['closes triple quotes', '|', '"""', '"""|"""'],
  ['keeps the closer of triple quotes around a quotation', '"""|"""', '"a" b', '""""a" b|"""'],
  ['closes a replacement field', 'f"a |"', '{', 'f"a {|}"'],
  ['adds no closer before a word', '|input()', 'int(', 'int(|input()'],
  ['adds no closer in a string', '"|"', "('", '"(\'|"'],
  ['adds no closer in a comment', '# |', '("', '# ("|'],
  ['adds no second quote to an unfinished string', '"a|', '"', '"a"|'],
  ['wraps a selection', 'print|a|', '(', 'print(|a|)'],
  ['straightens a typographic quote in code', 'print(|)', '“', 'print("|")'],
  ['keeps guillemets in a string', '|', 'print("«Bonjour»")', 'print("«Bonjour»")|'],
  ['adds a closer that the line lacks', 'print(int(a|)', ')', 'print(int(a)|)'],
  ['steps over a closer in a wrapped call', 'f(g(a|),\n    b)', ')', 'f(g(a)|,\n    b)'],
  ['takes its closer from the next line', 'f(\n    a|\n)', ')', 'f(\n    a)|'],
  ['leaves the closer of an outer bracket', 'f(\n    g(a|\n)', ')', 'f(\n    g(a)|\n)'],
  ['types a dictionary', '|', 'd = {\n"a": 1,\n"b": 2\n}', 'd = {\n    "a": 1,\n    "b": 2\n}|'],
  ['breaks a line after an operator', '|', 'total = (1 +\n2)', 'total = (1 +\n    2)|'],
  ['breaks a line after an operand', '|', 'x = [n\nfor n in y]', 'x = [n\n    for n in y]|'],
])('%s', (_title, before, keys, after) => expect(typeText(before, keys)).toBe(after));

it.each([
  'print("a", [1, (2)], {3: \'b\'})',
  '"""Say "hi" now."""',
  'print("a\\"b", "c\\\\")',
  'f"{a[\'b\']:{width}.2f} {{c}}"',
  'print("", ":)")',
])('adds nothing when %s is typed in full', (code) => expect(typeText('|', code)).toBe(`${code}|`));

describe('backspace', () => {
  it.each([
    ['deletes an indent level', '        |', '    |'],
    ['deletes to the previous indent level', '      |a', '    |a'],
    ['deletes one space after code', 'a    |', 'a   |'],
    ['deletes empty brackets', 'print(|)', 'print|'],
    ['deletes empty quotes', 'f"|"', 'f|'],
    ['keeps the quote of an adjacent string', '"a"|"b"', '"a|"b"'],
    ['deletes a whole emoji', 'a👍🏽|', 'a|'],
    ['deletes the selection', 'a|bc|d', 'a|d'],
    ['does nothing at the start', '|a', '|a'],
  ])('%s', (_title, before, after) => expect(applyOperation(deleteBackward, before)).toBe(after));
});
