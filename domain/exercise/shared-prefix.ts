const MIN_OMITTED_LINE_COUNT = 12;

/**
 * The leading paragraphs that all `programs` share, such as the earlier steps of a project.
 * Returns an empty string when they are short enough to show.
 */
export function findLongSharedPrefix([firstProgram = '', ...otherPrograms]: string[]): string {
  let prefix = '';
  for (const paragraph of firstProgram.trimEnd().split('\n\n').slice(0, -1)) {
    const longerPrefix = `${prefix}${paragraph}\n\n`;
    if (!otherPrograms.every((program) => program.startsWith(longerPrefix))) break;
    prefix = longerPrefix;
  }
  return prefix.split('\n').length > MIN_OMITTED_LINE_COUNT ? prefix : '';
}
