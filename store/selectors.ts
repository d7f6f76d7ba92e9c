import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import isEqualWith from 'lodash/isEqualWith';
import orderBy from 'lodash/orderBy';
import { shallowEqual } from 'react-redux';

import { toLocalDate } from '@/domain/dates';
import { listSolvedChallenges } from '@/domain/practice/attempts';
import { createLessonProgress, getStepIndex } from '@/domain/progress/lesson-progress';
import { calculateCompletion, findLessonToContinue } from '@/domain/progress/unlocking';
import { isCardDue } from '@/domain/review/scheduling';
import { listAchievementStatuses } from '@/domain/rewards/achievements';
import { getActivityDay } from '@/domain/rewards/activity';
import { summarizeActivity, type UnreadableActivity } from '@/domain/rewards/activity-summary';
import { calculateLevelProgress } from '@/domain/rewards/levels';
import { getDisplayedStreak } from '@/domain/rewards/streak';
import { curriculum } from '@/services/curriculum';
import type { Lesson } from '@/types/content';
import type {
  Activity,
  LearnerData,
  LessonProgress,
  Settings,
  Stats,
  Timestamp,
} from '@/types/learner';

import type { AppState } from './create-store';

// The default weakMapMemoize would retain one result for every timestamp that the clock has held.
export const createSelector = createSelectorCreator(lruMemoize);

const UNSTARTED_LESSON = createLessonProgress();

export const selectSettings = (state: AppState): Settings => state.settings;
const selectProgress = (state: AppState): LearnerData['progress'] => state.progress;
export const selectActivity = (state: AppState): Activity => state.activity;
export const selectNow = (state: AppState): Timestamp => state.clock;
const selectCards = (state: AppState): LearnerData['cards'] => state.cards;

export function selectLessonProgress(state: AppState, lessonId: string): LessonProgress {
  return state.progress[lessonId] ?? UNSTARTED_LESSON;
}

export function selectStepIndex(state: AppState, lesson: Lesson): number {
  return getStepIndex(lesson, selectLessonProgress(state, lesson.id).currentStepId);
}

const STALE_OVERVIEW_KEYS = new Set<PropertyKey | undefined>([
  'attempts',
  'currentStepId',
  'lastOpenedAt',
]);

function isSameOverview(first: LearnerData['progress'], second: LearnerData['progress']): boolean {
  // A customizer result of `undefined` selects lodash's default comparison.
  return isEqualWith(first, second, (_first, _second, key) =>
    STALE_OVERVIEW_KEYS.has(key) ? true : undefined,
  );
}

/** Stale in `STALE_OVERVIEW_KEYS`: typing and paging must not recompute what derives from it. */
export const selectProgressOverview = lruMemoize(selectProgress, {
  resultEqualityCheck: isSameOverview,
});

export const selectLessonToContinue = createSelector([selectProgress], (progress) =>
  findLessonToContinue(curriculum, progress),
);

export const selectCompletedLessonCount = createSelector(
  [selectProgressOverview],
  (progress) => calculateCompletion(curriculum.lessons, progress).completedCount,
);

export const selectToday = createSelector([selectNow], toLocalDate);

export const selectTodayActivity = createSelector([selectActivity, selectToday], getActivityDay);

const selectUnreadableActivity = (state: AppState): UnreadableActivity => state.unreadableActivity;

const selectActivitySummary = createSelector(
  [selectActivity, selectUnreadableActivity],
  summarizeActivity,
);

export const selectStats = (state: AppState): Stats => selectActivitySummary(state).stats;

export const selectStreak = createSelector([selectActivitySummary, selectToday], (summary, today) =>
  getDisplayedStreak(summary.activeRanges, today),
);

export const selectLevelProgress = createSelector([selectStats], (stats) =>
  calculateLevelProgress(stats.totalXp),
);

/** Keeps its identity while the learner types in a challenge. */
export const selectSolvedChallenges = createSelector(
  [(state: AppState) => state.practice],
  (practice) => listSolvedChallenges(curriculum, practice),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export const selectAchievementStatuses = createSelector(
  [
    selectProgressOverview,
    selectCards,
    selectSolvedChallenges,
    selectActivity,
    selectUnreadableActivity,
  ],
  (progress, cards, solvedChallenges, activity, unreadableActivity) =>
    listAchievementStatuses(
      { progress, cards, solvedChallenges, activity, unreadableActivity },
      curriculum,
    ),
);

/** Every card, the earliest due first. */
export const selectCardQueue = createSelector([selectCards], (cards) =>
  orderBy(Object.values(cards), 'dueAt'),
);

export const selectDueCards = createSelector([selectCardQueue, selectNow], (cards, now) =>
  cards.filter((card) => isCardDue(card, now)),
);

export const selectSnippets = createSelector([(state: AppState) => state.snippets], (snippets) =>
  orderBy(Object.values(snippets), 'updatedAt', 'desc'),
);
