/** Android writes a row above its 2 MB CursorWindow, and then cannot read it. */
export const MAX_VALUE_BYTES = 2_000_000;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

export function isValueTooLarge(value: string): boolean {
  // Each keystroke writes a record, so a value is encoded only when its length does not decide.
  if (value.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= MAX_VALUE_BYTES) return false;
  return value.length > MAX_VALUE_BYTES || new TextEncoder().encode(value).length > MAX_VALUE_BYTES;
}
