import { RUN_TIMEOUT_MS } from '@/constants/limits';
import { findDefinition } from '@/domain/errors/definitions';
import { listRunningLoops } from '@/domain/errors/loops';
import type { ErrorRule } from '@/domain/errors/rule';
import { findEnclosing, findStatement, getFirstWord } from '@/domain/errors/statements';
import { formatCount } from '@/domain/format-count';

const TIME_LIMIT_TEXT = formatCount(RUN_TIMEOUT_MS / 1000, 'second');

export const SLOW_CODE_RULES: ErrorRule[] = [
  {
    title: 'Waiting too long',
    lessonId: null,
    explain: ({ line }) =>
      /\bsleep\(/.test(line) &&
      `A program can run for ${TIME_LIMIT_TEXT}, and this one was still waiting in \`sleep()\`. Use shorter or fewer pauses.`,
  },
  {
    title: 'Number too large',
    lessonId: 'powers-and-precedence',
    explain: (context) =>
      listRunningLoops(context).length === 0 &&
      /\*\*|factorial\(/.test(context.marked) &&
      `After ${TIME_LIMIT_TEXT}, Python was still working out \`${context.marked}\`. The answer is enormous, so try smaller numbers.`,
  },
  {
    title: 'Too many calls',
    lessonId: 'recursion',
    explain: (context) => {
      const name = context.error.functionName ?? '';
      return (
        !findEnclosing(context.statement, 'while') &&
        getFirstWord(context.statement) !== 'while' &&
        findStatement(findDefinition(context, name)?.body ?? [], /\bNAME\(/, name) &&
        `After ${TIME_LIMIT_TEXT}, \`${name}\` was still calling itself. Try a smaller value, or remember results so that they are not worked out again.`
      );
    },
  },
  {
    title: 'Loop ran too long',
    lessonId: 'while-loops',
    explain: (context) => {
      const loops = context.statement ? listRunningLoops(context) : [];
      const loop = loops.find(({ condition }) => condition) ?? loops[0];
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
    lessonId: 'while-loops',
    explain: (context) => {
      const loops = listRunningLoops(context);
      const loop =
        loops.find(({ condition }) => condition) ??
        (context.statement || loops.length === 1 ? loops[0] : undefined);
      return (
        loop && {
          message: `The loop on line ${loop.header.lineNumber} printed more than Snakelet can show. ${loop.condition ? 'Check that it can end.' : 'Give it fewer rounds, or print only the result after it.'}`,
          line: loop.header.lineNumber,
        }
      );
    },
  },
];
