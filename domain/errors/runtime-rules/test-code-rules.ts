import { listBindings, listBoundNames } from '@/domain/errors/definitions';
import { captureGroups } from '@/domain/errors/expressions';
import { TYPE_OR_ATTRIBUTE_ERROR, UNDEFINED_NAME } from '@/domain/errors/message-patterns';
import { parseOperation } from '@/domain/errors/operations';
import type { ErrorRule } from '@/domain/errors/rule';
import { findSimilarName } from '@/domain/errors/spelling';
import { getDefinedName } from '@/domain/errors/statements';
import { describeType, formatNames } from '@/domain/errors/values';

/** The group is the type name that a TypeError or AttributeError message objects to. */
const RESULT_TYPE =
  /(?:^'(?=\w+' object)|^(?=\w+ indices)|object of type '|non-iterable |^type (?=\w+ doesn't)|passed to )(str|\w+)/;

/** Errors that an exercise's `testCode` raises, which have no line in the program. */
export const TEST_CODE_RULES: ErrorRule[] = [
  {
    title: 'Check cannot find name',
    entryId: 'name-error',
    pattern: UNDEFINED_NAME,
    explain: (context, name) => {
      if (context.lineNumber > 0) return null;
      const nested = listBindings(context, name).find(({ parent }) => parent);
      if (nested)
        return {
          message: `The check uses \`${name}\`, but yours is hidden inside another block. Define it without indentation.`,
          line: nested.lineNumber,
        };
      const topLevel = context.statements.filter(({ parent }) => !parent);
      const similarName = findSimilarName(name, topLevel.flatMap(listBoundNames));
      if (similarName)
        return {
          message: `The check uses \`${name}\`, but yours is called \`${similarName}\`. Rename it to match the task exactly.`,
          line: listBindings(context, similarName).find(({ parent }) => !parent)?.lineNumber,
        };
      const definedNames = formatNames(topLevel.map(getDefinedName).filter(Boolean).slice(0, 3));
      return `The check uses \`${name}\`, but your program ${definedNames ? `only defines ${definedNames}` : 'does not define it'}. Define \`${name}\` with exactly the name in the task.`;
    },
  },
  {
    title: 'Check expects a value',
    entryId: 'property',
    typePattern: TYPE_OR_ATTRIBUTE_ERROR,
    pattern: /(?:['"]|type |passed to )method\b/,
    explain: ({ lineNumber }) =>
      lineNumber === 0 &&
      'The check reads one of your methods as a plain value, without brackets. Put `@property` above it, or check that your code calls the method that it returns.',
  },
  {
    title: 'Check expects a function',
    entryId: 'def',
    pattern: /^'(.+)' object is not callable/,
    explain: ({ lineNumber }, typeName) =>
      lineNumber === 0 &&
      `The check calls a function or method of yours, but finds ${describeType(typeName)} under that name. Define it with a plain \`def\`, and give no variable or attribute the same name.`,
  },
  {
    title: 'Check received wrong type',
    entryId: 'return',
    typePattern: /^(?:Type|Attribute|Value)Error$/,
    explain: (context) => {
      if (context.lineNumber > 0) return null;
      if (context.error.message.startsWith('can only join'))
        return 'The check needed a list from your code, but did not get one. Make sure that your function hands back a list with `return`.';
      const typeNames = parseOperation(context)?.operands.map(({ typeName }) => typeName) ?? [
        captureGroups(context.error.message, RESULT_TYPE)[0],
      ];
      const isBuiltIn = typeNames.every((typeName) => /^[a-z]/.test(typeName));
      return (
        isBuiltIn &&
        `The check could not use your result: it got ${typeNames.map(describeType).join(' together with ')}. Return the kind of value that the task describes.`
      );
    },
  },
];
