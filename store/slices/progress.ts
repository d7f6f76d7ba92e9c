import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { extractLessonId } from '@/domain/curriculum';
import { switchProjectBase, type ProjectBase } from '@/domain/exercise/project';
import {
  createLessonProgress,
  createStepAttempt,
  finishLessonAttempt,
  getAttempt,
} from '@/domain/progress/lesson-progress';
import { isProgressCleared, lessonCompleted } from '@/store/events';
import type { LearnerData, LessonProgress, StepAttempt, Timestamp } from '@/types/learner';

type ProgressState = LearnerData['progress'];
type StepAction<Fields = object> = PayloadAction<{ stepId: string } & Fields>;

const INITIAL_STATE: ProgressState = {};

function ensureLesson(state: ProgressState, lessonId: string): LessonProgress {
  return (state[lessonId] ??= createLessonProgress());
}

function startLesson(state: ProgressState, stepId: string): LessonProgress {
  const progress = ensureLesson(state, extractLessonId(stepId));
  if (progress.state === 'available') progress.state = 'in_progress';
  return progress;
}

function ensureAttempt(state: ProgressState, stepId: string): StepAttempt {
  return (startLesson(state, stepId).attempts[stepId] ??= createStepAttempt());
}

// Once a step has passed, the fields that determine its award no longer change.
export const progressSlice = createSlice({
  name: 'progress',
  initialState: INITIAL_STATE,
  reducers: {
    stepOpened(state, { payload }: StepAction<{ now: Timestamp }>) {
      const progress = startLesson(state, payload.stepId);
      progress.currentStepId = payload.stepId;
      progress.lastOpenedAt = payload.now;
    },
    stepAnswered(state, { payload }: StepAction<{ isCorrect: boolean }>) {
      const attempt = ensureAttempt(state, payload.stepId);
      if (attempt.passed) return;
      attempt.attempts += 1;
      attempt.passed = payload.isCorrect;
    },
    hintRevealed(state, { payload }: StepAction<{ hintCount: number }>) {
      const attempt = ensureAttempt(state, payload.stepId);
      if (!attempt.passed) attempt.hintsUsed = Math.max(attempt.hintsUsed, payload.hintCount);
    },
    solutionRevealed(state, { payload }: StepAction) {
      const attempt = ensureAttempt(state, payload.stepId);
      if (!attempt.passed) attempt.hasUsedSolution = true;
    },
    exerciseSkipped(state, { payload }: StepAction) {
      ensureAttempt(state, payload.stepId).isSkipped = true;
    },
    exerciseCodeEdited(state, { payload }: StepAction<{ code: string }>) {
      ensureAttempt(state, payload.stepId).code = payload.code;
    },
    exercisePassed(state, { payload }: StepAction<{ code: string }>) {
      startLesson(state, payload.stepId).passedCode[payload.stepId] = payload.code;
    },
    projectBaseSwitched(state, { payload: { stepId, base } }: StepAction<{ base: ProjectBase }>) {
      const progress = startLesson(state, stepId);
      progress.attempts[stepId] = switchProjectBase(getAttempt(progress, stepId), base);
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(lessonCompleted, (state, { payload: { lesson, nextLessonId, now } }) => {
        state[lesson.id] = finishLessonAttempt(lesson, ensureLesson(state, lesson.id), now);
        // The record keeps that lesson unlocked if an update inserts another one before it.
        if (nextLessonId) ensureLesson(state, nextLessonId);
      })
      .addMatcher(isProgressCleared, () => INITIAL_STATE);
  },
});

export const {
  stepOpened,
  stepAnswered,
  hintRevealed,
  solutionRevealed,
  exerciseSkipped,
  exerciseCodeEdited,
  exercisePassed,
  projectBaseSwitched,
} = progressSlice.actions;
