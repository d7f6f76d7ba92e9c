import escapeRegExp from 'lodash/escapeRegExp';

import type { Correction } from '@/domain/errors/rule';
import type { CandidateEdit } from '@/types/fixes';
import type { PythonError } from '@/types/python';

import { findOffsets, type FixSite, replaceRange } from './fix-site';

function isInsideWord(text: string, offset: number): boolean {
  return offset > 0 && /^[\p{L}\d_]{2}/u.test(text.slice(offset - 1));
}

/** Applies a rule's `correction` to the failing line, at the part that Python marks if it is there. */
export function locateCorrection(
  { failingLine }: FixSite,
  { oldText, newText }: Correction,
  { columnRange }: PythonError,
): CandidateEdit | undefined {
  const { text, maskedText } = failingLine;
  const offsets = findOffsets(text, new RegExp(escapeRegExp(oldText), 'g')).filter(
    (offset) =>
      maskedText[offset] === text[offset] &&
      !isInsideWord(text, offset) &&
      !isInsideWord(text, offset + oldText.length),
  );
  const markedOffset = Array.from(text)
    .slice(0, columnRange?.[0] ?? 0)
    .join('').length;
  const start = offsets.find((offset) => offset + oldText.length > markedOffset) ?? offsets[0];
  if (start === undefined) return undefined;
  return replaceRange(failingLine, [start, start + oldText.length], newText, 0);
}
