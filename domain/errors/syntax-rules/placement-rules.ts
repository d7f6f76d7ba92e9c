import { matchLine } from '@/domain/errors/match-line';
import type { ErrorRule } from '@/domain/errors/rule';
import { getDefinedName, getFirstWord } from '@/domain/errors/statements';

/** Errors of the symbol table and the compiler: valid statements in the wrong block. */
export const PLACEMENT_RULES: ErrorRule[] = [
  {
    title: 'dataclass is a decorator',
    entryId: 'dataclasses-dataclass',
    explain: matchLine([
      /^@?dataclass +(?:class +)?(\w+) *:?$/,
      'A dataclass takes two lines. Put `@dataclass` on a line of its own, and `class $1:` under it.',
    ]),
  },
  {
    title: 'Not inside a function',
    entryId: 'return',
    pattern: /^'(return|yield|yield from)' outside function/,
    explain: ({ statements, lineNumber }, keyword) => {
      const header = statements
        .filter(
          (statement) => statement.lineNumber < lineNumber && getFirstWord(statement) === 'def',
        )
        .pop();
      return `\`${keyword}\` only works inside a function. ${getDefinedName(header) ? `If this line belongs to \`${getDefinedName(header)}\`, indent it so that it is inside that \`def\`.` : 'Put this code under a `def`, or use `print()` to show a value.'}`;
    },
  },
  {
    title: 'Not inside a loop',
    entryId: 'break',
    pattern: /^'(break|continue)' (?:outside|not properly in) loop/,
    explain: (_, keyword) =>
      `\`${keyword}\` only works inside a \`for\` or \`while\` loop, and an \`if\` alone is not a loop. Indent it so that it is inside one, or remove it.`,
  },
  {
    title: 'Needs an async function',
    entryId: 'asyncio',
    pattern: /^'?(await|async with|async for|async)\w*'? .*outside/,
    explain: (_, keyword) =>
      `\`${keyword}\` only works inside a function that starts with \`async def\`. Move it into one, and start that with \`asyncio.run()\`.`,
  },
  {
    title: 'Declared too late',
    entryId: 'global',
    pattern: /^name '(.+)' is (?:used prior to|assigned to before) (\w+)/,
    explain: (_, name, keyword) =>
      `\`${keyword} ${name}\` must come before any use of \`${name}\`. Make it the first line of the function that changes \`${name}\`.`,
  },
  {
    title: 'Name has two roles',
    entryId: 'global',
    pattern: /^name '(.+)' is (parameter|nonlocal) and (\w+)/,
    explain: (_, name, role, keyword) =>
      `\`${name}\` is already ${role === 'parameter' ? 'a parameter of' : '`nonlocal` in'} this function, so it cannot also be \`${keyword}\`. Keep one of the two.`,
  },
  {
    title: 'No outer function variable',
    entryId: 'nonlocal',
    pattern: /^no binding for nonlocal|^nonlocal declaration not allowed/,
    explain: ({ line }) =>
      line &&
      `\`${line}\` needs a variable of that name in a surrounding function, and there is none. For a variable outside every function, use \`global\`.`,
  },
  {
    title: 'yield in a comprehension',
    entryId: 'yield',
    pattern: /^'yield' inside/,
    explain:
      '`yield` cannot be used inside a comprehension. Write an ordinary `for` loop and yield from there.',
  },
];
