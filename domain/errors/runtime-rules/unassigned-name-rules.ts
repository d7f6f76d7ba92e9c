import minBy from 'lodash/minBy';

import { isUsedElsewhere, listBindings } from '@/domain/errors/definitions';
import type { ErrorContext } from '@/domain/errors/error-context';
import { captureGroups } from '@/domain/errors/expressions';
import { matchLine } from '@/domain/errors/match-line';
import { MISSING_NAME, UNBOUND_NAME, UNDEFINED_NAME } from '@/domain/errors/message-patterns';
import type { ErrorRule } from '@/domain/errors/rule';
import { findSimilarName } from '@/domain/errors/spelling';
import {
  findEnclosing,
  getDefinedName,
  getFirstWord,
  regex,
  type Statement,
} from '@/domain/errors/statements';
import { getTypeName } from '@/domain/errors/values';

/** Lists the statements that bind `name` where the failing line can see it. */
function listVisibleBindings(context: ErrorContext, name: string): Statement[] {
  const scope = findEnclosing(context.statement, 'def', 'class');
  return listBindings(context, name).filter((binding) => {
    const bindingScope = findEnclosing(binding, 'def', 'class');
    if (bindingScope === scope) return true;
    return (
      context.error.typeName === 'NameError' &&
      (!bindingScope || bindingScope === findEnclosing(scope, 'def'))
    );
  });
}

/** Names whose assignment is in scope, but has not run. */
export const UNASSIGNED_NAME_RULES: ErrorRule[] = [
  {
    title: 'Two loops, one line',
    entryId: 'zip',
    pattern: MISSING_NAME,
    explain: matchLine([
      /^for (\w+) in ([\w.]+)(?:,| and) (\w+) in ([\w.]+):$/,
      'A `for` line has only one `in`, so pair the two lists first. Write `for $1, $3 in zip($2, $4):`.',
    ]),
  },
  {
    title: 'Loop parts swapped',
    entryId: 'for',
    pattern: MISSING_NAME,
    explain: (context, name) => {
      const [items] = captureGroups(context.line, regex`^for (\w+) in ${name}:$`);
      return (
        /^(?:str|list|tuple|dict|set)$/.test(getTypeName(context, items)) &&
        isUsedElsewhere(context, name) &&
        `The new name comes first, and what it goes through comes after \`in\`. Write \`for ${name} in ${items}:\`.`
      );
    },
  },
  {
    title: 'while instead of for',
    entryId: 'for',
    pattern: UNDEFINED_NAME,
    explain: (context, name) =>
      context.line.startsWith(`while ${name} in `) &&
      listBindings(context, name).length === 0 &&
      `\`while\` only tests a condition, and does not give \`${name}\` its values. Write \`${context.line.replace('while', 'for')}\`.`,
  },
  {
    title: 'Filter needs if',
    entryId: 'comprehension-filter',
    pattern: UNDEFINED_NAME,
    explain: matchLine([
      /^(.* for (\w+) in [\w.]+) and (.*\b\2\b.*)$/,
      'A comprehension filters with `if`, not `and`. Write `$1 if $3`.',
    ]),
  },
  {
    title: 'Comprehension without for',
    entryId: 'list-comprehension',
    pattern: UNDEFINED_NAME,
    explain: ({ line }, name) => {
      const [value, source] = captureGroups(line, /(?:^|[ (=])\[([^[\]]+?) in ([^[\]]+)\]/);
      return (
        value.split(/\W/).includes(name) &&
        !/ (?:for|if) /.test(value) &&
        !line.includes(' for ') &&
        `A comprehension needs \`for\` and a name before \`in\`. Write \`[${value} for ${name} in ${source}]\`.`
      );
    },
  },
  {
    title: 'Text without quotes',
    entryId: 'string-literal',
    pattern: UNDEFINED_NAME,
    explain: matchLine(
      [
        /^.*\bencoding *= *(\w+-\d+).*$/,
        'The name of an encoding is text, so it needs quotes. Write `encoding="$1"`.',
      ],
      [
        /^(\w+) *= *(?:\w+\()?input\(\1\)+$/,
        'The brackets of `input()` hold the question to show, which needs quotes. Write `input("$1")`.',
      ],
    ),
  },
  {
    title: 'Assignment never ran',
    entryId: 'name-error',
    pattern: MISSING_NAME,
    explain: (context, name) => {
      const bindings = listVisibleBindings(context, name).filter(
        ({ lineNumber }) => lineNumber < context.lineNumber,
      );
      // None of them ran, so the least nested one has the most general reason.
      const binding = minBy(bindings.reverse(), ({ indent }) => indent);
      const header = getFirstWord(binding) === 'for' ? binding : binding?.parent;
      const keyword = getFirstWord(header);
      if (!binding || !header || /^(?:def|class)$/.test(keyword)) return null;
      if (header === binding)
        return {
          message: `The loop on line ${header.lineNumber} had nothing to go through, so \`${name}\` never got a value. Handle the empty case before you use \`${name}\`.`,
          entryId: 'for',
        };
      const reason =
        keyword === 'try'
          ? 'an error ended the `try` block first'
          : `the \`${keyword}\` block on line ${header.lineNumber} did not run`;
      return {
        message: `\`${name}\` would get its value on line ${binding.lineNumber}, but ${reason}. Give \`${name}\` a value in every case, for example before that block.`,
        entryId: keyword,
      };
    },
  },
  {
    title: 'No starting value',
    entryId: 'augmented-assignment',
    pattern: MISSING_NAME,
    explain: (context, name) => {
      const { line, error } = context;
      const isUpdate = regex`(?:^|: *)${name} *(?:[-+*/%]+=|=(?!=))`.test(line);
      if (!isUpdate || /^[.(]/.test(context.after)) return null;
      const unusedNames = error.variables
        .filter(
          (variable) =>
            !variable.valueText.startsWith('<') && !line.split(/\W/).includes(variable.name),
        )
        .map((variable) => variable.name);
      const similarName = findSimilarName(
        name,
        unusedNames.filter((candidate) => candidate !== `${name}s`),
      );
      if (similarName)
        return `This line changes \`${name}\`, but the variable with a starting value is \`${similarName}\`. Spell it the same way in both places.`;
      return `This line works out a new \`${name}\` from the old one, but there is no old one yet. Give it a starting value earlier, such as \`${name} = 0\` for a number or \`${name} = ""\` for text.`;
    },
  },
  {
    title: 'Used before it exists',
    entryId: 'name-error',
    pattern: MISSING_NAME,
    explain: (context, name) => {
      const bindings = listVisibleBindings(context, name).filter(
        (binding) => binding !== context.statement,
      );
      const [binding] = bindings;
      if (!binding) return null;
      if (getDefinedName(binding)) {
        return {
          message: `Python runs from top to bottom, and \`${name}\` is not defined until line ${binding.lineNumber}. Move the code that uses it below the end of that definition.`,
          entryId: getFirstWord(binding),
        };
      }
      return `Python runs from top to bottom, and \`${name}\` only gets its value on line ${binding.lineNumber}, which has not run yet. Give it a value before it is used.`;
    },
  },
  {
    title: 'Used before it exists',
    entryId: 'name-error',
    pattern: UNBOUND_NAME,
    explain: (_, name) =>
      `This line reads \`${name}\` before the function has given it a value. Set \`${name}\` first, or check that it is the name you meant.`,
  },
];
