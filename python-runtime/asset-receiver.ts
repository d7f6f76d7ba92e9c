import type { Bytes } from './bytes';
import type { AssetName } from './protocol';

export interface AssetReceiver {
  /** Resolves after the last chunk. */
  contentPromise: Promise<Bytes>;
  writeChunk(bytes: Bytes, isLast: boolean): Promise<void>;
}

/** Joins the chunks of an asset, and decompresses each while the next one is in transit. */
export function createAssetReceiver(name: AssetName): AssetReceiver {
  // Python decompresses the members of the library's archive itself.
  const { readable, writable } =
    name === 'stdlib' ? new TransformStream<BufferSource>() : new DecompressionStream('gzip');
  const writer = writable.getWriter();
  return {
    contentPromise: new Response(readable).arrayBuffer().then((buffer) => new Uint8Array(buffer)),
    async writeChunk(bytes, isLast) {
      await writer.write(bytes);
      if (isLast) await writer.close();
    },
  };
}
