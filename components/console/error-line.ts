import { explainError } from '@/domain/errors/explain-error';
import { MAIN_PATH } from '@/domain/files/file-paths';
import type { RunResult } from '@/types/python';

/**
 * The line to mark in the editor of `path`, for as long as it still holds the code that failed. An
 * error in a module also marks the line of main.py that led there.
 */
export function getErrorLine(
  result: RunResult | null | undefined,
  executedCode: string,
  editorCode: string,
  path = MAIN_PATH,
): number | null {
  const explanation = result && explainError(result, executedCode);
  if (!explanation) return null;
  const module = result.error?.module;
  if (module?.path === path) {
    return module.source.replace(/\r/g, '') === editorCode.replace(/\r/g, '')
      ? explanation.line
      : null;
  }
  if (path !== MAIN_PATH || executedCode !== editorCode) return null;
  return module ? module.mainLine : explanation.line;
}
