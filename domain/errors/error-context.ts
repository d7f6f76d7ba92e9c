import type { PythonError } from '@/types/python';

import { MAX_TEXT_LENGTH, type ProgramToken, scanProgram } from './scan-program';
import { listStatements, type Statement } from './statements';

/** The facts that rules read. All source text is masked and has no comments. */
export interface ErrorContext {
  error: PythonError;
  /** Zero when the error has no line in the program, as in an exercise's `testCode`. */
  lineNumber: number;
  /** The failing line without its indentation: `before + marked + after`. */
  line: string;
  before: string;
  /** The part of `line` that Python underlines. */
  marked: string;
  after: string;
  lines: string[];
  statements: Statement[];
  /** The statement that contains the failing line. */
  statement: Statement | undefined;
  /** The tokens of `statement`. */
  tokens: ProgramToken[];
}

/** Backticks delimit code in a message, so the learner's own become a look-alike. */
function replaceBackticks(text: string): string {
  return text.replace(/`/g, 'ˋ');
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

export function createErrorContext(error: PythonError, code: string): ErrorContext {
  const program = scanProgram(replaceBackticks(code).replace(/\r\n?/g, '\n'));
  const statements = listStatements(program);
  const lineNumber = error.line ?? 0;
  const statement = statements.filter((candidate) => candidate.lineNumber <= lineNumber).pop();
  const characters = Array.from(program.lines[lineNumber - 1] ?? '');
  const [start, end] = error.columnRange ?? [0, 0];
  return {
    error: normalizeError(error),
    lineNumber,
    line: characters.join('').trim(),
    before: characters.slice(0, start).join('').trimStart(),
    marked: characters.slice(start, end).join(''),
    after: characters.slice(end).join(''),
    lines: program.lines,
    statements,
    statement,
    tokens: statement?.tokens ?? [],
  };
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
