import { formatList } from '@/domain/format-list';
import type { ErrorVariable } from '@/types/python';

import type { ErrorContext } from './error-context';
import { isName } from './expressions';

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

/** The types whose `repr` a beginner can read. */
const READABLE_TYPE = /^(?:str|int|float|list|tuple|dict|set)$/;

const NUMERIC_TEXT = /^['"] *-?\d+\.?\d* *(?:\\n)?['"…]$/;

export function isNumberType(typeName: string): boolean {
  return typeName === 'int' || typeName === 'float';
}

export function isFunctionType(typeName: string): boolean {
  return /^(?:function|method|builtin_function_or_method)$/.test(typeName);
}

/** True for the program's own classes and most library ones, and false for built-in types. */
export function isClassName(typeName: string): boolean {
  return /^[A-Z]/.test(typeName);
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
  return formatList(names.map((name) => `\`${name}\``));
}

/** Returns the reported value of a variable, or of a nearby literal, attribute or item. */
export function getValue({ error }: ErrorContext, expression: string): ErrorVariable | undefined {
  return [...error.variables, ...(error.expressions ?? [])].find(({ name }) => name === expression);
}

export function getTypeName(context: ErrorContext, expression: string): string {
  return getValue(context, expression)?.typeName ?? '';
}

/** Returns the shortened `repr` of `expression`, or an empty string. */
export function getValueText(context: ErrorContext, expression: string): string {
  return getValue(context, expression)?.valueText ?? '';
}

/** Lists the variables that hold data, as opposed to a function, class, module or opaque object. */
export function listDataNames({ error }: ErrorContext): string[] {
  return error.variables
    .filter(({ valueText }) => !valueText.startsWith('<'))
    .map(({ name }) => name);
}

/** True when `expression` is known to be text that `float()` accepts. */
export function isNumericText(context: ErrorContext, expression: string): boolean {
  return NUMERIC_TEXT.test(getValueText(context, expression));
}

/** Returns the start of a sentence, such as "`age` holds the text `"31"`". */
export function describeExpression(context: ErrorContext, text: string, typeName: string): string {
  if (!text) return `One value here is ${describeType(typeName)}`;
  const value = getValue(context, text);
  const noun = describeType(typeName).replace(/^a (?:whole )?/, '');
  if (READABLE_TYPE.test(typeName) && value?.typeName === typeName && isName(text.charAt(0)))
    return `\`${text}\` holds the ${noun} \`${formatValue(value.valueText)}\``;
  return `\`${text}\` ${/\w\(.*\)$/.test(text) ? 'gives' : 'is'} ${describeType(typeName)}`;
}
