import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

export const PREVIEW_DIRECTORY = process.env.PREVIEW_DIRECTORY ?? 'build/preview';

/** Serves the output of `npm run build:preview` on a free loopback port. */
export async function startPreviewServer(
  directory = PREVIEW_DIRECTORY,
): Promise<{ url: string; close: () => void }> {
  const server = createServer(sirv(directory, { dev: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, close: () => server.close().closeAllConnections() };
}
