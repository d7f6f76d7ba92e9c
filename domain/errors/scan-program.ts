import { getLineTokens, splitSourceLines } from '@/domain/syntax/source-lines';
import { isSignificantToken, type Token, type TokenKind } from '@/domain/syntax/token';

/** Bounds the input of every rule's regular expression. */
export const MAX_TEXT_LENGTH = 300;

const MASK_OFFSET = 0xe000;

/** A significant token. A whole f-string is one token, and built-ins have the kind `name`. */
export interface ProgramToken {
  kind: TokenKind;
  /** Masked. */
  text: string;
  lineNumber: number;
  start: number;
  end: number;
  /** The innermost bracket that is open before this token. */
  opener: ProgramToken | null;
  /** Null for the first token of a statement. */
  previous: ProgramToken | null;
}

export interface ScannedProgram {
  /** Masked and without comments. */
  lines: string[];
  tokens: ProgramToken[];
}

/** Maps ASCII to private-use characters, so that patterns for code never match string contents. */
function maskText(text: string): string {
  return text.replace(/[ -~]/g, (match) => String.fromCharCode(match.charCodeAt(0) + MASK_OFFSET));
}

export function unmaskText(text: string): string {
  return text.replace(/[\ue020-\ue07e]/g, (match) =>
    String.fromCharCode(match.charCodeAt(0) - MASK_OFFSET),
  );
}

/** Masks a string token except for its prefix and its first and last quote. */
function maskString(text: string, isContinuation: boolean, nextToken?: Token): string {
  const start = isContinuation ? 0 : text.search(/["']/) + 1;
  const isBeforeField = nextToken?.kind === 'fieldDelimiter' && nextToken.text === '{';
  const quotes = isContinuation ? `"'` : text.charAt(start - 1);
  const isClosed = !isBeforeField && text.length > start && quotes.includes(text.slice(-1));
  const end = isClosed ? text.length - 1 : text.length;
  return text.slice(0, start) + maskText(text.slice(start, end)) + text.slice(end);
}

export function getOpenerAfter(token: ProgramToken | undefined): ProgramToken | null {
  if (token?.kind !== 'operator') return token?.opener ?? null;
  if ('([{'.includes(token.text)) return token;
  return ')]}'.includes(token.text) ? (token.opener?.opener ?? null) : token.opener;
}

function createToken(token: Token, lineNumber: number, lastToken?: ProgramToken): ProgramToken {
  const opener = getOpenerAfter(lastToken);
  const isSameStatement =
    opener || lastToken?.lineNumber === lineNumber || lastToken?.text === '\\';
  return {
    kind: token.kind === 'builtin' ? 'name' : token.kind,
    text: token.text,
    lineNumber,
    start: token.start,
    end: token.start + token.text.length,
    opener,
    previous: isSameStatement && lastToken ? lastToken : null,
  };
}

export function scanProgram(code: string): ScannedProgram {
  const tokens: ProgramToken[] = [];
  let fieldDepth = 0;

  const lines = splitSourceLines(code).map((sourceLine, lineIndex) => {
    let maskedLine = '';
    let isInString = sourceLine.startState !== null;
    if (!isInString) fieldDepth = 0;

    getLineTokens(sourceLine).forEach((token, index, lineTokens) => {
      const text =
        token.kind === 'string'
          ? maskString(token.text, isInString && fieldDepth === 0, lineTokens[index + 1])
          : token.text;
      if (token.kind !== 'comment') maskedLine += text;

      const lastToken = tokens[tokens.length - 1];
      const isDelimiter = token.kind === 'fieldDelimiter';
      if (lastToken && (isInString || isDelimiter)) {
        lastToken.text += text;
        lastToken.lineNumber = lineIndex + 1;
        lastToken.end = token.start + text.length;
      } else if (isSignificantToken(token)) {
        tokens.push(createToken({ ...token, text }, lineIndex + 1, lastToken));
      }
      if (isDelimiter && text !== ':') fieldDepth += text === '{' ? 1 : -1;
      isInString = isDelimiter || fieldDepth > 0;
    });
    return maskedLine.slice(0, MAX_TEXT_LENGTH).trimEnd();
  });
  return { lines, tokens };
}

/** True for a name or a literal. */
export function isOperand(token: ProgramToken | null | undefined): boolean {
  return (
    /^(?:name|number|string)$/.test(token?.kind ?? '') ||
    /^(?:True|False|None)$/.test(token?.text ?? '')
  );
}

export function isOperandEnd(token: ProgramToken | null | undefined): boolean {
  return isOperand(token) || /^[)\]}]$/.test(token?.text ?? '');
}
