export type Bytes = Uint8Array<ArrayBuffer>;

export function decodeBase64(base64: string): Bytes {
  // Uint8Array.fromBase64 needs Safari 18.2 or Chrome 140.
  if (typeof Uint8Array.fromBase64 === 'function') return Uint8Array.fromBase64(base64);
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++) bytes[index] = binary.charCodeAt(index);
  return bytes;
}
