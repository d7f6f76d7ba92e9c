import type { ErrorVariable } from '@/types/python';

import type { ErrorContext } from './error-context';
import { unmaskText } from './scan-program';

export type KnownValue = Omit<ErrorVariable, 'name'>;

const TYPE_DESCRIPTIONS = new Map(
  Object.entries({
    str: 'text',
    int: 'a whole number',
    float: 'a decimal number',
    bool: 'a true-or-false value',
    list: 'a list',
    tuple: 'a tuple',
    dict: 'a dictionary',
    set: 'a set',
    range: 'a range',
    bytes: 'raw bytes',
    NoneType: '`None`',
    function: 'a function',
    builtin_function_or_method: 'a function',
    method: 'a method',
    type: 'a class',
    module: 'a module',
    generator: 'a generator',
    dict_keys: "a view of a dictionary's keys",
    dict_values: "a view of a dictionary's values",
    dict_items: "a view of a dictionary's items",
    'collections.defaultdict': 'a dictionary',
    PosixPath: 'a path',
    'datetime.date': 'a date',
    'datetime.datetime': 'a date with a time',
    'datetime.timedelta': 'a length of time',
    TextIOWrapper: 'an open file',
    '_io.TextIOWrapper': 'an open file',
  }),
);

const VALUE_NOUNS = new Map(
  Object.entries({
    str: 'text',
    int: 'number',
    float: 'decimal number',
    list: 'list',
    tuple: 'tuple',
    dict: 'dictionary',
    set: 'set',
  }),
);

const LITERAL_TYPES: [RegExp, string][] = [
  [/^(?:"[^"]*"|'[^']*')$/, 'str'],
  [/^-?\d+$/, 'int'],
  [/^-?\d*\.\d+$/, 'float'],
  [/^\[[^[\]]*\]$/, 'list'],
  [/^\([^()]*,[^()]*\)$/, 'tuple'],
  [/^\{(?:[^{}]*:[^{}]*)?\}$/, 'dict'],
];

const NUMERIC_TEXT = /^['"] *-?\d+\.?\d* *(?:\\n)?['"…]$/;

export function isNumberType(typeName: string): boolean {
  return typeName === 'int' || typeName === 'float';
}

export function isFunctionType(typeName: string): boolean {
  return /^(?:function|method|builtin_function_or_method)$/.test(typeName);
}

export function describeType(typeName: string): string {
  const article = /^[aeio]/i.test(typeName) ? 'an' : 'a';
  return TYPE_DESCRIPTIONS.get(typeName) ?? `${article} \`${typeName}\` object`;
}

/** Rewrites the `repr` of a string with the double quotes that the lessons use. */
export function formatValue(valueText: string): string {
  return valueText.replace(/^'([^'"]*)'$/, '"$1"');
}

/** "`a`, `b` and `c`". */
export function formatNames(names: string[]): string {
  const spans = names.map((name) => `\`${name}\``);
  const lastSpan = spans.pop() ?? '';
  return spans.length > 0 ? `${spans.join(', ')} and ${lastSpan}` : lastSpan;
}

function parseLiteral(text: string): KnownValue | undefined {
  const typeName = LITERAL_TYPES.find(([pattern]) => pattern.test(text))?.[1];
  return typeName && !/ for /.test(text) ? { typeName, valueText: unmaskText(text) } : undefined;
}

/** Returns the value of a variable, a literal, or an attribute or item that the runtime reported. */
export function getValue({ error }: ErrorContext, expression: string): KnownValue | undefined {
  const values = [...error.variables, ...(error.expressions ?? [])];
  const value = values.find(({ name }) => name === expression);
  const literal = parseLiteral(expression);
  // A literal keeps the learner's spelling.
  return literal ? { ...value, ...literal } : value;
}

export function getTypeName(context: ErrorContext, expression: string): string {
  return getValue(context, expression)?.typeName ?? '';
}

/** True when `expression` is known to be text that `float()` accepts. */
export function isNumericText(context: ErrorContext, expression: string): boolean {
  return NUMERIC_TEXT.test(getValue(context, expression)?.valueText ?? '');
}

/** Returns the start of a sentence, such as "`age` holds the text `"31"`". */
export function describeExpression(
  context: ErrorContext,
  expression: string,
  typeName: string,
): string {
  if (!expression) return `One value here is ${describeType(typeName)}`;
  const value = getValue(context, expression);
  const noun = VALUE_NOUNS.get(typeName);
  if (noun && value?.typeName === typeName && value.valueText !== unmaskText(expression)) {
    return `\`${expression}\` holds the ${noun} \`${formatValue(value.valueText)}\``;
  }
  return `\`${expression}\` ${/\w\(.*\)$/.test(expression) ? 'gives' : 'is'} ${describeType(typeName)}`;
}
