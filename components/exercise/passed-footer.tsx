import type { ReactNode } from 'react';

import { FeedbackFooter } from '@/components/step/feedback-footer';
import { ContinueButton, PreviousStepButton } from '@/components/step/host-buttons';
import type { StepHost } from '@/components/step/step-host';
import { Button } from '@/components/ui/button';

import type { Exercise } from './use-exercise';

const FOLLOWED_MESSAGE = [{ text: 'That’s the way. Well done for having another go!' }];

interface PassedFooterProps {
  exercise: Exercise;
  host: StepHost;
  runButton: ReactNode;
}

export function PassedFooter({ exercise, host, runButton }: PassedFooterProps): ReactNode {
  const { passedCode, editor, run, check } = exercise;
  const isCodePassing = editor.code === passedCode && check.report?.result.status !== 'failed';
  const suggestion =
    isCodePassing && exercise.suggestion?.code === passedCode ? exercise.suggestion : null;
  const isRetryOffered = suggestion?.isFollowed === false;
  return (
    <FeedbackFooter
      isCorrect
      title={isCodePassing ? 'Passed!' : 'Passed earlier'}
      explanation={suggestion?.isFollowed ? FOLLOWED_MESSAGE : suggestion?.message}
      isQuestion={isRetryOffered}
      isCompact={run.phase !== 'idle'}
      earnedXp={exercise.xp}
    >
      {isRetryOffered ? (
        <Button label="Have a go" onPress={editor.focus} />
      ) : (
        <>
          <PreviousStepButton onBack={host.onBack} />
          {runButton}
        </>
      )}
      <ContinueButton host={host} tone="success" />
    </FeedbackFooter>
  );
}
