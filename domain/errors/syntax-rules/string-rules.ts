import { straightenQuote } from '@/domain/editor/smart-quotes';
import { isUsedElsewhere } from '@/domain/errors/definitions';
import { captureGroups } from '@/domain/errors/expressions';
import { matchLine } from '@/domain/errors/match-line';
import { adviseRewrite, type ErrorRule } from '@/domain/errors/rule';
import { unmaskText } from '@/domain/errors/scan-program';

/** Not an apostrophe inside a word. */
const CURLY_QUOTE = /[“”‘]|’(?![a-z])/g;
const OPEN_F_STRING_FIELD = /\bf["'][^"']*\{[^{}]*$/;

/** As in `f"Say "{word}""`; the group is the quote. */
const QUOTED_F_STRING_FIELD = /\bf(["'])[^"']*\1\{[^{}]+\}[^"']*\1[^"']*\1/;

/** As in it's, we're, o'clock and O'Neill. */
const WORD_AFTER_APOSTROPHE = /^(?:[stmd]|re|ve|ll|clock|[A-Z][a-z]+)$/;

function explainInnerQuote(quote: string): string {
  const [name, otherQuote] = quote === '"' ? ['single', "'"] : ['double', '"'];
  return `The \`${quote}\` inside your text ends it too early. Put ${name} quotes (\`${otherQuote}\`) around the whole text, or write \`\\${quote}\` inside it.`;
}

/** `f "text"` or `r "text"`; the groups are the code before the prefix, the prefix and the rest. */
const DETACHED_STRING_PREFIX = /^(.*(?:[(=,+]|\breturn) *)(f|r|rf|fr) +(["'].*)$/;

export const STRING_RULES: ErrorRule[] = [
  {
    title: 'Space before the quote',
    entryId: 'f-string',
    explain: (context) => {
      const [head, prefix, rest] = captureGroups(context.line, DETACHED_STRING_PREFIX);
      if (!prefix || (prefix !== 'f' && isUsedElsewhere(context, prefix))) return null;
      const cause = `The \`${prefix}\` must touch the opening quote.`;
      const entryId = prefix === 'r' ? 'raw-string' : undefined;
      return { ...adviseRewrite(cause, context.line, head + prefix + rest), entryId };
    },
  },
  {
    title: 'f-string written incorrectly',
    entryId: 'f-string',
    explain: matchLine(
      [/^([^"']*)("[^"]*"|'[^']*')f(\)*)$/, 'The `f` goes before the opening quote.', '$1f$2$3'],
      [
        /^([^"']*[(=] *)f(?=[ {A-Z]) *([^"']*\{[^"']*\}[^"'()]*)(\)*)$/,
        'An f-string still needs its quotes.',
        '$1f"$2"$3',
      ],
    ),
  },
  {
    title: 'Curly quotes',
    entryId: 'string-literal',
    pattern: /^invalid character '([“”„‘’«»´′″])'|^unterminated (?:f-)?string/,
    explain: ({ line }, character) =>
      (character || /[“”‘’][):\s]*$/.test(unmaskText(line))) && {
        message:
          'This line has a curly quote, and Python only understands straight ones. Retype it as `"` or `\'`.',
        correction: { oldText: line, newText: line.replace(CURLY_QUOTE, straightenQuote) },
      },
  },
  {
    title: 'Apostrophe ends the text',
    entryId: 'string-literal',
    explain: (context) => {
      const word = context.tokens.find(
        ({ previous, start, text, lineNumber }) =>
          lineNumber === context.lineNumber &&
          previous?.end === start &&
          /^f?'.*[a-z]'$/i.test(unmaskText(previous.text)) &&
          WORD_AFTER_APOSTROPHE.test(text),
      );
      const correction = { oldText: `'${word?.text}`, newText: `\\'${word?.text}` };
      return word && { message: explainInnerQuote("'"), correction };
    },
  },
  {
    title: 'Quote ends the text',
    entryId: 'string-literal',
    explain: ({ line }) => {
      const [quote] = captureGroups(line, QUOTED_F_STRING_FIELD);
      return quote && explainInnerQuote(quote);
    },
  },
  {
    title: 'Backslash hides the quote',
    entryId: 'escape-sequence',
    pattern: /perhaps you escaped the end quote/,
    explain: ({ line }) =>
      /\\["'][^"']*$/.test(unmaskText(line)) &&
      'A backslash before a quote makes that quote part of the text, so this text never ends. Write `\\\\` for a real backslash, or add a closing quote.',
  },
  {
    title: 'Triple quotes never closed',
    entryId: 'string-literal',
    pattern: /^unterminated triple-quoted/,
    explain: ({ line }) =>
      `The text that starts here with \`${unmaskText(line).includes("'''") ? "'''" : '"""'}\` never ends. Close it with the same three quotes, or use one quote at each end.`,
  },
  {
    title: 'Text without quotes',
    entryId: 'string-literal',
    pattern: /^unterminated string/,
    explain: ({ before, marked, after }) =>
      /^[^"']*[a-z]$/i.test(before) &&
      /^'[a-z][^"]*$/.test(unmaskText(marked + after)) &&
      'Python reads these words as code, and the apostrophe as the start of some text. Put double quotes around the words, or start them with `#` if they are a comment.',
  },
  {
    title: 'Missing quote',
    entryId: 'string-literal',
    pattern: /^unterminated (?:[ft]-)?string/,
    explain: ({ marked, after, lines, lineNumber }) => {
      const [quote] = captureGroups(unmaskText(marked + after), /(["'])/);
      if (!quote) return null;
      const isContinued = unmaskText(lines[lineNumber] ?? '').split(quote).length === 2;
      return `One \`${quote}\` on this line has no partner. Give every piece of text the same quote at its start and its end${isContinued ? ', or use triple quotes for text on several lines' : ''}.`;
    },
  },
  {
    title: 'Backslash in text',
    entryId: 'escape-sequence',
    pattern: /^\((?:unicode|value) error\).*(?:escape|\\N)/,
    explain:
      'In text, a backslash starts a special code such as `\\n`, and this one is not a valid code. Write `\\\\` for a real backslash, or put `r` before the opening quote.',
  },
  {
    title: 'Unmatched brace in f-string',
    entryId: 'f-string',
    pattern: /^[ft]-string: single '}'/,
    explain:
      'This f-string has a `}` with no `{` before it. Add the `{`, remove the `}`, or write `}}` to show a real brace.',
  },
  {
    title: 'Unclosed brace in f-string',
    entryId: 'f-string',
    explain: ({ tokens, lineNumber, error }) =>
      (/^[ft]-string: expecting '}'/.test(error.message) ||
        tokens
          .filter((token) => token.lineNumber === lineNumber && token.kind === 'string')
          .some(({ text }) => text.split('{').length > text.split('}').length)) &&
      'A `{` in this f-string is never closed. Add `}` straight after the value that it shows.',
  },
  {
    title: 'Braces need one value',
    entryId: 'f-string',
    explain: ({ error, before }) => {
      const isInField =
        OPEN_F_STRING_FIELD.test(before) && /^invalid (?:syntax|decimal)/.test(error.message);
      return (
        (isInField || /^[ft]-string/.test(error.message)) &&
        'The braces of an f-string must hold one complete value, such as `{price}`, with any format after a colon: `{price:.2f}`. Move other words and symbols outside the braces.'
      );
    },
  },
  {
    title: 'Text and bytes mixed',
    entryId: 'encoding',
    pattern: /^bytes can only contain ASCII|^cannot mix .*bytes/,
    explain:
      'A `b` before the quotes makes raw bytes, which hold only plain ASCII and cannot be joined to text. Remove the `b`, and use `.encode()` if you need bytes.',
  },
  {
    title: 'Clashing letters before quotes',
    entryId: 'f-string',
    pattern: /^'(\w)' and '(\w)' prefixes are incompatible/,
    explain: (_, first, second) =>
      `Text cannot have both \`${first}\` and \`${second}\` before its opening quote. Keep only one of them.`,
  },
  {
    title: 'Invisible character',
    entryId: 'syntax-error',
    pattern: /^invalid non-printable character|null bytes/,
    explain:
      'There is an invisible character here, which often comes with copied text. Delete the line and type it again.',
  },
  {
    title: 'Backticks instead of quotes',
    entryId: 'string-literal',
    explain: ({ line }) =>
      /ˋ/.test(line.replace(/"[^"]*"|'[^']*'/g, '')) &&
      'Python does not use backticks. Put text between `"` quotes instead.',
  },
];
