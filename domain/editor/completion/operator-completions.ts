import { findOpenBracketIndex, isClosingBracket } from '@/domain/editor/brackets';
import type { Token } from '@/domain/syntax/token';

import { findEnclosingHeader, getNameType, type CompletionContext } from './completion-context';
import {
  createOperatorCompletion,
  OPEN_BLOCK_COMPLETION,
  parseTemplates,
  type Completion,
  type Template,
} from './template';

const OPEN_BLOCK = ':\n';
const ARITHMETIC = parseTemplates('·+· ·*· ·-· ·/· ·//· ·%· ·**·');
const COMPARISONS = parseTemplates('·==· ·>· ·<· ·in· ·>=· ·<=· ·!=· ·not·in· ·is·');
const CONNECTIVES = parseTemplates('·and· ·or·');
export const INFIX_KEYWORDS = parseTemplates('in· and· or· not·in· if· else· for· is· as· import·');

export function isOperandEnd(token: Token | undefined): boolean {
  if (!token) return false;
  if (token.kind === 'keyword') return ['True', 'False', 'None'].includes(token.text);
  return (
    ['name', 'builtin', 'number', 'string'].includes(token.kind) || isClosingBracket(token.text)
  );
}

/** Returns the operators that the statement's grammar calls for, or null in a free expression. */
function getDeclarationOperators(context: CompletionContext, texts: string[]): Template[] | null {
  if (texts.lastIndexOf('for') > texts.lastIndexOf('in')) return [' in ', ', '];
  switch (texts[0]) {
    case 'def':
      if (texts.includes('(')) return [OPEN_BLOCK, ', ', '='];
      return findEnclosingHeader(context, 'class') ? ['(self|)', '(|)'] : ['(|)'];
    case 'class':
      return [OPEN_BLOCK, '(|)'];
    case 'from':
      return [texts.includes('import') ? ', ' : ' import '];
    case 'import':
      return [' as ', ', '];
    case 'except':
      return [OPEN_BLOCK, ' as ', ', '];
    case 'with':
      return texts.includes('as') ? [OPEN_BLOCK] : [' as ', ', ', '.'];
    default:
      return null;
  }
}

function getBracketOperators(tokens: Token[], bracketIndex: number): Template[] {
  const [bracket, ...items] = tokens.slice(bracketIndex).map((token) => token.text);
  if (items.includes('if')) return [...COMPARISONS, ' else '];
  if (items.includes('for')) return [' if '];
  if (bracket === '{') return [': ', ', ', ' for '];
  if (bracket === '(') return [', ', ...ARITHMETIC, ' for '];
  const isSubscript = isOperandEnd(tokens[bracketIndex - 1]);
  return isSubscript ? [':', ' - ', ' + '] : [', ', ' for '];
}

function getExpressionOperators(context: CompletionContext, texts: string[]): Template[] {
  const [firstText = ''] = texts;
  const bracketIndex = findOpenBracketIndex(context.tokens);
  const innerOperators =
    bracketIndex === -1 ? [] : getBracketOperators(context.tokens, bracketIndex);
  if (context.lexerState?.kind === 'field') return [':.2f', ...ARITHMETIC];
  if (['for', 'match', 'case'].includes(firstText)) return [OPEN_BLOCK, ...innerOperators];

  if (['if', 'elif', 'while'].includes(firstText)) {
    const isComplete = texts.some((text) => text === 'not' || COMPARISONS.includes(` ${text} `));
    if (isComplete) return [OPEN_BLOCK, ...CONNECTIVES, ...COMPARISONS];
    const mayBeComplete = bracketIndex !== -1 || texts[texts.length - 1] === ')';
    return [...(mayBeComplete ? [OPEN_BLOCK] : []), ...innerOperators, ...COMPARISONS, OPEN_BLOCK];
  }
  if (bracketIndex !== -1) return innerOperators;
  if (context.tokens[0]?.kind === 'string') return texts.includes(':') ? [','] : [': ', ','];

  const isAssignmentTarget =
    context.tokens[0]?.kind === 'name' && !texts.some((text) => /^\W*=$|^\($/.test(text));
  return isAssignmentTarget ? [' = ', ' += ', ' -= ', ', '] : [];
}

/** Returns what may follow the operand before the caret, most likely first. */
export function getOperatorCompletions(context: CompletionContext): Completion[] {
  const { tokens, prefix, names, linePrefix, lineSuffix } = context;
  const texts = tokens.map((token) => token.text);
  if (texts[0] === 'print' && findOpenBracketIndex(tokens) === -1) return [];

  const operand = tokens[tokens.length - 1];
  const isName = operand?.kind === 'name' && prefix !== '';
  const isNewName = isName && !names.some((entry) => entry.name === prefix);

  let templates = getDeclarationOperators(context, texts);
  if (!templates) {
    templates = [...getExpressionOperators(context, texts), ...ARITHMETIC, ', ', ...COMPARISONS];
    const hasMembers = isName
      ? !isNewName && getNameType(context, prefix) !== 'number'
      : /[)\]"']$/.test(linePrefix);
    if (hasMembers) templates.splice(1, 0, '.');
  }
  if (isNewName) templates.splice(1, 0, '_');

  const canOpenBlock = /^[)\]}]*$/.test(lineSuffix);
  return templates
    .filter((template) => template !== OPEN_BLOCK || canOpenBlock)
    .map((template) =>
      template === OPEN_BLOCK ? OPEN_BLOCK_COMPLETION : createOperatorCompletion(template),
    );
}
