import { scanLine } from '@/domain/syntax/scan-line';
import { splitSourceLines, type SourceLine } from '@/domain/syntax/source-lines';
import {
  isInStringText,
  isSignificantToken,
  type LexerState,
  type Token,
} from '@/domain/syntax/token';

import type { EditorState } from './editor-state';

/** The syntax around the start of the selection. */
export interface CaretContext {
  lines: readonly SourceLine[];
  lineIndex: number;
  /** The line's text before the selection. */
  linePrefix: string;
  /** The line's text from the start of the selection. */
  lineSuffix: string;
  /** The tokens of `linePrefix`, without whitespace and comments. */
  tokens: Token[];
  lexerState: LexerState;
  region: 'code' | 'string' | 'comment';
}

let cachedText = '';
let cachedLines = splitSourceLines(cachedText);

/** Memoised on the last `text`, from which the next one usually differs by one keystroke. */
export function getSourceLines(text: string): readonly SourceLine[] {
  if (text !== cachedText) {
    cachedLines = splitSourceLines(text, cachedLines);
    cachedText = text;
  }
  return cachedLines;
}

export function getCaretContext({ text, selection }: EditorState): CaretContext {
  const lines = getSourceLines(text);
  let offsetInLine = selection.start;
  const lineIndex = lines.findIndex((line) => {
    if (offsetInLine <= line.text.length) return true;
    offsetInLine -= line.text.length + 1;
    return false;
  });
  const line = lines[lineIndex];
  if (!line) {
    throw new RangeError(`selection.start ${selection.start} exceeds text.length ${text.length}`);
  }

  const linePrefix = line.text.slice(0, offsetInLine);
  const { tokens, state } = scanLine(linePrefix, line.startState);
  const codeRegion = tokens[tokens.length - 1]?.kind === 'comment' ? 'comment' : 'code';
  return {
    lines,
    lineIndex,
    linePrefix,
    lineSuffix: line.text.slice(offsetInLine),
    tokens: tokens.filter(isSignificantToken),
    lexerState: state,
    region: isInStringText(state) ? 'string' : codeRegion,
  };
}
