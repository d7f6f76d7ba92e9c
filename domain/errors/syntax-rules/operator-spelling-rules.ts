import { captureGroups, isName } from '@/domain/errors/expressions';
import {
  CONDITION_SIGN,
  OPERATOR_REPLACEMENTS,
  repairCondition,
  replaceOperators,
} from '@/domain/errors/line-repair';
import { matchLine } from '@/domain/errors/match-line';
import type { ErrorRule } from '@/domain/errors/rule';
import { isOperandEnd } from '@/domain/errors/scan-program';

/** `(a, b) => …`; the group is the parameters. */
const ARROW_FUNCTION = /(?:= *\(|key *= *|lambda )([\w, ]*?)\)? *[=-]>/;

/** `a && b` or `a || b` between plain names that do not look like booleans; the group is the symbol. */
const DOUBLED_SET_OPERATOR = /\b(?!is_|has_)\w+ *([&|])\1 *(?!is_|has_)\w+\b(?![.(])/;

/** `text does not contain part`; the groups are the text and the part. */
const NEGATED_CONTAINS = /\b(\w+) (?:does )?not (?:contain|include)s? ("[^"]*"|'[^']*'|\w+)/;

/** Operators written as in mathematics or in another language. */
export const OPERATOR_SPELLING_RULES: ErrorRule[] = [
  {
    title: 'Return type needs ->',
    entryId: 'type-hint',
    explain: matchLine([
      /^(def \w+\(.*\))(?: *(?:: *->|=>|- >|-->|>|returns) *|: *(?=\w+:$))([\w[\], |]+):?$/,
      'A return type goes after `->`, and the colon comes last. Write `$1 -> $2:`.',
    ]),
  },
  {
    title: 'Arrow instead of lambda',
    entryId: 'lambda',
    explain: ({ line }) => {
      const [parameters] = captureGroups(line, ARROW_FUNCTION);
      return (
        parameters &&
        `Python writes a short function with \`lambda\` and a colon, not an arrow. Start it with \`lambda ${parameters}:\`.`
      );
    },
  },
  {
    title: 'Not a Python operator',
    entryId: 'equal',
    explain: ({ line }) => {
      const [pattern, operator = ''] =
        OPERATOR_REPLACEMENTS.find(([candidate]) => candidate.test(line)) ?? [];
      if (!pattern || /^(?:if |while )?not *=/.test(line)) return null;
      const [symbol] = captureGroups(line, DOUBLED_SET_OPERATOR);
      if (symbol && !CONDITION_SIGN.test(line))
        return {
          message: `Python has no \`${symbol}${symbol}\`. Write \`${symbol}\` between two sets, or \`${operator}\` between two conditions.`,
          entryId: 'intersection',
        };
      const correctedLine = repairCondition(replaceOperators(line));
      const message = `Python writes \`${pattern.exec(line)?.[0]}\` as \`${operator}\`. Try \`${correctedLine}\`.`;
      if (/^[-+*/]/.test(operator)) return { message, entryId: 'augmented-assignment' };
      return isName(operator) ? { message, entryId: 'and' } : message;
    },
  },
  {
    title: 'Name in angle brackets',
    entryId: 'variable',
    explain: matchLine([
      /^.*(?:[(,=+[]|\b(?:if|in|return)) *<(\w[\w ]*)>.*$/,
      'In an example, `<$1>` stands for a name or a value of your own. Write yours without the `<` and `>`.',
    ]),
  },
  {
    title: 'Bars instead of abs()',
    entryId: 'abs',
    explain: matchLine([
      /^(.*(?:[-+*/=(,<>]|\b(?:if|elif|while|return)) *)\|([^|]+)\|(.*)$/,
      'Python gets the size of a number with `abs()`, not with bars. Write `$1abs($2)$3`.',
    ]),
  },
  {
    title: 'Extra word in comparison',
    entryId: 'equal',
    explain: matchLine([
      /^(.*)\bis ((?:not )?in\b|[<>]=?|[=!]=)(.*)$/,
      '`$2` needs no `is` before it. Write `$1$2$3`.',
    ]),
  },
  {
    title: 'not in wrong place',
    entryId: 'not',
    explain: ({ tokens, line }) => {
      const [whole, part] = captureGroups(line, NEGATED_CONTAINS);
      if (whole)
        return `Python tests this with \`not in\`, and the part comes first. Write \`${part} not in ${whole}\`.`;
      if (/\bin not\b/.test(line))
        return `The two words go the other way round. Write \`${line.replace(/\bin not\b/, 'not in')}\`.`;
      if (/(?:[<>]|[=!]=) *not\b/.test(line))
        return '`not` cannot follow a comparison sign. Use `!=`, or put `not` in front of the whole condition.';

      const isMisplaced = tokens.some(
        ({ text, previous }, index) =>
          text === 'not' &&
          isOperandEnd(previous) &&
          !isOperandEnd(previous?.previous) &&
          previous?.previous &&
          tokens[index + 1]?.text !== 'in',
      );
      return (
        isMisplaced &&
        '`not` cannot sit between two values. Use `!=` for "is not equal to", or put `not` in front of the whole condition.'
      );
    },
  },
  {
    title: 'Exclamation mark in code',
    entryId: 'not',
    explain: ({ marked, before, after }) => {
      if (marked !== '!') return null;
      const isPrefix =
        /^ *[\w(]/.test(after) && /(?:^|\b(?:if|elif|while|and|or|return)|[=(,]) *$/.test(before);
      return isPrefix || /^in\b/.test(after)
        ? `Python uses the word \`not\` instead of \`!\`. Write \`${repairCondition(`${before}not ${after.trim()}`)}\`.`
        : 'In code, `!` only works as part of `!=`. Remove it, or move it inside the quotes if it is text.';
    },
  },
  {
    title: 'No ++ or --',
    entryId: 'augmented-assignment',
    explain: ({ line }) => {
      const [name, operator] = captureGroups(line, /\b([\w.[\]]+) ?(\+\+|--) *(?:$|[;)\]])/);
      return (
        name &&
        `Python has no \`${operator}\`. Write \`${name} ${operator[0]}= 1\` on a line of its own.`
      );
    },
  },
];
