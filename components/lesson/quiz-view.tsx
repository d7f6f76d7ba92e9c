import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { Column, Row } from '@/components/ui/layout';
import { ScreenBody } from '@/components/ui/screen';
import { getAttempt } from '@/domain/progress/lesson-progress';
import { createStepAward } from '@/domain/rewards/awards';
import { useAppDispatch } from '@/hooks/use-store';
import { playAnswerHaptic, playSelectionHaptic } from '@/services/haptics';
import { answerStep } from '@/store/thunks/lessons';
import type { QuizStep } from '@/types/content';
import type { LessonProgress } from '@/types/learner';

import { FeedbackFooter } from './feedback-footer';
import { LessonHeader } from './lesson-header';
import { ContinueButton, PreviousStepButton, RedirectNotice } from './paging-controls';
import { QuizChoice, type ChoiceState } from './quiz-choice';
import { StepContent } from './step-content';
import type { LessonPaging } from './use-lesson-paging';

interface QuizViewProps {
  step: QuizStep;
  progress: LessonProgress;
  paging: LessonPaging;
}

interface Answer {
  index: number;
  state: ChoiceState;
}

export function QuizView({ step, progress, paging }: QuizViewProps): ReactNode {
  const dispatch = useAppDispatch();
  const [pendingAnswer, setPendingAnswer] = useState<Answer | null>(null);
  const isPassed = getAttempt(progress, step.id).passed;
  const answer: Answer | null = isPassed
    ? { index: step.correctIndex, state: 'correct' }
    : pendingAnswer;

  function selectChoice(index: number): void {
    playSelectionHaptic();
    setPendingAnswer({ index, state: 'selected' });
  }

  function checkAnswer(): void {
    if (!answer) return;
    const isCorrect = answer.index === step.correctIndex;
    playAnswerHaptic(isCorrect);
    dispatch(answerStep(step, isCorrect));
    setPendingAnswer({ index: answer.index, state: isCorrect ? 'correct' : 'incorrect' });
  }

  return (
    <>
      <LessonHeader paging={paging} />
      <ScreenBody>
        <RedirectNotice paging={paging} />
        <StepContent step={step}>
          <Column role="radiogroup" aria-label="Choices" gap="sm">
            {step.choices.map((spans, index) => (
              <QuizChoice
                key={index}
                index={index}
                spans={spans}
                state={answer?.index === index ? answer.state : 'neutral'}
                onSelect={isPassed ? undefined : () => selectChoice(index)}
              />
            ))}
          </Column>
        </StepContent>
      </ScreenBody>
      {answer?.state === 'correct' && (
        <FeedbackFooter
          isCorrect
          title="Correct!"
          explanation={step.explanation}
          earnedXp={createStepAward(step, progress).amount}
        >
          <PreviousStepButton paging={paging} />
          <ContinueButton paging={paging} tone="success" />
        </FeedbackFooter>
      )}
      {answer?.state === 'incorrect' && (
        <FeedbackFooter
          isCorrect={false}
          title="Not quite"
          explanation={step.choiceExplanations[answer.index]}
        >
          <Button
            label="Try again"
            tone="danger"
            isFlexible
            onPress={() => setPendingAnswer(null)}
          />
        </FeedbackFooter>
      )}
      {(!answer || answer.state === 'selected') && (
        <Footer>
          <Row gap="sm">
            <PreviousStepButton paging={paging} />
            <Button
              label="Check"
              tone="primary"
              isFlexible
              isDisabled={!answer}
              onPress={checkAnswer}
            />
          </Row>
        </Footer>
      )}
    </>
  );
}
