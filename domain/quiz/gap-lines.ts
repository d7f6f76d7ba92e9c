import compact from 'lodash/compact';

import { sliceRuns, splitIndentedLines } from '@/domain/syntax/indented-lines';
import type { TextRun } from '@/domain/syntax/text-runs';

import { fillGaps, GAP } from './quiz-program';

export interface CodeSegment {
  /** Empty for a gap without a filler. */
  runs: TextRun[];
  /** Null for the code between gaps. */
  gapIndex: number | null;
}

export interface GapLine {
  indentLength: number;
  segments: CodeSegment[];
}

/** The capture group keeps the gaps in the result of `split`. */
const GAP_SEPARATOR = new RegExp(`(${GAP})`);

/** Splits `code` at its gaps. Each single-line filler is highlighted as part of the program. */
export function splitGapLines(code: string, fillers: (string | undefined)[]): GapLine[] {
  const templateLines = code.split('\n');
  let gapCount = 0;
  return splitIndentedLines(fillGaps(code, fillers)).map(({ indentLength, runs }, lineIndex) => {
    let offset = 0;
    const texts = compact(templateLines[lineIndex]?.trimStart().split(GAP_SEPARATOR));
    const segments = texts.map((text): CodeSegment => {
      const gapIndex = text === GAP ? gapCount++ : null;
      const content = gapIndex === null ? text : fillers[gapIndex];
      const start = offset;
      offset += (content ?? GAP).length;
      return { runs: content === undefined ? [] : sliceRuns(runs, start, offset), gapIndex };
    });
    return { indentLength, segments };
  });
}
