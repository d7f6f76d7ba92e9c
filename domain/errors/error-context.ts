import type { ErrorVariable, PythonError } from '@/types/python';

import { captureGroups, maskBrackets } from './expressions';
import { MAX_TEXT_LENGTH, type ProgramToken, scanProgram } from './scan-program';
import { listStatements, type Statement } from './statements';

/** Each field is empty when it is unknown. */
export interface Operand {
  text: string;
  typeName: string;
}

/** The facts that rules read. All source text but `comment` is masked and has no comments. */
export interface ErrorContext {
  error: PythonError;
  /** Zero when the error has no line in the program, as in an exercise's `testCode`. */
  lineNumber: number;
  /** The failing line without its indentation. `before` and `after` surround `marked` in it. */
  line: string;
  before: string;
  /** What Python underlines. A run-time expression includes its continuation lines. */
  marked: string;
  after: string;
  /** These parts of the `FailingNode` are empty when it lacks them. */
  callee: string;
  target: string;
  argument: string;
  operands: Operand[];
  /** The last name in `callee`: `pop` for `items.pop`. */
  calleeName: string;
  /** The files that earlier runs wrote, and that this run did not start with. */
  unkeptPaths: string[];
  /** True when an exercise's test case supplied the input. */
  isTestRun: boolean;
  /** The comment on the failing line, from its `#`, or an empty string. */
  comment: string;
  lines: string[];
  statements: Statement[];
  /** The statement that contains the failing line. */
  statement: Statement | undefined;
  /** The tokens of `statement`. */
  tokens: ProgramToken[];
}

/** What the app knows about a run, and its result does not show. */
export type RunCircumstances = Partial<Pick<ErrorContext, 'isTestRun' | 'unkeptPaths'>>;

/** Backticks delimit code in a message, so the learner's own become a look-alike. U+E060 unmasks to one. */
function replaceBackticks(text: string): string {
  return text.replace(/[`\ue060]/g, 'ˋ');
}

/** Masks the source of an expression and joins its lines. */
function formatSource(source: string): string {
  return scanProgram(replaceBackticks(source))
    .lines.join('\n')
    .replace(/([([])\n\s*/g, '$1')
    .replace(/,?\n\s*([)\]])/g, '$1')
    .replace(/\n\s*/g, ' ')
    .slice(0, MAX_TEXT_LENGTH);
}

function normalizeVariable(variable: ErrorVariable): ErrorVariable {
  return {
    ...variable,
    name: formatSource(variable.name),
    valueText: replaceBackticks(variable.valueText),
    keys: variable.keys?.map(replaceBackticks),
  };
}

function normalizeError(error: PythonError): PythonError {
  return {
    ...error,
    message: replaceBackticks(error.message.slice(0, MAX_TEXT_LENGTH)).replace(/\n/g, ' '),
    variables: error.variables.map(normalizeVariable),
    expressions: error.expressions?.map(normalizeVariable),
    suggestion: error.suggestion && replaceBackticks(error.suggestion),
  };
}

export function isSyntaxError({ typeName }: PythonError): boolean {
  return /^(?:Syntax|Indentation|Tab)Error$/.test(typeName);
}

export function createErrorContext(
  error: PythonError,
  code: string,
  { isTestRun = false, unkeptPaths = [] }: RunCircumstances,
): ErrorContext {
  const source = replaceBackticks(code).replace(/\r\n?/g, '\n');
  const program = scanProgram(source);
  const statements = listStatements(program);
  const lineNumber = error.line ?? 0;
  const statement = statements.filter((candidate) => candidate.lineNumber <= lineNumber).pop();
  const maskedLine = program.lines[lineNumber - 1] ?? '';
  const sourceLine = source.split('\n')[lineNumber - 1] ?? '';
  const characters = Array.from(maskedLine);
  const [start, end] = error.columnRange ?? [0, 0];
  const { callee = '', target = '', argument = '', operands = [] } = error.node ?? {};
  return {
    error: normalizeError(error),
    lineNumber,
    line: characters.join('').trim(),
    before: characters.slice(0, start).join('').trimStart(),
    marked: error.node ? formatSource(error.node.source) : characters.slice(start, end).join(''),
    after: characters.slice(end).join(''),
    callee: formatSource(callee),
    target: formatSource(target),
    argument: formatSource(argument),
    operands: operands.map((operand) => ({
      text: formatSource(operand.source),
      typeName: operand.typeName ?? '',
    })),
    calleeName: captureGroups(formatSource(callee), /\b(\w+)$/)[0],
    unkeptPaths,
    isTestRun,
    comment: sourceLine.slice(maskedLine.length, MAX_TEXT_LENGTH).trim(),
    lines: program.lines,
    statements,
    statement,
    tokens: statement?.tokens ?? [],
  };
}

/** Returns the line of the first of `tokens`, with each of those on it replaced by `getText`. */
export function replaceEachToken(
  { lines }: ErrorContext,
  tokens: ProgramToken[],
  getText: (token: ProgramToken) => string,
): string {
  const lineNumber = tokens[0]?.lineNumber ?? 0;
  return tokens
    .filter((token) => token.lineNumber === lineNumber && token.end <= MAX_TEXT_LENGTH)
    .reduceRight(
      (line, token) => line.slice(0, token.start) + getText(token) + line.slice(token.end),
      lines[lineNumber - 1] ?? '',
    )
    .trim();
}

/** Returns the line of `first` with the tokens from `first` to `last` replaced by `text`. */
export function replaceTokens(
  { lines }: ErrorContext,
  first: ProgramToken,
  last: ProgramToken,
  text: string,
): string {
  const line = lines[first.lineNumber - 1] ?? '';
  return (line.slice(0, first.start) + text + line.slice(last.end)).trim();
}

/** Splits the failing line at its `=`. Both parts are empty when it is not an assignment. */
export function splitAssignment({ line, tokens }: ErrorContext): [target: string, value: string] {
  const index = maskBrackets(line).search(/[^-+*/%=!<>:]=(?!=)/) + 1;
  if (index === 0 || tokens[0]?.kind === 'keyword') return ['', ''];
  return [line.slice(0, index).trim(), line.slice(index + 1).trim()];
}
