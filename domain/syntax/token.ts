export type TokenKind =
  | 'keyword'
  | 'builtin'
  | 'name'
  | 'decorator'
  | 'number'
  | 'string'
  | 'fieldDelimiter'
  | 'comment'
  | 'operator'
  | 'whitespace'
  | 'invalid';

export interface Token {
  kind: TokenKind;
  text: string;
  /** Offset in the line, in UTF-16 code units. */
  start: number;
}

/** One level of nesting in a string literal. Only f- and t-strings nest beyond `string`. */
export interface StringScope {
  kind: 'string' | 'field' | 'fieldBracket' | 'formatSpec';
  /** The delimiter that closes the literal: one or three quote characters. */
  quote: string;
  isRaw: boolean;
  isInterpolated: boolean;
  parent: LexerState;
}

/** `null` outside every string literal. */
export type LexerState = StringScope | null;

export function isSignificantToken(token: Token): boolean {
  return token.kind !== 'whitespace' && token.kind !== 'comment';
}

export function isInStringText(state: LexerState): boolean {
  return state?.kind === 'string' || state?.kind === 'formatSpec';
}
