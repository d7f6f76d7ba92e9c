import { buildRuntime } from '@/scripts/runtime/build-runtime';
import { launchEngine } from '@/scripts/runtime/headless-runner';
import { readBuiltAsset, readPageHtml } from '@/scripts/runtime/runtime-files';
import { HostedPythonRunner } from '@/services/python/hosted-python-runner';

let engine;
let runner;
let terminatePage;
let corruptAssetName;

beforeAll(async () => {
  await buildRuntime();
  engine = await launchEngine(await readPageHtml());
});

beforeEach(() => {
  corruptAssetName = null;
  runner = new HostedPythonRunner({
    readAsset: async (name) => (name === corruptAssetName ? 'AAAA' : readBuiltAsset(name)),
    openPage(listener) {
      const page = engine.openPage(listener);
      terminatePage = () => {
        page.close();
        listener.onTerminated();
      };
      return page;
    },
  });
});

afterEach(() => runner.dispose());
afterAll(() => engine.close());

it('restarts after the idle page is terminated', async () => {
  await runner.start();
  terminatePage();
  expect(runner.getState()).toBe('starting');
  expect((await runner.run('print(1)', [])).stdout).toBe('1\n');
});

it('restarts after the page is terminated in a run', async () => {
  const result = await runner.run('print()\nwhile True: pass', [], {
    onEvent: () => terminatePage(),
  });
  expect([result.status, runner.getState()]).toEqual(['crashed', 'starting']);
  expect((await runner.run('print(1)', [])).stdout).toBe('1\n');
});

it.each(['worker', 'interpreter', 'stdlib'])(
  'reports a corrupt %s asset without waiting for the start-up timeout',
  async (name) => {
    corruptAssetName = name;
    expect(await runner.start()).toBe('failed');
    expect(runner.getFailureReason()).not.toContain('Start-up exceeded');
  },
);

it('starts on a retry after a failed start', async () => {
  corruptAssetName = 'worker';
  await runner.start();
  corruptAssetName = null;
  expect(await runner.start()).toBe('ready');
});
