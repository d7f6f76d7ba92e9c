import { once } from 'node:events';
import { createServer } from 'node:net';
import { gzipSync } from 'node:zlib';

import { launchEngine } from '@/scripts/runtime/headless-runner';
import { readPageHtml } from '@/scripts/runtime/runtime-files';

import { setUpRunner } from './runner-fixture';

const { runCode } = setUpRunner();

let server;
let port;
let connectionCount;

beforeEach(async () => {
  connectionCount = 0;
  server = createServer((socket) => {
    connectionCount++;
    socket.destroy();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  port = server.address().port;
});

afterEach(() => once(server.close(), 'close'));

it.each([
  'socket.create_connection(("127.0.0.1", port))',
  'socket.socket(type=socket.SOCK_DGRAM).sendto(b"a", ("127.0.0.1", port))',
  'urllib.request.urlopen(f"http://127.0.0.1:{port}")',
  'urllib.request.urlopen(f"https://127.0.0.1:{port}")',
])('%s fails without a connection', async (statement) => {
  const result = await runCode(`import socket, urllib.request\nport = ${port}\n${statement}`);
  expect(result.error.message).toMatch(/Network (is )?unreachable/);
  expect(result.traceback).toContain('they cannot use the internet');
  expect(connectionCount).toBe(0);
});

it.each([
  'js',
  'pyodide.http',
  'pyodide_js',
  '_pyodide',
  '_pyodide_core',
  'ctypes',
  '_ctypes',
  'micropip',
])('cannot import %s', async (moduleName) => {
  expect((await runCode(`import ${moduleName}`)).error.typeName).toBe('ModuleNotFoundError');
});

it("blocks a fetch from the page's worker", async () => {
  const script = `fetch('http://127.0.0.1:${port}').finally(() => postMessage({ type: 'ready' }))`;
  const base64 = gzipSync(script).toString('base64');
  const workerAsset = JSON.stringify({ type: 'assetChunk', name: 'worker', base64, isLast: true });

  const engine = await launchEngine(await readPageHtml());
  await new Promise((resolve, reject) => {
    const page = engine.openPage({
      onTerminated: reject,
      onMessage(text) {
        const { type } = JSON.parse(text);
        if (type === 'pageLoaded') page.postMessage(workerAsset);
        if (type === 'ready') resolve();
      },
    });
  }).finally(engine.close);
  expect(connectionCount).toBe(0);
});
