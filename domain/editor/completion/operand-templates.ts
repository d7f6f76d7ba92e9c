import countBy from 'lodash/countBy';
import sortBy from 'lodash/sortBy';

import {
  BUILTIN_CONSTANTS,
  BUILTIN_EXCEPTIONS,
  BUILTIN_FUNCTIONS,
} from '@/domain/syntax/python-names';

import {
  findEnclosingHeader,
  getNamesInRole,
  getNameType,
  type CompletionContext,
} from './completion-context';
import { findTopLevelNames } from './names';
import { createCallTemplate, parseTemplates, type Template } from './template';

/** Each `pattern` is tested on the tokens before the caret's word, joined by spaces. */
const IDIOMS = [
  { pattern: /\b(?:int|float) \($/, leadingVariableCount: 0, list: 'input(|)' },
  { pattern: /\binput \($/, leadingVariableCount: 0, list: '"|"' },
  { pattern: /^with$/, leadingVariableCount: 0, list: 'open(|)' },
  { pattern: /[+-]=?$/, leadingVariableCount: 0, list: '1' },
  { pattern: /(?:\bprint \(|^return)$/, leadingVariableCount: 1, list: 'f"|"' },
  { pattern: /^while$/, leadingVariableCount: 1, list: 'True' },
  { pattern: /^[\w .]+ =$/, leadingVariableCount: 1, list: '0 [|] int(|) input(|) {|}' },
  { pattern: /(?:[<>]=?|[=!]=|\w \[)$/, leadingVariableCount: 1, list: '0' },
];

const VARIABLE_RANKS = { unread: 0, read: 1, onCaretLine: 2 };

/** The common keywords, each with its usual value. */
export const KEYWORD_ARGUMENTS = parseTemplates(
  'key= reverse=True end="|" sep="|" encoding="utf-8"',
);

export const STANDARD_OPERANDS = [
  ...parseTemplates('f"|" True False not· None'),
  ...BUILTIN_FUNCTIONS.map((name) => (name === 'super' ? 'super().' : createCallTemplate(name))),
  ...parseTemplates('lambda· await·'),
  ...KEYWORD_ARGUMENTS,
  ...BUILTIN_CONSTANTS,
  ...BUILTIN_EXCEPTIONS,
];

/** Variables that are assigned and not yet read come first, then the nearest. */
export function getVariables(context: CompletionContext): Template[] {
  const occurrenceCounts = countBy(context.names, (entry) => entry.name);
  const namesOnLine = context.precedingTokens.map((token) => token.text);
  const variables = getNamesInRole(context, 'variable').filter((name) => name !== 'self');
  const isInMethod = findEnclosingHeader(context, 'def')?.includes('(self');

  function getRank(name: string): number {
    if (namesOnLine.includes(name)) return VARIABLE_RANKS.onCaretLine;
    return occurrenceCounts[name] === 1 ? VARIABLE_RANKS.unread : VARIABLE_RANKS.read;
  }

  return [...(isInMethod ? ['self.'] : []), ...sortBy(variables, getRank)];
}

/** The program's nearby functions and modules, then distant top-level names that match the prefix. */
export function getDefinitionTemplates(context: CompletionContext): Template[] {
  const topLevelNames = context.prefix ? findTopLevelNames(context.lines, context.prefix) : [];
  return [
    ...getNamesInRole(context, 'function').map(createCallTemplate),
    ...getNamesInRole(context, 'module').map((name) => `${name}.`),
    ...topLevelNames.map(({ name, role }) =>
      role === 'function' ? createCallTemplate(name) : name,
    ),
  ];
}

/** After `for name in`, prefers `names`, and otherwise any variable that is not a number. */
function getIterables(context: CompletionContext, loopVariable: string): Template[] {
  const candidates = getVariables(context).filter(
    (name) => name !== loopVariable && getNameType(context, name) !== 'number',
  );
  const iterables = sortBy(candidates, (name) => name !== `${loopVariable}s`);
  return [...iterables.slice(0, 1), 'range(|)'];
}

/** Returns what may start an operand at the caret's word, most likely first. */
export function getOperandTemplates(context: CompletionContext): Template[] {
  const precedingText = context.precedingTokens.map((token) => token.text).join(' ');
  const loopVariable = /\bfor (?:.* )?(\w+) in$/.exec(precedingText)?.[1];
  const idiom = IDIOMS.find(({ pattern }) => pattern.test(precedingText));
  const variables = getVariables(context);
  return [
    ...(loopVariable ? getIterables(context, loopVariable) : []),
    ...(idiom
      ? [...variables.slice(0, idiom.leadingVariableCount), ...parseTemplates(idiom.list)]
      : []),
    ...variables,
    ...getDefinitionTemplates(context),
    ...STANDARD_OPERANDS,
  ];
}
