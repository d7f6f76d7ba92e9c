import { CLAUSE_KEYWORDS, HEADER_START } from '@/domain/errors/block-keywords';
import type { ErrorContext } from '@/domain/errors/error-context';
import { captureGroups } from '@/domain/errors/expressions';
import { repairCondition } from '@/domain/errors/line-repair';
import { matchLine } from '@/domain/errors/match-line';
import { adviseRewrite, type ErrorRule, type RuleResult } from '@/domain/errors/rule';
import {
  findEnclosing,
  findPreviousSibling,
  getFirstWord,
  hasBody,
  regex,
  type Statement,
} from '@/domain/errors/statements';
import { COMPOUND_KEYWORDS } from '@/domain/syntax/python-names';

function describeDetachedClause({ statements, marked }: ErrorContext, clause: Statement): string {
  const opening = marked.startsWith('el') ? 'if' : 'try';
  const firstLineNumber = findEnclosing(clause, 'def')?.lineNumber ?? 0;
  const headers = statements
    .filter(({ lineNumber }) => lineNumber > firstLineNumber && lineNumber < clause.lineNumber)
    .filter((header) => getFirstWord(header) === opening);
  const sibling = findPreviousSibling(clause);
  if (headers.length === 0)
    return `\`${marked}\` only works after a block that starts with \`${opening}\`, and there is none above it. Start with \`${opening}\`.`;
  if (!headers.some(({ indent, parent }) => indent === clause.indent && parent === clause.parent))
    return `\`${marked}\` must line up exactly with its \`${opening}\`. Give it the same indentation as line ${headers.pop()?.lineNumber}.`;
  return /^(?:else|finally)$/.test(getFirstWord(sibling))
    ? `The \`${getFirstWord(sibling)}\` on line ${sibling?.lineNumber} already ends this \`${opening}\`, so no \`${marked}\` can follow. ${opening === 'if' ? 'Use `elif` with a condition for the earlier choices.' : 'Move this block above it.'}`
    : `Line ${sibling?.lineNumber} is not indented under the \`${opening}\`, so it cuts this \`${marked}\` off from it. Indent that line, or move it below the \`${marked}\` block.`;
}

function explainDetachedClause(context: ErrorContext): RuleResult {
  const { statement, marked, before, after, line } = context;
  if (!statement || before !== '' || !CLAUSE_KEYWORDS.includes(marked)) return null;
  const message = 'A `match` has no `else`. Write `case _:` for every other value.';
  if (marked === 'else' && getFirstWord(statement.parent) === 'match')
    return { message, entryId: 'match' };
  const cause = 'Each kind of error gets an `except` of its own, not an `elif`.';
  return /^elif \w+Error:$/.test(line)
    ? { ...adviseRewrite(cause, line, `except${after}`), entryId: 'except' }
    : { message: describeDetachedClause(context, statement), entryId: marked };
}

/** Without its second `for`, the line is valid and fails at run time. */
export const TWO_LOOPS_RULE: ErrorRule = {
  title: 'Two loops, one line',
  entryId: 'zip',
  explain: matchLine([
    /^for (\w+) in ([\w.]+)(?:,| and|) (?:for )?(\w+) in ([\w.]+):?$/,
    'To go through two lists side by side, pair them with `zip()`.',
    'for $1, $3 in zip($2, $4):',
  ]),
};

export const BLOCK_RULES: ErrorRule[] = [
  {
    title: 'Colon comes too early',
    entryId: 'colon',
    explain: matchLine(
      [
        /^(if|elif|while|for|def|class) *: *(.+?):?$/,
        'The colon goes at the end of the line.',
        '$1 $2:',
      ],
      [
        /^((?:if|elif|while) [^:]+): *((?:and|or) .+?):?$/,
        'The colon goes after the whole condition.',
        '$1 $2:',
      ],
      [
        regex`^(${COMPOUND_KEYWORDS}\b[^:]+): *(\)+)$`,
        'The colon goes after the closing bracket.',
        '$1$2:',
      ],
    ),
  },
  TWO_LOOPS_RULE,
  {
    title: 'for written incorrectly',
    entryId: 'for',
    explain: matchLine(
      [
        /^for *\(([\w, ]+ in .+)\) *:?$/,
        'A `for` line has no brackets around its parts.',
        'for $1:',
      ],
      [/^(for \w+) range in *(\(.*\)):?$/, '`in` comes before `range`.', '$1 in range$2:'],
      [
        /^(for .* in range\(\w+)(?: to | *: *| *; *)(\w+\)):?$/,
        '`range` takes its start and its stop with a comma between them, and ends just before the stop.',
        '$1, $2:',
      ],
      [
        /^(for .+? in [^[]+?):? +(?:if|where|while) (?!.* else )(.+):$/,
        'A `for` line cannot also test a condition. End it as `$1:` and put `if $2:` on an indented line below.',
      ],
    ),
  },
  {
    title: 'elif after else',
    entryId: 'elif',
    pattern: /^'elif' block follows an 'else'/,
    explain:
      '`else` catches everything that is left, so it has to come last. Move this `elif` block above the `else`.',
  },
  {
    title: 'try without except',
    entryId: 'try',
    pattern: /^expected 'except' or 'finally'/,
    explain:
      'A `try` block must be followed straight away by `except` or `finally`, lined up with the `try`. Add one, and keep every line before it indented.',
  },
  {
    title: 'Branch has no start',
    entryId: 'else',
    pattern: /^invalid syntax$/,
    explain: explainDetachedClause,
  },
  {
    title: 'else with a condition',
    entryId: 'elif',
    explain: ({ line, statement }) => {
      const [condition] = captureGroups(line, /^else\b[ :]*([^:; ].*?):?$/);
      return (
        condition &&
        (line.endsWith(':') || hasBody(statement)) &&
        `\`else\` means "in every other case", so it takes no condition. Write \`elif ${condition}:\`, or just \`else:\`.`
      );
    },
  },
  {
    title: 'Missing condition',
    entryId: 'if',
    explain: matchLine(
      [
        /^elif *:?$/,
        '`elif` needs a condition to test before the colon. Add one, or write `else:` to cover every other case.',
      ],
      [
        /^(if|while) *:?$/,
        '`$1` needs a condition to test before the colon. Add one, as in `$1 count < 5:`.',
      ],
    ),
  },
  {
    title: 'Incomplete for loop',
    entryId: 'for',
    explain: ({ statement, error }) => {
      const text = statement?.text ?? '';
      const isIncomplete = /^for\b/.test(text) && !/^for\b.*[^ ] *\bin\b *[^ :]/.test(text);
      if (!isIncomplete && !error.message.startsWith("'in' expected")) return null;
      const [name, values] = captureGroups(
        text,
        /^for (\w+) +(?:(?:of|on|is|im|ni|from|=) +|in(?=range))?(?!in\b)([\w["'].*?):?$/,
      );
      const header = `for ${name} in ${/^\d+$/.test(values) ? `range(${values})` : values}:`;
      if (name && name !== 'in' && !/= *\d/.test(text))
        return adviseRewrite('A `for` loop needs the word `in` after its variable.', text, header);
      return `A \`for\` loop needs a variable, the word \`in\` and something to go through, as in \`for i in range(5)\`.${/[<>]/.test(text) ? ' To repeat while a condition holds, use `while`.' : ''}`;
    },
  },
  {
    title: 'Condition on two lines',
    entryId: 'and',
    pattern: /^expected ':'/,
    explain: ({ statement }) =>
      /^(?:and|or)$/.test(getFirstWord(statement?.next)) &&
      `A condition ends with its line, unless it is in brackets. Join the two lines: \`${repairCondition(`${statement?.text} ${statement?.next?.text}`)}\`.`,
  },
  {
    title: 'Missing colon',
    entryId: 'colon',
    explain: ({ statement, tokens, error, marked, after, before, line }) => {
      const keyword = getFirstWord(statement);
      const hasColon = tokens.some(({ text, opener }) => text === ':' && !opener);
      if (!HEADER_START.test(statement?.text ?? '') || hasColon || !before) return null;
      const header = line.replace(/ *[;,.]$/, '');
      const cause = `A line that starts with \`${keyword}\` must end with a colon.`;
      if (/^[ ;,.]*$/.test(marked + after) && !/(?:[-+*/%<>=]|\b(?:and|or|not|in))$/.test(header))
        return adviseRewrite(cause, line, `${header}:`);
      const isBeforeAssignment =
        /[<>=]|\) *$/.test(before) && /^[\w.]+ *[-+*/]?=(?!=)/.test(marked + after);
      return (
        ((isBeforeAssignment && error.message === 'invalid syntax') ||
          /^(?:print|return|raise|break|continue|pass)$/.test(marked) ||
          error.message === "expected ':'") &&
        `Python needs a colon after \`${before.trim()}\`. The rest can follow it, or go on an indented line below.`
      );
    },
  },
];
