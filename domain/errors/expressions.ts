// These functions take masked text, in which strings contain no brackets, commas or operators.
import { unmaskText } from './scan-program';

/** Returns the groups of the first match. A group that did not match is an empty string. */
export function captureGroups(text: string, pattern: RegExp): [string, string, string, string] {
  const [, first = '', second = '', third = '', fourth = ''] = pattern.exec(text) ?? [];
  return [first, second, third, fourth];
}

export function isName(text: string): boolean {
  return /^[A-Za-z_]\w*$/.test(text);
}

/** Replaces everything inside brackets with underscores, preserving offsets. */
export function maskBrackets(text: string): string {
  let depth = 0;
  return text.replace(/./g, (character) => {
    if (')]}'.includes(character)) depth -= 1;
    const replacement = depth > 0 ? '_' : character;
    if ('([{'.includes(character)) depth += 1;
    return replacement;
  });
}

export function hasOpenBracket(text: string): boolean {
  return /[([{]_*$/.test(maskBrackets(text));
}

/** Splits `text` at each `separator` outside brackets. */
export function splitItems(text: string, separator = ','): string[] {
  let offset = 0;
  return maskBrackets(text)
    .split(separator)
    .map(({ length }) => {
      const item = text.slice(offset, offset + length);
      offset += length + separator.length;
      return item.trim();
    })
    .filter(Boolean);
}

/** Splits `target(inner)` or `target[inner]` at its last bracket pair. Empty on failure. */
export function splitTrailer(text: string): [target: string, inner: string] {
  const index = maskBrackets(text).search(/[([]_*[)\]]$/);
  return index > 0 ? [text.slice(0, index).trim(), text.slice(index + 1, -1).trim()] : ['', ''];
}

export function hasWord(text: string, word: string): boolean {
  return text.match(/\w+/g)?.includes(word) ?? false;
}

/** Returns `name` for the literal `"name"`, or else an empty string. */
export function getQuotedName(text: string): string {
  return captureGroups(unmaskText(text), /^["']([A-Za-z_]\w*)["']$/)[0];
}

export function listArguments(call: string): string[] {
  return splitItems(splitTrailer(call)[1]);
}
