import { findDefinition } from '@/domain/errors/definitions';
import { splitAssignment } from '@/domain/errors/error-context';
import {
  captureGroups,
  getFirstArgument,
  getReceiver,
  hasOpenBracket,
  isName,
  splitTrailer,
} from '@/domain/errors/expressions';
import { matchLine } from '@/domain/errors/match-line';
import { INVALID_TARGET } from '@/domain/errors/message-patterns';
import type { ErrorRule } from '@/domain/errors/rule';
import { unmaskText } from '@/domain/errors/scan-program';
import { BUILTINS, KEYWORDS } from '@/domain/syntax/python-names';

/** A common keyword argument without its `=`: `print(a, end "")`. */
const OPTION_THEN_VALUE =
  /^(.*, *(?:sep|end|key|reverse|start|encoding))(?: +| *: *|(?=["']))((?:["']|True|False|lambda|len|\d).*)$/;

/** A name that is not a keyword, followed by a literal or a common call: `age 30`. */
const NAME_THEN_VALUE =
  /^(?!(?:if|elif|else|while|for|return|assert|raise|del|with|yield|not|case|match|def|class|except|self|import|from|global|try|goto) )([a-z_][\w.]*) +((?:(?:input|int|float|str|len)\(|f?["']|(?!\d+ [a-z])\d)[^=:]*)$/;

/** Expressions that cannot be assigned to, updated, deleted or unpacked. */
export const ASSIGNMENT_TARGET_RULES: ErrorRule[] = [
  {
    title: 'Missing equals sign',
    entryId: 'assignment',
    explain: matchLine(
      [OPTION_THEN_VALUE, 'A named setting needs `=` before its value. Write `$1=$2`.'],
      [NAME_THEN_VALUE, 'To store a value, put `=` after the name. Write `$1 = $2`.'],
    ),
  },
  {
    title: 'Cannot store value there',
    entryId: 'assignment',
    pattern: INVALID_TARGET,
    explain: (context) => {
      if (hasOpenBracket(context.marked)) return null;
      const [target, value] = splitAssignment(context);
      const { marked, error } = context;
      if (error.message.includes('__debug__'))
        return '`__debug__` is set by Python and cannot be changed. Choose another name.';
      const [callee, argument] = splitTrailer(marked);
      const reason = `The left of \`=\` must be the name that receives the value, and \`${marked}\` is not a name.`;
      if (/^(?:int|float|str)$/.test(callee) && isName(argument) && value && !isName(value))
        return `${reason} Convert on the right instead: \`${argument} = ${callee}(${value})\`.`;
      if (callee.endsWith('.get'))
        return `${reason} To change an entry, use square brackets: \`${getReceiver(marked)}[${getFirstArgument(marked)}]\`.`;
      if (error.message.startsWith("'tuple'"))
        return 'An update such as `+=` changes one variable at a time. Give each variable a line of its own.';
      if (
        error.message.includes('function call') &&
        !BUILTINS.has(callee) &&
        !argument.includes('=') &&
        !findDefinition(context, callee) &&
        /^(?:self\.)?\w+$/.test(callee)
      ) {
        return `${reason} ${argument ? `To change an item, use square brackets: \`${callee}[${argument}]\`.` : `Leave out the brackets: \`${callee}\`.`}`;
      }
      if (target === marked && isName(value) && !KEYWORDS.has(value))
        return `${reason} Swap the sides: \`${value} = ${target}\`.`;
      const [name] = captureGroups(unmaskText(marked), /^["']([A-Za-z_]\w*)["']$/);
      return `${reason} ${name ? `Leave out the quotes: \`${name}\`.` : 'Put a name there, or use `==` to compare.'}`;
    },
  },
  {
    title: 'Update used as value',
    entryId: 'augmented-assignment',
    explain: ({ marked, before }) =>
      /^[-+*/%]=$/.test(marked) &&
      before !== '' &&
      `\`${marked}\` changes a variable and gives no value, so it needs a line of its own. Use \`${marked[0]}\` here, or do the update on the line before.`,
  },
  {
    title: 'Colon before equals sign',
    entryId: 'assignment',
    explain: ({ marked, line, error }) =>
      (marked === ':=' || /^\w+ *: +=/.test(line) || /assignment expression/.test(error.message)) &&
      '`:=` cannot be used here. Store the value with a plain `=` on a line of its own.',
  },
  {
    title: 'Cannot delete that',
    entryId: 'del',
    pattern: /^cannot delete/,
    explain: ({ marked }) =>
      `\`del\` removes a variable or an item, and \`${marked}\` is neither. For an item, use square brackets, as in \`del items[0]\`.`,
  },
  {
    title: 'Star in wrong place',
    entryId: 'starred-target',
    pattern: /starred|unpacking cannot be used|^Invalid star/,
    explain: ({ line }) =>
      /^\w+ *=\*/.test(line)
        ? `The star goes before the equals sign. Write \`${line.replace('=*', '*=')}\`.`
        : 'A `*` with no value on its left unpacks a collection, which is not possible here. To multiply, put a value on both sides; to unpack, use one star, as in `first, *rest = items`.',
  },
];
