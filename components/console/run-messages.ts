import type { RunStatus } from '@/types/python';

export const PYTHON_STARTING_MESSAGE = 'Starting Python…';
export const PYTHON_FAILURE_MESSAGE = 'Python could not start. Restart the app.';

/** Why a run ended early. A traceback or the start-up failure notice covers the other statuses. */
export const STOP_MESSAGES: Partial<Record<RunStatus, string>> = {
  timeout: 'Stopped: time limit',
  output_limit: 'Stopped: output limit',
  stopped: 'Stopped',
  crashed: 'Stopped: Python was interrupted. Your code is safe, so run it again.',
  replay_failed:
    'Stopped: this program could not carry on after input(). Checking the clock in a loop before a question can cause this.',
};
