import { getStateAfterLineBreak, scanLine } from '@/domain/syntax/scan-line';
import type { LexerState, Token } from '@/domain/syntax/token';

import { getCaretContext } from './caret-context';
import { replaceRange, type EditorState } from './editor-state';
import { INDENT_WIDTH } from './indentation';

/**
 * Each rule is tried on the text from a character that Python rejects outside strings and comments.
 * A literal in typographic quotes gets straight delimiters and keeps its contents.
 */
const REPAIR_RULES: readonly (readonly [pattern: RegExp, replacement: string])[] = [
  [/^[“”„]{3}([^]*?)[“”"]{3}/, '"""$1"""'],
  [/^[‘’‚]{3}([^]*?)[‘’']{3}/, "'''$1'''"],
  [/^[“”„]((?:\\"|“[^“”"\n]*”(?=.*[”"])|[^“”"\n])*)[“”"]/, '"$1"'],
  [/^[‘’‚]((?:\\'|’(?=\w)|[^‘’'\n])*)[‘’']/, "'$1'"],
  [/^«([^»"\n]*)»/, '"$1"'],
  [/^[“”„]/, '"'],
  [/^[‘’‚]/, "'"],
  [/^[\u00a0\u2000-\u200a\u202f\u205f\u3000]/, ' '],
  [/^[\u00ad\u200b\u200c\u200e\u200f\u2060\ufeff]/, ''],
  [/^[\v\u0085\u2028\u2029]/, '\n'],
  [/^[\u2010-\u2014\u2212]/, '-'],
  [/^…/, '...'],
];

/** Where the text is pasted: the line's text before it, and the lexer state at that line's start. */
export interface PasteTarget {
  linePrefix: string;
  startState: LexerState;
}

const EMPTY_DOCUMENT: PasteTarget = { linePrefix: '', startState: null };

function expandTabs(indent: string): string {
  return indent.replace(/ *\t/g, (match) =>
    ' '.repeat(Math.ceil(match.length / INDENT_WIDTH) * INDENT_WIDTH),
  );
}

/** Returns `source`, whose first line contains `token`, with that token repaired, or null. */
function repairToken(source: string, token: Token): string | null {
  if (token.kind === 'whitespace' && token.start === 0 && token.text.includes('\t')) {
    return expandTabs(token.text) + source.slice(token.text.length);
  }
  if (token.kind !== 'invalid') return null;
  const suffix = source.slice(token.start);
  const rule = REPAIR_RULES.find(([pattern]) => pattern.test(suffix));
  return rule ? source.slice(0, token.start) + suffix.replace(rule[0], rule[1]) : null;
}

function repairFirstToken(source: string, tokens: Token[]): string | null {
  for (const token of tokens) {
    const repairedSource = repairToken(source, token);
    if (repairedSource !== null) return repairedSource;
  }
  return null;
}

/**
 * Undoes what web pages, word processors and Windows do to code. The contents of strings and
 * comments are kept, apart from line endings, which Python itself normalises.
 */
export function normalizePastedCode(pastedText: string, target = EMPTY_DOCUMENT): string {
  const normalizedLines: string[] = [];
  let source = target.linePrefix + pastedText.replace(/\r\n?/g, '\n');
  let startState = target.startState;

  for (;;) {
    const [line = ''] = source.split('\n', 1);
    const { tokens, state } = scanLine(line, startState);
    const pasteOffset = normalizedLines.length === 0 ? target.linePrefix.length : 0;
    const pastedTokens = tokens.filter((token) => token.start >= pasteOffset);
    const repairedSource = repairFirstToken(source, pastedTokens);
    if (repairedSource !== null) {
      // A repaired quote changes the meaning of the rest of the line, so it is scanned again.
      source = repairedSource;
      continue;
    }
    normalizedLines.push(line);
    if (line === source) return normalizedLines.join('\n').slice(target.linePrefix.length);
    source = source.slice(line.length + 1);
    startState = getStateAfterLineBreak(line, state);
  }
}

export function pasteText(state: EditorState, pastedText: string): EditorState {
  const { lines, lineIndex, linePrefix, region } = getCaretContext(state);
  // Lines that bring their own indentation replace the automatic one.
  const replacesIndent =
    region === 'code' && linePrefix.trim() === '' && /^[ \t\u00a0]+\S/.test(pastedText);
  const code = normalizePastedCode(pastedText, {
    linePrefix: replacesIndent ? '' : linePrefix,
    startState: lines[lineIndex]?.startState ?? null,
  });
  const start = state.selection.start - (replacesIndent ? linePrefix.length : 0);
  return replaceRange(state.text, { start, end: state.selection.end }, code);
}
