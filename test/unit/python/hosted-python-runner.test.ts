import { HostedPythonRunner } from '@/services/python/hosted-python-runner';

const COMPLETED_OUTCOME = {
  status: 'completed',
  traceback: null,
  error: null,
  outputFiles: [],
  trace: null,
  durationMs: 1,
  hasRecentSleep: false,
};

let pages;
let readAsset;
let runner;

function openPage(listener) {
  const page = {
    messages: [],
    isClosed: false,
    emit: (message) => listener.onMessage(JSON.stringify(message)),
    terminate: listener.onTerminated,
    postMessage(text) {
      page.messages.push(JSON.parse(text));
      if (page.messages.at(-1).type.endsWith('Chunk')) page.emit({ type: 'chunkReceived' });
    },
    close: () => (page.isClosed = true),
  };
  pages.push(page);
  return page;
}

const emit = (message) => pages.at(-1).emit(message);
const emitOutput = (text) => emit({ type: 'output', chunks: [{ stream: 'stdout', text }] });
const emitNeedInput = (fields = {}) =>
  emit({ type: 'needInput', isSecret: false, outputFiles: [], durationMs: 1, ...fields });
const getClosedFlags = () => pages.map((page) => page.isClosed);

function emitFinished(status = 'completed', heapByteCount = 30_000_000) {
  emit({ type: 'finished', outcome: { ...COMPLETED_OUTCOME, status }, heapByteCount });
}

function startRun() {
  const resultPromise = runner.run('pass', []);
  emit({ type: 'ready' });
  return resultPromise;
}

beforeEach(() => {
  jest.useFakeTimers();
  pages = [];
  readAsset = jest.fn(async () => 'AAAA');
  runner = new HostedPythonRunner({ openPage, readAsset });
});

afterEach(() => jest.useRealTimers());

describe('start-up', () => {
  async function loadPage() {
    runner.start();
    emit({ type: 'pageLoaded' });
    await jest.advanceTimersByTimeAsync(0);
  }

  it('notifies a subscriber of each state', () => {
    const states = [runner.getState()];
    runner.subscribe(() => states.push(runner.getState()));
    startRun();
    expect(states).toEqual(['idle', 'starting', 'ready']);
  });

  it('opens one page for repeated calls', async () => {
    const results = Promise.all([runner.start(), runner.start()]);
    emit({ type: 'ready' });
    expect([await results, pages.length]).toEqual([['ready', 'ready'], 1]);
  });

  it('sends the assets in 768 KB chunks, and boots after the worker script', async () => {
    readAsset.mockResolvedValueOnce('A'.repeat(786_436));
    await loadPage();
    expect(pages[0].messages).toMatchObject([
      { name: 'worker', isLast: false },
      { name: 'worker', isLast: true, base64: 'AAAA' },
      { type: 'boot' },
      { name: 'interpreter', isLast: true },
      { name: 'bootstrap', isLast: true },
      { name: 'stdlib', isLast: true },
    ]);
  });

  it('sends the earlier assets while the standard library is still being read', async () => {
    readAsset.mockImplementation(async (name) =>
      name === 'stdlib' ? new Promise(() => {}) : 'AAAA',
    );
    await loadPage();
    expect(pages[0].messages).toMatchObject([
      { name: 'worker' },
      { type: 'boot' },
      { name: 'interpreter' },
      { name: 'bootstrap' },
    ]);
  });

  it.each(['worker', 'interpreter', 'bootstrap', 'stdlib'])(
    'fails when asset %s cannot be read',
    async (failingName) => {
      readAsset.mockImplementation(async (name) => {
        if (name === failingName) throw new Error('Disk error');
        return 'AAAA';
      });
      await loadPage();
      expect(runner.getState()).toBe('failed');
    },
  );

  it('fails when start-up never finishes', async () => {
    const resultPromise = runner.start();
    jest.advanceTimersByTime(30_000);
    expect([await resultPromise, getClosedFlags()]).toEqual(['failed', [true]]);
  });

  it('keeps starting when overdue timers fire after a suspension', () => {
    runner.start();
    jest.runOnlyPendingTimers();
    expect(runner.getState()).toBe('starting');
  });

  it('retries on a new page after a failure', async () => {
    runner.start();
    emit({ type: 'fatalError', message: 'CompileError' });
    const resultPromise = runner.start();
    emit({ type: 'ready' });
    expect([await resultPromise, getClosedFlags()]).toEqual(['ready', [true, false]]);
  });

  it('queues a run until the interpreter is ready', () => {
    runner.run('print(1)', ['a']);
    expect(pages[0].messages).toEqual([]);
    emit({ type: 'ready' });
    expect(pages[0].messages).toMatchObject([{ request: { code: 'print(1)', stdin: ['a'] } }]);
  });

  it('resolves a queued run as unavailable when the page is terminated', async () => {
    const resultPromise = runner.run('pass', []);
    pages[0].terminate();
    expect([(await resultPromise).status, runner.getState()]).toEqual(['unavailable', 'failed']);
  });
});

describe('watchdog', () => {
  it('ends a silent run with its output so far and replaces the page', async () => {
    const resultPromise = startRun();
    emitOutput('a');
    jest.advanceTimersByTime(6_000);
    expect(await resultPromise).toMatchObject({ status: 'timeout', stdout: 'a' });
    expect(getClosedFlags()).toEqual([true, false]);
  });

  it('uses the injected timeouts', async () => {
    const getTimeouts = () => ({ runTimeoutMs: 200, watchdogTimeoutMs: 300 });
    runner = new HostedPythonRunner({ openPage, readAsset }, { getTimeouts });
    const resultPromise = startRun();
    jest.advanceTimersByTime(300);
    expect(pages[0].messages).toMatchObject([{ request: { timeoutMs: 200 } }]);
    expect((await resultPromise).status).toBe('timeout');
  });

  it('leaves the worker 5 seconds by default', () => {
    startRun();
    jest.advanceTimersByTime(5_999);
    expect(pages).toMatchObject([
      { isClosed: false, messages: [{ request: { timeoutMs: 5_000 } }] },
    ]);
  });

  it('is suspended at a prompt', () => {
    startRun();
    emitNeedInput();
    expect(jest.getTimerCount()).toBe(0);
  });

  it('resumes with the answer', async () => {
    const resultPromise = startRun();
    emitNeedInput();
    runner.submitInput('a');
    emit({ type: 'replayFinished' });
    jest.advanceTimersByTime(6_000);
    expect((await resultPromise).status).toBe('timeout');
  });

  it('does not count the replay of earlier work', () => {
    startRun();
    emitNeedInput({ durationMs: 12_000 });
    runner.submitInput('a');
    jest.advanceTimersByTime(29_000);
    emit({ type: 'replayFinished' });
    jest.advanceTimersByTime(5_000);
    expect(getClosedFlags()).toEqual([false]);
  });

  it('ends a replay that never finishes', async () => {
    const resultPromise = startRun();
    emitNeedInput({ durationMs: 12_000 });
    runner.submitInput('a');
    jest.advanceTimersByTime(30_000);
    expect((await resultPromise).status).toBe('timeout');
  });

  it("keeps the program's result when the recording times out", async () => {
    const resultPromise = startRun();
    emit({ type: 'traceStarted', outcome: COMPLETED_OUTCOME });
    jest.advanceTimersByTime(6_000);
    expect(await resultPromise).toMatchObject({ status: 'completed', trace: null });
  });

  it('gives the recording its own time', () => {
    startRun();
    jest.advanceTimersByTime(4_000);
    emit({ type: 'traceStarted', outcome: COMPLETED_OUTCOME });
    jest.advanceTimersByTime(5_000);
    expect(getClosedFlags()).toEqual([false]);
  });
});

describe('stop', () => {
  it('replaces the page of an executing run', async () => {
    const resultPromise = startRun();
    runner.stop();
    expect([(await resultPromise).status, getClosedFlags()]).toEqual(['stopped', [true, false]]);
  });

  it('keeps the page at a prompt', async () => {
    const resultPromise = startRun();
    emitNeedInput();
    runner.stop();
    expect([(await resultPromise).status, getClosedFlags()]).toEqual(['stopped', [false]]);
  });

  it('cancels a queued run', () => {
    runner.run('pass', []);
    runner.stop();
    emit({ type: 'ready' });
    expect(pages[0].messages).toEqual([]);
  });

  it('is implied by a later run', async () => {
    const firstResultPromise = startRun();
    startRun();
    expect((await firstResultPromise).status).toBe('stopped');
  });
});

describe('pages', () => {
  it.each([
    ['completed', 30_000_000, 'ready'],
    ['output_limit', 30_000_000, 'ready'],
    ['timeout', 30_000_000, 'starting'],
    ['crashed', 30_000_000, 'starting'],
    ['completed', 200_000_000, 'starting'],
  ])('status %s with a heap of %d bytes leaves the runner %s', (status, heapByteCount, state) => {
    startRun();
    emitFinished(status, heapByteCount);
    expect(runner.getState()).toBe(state);
  });

  it('ignores the events of a replaced page', async () => {
    startRun();
    const resultPromise = startRun();
    pages[0].emit({ type: 'output', chunks: [{ stream: 'stdout', text: 'stale' }] });
    pages[0].terminate();
    emitFinished();
    expect(await resultPromise).toMatchObject({ status: 'completed', stdout: '' });
  });

  it('treats an invalid message as a crash', async () => {
    const resultPromise = startRun();
    emitOutput(5);
    expect([(await resultPromise).status, runner.getState()]).toEqual(['crashed', 'starting']);
  });

  it('sends only the first answer to a prompt', () => {
    startRun();
    emitNeedInput();
    runner.submitInput('a');
    runner.submitInput('b');
    expect(pages[0].messages.slice(1)).toEqual([{ type: 'input', line: 'a' }]);
  });
});

describe('input files', () => {
  async function runWithFiles(inputFiles) {
    runner.run('pass', [], { inputFiles });
    emit({ type: 'ready' });
    await jest.advanceTimersByTimeAsync(0);
    emitFinished();
    return pages
      .at(-1)
      .messages.splice(0)
      .filter(({ type }) => type === 'inputFileChunk');
  }

  it('are sent in chunks of 768 KB', async () => {
    const chunks = await runWithFiles({ a: { base64: 'A'.repeat(1_000_000) } });
    expect(chunks.map(({ text }) => text.length)).toEqual([786_432, 213_568]);
  });

  it('are sent again only when they have changed', async () => {
    await runWithFiles({ a: { base64: 'AAAA' }, b: 'old' });
    expect(await runWithFiles({ a: { base64: 'AAAA' }, b: 'new' })).toMatchObject([{ path: 'b' }]);
  });

  it('are sent again to a new page', async () => {
    await runWithFiles({ a: 'text' });
    pages.at(-1).terminate();
    expect(await runWithFiles({ a: 'text' })).toMatchObject([{ path: 'a' }]);
  });
});
