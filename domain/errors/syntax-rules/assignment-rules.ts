import { findDefinition } from '@/domain/errors/definitions';
import { type ErrorContext, replaceEachToken } from '@/domain/errors/error-context';
import {
  captureGroups,
  getFirstArgument,
  getReceiver,
  isName,
  maskBrackets,
  splitTrailer,
} from '@/domain/errors/expressions';
import type { ErrorRule } from '@/domain/errors/rule';
import { isOperandEnd, unmaskText } from '@/domain/errors/scan-program';
import { getFirstWord } from '@/domain/errors/statements';
import { BUILTINS, KEYWORDS, splitWords } from '@/domain/syntax/python-names';

function splitAssignment({ line, tokens }: ErrorContext): [target: string, value: string] {
  const index = maskBrackets(line).search(/[^-+*/%=!<>:]=(?!=)/) + 1;
  if (index === 0 || tokens[0]?.kind === 'keyword') return ['', ''];
  return [line.slice(0, index).trim(), line.slice(index + 1).trim()];
}

const INVALID_TARGET =
  /^cannot assign to|illegal expression for augmented assignment|^assignment to yield/;

export const ASSIGNMENT_RULES: ErrorRule[] = [
  {
    title: 'Equals sign in dictionary',
    lessonId: 'dictionaries',
    explain: ({ tokens }) => {
      const token = tokens.find(({ text, opener }) => text === '=' && opener?.text === '{');
      const key = token?.previous?.text ?? '';
      return (
        token && {
          message: `In a dictionary, a colon joins each key to its value. Write \`${isName(key) ? `"${key}"` : key}:\` instead of \`${key} =\`.`,
          line: token.lineNumber,
        }
      );
    },
  },
  {
    title: 'Single = in comparison',
    lessonId: 'comparisons',
    explain: (context) => {
      const keyword = getFirstWord(context.statement);
      const conditionIndex = context.tokens.findIndex(({ text }) =>
        /^(?:if|elif|while|assert|return)$/.test(text),
      );
      const colonIndex = context.tokens.findIndex(({ text, opener }) => text === ':' && !opener);
      const signs = context.tokens
        .slice(conditionIndex, colonIndex < 0 ? undefined : colonIndex)
        .filter(({ text, opener, previous }) => {
          const isKeywordArgument =
            isOperandEnd(opener?.previous) && /^[(,]$/.test(previous?.previous?.text ?? '');
          return text === '=' && isOperandEnd(previous) && !isKeywordArgument;
        });
      if (
        conditionIndex < 0 ||
        signs.length === 0 ||
        context.error.message.includes('conditional expression')
      )
        return null;
      const correctedLine = replaceEachToken(context, signs, () => '==');
      const [value] = captureGroups(context.line, /^return [\w.]+ *= *(.+)/);
      if (keyword === 'return' && value)
        return `\`return\` cannot store a value with \`=\`. Write \`return ${value}\` to hand it back, or \`${correctedLine}\` to compare.`;
      return `One \`=\` stores a value, and two compare values. Write \`${correctedLine}\`.`;
    },
  },
  {
    title: 'Space in a name',
    lessonId: 'naming-things',
    explain: ({ line }) => {
      const [name] = captureGroups(
        line,
        /^(?:for |\w+\.)?([A-Za-z_]\w*(?: +\w+){1,3}?) *(?:[-+*/]?=(?!=)| in .*:$)/,
      );
      const words = splitWords(name);
      const alternative = line.startsWith('for ')
        ? `, or \`${words.join(', ')}\` for separate names`
        : '';
      return (
        name &&
        !KEYWORDS.has(words[0] ?? '') &&
        words[0] !== 'self' &&
        !(alternative && words.includes('in')) &&
        `A name cannot contain spaces. Write \`${words.join('_')}\` instead of \`${name}\`${alternative}.`
      );
    },
  },
  {
    title: 'Symbol in a name',
    lessonId: 'naming-things',
    explain: (context) => {
      const [target] = splitAssignment(context);
      return (
        /^[A-Za-z]\w*(?:[-@&][A-Za-z]\w+|-\d)+$|^[A-Za-z]\w*[%@&]$/.test(target) &&
        `A name can only have letters, digits and underscores, so Python reads \`${target}\` as a calculation. Try \`${target.replace(/\W$/, '').replace(/\W/g, '_')}\`.`
      );
    },
  },
  {
    title: 'Loop needs a name',
    lessonId: 'for-and-range',
    pattern: INVALID_TARGET,
    explain: ({ before, marked }) =>
      /\bfor [\w, ]*$/.test(before) &&
      `After \`for\` comes a name that holds each value in turn, so \`${marked}\` cannot go there. Use a plain name, as in \`for item in …\`.`,
  },
  {
    title: 'Two assignments, one line',
    lessonId: 'variables',
    explain: ({ line }) =>
      /^[\w.]+ *=[^=]*[\w"')\]](?:,| and|) +[A-Za-z_][\w.]* *=[^=]|^\w+ *=[^=]+,\w+ *=[^=]/.test(
        maskBrackets(line),
      ) &&
      'This line has two assignments. Put each one on a line of its own, or use `==` if you meant to compare.',
  },
  {
    title: 'Assignment inside brackets',
    lessonId: 'variables',
    explain: ({ tokens, line, marked, error }) => {
      if (!`${marked}${error.message}`.includes('=')) return null;
      const token = tokens.find(({ text, opener, previous }) => {
        const isKeywordArgument =
          opener?.text === '(' &&
          isOperandEnd(opener.previous) &&
          previous?.kind === 'name' &&
          /^[(,]$/.test(previous.previous?.text ?? '');
        return (
          text === '=' &&
          opener &&
          !isKeywordArgument &&
          !(previous?.kind === 'name' && isOperandEnd(previous.previous))
        );
      });
      const name = token?.previous?.text ?? '';
      if (/^(?:end|sep|key|reverse)$/.test(name))
        return `\`${name}=\` is a separate part of the call. Put a comma, and nothing else, in front of it.`;
      return (
        token &&
        !/^def |lambda/.test(line) &&
        'Inside brackets, `=` only works after the plain name of a parameter, as in `end=""`. Use `==` to compare, put `=` in quotes to show it, or store the value on a line of its own.'
      );
    },
  },
  {
    title: 'Cannot store value there',
    lessonId: 'variables',
    pattern: INVALID_TARGET,
    explain: (context) => {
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
    lessonId: 'changing-a-variable',
    explain: ({ marked, before }) =>
      /^[-+*/%]=$/.test(marked) &&
      before !== '' &&
      `\`${marked}\` changes a variable and gives no value, so it needs a line of its own. Use \`${marked[0]}\` here, or do the update on the line before.`,
  },
  {
    title: 'Colon before equals sign',
    lessonId: 'variables',
    explain: ({ marked, error }) =>
      (marked === ':=' || /assignment expression/.test(error.message)) &&
      '`:=` cannot be used here. Store the value with a plain `=` on a line of its own.',
  },
  {
    title: 'Cannot delete that',
    lessonId: 'changing-a-list',
    pattern: /^cannot delete/,
    explain: ({ marked }) =>
      `\`del\` removes a variable or an item, and \`${marked}\` is neither. For an item, use square brackets, as in \`del items[0]\`.`,
  },
  {
    title: 'Star in wrong place',
    lessonId: 'unpacking',
    pattern: /starred|unpacking cannot be used|^Invalid star/,
    explain: ({ line }) =>
      /^\w+ *=\*/.test(line)
        ? `The star goes before the equals sign. Write \`${line.replace('=*', '*=')}\`.`
        : 'A `*` with no value on its left unpacks a collection, which is not possible here. To multiply, put a value on both sides; to unpack, use one star, as in `first, *rest = items`.',
  },
];
