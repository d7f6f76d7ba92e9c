import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/layout';
import { getRunOptions } from '@/domain/grading/run-options';
import { useAppNavigation } from '@/hooks/use-app-navigation';

import type { Exercise } from './use-exercise';

interface ExerciseToolsProps {
  exercise: Exercise;
  onCompare: () => void;
  /** Further chips, shown first. */
  children?: ReactNode;
}

export function ExerciseTools({ exercise, onCompare, children }: ExerciseToolsProps): ReactNode {
  const { step, attempt, passedCode, editor } = exercise;
  const navigation = useAppNavigation();
  return (
    <Row gap="sm" shouldWrap>
      {children}
      {attempt.passed && editor.code !== passedCode && (
        <Chip label="Check again" icon="checkmark-done" onPress={exercise.checkCode} />
      )}
      {attempt.passed && (
        <Chip
          label="Compare with the solution"
          text="Compare"
          icon="git-compare"
          onPress={onCompare}
        />
      )}
      <Chip
        label="Step"
        icon="footsteps"
        onPress={() =>
          navigation.navigate('StepThrough', { code: editor.code, options: getRunOptions(step) })
        }
      />
      {editor.code !== step.starterCode && (
        <Chip
          label="Start over"
          icon="refresh"
          onPress={() => exercise.replaceCode(step.starterCode, 'Back to the starting code.')}
        />
      )}
      {passedCode !== null && editor.code !== passedCode && (
        <Chip
          label="Restore passing code"
          icon="time-outline"
          onPress={() => exercise.replaceCode(passedCode, 'Back to your last passing code.')}
        />
      )}
    </Row>
  );
}
