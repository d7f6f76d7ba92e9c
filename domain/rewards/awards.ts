import sumBy from 'lodash/sumBy';

import {
  ACHIEVEMENT_XP,
  FIRST_TRY_QUIZ_XP,
  HINT_PENALTY_XP,
  MAX_DAILY_PRACTICE_XP,
  MAX_DAILY_REVIEW_XP,
  MAX_EXERCISE_XP,
  MIN_EXERCISE_XP,
  PRACTICE_XP,
  REPLAY_XP_FACTOR,
  RETRIED_QUIZ_XP,
  REVIEW_XP,
} from '@/constants/rewards';
import { getAttempt, getGradedSteps } from '@/domain/progress/lesson-progress';
import type { Achievement } from '@/types/achievement';
import type { Lesson, Step } from '@/types/content';
import type {
  ActivityDay,
  LessonProgress,
  LocalDate,
  ReviewCard,
  StepAttempt,
  XpAward,
} from '@/types/learner';

function calculateQuizXp(attempt: StepAttempt): number {
  return attempt.attempts <= 1 ? FIRST_TRY_QUIZ_XP : RETRIED_QUIZ_XP;
}

export function calculateExerciseXp(attempt: StepAttempt): number {
  if (attempt.hasUsedSolution) return MIN_EXERCISE_XP;
  return Math.max(MIN_EXERCISE_XP, MAX_EXERCISE_XP - attempt.hintsUsed * HINT_PENALTY_XP);
}

export function scaleForReplay(xp: number, progress: LessonProgress): number {
  return progress.completionCount > 0 ? Math.round(xp * REPLAY_XP_FACTOR) : xp;
}

/** What passing this graded step earns, given the attempts recorded so far. */
export function createStepAward(
  step: Pick<Step, 'id' | 'kind'>,
  progress: LessonProgress,
): XpAward {
  const attempt = getAttempt(progress, step.id);
  const isQuiz = step.kind === 'quiz';
  return {
    id: `step:${step.id}:${progress.completionCount}`,
    amount: scaleForReplay(
      isQuiz ? calculateQuizXp(attempt) : calculateExerciseXp(attempt),
      progress,
    ),
    source: isQuiz ? 'quiz' : 'exercise',
  };
}

export function createLessonAward(lesson: Lesson, progress: LessonProgress): XpAward {
  return {
    id: `lesson:${lesson.id}:${progress.completionCount}`,
    amount: scaleForReplay(lesson.xp, progress),
    source: 'lesson',
  };
}

/** The XP of the current lesson attempt: its passed steps and the completion award. */
export function calculateLessonAttemptXp(lesson: Lesson, progress: LessonProgress): number {
  const passedSteps = getGradedSteps(lesson).filter((step) => getAttempt(progress, step.id).passed);
  const stepXp = sumBy(passedSteps, (step) => createStepAward(step, progress).amount);
  return stepXp + createLessonAward(lesson, progress).amount;
}

export function hasReachedReviewXpCap(day: ActivityDay): boolean {
  const reviewEvents = day.events.filter((event) => event.source === 'review');
  return sumBy(reviewEvents, 'amount') >= MAX_DAILY_REVIEW_XP;
}

export function createReviewAward(card: ReviewCard, today: ActivityDay): XpAward {
  return {
    id: `review:${card.cardId}:${card.reviewCount}`,
    amount: hasReachedReviewXpCap(today) ? 0 : REVIEW_XP,
    source: 'review',
  };
}

function sumPracticeXp(day: ActivityDay): number {
  return sumBy(day.events, ({ id, amount }) => (id.startsWith('practice:') ? amount : 0));
}

/** What the next drill item or mistake earns when its first try is correct. */
export function calculatePracticeXp(today: ActivityDay): number {
  return sumPracticeXp(today) < MAX_DAILY_PRACTICE_XP ? PRACTICE_XP : 0;
}

export function createPracticeAward(date: LocalDate, day: ActivityDay): XpAward {
  return {
    id: `practice:${date}:${sumPracticeXp(day)}`,
    amount: calculatePracticeXp(day),
    source: 'quiz',
  };
}

export function createChallengeAward(challengeId: string, attempt: StepAttempt): XpAward {
  return {
    id: `challenge:${challengeId}`,
    amount: calculateExerciseXp(attempt),
    source: 'exercise',
  };
}

export function createAchievementAward(achievement: Achievement): XpAward {
  return {
    id: `achievement:${achievement.id}`,
    amount: ACHIEVEMENT_XP[achievement.difficulty],
    source: 'achievement',
  };
}
