import { type Definition, findAssignment, findDefinition } from './definitions';
import type { ErrorContext } from './error-context';
import { captureGroups, getReceiver, splitTrailer } from './expressions';
import type { Diagnosis } from './rule';
import { findEnclosing, findStatement, getDefinedName, getFirstWord, regex } from './statements';

const IN_PLACE_METHOD =
  /^(?:append|extend|insert|remove|sort|reverse|clear|add|discard|update|shuffle)$/;

function explainMissingReturn({ statement, body }: Definition): Diagnosis {
  const name = getDefinedName(statement);
  const returnedCall = body
    .map(({ text }) => captureGroups(text, /^return (?:(print)|[\w.]+\.(\w+))\(.*\)$/).join(''))
    .find((callee) => callee === 'print' || IN_PLACE_METHOD.test(callee));
  if (returnedCall) {
    return {
      message: `\`${name}\` returns the result of \`${returnedCall}()\`, which is always \`None\`. Call that on its own line if you need it, and return the value itself.`,
      entryId: 'return',
    };
  }
  if (findStatement(body, /\breturn None$/)) {
    return {
      message: `\`${name}\` can return \`None\`, so check its result with \`is None\` before you use it.`,
      entryId: 'none',
    };
  }
  if (findStatement(body, /\breturn\b./)) {
    return {
      message: `\`${name}\` ended without returning a value this time. Make sure that every path through it reaches a \`return\` with a value.`,
      entryId: 'return',
    };
  }
  return findStatement(body, /^print\(/)
    ? {
        message: `\`${name}\` prints its result but does not hand it back. Use \`return\` in it.`,
        entryId: 'return',
      }
    : {
        message: `\`${name}\` does not return a value. End it with \`return\` and the result.`,
        entryId: 'return',
      };
}

/** Explains why `expression` is None, when the source shows the call or assignment behind it. */
export function explainNoneOrigin(
  context: ErrorContext,
  expression: string,
): Diagnosis | undefined {
  const lastAssignment = findAssignment(context, expression);
  const initialization =
    expression &&
    findStatement(
      context.statements,
      regex`^${expression} *= *None$|^def .*\b${expression} *= *None\b`,
    );
  const assignment =
    initialization && !lastAssignment?.value.endsWith(')')
      ? { value: 'None', lineNumber: initialization.lineNumber }
      : lastAssignment;
  const source = assignment?.value ?? expression;
  const location = assignment ? ` on line ${assignment.lineNumber}` : '';
  if (assignment && source === 'None') {
    return {
      message: `It was set to \`None\`${location}. Give it a real value first, or check it with \`is None\`.`,
      entryId: 'none',
    };
  }
  const [container] = expression.endsWith(']') ? splitTrailer(expression) : [];
  const defaultCall =
    container && findStatement(context.statements, regex`^${container}\.setdefault\([^,]+\)$`);
  if (defaultCall) {
    return {
      message: `\`.setdefault()\` on line ${defaultCall.lineNumber} has no starting value to store. Add one after the key, such as \`[]\` or \`0\`.`,
      entryId: 'dict-get',
    };
  }
  if (!source.endsWith(')')) return undefined;

  const [callee] = splitTrailer(source);
  const [name] = captureGroups(callee, /\b(\w+)$/);
  const definition = findDefinition(context, name);
  if (definition) return explainMissingReturn(definition);
  if (IN_PLACE_METHOD.test(name)) {
    const collection = name === 'shuffle' ? 'the list' : `\`${getReceiver(source)}\``;
    return {
      message: `\`${name}()\`${location} changes ${collection} itself and gives nothing back. Write \`${source}\` on a line of its own.`,
      entryId: name === 'sort' ? 'sorted' : 'list-append',
    };
  }
  if (name === 'print') {
    return {
      message: `\`print()\`${location} shows a value but gives nothing back. ${assignment ? 'Store the value itself, or use `input()` to ask for one.' : 'Work out the whole value inside its brackets.'}`,
      entryId: 'return',
    };
  }
  if (name === 'get') {
    return {
      message: `\`.get()\`${location} gives \`None\` for a missing key. Pass it a default, as in \`.get(key, 0)\`.`,
      entryId: 'dict-get',
    };
  }
  if (!/^(?:match|search|fullmatch|fetchone)$/.test(name)) return undefined;
  return {
    message: `\`${callee}()\`${location} found nothing. Check its result with \`if\` before you use it.`,
    entryId: name === 'fetchone' ? 'none' : 're',
  };
}

/** Explains a None that an exercise's `testCode` received from the program's only function. */
export function explainNoneResult(context: ErrorContext): Diagnosis | undefined {
  const names = context.statements
    .filter((statement) => getFirstWord(statement) === 'def')
    .map(getDefinedName)
    .filter((name) => name !== '__init__');
  const definition = names.length === 1 ? findDefinition(context, names[0] ?? '') : undefined;
  return definition && explainMissingReturn(definition);
}

/** Returns what the enclosing `for` loop with the variable `name` iterates over, or an empty string. */
export function findLoopSource({ statement }: ErrorContext, name: string): string {
  const pattern = regex`\bfor ${name} in (.+?)(?: *:$| if |[)\]]+$)`;
  for (let loop = statement; name && loop; loop = findEnclosing(loop, 'for')) {
    const [source] = captureGroups(loop.text, pattern);
    if (source) return source;
  }
  return '';
}

/** Returns the variable of the enclosing `for` loop over `source`, or an empty string. */
export function findLoopVariable({ statement }: ErrorContext, source: string): string {
  const pattern = regex`\bfor (\w+) in ${source}(?![\w.[(])`;
  for (let loop = statement; source && loop; loop = findEnclosing(loop, 'for')) {
    const [name] = captureGroups(loop.text, pattern);
    if (name) return name;
  }
  return '';
}

/** True when `expression` is the unconverted result of `input()`. */
export function isFromInput(context: ErrorContext, expression: string): boolean {
  return /^input *\(/.test(findAssignment(context, expression)?.value ?? expression);
}
