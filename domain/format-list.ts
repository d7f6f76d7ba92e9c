/** "a", "a and b", "a, b and c". Hermes has no `Intl.ListFormat`. */
export function formatList(items: string[]): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}
