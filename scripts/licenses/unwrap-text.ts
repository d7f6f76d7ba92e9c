// A shorter line is a heading, an address or the end of a paragraph, and keeps its line break.
const WRAPPED_LINE_BREAK = /(?<=.{45})\n(?!\n|Copyright|[-*] |\(\w\) |\d+\. )/g;

/** Removes hard wrapping, indentation and ASCII borders, so that `text` reflows on a phone. */
export function unwrapText(text: string): string {
  return text
    .split('\n')
    .map((line) => line.replace(/^\* (.*) \*$/, '$1').trim())
    .map((line) => (/^[-=*]{3,}$/.test(line) ? '' : line))
    .join('\n')
    .replace(WRAPPED_LINE_BREAK, ' ')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
