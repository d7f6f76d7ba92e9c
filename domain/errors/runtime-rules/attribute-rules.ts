import type { ErrorContext } from '@/domain/errors/error-context';
import { captureGroups, getReceiver } from '@/domain/errors/expressions';
import { findMethodOwners, findModulesWith, listMemberNames } from '@/domain/errors/library-names';
import { MISSING_ATTRIBUTE } from '@/domain/errors/message-patterns';
import { findEquivalent } from '@/domain/errors/method-equivalents';
import type { ErrorRule } from '@/domain/errors/rule';
import { findSimilarName } from '@/domain/errors/spelling';
import { findEnclosing, findStatement, getDefinedName, regex } from '@/domain/errors/statements';
import {
  describeExpression,
  describeType,
  getTypeName,
  getValue,
  isNumberType,
} from '@/domain/errors/values';
import { getWrongTypeAdvice } from '@/domain/errors/wrong-type-advice';
import { BUILTINS } from '@/domain/syntax/python-names';

/** Returns an empty string when a library call, not the marked expression, read `name`. */
function getAttributeOwner({ marked }: ErrorContext, name: string): string {
  return marked.endsWith(name) ? getReceiver(marked) : '';
}

/** Missing attributes of built-in and library types. */
export const ATTRIBUTE_RULES: ErrorRule[] = [
  {
    title: 'Open file needed',
    entryId: 'json',
    pattern: /^'(\w+)' object has no attribute '(?:read|write)'/,
    explain: ({ marked }, typeName) => {
      const [name] = captureGroups(marked, /^json\.(load|dump)\(/);
      return (
        name &&
        `\`json.${name}()\` needs an open file${name === 'dump' ? ' as its second value' : ''}, but was given ${describeType(typeName)}. Pass it the file from \`open()\`, or use \`json.${name}s()\` for text.`
      );
    },
  },
  {
    title: 'Python does this differently',
    entryId: 'attribute-error',
    pattern: MISSING_ATTRIBUTE,
    explain: (context, typeName, name) => {
      const isVariable = getTypeName(context, name) === 'str' && !context.after.startsWith('(');
      if (context.error.message.startsWith('type object') || isVariable) return null;
      const receiver = getReceiver(context.marked);
      const [separator] = captureGroups(context.after, /^\(("[^"]*"|'[^']*')\)/);
      const equivalent =
        name === 'join' && separator
          ? `${separator}.join(${receiver})`
          : findEquivalent(typeName, receiver, name);
      return (
        equivalent &&
        receiver && {
          message: `\`${receiver}\` is ${describeType(typeName)}, which has no \`.${name}\`. Use \`${equivalent}\` instead.`,
        }
      );
    },
  },
  {
    title: 'Function used as method',
    entryId: 'dot-notation',
    pattern: MISSING_ATTRIBUTE,
    explain: (context, typeName, name) => {
      const receiver = getReceiver(context.marked);
      const prefix =
        isNumberType(typeName) && findModulesWith(name).includes('math') && !BUILTINS.has(name)
          ? 'math.'
          : '';
      const [argumentList] = captureGroups(context.after, /^\(([^()]+)\)/);
      return (
        receiver &&
        (prefix || BUILTINS.has(name)) &&
        name !== 'format' &&
        !getValue(context, name) && {
          message: `\`${name}\` is a function, so the value goes inside its brackets. Write \`${prefix}${name}(${[receiver, argumentList].filter(Boolean).join(', ')})\`.`,
        }
      );
    },
  },
  {
    title: 'Method of another type',
    entryId: 'attribute-error',
    pattern: MISSING_ATTRIBUTE,
    explain: (context, typeName, name) => {
      const [owner] = findMethodOwners(name);
      const receiver = getAttributeOwner(context, name);
      return (
        owner && {
          message: `${describeExpression(context, receiver, typeName)}, but \`.${name}()\` works on ${describeType(owner)}. ${getWrongTypeAdvice(context, typeName, owner)}`,
        }
      );
    },
  },
  {
    title: 'Misspelt method',
    entryId: 'attribute-error',
    pattern: MISSING_ATTRIBUTE,
    explain: (_, typeName, name) => {
      const member = findSimilarName(name, listMemberNames(typeName));
      return (
        member && {
          message: `There is no \`.${name}\` for ${describeType(typeName)}. Write \`.${member}\`.`,
        }
      );
    },
  },
  {
    title: 'Dot between two values',
    entryId: 'comma',
    pattern: MISSING_ATTRIBUTE,
    explain: (context, _, name) => {
      const receiver = getReceiver(context.marked);
      const isInList = /[([,] *$/.test(context.before) && /^ *[,)\]]/.test(context.after);
      if (!isInList && [receiver, name].every((text) => getTypeName(context, text) === 'str'))
        return `A dot does not join \`${receiver}\` and \`${name}\`. Use \`+\`, with quotes for a dot that is text: \`${receiver} + "." + ${name}\`.`;
      return (
        isInList &&
        getValue(context, name) &&
        !findStatement(context.statements, regex`self\.${name}\b`) &&
        `\`${receiver}\` and \`${name}\` are two separate values, with a dot between them. Use a comma: \`${receiver}, ${name}\`.`
      );
    },
  },
  {
    title: 'Dot on a dictionary',
    entryId: 'key',
    pattern: /^'dict' object has no attribute '(\w+)'/,
    explain: (context, name) => {
      const receiver = getReceiver(context.marked);
      const isKeyVariable = getValue(context, receiver)?.keys?.includes(
        getValue(context, name)?.valueText ?? '',
      );
      return (
        !context.after.startsWith('(') &&
        `\`${receiver}\` is a dictionary, so its values are reached with square brackets. Write \`${receiver}[${isKeyVariable ? name : `"${name}"`}]\`.`
      );
    },
  },
  {
    title: 'Text needs converting first',
    entryId: 'type-conversion',
    pattern:
      /^'str' object has no attribute '(strftime|weekday|isoformat|year|month|(exists|read_text|write_text|suffix|stem|iterdir|glob))'/,
    explain: (context, name, pathName) => {
      const receiver = getReceiver(context.marked);
      const cause = `${describeExpression(context, receiver, 'str')}, but \`.${name}\` belongs to ${pathName ? 'a path' : 'a date'}.`;
      if (findStatement(context.statements, regex`self\.${name}\b`)) return null;
      return pathName
        ? { message: `${cause} Write \`Path(${receiver}).${name}\`.`, entryId: 'pathlib' }
        : `${cause} Convert it with \`date.fromisoformat()\` or \`datetime.strptime()\`.`;
    },
  },
  {
    title: 'Exception has no message',
    entryId: 'except',
    pattern: /^'\w*(?:Error|Exception)' object has no attribute 'message'/,
    explain: ({ marked }) =>
      `This exception has no \`.message\`. Get its text with \`str(${getReceiver(marked)})\`.`,
  },
  {
    title: 'No such attribute',
    entryId: 'attribute-error',
    pattern: MISSING_ATTRIBUTE,
    explain: (context, typeName, name) => {
      if (context.error.message.startsWith('type object'))
        return `The type \`${getReceiver(context.marked)}\` has no \`.${name}\`. ${name === 'now' ? 'Use `date.today()` or `datetime.now()`.' : 'Check the name, and whether you meant one of your own values before the dot.'}`;
      const member = findStatement(
        context.statements,
        regex`^(?:def |self\.)${name}\b|^${name} *:`,
      );
      const className = getDefinedName(findEnclosing(member, 'class'));
      const receiver = getAttributeOwner(context, name);
      const cause = `${describeExpression(context, receiver, typeName)}, which has no \`.${name}\`.`;
      if (className)
        return `${cause} That belongs to \`${className}\` objects, so use one of those here.`;
      if (member && receiver)
        return `${cause} \`${name}\` is your own function, so write \`${name}(${receiver})\`.`;
      if (context.error.suggestion)
        return `${cause} The closest name is \`.${context.error.suggestion}\`.`;
      return `${cause} Check that it is the value you meant; \`print(dir(${receiver || 'value'}))\` lists what it has.`;
    },
  },
];
