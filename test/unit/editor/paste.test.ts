import { pasteText } from '@/domain/editor/paste/paste-text';

import { applyOperation } from './state-notation';

function pasteAt(notation, pastedText) {
  return applyOperation((state) => pasteText(state, pastedText), notation);
}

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
  expect(pasteAt('|', pastedText)).toBe(`${expected}|`);
});

it.each([
  'print("it’s")',
  'print("“a” – b…\u00a0\t")',
  '"""\n\ta\n\u00a0“b”\n"""',
  'f"{a} “b”"',
  '# it’s “a”',
])('keeps the contents of %j', (code) => expect(pasteAt('|', code)).toBe(`${code}|`));

it('keeps text that is pasted into a string', () => {
  expect(pasteAt('print("|")', '“a”')).toBe('print("“a”|")');
});

// A repair that scans the line again for each literal needs several minutes for this.
it('repairs one line of 20,000 literals', () => {
  expect(pasteAt('|', '“apple”, '.repeat(20_000))).toBe(`${'"apple", '.repeat(20_000)}|`);
});

it.each([
  ['uniform indentation', '    if a:\n        b\n\n    c'],
  ['uniform tabs', '\tif a:\n\t\tb\n\n\tc'],
  ['indentation that the first line lost', 'if a:\n        b\n\n    c'],
  ['a Markdown fence', '```python\nif a:\n    b\n\nc\n```\n'],
  ['a fence with a title', '```python title="a.py"\nif a:\n    b\n\nc\n```'],
  ['a fence that closes on the last line of code', '```py\nif a:\n    b\n\nc```'],
  ['an indented fence of tildes', '  ~~~\r\n  if a:\r\n      b\r\n\r\n  c\r\n  ~~~'],
  ['prompts', '>>> if a:\n...     b\n...\n>>> c'],
  ['prompts in a fence', '```pycon\n>>> if a:\n...     b\n... \n>>> c\n```'],
  ['line numbers', '1 if a:\n2     b\n3\n4 c'],
  ['line numbers without a gap', '1if a:\n2    b\n3\n4c'],
  ['line numbers with dots', '1. if a:\n2.     b\n3.\n4. c'],
  ['line numbers with tabs', '     1\tif a:\n     2\t    b\n     3\t\n     4\tc'],
  ['line numbers that grow wider', '9 if a:\n10     b\n11\n12 c'],
  ['right-aligned line numbers', ' 9  if a:\n10      b\n11\n12  c'],
  ['left-aligned line numbers', '9  if a:\n10     b\n11\n12 c'],
])('removes %s', (_title, pastedText) => {
  expect(pasteAt('|', pastedText)).toBe('if a:\n    b\n\nc|');
});

it('keeps the output of an interactive session as comments', () => {
  expect(pasteAt('|', '>>> print(1)\n1\n>>> a = 2')).toBe('print(1)\n# 1\na = 2|');
});

it.each([
  ['a doctest', 'def f():\n    """\n    >>> f()\n    """'],
  ['a fence in a string', 'a = """\n```\nb\n```\n"""'],
  ['dictionary items with consecutive keys', '1: one,\n2: two'],
  ['sums that start with consecutive numbers', '1 + a\n2 + b'],
  ['consecutive numbers', '1\n2\n3'],
  ['the body of a header that lacks its colon', 'if a\n    b'],
  ['the body of a header whose only colon is in a slice', 'for a in b[1:]\n    c'],
  ['aligned arguments', 'print(a,\n      b)'],
])('keeps %s', (_title, code) => expect(pasteAt('|', code)).toBe(`${code}|`));

describe('in a function', () => {
  it.each([
    ['indents every line', '    |', 'a = 1\nprint(a)', '    a = 1\n    print(a)|'],
    ['replaces the pasted indentation', '    |', '\t\ta\n\t\tb', '    a\n    b|'],
    ['leaves blank lines empty', '    |', 'a\n\nb', '    a\n\n    b|'],
    ['keeps lines that were copied from this level', '    |', 'a\n    b', '    a\n    b|'],
    ['keeps the level after a one-line block', '    |', 'if a: b\n    c', '    if a: b\n    c|'],
    ['keeps the lines of a string', '    |', 'a = """\nb"""\nc', '    a = """\nb"""\n    c|'],
    ['indents a value', '    a = |', '[\n    1,\n]', '    a = [\n        1,\n    ]|'],
    ['keeps the indentation of the next line', '    |c', 'a\nb\n', '    a\n    b\n    |c'],
    ['keeps whole lines at the start of a line', '|    c', '    a\n', '    a\n|    c'],
    ['keeps top-level code at the start of a line', '    a\n|', 'b\nc', '    a\nb\nc|'],
    ['keeps prompts in a docstring', '    """\n    |"""', '>>> a', '    """\n    >>> a|"""'],
  ])('%s', (_title, before, pastedText, after) => {
    expect(pasteAt(`def f():\n${before}`, pastedText)).toBe(`def f():\n${after}`);
  });
});
