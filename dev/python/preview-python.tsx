import type { PythonService } from '@/services/python/device-python';
import {
  HostedPythonRunner,
  type HostedRunnerOptions,
} from '@/services/python/hosted-python-runner';
import { RUNTIME_PAGE_HTML, getRuntimeAsset } from '@/services/python/runtime-assets';

import { createIframeHost } from './iframe-host';

export interface PreviewPythonOptions extends HostedRunnerOptions {
  /** Called once per start; true makes that start fail. */
  shouldFailToStart?: () => boolean;
}

export function createPreviewPython({
  shouldFailToStart,
  ...runnerOptions
}: PreviewPythonOptions = {}): PythonService {
  const host = createIframeHost(RUNTIME_PAGE_HTML, (name) => {
    if (name === 'worker' && shouldFailToStart?.()) throw new Error('Simulated start failure');
    return getRuntimeAsset(name).uri;
  });
  // The iframe is attached to the document directly, so there is nothing for React to render.
  return { pythonRunner: new HostedPythonRunner(host, runnerOptions), PythonHost: () => null };
}
