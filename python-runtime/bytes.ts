type Bytes = Uint8Array<ArrayBuffer>;

export function decodeBase64(base64: string): Bytes {
  // Uint8Array.fromBase64 needs Safari 18.2 or Chrome 140.
  if (typeof Uint8Array.fromBase64 === 'function') return Uint8Array.fromBase64(base64);
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++) bytes[index] = binary.charCodeAt(index);
  return bytes;
}

export function concatenateBytes(parts: Bytes[]): Bytes {
  const bytes = new Uint8Array(parts.reduce((total, part) => total + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

export async function decompressGzip(bytes: Bytes): Promise<Bytes> {
  const source = new ReadableStream<BufferSource>({
    start(controller): void {
      controller.enqueue(bytes);
      controller.close();
    },
  });
  const stream = source.pipeThrough(new DecompressionStream('gzip'));
  return new Uint8Array(await new Response(stream).arrayBuffer());
}
