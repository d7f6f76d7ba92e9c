import type { ExerciseStep } from '@/types/content';

function isBlank(line: string | undefined): boolean {
  return line?.trim() === '';
}

function isComment(line: string | undefined): boolean {
  return line?.trimStart().startsWith('#') ?? false;
}

/**
 * Puts the caret at the end of the gap (comment lines, then at most one blank line) at which
 * `starterCode` first differs from `solution`, or at the end when it differs at a line of code.
 * The gap's blank line gets the indentation of the code that belongs there.
 */
export function prepareStarter(
  starterCode: string,
  solution: string,
): Pick<ExerciseStep, 'starterCode' | 'caretOffset'> {
  const lines = starterCode.split('\n');
  const solutionLines = solution.split('\n');
  const gapStart = lines.findIndex((line, index) => line !== solutionLines[index]);

  let gapEnd = gapStart;
  while (isComment(lines[gapEnd])) gapEnd += 1;
  if (isBlank(lines[gapEnd])) {
    const missingLine = solutionLines.slice(gapStart).find((line) => !isBlank(line)) ?? '';
    lines[gapEnd] = missingLine.replace(/\S.*/, '');
    gapEnd += 1;
  }

  if (gapEnd === gapStart) return { starterCode, caretOffset: starterCode.length };
  return { starterCode: lines.join('\n'), caretOffset: lines.slice(0, gapEnd).join('\n').length };
}
