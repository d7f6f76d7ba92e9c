import { captureGroups, maskBrackets } from '@/domain/errors/expressions';
import type { ErrorRule } from '@/domain/errors/rule';
import { isOperandEnd } from '@/domain/errors/scan-program';

const TRAILING_OPERATOR = /([-+*/%<>=!&|^@]+|\b(?:and|or|not|in|is|if|else)) *$/;
const BINARY_OPERATOR = /^(?:[-+*/%<>=!&|^@]+|and|or|in|is)$/;

/** Diagnoses a bare "invalid syntax" from the token that Python marks and the one before it. */
export const PUNCTUATION_RULES: ErrorRule[] = [
  {
    title: 'Half a comparison',
    lessonId: 'and-or-not',
    explain: ({ before, marked, after }) => {
      const [keyword] = captureGroups(before, /\b(and|or) *$/);
      const [subject] = captureGroups(before, /\b([\w.]+(?:\(\w*\)|\[\w+\])?) *(?:[<>]|[=!]=)/);
      return (
        keyword &&
        /^(?:[<>]=?|[=!]=)$/.test(marked) &&
        `Each side of \`${keyword}\` must be a whole comparison. Repeat the name: \`${before}${subject || '…'} ${marked}${after}\`.`
      );
    },
  },
  {
    title: 'Two operators together',
    lessonId: 'numbers-and-arithmetic',
    explain: ({ before, marked }) => {
      const [operator] = captureGroups(before, TRAILING_OPERATOR);
      return (
        operator &&
        operator !== 'if' &&
        BINARY_OPERATOR.test(marked) &&
        `\`${operator}\` is followed straight away by \`${marked}\`. Remove one of them, or put a value between them.`
      );
    },
  },
  {
    title: 'Missing value',
    lessonId: 'variables',
    explain: ({ before, marked, after, line }) => {
      const isAtEnd = (marked + after).trim() === '';
      const [operator] = captureGroups(isAtEnd ? line : before, TRAILING_OPERATOR);
      if (operator && (isAtEnd || /^(?:[)\]},:;]|for)$/.test(marked))) {
        return `\`${operator}\` needs a value after it${isAtEnd ? ', on the same line' : ''}. Add the value${operator === '=' ? ' that you want to store' : `, or remove the \`${operator}\``}.`;
      }
      const [danglingOperator] = captureGroups(line, /[\w"')\]] *([-+*/%]) *[)\],]/);
      if (danglingOperator)
        return `\`${danglingOperator}\` needs a value after it. Add the value, or remove the \`${danglingOperator}\`.`;
      const lacksLeftValue =
        /(?:^|[([{,]|\b(?:if|elif|while|return)) *$/.test(before) &&
        (BINARY_OPERATOR.test(marked) || (marked === 'for' && before !== ''));
      return (
        lacksLeftValue &&
        `\`${marked}\` needs a value or a name in front of it, on the same line. Add one, or put quotes around the symbol if it is text.`
      );
    },
  },
  {
    title: 'Comma in wrong place',
    lessonId: 'printing-several-things',
    explain: ({ marked, before }) => {
      if (marked.startsWith(',') && /(?:^|[,([{]) *$/.test(before))
        return 'There is a comma here with no value before it. Remove the extra comma, or fill in the value.';
      return (
        marked === ',' &&
        /^(?:if|elif|while)\b/.test(before) && {
          message:
            'A condition cannot contain a comma. Join conditions with `and` or `or`, test several values with `in (1, 2)`, and write decimals with a dot.',
          lessonId: 'and-or-not',
        }
      );
    },
  },
  {
    title: 'Dot in wrong place',
    lessonId: 'reading-an-error',
    explain: ({ before, marked, line }) => {
      const [name, index] = captureGroups(line, /\b([A-Za-z_]\w*)\.(\d+)\b/);
      if (name)
        return `A dot cannot be followed by a number. To get an item, write \`${name}[${index}]\`.`;
      return (
        (/\D\. *$/.test(before) || marked === '.' || /["')]\. *["'(]/.test(line)) &&
        'A dot must sit between a value and a name, as in `name.upper()`. Remove this one, or use a comma if you meant to separate two values.'
      );
    },
  },
  {
    title: 'Colon in wrong place',
    lessonId: 'if-statements',
    explain: ({ marked, line, error, tokens, before }) => {
      const isHeader =
        /^(?:if|elif|else|for|while|def|class|try|except|finally|with|match|case|async)\b/.test(
          line,
        );
      if (!isHeader && line.endsWith(':') && !tokens[tokens.length - 1]?.opener) {
        return `Only a line that starts a block, such as \`if\` or \`def\`, ends with a colon. Write \`${line.slice(0, -1)}\`.`;
      }
      if (marked !== ':' && !/for annotation|can be annotated/.test(error.message)) return null;
      return isHeader && !/\(_*$/.test(maskBrackets(before))
        ? 'This line needs exactly one colon, at its very end. Remove the other one.'
        : 'Python did not expect a colon here. Use a comma between values and `=` to store one, or move the colon inside the quotes if it is text.';
    },
  },
  {
    title: 'Semicolon in wrong place',
    lessonId: 'printing-several-things',
    explain: ({ marked }) =>
      marked === ';' &&
      'Python does not use a semicolon here. Separate values with commas, and put each instruction on its own line.',
  },
  {
    title: 'Wrong kind of brackets',
    lessonId: 'first-program',
    explain: ({ tokens }) => {
      const owner = tokens.find(
        ({ text, previous }) => text === '{' && isOperandEnd(previous),
      )?.previous;
      if (owner?.kind === 'string')
        return {
          message:
            'Braces only show a value when they are inside the quotes of an f-string, as in `f"Hello {name}"`.',
          lessonId: 'f-strings',
        };
      return (
        owner &&
        `Curly brackets cannot follow \`${owner.text}\`. Use \`( )\` to call a function, or \`[ ]\` to get an item.`
      );
    },
  },
  {
    title: 'Keyword in mid-line',
    lessonId: 'if-statements',
    explain: ({ marked, before }) =>
      /^(?:if|elif|else|for|except)$/.test(marked) &&
      before !== '' &&
      `\`${marked}\` cannot be in the middle of this line. Start a new line with it, and indent the code that belongs to it.`,
  },
];
