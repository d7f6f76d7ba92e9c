import { useRef, useState, type ReactNode } from 'react';
import type { View } from 'react-native';

import { FeedbackFooter } from '@/components/step/feedback-footer';
import { ContinueButton, PreviousStepButton } from '@/components/step/host-buttons';
import { StepContent } from '@/components/step/step-content';
import type { StepHost } from '@/components/step/step-host';
import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { Row } from '@/components/ui/layout';
import { explainSelection } from '@/domain/quiz/feedback';
import {
  getCorrectSelection,
  getRetrySelection,
  gradeSelection,
  shuffleTiles,
  type QuizSelection,
} from '@/domain/quiz/selection';
import { playAnswerHaptic, playSelectionHaptic } from '@/services/haptics';
import type { QuizStep } from '@/types/content';
import type { StepAttempt } from '@/types/learner';

import { GapTileTray } from './gap-tiles';
import { Question } from './question';
import type { SelectionState } from './question-props';
import { QuizBody } from './quiz-body';

interface QuizViewProps {
  step: QuizStep;
  attempt: Pick<StepAttempt, 'passed'>;
  /** The XP that the correct answer earned. */
  xp: number;
  host: StepHost;
  /** The heading of the feedback on a correct answer. */
  correctTitle?: string;
  /** Offers Skip, and no retry after an incorrect answer. */
  isSingleTry?: boolean;
  onAnswer: (isCorrect: boolean) => void;
}

/** Give it `step.id` as its key, because it holds the selection and the order of the tiles. */
export function QuizView({
  step,
  attempt,
  xp,
  host,
  correctTitle = 'Correct!',
  isSingleTry = false,
  onAnswer,
}: QuizViewProps): ReactNode {
  const answerRef = useRef<View>(null);
  const [quiz] = useState(() => shuffleTiles(step));
  const [selection, setSelection] = useState<QuizSelection>(
    attempt.passed ? getCorrectSelection(quiz) : [],
  );
  const [state, setState] = useState<SelectionState>(attempt.passed ? 'correct' : 'selected');
  const isGradedOnTap = quiz.format === 'match-pairs';

  function editSelection(newSelection: QuizSelection): void {
    playSelectionHaptic();
    setSelection(newSelection);
    setState('selected');
  }

  function submitSelection(newSelection: QuizSelection): void {
    const grade = gradeSelection(quiz, newSelection);
    if (grade === 'incomplete') return editSelection(newSelection);
    playAnswerHaptic(grade === 'correct');
    setSelection(newSelection);
    setState(grade);
    onAnswer(grade === 'correct');
  }

  const isFinished = state === 'correct' || (state === 'incorrect' && isSingleTry);
  const changeSelection = isGradedOnTap ? submitSelection : editSelection;
  return (
    <>
      {host.header}
      <QuizBody answerRef={answerRef}>
        {host.notice}
        <StepContent step={quiz} label={host.label}>
          <Question
            quiz={quiz}
            selection={selection}
            state={state}
            answerRef={state === 'selected' ? undefined : answerRef}
            onChange={isFinished ? undefined : changeSelection}
          />
        </StepContent>
      </QuizBody>
      {quiz.format === 'fill-gaps' && state === 'selected' && (
        <GapTileTray quiz={quiz} selection={selection} onChange={editSelection} />
      )}
      {state !== 'selected' && (
        <FeedbackFooter
          key={state}
          isCorrect={state === 'correct'}
          title={state === 'correct' ? correctTitle : 'Not quite'}
          explanation={explainSelection(quiz, selection)}
          earnedXp={state === 'correct' ? xp : 0}
        >
          {isFinished ? (
            <>
              <PreviousStepButton onBack={host.onBack} />
              <ContinueButton host={host} tone={state === 'correct' ? 'success' : 'danger'} />
            </>
          ) : (
            <>
              {/* Tiles have too many arrangements to find the answer by elimination. */}
              {'tiles' in quiz && (
                <Button
                  label="Show answer"
                  onPress={() => editSelection(getCorrectSelection(quiz))}
                />
              )}
              <Button
                label="Try again"
                tone="danger"
                isFlexible
                onPress={() => editSelection(getRetrySelection(quiz, selection))}
              />
            </>
          )}
        </FeedbackFooter>
      )}
      {state === 'selected' && (
        <Footer>
          <Row gap="sm">
            <PreviousStepButton onBack={host.onBack} />
            {isSingleTry && <Button label="Skip" onPress={host.onContinue} />}
            <Button
              label={isGradedOnTap ? host.continueLabel : 'Check'}
              tone="primary"
              isFlexible
              isDisabled={gradeSelection(quiz, selection) === 'incomplete'}
              onPress={() => submitSelection(selection)}
            />
          </Row>
        </Footer>
      )}
    </>
  );
}
