import { createAction, isAnyOf, type UnknownAction } from '@reduxjs/toolkit';

import type { ReviewGrade } from '@/domain/review/scheduling';
import {
  cardGraded,
  gradeUndone,
  isProgressCleared,
  lessonCompleted,
  type GradeSnapshot,
} from '@/store/events';
import type { ReviewCard, Timestamp } from '@/types/learner';

import { stepAnswered } from './progress';
import { settingsChanged } from './settings';

export interface ReviewResult {
  /** The card as rescheduled. */
  card: ReviewCard;
  grade: ReviewGrade;
  xp: number;
  gradedAt: Timestamp;
}

export interface ReviewSession {
  results: ReviewResult[];
  /** Set while the latest grade can be undone. */
  undoSnapshot: GradeSnapshot | null;
}

const INITIAL_STATE: ReviewSession = { results: [], undoSnapshot: null };

export const answerRevealed = createAction('reviewSession/answerRevealed');
export const reviewSessionEnded = createAction('reviewSession/ended');

const isSessionEnd = isAnyOf(reviewSessionEnded, lessonCompleted, isProgressCleared);
const isUndoExpiry = isAnyOf(answerRevealed, stepAnswered, settingsChanged);

/** A plain reducer, because Immer would deep-freeze the XP history in the snapshot. */
export function reduceReviewSession(
  session: ReviewSession = INITIAL_STATE,
  action: UnknownAction,
): ReviewSession {
  if (cardGraded.match(action)) {
    const { snapshot, ...result } = action.payload;
    return { results: [...session.results, result], undoSnapshot: snapshot };
  }
  if (gradeUndone.match(action))
    return { results: session.results.slice(0, -1), undoSnapshot: null };
  if (isUndoExpiry(action)) return { ...session, undoSnapshot: null };
  return isSessionEnd(action) ? INITIAL_STATE : session;
}
