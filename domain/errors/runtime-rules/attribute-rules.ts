import { getWrongTypeAdvice } from '@/domain/errors/call-advice';
import { captureGroups } from '@/domain/errors/expressions';
import { findMethodOwners, listMemberNames } from '@/domain/errors/library-names';
import { MISSING_ATTRIBUTE } from '@/domain/errors/message-patterns';
import { findEquivalent } from '@/domain/errors/method-equivalents';
import { describeOperandOfType, findOperand } from '@/domain/errors/operations';
import { adviseRewrite } from '@/domain/errors/rule';
import { adviseClosestName, createFamily } from '@/domain/errors/rule-builders';
import { findSimilarName } from '@/domain/errors/spelling';
import { findEnclosing, findStatement, getDefinedName, regex } from '@/domain/errors/statements';
import {
  describeType,
  getTypeName,
  getValue,
  getValueText,
  isNumberType,
} from '@/domain/errors/values';
import { BUILTINS } from '@/domain/syntax/python-names';

/** Missing attributes of built-in and library types. */
export const ATTRIBUTE_RULES = createFamily({ pattern: MISSING_ATTRIBUTE }, [
  {
    title: 'Open file needed',
    entryId: 'json-load',
    explain: ({ callee, calleeName }, typeName) =>
      /^json\.(?:load|dump)$/.test(callee) && {
        message: `\`${callee}()\` needs an open file${calleeName === 'dump' ? ' as its second value' : ''}, but was given ${describeType(typeName)}. Pass it the file from \`open()\`, or use \`${callee}s()\` for text.`,
        entryId: `json-${calleeName}`,
      },
  },
  {
    title: 'Python does this differently',
    entryId: 'attribute-error',
    pattern: /^'(.+)' object has no attribute '(\w+)'/,
    explain: (context, typeName, name) => {
      const { target, after } = context;
      const isVariable = getTypeName(context, name) === 'str' && !after.startsWith('(');
      const equivalent = findEquivalent(context, typeName, name);
      if (!equivalent || !target || isVariable) return null;
      const message = `\`${target}\` is ${describeType(typeName)}, which has no \`.${name}\`. Use \`${equivalent.code}\` instead.`;
      const newText = equivalent.methodName;
      return newText ? { message, correction: { oldText: name, newText } } : message;
    },
  },
  {
    title: 'Function used as method',
    entryId: 'dot-notation',
    explain: (context, typeName, name) => {
      if (!context.target || name === 'format' || getValue(context, name)) return null;
      const isMathFunction = isNumberType(typeName) && listMemberNames('math').includes(name);
      const callee = BUILTINS.has(name) ? name : isMathFunction && `math.${name}`;
      const [argumentList] = captureGroups(context.after, /^\(([^()]+)\)/);
      return (
        callee &&
        `\`${name}\` is a function, so the value goes inside its brackets. Write \`${callee}(${context.target}${argumentList && `, ${argumentList}`})\`.`
      );
    },
  },
  {
    title: 'Method of another type',
    entryId: 'attribute-error',
    explain: (context, typeName, name) => {
      const [owner] = findMethodOwners(name);
      return (
        owner &&
        `${describeOperandOfType(context, typeName)}, but \`.${name}()\` works on ${describeType(owner)}. ${getWrongTypeAdvice(context, typeName, owner)}`
      );
    },
  },
  {
    title: 'Misspelt method',
    entryId: 'attribute-error',
    explain: (_, typeName, name) => {
      const member = findSimilarName(name, listMemberNames(typeName));
      const cause = `There is no \`.${name}\` for ${describeType(typeName)}.`;
      return member && adviseRewrite(cause, name, member);
    },
  },
  {
    title: 'Dot between two values',
    entryId: 'comma',
    explain: (context, _, name) => {
      const { target: receiver, before, after } = context;
      if (!receiver) return null;
      const isInList = /[([,] *$/.test(before) && /^ *[,)\]]/.test(after);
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
    explain: (context, typeName, name) => {
      const { target, after } = context;
      if (typeName !== 'dict' || !target || after.startsWith('(')) return null;
      const isKeyVariable = getValue(context, target)?.keys?.includes(getValueText(context, name));
      return `\`${target}\` is a dictionary, so its values are reached with square brackets. Write \`${target}[${isKeyVariable ? name : `"${name}"`}]\`.`;
    },
  },
  {
    title: 'Text needs converting first',
    entryId: 'datetime-date-fromisoformat',
    pattern:
      /^'str' object has no attribute '(strftime|weekday|isoformat|year|month|(exists|read_text|write_text|suffix|stem|iterdir|glob))'/,
    explain: (context, name, pathName) => {
      if (findStatement(context.statements, regex`self\.${name}\b`)) return null;
      const cause = `${describeOperandOfType(context, 'str')}, but \`.${name}\` belongs to ${pathName ? 'a path' : 'a date'}.`;
      if (!pathName)
        return `${cause} Convert it with \`date.fromisoformat()\` or \`datetime.strptime()\`.`;
      return { message: `${cause} Write \`Path(${context.target}).${name}\`.`, entryId: 'pathlib' };
    },
  },
  {
    title: 'No such attribute',
    entryId: 'attribute-error',
    explain: (context, typeName, name) => {
      const { target, error, statements } = context;
      if (error.message.startsWith('type object'))
        return `The type \`${target || typeName}\` has no \`.${name}\`. ${name === 'now' ? 'Use `date.today()` or `datetime.now()`.' : 'Check the name, and whether you meant one of your own values before the dot.'}`;
      const receiver = findOperand(context, typeName) || 'value';
      const cause = `${describeOperandOfType(context, typeName)}, which has no \`.${name}\`.`;
      if (name === 'message' && /(?:Error|Exception)$/.test(typeName))
        return `${cause} Get its text with \`str(${receiver})\`.`;
      const member = findStatement(statements, regex`^(?:def |self\.)${name}\b|^${name} *:`);
      const className = getDefinedName(findEnclosing(member, 'class'));
      if (className)
        return `${cause} That belongs to \`${className}\` objects, so use one of those here.`;
      if (member)
        return `${cause} \`${name}\` is your own function, so write \`${name}(${receiver})\`.`;
      if (error.suggestion) return adviseClosestName(cause, name, error.suggestion);
      return `${cause} Check that it is the value you meant; \`print(dir(${receiver}))\` lists what it has.`;
    },
  },
]);
