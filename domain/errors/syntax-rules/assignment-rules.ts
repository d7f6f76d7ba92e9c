import { findDefinition, listBindings } from '@/domain/errors/definitions';
import { replaceEachToken, splitAssignment } from '@/domain/errors/error-context';
import {
  captureGroups,
  hasOpenBracket,
  isName,
  maskBrackets,
  splitItems,
  splitTrailer,
} from '@/domain/errors/expressions';
import { repairCondition } from '@/domain/errors/line-repair';
import { matchLine } from '@/domain/errors/match-line';
import { INVALID_TARGET } from '@/domain/errors/message-patterns';
import { adviseRewrite, type ErrorRule } from '@/domain/errors/rule';
import { isOperandEnd, type ProgramToken, unmaskText } from '@/domain/errors/scan-program';
import { regex } from '@/domain/errors/statements';
import { BUILTINS, KEYWORDS, splitWords } from '@/domain/syntax/python-names';

/** Two to four words as the target of an assignment or a loop. */
const MULTI_WORD_TARGET =
  /^(?:for |\w+\.)?([A-Za-z_]\w*(?: +\w+){1,3}?) *(?:[-+*/]?=(?!=)| in .*:$)/;

const TWO_ASSIGNMENTS = Object.values({
  withSpace: /^[\w.]+ *[-+*/]?=[^=]*[\w"')\]](?:,| and|) +[A-Za-z_][\w.]* *[-+*/]?=[^=]/,
  withComma: /^\w+ *=[^=]+, *\w+ *=[^=]/,
  withSharedValue: /^\w+ and \w+ *=[^=]/,
});

const NAME_WITH_SYMBOL = /^[A-Za-z]\w*(?:[-@&][A-Za-z]\w*|-\d)+$|^[A-Za-z]\w*[%@&]$/;

/** True for an `=` that does not belong to a keyword argument. */
function isStrayEqualsSign({ text, opener, previous }: ProgramToken): boolean {
  const isInCall = opener?.text === '(' && isOperandEnd(opener.previous);
  const isAfterName = previous?.kind === 'name' && /^[(,]$/.test(previous.previous?.text ?? '');
  return text === '=' && !(isInCall && isAfterName);
}

/** A common keyword argument without its `=`: `print(a, end "")`. */
const OPTION_THEN_VALUE =
  /^(.*, *(?:sep|end|key|reverse|start|encoding))(?: +| *: *|(?=["']))((?:["']|True|False|lambda|len|\d).*)$/;

/** A name that is not a keyword, followed by a literal or a common call: `age 30`. */
const NAME_THEN_VALUE = regex`^(?!(?:${[...KEYWORDS]}|match|case|self|goto) )([a-z_][\w.]*) +((?:(?:input|int|float|str|len)\(|f?["']|(?!\d+ [a-z])\d)[^=:]*)$`;

/** Equals signs in the wrong place, and targets that cannot be assigned to or deleted. */
export const ASSIGNMENT_RULES: ErrorRule[] = [
  {
    title: 'Equals sign in dictionary',
    entryId: 'dictionary',
    explain: ({ tokens }) => {
      const token = tokens.find(({ text, opener }) => text === '=' && opener?.text === '{');
      if (!token?.previous) return null;
      const key = token.previous.text;
      const advice = tokens.some(({ text, opener }) => text === 'for' && opener)
        ? 'Write `:` instead of `=`.'
        : `Write \`${isName(key) ? `"${key}"` : key}:\` instead of \`${key} =\`.`;
      const message = `In a dictionary, a colon joins each key to its value. ${advice}`;
      return { message, line: token.lineNumber };
    },
  },
  {
    title: 'Single = in comparison',
    entryId: 'equal',
    explain: (context) => {
      const { tokens, line, error } = context;
      const start = tokens.findIndex(({ text }) => /^(?:if|elif|while|assert|return)$/.test(text));
      const end = tokens.findIndex(({ text, opener }) => text === ':' && !opener);
      const signs = tokens
        .slice(start, end < 0 ? undefined : end)
        .filter((token) => isStrayEqualsSign(token) && isOperandEnd(token.previous))
        .filter(({ lineNumber }) => lineNumber === context.lineNumber);
      if (start < 0 || !signs[0] || error.message.includes('conditional expression')) return null;
      const comparison = replaceEachToken(context, signs, () => '==');
      // The `if` of a comprehension can start a line too, and takes no colon.
      const newLine = start === 0 ? repairCondition(comparison) : comparison;
      const [value] = captureGroups(line, /^return \w+ *= *(.+)/);
      return value
        ? `\`return\` cannot store a value with \`=\`. Write \`return ${value}\` to hand it back, or \`${newLine}\` to compare.`
        : adviseRewrite('One `=` stores a value, and two compare values.', line, newLine);
    },
  },
  {
    title: 'Space in a name',
    entryId: 'identifier',
    explain: ({ line }) => {
      const [name] = captureGroups(line, MULTI_WORD_TARGET);
      const words = splitWords(name);
      const isLoop = line.startsWith('for ');
      const isKeyword = KEYWORDS.has(words[0] ?? '') && !/^(?:class|pass|break) /.test(name);
      if (!name || isKeyword || /^self |^\w+ and | (?:in|range)\b/.test(name)) return null;
      return `A name cannot contain spaces. Write \`${words.join('_')}\` instead of \`${name}\`${isLoop ? `, or \`${words.join(', ')}\` for separate names` : ''}.`;
    },
  },
  {
    title: 'Symbol in a name',
    entryId: 'identifier',
    explain: (context) => {
      const [target] = splitAssignment(context);
      if (!NAME_WITH_SYMBOL.test(target)) return null;
      const isCalculation = target
        .split(/\W/)
        .every((name) => listBindings(context, name).length > 0);
      return (
        !isCalculation &&
        `A name can only have letters, digits and underscores, so Python reads \`${target}\` as a calculation. Try \`${target.replace(/\W$/, '').replace(/\W/g, '_')}\`.`
      );
    },
  },
  {
    title: 'Loop needs a name',
    entryId: 'for',
    pattern: INVALID_TARGET,
    explain: ({ before, marked }) =>
      marked &&
      /\bfor [\w, ([]*$/.test(before) &&
      `After \`for\` comes a name that holds each value in turn, so \`${marked}\` cannot go there. Use a plain name, as in \`for item in …\`.`,
  },
  {
    title: 'Two assignments, one line',
    entryId: 'assignment',
    explain: ({ line }) =>
      TWO_ASSIGNMENTS.some((pattern) => pattern.test(maskBrackets(line))) &&
      'This line has two assignments. Put each one on a line of its own, or use `==` if you meant to compare.',
  },
  {
    title: 'Assignment inside brackets',
    entryId: 'assignment',
    explain: (context) => {
      const { tokens, line, marked, error } = context;
      const token = tokens
        .filter(isStrayEqualsSign)
        .find(
          ({ opener, previous }) =>
            opener && !(previous?.kind === 'name' && isOperandEnd(previous.previous)),
        );
      if (!token?.previous || !`${marked}${error.message}`.includes('=')) return null;
      if (/^(?:end|sep|key|reverse)$/.test(token.previous.text))
        return `\`${token.previous.text}=\` is a separate part of the call. Put a comma, and nothing else, in front of it.`;
      const kinds = [token.previous.kind, tokens[tokens.indexOf(token) + 1]?.kind];
      if (line.startsWith('print(') && kinds.includes('string') && !kinds.includes('number'))
        return `\`=\` stores a value, and \`+\` joins text. Write \`${replaceEachToken(context, [token], () => '+')}\`, or use \`==\` to compare.`;
      if (/^def |lambda/.test(line)) return null;
      return 'Inside brackets, `=` only works after the plain name of a parameter, as in `end=""`. Use `==` to compare, put `=` in quotes to show it, or store the value on a line of its own.';
    },
  },
  {
    title: 'Missing equals sign',
    entryId: 'assignment',
    explain: matchLine(
      [OPTION_THEN_VALUE, 'A named setting needs `=` before its value.', '$1=$2'],
      [NAME_THEN_VALUE, 'To store a value, put `=` after the name.', '$1 = $2'],
    ),
  },
  {
    title: 'Cannot store value there',
    entryId: 'assignment',
    pattern: INVALID_TARGET,
    explain: (context) => {
      if (!context.marked || hasOpenBracket(context.marked)) return null;
      const [target, value] = splitAssignment(context);
      const { marked, error } = context;
      if (error.message.includes('__debug__'))
        return '`__debug__` is set by Python and cannot be changed. Choose another name.';
      const [callee, argument] = splitTrailer(marked);
      const reason = `The left of \`=\` must be the name that receives the value, and \`${marked}\` is not a name.`;
      if (/^(?:int|float|str)$/.test(callee) && isName(argument) && value && !isName(value))
        return `${reason} Convert on the right instead: \`${argument} = ${callee}(${value})\`.`;
      if (callee.endsWith('.get'))
        return `${reason} To change an entry, use square brackets: \`${callee.replace(/\.get$/, '')}[${splitItems(argument)[0] ?? 'key'}]\`.`;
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
      marked &&
      `\`del\` removes a variable or an item, and \`${marked}\` is neither. For an item, use square brackets, as in \`del items[0]\`.`,
  },
  {
    title: 'Star in wrong place',
    entryId: 'starred-target',
    pattern: /starred|unpacking cannot be used|^Invalid star/,
    explain: ({ line }) =>
      /^\w+ *=\*/.test(line)
        ? adviseRewrite('The star goes before the equals sign.', line, line.replace('=*', '*='))
        : 'A `*` with no value on its left unpacks a collection, which is not possible here. To multiply, put a value on both sides; to unpack, use one star, as in `first, *rest = items`.',
  },
];
