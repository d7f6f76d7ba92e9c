import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { PythonFailureNotice } from '@/components/console/python-failure-notice';
import { PreviousStepButton } from '@/components/step/host-buttons';
import type { StepHost } from '@/components/step/step-host';
import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { Row } from '@/components/ui/layout';
import { useDelayedFlag } from '@/hooks/use-delayed-flag';
import { useRunnerState } from '@/hooks/use-runner-state';

import { HintButton } from './hint-button';
import { PassedFooter } from './passed-footer';
import type { Exercise } from './use-exercise';

/** Window widths, at a font scale of 1, below which a button shows its icon alone. */
const MIN_WIDTH_FOR_LABEL = { hint: 375, run: 310 };

interface ExerciseFooterProps {
  exercise: Exercise;
  host: StepHost;
  onSkip: () => void;
  onOpenHints: () => void;
}

export function ExerciseFooter({
  exercise,
  host,
  onSkip,
  onOpenHints,
}: ExerciseFooterProps): ReactNode {
  const { attempt, run, check } = exercise;
  const runnerState = useRunnerState();
  const isBusy = useDelayedFlag(run.isActive) || check.isSlow;
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;

  // Stable handlers spare the buttons the renders of each Run and Check.
  const runOrStop = useLatestCallback(() => {
    if (!isBusy) exercise.runCode();
    else if (run.isActive) run.stop();
    else check.clear();
  });
  const checkCode = useLatestCallback(exercise.checkCode);
  const openHints = useLatestCallback(() => {
    exercise.revealHint(1);
    onOpenHints();
  });

  const runButton = (
    <Button
      label={isBusy ? 'Stop' : 'Run'}
      icon={isBusy ? 'stop' : 'play'}
      isLabelHidden={scaledWidth < MIN_WIDTH_FOR_LABEL.run}
      onPress={runOrStop}
    />
  );

  if (attempt.passed) return <PassedFooter exercise={exercise} host={host} runButton={runButton} />;

  if (runnerState === 'failed') {
    return (
      <Footer>
        {run.phase === 'idle' && <PythonFailureNotice />}
        <Row gap="sm">
          <PreviousStepButton onBack={host.onBack} />
          <Button label="Skip for now" tone="primary" isFlexible onPress={onSkip} />
        </Row>
      </Footer>
    );
  }

  return (
    <Footer>
      <Row gap="sm">
        <PreviousStepButton onBack={host.onBack} />
        <HintButton
          costXp={attempt.hintsUsed === 0 ? exercise.nextHintCostXp : 0}
          isLabelHidden={scaledWidth < MIN_WIDTH_FOR_LABEL.hint}
          onPress={openHints}
        />
        {runButton}
        <Button
          label="Check"
          tone="primary"
          isFlexible
          isDisabled={check.isSlow}
          onPress={checkCode}
        />
      </Row>
    </Footer>
  );
}
