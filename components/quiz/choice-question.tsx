import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { Column } from '@/components/ui/layout';
import { joinSpanText } from '@/domain/inline-spans';
import type { ChoiceQuiz } from '@/types/content';

import { ChoiceCode } from './choice-code';
import { QuizChoice, type ChoiceState } from './quiz-choice';

export interface ChoiceAnswer {
  index: number;
  state: ChoiceState;
}

interface ChoiceQuestionProps {
  quiz: ChoiceQuiz;
  answer?: ChoiceAnswer | null;
  /** Receives the view of the choice that `answer` names. */
  answerRef?: Ref<View>;
  /** Without it the choices are disabled. */
  onSelect?: (index: number) => void;
}

/** The code and the choices of a multiple-choice quiz, as siblings for the parent to space. */
export function ChoiceQuestion({
  quiz,
  answer,
  answerRef,
  onSelect,
}: ChoiceQuestionProps): ReactNode {
  const answerSpans = answer && quiz.choices[answer.index];
  return (
    <>
      {quiz.code !== undefined && (
        <ChoiceCode
          code={quiz.code}
          filler={answerSpans ? joinSpanText(answerSpans) : undefined}
          state={answer?.state}
        />
      )}
      <Column role="radiogroup" aria-label="Choices" gap="sm">
        {quiz.choices.map((spans, index) => (
          <View key={index} ref={answer?.index === index ? answerRef : null} collapsable={false}>
            <QuizChoice
              index={index}
              spans={spans}
              isOutput={quiz.isOutputPrediction}
              state={answer?.index === index ? answer.state : 'neutral'}
              onSelect={onSelect && (() => onSelect(index))}
            />
          </View>
        ))}
      </Column>
    </>
  );
}
