import type { InlineSpan, MatchPairsQuiz, QuizStep, SelectLineQuiz } from '@/types/content';

import { gradeSelection, type QuizSelection } from './selection';

function describeLine(quiz: SelectLineQuiz, [line]: QuizSelection): InlineSpan[] {
  const correction = quiz.corrections.find((candidate) => candidate.line === line);
  if (!correction) return [{ text: `Line ${line} can stay as it is. ` }];
  const code = correction.code.trim();
  if (code === quiz.code.split('\n')[correction.line - 1]?.trim()) {
    return [{ text: `Line ${line} has the wrong indentation. ` }];
  }
  // The explanation is written for the first correction.
  const prefix = correction === quiz.corrections[0] ? 'The line should be ' : 'One fix is ';
  return [{ text: prefix }, { text: code, style: 'code' }, { text: '. ' }];
}

function describeWrongPair({ pairs }: MatchPairsQuiz, selection: QuizSelection): InlineSpan[] {
  return pairs.flatMap((pair, index): InlineSpan[] => {
    const chosenPair = pairs[selection[index] ?? index];
    if (!chosenPair || chosenPair === pair) return [];
    return [
      { text: pair.expression, style: 'code' },
      { text: ' does not give ' },
      { text: chosenPair.result, style: 'code' },
      { text: '. ' },
    ];
  });
}

/** The explanation of a graded `selection`. */
export function explainSelection(quiz: QuizStep, selection: QuizSelection): InlineSpan[] {
  const isCorrect = gradeSelection(quiz, selection) === 'correct';
  switch (quiz.format) {
    case 'choice':
      return isCorrect ? quiz.explanation : (quiz.choiceExplanations[selection[0] ?? 0] ?? []);
    case 'fill-gaps':
    case 'order-lines':
      return quiz.explanation;
    case 'select-line':
      return [...describeLine(quiz, selection), ...quiz.explanation];
    case 'match-pairs':
      return [...describeWrongPair(quiz, selection), ...quiz.explanation];
  }
}
