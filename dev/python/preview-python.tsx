import type { PythonService } from '@/services/python/device-python';
import {
  HostedPythonRunner,
  type HostedRunnerOptions,
} from '@/services/python/hosted-python-runner';
import { RUNTIME_PAGE_HTML, getRuntimeAsset } from '@/services/python/runtime-assets';

import { createIframeHost } from './iframe-host';

/** Phone engines on which Python cannot start: each has its user agent and lacks one global. */
const UNSUITABLE_ENGINES: Record<string, { userAgent: string; missingGlobal: string }> = {
  lockdown: {
    userAgent: 'Mozilla/5.0 (iPhone; CPU iPhone OS 18_5 like Mac OS X) AppleWebKit/605.1.15',
    missingGlobal: 'WebAssembly',
  },
  'old-webview': {
    userAgent: 'Mozilla/5.0 (Linux; Android 9; wv) AppleWebKit/537.36 Chrome/79.0.3945.136',
    missingGlobal: 'DecompressionStream',
  },
};

export interface PreviewPythonOptions extends HostedRunnerOptions {
  /** Called once per start; true makes that start fail. */
  shouldFailToStart: () => boolean;
  /** A key of `UNSUITABLE_ENGINES` makes the page simulate that engine. */
  engineName: string;
}

function createPageHtml(engineName: string): string {
  const engine = UNSUITABLE_ENGINES[engineName];
  if (!engine) return RUNTIME_PAGE_HTML;
  const script = `delete window.${engine.missingGlobal};
    Object.defineProperty(navigator, 'userAgent', { value: '${engine.userAgent}' });`;
  return RUNTIME_PAGE_HTML.replace('<body>', `<body><script>${script}</script>`);
}

export function createPreviewPython({
  shouldFailToStart,
  engineName,
  ...runnerOptions
}: PreviewPythonOptions): PythonService {
  const host = createIframeHost(createPageHtml(engineName), (name) => {
    if (name === 'worker' && shouldFailToStart()) throw new Error('Simulated start failure');
    return getRuntimeAsset(name).uri;
  });
  // The iframe is attached to the document directly, so there is nothing for React to render.
  return {
    pythonRunner: new HostedPythonRunner(host, runnerOptions),
    shellRunner: new HostedPythonRunner(host, runnerOptions),
    PythonHost: () => null,
  };
}
