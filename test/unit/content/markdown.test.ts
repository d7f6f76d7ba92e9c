import { parseInlineMarkdown, parseMarkdown } from '@/scripts/content/markdown';

describe('parseMarkdown', () => {
  it('joins the wrapped lines of a paragraph', () => {
    expect(parseMarkdown('One\ntwo')).toEqual([
      { kind: 'paragraph', spans: [{ text: 'One two' }] },
    ]);
  });

  it.each([
    ['- a\n- b', false],
    ['1. a\n\n2. b', true],
  ])('parses the list %j', (source, isOrdered) => {
    expect(parseMarkdown(source)).toEqual([
      { kind: 'list', isOrdered, items: [[{ text: 'a' }], [{ text: 'b' }]] },
    ]);
  });

  it('parses a block quote as a tip', () => {
    expect(parseMarkdown('> Try it')).toEqual([{ kind: 'tip', spans: [{ text: 'Try it' }] }]);
  });

  it('attaches an output fence to the python fence before it', () => {
    expect(parseMarkdown('```python\nprint(" 1")\n```\n\n```output\n 1\n```')).toEqual([
      { kind: 'code', code: 'print(" 1")', output: ' 1' },
    ]);
  });

  it('keeps an output fence separate when prose precedes it', () => {
    const blocks = parseMarkdown('```python\nx\n```\n\nThen:\n\n```output\n1\n```');
    expect(blocks.map((block) => block.kind)).toEqual(['code', 'paragraph', 'output']);
  });

  it.each([
    ['# Title', 'heading'],
    ['an *important* word', 'italics'],
    ['call __init__ first', 'dunder'],
    ['[docs](docs.html)', 'link'],
    ['![snake](snake.png)', 'image'],
    ['a | b\n-- | --\n1 | 2', 'table'],
    ['a\n\n    x = 1', 'indented code'],
    ['```js\nx\n```', 'fence language "js"'],
    ['- a\n  - b', 'exactly one paragraph'],
    ['> a\n>\n> b', 'exactly one paragraph'],
    ['42. That is the answer.', 'starts at 42'],
  ])('rejects %j', (source, message) => {
    expect(() => parseMarkdown(source)).toThrow(message);
  });
});

describe('parseInlineMarkdown', () => {
  it('parses bold and code spans', () => {
    expect(parseInlineMarkdown('A **key** in `__init__`')).toEqual([
      { text: 'A ' },
      { text: 'key', style: 'bold' },
      { text: ' in ' },
      { text: '__init__', style: 'code' },
    ]);
  });

  it.each(['2 * 3 * 4', "<class 'int'>", '"quoted" -- text...', '# comment', '1. one'])(
    'keeps %j literal',
    (text) => {
      expect(parseInlineMarkdown(text)).toEqual([{ text }]);
    },
  );
});
