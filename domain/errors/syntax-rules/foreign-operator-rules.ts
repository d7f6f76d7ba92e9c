import { captureGroups, isName } from '@/domain/errors/expressions';
import {
  adviseLine,
  CONDITION_SIGN,
  OPERATOR_REPLACEMENTS,
  replaceOperators,
} from '@/domain/errors/line-repair';
import { matchLine } from '@/domain/errors/match-line';
import type { ErrorRule } from '@/domain/errors/rule';
import { isOperandEnd } from '@/domain/errors/scan-program';

/** `a && b` or `a || b` between plain names that do not look like booleans; the group is the symbol. */
const DOUBLED_SET_OPERATOR = /\b(?!is_|has_|\d)\w+ *([&|])\1 *(?!is_|has_)\w+\b(?![.(])/;

/** `text does not contain part`; the groups are the text and the part. */
const NEGATED_CONTAINS = /\b(\w+) (?:does )?not (?:contain|include)s? ("[^"]*"|'[^']*'|\w+)/;

/** Operators, casts and lambdas written as in another language or in mathematics. */
export const FOREIGN_OPERATOR_RULES: ErrorRule[] = [
  {
    title: 'Conversion written incorrectly',
    entryId: 'type-conversion',
    explain: matchLine([
      /^(.*[(=, ])\((int|float|str)\) *(\w+(?:\([^()]*\))?)(.*)$/,
      'The brackets go around the value, not around `$2`.',
      '$1$2($3)$4',
    ]),
  },
  {
    title: 'lambda written incorrectly',
    entryId: 'lambda',
    explain: matchLine(
      [
        /(?:= *\(|key *= *|lambda )([\w, ]+?)\)? *[=-]>/,
        'Python writes a short function with `lambda` and a colon, not an arrow. Start it with `lambda $1:`.',
      ],
      [/^(.*\blambda\b[\w, ]*:) *return (.+)$/, 'A `lambda` needs no `return`.', '$1 $2'],
      [
        /\blambda\b *[(\w](?![\w, *=]*:)/,
        'A `lambda` lists its parameters without brackets, then a colon, then the result. For example: `lambda a, b: a + b`.',
      ],
    ),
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
      const cause = `Python writes \`${pattern.exec(line)?.[0]}\` as \`${operator}\`.`;
      const diagnosis = adviseLine(cause, line, replaceOperators(line));
      if (/^[-+*/]/.test(operator)) return { ...diagnosis, entryId: 'augmented-assignment' };
      return isName(operator) ? { ...diagnosis, entryId: operator } : diagnosis;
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
      'Python gets the size of a number with `abs()`, not with bars.',
      '$1abs($2)$3',
    ]),
  },
  {
    title: 'Extra word in comparison',
    entryId: 'equal',
    explain: matchLine([
      /^(.*)\bis ((?:not )?in\b|[<>]=?|[=!]=)(.*)$/,
      '`$2` needs no `is` before it.',
      '$1$2$3',
    ]),
  },
  {
    title: 'not in wrong place',
    entryId: 'not',
    explain: ({ tokens, line }) => {
      const [whole, part] = captureGroups(line, NEGATED_CONTAINS);
      if (whole)
        return `Python tests this with \`not in\`, and the part comes first. Write \`${part} not in ${whole}\`.`;
      const newLine = line.replace(/\bin not\b/, 'not in');
      if (newLine !== line)
        return adviseLine('The two words go the other way round.', line, newLine);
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
      if (!isMisplaced) return null;
      return '`not` cannot sit between two values. Use `!=` for "is not equal to", or put `not` in front of the whole condition.';
    },
  },
  {
    title: 'Exclamation mark in code',
    entryId: 'not',
    explain: ({ marked, before, after, line }) => {
      if (marked !== '!') return null;
      const newLine = `${before}not ${after.trim()}`;
      const isPrefix =
        /^ *[\w(]/.test(after) &&
        /(?:^|\b(?:if|elif|while|and|or|is|return)|[=(,]) *$/.test(before);
      return isPrefix || /^ ?in\b/.test(after)
        ? adviseLine('Python uses the word `not` instead of `!`.', line, newLine)
        : 'In code, `!` only works as part of `!=`. Remove it, or move it inside the quotes if it is text.';
    },
  },
  {
    title: 'No ++ or --',
    entryId: 'augmented-assignment',
    explain: matchLine(
      [/^([\w.[\]]+) ?(([-+])\3);?$/, 'Python has no `$2`.', '$1 $3= 1'],
      [
        /\b([\w.[\]]+) ?(([-+])\3) *(?:$|[;)\]])/,
        'Python has no `$2`. Write `$1 $3= 1` on a line of its own.',
      ],
    ),
  },
];
