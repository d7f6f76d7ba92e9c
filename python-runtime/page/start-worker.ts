import type { Bytes } from '@/python-runtime/bytes';

/** Starts a classic worker, because module workers do not load from about:blank. */
export function startWorker(script: Bytes): Worker {
  return new Worker(URL.createObjectURL(new Blob([script], { type: 'text/javascript' })));
}
