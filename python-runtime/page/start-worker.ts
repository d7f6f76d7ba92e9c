import { decompressGzip } from '@/python-runtime/bytes';

/** Starts a classic worker, because module workers do not load from about:blank. */
export async function startWorker(compressedScript: Uint8Array<ArrayBuffer>): Promise<Worker> {
  const script = new Blob([await decompressGzip(compressedScript)], { type: 'text/javascript' });
  return new Worker(URL.createObjectURL(script));
}
