import { deleteBackward } from '@/domain/editor/typing';

import { applyOperation, typeText } from './state-notation';

it.each([
  ['closes a bracket', 'print|', '(', 'print(|)'],
  ['closes a quote', 'print(|)', '"', 'print("|")'],
  ['closes a quote after a string prefix', 'f|', '"', 'f"|"'],
  ['closes triple quotes', '|', '"""', '"""|"""'],
  ['closes a replacement field', 'f"a |"', '{', 'f"a {|}"'],
  ['adds no closer before a word', '|input()', 'int(', 'int(|input()'],
  ['adds no closer in a string', '"|"', "('", '"(\'|"'],
  ['adds no closer in a comment', '# |', '("', '# ("|'],
  ['adds no second quote to an unfinished string', '"a|', '"', '"a"|'],
  ['wraps a selection', 'print|a|', '(', 'print(|a|)'],
  ['straightens typed quotes', '|', 'print(“It’s”)', 'print("It\'s")|'],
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
