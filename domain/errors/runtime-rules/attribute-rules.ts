import { findAssignment } from '@/domain/errors/definitions';
import type { ErrorContext } from '@/domain/errors/error-context';
import { captureGroups } from '@/domain/errors/expressions';
import { findMethodOwners, listMemberNames } from '@/domain/errors/library-names';
import { MISSING_ATTRIBUTE } from '@/domain/errors/message-patterns';
import { findEquivalent } from '@/domain/errors/method-equivalents';
import { describeOperandOfType, findOperand } from '@/domain/errors/operations';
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

/** Advises on a dictionary value, such as `groups[key]`, that was not stored as a list. */
function getListItemAdvice(context: ErrorContext, receiver: string): string | undefined {
  const [dictionary] = captureGroups(receiver, /^([\w.]+)\[[^[]*\]$/);
  const pattern = regex`^${dictionary}(?:\[.+\] *= *([^[= ].*)|\.setdefault\([^,]+, *([^[ ].*)\)$)`;
  const assignment = dictionary && findStatement(context.statements, pattern);
  if (!assignment) return undefined;
  const value = captureGroups(assignment.text, pattern).join('');
  const items = value.replace(/^(?:0|""|''|\{\}|\(\))$/, '');
  return `Store a list on line ${assignment.lineNumber}: \`[${items}]\` instead of \`${value}\`.`;
}

/** Advises on a method of the type `owner` that was called on a value of the type `typeName`. */
function getWrongTypeAdvice(context: ErrorContext, typeName: string, owner: string): string {
  const receiver = findOperand(context, typeName) || 'value';
  if (getTypeName(context, `self.${receiver}`) === owner)
    return `For the object's own \`${receiver}\`, write \`self.${receiver}\`.`;
  if (owner.startsWith('_io') && typeName === 'PosixPath')
    return 'Use `.read_text()` or `.write_text()` on a path.';
  if (typeName.startsWith('_io') && context.marked.endsWith('.append'))
    return 'Open it with mode `"a"`, and add to it with `.write()`.';
  if (owner.startsWith('_io')) return 'Open the file with `open()`, and use what that gives back.';
  if (typeName.startsWith('_io')) return `Read it first with \`${receiver}.read()\`.`;
  const itemAdvice = owner === 'list' && getListItemAdvice(context, receiver);
  if (itemAdvice) return itemAdvice;
  if (/^(?:zip|enumerate)$/.test(typeName) && context.marked.endsWith('.items'))
    return 'It already gives pairs, so leave out `.items()`.';
  if (owner === 'set' && findAssignment(context, receiver)?.value === '()')
    return `For an empty set, write \`${receiver} = set()\`.`;
  if (typeName === 'tuple' && owner === 'list')
    return `A tuple cannot change, so make a list with square brackets or \`list(${receiver})\`.`;
  if (owner === 'str' && isNumberType(typeName))
    return `Keep it as text, or convert it with \`str(${receiver})\`.`;
  if (/^(?:list|tuple|set)$/.test(typeName) && owner !== 'list')
    return 'Use it on one item at a time, for example in a loop.';
  const line = findAssignment(context, receiver)?.lineNumber;
  if (typeName === 'str' && owner === 'list')
    return `Make it a list${line ? ` on line ${line}` : ''}, or build new text with \`+\` and slices.`;
  return line
    ? `Check the value that it gets on line ${line}.`
    : 'Check where this value comes from.';
}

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
      const closestName = findSimilarName(name, listMemberNames(typeName)) ?? error.suggestion;
      if (closestName) return adviseClosestName(cause, name, closestName);
      return `${cause} Check that it is the value you meant; \`print(dir(${receiver}))\` lists what it has.`;
    },
  },
]);
