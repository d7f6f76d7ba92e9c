// Rewrites one section of a WebAssembly binary. Its code and data stay byte for byte as they are.

const HEADER_BYTE_COUNT = 8;
const EXPORT_SECTION_ID = 7;

class ByteReader {
  constructor(
    private readonly bytes: Uint8Array,
    public offset: number,
  ) {}

  /** Reads an unsigned LEB128 number. */
  readInteger(): number {
    const byte = this.bytes[this.offset++];
    if (byte === undefined) throw new Error('wasmBytes has no complete export section');
    return byte < 0x80 ? byte : byte - 0x80 + this.readInteger() * 0x80;
  }

  /** Reads a byte count, and then that many bytes. */
  readVector(): Uint8Array {
    const byteCount = this.readInteger();
    this.offset += byteCount;
    return this.bytes.subarray(this.offset - byteCount, this.offset);
  }
}

function encodeInteger(value: number): Buffer {
  if (value < 0x80) return Buffer.of(value);
  return Buffer.of(0x80 | (value & 0x7f), ...encodeInteger(value >>> 7));
}

/** Returns a copy of the module `wasmBytes` with only the exports that `shouldKeep` accepts. */
export function filterWasmExports(
  wasmBytes: Uint8Array,
  shouldKeep: (name: string) => boolean,
): Uint8Array<ArrayBuffer> {
  const reader = new ByteReader(wasmBytes, HEADER_BYTE_COUNT);
  while (reader.readInteger() !== EXPORT_SECTION_ID) reader.readVector();
  const precedingBytes = wasmBytes.subarray(0, reader.offset);

  reader.readInteger(); // The section's byte count
  const entryCount = reader.readInteger();
  const keptEntries: Uint8Array[] = [];
  for (let index = 0; index < entryCount; index++) {
    const startOffset = reader.offset;
    const name = new TextDecoder().decode(reader.readVector());
    reader.readInteger(); // The export's kind
    reader.readInteger(); // Its index among the definitions of that kind
    if (shouldKeep(name)) keptEntries.push(wasmBytes.subarray(startOffset, reader.offset));
  }

  const section = Buffer.concat([encodeInteger(keptEntries.length), ...keptEntries]);
  const followingBytes = wasmBytes.subarray(reader.offset);
  return Buffer.concat([precedingBytes, encodeInteger(section.length), section, followingBytes]);
}
