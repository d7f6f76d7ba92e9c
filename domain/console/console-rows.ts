import type { OutputChunk } from '@/types/python';

/** A longer line continues on further rows, so that the list can virtualise it. */
const MAX_ROW_LENGTH = 1_000;

export interface ConsoleRow {
  segments: OutputChunk[];
  length: number;
  /** True once a line break has ended the row. */
  isClosed: boolean;
}

const EMPTY_ROW: ConsoleRow = { segments: [], length: 0, isClosed: false };
const ROW_PIECE_PATTERN = new RegExp(`[^\\n]{1,${MAX_ROW_LENGTH}}\\n?|\\n`, 'gu');

function extendRow(row: ConsoleRow, stream: OutputChunk['stream'], piece: string): ConsoleRow {
  const hasNewline = piece.endsWith('\n');
  const text = hasNewline ? piece.slice(0, -1) : piece;
  const lastSegment = row.segments[row.segments.length - 1];
  const segments =
    lastSegment?.stream === stream
      ? [...row.segments.slice(0, -1), { stream, text: lastSegment.text + text }]
      : [...row.segments, { stream, text }];
  return { segments, length: row.length + text.length, isClosed: hasNewline };
}

/** A full row still takes its line break, which would otherwise show as an empty row. */
function canExtendRow(row: ConsoleRow | undefined, piece: string): boolean {
  return row !== undefined && !row.isClosed && (row.length < MAX_ROW_LENGTH || piece === '\n');
}

/** Returns a new array. Closed rows keep their identity, so they do not render again. */
export function appendOutput(rows: ConsoleRow[], chunks: OutputChunk[]): ConsoleRow[] {
  const nextRows = rows.slice();
  for (const { stream, text } of chunks) {
    for (const piece of text.match(ROW_PIECE_PATTERN) ?? []) {
      const openRow = canExtendRow(nextRows[nextRows.length - 1], piece)
        ? nextRows.pop()
        : undefined;
      nextRows.push(extendRow(openRow ?? EMPTY_ROW, stream, piece));
    }
  }
  return nextRows;
}
