import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { NEW_PRACTICE_ATTEMPT } from '@/domain/practice/attempts';
import { isProgressCleared } from '@/store/events';
import type { LearnerData, PracticeAttempt } from '@/types/learner';

type PracticeState = LearnerData['practice'];
type ExerciseAction<Fields = object> = PayloadAction<{ exerciseId: string } & Fields>;

const INITIAL_STATE: PracticeState = {};

function ensureAttempt(state: PracticeState, exerciseId: string): PracticeAttempt {
  return (state[exerciseId] ??= { ...NEW_PRACTICE_ATTEMPT });
}

// Once an exercise has passed, the fields that determine its award no longer change.
export const practiceSlice = createSlice({
  name: 'practice',
  initialState: INITIAL_STATE,
  reducers: {
    practiceCodeEdited(state, { payload }: ExerciseAction<{ code: string }>) {
      ensureAttempt(state, payload.exerciseId).code = payload.code;
    },
    practiceHintRevealed(state, { payload }: ExerciseAction<{ hintCount: number }>) {
      const attempt = ensureAttempt(state, payload.exerciseId);
      if (!attempt.passed) attempt.hintsUsed = Math.max(attempt.hintsUsed, payload.hintCount);
    },
    practiceSolutionRevealed(state, { payload }: ExerciseAction) {
      const attempt = ensureAttempt(state, payload.exerciseId);
      if (!attempt.passed) attempt.hasUsedSolution = true;
    },
    practicePassed(state, { payload }: ExerciseAction<{ code: string }>) {
      const attempt = ensureAttempt(state, payload.exerciseId);
      attempt.passed = true;
      attempt.passedCode = payload.code;
    },
    /** Prepares a passed exercise to be solved again. Only code that can be restored is cleared. */
    practiceRestarted(state, { payload: { exerciseId } }: ExerciseAction) {
      const { passed, code, passedCode } = state[exerciseId] ?? NEW_PRACTICE_ATTEMPT;
      if (!passed) return;
      state[exerciseId] = {
        ...NEW_PRACTICE_ATTEMPT,
        code: code === passedCode ? null : code,
        passedCode,
      };
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(isProgressCleared, () => INITIAL_STATE);
  },
});

export const {
  practiceCodeEdited,
  practiceHintRevealed,
  practiceSolutionRevealed,
  practicePassed,
  practiceRestarted,
} = practiceSlice.actions;
