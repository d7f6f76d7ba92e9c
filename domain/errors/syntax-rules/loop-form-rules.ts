import { matchLine } from '@/domain/errors/match-line';
import type { ErrorRule } from '@/domain/errors/rule';

/** `for` lines whose parts are recognisable but in the wrong form. */
export const LOOP_FORM_RULES: ErrorRule[] = [
  {
    title: 'Two loops, one line',
    lessonId: 'zip',
    explain: matchLine([
      /^for (\w+) in ([\w.]+)(?:,| and|) for (\w+) in ([\w.]+):?$/,
      'To go through two lists side by side, pair them with `zip()`. Write `for $1, $3 in zip($2, $4):`.',
    ]),
  },
  {
    title: 'for written incorrectly',
    lessonId: 'for-and-range',
    explain: matchLine(
      [
        /^for *\(([\w, ]+ in .+)\) *:?$/,
        'A `for` line has no brackets around its parts. Write `for $1:`.',
      ],
      [/^(for \w+) range in *(\(.*\)):?$/, '`in` comes before `range`. Write `$1 in range$2:`.'],
      [
        /^(for .* in range\(\w+)(?: to | *: *| *; *)(\w+\)):?$/,
        '`range` takes its start and its stop with a comma between them, and ends just before the stop. Write `$1, $2:`.',
      ],
      [
        /^(for .+? in [^[]+?):? +(?:if|where|while) (?!.* else )(.+):$/,
        'A `for` line cannot also test a condition. End it as `$1:` and put `if $2:` on an indented line below.',
      ],
    ),
  },
];
