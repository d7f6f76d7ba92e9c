import { HEADER_START } from '@/domain/errors/block-keywords';
import { captureGroups, hasOpenBracket, maskBrackets } from '@/domain/errors/expressions';
import { adviseRewrite, type ErrorRule } from '@/domain/errors/rule';
import { isOperandEnd } from '@/domain/errors/scan-program';
import { hasBody } from '@/domain/errors/statements';

const TRAILING_OPERATOR = /([-+*/%<>=!&|^@]+|\b(?:and|or|not|in|is|if|else)) *$/;
const COMPARISON_OPERATOR = /^(?:[<>]=?|[=!]=)$/;
const BINARY_OPERATOR = /^(?:[-+*/%<>=!&|^@]+|and|or|in|is)$/;

/** Diagnoses a bare "invalid syntax" from the token that Python marks and the one before it. */
export const PUNCTUATION_RULES: ErrorRule[] = [
  {
    title: 'Half a comparison',
    entryId: 'and',
    explain: ({ before, marked, after }) => {
      if (!COMPARISON_OPERATOR.test(marked)) return null;
      if (/^(?:if|elif|while) *$/.test(before))
        return `\`${marked}\` needs a value on each side, even when the line above names it. Write the variable before \`${marked}\`.`;
      const [keyword] = captureGroups(before, /\b(and|or) *$/);
      const [subject] = captureGroups(before, /\b([\w.]+(?:\(\w*\)|\[\w+\])?) *(?:[<>]|[=!]=)/);
      if (!keyword) return null;
      return `Each side of \`${keyword}\` must be a whole comparison. Repeat the name: \`${before}${subject || '…'} ${marked}${after}\`.`;
    },
  },
  {
    title: 'Two operators together',
    entryId: 'expression',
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
    entryId: 'expression',
    explain: ({ before, marked, after, line, tokens, lineNumber }) => {
      const previousLineEnd =
        tokens.filter((token) => token.lineNumber < lineNumber).pop()?.text ?? '';
      const isAtEnd = (marked + after).trim() === '';
      const [operator] = captureGroups(
        isAtEnd ? line : before || previousLineEnd,
        TRAILING_OPERATOR,
      );
      if (operator && (isAtEnd || /^(?:[)\]},:;]|for|else)$/.test(marked))) {
        return `\`${operator}\` needs a value after it${isAtEnd ? ', on the same line' : ''}. Add the value${operator === '=' ? ' that you want to store' : `, or remove the \`${operator}\``}.`;
      }
      const [danglingOperator] = captureGroups(line, /[\w"')\]] *([-+*/%]) *[)\],]/);
      if (danglingOperator)
        return `\`${danglingOperator}\` needs a value after it. Add the value, or remove the \`${danglingOperator}\`.`;
      const lacksLeftValue =
        /(?:^|[([{,]|\b(?:if|elif|while|return)) *$/.test(before) &&
        (BINARY_OPERATOR.test(marked) || (marked === 'for' && before + previousLineEnd !== ''));
      if (!lacksLeftValue) return null;
      return `\`${marked}\` needs a value or a name in front of it, on the same line. Add one, or put quotes around the symbol if it is text.`;
    },
  },
  {
    title: 'Comma in wrong place',
    entryId: 'comma',
    explain: ({ marked, before }) => {
      if (marked.startsWith(',') && /(?:^|[,([{]) *$/.test(before))
        return 'There is a comma here with no value before it. Remove the extra comma, or fill in the value.';
      const message =
        'A condition cannot contain a comma. Join conditions with `and` or `or`, test several values with `in (1, 2)`, and write decimals with a dot.';
      return marked === ',' && /^(?:if|elif|while)\b/.test(before) && { message, entryId: 'and' };
    },
  },
  {
    title: 'Dot in wrong place',
    entryId: 'dot-notation',
    explain: ({ before, marked, line }) =>
      (/\D\. *$/.test(before) || marked === '.' || /\.\d+\.$|["')]\. *["'(]/.test(line)) &&
      'A dot must sit between a value and a name, as in `name.upper()`. Add what is missing, remove the dot, or use a comma to separate two values.',
  },
  {
    title: 'Colon in wrong place',
    entryId: 'colon',
    explain: ({ marked, line, error, tokens, before, after, statement }) => {
      const isHeader = HEADER_START.test(line);
      if (
        !isHeader &&
        line.endsWith(':') &&
        !hasOpenBracket(before) &&
        !tokens[tokens.length - 1]?.opener
      ) {
        if (hasBody(statement))
          return 'This line starts a block, but not with a word that Python knows. Start it with `if`, `for`, `while`, `def` or `class`.';
        const cause = 'Only a line that starts a block, such as `if` or `def`, ends with a colon.';
        return line.length > 1 && adviseRewrite(cause, line, line.slice(0, -1));
      }
      if (marked !== ':' && !/for annotation|can be annotated/.test(error.message)) return null;
      if (/[\d)] $/.test(before) && /^ \d/.test(after))
        return 'Python divides with `/`, not with a colon. To separate two values, use a comma.';
      if (/\(_*$/.test(maskBrackets(before)))
        return 'A colon cannot go between round brackets. Separate values with a comma, or use square brackets for a slice.';
      if (isHeader)
        return (
          /:.*:/.test(maskBrackets(line)) &&
          'This line needs exactly one colon, at its very end. Remove the other one.'
        );
      return 'Python did not expect a colon here. Use `=` to store a value, or put quotes around it if it is part of some text.';
    },
  },
  {
    title: 'Semicolon in wrong place',
    entryId: 'statement',
    explain: ({ marked }) =>
      marked === ';' &&
      'Python does not use a semicolon here. Separate values with commas, and put each instruction on its own line.',
  },
  {
    title: 'Wrong kind of brackets',
    entryId: 'brackets',
    explain: ({ tokens }) => {
      const brace = tokens.find(({ text, previous }) => text === '{' && isOperandEnd(previous));
      if (!brace?.previous) return null;
      const { text, kind, lineNumber } = brace.previous;
      if (text === '}')
        return {
          message:
            'Two dictionaries or sets follow each other here. Add a comma after the first `}`.',
          line: lineNumber,
        };
      return kind === 'string'
        ? 'Braces only show a value when they are inside the quotes of an f-string, as in `f"Hello {name}"`.'
        : `Curly brackets cannot follow \`${text}\`. Use \`( )\` to call a function, or \`[ ]\` to get an item.`;
    },
  },
  {
    title: 'Keyword in mid-line',
    entryId: 'keyword',
    explain: ({ marked, before }) =>
      /^(?:if|elif|else|for|except)$/.test(marked) &&
      before !== '' &&
      !hasOpenBracket(before) &&
      `\`${marked}\` cannot be in the middle of this line. Start a new line with it, and indent the code that belongs to it.`,
  },
  {
    title: 'Keyword out of place',
    entryId: 'keyword',
    explain: ({ marked }) =>
      /^(?:as|from|async|lambda|yield|nonlocal|finally)$/.test(marked) &&
      `\`${marked}\` is one of Python's own words, and it has no meaning in this position. Put it in quotes if it is text, choose another word for a name, or remove it.`,
  },
];
