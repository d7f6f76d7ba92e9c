import { findAssignment } from '@/domain/errors/definitions';
import type { ErrorContext } from '@/domain/errors/error-context';
import { isName, splitLookup } from '@/domain/errors/expressions';
import type { ErrorRule } from '@/domain/errors/rule';
import { findEnclosing, findStatement, listBody, regex } from '@/domain/errors/statements';
import { findLoopSource } from '@/domain/errors/value-origins';
import { getValue } from '@/domain/errors/values';
import { formatCount } from '@/domain/format-count';

const POP_ADVICE = '`.pop()` takes a position; to remove by value, use `.remove()`.';

const OUT_OF_RANGE =
  /^(?:list|string|tuple|range object|pop|deque)?( assignment)? ?index out of range/;

function getIndexAdvice(context: ErrorContext, target: string, index: string): string {
  const loop = findEnclosing(context.statement, 'for', 'while');
  const loopSource = findLoopSource(context, index);
  if (/\.pop\((?:max|min)\(/.test(context.marked)) return POP_ADVICE;
  if (loop && findStatement(listBody(loop), regex`\b${target}\.(?:pop|remove)\(|^del ${target}\[`))
    return 'It gets shorter as the loop removes items, so build a new list instead.';
  if (loopSource === target)
    return `The loop already gives you the items, so use \`${index}\` on its own.`;
  if (findLoopSource(context, index.replace(/ *[-+] *\d+$/, '')) === target)
    return `The loop gives you the items, not their positions, so loop over \`range(len(${target}))\` instead.`;
  if (context.marked.includes('.pop(')) return POP_ADVICE;
  if (index === `len(${target})`) return `For the last item, write \`${target}[-1]\`.`;
  if (loop && /<= *len\(/.test(loop.text))
    return `Use \`<\` instead of \`<=\` on line ${loop.lineNumber}.`;
  if (loop && /\+ *1$/.test(index))
    return 'To look one item ahead, stop the loop one step earlier.';
  const source = findAssignment(context, target)?.value ?? target;
  if (/^\d+$/.test(index) && source.includes('.split('))
    return `\`${source}\` gave fewer parts than that, so check the position and the separator.`;
  if (target === 'sys.argv') return 'No such argument was given, so check `len(sys.argv)` first.';
  if (loopSource.startsWith('range(')) return `Keep the loop within \`range(len(${target}))\`.`;
  const isOnePastEnd =
    getValue(context, index)?.valueText === String(getValue(context, target)?.length);
  if (isOnePastEnd && isName(index) && !loop && !context.line.startsWith('while'))
    return `If \`${index}\` counts from 1, write \`${target}[${index} - 1]\`.`;
  return `Check the position against \`len(${target})\` first.`;
}

export const INDEX_RULES: ErrorRule[] = [
  {
    title: 'Item used as position',
    entryId: 'enumerate',
    pattern: /^list assignment index out of range/,
    explain: (context) => {
      const [target, item] = splitLookup(context.marked);
      return (
        findLoopSource(context, item) === target &&
        !context.line.startsWith('del ') &&
        `\`${item}\` is an item of \`${target}\`, not its position. Loop with \`for position, ${item} in enumerate(${target}):\` and assign to \`${target}[position]\`.`
      );
    },
  },
  {
    title: 'No slot to fill',
    entryId: 'list-append',
    pattern: /^list assignment index out of range/,
    explain: (context) =>
      !context.line.startsWith('del ') &&
      `\`${context.marked}\` does not exist yet, and \`=\` can only replace an item that does. To add an item, use \`${splitLookup(context.marked)[0]}.append(…)\`.`,
  },
  {
    title: 'Nothing in it',
    entryId: 'index-error',
    typePattern: /^(?:Index|Key)Error$/,
    explain: (context) => {
      const [target] = splitLookup(context.marked);
      const isEmpty =
        /^'?pop.* empty/.test(context.error.message) ||
        (context.error.typeName === 'IndexError' &&
          context.marked.endsWith(']') &&
          getValue(context, target)?.length === 0);
      return (
        isEmpty &&
        `\`${target}\` is empty here, so there is no item to get. Fill it first, or test it with \`if ${target}:\`.`
      );
    },
  },
  {
    title: 'Position past the end',
    entryId: 'index-error',
    pattern: OUT_OF_RANGE,
    explain: (context) => {
      if (context.lineNumber === 0)
        return 'The check asked for an item that your result does not have. Make sure that the result holds every item that the task describes.';
      const [target, index] = splitLookup(context.marked);
      const value = getValue(context, target);
      const length = value?.length;
      const position = getValue(context, index)?.valueText ?? index;
      const request =
        position === index ? `\`${index}\`` : `\`${index}\`, which is \`${position}\`,`;
      if (length && position.startsWith('-'))
        return `Counting from the end, \`${target}\` only goes back to \`-${length}\`, so ${request} is out of reach. ${getIndexAdvice(context, target, index)}`;
      const cause =
        length === undefined
          ? `Position ${request} is outside \`${target}\`, whose positions start at \`0\` and end one below its length.`
          : `\`${target}\` has ${formatCount(length, value?.typeName === 'str' ? 'character' : 'item')}, counted from \`0\`, so the last position is \`${length - 1}\` and ${request} is out of reach.`;
      return `${cause} ${getIndexAdvice(context, target, index)}`;
    },
  },
];
