import { LETTER_RANGES } from '@/domain/syntax/python-names';
import { getLineTokens, memoizeByLine } from '@/domain/syntax/source-lines';

import { matchesPrefix, type CompletionContext } from './completion-context';
import { getNearbyLines } from './names';
import { getVariables } from './operand-templates';
import {
  createLiteralCompletion,
  createWordCompletion,
  parseTemplates,
  type Completion,
} from './template';

/** A word or file name, with the punctuation and the space that follow it. */
const PROSE_WORD = new RegExp(
  `[${LETTER_RANGES}][${LETTER_RANGES}\\d]*(?:[.'-]\\w+)*[,.:!?]? ?`,
  'g',
);
const PUNCTUATION = parseTemplates(':· ,· . ! ?·');
const FORMAT_SPECS = parseTemplates('.2f .1f > < ,');
const MAX_NEXT_WORD_COUNT = 2;

function findWords(text: string): string[] {
  return text.replace(/\\./g, '\n').match(PROSE_WORD) ?? [];
}

const getLinePhrases = memoizeByLine((line) =>
  getLineTokens(line)
    .filter((token) => token.kind === 'string')
    .map((token) => findWords(token.text.replace(/^\w{1,2}["']/, ''))),
);

/** Any letters after the caret may be a word of their own in prose. */
function createProseCompletion(word: string): Completion {
  return createWordCompletion(word, true);
}

function getFieldCompletions(context: CompletionContext): Completion[] {
  if (!context.lexerState?.isInterpolated) return [];
  const fields = getVariables(context).map((name) => (name === 'self.' ? '{self.|}' : `{${name}}`));
  return ['{|}', ...fields].map(createLiteralCompletion);
}

/** Completes words of the task and of nearby strings, since the keyboard's suggestions are off. */
export function getStringCompletions(context: CompletionContext, vocabulary: string): Completion[] {
  const { prefix, linePrefix, lexerState } = context;
  if (lexerState?.kind === 'formatSpec') return FORMAT_SPECS.map(createLiteralCompletion);

  const phrases = [
    ...vocabulary.split('\n').map(findWords),
    ...getNearbyLines(context).flatMap(getLinePhrases),
  ];
  if (prefix) {
    const words = phrases
      .flat()
      .filter((word) => matchesPrefix(word, prefix) && word.trimEnd() !== prefix);
    return [...words.map(createProseCompletion), ...PUNCTUATION.map(createLiteralCompletion)];
  }

  const previousWord = findWords(linePrefix).pop() ?? '';
  const nextWords = linePrefix.endsWith(previousWord)
    ? phrases.flatMap((words) => words.filter((_, index) => words[index - 1] === previousWord))
    : [];
  return [
    ...nextWords.slice(0, MAX_NEXT_WORD_COUNT).map(createProseCompletion),
    ...getFieldCompletions(context),
  ];
}
