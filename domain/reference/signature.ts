import escapeRegExp from 'lodash/escapeRegExp';

/**
 * Splits `signature` around the first occurrence of `part` that is neither inside a word nor a
 * receiver. Without one, the last two strings are empty.
 */
export function partitionSignature(signature: string, part: string): [string, string, string] {
  const pattern = `${/^\w/.test(part) ? '\\b' : ''}${escapeRegExp(part)}(?![\\w.])`;
  const index = signature.search(new RegExp(pattern));
  return index === -1
    ? [signature, '', '']
    : [signature.slice(0, index), part, signature.slice(index + part.length)];
}
