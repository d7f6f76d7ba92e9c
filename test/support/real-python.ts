import {
  launchHeadlessRunner,
  type HeadlessRunner,
  type HeadlessRunnerOptions,
} from '@/scripts/runtime/headless-runner';

/** Starts one interpreter for the calling test file. `runner` is available inside its tests. */
export function setUpPython(launchOptions?: HeadlessRunnerOptions): Pick<HeadlessRunner, 'runner'> {
  let python: HeadlessRunner;
  beforeAll(async () => {
    python = await launchHeadlessRunner(launchOptions);
  });
  afterAll(() => python?.close());

  return {
    get runner() {
      return python.runner;
    },
  };
}
