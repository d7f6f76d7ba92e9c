import type { ArrangementQuiz, LineCorrection } from '@/types/content';

export const GAP = '____';

export function countGaps(code: string): number {
  return code.split(GAP).length - 1;
}

/** Replaces the gaps in `code` with `fillers`, in order. A gap without a filler stays. */
export function fillGaps(code: string, fillers: (string | undefined)[]): string {
  let gapIndex = 0;
  return code.replaceAll(GAP, () => fillers[gapIndex++] ?? GAP);
}

/** The program that results from placing `tiles` in order. */
export function assembleArrangement(quiz: ArrangementQuiz, tiles: string[]): string {
  return quiz.format === 'fill-gaps'
    ? fillGaps(quiz.code, tiles)
    : [...quiz.leadingLines, ...tiles, ...quiz.trailingLines].join('\n');
}

export function applyCorrection(code: string, correction: LineCorrection): string {
  return code
    .split('\n')
    .map((line, index) => (index + 1 === correction.line ? correction.code : line))
    .join('\n');
}
