import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/layout';
import { getRunOptions } from '@/domain/grading/run-options';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectSnippetWithCode } from '@/store/selectors';
import { saveSnippet } from '@/store/thunks/snippets';
import type { Program } from '@/types/learner';

import type { Exercise } from './use-exercise';

export function ExerciseTools({
  exercise,
  onCompare,
}: {
  exercise: Exercise;
  onCompare: () => void;
}): ReactNode {
  const { step, attempt, editor } = exercise;
  const navigation = useAppNavigation();
  const isStarterCode = editor.code === step.starterCode;
  return (
    <Row gap="sm" shouldWrap>
      {attempt.passed && step.snippetTitle !== undefined && (
        <SaveProjectChip
          program={{ title: step.snippetTitle, code: editor.code, inputFiles: step.inputFiles }}
        />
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
      {!isStarterCode && (
        <Chip
          label="Start over"
          icon="refresh"
          onPress={() => editor.replaceCode(step.starterCode, step.caretOffset)}
        />
      )}
      {isStarterCode && editor.canUndo && (
        <Chip label="Undo" icon="arrow-undo" onPress={editor.undo} />
      )}
    </Row>
  );
}

function SaveProjectChip({ program }: { program: Program }): ReactNode {
  const dispatch = useAppDispatch();
  const isSaved = useAppSelector(
    (state) => selectSnippetWithCode(state, program.code) !== undefined,
  );
  return (
    <Chip
      label={isSaved ? 'Saved to My snippets' : 'Save to My snippets'}
      icon={isSaved ? 'checkmark' : 'save-outline'}
      isDisabled={isSaved}
      onPress={() => dispatch(saveSnippet(program))}
    />
  );
}
