import { createEditorState } from '@/domain/editor/editor-state';
import { pasteText } from '@/domain/editor/paste/paste-text';

import { loadContentPrograms, loadStandardModule } from './program-corpus';
import { typeProgram } from './type-program';

function pasteProgram(code) {
  return pasteText(createEditorState('', 0), code).text;
}

function prefixLines(code, getPrefix) {
  return code
    .split('\n')
    .map((line, index) => getPrefix(index + 1) + line)
    .join('\n');
}

describe('the programs in content/', () => {
  const programs = loadContentPrograms();

  it('are found', () => expect(programs.length).toBeGreaterThan(2_000));

  it('come out as typed', () => {
    expect(programs.filter((code) => typeProgram(code) !== code)).toEqual([]);
  });
});

describe.each(['json/tool.py', 'tomllib/_re.py', 'reprlib.py', 'fnmatch.py'])(
  "the standard library's %s",
  (fileName) => {
    const code = loadStandardModule(fileName);

    it('comes out as typed', () => expect(typeProgram(code)).toBe(code));

    it.each([
      ['unchanged', code],
      ['in a Markdown fence', `\`\`\`python\n${code}\n\`\`\``],
      ['uniformly indented', prefixLines(code, () => '    ')],
      ['with line numbers', prefixLines(code, (lineNumber) => `${lineNumber} `)],
    ])('is recovered when it is pasted %s', (_title, pastedText) => {
      expect(pasteProgram(pastedText)).toBe(code);
    });
  },
);

it.each([
  'd = {\n    "a": 1,\n    "b": 2\n}',
  'd = {\n    "a": [\n        1]}',
  'f(g([\n    1,\n\n]))',
  'total = (1 +\n    2)',
  'x = [n\n    for n in y]',
  'print("a"\n    "b")',
  'print("a\\\nb")',
  'print(f"{a\n    + b}")',
  'print(f"{\n    a\n}")',
  'a = [  # (first\n    1,  # ]\n]',
  'print("«Bonjour\u00a0!»", "“hi”", "it’s", \'„a“\')  # ‘b’',
  'print("a\tb")',
  'f"{g({},\n    a)} b"',
  '{""f"""{a}""" }',
  'match a:\n    case 1:\n        match b:\n            case 2:\n                case = 3',
  'if a:\n    async for b in c:\n        d\n    else:\n        e',
])('%j comes out as typed', (code) => expect(typeProgram(code)).toBe(code));
