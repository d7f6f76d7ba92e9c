import type { CaretContext } from '@/domain/editor/caret-context';
import { getLineTokens, memoizeByLine, type SourceLine } from '@/domain/syntax/source-lines';
import { isSignificantToken, type Token } from '@/domain/syntax/token';

import type { ValueType } from './members';

/** Bounds the work of one keystroke in a long document. */
const LINE_COUNT_ABOVE = 60;
const LINE_COUNT_BELOW = 30;
const MAX_DEFINITION_COUNT = 8;
const MAX_EXPRESSION_TOKEN_COUNT = 50;

const TOP_LEVEL_DEFINITION = /^(?:def|class) ([^\s(:]+)|^([^\s(.[]+) =/;

export type NameRole = 'variable' | 'function' | 'module' | 'attribute' | 'method';

export interface NameOccurrence {
  name: string;
  role: NameRole;
  /** Set on an assignment whose value shows its type. */
  valueType?: ValueType;
}

/** Tested in order on the assigned expression, written without spaces. */
const VALUE_PATTERNS: readonly (readonly [RegExp, ValueType])[] = [
  [/^\[|^(?:list|sorted)\(|\.(?:split|splitlines|readlines)\([^()]*\)$/, 'list'],
  [/^\{(?:\}|.*:|$)|^(?:dict|Counter|defaultdict)\(/, 'dict'],
  [/^\{|^set\(/, 'set'],
  [/^-?\d|^(?:int|float|len|sum|round)\(/, 'number'],
  [/^f?["']|^(?:input|str)\(|\.(?:strip|lower|upper|read)\(\)$/, 'str'],
  [/^open\(/, 'io.TextIOWrapper'],
  [/^(?:\w+\.)?(?:Turtle|Pen)\(/, 'turtle'],
  [/^(?:\w+\.)?Screen\(/, 'turtle.TurtleScreen'],
  [/^[A-Z]\w*\(/, 'instance'],
];

function getRole(tokens: readonly Token[], index: number): NameRole {
  const previousText = tokens[index - 1]?.text;
  const isCalled = tokens[index + 1]?.text === '(';
  if (previousText === '.') return isCalled ? 'method' : 'attribute';
  if (previousText === 'def' && tokens[index + 2]?.text === 'self') return 'method';
  if (tokens[0]?.text === 'import' || previousText === 'from') return 'module';
  return isCalled || previousText === 'class' ? 'function' : 'variable';
}

function inferValueType(tokens: readonly Token[], index: number): ValueType | undefined {
  if (tokens[index - 1]?.text === 'as' && tokens[1]?.text === 'open') return 'io.TextIOWrapper';
  if (tokens[index + 1]?.text !== '=') return undefined;
  const expression = tokens
    .slice(index + 2, index + 2 + MAX_EXPRESSION_TOKEN_COUNT)
    .map((token) => token.text)
    .join('');
  return VALUE_PATTERNS.find(([pattern]) => pattern.test(expression))?.[1];
}

export function findNames(tokens: readonly Token[]): NameOccurrence[] {
  return tokens.flatMap((token, index) =>
    token.kind === 'name'
      ? { name: token.text, role: getRole(tokens, index), valueType: inferValueType(tokens, index) }
      : [],
  );
}

export const getLineNames = memoizeByLine((line) =>
  findNames(getLineTokens(line).filter(isSignificantToken)),
);

/** Returns the lines above the caret's, nearest first, and then those below it. */
export function getNearbyLines({ lines, lineIndex }: CaretContext): SourceLine[] {
  return lines
    .slice(Math.max(0, lineIndex - LINE_COUNT_ABOVE), lineIndex)
    .reverse()
    .concat(lines.slice(lineIndex + 1, lineIndex + 1 + LINE_COUNT_BELOW));
}

/** In lower case, or null for a line that defines no top-level name. */
const getTopLevelName = memoizeByLine(({ text, startState }) => {
  const match = text[0] !== ' ' && !startState ? TOP_LEVEL_DEFINITION.exec(text) : null;
  return (match?.[1] ?? match?.[2])?.toLowerCase() ?? null;
});

/** Finds the top-level functions, classes and variables that start with `prefix`. */
export function findTopLevelNames(lines: readonly SourceLine[], prefix: string): NameOccurrence[] {
  const lowerCasePrefix = prefix.toLowerCase();
  return lines
    .filter((line) => getTopLevelName(line)?.startsWith(lowerCasePrefix))
    .slice(0, MAX_DEFINITION_COUNT)
    .flatMap((line) => getLineNames(line).slice(0, 1));
}
