import sumBy from 'lodash/sumBy';

import { FIRST_TRY_QUIZ_XP, MAX_EXERCISE_XP } from '@/constants/rewards';
import { getGradedSteps } from '@/domain/progress/lesson-progress';
import type { Lesson } from '@/types/content';

/** The days in which `dailyGoalXp` a day adds up to the most XP that `lessons` can award. */
export function estimateDayCount(lessons: Lesson[], dailyGoalXp: number): number {
  const stepXp = sumBy(lessons.flatMap(getGradedSteps), ({ kind }) =>
    kind === 'quiz' ? FIRST_TRY_QUIZ_XP : MAX_EXERCISE_XP,
  );
  return Math.ceil((stepXp + sumBy(lessons, 'xp')) / dailyGoalXp);
}
