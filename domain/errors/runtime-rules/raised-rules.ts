import { captureGroups, hasWord, splitItems } from '@/domain/errors/expressions';
import type { ErrorRule } from '@/domain/errors/rule';
import { describeExpression, getTypeName, listDataNames } from '@/domain/errors/values';

/** Exceptions that the program or an exercise's test raises on purpose. */
export const RAISED_RULES: ErrorRule[] = [
  {
    title: 'Not an exception',
    entryId: 'raise',
    pattern: /^exception(?:s| causes) must derive from BaseException/,
    explain: (context) => {
      const [name] = captureGroups(context.line, /raise (\w+)/);
      if (name === 'NotImplemented')
        return '`NotImplemented` is a value to return, not an exception. Write `return NotImplemented` or `raise NotImplementedError`.';
      const typeName = getTypeName(context, name);
      if (typeName !== 'function' && typeName !== 'type')
        return '`raise` needs an exception, not a plain value. Wrap your message in one, as in `raise ValueError("…")`.';
      const message = `\`${name}\` is ${typeName === 'type' ? 'an ordinary class' : 'a function'}, so it cannot be raised. Define it with \`class ${name}(Exception):\`.`;
      return { message, entryId: 'custom-exception' };
    },
  },
  {
    title: 'except needs exception types',
    entryId: 'except',
    pattern: /^catching classes that do not inherit/,
    explain: ({ line }) => {
      const [typeText] = captureGroups(line, /^except *(.+?)(?: as \w+)?:/);
      return typeText
        ? `\`${typeText}\` is not an exception type. After \`except\`, name a class that inherits from \`Exception\`, or several in round brackets.`
        : 'The check tries to catch your class, but it is not an exception. Define it as `class Name(Exception):`.';
    },
  },
  {
    title: 'Assertion was false',
    entryId: 'assertion-error',
    typePattern: /^AssertionError$/,
    explain: (context) => {
      const { message } = context.error;
      const [condition] = splitItems(captureGroups(context.line, /^assert\b(.+)/)[0]);
      if (!condition)
        return `A check on your code failed${message ? ` with \`${message}\`` : ''}. Compare what your code returns with what is expected.`;
      const name = listDataNames(context).find((candidate) => hasWord(condition, candidate)) ?? '';
      const value = name && ` ${describeExpression(context, name, getTypeName(context, name))}.`;
      return `The check \`${condition}\` turned out false.${value} Either the code before it or the check itself needs fixing.`;
    },
  },
  {
    title: 'Not written yet',
    entryId: 'not-implemented-error',
    typePattern: /^NotImplementedError$/,
    explain: ({ error, line }) =>
      error.functionName &&
      hasWord(line, 'raise') &&
      `\`${error.functionName}\` is only a placeholder that raises this error. Write its code, or override it in the subclass under exactly the same name.`,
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
export const EXIT_RULES: ErrorRule[] = [
  {
    title: 'Program chose to exit',
    entryId: 'sys-exit',
    explain: ({ error, line }) =>
      error.message !== '' &&
      /\b(?:exit|quit|SystemExit)\((?! *input\()/.test(line) &&
      `The program stopped itself with the exit value \`${error.message}\`, which signals a failure. Call \`sys.exit()\` with no value for a normal end.`,
  },
];
