import { explainError } from '@/domain/errors/explain-error';
import type { RunResult } from '@/types/python';

/** The line to mark in an editor, for as long as it still holds the code that failed. */
export function getErrorLine(
  result: RunResult | null | undefined,
  executedCode: string,
  editorCode: string,
): number | null {
  if (!result || executedCode !== editorCode) return null;
  return explainError(result, executedCode)?.line ?? null;
}
