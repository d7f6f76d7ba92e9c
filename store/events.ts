import { createAction, isAnyOf } from '@reduxjs/toolkit';

import type { ReviewGrade } from '@/domain/review/scheduling';
import type { Milestone } from '@/types/achievement';
import type { Lesson } from '@/types/content';
import type { Activity, LearnerData, Program, ReviewCard, Timestamp } from '@/types/learner';

// Learner events that several slices handle. An event of one slice is declared in that slice.

/** What Undo restores after a grade. */
export interface GradeSnapshot {
  card: ReviewCard;
  activity: Activity;
}

export const lessonCompleted = createAction<{
  lesson: Lesson;
  nextLessonId: string | null;
  now: Timestamp;
}>('lessonCompleted');

export const rewardsGranted = createAction<{
  activity: Activity;
  celebrations: Milestone[];
  now: Timestamp;
}>('rewardsGranted');

export const cardGraded = createAction<{
  card: ReviewCard;
  grade: ReviewGrade;
  xp: number;
  gradedAt: Timestamp;
  snapshot: GradeSnapshot;
}>('cardGraded');

export const gradeUndone = createAction<GradeSnapshot>('gradeUndone');

export const snippetsLoaded = createAction<LearnerData['snippets']>('snippetsLoaded');

export const snippetSaved = createAction<{
  snippetId: string;
  program: Program;
  /** The draft that now edits this snippet. */
  draftId: string | null;
  now: Timestamp;
}>('snippetSaved');

export const snippetRenamed = createAction<{ snippetId: string; title: string; now: Timestamp }>(
  'snippetRenamed',
);

export const snippetDeleted = createAction<{ snippetId: string }>('snippetDeleted');

export const reminderFailed = createAction('reminderFailed');

export const progressReset = createAction('progressReset');

export const allDataDeleted = createAction('allDataDeleted');

export const isProgressCleared = isAnyOf(progressReset, allDataDeleted);
