import { getErrorLine } from '@/components/console/error-line';
import { usePythonRun, type PythonRun } from '@/components/console/use-python-run';
import { useCodeEditor, type CodeEditorController } from '@/components/editor/use-code-editor';
import { useStoredCode } from '@/components/editor/use-stored-code';
import { getTaskVocabulary } from '@/domain/editor/completion/task-vocabulary';
import type { CheckResult } from '@/domain/grading/check-exercise';
import { listTaskBlocks } from '@/domain/grading/requirements';
import { getRunOptions } from '@/domain/grading/run-options';
import type { ExerciseStep } from '@/types/content';
import type { StepAttempt } from '@/types/learner';

import { useChecklist, type ChecklistItem } from './use-checklist';
import { useCodeReplacement, type CodeReplacement } from './use-code-replacement';
import { useExerciseCheck, type ExerciseCheck } from './use-exercise-check';
import { useSuggestion, type Suggestion } from './use-suggestion';

interface ExerciseOptions {
  step: ExerciseStep;
  attempt: StepAttempt;
  /** The last code that passed, which `attempt.code` may have changed since. */
  passedCode: string | null;
  /** The XP that passing earns after the help that `attempt` has used. */
  calculateXp: (attempt: StepAttempt) => number;
  onChangeCode: (code: string) => void;
  /** Called when a Check of `code` has passed or failed. */
  onGraded: (isPassed: boolean, code: string) => void;
  onRevealHint: (hintCount: number) => void;
  onRevealSolution: () => void;
}

export interface Exercise extends CodeReplacement {
  step: ExerciseStep;
  attempt: StepAttempt;
  passedCode: string | null;
  /** What passing earns now, or has earned. */
  xp: number;
  nextHintCostXp: number;
  /** What passing earns once the solution has been shown. */
  xpWithSolution: number;
  editor: CodeEditorController;
  errorLine: number | null;
  run: PythonRun;
  check: ExerciseCheck;
  /** Empty unless the exercise is a whole program. */
  checklist: ChecklistItem[];
  suggestion: Suggestion | null;
  runCode: () => void;
  /** `code` defaults to the editor's text. */
  checkCode: (code?: string) => Promise<CheckResult | null>;
  revealHint: (hintCount: number) => void;
  revealSolution: () => void;
}

/** The editor, Run and Check of one exercise. The caller stores `attempt`. */
export function useExercise({
  step,
  attempt,
  passedCode,
  calculateXp,
  onChangeCode,
  onGraded,
  onRevealHint,
  onRevealSolution,
}: ExerciseOptions): Exercise {
  const storedCode = attempt.code ?? step.starterCode;
  const editor = useCodeEditor({
    initialCode: storedCode,
    initialCaretOffset: step.caretOffset,
    vocabulary: getTaskVocabulary(listTaskBlocks(step)),
    onChangeCode,
  });
  useStoredCode(editor, storedCode);
  const replacement = useCodeReplacement(editor, step);
  const run = usePythonRun();
  const { suggestion, reviewPassedCode } = useSuggestion(step);
  const check = useExerciseCheck(step, (isPassed, code) => {
    editor.finishBlur();
    onGraded(isPassed, code);
    if (isPassed) void reviewPassedCode(code);
  });
  const checklist = useChecklist(step, check.report?.result, attempt.passed);
  const failedCase = check.report?.result.caseResults.find((caseResult) => !caseResult.isPassed);
  const xp = calculateXp(attempt);

  return {
    ...replacement,
    step,
    attempt,
    passedCode,
    xp,
    nextHintCostXp: xp - calculateXp({ ...attempt, hintsUsed: attempt.hintsUsed + 1 }),
    xpWithSolution: calculateXp({ ...attempt, hasUsedSolution: true }),
    editor,
    errorLine: check.report
      ? getErrorLine(failedCase?.runResult, check.report.code, editor.code)
      : getErrorLine(run.result, run.code, editor.code),
    run,
    check,
    checklist,
    suggestion,
    runCode: () => {
      check.clear();
      run.start(editor.code, getRunOptions(step));
    },
    checkCode: (code) => {
      editor.startBlur();
      if (run.phase !== 'idle') run.clear();
      return check.start(code ?? editor.code);
    },
    revealHint: onRevealHint,
    revealSolution: onRevealSolution,
  };
}
