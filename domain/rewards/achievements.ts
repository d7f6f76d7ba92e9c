import sumBy from 'lodash/sumBy';

import { ACHIEVEMENTS } from '@/constants/achievements';
import { PROJECTS_COURSE_ID } from '@/constants/courses';
import { getCourseLessons, getModuleLessons } from '@/domain/curriculum';
import { listSolvedChallenges } from '@/domain/practice/attempts';
import { calculateCompletion } from '@/domain/progress/unlocking';
import type { Achievement, AchievementMetric } from '@/types/achievement';
import type { ChallengeOutline, CurriculumOutline } from '@/types/content';
import type { LearnerData, Timestamp } from '@/types/learner';

import { summarizeActivity, type ActivitySummary, type XpHistory } from './activity-summary';
import { createAchievementAward } from './awards';
import { calculateLevelProgress } from './levels';

interface AchievementInputs extends Pick<LearnerData, 'progress' | 'cards'>, XpHistory {
  solvedChallenges: ChallengeOutline[];
}

export interface AchievementStatus {
  achievement: Achievement;
  value: number;
  target: number;
  /** The time of the achievement's XP event. */
  unlockedAt: Timestamp | null;
}

function measureMetrics(
  { progress, cards, solvedChallenges }: AchievementInputs,
  summary: ActivitySummary,
  curriculum: CurriculumOutline,
): Record<AchievementMetric, number> {
  const lessons = Object.values(progress).filter((lesson) => lesson.state === 'completed');
  const finishedProjects = curriculum.modules
    .filter(({ courseId }) => courseId === PROJECTS_COURSE_ID)
    .filter(
      ({ id }) => calculateCompletion(getModuleLessons(curriculum, id), progress).percent === 100,
    );
  return {
    lessonCount: lessons.length,
    perfectLessonCount: lessons.filter((lesson) => lesson.bestScore === 1).length,
    unaidedLessonCount: lessons.filter((lesson) => lesson.hasUnaidedCompletion).length,
    projectCount: finishedProjects.length,
    challengeCount: solvedChallenges.length,
    hardChallengeCount: solvedChallenges.filter(({ difficulty }) => difficulty === 'hard').length,
    challengeTrackCount: new Set(solvedChallenges.map(({ track }) => track)).size,
    longestStreak: summary.stats.longestStreak,
    goalDayCount: summary.goalDayCount,
    reviewCount: sumBy(Object.values(cards), 'reviewCount'),
    level: calculateLevelProgress(summary.stats.totalXp).level,
  };
}

export function listAchievementStatuses(
  inputs: AchievementInputs,
  curriculum: CurriculumOutline,
): AchievementStatus[] {
  const summary = summarizeActivity(inputs.activity, inputs.unreadableActivity);
  const metrics = measureMetrics(inputs, summary, curriculum);
  return ACHIEVEMENTS.map((achievement) => {
    const { condition } = achievement;
    const eventId = createAchievementAward(achievement).id;
    const unlockedAt = summary.achievementEvents.find((event) => event.id === eventId)?.at ?? null;
    if ('metric' in condition) {
      return {
        achievement,
        value: metrics[condition.metric],
        target: condition.target,
        unlockedAt,
      };
    }
    const lessons = getCourseLessons(curriculum, condition.courseId);
    const { completedCount, totalCount } = calculateCompletion(lessons, inputs.progress);
    return { achievement, value: completedCount, target: totalCount, unlockedAt };
  });
}

/** The first achievement whose condition holds and that has no XP event yet. */
export function findNewAchievement(
  data: LearnerData & XpHistory,
  curriculum: CurriculumOutline,
): Achievement | undefined {
  const solvedChallenges = listSolvedChallenges(curriculum, data.practice);
  const { completedCount } = calculateCompletion(curriculum.lessons, data.progress);
  // The learner's first quiz, exercise or challenge awards its own XP alone.
  if (completedCount === 0 && solvedChallenges.length <= 1) return undefined;
  return listAchievementStatuses({ ...data, solvedChallenges }, curriculum).find(
    (status) => status.unlockedAt === null && status.value >= status.target,
  )?.achievement;
}
