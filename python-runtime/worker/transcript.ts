import { appendChunk } from '@/python-runtime/output-chunks';
import type { OutputChunk } from '@/types/python';

import { OutputLimiter } from './output-limiter';
import { RunAbort } from './run-abort';

/**
 * Output leaves the worker at once, because a long C call may follow and never return. After this
 * many writes, text without a newline waits for the next flush, which bounds the message count.
 */
const MAX_UNBUFFERED_WRITES = 2_000;

/** The output that a run has shown, against which each replay is verified. */
export class Transcript {
  /** The length of the transcript after each write. */
  readonly writeEndOffsets: number[] = [];
  private readonly limiter = new OutputLimiter();
  private text = '';
  private replayOffset = 0;
  private unsentChunks: OutputChunk[] = [];

  constructor(private readonly sendChunks: (chunks: OutputChunk[]) => void) {}

  append({ stream, text }: OutputChunk): void {
    const allowedText = stream === 'stdin' ? text : this.limiter.takeAllowedText(text);
    if (allowedText !== '') {
      this.text += allowedText;
      appendChunk(this.unsentChunks, { stream, text: allowedText });
    }
    if (allowedText.length < text.length) throw new RunAbort('output_limit');

    this.writeEndOffsets.push(this.text.length);
    if (this.writeEndOffsets.length <= MAX_UNBUFFERED_WRITES || text.includes('\n')) this.flush();
  }

  flush(): void {
    if (this.unsentChunks.length === 0) return;
    this.sendChunks(this.unsentChunks);
    this.unsentChunks = [];
  }

  verifyReplayedText(text: string): void {
    if (!this.text.startsWith(text, this.replayOffset)) throw new RunAbort('replay_failed');
    this.replayOffset += text.length;
  }

  /** Verifies that the replay reproduced the whole transcript, and prepares for the next one. */
  finishReplay(): void {
    if (this.replayOffset !== this.text.length) throw new RunAbort('replay_failed');
    this.replayOffset = 0;
  }
}
