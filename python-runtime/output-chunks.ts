import type { OutputChunk } from '@/types/python';

/** Appends `chunk` to `chunks`, merging it into the last element when the stream is the same. */
export function appendChunk(chunks: OutputChunk[], chunk: OutputChunk): void {
  const lastChunk = chunks.at(-1);
  if (lastChunk?.stream === chunk.stream) {
    lastChunk.text += chunk.text;
  } else {
    chunks.push({ ...chunk });
  }
}
