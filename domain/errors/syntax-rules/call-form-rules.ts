import { findDefinition, isUsedElsewhere } from '@/domain/errors/definitions';
import type { ErrorContext } from '@/domain/errors/error-context';
import { captureGroups, hasOpenBracket, maskBrackets } from '@/domain/errors/expressions';
import { matchLine } from '@/domain/errors/match-line';
import type { ErrorRule, RuleResult } from '@/domain/errors/rule';
import { countEdits } from '@/domain/errors/spelling';
import { createNamePattern } from '@/domain/errors/statements';

const COMMON_CALLABLE =
  /^(?:print|exec|input|len|range|int|float|str|round|abs|sorted|type|enumerate|zip|append|write|\w+Error|Exception)$/;
const HEADER_WITHOUT_COLON = /^(?:if|elif|else|for|while)\b[^:]*$/;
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

  const [head, rest, colon] = captureGroups(
    line,
    createNamePattern(/^(.*?)\bNAME\b *(.+?)(:?);?$/, name),
  );
  const isOtherStatement = /^(?:def|except)\b/.test(head) || /^[\w ]+=[^=]|^[({]/.test(rest);
  const hasEarlierMistake =
    (before + marked).length < head.length || (name === 'print' && HEADER_WITHOUT_COLON.test(head));
  if (isOtherStatement || hasEarlierMistake) return null;
  if (error.message.startsWith('unmatched'))
    return `The \`(\` after \`${name}\` is missing. Write \`${head}${name}(${rest}${colon}\`.`;

  const cause = `\`${name}\` needs round brackets around what you give it`;
  const isEndUnknown =
    hasOpenBracket(head) || tokens.some((token) => token.lineNumber > lineNumber);
  if (isEndUnknown) return `${cause}. Write \`${name}(…)\`.`;
  const argumentEnd = maskBrackets(rest).search(name === 'len' ? ANY_OPERATOR : TEST_OPERATOR);
  if (head && name !== 'print' && argumentEnd > 0)
    return `${cause}. Write \`${head}${name}(${rest.slice(0, argumentEnd)})${rest.slice(argumentEnd)}${colon}\`.`;
  const [firstWord] = captureGroups(rest, /^(\w+)/);
  return SEVERAL_BARE_WORDS.test(rest) && !isUsedElsewhere(context, firstWord)
    ? `${cause}, and text needs quotes. Write \`${head}${name}("${rest}${colon}")\`.`
    : `${cause}. Write \`${head}${name}(${rest})${colon}\`.`;
}

/** Calls written as commands, without round brackets. */
export const CALL_FORM_RULES: ErrorRule[] = [
  {
    title: 'Printing needs print()',
    lessonId: 'first-program',
    explain: ({ line }) => {
      const [word, value] = captureGroups(line, /^(\w+) +(["'].*|\w+)$/);
      const isPrintWord =
        /^(?:echo|puts|say|display|output|write)$/i.test(word) ||
        (word !== 'print' && countEdits(word, 'print') <= 1);
      return (
        isPrintWord &&
        `Python shows text with \`print\`, in small letters and with brackets. Write \`print(${value})\`.`
      );
    },
  },
  {
    title: 'Call without brackets',
    lessonId: 'first-program',
    explain: explainBareCall,
  },
  {
    title: 'Extra word before call',
    lessonId: 'defining-a-function',
    explain: matchLine([
      /^(call|run) (\w+\(.*\))$/i,
      'A function runs when you write its name and brackets, without `$1`. Write `$2`.',
    ]),
  },
  {
    title: 'raise written incorrectly',
    lessonId: 'raise',
    explain: ({ statement }) => {
      const [name, argument] = captureGroups(statement?.text ?? '', /^raise (\w+) *[,:=] *(.+)/);
      return (
        name &&
        `The message goes in brackets after the exception's name. Write \`raise ${name}${argument.startsWith('(') ? argument : `(${argument})`}\`.`
      );
    },
  },
];
