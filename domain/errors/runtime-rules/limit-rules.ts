import { RUN_TIMEOUT_MS } from '@/constants/limits';
import { findDefinition } from '@/domain/errors/definitions';
import type { ErrorContext } from '@/domain/errors/error-context';
import { listConditionNames, listRunningLoops, type Loop } from '@/domain/errors/loops';
import type { ErrorRule } from '@/domain/errors/rule';
import {
  findEnclosing,
  findRepeatingLoop,
  findStatement,
  getFirstWord,
  regex,
} from '@/domain/errors/statements';
import { formatCount } from '@/domain/format-count';

const TIME_LIMIT_TEXT = formatCount(RUN_TIMEOUT_MS / 1000, 'second');

/** Ends every explanation of a timeout in a program that was sleeping. */
export const SLEEP_NOTE = `In Snakelet a program gets ${TIME_LIMIT_TEXT} at a time, pauses included. Each answer to \`input()\` starts them again.`;

/** Finds the running loop that is most likely to have used up a limit: a `while` before a `for`. */
function findLongestLoop(context: ErrorContext): Loop | undefined {
  const loops = listRunningLoops(context);
  const isAmbiguous = !context.statement && loops.length > 1;
  return loops.find(({ condition }) => condition) ?? (isAmbiguous ? undefined : loops[0]);
}

export const SLEEP_RULES: ErrorRule[] = [
  {
    title: 'Pauses count as time',
    entryId: 'time-sleep',
    explain: 'Use shorter or fewer pauses, or run this program on a computer.',
  },
];

export const INTEGER_WIDTH_RULES: ErrorRule[] = [
  {
    title: 'Too large for Snakelet',
    entryId: 'limits',
    typePattern: /^(?:Overflow|Value)Error$/,
    pattern: /to convert to C (?:ssize_t|long$)|into an index-sized integer|<= sys\.maxsize/,
    explain: ({ line }) =>
      `Python in Snakelet is 32-bit, so a length, a count or a position can be at most 2,147,483,647. A computer allows far more. ${/\b(?:sample|choices?)\(/.test(line) ? 'Pick each number with `random.randrange()`, which has no such limit.' : 'Use a smaller one here.'}`,
  },
];

export const SLOW_CODE_RULES: ErrorRule[] = [
  {
    title: 'Number too large',
    entryId: 'overflow-error',
    explain: (context) =>
      listRunningLoops(context).length === 0 &&
      /\*\*|factorial\(/.test(context.marked) &&
      `After ${TIME_LIMIT_TEXT}, Python was still working out \`${context.marked}\`. The answer is enormous, so try smaller numbers.`,
  },
  {
    title: 'Too many calls',
    entryId: 'functools-cache',
    explain: (context) => {
      const name = context.error.functionName ?? '';
      return (
        !findEnclosing(context.statement, 'while') &&
        getFirstWord(context.statement) !== 'while' &&
        findStatement(findDefinition(context, name)?.body ?? [], regex`\b${name}\(`) &&
        `After ${TIME_LIMIT_TEXT}, \`${name}\` was still calling itself. Try a smaller value, or remember results so that they are not worked out again.`
      );
    },
  },
  {
    title: 'Loop ran too long',
    entryId: 'infinite-loop',
    explain: (context) => {
      const loop = context.statement && findLongestLoop(context);
      if (!loop) return null;
      const cause = `After ${TIME_LIMIT_TEXT}, the loop on line ${loop.header.lineNumber} was still running.`;
      if (!loop.condition) return `${cause} Give it fewer rounds, or less work in each one.`;
      return `${cause} Check that ${loop.condition === 'True' ? 'the line that leaves it can be reached' : `\`${loop.condition}\` can become false`}.`;
    },
  },
];

export const EXCESS_OUTPUT_RULES: ErrorRule[] = [
  {
    title: 'Loop prints too much',
    entryId: 'infinite-loop',
    explain: (context) => {
      const loop = findLongestLoop(context);
      const line = loop?.header.lineNumber;
      const message = `The loop on line ${line} printed more than Snakelet can show. ${loop?.condition ? 'Check that it can end.' : 'Give it fewer rounds, or print only the result after it.'}`;
      return loop && { message, line };
    },
  },
];

export const UNSTORED_INPUT_RULES: ErrorRule[] = [
  {
    title: 'Answer was not stored',
    entryId: 'input',
    explain: (context) => {
      const [loop] = listRunningLoops(context);
      const [name] = loop ? listConditionNames(loop) : [];
      return (
        name &&
        /^(?:int\(|float\()?input\(/.test(context.line) &&
        `This answer is not kept, so \`${name}\` never changes and the loop keeps asking. Write \`${name} = ${context.line}\`.`
      );
    },
  },
];

export const EXCESS_INPUT_RULES: ErrorRule[] = [
  {
    title: 'No more input',
    entryId: 'eof-error',
    explain: ({ statement, statements, lineNumber }) => {
      const loop = findRepeatingLoop(statement);
      const cause = '`input()` asked for an answer, but there were none left.';
      if (loop && getFirstWord(loop) === 'for')
        return `${cause} The loop on line ${loop.lineNumber} asks too many times, so count its rounds together with any other \`input()\`.`;
      if (loop)
        return `${cause} Check that the loop on line ${loop.lineNumber} stops when it should.`;
      const hasDefinition = statements.some((other) => getFirstWord(other) === 'def');
      if (hasDefinition && !findEnclosing(statement, 'def'))
        return `${cause} If the task asks only for a function, the tests call it for you. Remove line ${lineNumber}, and the lines that use its answer.`;
      return `${cause} ${findEnclosing(statement, 'def') ? 'If the value arrives as a parameter, use that instead of asking.' : 'Ask only as often as the task says, and keep each answer in a variable.'}`;
    },
  },
];
