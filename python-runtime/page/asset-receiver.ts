import type { Bytes } from '@/python-runtime/bytes';
import type { AssetName } from '@/python-runtime/protocol';

/** The others are ZIP archives, whose members Python decompresses. */
const GZIPPED_ASSET_NAMES: AssetName[] = ['worker', 'interpreter'];

export interface AssetReceiver {
  /** Resolves after the last chunk. */
  contentPromise: Promise<Bytes>;
  writeChunk(bytes: Bytes, isLast: boolean): Promise<void>;
}

/** Joins the chunks of an asset, and decompresses each while the next one is in transit. */
export function createAssetReceiver(name: AssetName): AssetReceiver {
  const { readable, writable } = GZIPPED_ASSET_NAMES.includes(name)
    ? new DecompressionStream('gzip')
    : new TransformStream<BufferSource>();
  const writer = writable.getWriter();
  return {
    contentPromise: new Response(readable).arrayBuffer().then((buffer) => new Uint8Array(buffer)),
    async writeChunk(bytes, isLast) {
      await writer.write(bytes);
      if (isLast) await writer.close();
    },
  };
}
