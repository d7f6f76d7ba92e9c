import {
  HostedPythonRunner,
  type HostedRunnerOptions,
} from '@/services/python/hosted-python-runner';
import type { PythonRunner } from '@/types/python';

import { buildRuntime } from './build-runtime';
import { launchChromium } from './chromium';
import { createChromiumEngine } from './chromium-engine';
import type { HeadlessEngine } from './headless-engine';
import { readBuiltAsset, readPageHtml } from './runtime-files';
import { createWebKitEngine } from './webkit-engine';

export interface HeadlessRunnerOptions extends HostedRunnerOptions {
  /** Defaults to the PYTHON_ENGINE setting, or else to Chromium. */
  engine?: 'chromium' | 'webkit';
}

export interface HeadlessRunner {
  runner: PythonRunner;
  close(): Promise<void>;
}

/** Launches the engine `engineName`, whose pages load `html`. */
export async function launchEngine(
  html: string,
  engineName: string = process.env.PYTHON_ENGINE || 'chromium',
): Promise<HeadlessEngine> {
  if (engineName === 'chromium') return createChromiumEngine(await launchChromium(), html);
  if (engineName === 'webkit') return createWebKitEngine(html);
  throw new Error(`Unknown engine "${engineName}"; expected "chromium" or "webkit"`);
}

/** Starts the app's own runner on the shipped runtime, in a desktop browser engine. */
export async function launchHeadlessRunner(
  options: HeadlessRunnerOptions = {},
): Promise<HeadlessRunner> {
  await buildRuntime();
  const engine = await launchEngine(await readPageHtml(), options.engine);
  const host = { openPage: engine.openPage, readAsset: readBuiltAsset };
  const runner = new HostedPythonRunner(host, options);

  async function close(): Promise<void> {
    runner.dispose();
    await engine.close();
  }

  if ((await runner.start()) === 'failed') {
    await close();
    throw new Error(`The Python runtime failed to start: ${runner.getFailure()?.reason}`);
  }
  return { runner, close };
}
