import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FinishedComparison } from '@/components/drawing/finished-comparison';
import { PictureView } from '@/components/drawing/picture-view';
import { Column, Row } from '@/components/ui/layout';
import type { ExerciseStep } from '@/types/content';

import type { Exercise } from './use-exercise';

/** The first case's target beside what the latest Run or Check drew. Empty in other exercises. */
export function DrawingTask({ exercise: { step, run, check } }: { exercise: Exercise }): ReactNode {
  const target = step.tests[0]?.targetPicture;
  if (!target) return null;
  if (run.isActive || check.isSlow)
    return <FinishedComparison target={target} drawing={null} emptyMessage="Drawing…" />;
  if (!run.result && !check.report)
    return (
      <FinishedComparison
        target={target}
        drawing={null}
        emptyMessage="Tap Run to see your drawing"
      />
    );
  const drawing = check.report?.result.caseResults[0]?.drawing ?? run.drawing;
  return <FinishedComparison target={target} drawing={drawing} />;
}

/** Puts a small target beside `children`, if `step` has one. */
export function TargetThumbnailRow({
  step,
  children,
}: {
  step: ExerciseStep;
  children: ReactNode;
}): ReactNode {
  const target = step.tests[0]?.targetPicture;
  if (!target) return children;
  return (
    <Row gap="sm" style={styles.row}>
      <Column gap="xs" isFlexible>
        {children}
      </Column>
      <PictureView picture={target} style={styles.thumbnail} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  thumbnail: { width: 88, height: 88 },
});
