import type { ErrorRule } from '@/domain/errors/rule';
import { findSimilarName } from '@/domain/errors/spelling';
import { getDefinedName, listBoundNames } from '@/domain/errors/statements';
import { explainNoneResult } from '@/domain/errors/value-origins';
import { formatNames } from '@/domain/errors/values';

/** Errors that an exercise's `testCode` raises, which have no line in the program. */
export const TEST_CODE_RULES: ErrorRule[] = [
  {
    title: 'Check cannot find name',
    lessonId: 'defining-a-function',
    pattern: /^name '(.+?)' is not defined/,
    explain: ({ lineNumber, statements }, name) => {
      if (lineNumber > 0) return null;
      const nested = statements.find(
        (statement) => statement.parent && listBoundNames(statement).includes(name),
      );
      if (nested)
        return {
          message: `The check uses \`${name}\`, but yours is hidden inside another block. Define it without indentation.`,
          line: nested.lineNumber,
        };

      const topLevel = statements.filter(({ parent }) => !parent);
      const definitions = topLevel.filter((statement) => getDefinedName(statement));
      const similarName = findSimilarName(name, topLevel.flatMap(listBoundNames));
      const similar = topLevel.find((statement) =>
        listBoundNames(statement).includes(similarName ?? ''),
      );
      if (similar)
        return {
          message: `The check uses \`${name}\`, but yours is called \`${similarName}\`. Rename it to match the task exactly.`,
          line: similar.lineNumber,
        };
      const definedNames = formatNames(definitions.slice(0, 3).map(getDefinedName));
      return `The check uses \`${name}\`, but your program ${definedNames ? `only defines ${definedNames}` : 'does not define it'}. Define \`${name}\` with exactly the name in the task.`;
    },
  },
  {
    title: 'Check received None',
    lessonId: 'return-values',
    pattern: /NoneType/,
    explain: (context) =>
      context.lineNumber === 0 &&
      (explainNoneResult(context) ??
        'The check needed a value from your code, but got `None`. Make sure that your function hands its result back with `return`.'),
  },
];
