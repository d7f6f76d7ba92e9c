import MarkdownIt, { type Token } from 'markdown-it';

import type { InlineSpan, MarkdownBlock } from '@/types/content';

import { parseDiagramSpec } from './diagram/diagram-schemas';

// The `reference` rule would silently drop a line such as `[0]: first`.
const parser = new MarkdownIt().disable('reference');

const FEATURE_NAMES: Record<string, string> = {
  code_block: 'indented code (use a fence)',
  em_open: 'italics (put a literal * or _ in backticks)',
  hardbreak: 'hard line break (a trailing backslash or two trailing spaces)',
  heading_open: 'heading',
  hr: 'horizontal rule',
  link_open: 'link',
  s_open: 'strikethrough',
  strong_open: '__bold__ (put a dunder name in backticks)',
  table_open: 'table',
};

function createUnsupportedError(token: Token): Error {
  return new Error(`Unsupported Markdown: ${FEATURE_NAMES[token.type] ?? token.type}`);
}

function convertInline(inlineToken: Token, lineSeparator = ' '): InlineSpan[] {
  const spans: InlineSpan[] = [];
  let isBold = false;

  function appendSpan(text: string, style: InlineSpan['style']): void {
    const previousSpan = spans.at(-1);
    if (previousSpan && previousSpan.style === style) previousSpan.text += text;
    else if (text !== '') spans.push(style ? { text, style } : { text });
  }

  for (const token of inlineToken.children ?? []) {
    const textStyle = isBold ? 'bold' : undefined;
    if (token.type === 'text') appendSpan(token.content, textStyle);
    else if (token.type === 'softbreak') appendSpan(lineSeparator, textStyle);
    else if (token.type === 'code_inline') appendSpan(token.content, 'code');
    else if (token.markup === '**') isBold = token.type === 'strong_open';
    else throw createUnsupportedError(token);
  }
  return spans;
}

interface TokenGroup {
  token: Token;
  /** The tokens between `token` and its closing token. */
  innerTokens: Token[];
}

/** Groups markdown-it's flat token stream by its outermost level. */
function groupTokens(tokens: Token[]): TokenGroup[] {
  const groups: TokenGroup[] = [];
  for (const token of tokens) {
    if (token.level !== tokens[0]?.level) groups.at(-1)?.innerTokens.push(token);
    else if (token.nesting !== -1) groups.push({ token, innerTokens: [] });
  }
  return groups;
}

function convertSingleParagraph({ innerTokens }: TokenGroup): InlineSpan[] {
  const [inlineToken, ...otherTokens] = innerTokens.filter((token) => token.tag !== 'p');
  if (inlineToken?.type !== 'inline' || otherTokens.length > 0) {
    throw new Error('Unsupported Markdown: a list item or tip must hold exactly one paragraph');
  }
  return convertInline(inlineToken);
}

function convertFence(token: Token): MarkdownBlock {
  const text = token.content.trimEnd();
  if (token.info === 'python') return { kind: 'code', code: text };
  if (token.info === 'output') return { kind: 'output', text };
  if (token.info === 'diagram') {
    // Validated here, so that a format error is reported with its field.
    parseDiagramSpec(text);
    return { kind: 'diagram', source: text };
  }
  throw new Error(
    `Unsupported Markdown: fence language "${token.info}" (use python, output or diagram)`,
  );
}

function convertBlock(group: TokenGroup): MarkdownBlock {
  const { token, innerTokens } = group;
  switch (token.type) {
    case 'paragraph_open':
      return { kind: 'paragraph', spans: convertSingleParagraph(group) };
    case 'blockquote_open':
      return { kind: 'tip', spans: convertSingleParagraph(group) };
    case 'bullet_list_open':
    case 'ordered_list_open':
      if (token.attrGet('start') !== null) {
        throw new Error(`Unsupported Markdown: list that starts at ${token.attrGet('start')}`);
      }
      return {
        kind: 'list',
        isOrdered: token.type === 'ordered_list_open',
        items: groupTokens(innerTokens).map(convertSingleParagraph),
      };
    case 'fence':
      return convertFence(token);
    default:
      throw createUnsupportedError(token);
  }
}

/** Throws if `source` uses Markdown that `MarkdownBlock` cannot represent. */
export function parseMarkdown(source: string): MarkdownBlock[] {
  const blocks: MarkdownBlock[] = [];
  for (const block of groupTokens(parser.parse(source, {})).map(convertBlock)) {
    const previous = blocks.at(-1);
    if (block.kind === 'output' && previous?.kind === 'code' && previous.output === undefined) {
      previous.output = block.text;
    } else {
      blocks.push(block);
    }
  }
  return blocks;
}

/** Parses bold and code spans only. Each line break in `source` becomes `lineSeparator`. */
export function parseInlineMarkdown(source: string, lineSeparator = ' '): InlineSpan[] {
  return parser
    .parseInline(source.trim(), {})
    .flatMap((token) => convertInline(token, lineSeparator));
}
