/** A test case whose run completed with the wrong output. */
export interface OutputMismatch {
  /** Trimmed, and never equal to `actual`. */
  expected: string;
  actual: string;
  /** The learner's program. */
  code: string;
  testCode: string | undefined;
  /** When true, a message must not quote `expected`. */
  isHidden: boolean;
}

/** Returns a message only if the rule accounts for the whole difference between the outputs. */
export type NearMissRule = (mismatch: OutputMismatch) => string | null;

/** The message of the first of `rules` that has one. */
export function applyFirstRule(rules: NearMissRule[], mismatch: OutputMismatch): string | null {
  for (const rule of rules) {
    const message = rule(mismatch);
    if (message !== null) return message;
  }
  return null;
}

export function isEqualAfter(
  { expected, actual }: OutputMismatch,
  normalize: (output: string) => string,
): boolean {
  return normalize(expected) === normalize(actual);
}

export function findMatches(text: string, pattern: RegExp): string[] {
  return text.match(pattern) ?? [];
}

/** Returns the lines that `longer` adds to `shorter`, or null if it also drops or changes any. */
export function findAddedLines(shorter: string, longer: string): string[] | null {
  const shorterLines = shorter === '' ? [] : shorter.split('\n');
  const addedLines: string[] = [];
  let matchCount = 0;
  for (const line of longer.split('\n')) {
    if (line === shorterLines[matchCount]) matchCount += 1;
    else addedLines.push(line);
  }
  return matchCount === shorterLines.length ? addedLines : null;
}
