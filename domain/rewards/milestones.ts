import { STREAK_MILESTONE_DAYS, STREAK_MILESTONE_INTERVAL_DAYS } from '@/constants/rewards';
import { toLocalDate } from '@/domain/dates';
import type { MajorMilestone, Milestone, MinorMilestone } from '@/types/achievement';
import type { CurriculumOutline } from '@/types/content';
import type { Activity, LearnerData, Stats, Timestamp, XpAward } from '@/types/learner';

import { findNewAchievement } from './achievements';
import { getActivityDay, markGoalMet, recordAward, sumDayXp } from './activity';
import { summarizeActivity } from './activity-summary';
import { createAchievementAward } from './awards';
import { calculateLevelProgress } from './levels';

export interface RewardOutcome {
  activity: Activity;
  milestones: Milestone[];
}

export function isMinorMilestone(milestone: Milestone): milestone is MinorMilestone {
  return milestone.kind === 'goal' || milestone.kind === 'achievement';
}

export function isMajorMilestone(milestone: Milestone): milestone is MajorMilestone {
  return !isMinorMilestone(milestone);
}

function isStreakMilestone(dayCount: number): boolean {
  return (
    STREAK_MILESTONE_DAYS.includes(dayCount) ||
    STREAK_MILESTONE_INTERVAL_DAYS.some((interval) => dayCount % interval === 0)
  );
}

function listStatsMilestones(previousStats: Stats, stats: Stats): MajorMilestone[] {
  const milestones: MajorMilestone[] = [];
  const dayCount = stats.currentStreak;
  if (dayCount > previousStats.currentStreak && isStreakMilestone(dayCount)) {
    milestones.push({ kind: 'streak', dayCount });
  }
  const { level } = calculateLevelProgress(stats.totalXp);
  if (level > calculateLevelProgress(previousStats.totalXp).level) {
    milestones.push({ kind: 'level', level });
  }
  return milestones;
}

/** A course's achievement unlocks only once, so a replay cannot celebrate the course again. */
function listCourseMilestones(milestones: MinorMilestone[]): MajorMilestone[] {
  return milestones
    .filter((milestone) => milestone.kind === 'achievement')
    .map(({ achievement }) => achievement.condition)
    .filter((condition) => 'courseId' in condition)
    .map(({ courseId }) => ({ kind: 'course', courseId }));
}

/** Records one milestone that `data` has earned and does not hold yet. */
function recordNextMilestone(
  data: LearnerData,
  curriculum: CurriculumOutline,
  now: Timestamp,
): { activity: Activity; milestone: MinorMilestone } | null {
  const today = toLocalDate(now);
  const day = getActivityDay(data.activity, today);
  const goalXp = data.settings.dailyGoalXp;
  if (!day.isGoalMet && sumDayXp(day) >= goalXp) {
    return { activity: markGoalMet(data.activity, today), milestone: { kind: 'goal', goalXp } };
  }

  const achievement = findNewAchievement(data, curriculum);
  if (!achievement) return null;
  return {
    activity: recordAward(data.activity, createAchievementAward(achievement), now),
    milestone: { kind: 'achievement', achievement },
  };
}

/** Records `award`, if any, and every daily goal, achievement and level that follows from it. */
export function evaluateRewards(
  data: LearnerData,
  award: XpAward | null,
  curriculum: CurriculumOutline,
  now: Timestamp,
): RewardOutcome {
  let activity = award ? recordAward(data.activity, award, now) : data.activity;
  const milestones: MinorMilestone[] = [];

  // Milestones chain: an achievement's XP can meet the goal, which can unlock another achievement.
  let next = recordNextMilestone({ ...data, activity }, curriculum, now);
  while (next) {
    activity = next.activity;
    milestones.push(next.milestone);
    next = recordNextMilestone({ ...data, activity }, curriculum, now);
  }

  const statsMilestones = listStatsMilestones(
    summarizeActivity(data.activity).stats,
    summarizeActivity(activity).stats,
  );
  return {
    activity,
    milestones: [...milestones, ...statsMilestones, ...listCourseMilestones(milestones)],
  };
}
