import { appendChunk } from '@/python-runtime/output-chunks';
import type { RuntimeMessage } from '@/python-runtime/protocol';
import type { DrawingCommand } from '@/types/drawing';
import type { OutputChunk } from '@/types/python';

const BATCH_INTERVAL_MS = 50;

type SendMessage = (message: RuntimeMessage) => void;

/**
 * Wraps `sendMessage` so that output and drawing commands are sent at most once per interval, and
 * always before any other message. Batching is the page's job because a busy worker runs no timers.
 */
export function createOutputBatcher(sendMessage: SendMessage): SendMessage {
  let chunks: OutputChunk[] = [];
  let commands: DrawingCommand[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flushOutput(): void {
    clearTimeout(timer);
    timer = undefined;
    if (chunks.length > 0) sendMessage({ type: 'output', chunks });
    if (commands.length > 0) sendMessage({ type: 'drawing', commands });
    chunks = [];
    commands = [];
  }

  return (message) => {
    if (message.type === 'output') {
      for (const chunk of message.chunks) appendChunk(chunks, chunk);
      timer ??= setTimeout(flushOutput, BATCH_INTERVAL_MS);
    } else if (message.type === 'drawing') {
      commands.push(...message.commands);
      timer ??= setTimeout(flushOutput, BATCH_INTERVAL_MS);
    } else {
      flushOutput();
      sendMessage(message);
    }
  };
}
