import type { ErrorContext } from '@/domain/errors/error-context';
import { captureGroups, maskBrackets } from '@/domain/errors/expressions';
import type { ErrorRule } from '@/domain/errors/rule';
import {
  getOpenerAfter,
  isOperandEnd,
  type ProgramToken,
  unmaskText,
} from '@/domain/errors/scan-program';

/** A line that cannot continue an expression. */
const STATEMENT_START = /^(?:def|class|return|while|import|try|elif)\b|^(?:if|else|for)\b.*:$/;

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

export const BRACKET_RULES: ErrorRule[] = [
  {
    title: 'Comment hides the bracket',
    lessonId: 'comments',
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
    lessonId: 'reading-an-error',
    pattern: /^'(.)' was never closed/,
    explain: ({ before, line }, opening) => {
      const closing = getClosingBracket(opening);
      const [name] = captureGroups(before, /\b(\w+)$/);
      const [text] = captureGroups(unmaskText(line), /["']([^"']*)["']$/);
      const isInsideQuotes = text.endsWith(closing) && !text.includes(opening);
      const advice = isInsideQuotes
        ? `Move the \`${closing}\` outside the quotes.`
        : `Add the missing \`${closing}\` where that part ends.`;
      return `The \`${opening}\` ${name ? `after \`${name}\`` : 'on this line'} is opened but never closed. ${advice}`;
    },
  },
  {
    title: 'Bracket closes too early',
    lessonId: 'reading-an-error',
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
    lessonId: 'reading-an-error',
    pattern: /^unmatched '(.)'/,
    explain: (_, closing) =>
      `This line has a \`${closing}\` with no \`${'([{'.charAt(')]}'.indexOf(closing))}\` to match it. Remove it, or add the opening bracket that is missing.`,
  },
  {
    title: 'Brackets do not match',
    lessonId: 'reading-an-error',
    pattern: /^closing parenthesis '(.)' does not match opening parenthesis '(.)'( on line \d+)?/,
    explain: (_, closing, opening, location) =>
      `The \`${opening}\`${location} needs a \`${getClosingBracket(opening)}\` to close it, but Python met \`${closing}\` first. Check that every bracket has a partner of the same shape.`,
  },
  {
    title: 'Bracket never closed',
    lessonId: 'reading-an-error',
    explain: (context) => {
      const opener = [findUnclosedBracket(context), findFirstUnclosedBracket(context)].find(
        (bracket) => bracket && bracket.lineNumber <= context.lineNumber,
      );
      return (
        opener && {
          message: `The \`${opener.text}\` on line ${opener.lineNumber} is never closed, so Python reads on past it. Add the missing \`${getClosingBracket(opener.text)}\`.`,
          line: opener.lineNumber,
        }
      );
    },
  },
  {
    title: 'Nested too deeply',
    lessonId: 'splitting-up-a-program',
    pattern: /^too many (?:statically )?nested/,
    explain:
      'There are more brackets or blocks inside one another than Python can follow. Split the work into smaller steps or functions.',
  },
];
