import { setTimeout as sleep } from 'node:timers/promises';

import { LONG_TIMEOUTS, SHORT_TIMEOUTS } from '@/test/support/real-python';

import { python, setUpRunner } from './runner-fixture';

const { runCode, runWithAnswers, setTimeouts } = setUpRunner();

describe('a limit of 2 seconds', () => {
  beforeEach(() => setTimeouts({ ...LONG_TIMEOUTS, runTimeoutMs: 2_000 }));

  it('does not count the wait for an answer', async () => {
    const result = await runWithAnswers('print("hi", input())', [() => sleep(2_100, 'Ana')]);
    expect(result).toMatchObject({ status: 'completed', stdout: 'hi Ana\n' });
  });

  it('starts again at each answer', async () => {
    const code = 'import time\nfor _ in range(7):\n  input()\n  time.sleep(0.3)';
    expect((await runWithAnswers(code, Array(7).fill(''))).status).toBe('completed');
  });

  it('does not count replayed work', async () => {
    // A replay repeats every iteration of a loop on the recorded clock.
    const code = python`
      import time
      def work():
          end = time.monotonic() + 1.1
          while time.monotonic() < end:
              sum(range(10_000))
      work()
      input()
      work()`;
    expect((await runWithAnswers(code, [''])).status).toBe('completed');
  });
});

describe('a limit of 0.5 seconds', () => {
  beforeEach(() => setTimeouts(SHORT_TIMEOUTS));

  it('stops a loop after an answer, although it catches every exception', async () => {
    const code = python`
      def spin():
          while True: pass
      input()
      while True:
          try:
              spin()
          except BaseException:
              print("caught")`;
    expect(await runWithAnswers(code, [''])).toMatchObject({
      status: 'timeout',
      stdout: '',
      error: { typeName: 'KeyboardInterrupt', line: 2, functionName: 'spin' },
    });
  });

  it('adds up the sleeps on both sides of a line of the given stdin', async () => {
    const code = 'import time\ntime.sleep(0.3)\ninput()\ntime.sleep(0.3)';
    expect((await runCode(code, { stdin: [''] })).status).toBe('timeout');
  });
});

it('stops a C call that never polls, and recovers', async () => {
  setTimeouts({ runTimeoutMs: 200, watchdogTimeoutMs: 300 });
  expect((await runCode('sum(range(10**12))')).status).toBe('timeout');
  setTimeouts(LONG_TIMEOUTS);
  expect((await runCode('print(1)')).stdout).toBe('1\n');
});

it('measures more than 1 second across sleep(1)', async () => {
  const code = 'import time\nstart = time.time()\ntime.sleep(1)\nprint(time.time() - start > 1)';
  expect((await runCode(code)).stdout).toBe('True\n');
});
