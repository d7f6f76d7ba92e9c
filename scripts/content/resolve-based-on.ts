import { qualifyId } from '@/domain/curriculum';

import type { ContentIssue } from './content-issue';
import type { ExerciseSource } from './exercise-schemas';
import type { ReadResult } from './read-yaml-file';
import type { LessonSource } from './schemas';

function prependProgram(step: ExerciseSource, baseProgram: string): ExerciseSource {
  const prefix = `${baseProgram}\n\n`;
  return {
    ...step,
    starterCode: prefix + step.starterCode,
    solution: prefix + step.solution,
    otherSolutions: step.otherSolutions.map((code) => prefix + code),
    incorrectSolutions: step.incorrectSolutions.map((code) => prefix + code),
  };
}

/** Expands each exercise that has `basedOn` to whole programs. `lessons` is in curriculum order. */
export function resolveBasedOn(lessons: LessonSource[]): ReadResult<LessonSource> {
  const solutionsByStepId = new Map<string, string>();
  const issues: ContentIssue[] = [];

  function resolveExercise(lesson: LessonSource, step: ExerciseSource): ExerciseSource {
    if (step.basedOn === undefined) return step;
    const baseStepId = step.basedOn.includes('/')
      ? step.basedOn
      : qualifyId(lesson.id, step.basedOn);
    const baseProgram = solutionsByStepId.get(baseStepId);
    if (baseProgram !== undefined) {
      return { ...prependProgram(step, baseProgram), basedOn: baseStepId };
    }
    issues.push({
      filePath: lesson.filePath,
      location: `step "${step.id}"`,
      message: `basedOn "${step.basedOn}" is not an earlier exercise in a valid lesson file`,
    });
    return step;
  }

  const values = lessons.map((lesson) => ({
    ...lesson,
    steps: lesson.steps.map((step) => {
      if (step.kind !== 'exercise') return step;
      const exercise = resolveExercise(lesson, step);
      solutionsByStepId.set(qualifyId(lesson.id, step.id), exercise.solution);
      return exercise;
    }),
  }));
  return { values, issues };
}
