import { listConditionNames, listRunningLoops } from '@/domain/errors/loops';
import type { ErrorRule } from '@/domain/errors/rule';
import { findEnclosing, getFirstWord } from '@/domain/errors/statements';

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
      const loop =
        getFirstWord(statement) === 'while' ? statement : findEnclosing(statement, 'while', 'for');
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
