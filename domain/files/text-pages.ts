import type { FileContent } from '@/types/python';

import { decodePages, type Page } from './file-text';

/** One native text view cannot draw much more. */
const MAX_SEGMENT_LENGTH = 1_000;
const SEGMENT = new RegExp(`[^]{1,${MAX_SEGMENT_LENGTH}}[\\uDC00-\\uDFFF]?`, 'g');
/** A final "\r" may be half of a "\r\n" that the next page completes. */
const COMPLETE_LINE_BREAK = /\r\n|\n|\r(?!$)/;

function splitLongLine(line: string): string[] {
  return line.length > MAX_SEGMENT_LENGTH ? (line.match(SEGMENT) ?? []) : [line];
}

/** The lines of `content`, a page at a time. A very long line is split into several. */
export function* readLinePages(content: FileContent): Generator<Page<string[]>> {
  let unfinishedLine = '';
  for (const { value, isLast } of decodePages(content)) {
    const lines = (unfinishedLine + value).split(COMPLETE_LINE_BREAK).flatMap(splitLongLine);
    unfinishedLine = lines.pop() ?? '';
    if (isLast && unfinishedLine !== '') lines.push(unfinishedLine.replace('\r', ''));
    yield { value: lines, isLast };
  }
}
