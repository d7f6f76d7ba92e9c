import { isUsedElsewhere } from '@/domain/errors/definitions';
import { captureGroups } from '@/domain/errors/expressions';
import { matchLine } from '@/domain/errors/match-line';
import type { ErrorRule } from '@/domain/errors/rule';
import { getFirstWord } from '@/domain/errors/statements';

/** `def f(age int)` or `def f(age -> int)`; the groups are the parameter and the type. */
const HINT_WITHOUT_COLON = /^def .*?[(,] *(\w+)(?: +| *-> *)(int|float|str|bool|list|dict) *[,)]/;

/** `f "text"` or `r "text"`; the groups are the code before the prefix, the prefix and the rest. */
const DETACHED_STRING_PREFIX = /^(.*(?:[(=,+]|\breturn) *)(f|r|rf|fr) +(["'].*)$/;

/** Expressions and type hints whose parts are recognisable but in the wrong form. */
export const EXPRESSION_FORM_RULES: ErrorRule[] = [
  {
    title: 'Space before the quote',
    lessonId: 'f-strings',
    explain: (context) => {
      const [head, prefix, rest] = captureGroups(context.line, DETACHED_STRING_PREFIX);
      return (
        prefix &&
        (prefix === 'f' || !isUsedElsewhere(context, prefix)) && {
          message: `The \`${prefix}\` must touch the opening quote. Write \`${head}${prefix}${rest}\`.`,
          lessonId: prefix === 'r' ? 'regular-expressions' : undefined,
        }
      );
    },
  },
  {
    title: 'f-string written incorrectly',
    lessonId: 'f-strings',
    explain: matchLine(
      [
        /^([^"']*)("[^"]*"|'[^']*')f(\)*)$/,
        'The `f` goes before the opening quote. Write `$1f$2$3`.',
      ],
      [
        /^([^"']*[(=] *)f(?=[ {A-Z]) *([^"']*\{[^"']*\}[^"'()]*)(\)*)$/,
        'An f-string still needs its quotes. Write `$1f"$2"$3`.',
      ],
    ),
  },
  {
    title: 'Slice needs a colon',
    lessonId: 'slicing-strings',
    explain: matchLine([
      /^(.*\w\[[^[\];]*?)(?:\.\.| to | *; *)([^[\];]*\].*)$/,
      'A slice has a colon between its positions, and ends just before the second one. Write `$1:$2`.',
    ]),
  },
  {
    title: 'Conversion written incorrectly',
    lessonId: 'converting-types',
    explain: matchLine([
      /^(.*[(=, ])\((int|float|str)\) *(\w+(?:\([^()]*\))?)(.*)$/,
      'The brackets go around the value, not around `$2`. Write `$1$2($3)$4`.',
    ]),
  },
  {
    title: 'Setting outside the brackets',
    lessonId: 'printing-several-things',
    explain: matchLine([
      /^([^()]*\w\([^()]+)\),? *((?:sep|end|key|reverse|start) *=[^()]+?)(:?)$/,
      '`$2` is part of the call, so it goes inside the brackets. Write `$1, $2)$3`.',
    ]),
  },
  {
    title: 'Choice in wrong order',
    lessonId: 'else-and-elif',
    explain: matchLine([
      /^(\w+ *= *|return )if\b.*$/,
      'To choose between two values, put the first one before the `if`: `$1a if condition else b`.',
    ]),
  },
  {
    title: 'Word instead of comma',
    lessonId: 'finding-and-replacing',
    explain: matchLine([
      /^(.*\.replace\((?:"[^"]*"|'[^']*')) *(with|to|by|for) (.*)$/,
      '`replace()` takes the old text and the new text with a comma between them, not `$2`. Write `$1, $3`.',
    ]),
  },
  {
    title: 'Type hint needs colon',
    lessonId: 'docstrings-and-type-hints',
    explain: ({ line }) => {
      const [name, typeName] = captureGroups(line, HINT_WITHOUT_COLON);
      return name && `A colon joins a parameter to its type. Write \`${name}: ${typeName}\`.`;
    },
  },
  {
    title: 'Comma after a field',
    lessonId: 'dataclasses',
    explain: ({ line, statement }) =>
      getFirstWord(statement?.parent) === 'class' &&
      line === statement?.text &&
      /^\w+ *:.*,$/.test(line) &&
      `Each field has a line of its own, with no comma after it. Write \`${line.slice(0, -1)}\`.`,
  },
];
