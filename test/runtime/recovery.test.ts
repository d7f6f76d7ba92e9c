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

it.each(['worker', 'interpreter', 'bootstrap', 'stdlib'])(
  'reports a corrupt %s asset without waiting for the start-up timeout',
  async (name) => {
    corruptAssetName = name;
    expect(await runner.start()).toBe('failed');
    expect(runner.getFailure().reason).not.toContain('Start-up exceeded');
  },
);

it('starts on a retry after a failed start', async () => {
  corruptAssetName = 'worker';
  await runner.start();
  corruptAssetName = null;
  expect(await runner.start()).toBe('ready');
});

describe('in an unsuitable engine', () => {
  /** Starts a runner on the page with its first `searchText` replaced, and returns the failure. */
  async function startOnEditedPage(searchText, replacementText) {
    const html = (await readPageHtml()).replace(searchText, replacementText);
    const { openPage, close } = await launchEngine(html);
    runner = new HostedPythonRunner({ openPage, readAsset: readBuiltAsset });
    await runner.start();
    await close();
    return runner.getFailure();
  }

  it('reports that WebAssembly is missing', async () => {
    const bodyStart = '<body><script>delete window.WebAssembly</script>';
    expect(await startOnEditedPage('<body>', bodyStart)).toMatchObject({
      reason: 'WebAssembly is not available',
      environment: { hasWebAssembly: false },
    });
  });

  it('reports the user agent when the main script cannot be parsed', async () => {
    expect(await startOnEditedPage('</script></body>', '?.?</script></body>')).toMatchObject({
      reason: expect.stringMatching(/error/i),
      environment: { userAgent: expect.stringContaining('AppleWebKit') },
    });
  });
});
