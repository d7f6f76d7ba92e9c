import round from 'lodash/round';

import { addCalendarDays, MS_PER_DAY } from '@/domain/dates';
import type { ReviewCard, Timestamp } from '@/types/learner';

/** On SM-2's response quality scale of 0 to 5. */
const GRADE_QUALITIES = { again: 1, hard: 3, good: 4, easy: 5 };
export type ReviewGrade = keyof typeof GRADE_QUALITIES;

const INITIAL_EASE = 2.5;
const MIN_EASE = 1.3;
const EASY_BONUS = 1.3;
/** Indexed by the number of successful repetitions so far. */
const FIXED_INTERVAL_DAYS = [1, 6];

export function createReviewCard(cardId: string, now: Timestamp): ReviewCard {
  return {
    cardId,
    ease: INITIAL_EASE,
    intervalDays: 0,
    repetitions: 0,
    dueAt: now,
    lapses: 0,
    reviewCount: 0,
  };
}

/** A card scheduled over a day after `now`, by a clock that was set ahead, is due as well. */
export function isCardDue(card: ReviewCard, now: Timestamp): boolean {
  if (card.dueAt <= now) return true;
  const scheduledAtMs = Date.parse(card.dueAt) - card.intervalDays * MS_PER_DAY;
  return scheduledAtMs - Date.parse(now) > MS_PER_DAY;
}

// Every ease has two decimals. Rounding to them first removes the floating-point error that would
// otherwise turn 25 × 2.3 into 57.499… and round it down.
function multiplyDays(dayCount: number, factor: number): number {
  return Math.round(round(dayCount * factor, 2));
}

function calculateIntervalDays(card: ReviewCard, grade: ReviewGrade): number {
  if (grade === 'again') return 1;
  const intervalDays =
    FIXED_INTERVAL_DAYS[card.repetitions] ?? multiplyDays(card.intervalDays, card.ease);
  return grade === 'easy' ? multiplyDays(intervalDays, EASY_BONUS) : intervalDays;
}

/** The ease formula of SM-2, with its published coefficients. */
function calculateEase(ease: number, grade: ReviewGrade): number {
  const qualityGap = GRADE_QUALITIES.easy - GRADE_QUALITIES[grade];
  return Math.max(MIN_EASE, round(ease + 0.1 - qualityGap * (0.08 + qualityGap * 0.02), 2));
}

/** A variant of SM-2. The interval uses the ease from before this grade. */
export function scheduleCard(card: ReviewCard, grade: ReviewGrade, now: Timestamp): ReviewCard {
  const isLapse = grade === 'again';
  const intervalDays = calculateIntervalDays(card, grade);
  return {
    cardId: card.cardId,
    ease: calculateEase(card.ease, grade),
    intervalDays,
    repetitions: isLapse ? 0 : card.repetitions + 1,
    dueAt: addCalendarDays(now, intervalDays),
    lapses: isLapse ? card.lapses + 1 : card.lapses,
    reviewCount: card.reviewCount + 1,
  };
}
