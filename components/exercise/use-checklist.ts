import { useState } from 'react';

import type { CheckResult } from '@/domain/grading/check-exercise';
import { listRequirementResults } from '@/domain/grading/requirements';
import type { ExerciseStep, Requirement } from '@/types/content';

export interface ChecklistItem extends Requirement {
  isMet: boolean;
}

/** The requirements of `step` as of the latest graded Check, whose report a Run discards. */
export function useChecklist(
  step: ExerciseStep,
  result: CheckResult | undefined,
  hasPassed: boolean,
): ChecklistItem[] {
  const [gradedResult, setGradedResult] = useState<CheckResult>();
  if (step.requirements && result && result !== gradedResult && result.status !== 'not_graded') {
    setGradedResult(result);
  }
  return listRequirementResults(step, gradedResult?.caseResults ?? []).map(
    ({ id, description, status }) => ({
      id,
      description,
      isMet: gradedResult ? status === 'passed' : hasPassed,
    }),
  );
}
