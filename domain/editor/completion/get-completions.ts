import uniqBy from 'lodash/uniqBy';

import { getCaretContext } from '@/domain/editor/caret-context';
import { isCollapsed, type EditorState } from '@/domain/editor/editor-state';
import { BUILTINS, KEYWORDS } from '@/domain/syntax/python-names';

import { getCompletionContext, matchesPrefix, type CompletionContext } from './completion-context';
import { getOperatorCompletions, INFIX_KEYWORDS, isOperandEnd } from './operator-completions';
import { getStringCompletions } from './string-completions';
import { createWordCompletion, getWordAfter, type Completion } from './template';
import { getWordTemplates } from './word-templates';

const MAX_COMPLETION_COUNT = 10;
/** Higher than MAX_COMPLETION_COUNT, because duplicate labels are removed afterwards. */
const MAX_CANDIDATE_COUNT = 20;
/** A known name up to this long, such as `i`, is as likely to be the start of another word. */
const MAX_AMBIGUOUS_NAME_LENGTH = 2;

function findVocabularyNames(vocabulary: string): string[] {
  const names: string[] = vocabulary.match(/\b[A-Za-z_]\w*/g) ?? [];
  return names.filter((name) => !KEYWORDS.has(name) && !BUILTINS.has(name));
}

function isKnownWord({ names }: CompletionContext, word: string): boolean {
  return (
    /^\d/.test(word) ||
    KEYWORDS.has(word) ||
    BUILTINS.has(word) ||
    names.some(({ name }) => name === word)
  );
}

function getCodeCompletions(context: CompletionContext, vocabulary: string): Completion[] {
  const { prefix, tokens, precedingTokens, names } = context;
  const isAfterOperand = isOperandEnd(precedingTokens[precedingTokens.length - 1]);
  const operators = isOperandEnd(tokens[tokens.length - 1]) ? getOperatorCompletions(context) : [];
  if (/^\d/.test(prefix) || (isAfterOperand && !prefix)) return operators;

  const templates = isAfterOperand
    ? INFIX_KEYWORDS
    : [...getWordTemplates(context), ...(prefix ? findVocabularyNames(vocabulary) : [])];
  const isBeforeAnotherWord = isKnownWord(context, getWordAfter(context.lineSuffix, 0));
  const words = templates
    .filter((template) => template !== prefix && matchesPrefix(template, prefix))
    .slice(0, MAX_CANDIDATE_COUNT)
    .map((template) => createWordCompletion(template, isBeforeAnotherWord));
  if (isAfterOperand) return words;

  if (!names.some((entry) => entry.name === prefix)) return [...words, ...operators];
  const leadingWords = prefix.length <= MAX_AMBIGUOUS_NAME_LENGTH ? words.slice(0, 1) : [];
  return [...leadingWords, ...operators.slice(0, MAX_COMPLETION_COUNT / 2), ...words, ...operators];
}

/** Returns the chips for the caret of `state`, most likely first. */
export function getCompletions(state: EditorState, vocabulary = ''): Completion[] {
  const caretContext = getCaretContext(state);
  if (!isCollapsed(state.selection) || caretContext.region === 'comment') return [];

  const context = getCompletionContext(caretContext);
  const completions =
    context.region === 'string'
      ? getStringCompletions(context, vocabulary)
      : getCodeCompletions(context, vocabulary);
  return uniqBy(completions, (completion) => completion.label).slice(0, MAX_COMPLETION_COUNT);
}
