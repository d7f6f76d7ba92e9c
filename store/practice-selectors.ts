import { lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { listMistakes } from '@/domain/practice/answers';
import { listSolvedChallenges, NEW_PRACTICE_ATTEMPT } from '@/domain/practice/attempts';
import { listSkills } from '@/domain/practice/skills';
import { curriculum } from '@/services/curriculum';
import type { LearnerData, PracticeAttempt } from '@/types/learner';

import type { AppState } from './create-store';
import { createSelector, selectToday } from './selectors';

export const selectAnswers = (state: AppState): LearnerData['answers'] => state.answers;

export function selectPracticeAttempt(state: AppState, exerciseId: string): PracticeAttempt {
  return state.practice[exerciseId] ?? NEW_PRACTICE_ATTEMPT;
}

/** Keeps its identity while the learner types in a challenge. */
export const selectSolvedChallenges = lruMemoize(
  (state: AppState) => listSolvedChallenges(curriculum, state.practice),
  { resultEqualityCheck: shallowEqual },
);

export const selectMistakes = createSelector([selectAnswers, selectToday], listMistakes);

export const selectSkills = createSelector(
  [selectAnswers, selectSolvedChallenges],
  (answers, solvedChallenges) => listSkills(curriculum, answers, solvedChallenges),
);
