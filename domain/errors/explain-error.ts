import type { RunResult } from '@/types/python';

import { getGeneralDiagnosis } from './general-diagnoses';

export interface ErrorExplanation {
  title: string;
  /** Plain text with code in backticks. */
  message: string;
  /** One-based line to mark. */
  line: number | null;
  lessonId: string | null;
  /** True when the explanation describes the exception type and not the cause. */
  isFallback: boolean;
}

/** Returns null unless `result.status` is `error`, `timeout` or `output_limit`. */
export function explainError(
  { status, error }: Pick<RunResult, 'status' | 'error'>,
  code: string,
): ErrorExplanation | null {
  if (status !== 'error' && status !== 'timeout' && status !== 'output_limit') return null;
  const line = error?.line ? Math.min(error.line, code.split('\n').length) : null;
  return { ...getGeneralDiagnosis(), line, isFallback: true };
}
