import { getErrorLine } from '@/components/console/error-line';
import { usePythonRun, type PythonRun } from '@/components/console/use-python-run';
import { useCodeEditor, type CodeEditorController } from '@/components/editor/use-code-editor';
import { useStoredCode } from '@/components/editor/use-stored-code';
import { getTaskVocabulary } from '@/domain/editor/completion/task-vocabulary';
import { getRunOptions } from '@/domain/grading/run-options';
import { getAttempt } from '@/domain/progress/lesson-progress';
import { createStepAward } from '@/domain/rewards/awards';
import { useAppDispatch } from '@/hooks/use-store';
import { exerciseCodeEdited } from '@/store/slices/progress';
import type { ExerciseStep } from '@/types/content';
import type { LessonProgress, StepAttempt } from '@/types/learner';

import { useExerciseCheck, type ExerciseCheck } from './use-exercise-check';

export interface Exercise {
  step: ExerciseStep;
  attempt: StepAttempt;
  /** What a pass earns now, or has earned. */
  xp: number;
  isReplay: boolean;
  editor: CodeEditorController;
  errorLine: number | null;
  run: PythonRun;
  check: ExerciseCheck;
  runCode: () => void;
  checkCode: (code?: string) => void;
}

export function useExercise(step: ExerciseStep, progress: LessonProgress): Exercise {
  const dispatch = useAppDispatch();
  const attempt = getAttempt(progress, step.id);
  const storedCode = attempt.code ?? step.starterCode;
  const editor = useCodeEditor({
    initialCode: storedCode,
    initialCaretOffset: step.caretOffset,
    vocabulary: getTaskVocabulary(step.body),
    onChangeCode: (code) => dispatch(exerciseCodeEdited({ stepId: step.id, code })),
  });
  useStoredCode(editor, storedCode);
  const run = usePythonRun();
  const check = useExerciseCheck(step);
  const failedCase = check.report?.result.caseResults.find((caseResult) => !caseResult.isPassed);

  return {
    step,
    attempt,
    xp: createStepAward(step, progress).amount,
    isReplay: progress.completionCount > 0,
    editor,
    errorLine: check.report
      ? getErrorLine(failedCase?.runResult, check.report.code, editor.code)
      : getErrorLine(run.result, run.code, editor.code),
    run,
    check,
    runCode: () => {
      editor.blur();
      check.clear();
      run.start(editor.code, getRunOptions(step));
    },
    checkCode: (code) => {
      editor.blur();
      run.clear();
      check.start(code ?? editor.code);
    },
  };
}
