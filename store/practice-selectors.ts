import { shallowEqual } from 'react-redux';

import { listMistakes } from '@/domain/practice/answers';
import { NEW_PRACTICE_ATTEMPT } from '@/domain/practice/attempts';
import { listSkills } from '@/domain/practice/skills';
import { curriculum } from '@/services/curriculum';
import type { LearnerData, PracticeAttempt } from '@/types/learner';

import type { AppState } from './create-store';
import { createSelector, selectSolvedChallenges, selectToday } from './selectors';

export const selectAnswers = (state: AppState): LearnerData['answers'] => state.answers;

export function selectPracticeAttempt(state: AppState, exerciseId: string): PracticeAttempt {
  return state.practice[exerciseId] ?? NEW_PRACTICE_ATTEMPT;
}

export const selectMistakes = createSelector([selectAnswers, selectToday], listMistakes);

/** Keeps its identity while the learner types in a challenge. */
const selectUnaidedChallenges = createSelector(
  [selectSolvedChallenges, (state: AppState) => state.practice],
  (challenges, practice) => challenges.filter(({ id }) => !practice[id]?.hasUsedSolution),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export const selectSkills = createSelector(
  [selectAnswers, selectUnaidedChallenges],
  (answers, challenges) => listSkills(curriculum, answers, challenges),
);
