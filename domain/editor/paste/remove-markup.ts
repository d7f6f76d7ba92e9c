import minBy from 'lodash/minBy';

import { isBlank, measureIndent, removeCommonMargin } from './pasted-indentation';

const FENCED_CODE = /^(`{3,8}|~{3,8})[^`\n]*\n([^]*?)(?:\n[^\S\n]*)?\1$/;
const PROMPT = /^\s*(?:>>>|\.\.\.|…)(?:\s|$)/;
/** Each captures the number and the code. The first that matches every line is used. */
const NUMBERED_LINE_PATTERNS = [/^\s*(\d+)(?:[.:)]|\s?\|)\s?(.*)$/, /^\s*(\d+)\s?(.*)$/];
const STATEMENT_START = /^\s*[A-Za-z_#@"']/;

function removeFence(text: string): string {
  return FENCED_CODE.exec(text.trim())?.[2] ?? text;
}

/** The output of the session is kept as comments. */
function removePrompts(lines: string[]): string[] {
  if (!/^\s*>>>\s/.test(lines.find((line) => !isBlank(line)) ?? '')) return lines;
  return lines.map((line) =>
    PROMPT.test(line) || isBlank(line) ? line.replace(PROMPT, '') : `# ${line.trim()}`,
  );
}

function hasLineNumbers(lines: string[], pattern: RegExp): boolean {
  const matches = lines.filter((line) => !isBlank(line)).map((line) => pattern.exec(line));
  const firstNumber = Number(matches[0]?.[1]);
  const codeLines = matches.map((match) => match?.[2] ?? '').filter((code) => !isBlank(code));
  const areDictionaryItems = codeLines.slice(0, -1).every((code) => /,\s*(?:#.*)?$/.test(code));
  return (
    matches.every((match, index) => Number(match?.[1]) === firstNumber + index) &&
    STATEMENT_START.test(codeLines[0] ?? '') &&
    !areDictionaryItems
  );
}

function removeLineNumbers(lines: string[]): string[] {
  const pattern = NUMBERED_LINE_PATTERNS.find((entry) => hasLineNumbers(lines, entry));
  if (!pattern) return lines;
  // The code follows each number directly, or starts in one column after left-aligned numbers.
  // The wrong reading shifts some of the lines by one space.
  const readings = [
    lines.map((line) => line.replace(pattern, '$2')),
    lines.map((line) =>
      line.replace(pattern, (_line, _digits, code: string) => code.padStart(line.length)),
    ),
  ].map(removeCommonMargin);
  return minBy(readings, (code) => code.filter((line) => measureIndent(line) % 2).length) ?? lines;
}

/** Removes a Markdown fence, line numbers and `>>>` prompts, each only if all of `text` has it. */
export function removeMarkup(text: string): string {
  return removePrompts(removeLineNumbers(removeFence(text).split('\n'))).join('\n');
}
