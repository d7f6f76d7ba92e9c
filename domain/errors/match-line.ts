import type { ErrorContext } from './error-context';
import { adviseRewrite, type RuleResult } from './rule';

/** In `message` and `replacement`, `$1` is the pattern's first group. */
type LineForm = [pattern: RegExp, message: string, replacement?: string];

/**
 * Explains the failing line with the first of `forms` that matches it. A form with a `replacement`
 * advises writing that in place of the matched text.
 */
export function matchLine(...forms: LineForm[]): (context: ErrorContext) => RuleResult {
  return ({ line }) => {
    for (const [pattern, message, replacement] of forms) {
      const match = pattern.exec(line);
      if (!match) continue;
      const insertGroups = (template: string): string =>
        template.replace(/\$(\d)/g, (_, index: string) => match[Number(index)] ?? '');
      return replacement === undefined
        ? insertGroups(message)
        : adviseRewrite(insertGroups(message), match[0], insertGroups(replacement));
    }
    return null;
  };
}
