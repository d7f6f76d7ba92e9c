import type { PythonError } from '@/types/python';

import { maskBrackets } from './expressions';
import { MAX_TEXT_LENGTH, type ProgramToken, scanProgram } from './scan-program';
import { listStatements, type Statement } from './statements';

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
  /** The comment on the failing line, from its `#`, or an empty string. */
  comment: string;
  lines: string[];
  statements: Statement[];
  /** The statement that contains the failing line. */
  statement: Statement | undefined;
  /** The tokens of `statement`. */
  tokens: ProgramToken[];
}

/** Backticks delimit code in a message, so the learner's own become a look-alike. U+E060 unmasks to one. */
function replaceBackticks(text: string): string {
  return text.replace(/[`\ue060]/g, 'ˋ');
}

function normalizeError(error: PythonError): PythonError {
  return {
    ...error,
    message: replaceBackticks(error.message.slice(0, MAX_TEXT_LENGTH)).replace(/\n/g, ' '),
    variables: error.variables.map((variable) => ({
      ...variable,
      valueText: replaceBackticks(variable.valueText),
    })),
  };
}

/** Appends to `text` a next line that starts with an operator, or the rest of an open bracket. */
function completeExpression(text: string, followingLines: string[]): string {
  const nextLine = followingLines[0]?.trim() ?? '';
  if (/^[-+*/%<>]+ /.test(nextLine) && !maskBrackets(text).endsWith('_'))
    return `${text} ${nextLine}`;
  const joinedText = [text, ...followingLines.map((line) => line.trim())]
    .join(' ')
    .slice(0, MAX_TEXT_LENGTH);
  const remainder = maskBrackets(joinedText).slice(text.length);
  const closingIndex = remainder.search(/[^_]/);
  return closingIndex > 0
    ? joinedText
        .slice(0, text.length + closingIndex + 1)
        .replace(/([([]) /g, '$1')
        .replace(/,? ([)\]])/g, '$1')
    : text;
}

export function isSyntaxError({ typeName }: PythonError): boolean {
  return /^(?:Syntax|Indentation|Tab)Error$/.test(typeName);
}

export function createErrorContext(error: PythonError, code: string): ErrorContext {
  const source = replaceBackticks(code).replace(/\r\n?/g, '\n');
  const program = scanProgram(source);
  const statements = listStatements(program);
  const lineNumber = error.line ?? 0;
  const statement = statements.filter((candidate) => candidate.lineNumber <= lineNumber).pop();
  const maskedLine = program.lines[lineNumber - 1] ?? '';
  const sourceLine = source.split('\n')[lineNumber - 1] ?? '';
  const characters = Array.from(maskedLine);
  const [start, end] = error.columnRange ?? [0, 0];
  const marked = characters.slice(start, end).join('');
  return {
    error: normalizeError(error),
    lineNumber,
    line: characters.join('').trim(),
    before: characters.slice(0, start).join('').trimStart(),
    marked:
      isSyntaxError(error) || !marked || end < characters.length
        ? marked
        : completeExpression(marked, program.lines.slice(lineNumber)),
    after: characters.slice(end).join(''),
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
