import { captureGroups, maskBrackets, splitTrailer } from '@/domain/errors/expressions';
import { matchLine } from '@/domain/errors/match-line';
import type { ErrorRule } from '@/domain/errors/rule';
import { regex } from '@/domain/errors/statements';
import { COMPOUND_KEYWORDS } from '@/domain/syntax/python-names';

/** `3 print(x)`, but not the expression `3 if x else 4`; the group is the statement. */
const NUMBERED_STATEMENT = regex`^\d+[.:)]? +(?!(?:if|else) [^:]*$)((?:\w+ *=[^=]|\w+\(|${COMPOUND_KEYWORDS}[ :]|(?:from \S+ )?import ).*)`;

/** Lines that are not Python at all, and text that is not the program's own. */
export const PASTED_TEXT_RULES: ErrorRule[] = [
  {
    title: 'Mistake in other code',
    entryId: 'syntax-error',
    explain: ({ marked }) =>
      /^(?:eval|exec)\(_*\)$/.test(maskBrackets(marked)) &&
      `The text given to \`${splitTrailer(marked)[0]}()\` is not valid Python. To read a number, use \`int()\` or \`float()\` instead.`,
  },
  {
    title: 'Copied along with code',
    entryId: 'syntax-error',
    explain: matchLine(
      [
        /^(?:>>>|\.\.\. +\w|In \[\d+\]:)/,
        'Marks such as `>>>` come from an interactive Python session and are not part of the code. Delete them from the start of each line.',
      ],
      [
        /^ˋˋˋ/,
        'The three backticks only mark where code starts and ends on a web page. Delete this line.',
      ],
      [
        NUMBERED_STATEMENT,
        'This line starts with a number, which looks like a copied line number.',
        '$1',
      ],
    ),
  },
  {
    title: 'Packages cannot be installed',
    entryId: 'package',
    explain: ({ line }) =>
      /^[$!%]? *(?:python3? -m )?(?:pip3?|conda) +\w/.test(line) &&
      "This is a command for a computer's terminal, not Python code. Snakelet has Python's standard library only, so remove the line.",
  },
  {
    title: 'A terminal command',
    entryId: 'syntax-error',
    explain: ({ line }) =>
      /^(?:\$ *)?(?:python[\d.]*|py|cd|ls|mkdir|sudo) +[-\w./]+[^=]*$/.test(line) &&
      `\`${line}\` is a command for a computer's terminal, not Python code. Remove it: here, the Run button starts your program.`,
  },
  {
    title: 'Wrong comment mark',
    entryId: 'comment',
    explain: ({ line, before, marked }) => {
      const [mark] = captureGroups(line, /(^\/\/|\/\*|^<!--|^--(?= )|^\\\\)/);
      const hasTrailingComment =
        /\/\/ *[A-Za-z]+ (?!(?:if|else|and|or|in|is|for|not)\b)\w/.test(line) ||
        (marked === '//' && /[:;] *$/.test(before));
      return (
        (mark || hasTrailingComment) &&
        `Python comments start with \`#\`. Write \`#\` instead of \`${mark || '//'}\`.`
      );
    },
  },
];
