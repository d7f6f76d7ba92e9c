/** The number of leading characters, or array elements, that are equal in both arguments. */
export function getCommonPrefixLength(first: ArrayLike<string>, second: ArrayLike<string>): number {
  let length = 0;
  while (length < first.length && first[length] === second[length]) length += 1;
  return length;
}
