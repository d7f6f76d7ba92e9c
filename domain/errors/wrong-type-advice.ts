import { findAssignment } from './definitions';
import type { ErrorContext } from './error-context';
import { captureGroups, getReceiver } from './expressions';
import { findStatement, regex } from './statements';
import { getTypeName, isNumberType } from './values';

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
export function getWrongTypeAdvice(context: ErrorContext, typeName: string, owner: string): string {
  const receiver = getReceiver(context.marked);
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
