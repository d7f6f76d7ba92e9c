import { useState, type ReactNode } from 'react';

import { shuffleTiles } from '@/domain/quiz/selection';
import type { QuizStep } from '@/types/content';

import { ChoiceQuestion } from './choice-question';
import { FillGapsQuestion } from './fill-gaps-question';
import { GapTiles } from './gap-tiles';
import { MatchPairsQuestion } from './match-pairs-question';
import { OrderLinesQuestion } from './order-lines-question';
import type { QuestionProps } from './question-props';
import { SelectLineQuestion } from './select-line-question';

export function Question({ quiz, ...props }: QuestionProps<QuizStep>): NonNullable<ReactNode> {
  switch (quiz.format) {
    case 'choice':
      return <ChoiceQuestion quiz={quiz} {...props} />;
    case 'fill-gaps':
      return <FillGapsQuestion quiz={quiz} {...props} />;
    case 'order-lines':
      return <OrderLinesQuestion quiz={quiz} {...props} />;
    case 'select-line':
      return <SelectLineQuestion quiz={quiz} {...props} />;
    case 'match-pairs':
      return <MatchPairsQuestion quiz={quiz} {...props} />;
  }
}

/** An unanswered, read-only question. Its tiles are shuffled, because their order is the answer. */
export function QuestionPreview({ quiz }: { quiz: QuizStep }): ReactNode {
  const [shuffledQuiz] = useState(() => shuffleTiles(quiz));
  return (
    <>
      <Question quiz={shuffledQuiz} selection={[]} state="selected" />
      {shuffledQuiz.format === 'fill-gaps' && <GapTiles quiz={shuffledQuiz} selection={[]} />}
    </>
  );
}
