import type { ConsoleRow } from '@/domain/console/screen-buffer';
import { Terminal } from '@/domain/console/terminal';
import type { OutputChunk } from '@/types/python';

/** The console as it was after the first `outputLength` UTF-16 units of `chunks`. */
export function replayOutput(chunks: OutputChunk[], outputLength: number): ConsoleRow[] {
  const writtenChunks: OutputChunk[] = [];
  let remainingLength = outputLength;
  for (const { stream, text } of chunks) {
    if (remainingLength <= 0) break;
    writtenChunks.push({ stream, text: text.slice(0, remainingLength) });
    remainingLength -= text.length;
  }
  return new Terminal().write(writtenChunks);
}
