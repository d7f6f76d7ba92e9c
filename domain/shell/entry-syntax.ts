import findLast from 'lodash/findLast';

import { findOpenerLine, getBracketBalance } from '@/domain/editor/brackets';
import { getCaretContext } from '@/domain/editor/caret-context';
import type { EditorState } from '@/domain/editor/editor-state';
import { isBlank, removeCommonMargin } from '@/domain/editor/paste/pasted-indentation';
import { COMPOUND_KEYWORDS } from '@/domain/syntax/python-names';
import { getLineTokens, type SourceLine } from '@/domain/syntax/source-lines';
import { isSignificantToken, type Token } from '@/domain/syntax/token';

const TYPED_PROMPT = /^\s*>>> ?/;

export function getPrompt(lineIndex: number): string {
  return lineIndex === 0 ? '>>> ' : '... ';
}

/** Removes what Python would reject around an entry: a typed prompt, a margin and blank lines. */
export function normalizeEntry(text: string): string {
  const lines = text
    .replace(TYPED_PROMPT, '')
    .replace(/^\s*\n/, '')
    .trimEnd()
    .split('\n');
  return removeCommonMargin(lines).join('\n');
}

interface LogicalLine {
  isIndented: boolean;
  tokens: Token[];
}

/** Joins the lines that continue a bracket or a string. Lines without code are omitted. */
function listLogicalLines(lines: readonly SourceLine[]): LogicalLine[] {
  const logicalLines: LogicalLine[] = [];
  let bracketBalance = 0;
  for (const line of lines) {
    const tokens = getLineTokens(line).filter(isSignificantToken);
    if (bracketBalance > 0 || line.startState) {
      logicalLines[logicalLines.length - 1]?.tokens.push(...tokens);
    } else if (tokens.length > 0) {
      logicalLines.push({ isIndented: line.text.startsWith(' '), tokens });
    }
    bracketBalance += getBracketBalance(tokens);
  }
  return logicalLines;
}

function opensBlock({ tokens }: LogicalLine): boolean {
  const texts = tokens.map(({ text }) => text);
  const [firstText = ''] = texts;
  return (
    firstText.startsWith('@') ||
    texts[texts.length - 1] === ':' ||
    (COMPOUND_KEYWORDS.includes(firstText) && texts.includes(':'))
  );
}

/**
 * True when Return at the caret runs the entry, and false when it adds a line. As in Python's own
 * shell, a blank line ends a block.
 */
export function isEntryComplete(state: EditorState): boolean {
  const context = getCaretContext(state);
  const { lines, lineIndex, tokens, region } = context;
  const lastLine = lines[lines.length - 1];
  const isInTripleQuotes = [context.lexerState, lastLine?.endState].some(
    (lexerState) => lexerState?.quote.length === 3,
  );
  if (!lastLine || lineIndex < lines.length - 1 || isInTripleQuotes) return false;
  if (isBlank(lastLine.text)) return true;
  if (lastLine.text.endsWith('\\')) return false;
  // The editor closes a bracket as it is opened, so only a comma shows that more items follow.
  const isAfterComma = region === 'code' && tokens[tokens.length - 1]?.text === ',';
  if (isAfterComma && findOpenerLine(context)) return false;

  const logicalLines = listLogicalLines(lines);
  const statement = findLast(logicalLines, ({ isIndented }) => !isIndented) ?? logicalLines[0];
  return !statement || (getBracketBalance(statement.tokens) <= 0 && !opensBlock(statement));
}
