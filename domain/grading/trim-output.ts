/** Removes trailing whitespace from each line and from the end, as grading ignores it. */
export function trimOutput(output: string): string {
  return output
    .split('\n')
    .map((line) => line.trimEnd())
    .join('\n')
    .trimEnd();
}
