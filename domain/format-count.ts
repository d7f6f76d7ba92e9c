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
