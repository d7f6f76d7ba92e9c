import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FinishedComparison } from '@/components/drawing/finished-comparison';
import { PictureView } from '@/components/drawing/picture-view';
import { Column, Row } from '@/components/ui/layout';
import type { Drawing } from '@/domain/drawing/recorder';
import type { ExerciseStep } from '@/types/content';

import type { Exercise } from './use-exercise';

/** Undefined before the first result. It outlives that result, which the next Check discards. */
function useLatestDrawing({ run, check }: Exercise): Drawing | null | undefined {
  const [latestDrawing, setLatestDrawing] = useState<Drawing | null>();
  const drawing = check.report?.result.caseResults[0]?.drawing ?? run.drawing;
  if ((run.result || check.report) && drawing !== latestDrawing) setLatestDrawing(drawing);
  return latestDrawing;
}

/** The first case's target beside what the latest Run or Check drew. Empty in other exercises. */
export function DrawingTask({ exercise }: { exercise: Exercise }): ReactNode {
  const { step, run, check } = exercise;
  const drawing = useLatestDrawing(exercise);
  const target = step.tests[0]?.targetPicture;
  if (!target) return null;
  if (run.isActive || check.isSlow)
    return <FinishedComparison target={target} drawing={null} emptyMessage="Drawing…" />;
  if (drawing === undefined)
    return (
      <FinishedComparison
        target={target}
        drawing={null}
        emptyMessage="Tap Run to see your drawing"
      />
    );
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
