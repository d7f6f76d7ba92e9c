import { isUsedElsewhere, listBindings } from '@/domain/errors/definitions';
import { replaceEachToken, splitAssignment } from '@/domain/errors/error-context';
import { captureGroups, isName, maskBrackets } from '@/domain/errors/expressions';
import { repairCondition } from '@/domain/errors/line-repair';
import { INVALID_TARGET } from '@/domain/errors/message-patterns';
import type { ErrorRule } from '@/domain/errors/rule';
import { isOperandEnd } from '@/domain/errors/scan-program';
import { getFirstWord } from '@/domain/errors/statements';
import { KEYWORDS, splitWords } from '@/domain/syntax/python-names';

/** Two to four words as the target of an assignment or a loop. */
const MULTI_WORD_TARGET =
  /^(?:for |\w+\.)?([A-Za-z_]\w*(?: +\w+){1,3}?) *(?:[-+*/]?=(?!=)| in .*:$)/;

const TWO_ASSIGNMENTS = Object.values({
  withSpace: /^[\w.]+ *[-+*/]?=[^=]*[\w"')\]](?:,| and|) +[A-Za-z_][\w.]* *[-+*/]?=[^=]/,
  withComma: /^\w+ *=[^=]+, *\w+ *=[^=]/,
  withSharedValue: /^\w+ and \w+ *=[^=]/,
});

const NAME_WITH_SYMBOL = /^[A-Za-z]\w*(?:[-@&][A-Za-z]\w*|-\d)+$|^[A-Za-z]\w*[%@&]$/;

export const ASSIGNMENT_RULES: ErrorRule[] = [
  {
    title: 'Equals sign in dictionary',
    entryId: 'dictionary',
    explain: ({ tokens }) => {
      const token = tokens.find(({ text, opener }) => text === '=' && opener?.text === '{');
      const key = token?.previous?.text ?? '';
      const isComprehension = tokens.some(({ text, opener }) => text === 'for' && opener);
      const advice = isComprehension
        ? 'Write `:` instead of `=`.'
        : `Write \`${isName(key) ? `"${key}"` : key}:\` instead of \`${key} =\`.`;
      return (
        token && {
          message: `In a dictionary, a colon joins each key to its value. ${advice}`,
          line: token.lineNumber,
        }
      );
    },
  },
  {
    title: 'Single = in comparison',
    entryId: 'equal',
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
      const correctedLine = repairCondition(replaceEachToken(context, signs, () => '=='));
      const [value] = captureGroups(context.line, /^return [\w.]+ *= *(.+)/);
      if (keyword === 'return' && value)
        return `\`return\` cannot store a value with \`=\`. Write \`return ${value}\` to hand it back, or \`${correctedLine}\` to compare.`;
      return `One \`=\` stores a value, and two compare values. Write \`${correctedLine}\`.`;
    },
  },
  {
    title: 'Missing comma',
    entryId: 'comma',
    explain: (context) => {
      const [names] = captureGroups(context.line, /^for ([\w ]+?) in /);
      const words = splitWords(names);
      return (
        words.length > 1 &&
        !words.includes('range') &&
        words.some((word) => isUsedElsewhere(context, word)) &&
        !context.statement?.next?.text.includes(names) &&
        `The names of a loop need commas between them. Write \`${context.line.replace(names, words.join(', '))}\`.`
      );
    },
  },
  {
    title: 'Space in a name',
    entryId: 'identifier',
    explain: ({ line }) => {
      const [name] = captureGroups(line, MULTI_WORD_TARGET);
      const words = splitWords(name);
      if (words[1] === 'and' && !line.startsWith('for ')) return null;
      const alternative = line.startsWith('for ')
        ? `, or \`${words.join(', ')}\` for separate names`
        : '';
      return (
        name &&
        (!KEYWORDS.has(words[0] ?? '') || /^(?:class|pass|break) /.test(name)) &&
        words[0] !== 'self' &&
        !(alternative && words.includes('in')) &&
        `A name cannot contain spaces. Write \`${words.join('_')}\` instead of \`${name}\`${alternative}.`
      );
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
      /\bfor [\w, ]*$/.test(before) &&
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
      const adjacentKinds = token
        ? [token.previous?.kind, tokens[tokens.indexOf(token) + 1]?.kind]
        : [];
      if (
        token &&
        line.startsWith('print(') &&
        adjacentKinds.includes('string') &&
        !adjacentKinds.includes('number')
      )
        return {
          message: `\`=\` stores a value, and \`+\` joins text. Write \`${replaceEachToken(context, [token], () => '+')}\`, or use \`==\` to compare.`,
          entryId: 'multiplication',
        };
      return (
        token &&
        !/^def |lambda/.test(line) &&
        'Inside brackets, `=` only works after the plain name of a parameter, as in `end=""`. Use `==` to compare, put `=` in quotes to show it, or store the value on a line of its own.'
      );
    },
  },
];
