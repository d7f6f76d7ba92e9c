import { captureGroups, hasOpenBracket, maskBrackets } from './expressions';
import { adviseRewrite, type Diagnosis } from './rule';

export const OPERATOR_REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  [/&&/, 'and'],
  [/\|\|/, 'or'],
  [/!==|<>|=\/=|! =|\b(?:is )?not *==?|=!(?!=)|~=/, '!='],
  [/===|= =/, '=='],
  [/=>|> =|>==/, '>='],
  [/=<|< =|<==/, '<='],
  [/\+ =|=\+=/, '+='],
  [/- =|=-=/, '-='],
  [/\* =|=\*=/, '*='],
  [/\/ =|=\/=/, '/='],
  [/\* \*/, '**'],
  [/\/ \//, '//'],
];

/** A keyword or operator that shows that a line tests something. */
export const CONDITION_SIGN = /\b(?:if|elif|while|assert|not|in|is)\b|[<>]|[=!]=/;

/** The colon after a condition, what learners write in its place, or the start of the body. */
const CONDITION_END = /:(?!=)|,? (?:then|do)\b:?|(?= (?:print|return|break|continue)\b)|;?$/i;
/** Any equals sign. The group matches a valid one: in a keyword argument or a longer operator. */
const EQUALS_SIGN = /((?:\w\(|,) *\w+ *=(?!=)|[-+*/%=!<>:]=)|=/g;
const PRINT_STATEMENT = /^print +([^(].*?)[;:]?$/;
const PREFIX_EXCLAMATION_MARK = /(^|[ (])!(?!=) */g;

export function replaceOperators(text: string): string {
  return OPERATOR_REPLACEMENTS.reduce(
    (result, [pattern, operator]) =>
      result
        .split(pattern)
        .map((part) => part.trim())
        .join(` ${operator} `),
    text,
  );
}

/**
 * Corrects every common mistake in an `if`, `elif` or `while` line, so that a suggestion compiles
 * even when the line had several. Returns any other line unchanged.
 */
export function repairCondition(line: string): string {
  const [keyword, rest] = captureGroups(line, /^(if|elif|while)\b(.*)/);
  const end = CONDITION_END.exec(maskBrackets(rest));
  if (!keyword || !end || hasOpenBracket(line) || line.endsWith('\\')) return line;
  const condition = replaceOperators(rest.slice(0, end.index))
    .replace(PREFIX_EXCLAMATION_MARK, '$1not ')
    .replace(/ mod (?=\w)/g, ' % ')
    .replace(/\b(?:AND|OR|NOT)\b/g, (word) => word.toLowerCase())
    .replace(EQUALS_SIGN, (_, validSign?: string) => validSign ?? '==');
  const body = rest
    .slice(end.index + end[0].length)
    .trim()
    .replace(PRINT_STATEMENT, 'print($1)');
  return `${keyword} ${condition}: ${body}`.trimEnd();
}

/** Advises `newLine` in place of `line`, with any further mistakes in its condition corrected. */
export function adviseLine(cause: string, line: string, newLine: string): Diagnosis {
  return adviseRewrite(cause, line, repairCondition(newLine));
}
