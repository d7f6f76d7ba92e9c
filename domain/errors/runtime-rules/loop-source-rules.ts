import { findAssignment } from '@/domain/errors/definitions';
import type { ErrorContext } from '@/domain/errors/error-context';
import { captureGroups } from '@/domain/errors/expressions';
import type { ErrorRule } from '@/domain/errors/rule';
import { findEnclosing, findStatement, listBody, regex } from '@/domain/errors/statements';
import { getTypeName, getValue, type KnownValue } from '@/domain/errors/values';

const MISSING_PART = /^not enough values to unpack|^list index out of range/;
const BLANK_TEXT = /^' *(?:\\n)?'$/;

interface LoopItem {
  name: string;
  value: KnownValue;
  /** What the loop iterates over. */
  source: string;
  /** True when the loop's body calls `split` on the item. */
  isSplit: boolean;
}

/** Applies `explain` to the variable of the innermost `for` loop, and marks that loop's header. */
function matchLoopItem(
  explain: (item: LoopItem, context: ErrorContext) => string | false,
): ErrorRule['explain'] {
  return (context) => {
    const loop = findEnclosing(context.statement, 'for');
    const [name, source] = captureGroups(loop?.text ?? '', /^for (\w+) in (.+):$/);
    const value = getValue(context, name);
    if (!loop || !value) return null;
    const isSplit = Boolean(findStatement(listBody(loop), regex`\b${name}(?:\.\w+\(\))*\.split\(`));
    const message = explain({ name, value, source, isSplit }, context);
    return message && { message, line: loop.lineNumber };
  };
}

/** Loops that were meant to give lines or rows, but give something else. */
export const LOOP_SOURCE_RULES: ErrorRule[] = [
  {
    title: 'Loop gives single characters',
    entryId: 'str-splitlines',
    pattern: MISSING_PART,
    explain: matchLoopItem(
      ({ name, value, source, isSplit }, context) =>
        isSplit &&
        value?.length === 1 &&
        (source.endsWith('.read()') || getTypeName(context, source) === 'str') &&
        `\`${source}\` is one piece of text, so \`${name}\` holds one character at a time. For whole lines, loop over the open file itself, or use \`.splitlines()\` on its text.`,
    ),
  },
  {
    title: 'Blank line in data',
    entryId: 'str-split',
    pattern: MISSING_PART,
    explain: matchLoopItem(
      ({ name, value, isSplit }) =>
        isSplit &&
        BLANK_TEXT.test(value.valueText) &&
        `\`${name}\` is blank this time round, so splitting it gives too few parts. Start the loop with \`if not ${name}.strip(): continue\` to skip it.`,
    ),
  },
  {
    title: 'Open file needed',
    entryId: 'open',
    typePattern: /^(?:Key|Index|Value)Error$/,
    explain: matchLoopItem(({ source }, context) => {
      const [callee, argument] = captureGroups(
        findAssignment(context, source)?.value ?? source,
        /^(csv\.(?:reader|DictReader))\(([^,]+)\)$/,
      );
      return (
        getTypeName(context, argument) === 'str' &&
        `\`${argument}\` is text, so \`${callee}()\` reads each of its characters as a row. Open the file with \`open()\`, and pass what that gives back.`
      );
    }),
  },
];
