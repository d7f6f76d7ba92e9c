import { PRECEDING_CLAUSES } from '@/domain/editor/blocks';
import { findOpenBracketIndex } from '@/domain/editor/brackets';
import { getKeywordName } from '@/domain/reference/entry';
import { BUILTIN_EXCEPTIONS } from '@/domain/syntax/python-names';

import { findEnclosingHeader, getNamesInRole, type CompletionContext } from './completion-context';
import { getMemberTemplates } from './member-templates';
import { getImportableNames } from './members';
import {
  getDefinitionTemplates,
  getOperandTemplates,
  getVariables,
  KEYWORD_ARGUMENTS,
  STANDARD_OPERANDS,
} from './operand-templates';
import { getSignatureHelp } from './signature-help';
import { createCallTemplate, parseTemplates, type Template } from './template';

const LEADING_OPERAND_COUNT = 4;
const CLAUSES = ['else:\n', 'elif ', 'except ', 'finally:\n', 'case '];
const COMMON_STATEMENTS = parseTemplates('print(|) if· for·');
const OTHER_STATEMENTS = [
  ...parseTemplates('def· while· import· class· from· with· raise· return· pass break continue'),
  'try:\n',
  ...CLAUSES,
  ...parseTemplates('del· assert· match· yield· global· nonlocal· async·'),
];
const SPECIAL_METHODS = [
  '__init__(self|)',
  '__str__(self):\n',
  '__repr__(self):\n',
  '__len__(self):\n',
  '__eq__(self, other):\n',
  '__lt__(self, other):\n',
  '__add__(self, other):\n',
];
const DECORATORS = parseTemplates('property dataclass staticmethod classmethod');

/** Returns the clauses, such as `else:`, that continue the block which ends above the caret. */
function getContinuationClauses({ outerStatements, indentWidth }: CompletionContext): Template[] {
  const header = outerStatements.slice(1).find((entry) => entry.indentWidth <= indentWidth);
  return CLAUSES.filter(
    (clause) =>
      header && PRECEDING_CLAUSES.get(clause.replace(/\W/g, ''))?.includes(header.firstWord),
  );
}

function getStatementTemplates(context: CompletionContext): Template[] {
  const scopeHeader = findEnclosingHeader(context, 'def', 'class')?.trimStart();
  const variables = getVariables(context);
  return [
    ...(scopeHeader?.startsWith('class') ? ['def '] : []),
    ...variables.filter((template) => template === 'self.'),
    ...(scopeHeader?.startsWith('def') ? ['return '] : []),
    ...COMMON_STATEMENTS.slice(0, 1),
    ...getContinuationClauses(context),
    ...COMMON_STATEMENTS,
    ...variables,
    ...(findEnclosingHeader(context, 'for', 'while') ? ['break', 'continue'] : []),
    ...OTHER_STATEMENTS,
    ...getDefinitionTemplates(context),
    ...STANDARD_OPERANDS,
  ];
}

function getLoopVariables(context: CompletionContext): Template[] {
  const singulars = [...getVariables(context), ...getNamesInRole(context, 'attribute')]
    .filter((name) => /[^s]s$/.test(name))
    .map((name) => name.replace(/ies$/, 'y').replace(/s$/, ''));
  return [...singulars.slice(0, 2), 'i', ...singulars, ...parseTemplates('item line number _')];
}

function getImportTemplates({ precedingTokens }: CompletionContext): Template[] {
  const isModuleName = precedingTokens[0]?.text === 'import' || precedingTokens.length === 1;
  return getImportableNames(isModuleName ? undefined : precedingTokens[1]?.text);
}

/** The call's unused keywords come first once its positional arguments are given. */
function getArgumentTemplates(context: CompletionContext): Template[] {
  const operands = getOperandTemplates(context);
  const { precedingTokens } = context;
  const openBracket = precedingTokens[findOpenBracketIndex(precedingTokens)]?.text ?? '(';
  const help = openBracket === '(' && getSignatureHelp(context);
  if (!help) return operands;
  const keywords = help.unusedKeywords.map(
    (name) => KEYWORD_ARGUMENTS.find((template) => template.startsWith(`${name}=`)) ?? `${name}=`,
  );
  const isKeywordNext = help.currentParameter && getKeywordName(help.currentParameter);
  const leadingOperands = isKeywordNext ? [] : operands.slice(0, LEADING_OPERAND_COUNT);
  return [...leadingOperands, ...keywords, ...operands];
}

/** Returns the words that may start at the caret's word, most likely first. */
export function getWordTemplates(context: CompletionContext): Template[] {
  const { precedingTokens } = context;
  const firstWord = precedingTokens[0]?.text;
  if (firstWord === 'import' || firstWord === 'from') return getImportTemplates(context);
  if (/^ *@\w*$/.test(context.linePrefix))
    return [...DECORATORS, ...getNamesInRole(context, 'function')];

  switch (precedingTokens[precedingTokens.length - 1]?.text) {
    case undefined:
      return getStatementTemplates(context);
    case '.':
      return getMemberTemplates(context);
    case 'class':
      return getNamesInRole(context, 'function').filter((name) => /^[A-Z]/.test(name));
    case 'def':
      return findEnclosingHeader(context, 'class')
        ? [...SPECIAL_METHODS, ...getNamesInRole(context, 'method').map((name) => `${name}(self|)`)]
        : getNamesInRole(context, 'function').map(createCallTemplate);
    case 'for':
      return [...getLoopVariables(context), ...getVariables(context)];
    case 'as':
      return [firstWord === 'with' ? 'file' : 'error', ...getVariables(context)];
    case 'except':
      return [...BUILTIN_EXCEPTIONS, ...getNamesInRole(context, 'function')];
    case 'raise':
      return [...BUILTIN_EXCEPTIONS.map(createCallTemplate), ...getDefinitionTemplates(context)];
    case '(':
      return firstWord === 'def'
        ? getNamesInRole(context, 'variable')
        : getOperandTemplates(context);
    case ',':
      return firstWord === 'def'
        ? getNamesInRole(context, 'variable')
        : getArgumentTemplates(context);
    default:
      return getOperandTemplates(context);
  }
}
