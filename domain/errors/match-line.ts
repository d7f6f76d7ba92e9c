import type { ErrorRule } from './rule';

/** A pattern for a whole line, and its message, in which `$1` is the pattern's first group. */
type LineCorrection = [pattern: RegExp, message: string];

/** Explains the failing line with the first of `corrections` that matches it. */
export function matchLine(...corrections: LineCorrection[]): ErrorRule['explain'] {
  return ({ line }) => {
    const correction = corrections.find(([pattern]) => pattern.test(line));
    return correction && line.replace(...correction);
  };
}
