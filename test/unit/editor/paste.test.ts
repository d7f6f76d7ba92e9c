import { normalizePastedCode, pasteText } from '@/domain/editor/paste';

import { applyOperation } from './state-notation';

it.each([
  ['curly double quotes', 'print(“hi”, “it’s”)', 'print("hi", "it’s")'],
  ['curly single quotes', 'print(‘it’s’, ‘a’)', "print('it’s', 'a')"],
  ['low quotes', 'print(„a“, „b“)', 'print("a", "b")'],
  ['a quotation inside curly quotes', 'print(“Say “hi” now”)', 'print("Say “hi” now")'],
  ['curly quotes inside a field', 'f“{a[‘b’]}”', 'f"{a[\'b\']}"'],
  ['curly triple quotes', '“““a\n\t– b”””', '"""a\n\t– b"""'],
  ['CRLF and CR', 'a\r\nb\rc', 'a\nb\nc'],
  ['a byte-order mark', '\ufeffa', 'a'],
  ['tabs as indentation', 'if a:\n\tif b:\n    \tc', 'if a:\n    if b:\n        c'],
  ['no-break spaces', 'if\u00a0a:\n\u00a0 \u00a0 b', 'if a:\n    b'],
  ['zero-width spaces', 'pri\u200bnt(1)', 'print(1)'],
  ['dashes as minus signs', '3 – 2 − 1', '3 - 2 - 1'],
])('repairs %s', (_title, pastedText, expected) => {
  expect(normalizePastedCode(pastedText)).toBe(expected);
});

it.each([
  'print("it’s")',
  'print("“a” – b…\u00a0\t")',
  '"""\n\ta\n\u00a0“b”\n"""',
  'f"{a} “b”"',
  '# it’s “a”',
])('keeps the contents of %j', (code) => expect(normalizePastedCode(code)).toBe(code));

it('keeps text that is pasted into a string', () => {
  expect(applyOperation((state) => pasteText(state, '“a”'), 'print("|")')).toBe('print("“a”|")');
});

it('does not add pasted indentation to the automatic one', () => {
  expect(applyOperation((state) => pasteText(state, '\ta\n\tb'), 'if c:\n    |')).toBe(
    'if c:\n    a\n    b|',
  );
});
