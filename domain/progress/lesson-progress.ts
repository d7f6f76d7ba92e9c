import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';

import type { Lesson, Step } from '@/types/content';
import type { LessonProgress, StepAttempt, Timestamp } from '@/types/learner';

const IS_GRADED_BY_KIND: Record<Step['kind'], boolean> = {
  text: false,
  code: false,
  quiz: true,
  exercise: true,
};

export function createLessonProgress(): LessonProgress {
  return {
    state: 'available',
    currentStepId: null,
    lastOpenedAt: null,
    completedAt: null,
    completionCount: 0,
    bestScore: 0,
    hasUnaidedCompletion: false,
    attempts: {},
    passedCode: {},
  };
}

export function createStepAttempt(): StepAttempt {
  return {
    attempts: 0,
    hintsUsed: 0,
    passed: false,
    isSkipped: false,
    hasUsedSolution: false,
    code: null,
    isUsingReference: false,
    inactiveCode: null,
  };
}

export function getAttempt(progress: LessonProgress, stepId: string): StepAttempt {
  return progress.attempts[stepId] ?? createStepAttempt();
}

export function isGradedStep(step: Pick<Step, 'kind'>): boolean {
  return IS_GRADED_BY_KIND[step.kind];
}

export function getGradedSteps(lesson: Lesson): Lesson['steps'] {
  return lesson.steps.filter(isGradedStep);
}

/** The index of `stepId` in the lesson, or 0 when it is null or no longer exists. */
export function getStepIndex(lesson: Lesson, stepId: string | null): number {
  return Math.max(
    0,
    lesson.steps.findIndex((step) => step.id === stepId),
  );
}

function isAttemptDone({ passed, isSkipped }: StepAttempt): boolean {
  return passed || isSkipped;
}

/** The first graded step that still blocks completion of the lesson attempt. */
export function findUnfinishedStepId(lesson: Lesson, progress: LessonProgress): string | undefined {
  return getGradedSteps(lesson).find((step) => !isAttemptDone(getAttempt(progress, step.id)))?.id;
}

/** Also true when no graded step follows `stepIndex`. */
export function isNextGradedStepDone(
  lesson: Lesson,
  progress: LessonProgress,
  stepIndex: number,
): boolean {
  const nextStep = lesson.steps.slice(stepIndex + 1).find(isGradedStep);
  return !nextStep || isAttemptDone(getAttempt(progress, nextStep.id));
}

/** Counts the graded steps that are done, and the other steps before `stepIndex`. */
export function countFinishedSteps(
  lesson: Lesson,
  progress: LessonProgress,
  stepIndex: number,
): number {
  return lesson.steps.filter((step, index) =>
    isGradedStep(step) ? isAttemptDone(getAttempt(progress, step.id)) : index < stepIndex,
  ).length;
}

/** The share of graded steps, from 0 to 1, that the lesson attempt passed at the first try. */
export function calculateFirstTryShare(lesson: Lesson, progress: LessonProgress): number {
  const attempts = getGradedSteps(lesson).map((step) => getAttempt(progress, step.id));
  const firstTryAttempts = attempts.filter((attempt) => attempt.passed && attempt.attempts === 1);
  return firstTryAttempts.length / attempts.length;
}

/** Clears everything except the code that `passedCode` does not hold. */
function resetAttempts({ attempts, passedCode }: LessonProgress): LessonProgress['attempts'] {
  const newAttempts = mapValues(attempts, ({ code, isUsingReference, inactiveCode }, stepId) => ({
    ...createStepAttempt(),
    code: code === passedCode[stepId] ? null : code,
    isUsingReference,
    inactiveCode,
  }));
  return pickBy(newAttempts, ({ code, inactiveCode }) => code !== null || inactiveCode !== null);
}

/** Ends the lesson attempt and resets its step attempts for a replay. */
export function finishLessonAttempt(
  lesson: Lesson,
  progress: LessonProgress,
  now: Timestamp,
): LessonProgress {
  const attempts = getGradedSteps(lesson).map((step) => getAttempt(progress, step.id));
  const isUnaided = attempts.every(
    (attempt) => attempt.passed && attempt.hintsUsed === 0 && !attempt.hasUsedSolution,
  );
  return {
    state: 'completed',
    currentStepId: null,
    lastOpenedAt: now,
    completedAt: progress.completedAt ?? now,
    completionCount: progress.completionCount + 1,
    bestScore: Math.max(progress.bestScore, calculateFirstTryShare(lesson, progress)),
    hasUnaidedCompletion: progress.hasUnaidedCompletion || isUnaided,
    attempts: resetAttempts(progress),
    passedCode: progress.passedCode,
  };
}

/** Of two records of one lesson, the one with more completions, else the one opened last. */
export function chooseFurthestProgress(
  first: LessonProgress,
  second: LessonProgress,
): LessonProgress {
  if (first.completionCount !== second.completionCount) {
    return first.completionCount > second.completionCount ? first : second;
  }
  return (first.lastOpenedAt ?? '') > (second.lastOpenedAt ?? '') ? first : second;
}
