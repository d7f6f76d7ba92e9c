export type AbortReason = 'need_input' | 'timeout' | 'output_limit' | 'replay_failed';

/** Thrown from a system hook to abandon the running program. Python code cannot catch it. */
export class RunAbort extends Error {
  constructor(readonly reason: AbortReason) {
    super(`Run aborted with reason "${reason}"`);
  }
}
