import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column } from '@/components/ui/layout';
import { joinSpanText } from '@/domain/inline-spans';
import type { ChoiceQuiz } from '@/types/content';

import { ChoiceCode } from './choice-code';
import type { QuestionProps } from './question-props';
import { QuizChoice } from './quiz-choice';

export function ChoiceQuestion({
  quiz,
  selection: [selectedIndex],
  state,
  answerRef,
  onChange,
}: QuestionProps<ChoiceQuiz>): ReactNode {
  const selectedSpans = quiz.choices.find((_, index) => index === selectedIndex);
  return (
    <>
      {quiz.code !== undefined && (
        <ChoiceCode
          code={quiz.code}
          filler={selectedSpans && joinSpanText(selectedSpans)}
          state={state}
        />
      )}
      <Column role="radiogroup" aria-label="Choices" gap="sm">
        {quiz.choices.map((spans, index) => (
          <View key={index} ref={index === selectedIndex ? answerRef : null} collapsable={false}>
            <QuizChoice
              index={index}
              spans={spans}
              isOutput={quiz.isOutputPrediction}
              state={index === selectedIndex ? state : 'neutral'}
              onSelect={onChange && (() => onChange([index]))}
            />
          </View>
        ))}
      </Column>
    </>
  );
}
