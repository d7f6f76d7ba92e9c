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

/** Splits a call's `signature` around a parameter, eliding the earlier ones if it would not fit. */
export function fitSignature(
  signature: string,
  parameterLabel: string | undefined,
  columnCount: number,
): [string, string, string] {
  if (!parameterLabel) return [signature, '', ''];
  const callee = signature.slice(0, signature.indexOf('(') + 1);
  const [before, match, after] = partitionSignature(signature.slice(callee.length), parameterLabel);
  const shouldElide =
    before !== '' && match !== '' && (callee + before + match).length >= columnCount;
  return [callee + (shouldElide ? '…, ' : before), match, after];
}
