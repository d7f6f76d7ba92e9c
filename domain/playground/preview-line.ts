const IMPORT_OR_DELIMITER = /^(?:import |from |["'#\s]*$)/;
const MAX_PREVIEW_LENGTH = 80;

/** Returns the line that best tells `code` from other programs, which often share their imports. */
export function getPreviewLine(code: string): string {
  const lines = code.trim().split('\n');
  const line = lines.find((text) => !IMPORT_OR_DELIMITER.test(text)) ?? lines[0] ?? '';
  return line.trim().slice(0, MAX_PREVIEW_LENGTH);
}
