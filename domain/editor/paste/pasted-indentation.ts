import { getBracketBalance } from '@/domain/editor/brackets';
import { getIndentWidth, INDENT_WIDTH } from '@/domain/editor/indentation';
import { COMPOUND_KEYWORDS } from '@/domain/syntax/python-names';
import { getLineTokens, splitSourceLines, type SourceLine } from '@/domain/syntax/source-lines';
import { isSignificantToken, type Token } from '@/domain/syntax/token';

export function isBlank(line: string): boolean {
  return line.trim() === '';
}

function getLeadingWhitespace(line: string): string {
  return line.slice(0, line.search(/\S|$/));
}

function expandLeadingTabs(line: string): string {
  return line.replace(/^[ \t]+/, (indent) =>
    indent.replace(/ *\t/gy, (match) =>
      ' '.repeat(Math.ceil(match.length / INDENT_WIDTH) * INDENT_WIDTH),
    ),
  );
}

/** Returns the indentation of `line` in columns, whether it is spaces of any kind or tabs. */
export function measureIndent(line: string): number {
  return expandLeadingTabs(getLeadingWhitespace(line).replace(/[^\t]/g, ' ')).length;
}

/** Removes the whitespace that starts every line, including the lines inside strings. */
export function removeCommonMargin(lines: string[]): string[] {
  const marginLength = lines
    .filter((line) => !isBlank(line))
    .reduce((minimum, line) => Math.min(minimum, getLeadingWhitespace(line).length), Infinity);
  return lines.map((line) => line.slice(marginLength));
}

function isCodeLine({ text, startState }: SourceLine): boolean {
  return !startState && /^\s*[^\s#]/.test(text);
}

/** Also true for a header that lacks its colon. */
function isBlockHeader(tokens: Token[]): boolean {
  if (tokens[tokens.length - 1]?.text === ':') return true;
  let balance = 0;
  for (const token of tokens) {
    if (token.text === ':' && balance === 0) return false;
    balance += getBracketBalance([token]);
  }
  return COMPOUND_KEYWORDS.includes(tokens[0]?.text ?? '');
}

/** Returns the indentation that the second statement implies for the first, if there is one. */
function inferFirstIndentWidth(lines: SourceLine[]): number | undefined {
  let balance = 0;
  let lastText: string | undefined;
  const lineTokens: Token[][] = [];
  for (const line of lines) {
    if (lastText && lastText !== '\\' && balance <= 0 && isCodeLine(line)) {
      return Math.max(
        0,
        measureIndent(line.text) - (isBlockHeader(lineTokens.flat()) ? INDENT_WIDTH : 0),
      );
    }
    const tokens = getLineTokens(line).filter(isSignificantToken);
    lineTokens.push(tokens);
    balance += getBracketBalance(tokens);
    lastText = tokens[tokens.length - 1]?.text ?? lastText;
  }
  return undefined;
}

/**
 * Shifts `code` so that its outermost lines have `indentWidth`, for a line that already has that
 * indentation. Lines inside strings are kept.
 */
export function shiftIndentation(code: string, indentWidth: number): string {
  const lines = splitSourceLines(code);
  // A selection usually starts at the first word, which leaves that line's indentation behind.
  const isFirstIndentLost = /^\S/.test(code);
  const sourceWidth = lines
    .slice(isFirstIndentLost ? 1 : 0)
    .filter(isCodeLine)
    .reduce(
      (minimum, line) => Math.min(minimum, measureIndent(line.text)),
      isFirstIndentLost ? (inferFirstIndentWidth(lines) ?? indentWidth) : Infinity,
    );

  return lines
    .map(({ text, startState }, index) => {
      if (startState) return text;
      // The text after the caret continues the last line, so that line is indented even if blank.
      if (isBlank(text) && index < lines.length - 1) return '';
      const line = expandLeadingTabs(text);
      const width = getIndentWidth(line);
      const relativeWidth = Math.max(0, width - sourceWidth);
      return ' '.repeat(relativeWidth + (index === 0 ? 0 : indentWidth)) + line.slice(width);
    })
    .join('\n');
}
