import { findAdjacentOperands, isAdjacentOperand } from '@/domain/errors/adjacent-operands';
import { isUsedElsewhere } from '@/domain/errors/definitions';
import { type ErrorContext, replaceEachToken, replaceTokens } from '@/domain/errors/error-context';
import { captureGroups, maskBrackets } from '@/domain/errors/expressions';
import { findMethodOwners } from '@/domain/errors/library-names';
import type { ErrorRule } from '@/domain/errors/rule';
import { isOperand, isOperandEnd, type ProgramToken } from '@/domain/errors/scan-program';
import { BUILTINS } from '@/domain/syntax/python-names';

/** Returns the source of the value that ends with `token`, including a call's name and brackets. */
function getOperandText({ lines }: ErrorContext, token: ProgramToken): string {
  const { opener } = token;
  if (isOperand(token) || opener?.lineNumber !== token.lineNumber) return token.text;
  const first = opener.previous && isOperand(opener.previous) ? opener.previous : opener;
  return lines[token.lineNumber - 1]?.slice(first.start, token.end) ?? '';
}

/** Values with no comma, colon, dot or operator between them. */
export const MISSING_SEPARATOR_RULES: ErrorRule[] = [
  {
    title: 'Missing comma',
    entryId: 'comma',
    explain: ({ tokens }) => {
      const key = tokens.find(
        ({ kind, previous, opener }, index) =>
          kind === 'string' &&
          opener?.text === '{' &&
          isOperandEnd(previous) &&
          tokens[index + 1]?.text === ':',
      );
      return (
        key && {
          message: `The entries of a dictionary need commas between them. Add one before \`${key.text}\`.`,
          line: key.previous?.lineNumber,
        }
      );
    },
  },
  {
    title: 'Key without a value',
    entryId: 'dictionary',
    explain: (context) => {
      const [left] = findAdjacentOperands(context);
      const isKey = left?.opener?.text === '{' && /^[{,]$/.test(left.previous?.text ?? '');
      const hasEntries = context.tokens.some(
        ({ text, opener }) => text === ':' && opener === left?.opener,
      );
      const isAfterLoneKey = context.marked === ':' && /\{_*$/.test(maskBrackets(context.before));
      const isIncomplete =
        isAfterLoneKey ||
        (isKey && (hasEntries || left.kind === 'string')) ||
        /dictionary key/.test(context.error.message);
      return (
        isIncomplete &&
        'Each entry of a dictionary needs a key, a colon and a value, as in `{"tea": 2, "jam": 3}`. One entry here lacks its colon or its value.'
      );
    },
  },
  {
    title: 'Missing dot',
    entryId: 'dot-notation',
    explain: (context) => {
      const [left, right] = findAdjacentOperands(context);
      if (!left || !right) return null;
      const [edge, argument] = captureGroups(
        context.line,
        /\w (starts|ends) ?with ("[^"]*"|'[^']*'|\w+)/,
      );
      if (argument)
        return `\`${edge}with\` is a method, so it needs a dot and brackets. Write \`${left.text}.${edge}with(${argument})\`.`;
      const isMethodCall =
        findMethodOwners(right.text).length > 0 && context.line.includes(`${right.text}(`);
      return (
        (isMethodCall || /^(?:self|math|random)$/.test(left.text)) &&
        `A dot joins \`${right.text}\` to what it belongs to. Write \`${replaceTokens(context, left, right, `${left.text}.${right.text}`)}\`.`
      );
    },
  },
  {
    title: 'Two instructions, one line',
    entryId: 'statement',
    explain: (context) => {
      const [, right] = findAdjacentOperands(context);
      return (
        right?.text === 'print' &&
        !right.opener &&
        'This line holds two instructions. Start a new line before `print`.'
      );
    },
  },
  {
    title: 'Space in a name',
    entryId: 'identifier',
    explain: (context) => {
      const joinedName = findAdjacentOperands(context)
        .map(({ text }) => text)
        .join('_');
      return (
        joinedName &&
        isUsedElsewhere(context, joinedName) &&
        `A name cannot contain spaces. Write \`${joinedName}\`.`
      );
    },
  },
  {
    title: 'Missing comma or operator',
    entryId: 'comma',
    explain: (context) => {
      const [left, right] = findAdjacentOperands(context);
      const isAfterStrayBraces = left?.text === '}' && isOperandEnd(left.opener?.previous);
      if (!left || !right || isAfterStrayBraces) return null;
      const cause = `\`${getOperandText(context, left)}\` and \`${right.text}\` have nothing between them.`;
      const line = left.lineNumber;
      if (line !== right.lineNumber)
        return { message: `${cause} Add a comma at the end of line ${line}.`, line };

      const callee = right.opener?.previous;
      const next = context.tokens[context.tokens.indexOf(right) + 1];
      const isUnknownWord =
        right.kind === 'name' && !BUILTINS.has(right.text) && !isUsedElsewhere(context, right.text);
      if (isUnknownWord && callee?.text === 'print' && !/^[=(.[]$/.test(next?.text ?? ''))
        return `${cause} Put a comma or an operator between two values, and quotes around any words that are text.`;
      const isGroup =
        right.opener?.text === '(' &&
        (callee?.kind === 'keyword' ||
          /^(?:input|int|float|str|len|write|append|[-+*/])$/.test(callee?.text ?? ''));
      if (right.opener && !isGroup && !/\bif [^([]*$/.test(context.before)) {
        const correctedLine = replaceEachToken(
          context,
          context.tokens.filter(isAdjacentOperand),
          ({ text }) => `, ${text}`,
        ).replace(/ +,/g, ',');
        return {
          message: `${cause} Add a comma, as in \`${correctedLine}\`, or an operator such as \`+\`.`,
          line,
        };
      }
      if (/^(?:if|elif|while)\b/.test(context.line))
        return {
          message: `${cause} Add a comparison such as \`==\`, or join two conditions with \`and\` or \`or\`.`,
          entryId: 'equal',
        };
      if (!isUnknownWord) {
        if (left.opener?.previous?.text === 'print' && !right.opener)
          return `${cause} To show both, put them inside the brackets with a comma between them.`;
        return `${cause} Add ${left.previous ? 'an operator such as `+` or `*`' : '`=` to store a value, or brackets to call a function'}.`;
      }
      return `${cause} ${left.kind === 'name' ? 'If they are text, put quotes around them' : `If \`${right.text}\` is a unit or a note, remove it or put \`#\` before it`}; if not, add an operator.`;
    },
  },
];
