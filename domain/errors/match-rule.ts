import type { PythonError, RunResult } from '@/types/python';

import {
  createErrorContext,
  type ErrorContext,
  isSyntaxError,
  type RunCircumstances,
} from './error-context';
import { getHandlerNote } from './handler-note';
import { aliasNonAsciiNames } from './name-aliases';
import type { Diagnosis, ErrorRule } from './rule';
import {
  END_OF_INPUT_RULES,
  EXCEPTION_RULES,
  EXIT_RULES,
  MEMORY_LIMIT_RULES,
  OUTPUT_LIMIT_RULES,
  SLEEP_TIMEOUT_RULES,
  SYNTAX_RULES,
  TIMEOUT_RULES,
} from './rule-order';
import { SLEEP_NOTE } from './runtime-rules/limit-rules';

export type RunOutcome = Pick<RunResult, 'status' | 'error' | 'hasRecentSleep' | 'repair'> &
  RunCircumstances;

/** Stands in for the error of a run that hit a limit outside any Python frame. */
const UNLOCATED_ERROR: PythonError = {
  typeName: '',
  message: '',
  line: null,
  columnRange: null,
  functionName: null,
  variables: [],
};

function selectRules({ status, error, hasRecentSleep }: RunOutcome): ErrorRule[] {
  if (status === 'timeout') return hasRecentSleep ? SLEEP_TIMEOUT_RULES : TIMEOUT_RULES;
  if (status === 'output_limit') return OUTPUT_LIMIT_RULES;
  if (error?.typeName === 'SystemExit') return EXIT_RULES;
  if (error?.typeName === 'MemoryError') return MEMORY_LIMIT_RULES;
  if (error?.message.startsWith('EOF when reading')) return END_OF_INPUT_RULES;
  return error && isSyntaxError(error) ? SYNTAX_RULES : EXCEPTION_RULES;
}

function applyRule(
  { typePattern, pattern, explain }: ErrorRule,
  context: ErrorContext,
): Diagnosis | null {
  if (typePattern && !typePattern.test(context.error.typeName)) return null;
  const match = pattern ? pattern.exec(context.error.message) : [];
  if (!match) return null;

  const groups = match.slice(1).map((group) => group ?? '');
  const result = typeof explain === 'string' ? explain : explain(context, ...groups);
  if (!result) return null;
  return typeof result === 'string' ? { message: result } : result;
}

/** Names both lines when the editor marks the cause and the traceback names another line. */
function getLineNote({ lineNumber }: ErrorContext, { line, message }: Diagnosis): string {
  if (!line || !lineNumber || line === lineNumber) return '';
  return new RegExp(`\\bline ${line}\\b`, 'i').test(message)
    ? `Python noticed it on line ${lineNumber}.`
    : `Python stopped on line ${lineNumber}, but the cause is on line ${line}.`;
}

/** Returns the first rule that applies to `result`, with its diagnosis. */
export function matchRule(
  result: RunOutcome,
  code: string,
): { rule: ErrorRule; diagnosis: Diagnosis } | null {
  const program = aliasNonAsciiNames(code, result.error ?? UNLOCATED_ERROR);
  const context = createErrorContext(program.error, program.code, result);
  const rules = selectRules(result);
  for (const rule of rules) {
    const diagnosis = applyRule(rule, context);
    if (!diagnosis) continue;
    const note = rules === SLEEP_TIMEOUT_RULES ? SLEEP_NOTE : getHandlerNote(context);
    const lineNote = result.status === 'error' ? getLineNote(context, diagnosis) : '';
    const advice = !result.repair?.isAdviceRejected && diagnosis.advice;
    const message = program.restoreNames(
      [diagnosis.message, advice, note, lineNote].filter(Boolean).join(' '),
    );
    const correction = diagnosis.correction && {
      ...diagnosis.correction,
      oldText: program.restoreCode(diagnosis.correction.oldText),
      newText: program.restoreCode(diagnosis.correction.newText),
    };
    return { rule, diagnosis: { ...diagnosis, message, correction } };
  }
  return null;
}
