import { findAssignment } from './definitions';
import type { ErrorContext } from './error-context';
import { captureGroups } from './expressions';
import { findOperand } from './operations';
import { findStatement, regex } from './statements';
import { getTypeName, isNumberType } from './values';

/** How to call a function that received the wrong arguments, by its plain or qualified name. */
export const BUILTIN_ADVICE = new Map(
  Object.entries({
    input: 'Join the question into one piece of text, for example with an f-string.',
    append: 'Give it exactly one item, or use `.extend([…])` for several.',
    add: 'Give it exactly one item, or use `.update([…])` for several.',
    insert: 'Give the position and then the item, as in `.insert(0, item)`.',
    replace: 'Give the old text and the new text, as in `.replace("a", "b")`.',
    join: 'Put the separator first and one list in the brackets, as in `", ".join(words)`.',
    write: 'Join the pieces into one text, for example with an f-string.',
    sum: 'Give it one list, as in `sum([1, 2, 3])`.',
    type: 'It looks at one value at a time.',
    len: 'Put one value in the brackets, as in `len(items)`.',
    range: 'Use `range(stop)`, `range(start, stop)` or `range(start, stop, step)`.',
    sort: 'Its options need their names, as in `.sort(reverse=True)` or `.sort(key=len)`.',
    sorted: 'Give it one list, and name any options, as in `sorted(items, key=len)`.',
    list: 'To list the items directly, use square brackets: `[1, 2, 3]`.',
    set: 'To list the items directly, use curly brackets: `{1, 2, 3}`.',
    tuple: 'To list the items directly, write `(1, 2, 3)`.',
    choice: 'Give it one list, as in `choice(["a", "b"])`.',
    randint: 'Give the lowest and the highest number, as in `randint(1, 6)`.',
    random: 'For a whole number between two limits, use `randint(1, 6)`.',
    count: 'Say what to count, as in `.count("a")`, or use `len()` to count everything.',
    find: 'Say what to look for, in quotes, as in `.find(" ")`.',
    strip: 'Put all the characters in one piece of text, as in `.strip(".,")`.',
    update: 'Give it one dictionary, as in `.update({key: value})`.',
    round: 'Give it just the number and the decimal places, as in `round(price, 2)`.',
    abs: 'For the gap between two numbers, subtract them: `abs(a - b)`.',
    isinstance:
      'Give it a value and a type, or several types in brackets: `isinstance(value, (int, float))`.',
    'deque.pop': 'To take the first item of a deque, use `.popleft()`.',
    mean: 'Give it one list, as in `mean([1, 2, 3])`.',
    timedelta: 'Use `weeks`, `days`, `hours`, `minutes` or `seconds`.',
    dumps: 'To write to a file, use `json.dump(data, file)`, without the s.',
    dump: 'Give it the data and the open file, as in `json.dump(data, file)`.',
    writerow: 'Give it one list, as in `writerow([name, age])`.',
  }),
);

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
