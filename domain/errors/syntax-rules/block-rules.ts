import type { ErrorContext } from '@/domain/errors/error-context';
import { captureGroups } from '@/domain/errors/expressions';
import { repairCondition } from '@/domain/errors/line-repair';
import { matchLine } from '@/domain/errors/match-line';
import type { ErrorRule, RuleResult } from '@/domain/errors/rule';
import {
  findEnclosing,
  findPreviousSibling,
  getFirstWord,
  hasBody,
} from '@/domain/errors/statements';

const HEADER_KEYWORD = /^(?:if|elif|else|for|while|def|class|try|except|finally|with|match|case)$/;

function explainDetachedClause({
  statement,
  statements,
  marked,
  before,
  after,
}: ErrorContext): RuleResult {
  if (!statement || before !== '' || !/^(?:else|elif|except|finally)$/.test(marked)) return null;
  if (marked === 'else' && getFirstWord(statement.parent) === 'match')
    return {
      message: 'A `match` has no `else`. Write `case _:` for every other value.',
      entryId: 'match',
    };
  if (marked === 'elif' && /^ \w+Error:$/.test(after))
    return {
      message: `Each kind of error gets an \`except\` of its own, not an \`elif\`. Write \`except${after}\`.`,
      entryId: 'except',
    };
  const opening = /^el/.test(marked) ? 'if' : 'try';
  const entryId = marked;
  const scope = findEnclosing(statement, 'def');
  const headers = statements.filter(
    (header) =>
      header.lineNumber < statement.lineNumber &&
      header.lineNumber > (scope?.lineNumber ?? 0) &&
      getFirstWord(header) === opening,
  );
  const alignedHeader = headers
    .filter(({ indent, parent }) => indent === statement.indent && parent === statement.parent)
    .pop();
  const header = alignedHeader ?? headers.pop();
  const sibling = findPreviousSibling(statement);
  if (!header)
    return {
      message: `\`${marked}\` only works after a block that starts with \`${opening}\`, and there is none above it. Start with \`${opening}\`.`,
      entryId,
    };
  if (!alignedHeader)
    return {
      message: `\`${marked}\` must line up exactly with its \`${opening}\`. Give it the same indentation as line ${header.lineNumber}.`,
      entryId,
    };
  if (/^(?:else|finally)$/.test(getFirstWord(sibling))) {
    return {
      message: `The \`${getFirstWord(sibling)}\` on line ${sibling?.lineNumber} already ends this \`${opening}\`, so no \`${marked}\` can follow. ${opening === 'if' ? 'Use `elif` with a condition for the earlier choices.' : 'Move this block above it.'}`,
      entryId,
    };
  }
  return {
    message: `Line ${sibling?.lineNumber} is not indented under the \`${opening}\`, so it cuts this \`${marked}\` off from it. Indent that line, or move it below the \`${marked}\` block.`,
    entryId,
  };
}

export const BLOCK_RULES: ErrorRule[] = [
  {
    title: 'Colon comes too early',
    entryId: 'colon',
    explain: matchLine(
      [
        /^(if|elif|while|for|def|class) *: *(.+?):?$/,
        'The colon goes at the end of the line. Write `$1 $2:`.',
      ],
      [
        /^((?:if|elif|while) [^:]+): *((?:and|or) .+?):?$/,
        'The colon goes after the whole condition. Write `$1 $2:`.',
      ],
      [
        /^((?:if|elif|while|for|def)\b[^:]+): *(\)+)$/,
        'The colon goes after the closing bracket. Write `$1$2:`.',
      ],
    ),
  },
  {
    title: 'Two loops, one line',
    entryId: 'zip',
    explain: matchLine([
      /^for (\w+) in ([\w.]+)(?:,| and|) for (\w+) in ([\w.]+):?$/,
      'To go through two lists side by side, pair them with `zip()`. Write `for $1, $3 in zip($2, $4):`.',
    ]),
  },
  {
    title: 'for written incorrectly',
    entryId: 'for',
    explain: matchLine(
      [
        /^for *\(([\w, ]+ in .+)\) *:?$/,
        'A `for` line has no brackets around its parts. Write `for $1:`.',
      ],
      [/^(for \w+) range in *(\(.*\)):?$/, '`in` comes before `range`. Write `$1 in range$2:`.'],
      [
        /^(for .* in range\(\w+)(?: to | *: *| *; *)(\w+\)):?$/,
        '`range` takes its start and its stop with a comma between them, and ends just before the stop. Write `$1, $2:`.',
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
    explain: ({ line }) => {
      const [keyword] = captureGroups(line, /^(if|elif|while) *:?$/);
      const advice =
        keyword === 'elif'
          ? 'Add one, or write `else:` to cover every other case'
          : `Add one, as in \`${keyword} count < 5:\``;
      return (
        keyword && {
          message: `\`${keyword}\` needs a condition to test before the colon. ${advice}.`,
          entryId: keyword,
        }
      );
    },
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
      if (name && name !== 'in')
        return `A \`for\` loop needs the word \`in\` after its variable. Write \`for ${name} in ${/^\d+$/.test(values) ? `range(${values})` : values}:\`.`;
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
    explain: ({ statement, tokens, error, marked, after, before }) => {
      const keyword = getFirstWord(statement);
      if (!statement || !HEADER_KEYWORD.test(keyword)) return null;
      if (tokens.some(({ text, opener }) => text === ':' && !opener)) return null;
      const header = statement.text.replace(/ *[;,.]$/, '');
      const isAtEnd = /^[ ;,.]*$/.test(marked + after);
      if (isAtEnd && !/(?:[-+*/%<>=]|\b(?:and|or|not|in))$/.test(header)) {
        return `A line that starts with \`${keyword}\` must end with a colon. Write \`${header}:\`.`;
      }
      const isBeforeAssignment =
        /[<>=]|\) *$/.test(before) &&
        /^[\w.]+ *[-+*/]?=(?!=)/.test(marked + after) &&
        error.message === 'invalid syntax';
      const isBeforeStatement =
        isBeforeAssignment ||
        /^(?:print|return|break|continue|pass)$/.test(marked) ||
        error.message === "expected ':'";
      return (
        isBeforeStatement &&
        `Python needs a colon after \`${before.trim()}\`. Add it, and put the rest on an indented line below.`
      );
    },
  },
];
