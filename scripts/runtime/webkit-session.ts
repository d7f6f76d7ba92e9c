import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

// Pyodide selects its iOS code path from the user agent.
const IPHONE_USER_AGENT =
  'Mozilla/5.0 (iPhone; CPU iPhone OS 18_5 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Mobile/15E148';
/** About the 512 KB that iOS gives a secondary thread. WebKitGTK's own stacks are larger. */
const IOS_WORKER_STACK_BYTES = 540_000;
const CONNECT_INTERVAL_MS = 50;
const LAUNCH_TIMEOUT_MS = 10_000;

/** Runs `script` in the page. Its last argument is the callback that returns the result. */
export type ExecuteAsyncScript = <Result>(script: string, ...args: unknown[]) => Promise<Result>;

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function launchBrowser(signal: AbortSignal): Promise<ExecuteAsyncScript> {
  const port = await findFreePort();
  const origin = `http://127.0.0.1:${port}`;
  signal.throwIfAborted();

  // A process group of its own, so that one signal also ends a web process in a busy loop.
  const driver = spawn('WebKitWebDriver', [`--port=${port}`], {
    detached: true,
    stdio: 'ignore',
    env: { ...process.env, JSC_maxPerThreadStackUsage: String(IOS_WORKER_STACK_BYTES) },
  });
  signal.addEventListener('abort', () => {
    if (driver.pid && driver.exitCode === null) process.kill(-driver.pid, 'SIGKILL');
  });
  await once(driver, 'spawn');

  while (!(await fetch(`${origin}/status`).catch(() => null))) {
    await sleep(CONNECT_INTERVAL_MS, undefined, { signal });
  }

  async function postCommand<Result>(
    route: string,
    parameters: object,
    requestSignal?: AbortSignal,
  ): Promise<Result> {
    const body = JSON.stringify(parameters);
    const response = await fetch(origin + route, { method: 'POST', body, signal: requestSignal });
    const { value } = await response.json();
    if (!response.ok) throw new Error(`WebDriver ${route} failed: ${JSON.stringify(value)}`);
    return value;
  }

  const browserOptions = { args: ['--automation', `--user-agent=${IPHONE_USER_AGENT}`] };
  const { sessionId } = await postCommand<{ sessionId: string }>(
    '/session',
    {
      capabilities: { alwaysMatch: { 'webkitgtk:browserOptions': browserOptions } },
    },
    AbortSignal.timeout(LAUNCH_TIMEOUT_MS),
  );
  return (script, ...args) => postCommand(`/session/${sessionId}/execute/async`, { script, args });
}

/**
 * Starts WebKitGTK's MiniBrowser under its own WebDriver server. Aborting `signal` kills both.
 * WebDriver does not answer when the browser fails to start, so a second launch follows a timeout.
 */
export function startWebKitSession(signal: AbortSignal): Promise<ExecuteAsyncScript> {
  return launchBrowser(signal).catch(() => launchBrowser(signal));
}
