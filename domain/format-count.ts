import once from 'lodash/once';

// Shared, because a figure that counts up is formatted on every frame.
const getNumberFormat = once(() => new Intl.NumberFormat('en-GB'));

/** "1,200". */
export function formatNumber(value: number): string {
  return getNumberFormat().format(value);
}

/** "1 card", "1,200 cards". */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatNumber(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** "12 bytes", "48 KB", "4.2 MB". */
export function formatByteCount(byteCount: number): string {
  if (byteCount < 1024) return formatCount(byteCount, 'byte');
  const kilobyteCount = Math.round(byteCount / 1024);
  if (kilobyteCount < 1000) return `${kilobyteCount} KB`;
  return `${Number((kilobyteCount / 1024).toFixed(1))} MB`;
}
