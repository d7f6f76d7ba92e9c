/** `source` as the picker or a run delivers it. */
export function encodeContent(source, encoding = 'utf8') {
  return { base64: Buffer.from(source, encoding).toString('base64') };
}
