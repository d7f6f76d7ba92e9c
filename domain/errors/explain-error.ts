import truncate from 'lodash/truncate';

import type { RunResult } from '@/types/python';

import { getGeneralExplanation } from './general-explanations';
import { matchRule } from './match-rule';
import { unmaskText } from './scan-program';

const MAX_CODE_SPAN_LENGTH = 100;

export interface ErrorExplanation {
  title: string;
  /** Plain text with code in backticks. */
  message: string;
  /** One-based line to mark. It is the line of the cause, which may precede the failing line. */
  line: number | null;
  lessonId: string | null;
  /** True when the explanation describes the exception type and not the cause. */
  isFallback: boolean;
}

function formatMessage(message: string): string {
  return unmaskText(message).replace(
    /`([^`]*)`/g,
    (_, span: string) => `\`${truncate(span, { length: MAX_CODE_SPAN_LENGTH, omission: '…' })}\``,
  );
}

/** Returns null unless `result.status` is `error`, `timeout` or `output_limit`. */
export function explainError(
  result: Pick<RunResult, 'status' | 'error'>,
  code: string,
): ErrorExplanation | null {
  const { status, error } = result;
  if (status !== 'error' && status !== 'timeout' && status !== 'output_limit') return null;

  const line = error?.line ?? null;
  const match = matchRule(result, code);
  if (!match) {
    const typeName = status === 'error' ? (error?.typeName ?? '') : status;
    return { ...getGeneralExplanation(typeName), line, isFallback: true };
  }
  const { rule, diagnosis } = match;
  return {
    title: rule.title,
    message: formatMessage(diagnosis.message),
    line: diagnosis.line ?? line,
    lessonId: diagnosis.lessonId ?? rule.lessonId,
    isFallback: false,
  };
}
