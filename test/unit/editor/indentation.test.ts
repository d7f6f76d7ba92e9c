import { indentLines, outdentLines } from '@/domain/editor/indentation';

import { applyOperation, typeText } from './state-notation';

describe('Return', () => {
  it.each([
    ['keeps the indentation', '    a|', '    a\n    |'],
    ['indents after a colon', 'if a:|', 'if a:\n    |'],
    ['indents after a colon and a comment', 'if a:  # b|', 'if a:  # b\n    |'],
    ['ignores a colon in a comment', '# a:|', '# a:\n|'],
    ['ignores a colon in a string', '"""a:|"""', '"""a:\n|"""'],
    ['outdents after return', '        return a|', '        return a\n    |'],
    ['outdents after break', '    break|', '    break\n|'],
    ['outdents after pass', '    pass|', '    pass\n|'],
    ['tells a name from a keyword', '    password = a|', '    password = a\n    |'],
    ['leaves no spaces on a blank line', 'a\n    |', 'a\n\n    |'],
    ['moves a line down with its indentation', '|    a', '\n|    a'],
    ['expands empty brackets', 'a = [|]', 'a = [\n    |\n]'],
    ['indents the next item in brackets', 'f(a,|)', 'f(a,\n    |)'],
    ['returns to the start of a wrapped statement', 'f(a,\n    b)|', 'f(a,\n    b)\n|'],
    ['leaves a string that cannot hold a line break', 'print("a|")', 'print("a")\n|'],
    ['keeps the indentation in a docstring', '    """a|"""', '    """a\n    |"""'],
    ['adds no indentation to another string', '    a = """b|"""', '    a = """b\n|"""'],
    ['keeps a line of spaces in a string', 'a = """\n  |"""', 'a = """\n  \n|"""'],
  ])('%s', (_title, before, after) => expect(typeText(before, '\n')).toBe(after));
});

describe('clauses', () => {
  it.each([
    ['if a:\n    b\n    |', 'else:', 'if a:\n    b\nelse:|'],
    ['if a:\n    b\n    |', 'elif ', 'if a:\n    b\nelif |'],
    ['try:\n    if a:\n        b\n        |', 'except ', 'try:\n    if a:\n        b\nexcept |'],
    [
      'if a:\n    while b:\n        c\n        |',
      'else:',
      'if a:\n    while b:\n        c\nelse:|',
    ],
    ['if a:\n    if b:\n        c\n    |', 'else:', 'if a:\n    if b:\n        c\n    else:|'],
    [
      'if a:\n    while b:\n        c\n    |',
      'else:',
      'if a:\n    while b:\n        c\n    else:|',
    ],
    [
      'match a:\n    case 1:\n        b\n        |',
      'case 2:',
      'match a:\n    case 1:\n        b\n    case 2:|',
    ],
    ['def f():\n    |', 'else:', 'def f():\n    else:|'],
  ])('in %j, aligns %j with its statement', (before, keys, after) => {
    expect(typeText(before, keys)).toBe(after);
  });
});

it('indents the selected lines except blank ones', () => {
  expect(applyOperation(indentLines, '|a\n\nb\n|c')).toBe('|    a\n\n    b\n|c');
});

it('keeps the caret on its character when indenting', () => {
  expect(applyOperation(indentLines, '  a|b')).toBe('    a|b');
});

it('outdents each selected line to its previous level', () => {
  expect(applyOperation(outdentLines, '      a|\nb\n    c|')).toBe('    a|\nb\nc|');
});
