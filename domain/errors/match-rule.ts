import type { PythonError, RunResult } from '@/types/python';

import { createErrorContext, type ErrorContext, isSyntaxError } from './error-context';
import { getHandlerNote } from './handler-note';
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

export type RunOutcome = Pick<RunResult, 'status' | 'error' | 'hasRecentSleep'>;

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
  const diagnosis = typeof result === 'string' ? { message: result } : result;
  // An empty code span means that the source lacks a part that the message quotes.
  return diagnosis.message.includes('``') ? null : diagnosis;
}

/** Returns the first rule that applies to `result`, with its diagnosis. */
export function matchRule(
  result: RunOutcome,
  code: string,
): { rule: ErrorRule; diagnosis: Diagnosis } | null {
  const context = createErrorContext(result.error ?? UNLOCATED_ERROR, code);
  const rules = selectRules(result);
  for (const rule of rules) {
    const diagnosis = applyRule(rule, context);
    if (!diagnosis) continue;
    const note = rules === SLEEP_TIMEOUT_RULES ? SLEEP_NOTE : getHandlerNote(context);
    const message = `${diagnosis.message} ${note}`.trimEnd();
    return { rule, diagnosis: { ...diagnosis, message } };
  }
  return null;
}
