import attempt from 'lodash/attempt';
import isError from 'lodash/isError';
import truncate from 'lodash/truncate';

import { getGeneralExplanation } from './general-explanations';
import { matchRule, type RunOutcome } from './match-rule';
import type { Correction } from './rule';
import { unmaskText } from './scan-program';

const MAX_CODE_SPAN_LENGTH = 100;

export interface ErrorExplanation {
  title: string;
  /** Plain text with code in backticks. */
  message: string;
  /** One-based line of the cause in the failing file. It may precede the failing line. */
  line: number | null;
  /** The reference entry about the mistake. */
  entryId: string;
  /** True when the explanation describes the exception type and not the cause. */
  isFallback: boolean;
  correction?: Correction;
}

function formatMessage(message: string): string {
  return unmaskText(message).replace(
    /`([^`]*)`/g,
    (_, span: string) => `\`${truncate(span, { length: MAX_CODE_SPAN_LENGTH, omission: '…' })}\``,
  );
}

function createExplanation(result: RunOutcome, code: string): ErrorExplanation | null {
  const { status, error, repair } = result;
  if (repair?.fix && repair.wording)
    return { ...repair.wording, line: repair.fix.lineNumber, isFallback: false };
  const line = error?.line ?? null;
  // Screens call this while rendering, so a fault in one rule must not replace the traceback with a crash.
  const match = attempt(matchRule, result, code);
  if (!match || isError(match)) {
    const typeName = status === 'error' ? error?.typeName : status;
    // A general explanation refers to the traceback, and a program that exits has none.
    if (typeName === undefined || typeName === 'SystemExit') return null;
    return { ...getGeneralExplanation(typeName), line, isFallback: true };
  }
  const { rule, diagnosis } = match;
  return {
    title: rule.title,
    message: formatMessage(diagnosis.message),
    line: diagnosis.line ?? line,
    entryId: diagnosis.entryId ?? rule.entryId,
    isFallback: false,
    correction: diagnosis.correction,
  };
}

/** The editor and the error card both explain the same result on each render. */
const cache = new WeakMap<RunOutcome, { code: string; explanation: ErrorExplanation | null }>();

/**
 * Returns null unless `result.status` is `error`, `timeout` or `output_limit`, and for an exit that
 * needs no advice. An error in a module is explained from that module's source. Never throws.
 */
export function explainError(result: RunOutcome, mainCode: string): ErrorExplanation | null {
  const { status } = result;
  if (status !== 'error' && status !== 'timeout' && status !== 'output_limit') return null;

  const code = result.error?.module?.source ?? mainCode;
  const entry = cache.get(result);
  if (entry?.code === code) return entry.explanation;
  const explanation = createExplanation(result, code);
  cache.set(result, { code, explanation });
  return explanation;
}
