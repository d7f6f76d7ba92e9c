import { type Definition, findAssignment, findDefinition } from '@/domain/errors/definitions';
import type { ErrorContext } from '@/domain/errors/error-context';
import { captureGroups, splitTrailer } from '@/domain/errors/expressions';
import { TYPE_OR_ATTRIBUTE_ERROR } from '@/domain/errors/message-patterns';
import { findOperand } from '@/domain/errors/operations';
import type { ErrorRule } from '@/domain/errors/rule';
import { findStatement, getDefinedName, regex } from '@/domain/errors/statements';
import { describeExpression } from '@/domain/errors/values';

const IN_PLACE_METHOD =
  /^(?:append|extend|insert|remove|sort|reverse|clear|add|discard|update|shuffle)$/;

function explainMissingReturn({ statement, body }: Definition): string {
  const name = getDefinedName(statement);
  const returnedCall = body
    .map(({ text }) => captureGroups(text, /^return (?:(print)|[\w.]+\.(\w+))\(.*\)$/).join(''))
    .find((callee) => callee === 'print' || IN_PLACE_METHOD.test(callee));
  if (returnedCall)
    return `\`${name}\` returns the result of \`${returnedCall}()\`, which is always \`None\`. Call that on its own line if you need it, and return the value itself.`;
  if (findStatement(body, /\breturn None$/))
    return `\`${name}\` can return \`None\`, so check its result with \`is None\` before you use it.`;
  if (findStatement(body, /\breturn\b./))
    return `\`${name}\` ended without returning a value this time. Make sure that every path through it reaches a \`return\` with a value.`;
  return findStatement(body, /^print\(/)
    ? `\`${name}\` prints its result but does not hand it back. Use \`return\` in it.`
    : `\`${name}\` does not return a value. End it with \`return\` and the result.`;
}

/** Explains why `expression` is None, from the call or the assignment behind it. */
function explainNoneOrigin(context: ErrorContext, expression: string): string {
  const { statements } = context;
  const assignment = findAssignment(context, expression);
  const source = assignment?.value ?? expression;
  const [callee] = splitTrailer(source);
  const [receiver, name] = captureGroups(source.endsWith(')') ? callee : '', /^(?:(.+)\.)?(\w+)$/);
  const location = assignment ? ` on line ${assignment.lineNumber}` : '';
  const definition = findDefinition(context, name);
  if (definition) return explainMissingReturn(definition);
  if (IN_PLACE_METHOD.test(name) && /:[^[]*\]$/.test(receiver))
    return `\`${name}()\`${location} gives nothing back. Store \`${receiver}\` in a variable, call \`.${name}()\` on that, and then use the variable.`;
  if (IN_PLACE_METHOD.test(name))
    return `\`${name}()\`${location} changes ${name === 'shuffle' || !receiver ? 'the list' : `\`${receiver}\``} itself and gives nothing back. Write \`${source}\` on a line of its own.`;
  if (name === 'print')
    return `\`print()\`${location} shows a value but gives nothing back. ${assignment ? 'Store the value itself, or use `input()` to ask for one.' : 'Work out the whole value inside its brackets.'}`;
  if (name === 'get')
    return `\`.get()\`${location} gives \`None\` for a missing key. Pass it a default, as in \`.get(key, 0)\`.`;
  if (/^(?:match|search|fullmatch|fetchone)$/.test(name))
    return `\`${callee}()\`${location} found nothing. Check its result with \`if\` before you use it.`;
  const initialization = findStatement(statements, regex`^(?:def .*\b)?${expression} *= *None\b`);
  if (expression && initialization && !name)
    return `It was set to \`None\` on line ${initialization.lineNumber}. Give it a real value first, or check it with \`is None\`.`;
  const [container] = splitTrailer(expression);
  const defaultCall = findStatement(statements, regex`^${container}\.setdefault\([^,]+\)$`);
  return defaultCall
    ? `\`.setdefault()\` on line ${defaultCall.lineNumber} has no starting value to store. Add one after the key, such as \`[]\` or \`0\`.`
    : 'That often comes from a function without `return`, or from a method such as `.sort()`. Check where this value is made.';
}

export const NONE_RULES: ErrorRule[] = [
  {
    title: 'Check received None',
    entryId: 'return',
    pattern: /^(?!__|iter\().*NoneType/,
    explain: (context) => {
      if (context.lineNumber > 0) return null;
      const headers = context.statements.filter(({ text }) => /^def (?!__init__)/.test(text));
      const definition =
        headers.length === 1 && findDefinition(context, getDefinedName(headers[0]));
      if (definition) return explainMissingReturn(definition);
      return 'The check needed a value from your code, but got `None`. Make sure that your function hands its result back with `return`.';
    },
  },
  {
    title: 'The value is None',
    entryId: 'none',
    typePattern: TYPE_OR_ATTRIBUTE_ERROR,
    pattern: /NoneType|not None$/,
    explain: (context) => {
      const isCalled = context.error.message.endsWith('not callable');
      const expression = isCalled ? context.callee : findOperand(context, 'NoneType');
      return `${describeExpression(context, expression, 'NoneType')}, which means "no value". ${explainNoneOrigin(context, expression)}`;
    },
  },
];
