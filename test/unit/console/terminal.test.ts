import * as fc from 'fast-check';

import { getConsoleText, Terminal } from '@/domain/console/terminal';

const createChunks = (...texts) => texts.map((text) => ({ stream: 'stdout' as const, text }));
const writeRows = (...texts) => new Terminal().write(createChunks(...texts));
const getText = (...texts) => getConsoleText(createChunks(...texts));
const getLastStyle = (text) => writeRows(text).at(-1).segments.at(-1).style;
const listRowTexts = (rows) => rows.map((row) => row.segments.map(({ text }) => text).join(''));

describe('plain text', () => {
  it('joins chunks into lines and keeps empty lines', () => {
    expect(listRowTexts(writeRows('a', 'b\n\nc', '\n'))).toEqual(['ab', '', 'c']);
  });

  it('keeps one segment per stream within a row', () => {
    const [row] = new Terminal().write([
      ...createChunks('a', 'b'),
      { stream: 'stderr', text: 'c' },
    ]);
    expect(row.segments).toEqual([
      { text: 'ab', style: { stream: 'stdout' } },
      { text: 'c', style: { stream: 'stderr' } },
    ]);
  });

  it('continues a long line on further rows', () => {
    const rowTexts = listRowTexts(writeRows('x'.repeat(2_500)));
    expect(rowTexts.map((text) => text.length)).toEqual([1_000, 1_000, 500]);
  });

  it('reports a long line as one line of console text', () => {
    expect(getText('x'.repeat(2_500))).toBe('x'.repeat(2_500));
  });

  it('does not split an emoji between rows', () => {
    expect(listRowTexts(writeRows(`x${'🐍'.repeat(501)}`))[1]).toBe('🐍');
  });

  it('adds no empty row for a line break that follows a full row', () => {
    expect(writeRows('x'.repeat(1_000), '\n', 'y')).toHaveLength(2);
  });

  it('reuses the rows that a write leaves unchanged', () => {
    const terminal = new Terminal();
    const [firstRow] = terminal.write(createChunks('a\nb'));
    expect(terminal.write(createChunks('c'))[0]).toBe(firstRow);
  });

  it('never modifies rows that it has returned', () => {
    const terminal = new Terminal();
    const rows = terminal.write(createChunks('a\nb'));
    terminal.write(createChunks('c\x1b[Hx'));
    expect(listRowTexts(rows)).toEqual(['a', 'b']);
  });
});

it.each([
  ['a carriage return', '\rStarting in 3\rStarting in 2', 'Starting in 2'],
  ['a shorter text after a carriage return', 'Loading\rDone', 'Doneing'],
  ['a Windows line break', 'a\r\nb\r\n', 'a\nb'],
  ['backspaces', 'cart\b\bke', 'cake'],
  ['a backspace at the start of a line', 'a\n\bb', 'a\nb'],
  ['tabs', 'a\tb\nlonger\tc\n12345678\td', 'a       b\nlonger  c\n12345678        d'],
  ['a tab after double-width text', '日本\tx', '日本    x'],
  ['a tab after a combining accent', 'e\u0301\tx', 'e\u0301       x'],
  ['a tab after a narrow symbol', '✓\tx', '✓       x'],
  ['a tab after separate emoji', '🐍a👍🏽b\tx', '🐍a👍🏽b  x'],
  ['a letter over the gap of a tab', 'a\tb\rxy', 'xy      b'],
  ['an emoji over two letters', 'abc\r🐍', '🐍c'],
  ['a letter over the left half of an emoji', '🐍c\ra', 'a c'],
  ['a letter over the right half of an emoji', '👍🏽\ba', ' a'],
  ['erase to the end of the line', 'Loading\rDone\x1b[K', 'Done'],
  ['erase to the start of the line', 'abcd\b\b\x1b[1K', '   d'],
  ['erase the line', 'Loading\x1b[2K\rOK', 'OK'],
  ['cursor up', 'a\nb\n\x1b[2Ax', 'x\nb'],
  ['cursor down', 'a\x1b[2Bb', 'a\n\n b'],
  ['cursor forward and back', 'a\x1b[3Cb\x1b[2Dc', 'a  cb'],
  ['next line and previous line', 'ab\x1b[Ec\x1b[Fd', 'db\nc'],
  ['an absolute column', 'abc\x1b[2Gx', 'axc'],
  ['an absolute row', 'a\x1b[2db', 'a\n b'],
  ['an absolute position', '\x1b[2;3Hx', '\n  x'],
  ['a redraw from home', 'ab\ncd\n\x1b[Hx', 'xb\ncd'],
  ['a saved cursor', 'a\x1b[sbc\nd\x1b[ux', 'axc\nd'],
  ["DEC's saved cursor", 'a\x1b7bc\x1b8x', 'axc'],
  ['erase below', 'ab\ncd\nef\x1b[2;2H\x1b[J', 'ab\nc'],
  ['erase above', 'ab\ncd\nef\x1b[2;1H\x1b[1J', '\n d\nef'],
  ['clear, then home', 'old\n\x1b[2J\x1b[Hnew', 'new'],
  ['the clear command', 'old\n\x1b[H\x1b[2J\x1b[3Jnew', 'new'],
  ['home, then erase below', 'old\nold\n\x1b[H\x1b[Jnew', 'new'],
  ['home, then erase below, after 150 lines', `${'old\n'.repeat(150)}\x1b[H\x1b[Jnew`, 'new'],
  ['a full reset', 'old\n\x1bcnew', 'new'],
])('interprets %s', (_name, output, expectedText) => {
  expect(getText(output)).toBe(expectedText);
});

it.each([
  ['a bell and a null', '\x07\x00'],
  ['a hidden cursor', '\x1b[?25l'],
  ['a window title', '\x1b]0;Game\x07'],
  ['a hyperlink', '\x1b]8;;address\x1b\\'],
  ['a character set', '\x1b(B'],
  ['an unassigned command', '\x1b[5z'],
  ['a private sequence that ends like a known one', '\x1b[?2J'],
  ['the C1 characters of wrongly decoded text', '\x80\x9d'],
])('shows nothing for %s', (_name, sequence) => {
  expect(getText(`a${sequence}b`)).toBe('ab');
});

it.each([
  ['32', { foreground: '#52D273' }],
  ['91', { foreground: '#FFAEA4' }],
  ['44', { background: '#6FA4FF' }],
  ['107', { background: '#FFFFFF' }],
  ['38;5;2', { foreground: '#52D273' }],
  ['38;5;208', { foreground: '#FF8700' }],
  ['48;5;244', { background: '#808080' }],
  ['38;2;1;2;999;1', { foreground: '#0102FF', isBold: true }],
  ['38:2::1:2:3', { foreground: '#010203' }],
  ['58;5;1', {}],
  ['4;7;9', { isUnderlined: true, isInverse: true, isStruckThrough: true }],
  ['31;42;39', { background: '#52D273' }],
  ['1;31;0', {}],
  ['1;31m\x1b[', {}],
])('applies the graphic rendition %j', (parameters, expectedStyle) => {
  expect(getLastStyle(`\x1b[${parameters}mx`)).toEqual({ stream: 'stdout', ...expectedStyle });
});

it('keeps a colour on the following lines', () => {
  expect(getLastStyle('\x1b[32ma\nb').foreground).toBe('#52D273');
});

describe('bounds', () => {
  it('stops a move of a billion rows at row 100', () => {
    expect(writeRows('\x1b[1000000000B'.repeat(3), 'x')).toHaveLength(100);
  });

  it('stops a move of a billion columns at column 200', () => {
    expect(getText('\x1b[1000000000Cx')).toHaveLength(200);
  });

  it('keeps the cursor out of the scrollback', () => {
    expect(listRowTexts(writeRows('a\n'.repeat(149), '\x1b[Hx')).indexOf('x')).toBe(50);
  });

  it('shows the text that follows a very long sequence', () => {
    expect(getText('\x1b]0;', 'x'.repeat(5_000), 'x'.repeat(5_000), '\x07ok')).toBe('ok');
  });
});

describe('split writes', () => {
  it('applies a sequence that arrives one character at a time', () => {
    expect(writeRows(...'\x1b[32mOK')[0].segments).toEqual([
      { text: 'OK', style: { stream: 'stdout', foreground: '#52D273' } },
    ]);
  });

  it('gives the same rows wherever the output is split', () => {
    const fragments = fc.constantFrom(
      ...'ab🐍\n\r\b\t\x07\x1b[](\\;?1278mAHJKP',
      '\x1b[',
      '\x1b[3',
    );
    fc.assert(
      fc.property(fc.array(fragments, { maxLength: 40, size: 'max' }), (texts) => {
        const terminal = new Terminal();
        texts.forEach((text) => terminal.write(createChunks(text)));
        expect(terminal.write([])).toEqual(writeRows(texts.join('')));
      }),
      { numRuns: 5_000, seed: 1 },
    );
  });
});
