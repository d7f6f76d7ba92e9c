import { matchLine } from '@/domain/errors/match-line';
import type { ErrorRule } from '@/domain/errors/rule';

/** A common keyword argument without its `=`: `print(a, end "")`. */
const OPTION_THEN_VALUE =
  /^(.*, *(?:sep|end|key|reverse|start|encoding))(?: +| *: *|(?=["']))((?:["']|True|False|lambda|len|\d).*)$/;

/** A name that is not a keyword, followed by a literal or a common call: `age 30`. */
const NAME_THEN_VALUE =
  /^(?!(?:if|elif|else|while|for|return|assert|raise|del|with|yield|not|case|match|def|class|except|self|import|from|global|try|goto) )([a-z_][\w.]*) +((?:(?:input|int|float|str|len)\(|f?["']|(?!\d+ [a-z])\d)[^=:]*)$/;

/** Statements whose parts are recognisable but in the wrong form. */
export const STATEMENT_FORM_RULES: ErrorRule[] = [
  {
    title: 'Extra symbol after return',
    lessonId: 'return-values',
    explain: matchLine([
      /^return *(==?|:|,) *(.+)$/,
      '`return` is followed directly by its value, with no `$1`. Write `return $2`.',
    ]),
  },
  {
    title: 'Word must stand alone',
    lessonId: 'break-and-continue',
    explain: matchLine([
      /^(break|continue|pass)(?: *\(\)| *:|(?: +\w+)+)$/,
      '`$1` is a whole instruction by itself. Remove everything after it.',
    ]),
  },
  {
    title: 'global with a value',
    lessonId: 'local-and-global',
    explain: matchLine(
      [
        /^(global|nonlocal) (\w+)( *[-+*/]?=.+)$/,
        '`$1` only names the variable. Write `$1 $2`, and `$2$3` on the next line.',
      ],
      [/^(global|nonlocal) *\((\w+)\)$/, '`$1` needs no brackets. Write `$1 $2`.'],
    ),
  },
  {
    title: 'with written incorrectly',
    lessonId: 'reading-a-file',
    explain: matchLine(
      [
        /^(?:\w+ *= *)?(open\(.*\)) +as +(\w+):?$/,
        '`as` needs `with` at the start of the line. Write `with $1 as $2:`.',
      ],
      [
        /^with +(\w+) *= *(.+?):?$/,
        '`with` names its file with `as`, not `=`. Write `with $2 as $1:`.',
      ],
      [
        /^with +(\w.*\))(?: +| *= *)(?!as\b)(\w+):?$/,
        '`with` needs `as` before the name. Write `with $1 as $2:`.',
      ],
    ),
  },
  {
    title: 'lambda needs no return',
    lessonId: 'functions-as-values',
    explain: matchLine([
      /^(.*\blambda\b[\w, ]*:) *return (.+)$/,
      'A `lambda` hands back its result by itself, without `return`. Write `$1 $2`.',
    ]),
  },
  {
    title: 'def before a variable',
    lessonId: 'variables',
    explain: matchLine([
      /^def (\w+ *= *[\d"'].*)$/,
      '`def` only creates functions. To create a variable, write `$1`.',
    ]),
  },
  {
    title: 'Keyword written twice',
    lessonId: 'if-statements',
    explain: matchLine(
      [
        /^((?:if|elif|while) .*\b(?:and|or)|elif|while) if (.+)$/,
        'A condition needs only the keyword at its start, so leave out the inner `if`. Write `$1 $2`.',
      ],
      [/^def (class \w.*)$/, 'A class starts with `class` alone, without `def`. Write `$1`.'],
    ),
  },
  {
    title: 'Colon comes too early',
    lessonId: 'if-statements',
    explain: matchLine(
      [
        /^(if|elif|while|for|def|class) *: *(.+?):?$/,
        'The colon goes at the end of the line. Write `$1 $2:`.',
      ],
      [
        /^((?:if|elif|while) [^:]+): *((?:and|or) .+?):?$/,
        'The colon goes after the whole condition. Write `$1 $2:`.',
      ],
      [
        /^((?:if|elif|while|for|def)\b[^:]+): *(\)+)$/,
        'The colon goes after the closing bracket. Write `$1$2:`.',
      ],
    ),
  },
  {
    title: 'case written incorrectly',
    lessonId: 'enums-and-match',
    explain: matchLine(
      [
        /^case +(?:\w+ *)?([<>]=?|[=!]=)(.+):$/,
        'A `case` holds a value to match, not a comparison. Add a guard instead: `case value if value $1$2:`.',
      ],
      [
        /^case (?!.* if )(.+) or (.+):$/,
        'In a `case`, alternatives are joined with `|`. Write `case $1 | $2:`.',
      ],
    ),
  },
  {
    title: 'Keyword needs something more',
    lessonId: 'reading-an-error',
    explain: matchLine(
      [
        /^(del|assert|global|nonlocal|with):?$/,
        '`$1` cannot stand alone. Add the name or value that it should work on.',
      ],
      [
        /^raise from\b.*/,
        '`raise` needs an exception before `from`, as in `raise ValueError("…") from error`.',
      ],
      [/^async (\w+\(.*:)$/, '`async` needs `def` after it. Write `async def $1`.'],
    ),
  },
  {
    title: 'Missing equals sign',
    lessonId: 'variables',
    explain: matchLine(
      [OPTION_THEN_VALUE, 'A named setting needs `=` before its value. Write `$1=$2`.'],
      [NAME_THEN_VALUE, 'To store a value, put `=` after the name. Write `$1 = $2`.'],
    ),
  },
];
