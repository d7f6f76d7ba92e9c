import { findDefinition, isUsedElsewhere } from '@/domain/errors/definitions';
import type { ErrorContext } from '@/domain/errors/error-context';
import { captureGroups, hasOpenBracket, maskBrackets } from '@/domain/errors/expressions';
import { adviseRewrite, type ErrorRule, type RuleResult } from '@/domain/errors/rule';
import {
  getOpenerAfter,
  isOperandEnd,
  type ProgramToken,
  unmaskText,
} from '@/domain/errors/scan-program';
import { regex } from '@/domain/errors/statements';
import { COMPOUND_KEYWORDS } from '@/domain/syntax/python-names';

/** A line that cannot continue an expression. Without a final colon, `if`, `else` and `for` can. */
const STATEMENT_START = regex`^(?!(?:if|else|for)\b(?!.*:$))(?:${COMPOUND_KEYWORDS}|return|import)\b`;

/** A line that can follow a clause of a comprehension. */
const COMPREHENSION_CONTINUATION = /^ *(?:[)\]}]|(?:if|for) )/;

/** As in `x = max(_), 20`; the groups are the text before the `)`, and the function's name. */
const CALL_BEFORE_COMMA = /^([^,(]*?\b(\w+)\(_+)\) *,(?! *\2\()./;

const SINGLE_ARGUMENT_BUILTIN = /^(?:len|int|float|str|input|abs|sum|list|sorted)$/;

/** Finds a bracket that is still open where a new statement starts, or at the end of the program. */
function findUnclosedBracket({
  tokens,
  line,
  lines,
  lineNumber,
}: ErrorContext): ProgramToken | null {
  const firstToken = tokens.find((token) => token.lineNumber === lineNumber);
  const finalOpener = getOpenerAfter(tokens[tokens.length - 1]);
  const isClosedComprehension =
    !finalOpener && COMPREHENSION_CONTINUATION.test(lines[lineNumber] ?? '');
  const isNewStatement =
    isOperandEnd(firstToken?.previous) && STATEMENT_START.test(line) && !isClosedComprehension;
  return (isNewStatement && firstToken?.opener) || finalOpener;
}

/** Finds the outermost bracket that is never closed, if a line after it starts a new statement. */
function findFirstUnclosedBracket({ tokens }: ErrorContext): ProgramToken | null {
  let opener = getOpenerAfter(tokens[tokens.length - 1]);
  while (opener?.opener) opener = opener.opener;
  const hasLaterStatement = tokens.some(
    ({ kind, lineNumber, previous }) =>
      kind === 'name' && isOperandEnd(previous) && previous?.lineNumber !== lineNumber,
  );
  return hasLaterStatement ? opener : null;
}

function getClosingBracket(opening: string): string {
  return ')]}'.charAt('([{'.indexOf(opening));
}

const COMMON_CALLABLE =
  /^(?:print|exec|input|len|range|int|float|str|round|abs|sorted|type|enumerate|zip|append|write|\w+Error|Exception)$/;
const TEST_OPERATOR = / *(?:[<>]|[=!]=)| (?:and|or|not|in|is|if) /;
const ANY_OPERATOR = / *(?:[-+*/%<>]|[=!]=)| (?:and|or|not|in|is|if) /;
const SEVERAL_BARE_WORDS = /^[A-Za-z]+,? (?!(?:if|and|or|in|is|not)\b)[\w ,]+[.!?]*$/;

/** Returns a name that is directly followed by a value, or an empty string. */
function findBareCallee({ tokens, error }: ErrorContext): string {
  const argument = tokens.find(
    ({ kind, previous }) =>
      /^(?:name|string|number)$/.test(kind) &&
      previous?.kind === 'name' &&
      !/^(?:def|class|for)$/.test(previous.previous?.text ?? ''),
  );
  return argument?.previous?.text ?? captureGroups(error.message, /call to '(\w+)'/)[0];
}

function explainBareCall(context: ErrorContext): RuleResult {
  const { line, before, marked, error, tokens, lineNumber } = context;
  const name = findBareCallee(context);
  if (!COMMON_CALLABLE.test(name) && !findDefinition(context, name)) return null;

  const [head, rest, colon] = captureGroups(line, regex`^(.*?)\b${name}\b *(.+?)(:?);?$`);
  const isOtherStatement = /^(?:def|except)\b/.test(head) || /^[\w ]+=[^=]|^[({]/.test(rest);
  const hasEarlierMistake =
    (before + marked).length < head.length || (name === 'print' && /[\w)\]] *$/.test(head));
  if (isOtherStatement || hasEarlierMistake || error.message.startsWith('unmatched')) return null;
  const adviseCall = (cause: string, call: string): RuleResult =>
    adviseRewrite(cause, line, `${head}${name}(${call}`);

  const cause = `\`${name}\` needs round brackets around what you give it`;
  if (hasOpenBracket(head) || tokens.some((token) => token.lineNumber > lineNumber))
    return `${cause}. Write \`${name}(…)\`.`;
  const end = maskBrackets(rest).search(name === 'len' ? ANY_OPERATOR : TEST_OPERATOR);
  if (head && name !== 'print' && end > 0)
    return adviseCall(`${cause}.`, `${rest.slice(0, end)})${rest.slice(end)}${colon}`);
  return SEVERAL_BARE_WORDS.test(rest) && !isUsedElsewhere(context, rest.split(/\W/)[0] ?? '')
    ? adviseCall(`${cause}, and text needs quotes.`, `"${rest}${colon}")`)
    : adviseCall(`${cause}.`, `${rest})${colon}`);
}

export const BRACKET_RULES: ErrorRule[] = [
  {
    title: 'Call without brackets',
    entryId: 'function',
    explain: explainBareCall,
  },
  {
    title: 'Comment hides the bracket',
    entryId: 'comment',
    pattern: /^'(.)' was never closed/,
    explain: ({ comment }, opening) => {
      const closing = getClosingBracket(opening);
      return (
        comment.split(closing).length > comment.split(opening).length &&
        `\`#\` starts a comment, so Python skips the rest of this line, including the \`${closing}\`. Put the \`#\` in quotes if it is text, or move it outside the brackets.`
      );
    },
  },
  {
    title: 'Bracket never closed',
    entryId: 'brackets',
    pattern: /^'(.)' was never closed/,
    explain: ({ before, line }, opening) => {
      const closing = getClosingBracket(opening);
      const [name] = captureGroups(before, /\b(\w+)$/);
      const [text] = captureGroups(unmaskText(line), /["']([^"']*)["']$/);
      const message = `The \`${opening}\` ${name ? `after \`${name}\`` : 'on this line'} is opened but never closed.`;
      if (!text.endsWith(closing) || text.includes(opening))
        return `${message} Add the missing \`${closing}\` where that part ends.`;
      const correction = { oldText: line, newText: line.replace(/(.)(.)$/, '$2$1') };
      return { message, advice: `Move the \`${closing}\` outside the quotes.`, correction };
    },
  },
  {
    title: 'Bracket closes too early',
    entryId: 'brackets',
    pattern: /^unmatched '\)'/,
    explain: ({ before, after, statement, lineNumber }) => {
      const [call, name] = captureGroups(maskBrackets(before), CALL_BEFORE_COMMA);
      return (
        call &&
        !SINGLE_ARGUMENT_BUILTIN.test(name) &&
        statement?.lineNumber === lineNumber &&
        `\`${name}(\` is closed before the comma, so the last \`)\` has no partner. If the rest belongs inside, write \`${before.slice(0, call.length)}${before.slice(call.length + 1)})${after.trimEnd()}\`.`
      );
    },
  },
  {
    title: 'Bracket never opened',
    entryId: 'brackets',
    pattern: /^unmatched '(.)'/,
    explain: (_, closing) =>
      `This line has a \`${closing}\` with no \`${'([{'.charAt(')]}'.indexOf(closing))}\` to match it. Remove it, or add the opening bracket that is missing.`,
  },
  {
    title: 'Brackets do not match',
    entryId: 'brackets',
    pattern: /^closing parenthesis '(.)' does not match opening parenthesis '(.)'( on line \d+)?/,
    explain: (_, closing, opening, location) =>
      `The \`${opening}\`${location} needs a \`${getClosingBracket(opening)}\` to close it, but Python met \`${closing}\` first. Check that every bracket has a partner of the same shape.`,
  },
  {
    title: 'Bracket never closed',
    entryId: 'brackets',
    explain: (context) => {
      const opener = [findUnclosedBracket(context), findFirstUnclosedBracket(context)].find(
        (bracket) => bracket && bracket.lineNumber <= context.lineNumber,
      );
      if (!opener) return null;
      const message = `The \`${opener.text}\` on line ${opener.lineNumber} is never closed, so Python reads on past it. Add the missing \`${getClosingBracket(opener.text)}\`.`;
      return { message, line: opener.lineNumber };
    },
  },
  {
    title: 'Nested too deeply',
    entryId: 'brackets',
    pattern: /^too many (?:statically )?nested/,
    explain:
      'There are more brackets or blocks inside one another than Python can follow. Split the work into smaller steps or functions.',
  },
];
