import { useRef, useState, type ReactNode } from 'react';
import type { View } from 'react-native';

import { FeedbackFooter } from '@/components/step/feedback-footer';
import { ContinueButton, PreviousStepButton } from '@/components/step/host-buttons';
import { StepContent } from '@/components/step/step-content';
import type { StepHost } from '@/components/step/step-host';
import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { Row } from '@/components/ui/layout';
import { playAnswerHaptic, playSelectionHaptic } from '@/services/haptics';
import type { QuizStep } from '@/types/content';
import type { StepAttempt } from '@/types/learner';

import { ChoiceQuestion, type ChoiceAnswer } from './choice-question';
import { QuizBody } from './quiz-body';

interface QuizViewProps {
  step: QuizStep;
  attempt: Pick<StepAttempt, 'passed'>;
  /** The XP that the correct answer earned. */
  xp: number;
  host: StepHost;
  onAnswer: (isCorrect: boolean) => void;
}

export function QuizView({ step, attempt, xp, host, onAnswer }: QuizViewProps): ReactNode {
  const answerRef = useRef<View>(null);
  const [pendingAnswer, setPendingAnswer] = useState<ChoiceAnswer | null>(null);
  const answer: ChoiceAnswer | null = attempt.passed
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
    onAnswer(isCorrect);
    setPendingAnswer({ index: answer.index, state: isCorrect ? 'correct' : 'incorrect' });
  }

  return (
    <>
      {host.header}
      <QuizBody answerRef={answerRef}>
        {host.notice}
        <StepContent step={step} label={host.label}>
          <ChoiceQuestion
            quiz={step}
            answer={answer}
            answerRef={answerRef}
            onSelect={attempt.passed ? undefined : selectChoice}
          />
        </StepContent>
      </QuizBody>
      {answer?.state === 'correct' && (
        <FeedbackFooter isCorrect title="Correct!" explanation={step.explanation} earnedXp={xp}>
          <PreviousStepButton host={host} />
          <ContinueButton host={host} tone="success" />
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
            <PreviousStepButton host={host} />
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
