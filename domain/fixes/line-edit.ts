import type { LineEdit } from '@/types/fixes';

/** Splits `code` into the lines that Python counts. */
export function splitLines(code: string): string[] {
  return code.split(/\r\n?|\n/);
}

/** Keeps the line endings of `code`. */
export function applyLineEdit(code: string, { lineNumber, text }: LineEdit): string {
  const linesAndEndings = code.split(/(\r\n?|\n)/);
  linesAndEndings[2 * (lineNumber - 1)] = text;
  return linesAndEndings.join('');
}
