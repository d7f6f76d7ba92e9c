import { captureGroups, maskBrackets, splitTrailer } from '@/domain/errors/expressions';
import type { ErrorRule } from '@/domain/errors/rule';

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
    title: 'Copied prompt marks',
    entryId: 'syntax-error',
    explain: ({ line }) =>
      /^(?:>>>|\.\.\. +\w|In \[\d+\]:)/.test(line) &&
      'Marks such as `>>>` come from an interactive Python session and are not part of the code. Delete them from the start of each line.',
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
    title: 'Copied formatting marks',
    entryId: 'syntax-error',
    explain: ({ line }) =>
      line.startsWith('ˋˋˋ') &&
      'The three backticks only mark where code starts and ends on a web page. Delete this line.',
  },
  {
    title: 'Copied line number',
    entryId: 'syntax-error',
    explain: ({ line }) =>
      /^\d+[.:)]? +(?:\w+ *=[^=]|\w+\(|(?:def|for|import|while|class) )/.test(line) &&
      `This line starts with a number, which looks like a copied line number. Remove it: \`${line.replace(/^\S+ +/, '')}\`.`,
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
