import { listBoundNames } from '@/domain/errors/definitions';
import { captureGroups } from '@/domain/errors/expressions';
import type { ErrorRule } from '@/domain/errors/rule';

/** A defined or assigned name, or a parameter; the groups are its digits and the rest. */
const NAME_WITH_LEADING_DIGITS =
  /^(?:(?:def|class|for) +|def \w+\((?:[^()]*,)? *|for [\w, ]+, *|(?=\w+ *=[^=]))(\d+)(\w+)/;

const SYMBOL_REPLACEMENTS = new Map(
  Object.entries({
    '×': '*',
    '·': '*',
    '∗': '*',
    '÷': '/',
    '⁄': '/',
    '−': '-',
    '–': '-',
    '—': '-',
    '≤': '<=',
    '≥': '>=',
    '≠': '!=',
    '²': '** 2',
    '³': '** 3',
    '‹': '<',
    '›': '>',
    '‚': ',',
    '√': 'math.sqrt()',
    '…': '...',
    '←': '=',
    '→': '->',
  }),
);

const INVALID_NUMBER = /^invalid (?:decimal|imaginary|hexadecimal|octal|binary) literal/;

export const CHARACTER_RULES: ErrorRule[] = [
  {
    title: 'Backslash outside quotes',
    entryId: 'string-literal',
    pattern: /after line continuation character|^unexpected EOF while parsing/,
    explain: ({ line }) => {
      const [escape] = captureGroups(line, /(\\[nt])(?![a-z_])/);
      if (escape)
        return `\`${escape}\` only works inside quotes. Write it as text: \`"${escape}"\`.`;
      return 'Outside quotes, `\\` joins a line to the next one, so nothing may follow it, not even a space. To divide, use `/`.';
    },
  },
  {
    title: 'Symbol on a number',
    entryId: 'number-literal',
    explain: ({ line }) => {
      const [amount] = captureGroups(line, /([$£€¥₹] ?\d[\d.]*|\b\d[\d.]* ?[$£€¥₹°])/);
      return (
        amount &&
        `A number in Python cannot carry a currency sign or a unit. Write \`${amount.replace(/[^\d.]/g, '')}\` instead of \`${amount}\`, and keep the symbol for text in quotes.`
      );
    },
  },
  {
    title: 'Percent sign on number',
    entryId: 'number-literal',
    explain: ({ line }) => {
      const [amount] = captureGroups(line, /\b(\d[\d.]*) ?% *(?:$|[*/),:]|of )/);
      const advice = /\* *100 ?%/.test(line)
        ? 'Remove it, and put `"%"` in quotes where you print the result.'
        : `Write \`${amount} / 100\` instead.`;
      return (
        amount &&
        `In Python, \`%\` gives the remainder of a division and does not mean per cent. ${advice}`
      );
    },
  },
  {
    title: 'Symbol Python cannot read',
    entryId: 'syntax-error',
    pattern: /^invalid character '(.+?)'/,
    explain: ({ line }, symbol) => {
      if (/[¼-¾⅐-⅞]/.test(symbol))
        return `Python does not know the symbol \`${symbol}\`. Write the number as a decimal, such as \`1.5\`.`;
      if (/‹.*›/.test(line))
        return 'Python does not use `‹ ›` as quotes. Type `"` at both ends of the text.';
      const replacement = SYMBOL_REPLACEMENTS.get(symbol) ?? symbol.normalize('NFKC');
      return /^[ -~]+$/.test(replacement)
        ? `Python does not know the symbol \`${symbol}\`. Type \`${replacement}\` instead.`
        : `\`${symbol}\` can only appear in text or in a comment. Put it between quotes, or remove it.`;
    },
  },
  {
    title: 'Number starts with zero',
    entryId: 'number-literal',
    pattern: /^leading zeros/,
    explain: ({ marked, after }) => {
      const [digits] = captureGroups(marked + after, /^([\d_]+)/);
      return `A whole number cannot start with \`0\`. Write \`${digits.replace(/^[0_]+/, '')}\`, or \`"${digits}"\` if the zero matters, as in a phone number.`;
    },
  },
  {
    title: 'Name starts with digit',
    entryId: 'identifier',
    pattern: INVALID_NUMBER,
    explain: ({ line }) => {
      const [digits, rest] = captureGroups(line, NAME_WITH_LEADING_DIGITS);
      const suggestion = `${rest.replace(/^(?:st|nd|rd|th)?_|^(?:st|nd|rd|th)$/, '') || 'item'}_${digits}`;
      return (
        digits &&
        `A name cannot start with a digit, so \`${digits}${rest}\` is not allowed. Start it with a letter, as in \`${suggestion}\`.`
      );
    },
  },
  {
    title: 'Wrong digit for base',
    entryId: 'int',
    pattern: /^invalid (?:digit '.' in )?(hexadecimal|octal|binary) literal/,
    explain: (_, base) =>
      `Python reads this number as ${base}. After \`0b\` only 0 and 1 may follow, after \`0o\` 0 to 7, and after \`0x\` 0 to 9 and a to f.`,
  },
  {
    title: 'Letters touching a number',
    entryId: 'number-literal',
    pattern: INVALID_NUMBER,
    explain: (context) => {
      const [value, format] = captureGroups(context.line, /([\w.]*) *[:,] *(,?\.\d+f)\b/);
      if (format)
        return {
          message: `A format such as \`${format}\` only works inside an f-string. Write \`f"{${value || 'value'}:${format}}"\`.`,
          entryId: 'format-spec',
        };
      if (/\b\d[\d_]*(?:_\b|__)/.test(context.line))
        return 'An underscore in a number must sit between two digits, as in `1_000`. Remove the extra one.';
      const [left, right] = captureGroups(context.line, /\b(\d[\d.]*)[xX] ?(\d[\d.]*)/);
      if (left) return `Python multiplies with \`*\`, not \`x\`. Write \`${left} * ${right}\`.`;
      const [digits, word] = captureGroups(context.line, /\b(\d[\d.]*)([A-Za-z_]\w*)/);
      const isVariable = context.statements.some((statement) =>
        listBoundNames(statement).includes(word),
      );
      if (isVariable)
        return `Python needs \`*\` to multiply. Write \`${digits} * ${word}\` instead of \`${digits}${word}\`.`;
      return `\`${digits}${word}\` is neither a number nor a name, because a name cannot start with a digit. Write just \`${digits}\` for a number, \`${digits} * ${word}\` to multiply, or put text in quotes.`;
    },
  },
  {
    title: 'Stray symbol',
    entryId: 'syntax-error',
    pattern: /^invalid syntax$/,
    explain: ({ marked, after }) => {
      if (marked === '?' && /\S *:./.test(after))
        return {
          message: 'Python has no `? :` operator. Write `a if condition else b` instead.',
          entryId: 'else',
        };
      return (
        /^[$?]$/.test(marked) &&
        `\`${marked}\` has no meaning in Python code and cannot be part of a name. Remove it, or move it inside quotes if it is text.`
      );
    },
  },
];
