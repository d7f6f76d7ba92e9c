import { BUILTIN_ADVICE } from '@/domain/errors/builtin-advice';
import { type Definition, findDefinition } from '@/domain/errors/definitions';
import {
  getFirstArgument,
  getReceiver,
  isName,
  listArguments,
  splitTrailer,
} from '@/domain/errors/expressions';
import type { ErrorRule } from '@/domain/errors/rule';
import { findEnclosing, findStatement, regex } from '@/domain/errors/statements';
import { formatNames, getValue } from '@/domain/errors/values';
import { formatCount } from '@/domain/format-count';

/** Returns the name that a call uses: `Dog` for `Dog.__init__`, `bark` for `Dog.bark`. */
function getCallName(qualifiedName: string): string {
  return qualifiedName.replace(/\.__(?:init|new)__$/, '').replace(/.*\./, '');
}

function listOwnParameters(definition: Definition | undefined): string[] {
  return (definition?.parameters ?? []).filter((name) => !/^(?:self|cls|[*/])$/.test(name));
}

export const ARGUMENT_RULES: ErrorRule[] = [
  {
    title: 'Function called too early',
    entryId: 'lambda',
    pattern: /missing \d+ required|got 0$|\(0 given\)|needs an argument/,
    explain: ({ before, marked }) =>
      /(?:\bkey *= *|\b(?:map|filter)\(|^@)$/.test(before) &&
      marked.endsWith('()') &&
      `The function itself is needed here, and brackets run it straight away. Write \`${marked.slice(0, -2)}\` without them.`,
  },
  {
    title: 'Too few values given',
    entryId: 'argument',
    pattern: /^(\S+)\(\) missing \d+ required (positional|keyword-only) arguments?: (.+)/,
    explain: (context, qualifiedName, kind, quotedNames) => {
      const name = getCallName(qualifiedName);
      const names = quotedNames.replace(/'/g, '`');
      const definition = findDefinition(context, qualifiedName);
      if (context.lineNumber === 0)
        return {
          message: `The check calls \`${name}\` without a value for ${names}. Give it exactly the parameters that the task describes, with any defaults.`,
          line: definition?.statement.lineNumber,
        };
      if (/\bkey *=|^(?:map|filter)\(/.test(context.marked) && !context.marked.startsWith(name))
        return {
          message: `This function is given one item at a time, so nothing is left for ${names}. Give it exactly one parameter.`,
          entryId: 'lambda',
        };
      const argumentTexts = listArguments(context.marked);
      const [firstArgument = ''] = argumentTexts;
      if (argumentTexts.length === 1 && /^\(.*,.*\)$/.test(firstArgument))
        return `The inner brackets make \`${firstArgument}\` one value, so nothing is left for ${names}. Write \`${name}${firstArgument}\`.`;
      if (
        isName(firstArgument) &&
        findEnclosing(context.statement, 'def')?.text.includes(`(*${firstArgument}`)
      )
        return {
          message: `\`${firstArgument}\` passes all its values as one tuple, so nothing is left for ${names}. Write \`*${firstArgument}\` to spread them out.`,
          entryId: 'args',
        };
      const advice =
        kind === 'positional'
          ? 'Add what is missing between the brackets of the call.'
          : 'Pass it by name, in the form `name=value`.';
      return `\`${name}\` needs a value for ${names}, but this call does not give one. ${(!definition && BUILTIN_ADVICE.get(name)) || advice}`;
    },
  },
  {
    title: 'Too many values given',
    entryId: 'argument',
    pattern: /^(\S+)\(\) takes (?:from \d+ to )?(\d+) positional arguments? but (\d+)/,
    explain: (context, qualifiedName, maxCount, givenCount) => {
      const name = getCallName(qualifiedName);
      const definition = findDefinition(context, qualifiedName);
      const isStatic = definition?.statement.previous?.text === '@staticmethod';
      const selfCount = /\w\.\w+$/.test(qualifiedName) && !isStatic ? 1 : 0;
      const cause = `\`${name}\` takes ${formatCount(Number(maxCount) - selfCount, 'value')}, but ${context.lineNumber ? 'this call' : 'the check'} gives it ${Number(givenCount) - selfCount}.`;
      const isDataclass = findStatement(
        context.statements,
        regex`^class ${name}\b`,
      )?.previous?.text.includes('dataclass');
      if (isDataclass)
        return {
          message: `${cause} In a dataclass, every field needs a type, as in \`name: str\`.`,
          entryId: 'dataclasses-dataclass',
        };
      if (definition?.parameters.includes('*'))
        return `${cause} Pass the values after \`*\` by name, in the form \`name=value\`.`;
      const firstArgument = getFirstArgument(context.marked);
      if (
        selfCount &&
        firstArgument &&
        ['self', getReceiver(context.marked)].includes(firstArgument)
      )
        return {
          message: `Python passes the object to a method by itself, so here it arrives twice. Leave \`${firstArgument}\` out of the brackets.`,
          entryId: 'method',
        };
      if (context.lineNumber === 0)
        return {
          message: `${cause} Give it the parameters that the task describes.`,
          line: definition?.statement.lineNumber,
        };
      return `${cause} ${definition ? `Remove what is extra, or add a parameter on line ${definition.statement.lineNumber}.` : (BUILTIN_ADVICE.get(name) ?? 'Remove what is extra.')}`;
    },
  },
  {
    title: 'Unknown parameter name',
    entryId: 'keyword-argument',
    pattern: /^(\S+)\(\) got an unexpected keyword argument '(\w+)'(?:\. Did you mean '(\w+)')?/,
    explain: (context, qualifiedName, keyword, suggestion) => {
      const name = getCallName(
        qualifiedName.startsWith('__') ? splitTrailer(context.marked)[0] : qualifiedName,
      );
      const cause = `\`${name}\` has no parameter called \`${keyword}\`.`;
      const parameters = listOwnParameters(findDefinition(context, qualifiedName));
      const starred = parameters.find((parameter) => /^\*\w/.test(parameter));
      if (starred && parameters.length === 1)
        return `${cause} \`${starred}\` only collects unnamed values; for named ones, write \`*${starred}\`.`;
      if (context.lineNumber === 0)
        return `${cause} The check uses that name, so name your parameters as the task does.`;
      if (name === 'print' && getValue(context, keyword))
        return `In a call, one \`=\` names a parameter, and \`print\` has none called \`${keyword}\`. Write \`==\` to compare, or change \`${keyword}\` on a line of its own.`;
      if (suggestion) return `${cause} Write \`${suggestion}=\` instead.`;
      if (name === 'print')
        return `${cause} To show a value, leave out \`${keyword}=\`; to change the spacing, use \`sep=\` or \`end=\`.`;
      return `${cause} ${parameters.length > 0 ? `It has ${formatNames(parameters)}.` : (BUILTIN_ADVICE.get(name) ?? 'Check the name, or leave it out.')}`;
    },
  },
  {
    title: 'Value given twice',
    entryId: 'keyword-argument',
    pattern: /^(\S+)\(\) got multiple values for (?:keyword )?argument '(\w+)'/,
    explain: (_, name, parameter) =>
      `\`${getCallName(name)}\` gets \`${parameter}\` twice: once by its position and once as \`${parameter}=\`. Remove one, or check the order of the values.`,
  },
  {
    title: 'Names not accepted here',
    entryId: 'keyword-argument',
    pattern: /^(\S+)\(\) (?:takes no keyword arguments|got some positional-only)/,
    explain: (_, name) =>
      `\`${getCallName(name)}()\` takes its values by position only. Leave out the \`name=\` part and pass just the value.`,
  },
  {
    title: 'Wrong number of values',
    entryId: 'argument',
    typePattern: /^TypeError$/,
    pattern:
      /^([\w.]+)(?:\(\))? (?:takes|expected|must have) ((?:exactly |at least |at most )?(?:no|one|two|\d+))(?: positional)? arguments?(?:, got (\d+)| \((\d+) given\))?/,
    explain: (_, qualifiedName, count, gotCount, givenCount) => {
      const name = getCallName(qualifiedName);
      const advice =
        BUILTIN_ADVICE.get(qualifiedName) ??
        BUILTIN_ADVICE.get(name) ??
        (count === 'no'
          ? 'Leave its brackets empty.'
          : 'Check the commas and brackets in the call.');
      const given = gotCount || givenCount;
      return `\`${name}()\` takes ${count} ${given ? '' : 'unnamed '}${/\b(?:one|1)$/.test(count) ? 'value' : 'values'}${given ? `, but was given ${given}` : ''}. ${advice}`;
    },
  },
  {
    title: 'Too few values given',
    entryId: 'argument',
    pattern: /missing required argument '(\w+)'|^type\(\) takes 1 or 3/,
    explain: ({ marked }, parameter) =>
      parameter
        ? `\`${marked}\` has no value for \`${parameter}\`. Add it between the brackets.`
        : '`type()` looks at one value at a time. Put exactly one value in its brackets.',
  },
];
