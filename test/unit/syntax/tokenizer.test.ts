import { getLineTokens, splitSourceLines } from '@/domain/syntax/source-lines';

import { assertProperty, codeArbitrary } from './code-arbitraries';

function getTexts(code, kind) {
  return splitSourceLines(code)
    .flatMap(getLineTokens)
    .filter((token) => token.kind === kind)
    .map((token) => token.text);
}

describe('strings', () => {
  it.each(['"a"', "'a'", '"a\\"b"', 'r"\\d"', "Rb'a'", 'u"a"', '"""a"b"""', '"# a"', '"{a}"'])(
    'reads %s as one string',
    (code) => expect(getTexts(`x = ${code} + y`, 'string')).toEqual([code]),
  );

  it('continues a triple-quoted string over lines', () => {
    expect(getTexts('"""a\nif\nb""" + c', 'string')).toEqual(['"""a', 'if', 'b"""']);
  });

  it('continues a string after a backslash', () => {
    expect(getTexts('"a\\\nb" + c', 'name')).toEqual(['c']);
  });

  it.each(['print("a', 'print(f"{', 'print(f"{1:'])(
    'ends the unfinished %s with its line',
    (line) => {
      expect(getTexts(`${line}\ntotal`, 'name')).toEqual(['total']);
    },
  );
});

describe('replacement fields', () => {
  it.each([
    ['f"a {b} c"', ['b']],
    ['t"a {b} c"', ['b']],
    ['f"{{a}} {b}"', ['b']],
    ['f"{a:{width}.2f} b"', ['a', 'width']],
    ['f"{a["key"]} b"', ['a']],
    ['f"{f"{a} b"} c"', ['a']],
    ['f"{a[b:c]}"', ['a', 'b', 'c']],
    ['f"{ {a: b} } c"', ['a', 'b']],
    ['f"\\N{DEGREE SIGN}{a}"', ['a']],
    ['rf"\\{a}"', ['a']],
    ['f"""{\na\n} b"""', ['a']],
  ])('finds the names in %j', (code, names) => expect(getTexts(code, 'name')).toEqual(names));
});

describe('other tokens', () => {
  it.each([
    '7',
    '1_000',
    '3.14',
    '3.',
    '.5',
    '1e-3',
    '2.5E10',
    '4j',
    '0xFF',
    '0o17',
    '0b1_0',
    '0x',
  ])('reads %s as one number', (code) =>
    expect(getTexts(`x1 = ${code}`, 'number')).toEqual([code]),
  );

  it('tells a decorator from matrix multiplication', () => {
    expect(getTexts('@functools.cache\na @b', 'decorator')).toEqual(['@functools.cache']);
  });

  it('tells a built-in from a method of the same name', () => {
    expect(getTexts('print(a.format())', 'builtin')).toEqual(['print']);
  });

  it('opens no string inside a comment', () => {
    expect(getTexts('# """\na', 'name')).toEqual(['a']);
  });

  it.each([
    ['match command:', ['match']],
    ['match comm', ['match']],
    ['    case [a, b]:', ['case']],
    ['    case -1:', ['case']],
    ['type Point = a', ['type']],
    ['match = 1', []],
    ['match.group()', []],
    ['match(a)', []],
    ['type(a)', []],
  ])('finds the soft keywords in %s', (code, keywords) => {
    expect(getTexts(code, 'keyword')).toEqual(keywords);
  });
});

describe('source lines', () => {
  it('covers every character with exactly one token', () => {
    assertProperty(codeArbitrary, (code) => {
      const texts = splitSourceLines(code).map((line) =>
        getLineTokens(line).reduce((text, token) => text.slice(0, token.start) + token.text, ''),
      );
      expect(texts.join('\n')).toBe(code);
    });
  });

  it('gives the same lines with and without the previous version', () => {
    assertProperty(codeArbitrary, codeArbitrary, codeArbitrary, (prefix, insertion, suffix) => {
      const code = prefix + insertion + suffix;
      expect(splitSourceLines(code, splitSourceLines(prefix + suffix))).toEqual(
        splitSourceLines(code),
      );
    });
  });

  it('reuses the lines above and below an edit', () => {
    const previousLines = splitSourceLines('a\nb\nc');
    const lines = splitSourceLines('a\nx\ny\nc', previousLines);
    expect(lines.map((line) => previousLines.indexOf(line))).toEqual([0, -1, -1, 2]);
  });
});
