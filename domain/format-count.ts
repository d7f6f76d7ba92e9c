/** "1 card", "1,200 cards". */
export function formatCount(count: number, singularNoun: string): string {
  return `${count.toLocaleString('en-GB')} ${singularNoun}${count === 1 ? '' : 's'}`;
}
