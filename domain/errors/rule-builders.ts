import { type Definition, findDefinition } from './definitions';
import type { ErrorContext } from './error-context';
import type { Diagnosis, ErrorRule, RuleResult } from './rule';
import { listForClauses } from './value-origins';

/** Gives each of `rules` the patterns of its family, unless it has its own. */
export function createFamily(
  patterns: Pick<ErrorRule, 'pattern' | 'typePattern'>,
  rules: ErrorRule[],
): ErrorRule[] {
  return rules.map((rule) => ({ ...patterns, ...rule }));
}

/** Explains with the first of `forms` that matches the exception's message. `$1` is a group. */
export function matchMessage(...forms: [pattern: RegExp, message: string][]): ErrorRule['explain'] {
  return ({ error }) => {
    const form = forms.find(([pattern]) => pattern.test(error.message));
    return form?.[0].exec(error.message)?.[0].replace(...form);
  };
}

/** Applies `explain` to the function that the rule's first group names, and marks its `def` line. */
export function matchDefinition(
  explain: (definition: Definition, ...groups: string[]) => string | false,
): ErrorRule['explain'] {
  return (context, name, ...groups) => {
    const definition = findDefinition(context, name);
    const message = definition && explain(definition, ...groups);
    return message && { message, line: definition.statement.lineNumber };
  };
}

/** Applies `explain` to each `for name in source` around the failing expression, innermost first. */
export function matchForClause(
  explain: (context: ErrorContext, name: string, source: string) => RuleResult,
): ErrorRule['explain'] {
  return (context) =>
    listForClauses(context)
      .map(({ name, source }) => explain(context, name, source))
      .find(Boolean);
}

/** Advises on a name of the program's own, which may be misspelt in either place. */
export function adviseSameName(cause: string, oldText: string, newText: string): Diagnosis {
  return {
    message: `${cause} Use the same name in both places.`,
    correction: { oldText, newText },
  };
}

export function adviseClosestName(cause: string, oldText: string, newText: string): Diagnosis {
  return {
    message: `${cause} The closest name is \`${newText}\`.`,
    correction: { oldText, newText },
  };
}
