import { BUILTINS, KEYWORDS, LETTER_RANGES } from './python-names';
import {
  isInStringText,
  type LexerState,
  type StringScope,
  type Token,
  type TokenKind,
} from './token';

const WHITESPACE = /[ \t\f]+/y;
const STRING_START = /(?:[bft]r|r[bft]|[rbuft])?(?:"""|'''|"|')/iy;
const NAME = new RegExp(`[${LETTER_RANGES}][${LETTER_RANGES}\\d]*`, 'y');
const DECORATOR = new RegExp(`@[${LETTER_RANGES}\\d.]*`, 'y');
const NUMBER =
  /0x[\da-f_]*|0o[0-7_]*|0b[01_]*|(?:\d[\d_]*\.?[\d_]*|\.\d[\d_]*)(?:e[+-]?\d[\d_]*)?j?/iy;
const OPERATOR = /[()[\]{},;~]|->|\.\.\.|\.|(?:\*\*|\/\/|<<|>>|[-+*/%@&|^<>=!:])=?|\\$/y;
const NAMED_ESCAPE = /\\N\{[\w -]*\}/y;

const MATCH_OPERAND =
  /^\s+(?!(?:in|is|if|and|or|not in)\b)[\w"'{]|^\s*[([*-][^=].*:\s*(?:#.*)?$|^\s+[([].*[)\]]:/;

/** What must follow a soft keyword at the start of a line for it to be a keyword. */
const SOFT_KEYWORD_OPERANDS = new Map([
  ['match', MATCH_OPERAND],
  ['case', MATCH_OPERAND],
  ['type', /^\s+(?!in\b)\w+\s*[=[]/],
]);

interface Lexeme {
  kind: TokenKind;
  text: string;
  nextState: LexerState;
}

function matchAt(pattern: RegExp, line: string, offset: number): string {
  pattern.lastIndex = offset;
  return pattern.exec(line)?.[0] ?? '';
}

function isFirstOnLine(line: string, offset: number): boolean {
  return line.search(/\S/) === offset;
}

function classifyName(name: string, line: string, offset: number): TokenKind {
  if (KEYWORDS.has(name)) return 'keyword';
  const operand = SOFT_KEYWORD_OPERANDS.get(name);
  if (operand && isFirstOnLine(line, offset) && operand.test(line.slice(offset + name.length))) {
    return 'keyword';
  }
  return BUILTINS.has(name) && line[offset - 1] !== '.' ? 'builtin' : 'name';
}

function openString(opener: string, parent: LexerState): StringScope {
  return {
    kind: 'string',
    quote: opener.replace(/\w/g, ''),
    isRaw: /r/i.test(opener),
    isInterpolated: /[ft]/i.test(opener),
    parent,
  };
}

/** Scans the characters that change the nesting inside a replacement field. */
function scanFieldPunctuation(text: string, scope: StringScope): Lexeme | null {
  if ('([{'.includes(text)) {
    return { kind: 'operator', text, nextState: { ...scope, kind: 'fieldBracket', parent: scope } };
  }
  if (scope.kind === 'fieldBracket') {
    return ')]}'.includes(text) ? { kind: 'operator', text, nextState: scope.parent } : null;
  }
  if (text === ':') {
    return { kind: 'fieldDelimiter', text, nextState: { ...scope, kind: 'formatSpec' } };
  }
  return text === '}' ? { kind: 'fieldDelimiter', text, nextState: scope.parent } : null;
}

function scanCode(line: string, offset: number, state: LexerState): Lexeme {
  const character = line.charAt(offset);
  const punctuation = state && scanFieldPunctuation(character, state);
  if (punctuation) return punctuation;
  if (character === '#') return { kind: 'comment', text: line.slice(offset), nextState: state };
  if (character === '@' && isFirstOnLine(line, offset)) {
    return { kind: 'decorator', text: matchAt(DECORATOR, line, offset), nextState: state };
  }

  const whitespace = matchAt(WHITESPACE, line, offset);
  if (whitespace) return { kind: 'whitespace', text: whitespace, nextState: state };
  const opener = matchAt(STRING_START, line, offset);
  if (opener) return { kind: 'string', text: opener, nextState: openString(opener, state) };
  const name = matchAt(NAME, line, offset);
  if (name) return { kind: classifyName(name, line, offset), text: name, nextState: state };
  const number = matchAt(NUMBER, line, offset);
  if (number) return { kind: 'number', text: number, nextState: state };
  const operator = matchAt(OPERATOR, line, offset);
  if (operator) return { kind: 'operator', text: operator, nextState: state };

  const [codePoint = character] = Array.from(line.slice(offset, offset + 2));
  return { kind: 'invalid', text: codePoint, nextState: state };
}

function measureEscape(line: string, offset: number, scope: StringScope): number {
  const namedEscape = scope.isRaw ? '' : matchAt(NAMED_ESCAPE, line, offset);
  if (namedEscape) return namedEscape.length;
  const isBeforeBrace = line[offset + 1] === '{' || line[offset + 1] === '}';
  return scope.isInterpolated && isBeforeBrace ? 1 : 2;
}

function closeString(scope: StringScope): LexerState {
  return scope.kind === 'string' || !scope.parent ? scope.parent : closeString(scope.parent);
}

function scanStringText(line: string, offset: number, scope: StringScope): Lexeme {
  let end = offset;
  while (end < line.length) {
    const character = line[end];
    if (character === scope.quote[0] && line.startsWith(scope.quote, end)) {
      const text = line.slice(offset, end + scope.quote.length);
      return { kind: 'string', text, nextState: closeString(scope) };
    }
    if (character === '\\') end += measureEscape(line, end, scope);
    else if (character === '{' && scope.kind === 'string' && line[end + 1] === '{') end += 2;
    else if (character === '{' && scope.isInterpolated) break;
    else if (character === '}' && scope.kind === 'formatSpec') break;
    else end += 1;
  }

  if (end > offset) return { kind: 'string', text: line.slice(offset, end), nextState: scope };
  return line[offset] === '{'
    ? { kind: 'fieldDelimiter', text: '{', nextState: { ...scope, kind: 'field', parent: scope } }
    : { kind: 'fieldDelimiter', text: '}', nextState: scope.parent };
}

/** Scans the one token, or part of a string, that starts at `offset`. */
export function scanLexeme(line: string, offset: number, state: LexerState): Lexeme {
  return state && isInStringText(state)
    ? scanStringText(line, offset, state)
    : scanCode(line, offset, state);
}

/**
 * Splits `line`, or the start of a line, into tokens that cover every character.
 * The returned `state` is the one after the last character, before any line break.
 */
export function scanLine(
  line: string,
  startState: LexerState,
): { tokens: Token[]; state: LexerState } {
  const tokens: Token[] = [];
  let state = startState;
  let offset = 0;
  while (offset < line.length) {
    const { kind, text, nextState } = scanLexeme(line, offset, state);
    const previousToken = tokens[tokens.length - 1];
    if (kind === 'string' && previousToken?.kind === 'string') previousToken.text += text;
    else tokens.push({ kind, text, start: offset });
    offset += text.length;
    state = nextState;
  }
  return { tokens, state };
}

/**
 * Ends unfinished single-quoted strings at the line break, so that they colour one line only.
 * The code in a replacement field can span lines.
 */
export function getStateAfterLineBreak(line: string, state: LexerState): LexerState {
  const isInOneLineString = isInStringText(state) && state?.quote.length === 1;
  if (!isInOneLineString || line.endsWith('\\')) return state;
  let nextState: LexerState = state;
  for (let scope: LexerState = state; scope; scope = scope.parent) {
    if (scope.quote.length === 1) nextState = scope.parent;
  }
  return nextState;
}
