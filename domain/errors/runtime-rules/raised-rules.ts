import type { ErrorContext } from '@/domain/errors/error-context';
import { captureGroups, splitItems } from '@/domain/errors/expressions';
import type { ErrorRule } from '@/domain/errors/rule';
import { findStatement, getFirstWord, regex } from '@/domain/errors/statements';
import { describeExpression } from '@/domain/errors/values';

function describeAssertedValues(context: ErrorContext, condition: string): string {
  const names: string[] = condition.match(/\w+/g) ?? [];
  const variable = context.error.variables.find(
    ({ name, valueText }) => names.includes(name) && !valueText.startsWith('<'),
  );
  return variable ? ` ${describeExpression(context, variable.name, variable.typeName)}.` : '';
}

/** Exceptions that the program or an exercise's test raises on purpose. */
export const RAISED_RULES: ErrorRule[] = [
  {
    title: 'Not an exception',
    entryId: 'raise',
    pattern: /^exception(?:s| causes) must derive from BaseException/,
    explain: ({ line, statements }) => {
      const [name] = captureGroups(line, /raise (\w+)/);
      if (name === 'NotImplemented')
        return '`NotImplemented` is a value to return, not an exception. Write `return NotImplemented` or `raise NotImplementedError`.';
      const definition = name
        ? findStatement(statements, regex`^(?:class|def) ${name}\b`)
        : undefined;
      return definition
        ? {
            message: `\`${name}\` is ${getFirstWord(definition) === 'def' ? 'a function' : 'an ordinary class'}, so it cannot be raised. Define it with \`class ${name}(Exception):\`.`,
            entryId: 'custom-exception',
          }
        : '`raise` needs an exception, not a plain value. Wrap your message in one, as in `raise ValueError("…")`.';
    },
  },
  {
    title: 'except needs exception types',
    entryId: 'except',
    pattern: /^catching classes that do not inherit/,
    explain: ({ line }) =>
      line === ''
        ? {
            message:
              'The check tries to catch your class, but it is not an exception. Define it as `class Name(Exception):`.',
            entryId: 'custom-exception',
          }
        : `\`${captureGroups(line, /^except *(.+?)(?: as \w+)?:/)[0]}\` is not an exception type. After \`except\`, name a class that inherits from \`Exception\`, or several in round brackets.`,
  },
  {
    title: 'Assertion was false',
    entryId: 'assertion-error',
    typePattern: /^AssertionError$/,
    explain: (context) => {
      const [condition] = splitItems(captureGroups(context.line, /^assert\b(.+)/)[0]);
      if (condition)
        return `The check \`${condition}\` turned out false.${describeAssertedValues(context, condition)} Either the code before it or the check itself needs fixing.`;
      const { message } = context.error;
      return `A check on your code failed${message ? ` with \`${message}\`` : ''}. Compare what your code returns with what is expected.`;
    },
  },
  {
    title: 'Not written yet',
    entryId: 'not-implemented-error',
    typePattern: /^NotImplementedError$/,
    explain: ({ error, line }) =>
      /\braise\b/.test(line) &&
      `\`${error.functionName ?? ''}\` is only a placeholder that raises this error. Write its code, or override it in the subclass under exactly the same name.`,
  },
  {
    title: 'Nothing to raise',
    entryId: 'raise',
    pattern: /^No active exception to reraise/,
    explain:
      '`raise` on its own only works inside an `except` block. Say what to raise, as in `raise ValueError("…")`.',
  },
  {
    title: 'Your code raised this',
    entryId: 'raise',
    explain: ({ marked, error }) =>
      /^raise\b/.test(marked) &&
      `This \`raise\` ran${error.message ? ` with the message \`${error.message}\`` : ''}, and nothing caught it. If that is expected, catch it with \`except ${error.typeName}:\`; if not, check the condition that leads here.`,
  },
];

/** `exit(input(…))` only waits for Return, and a library that exits has printed its own reason. */
export const FAILURE_EXIT_RULES: ErrorRule[] = [
  {
    title: 'Program chose to exit',
    entryId: 'sys-exit',
    explain: ({ error, line }) =>
      /\b(?:exit|quit|SystemExit)\((?! *input\()/.test(line) &&
      `The program stopped itself with the exit value \`${error.message}\`, which signals a failure. Call \`sys.exit()\` with no value for a normal end.`,
  },
];
