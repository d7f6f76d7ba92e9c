import { STREAK_MILESTONE_DAYS, STREAK_MILESTONE_INTERVAL_DAYS } from '@/constants/rewards';
import { toLocalDate } from '@/domain/dates';
import type { MajorMilestone, Milestone, MinorMilestone } from '@/types/achievement';
import type { CurriculumOutline } from '@/types/content';
import type { Activity, LearnerData, Timestamp, XpAward } from '@/types/learner';

import { findNewAchievement } from './achievements';
import { getActivityDay, markGoalMet, recordAward, sumDayXp } from './activity';
import { summarizeActivity, type XpHistory } from './activity-summary';
import { createAchievementAward } from './awards';
import { calculateLevelProgress } from './levels';
import { getDisplayedStreak } from './streak';

export interface RewardOutcome {
  activity: Activity;
  milestones: Milestone[];
}

interface StreakAndLevel {
  streak: number;
  level: number;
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

function getStreakAndLevel(
  { activity, unreadableActivity }: XpHistory,
  now: Timestamp,
): StreakAndLevel {
  const { stats, activeRanges } = summarizeActivity(activity, unreadableActivity);
  return {
    streak: getDisplayedStreak(activeRanges, toLocalDate(now)),
    level: calculateLevelProgress(stats.totalXp).level,
  };
}

function listStatsMilestones(
  previous: StreakAndLevel,
  { streak, level }: StreakAndLevel,
): MajorMilestone[] {
  const milestones: MajorMilestone[] = [];
  if (streak > previous.streak && isStreakMilestone(streak)) {
    milestones.push({ kind: 'streak', dayCount: streak });
  }
  if (level > previous.level) milestones.push({ kind: 'level', level });
  return milestones;
}

/** Records one milestone that `data` has earned and does not hold yet. */
function recordNextMilestone(
  data: LearnerData & XpHistory,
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
  data: LearnerData & XpHistory,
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
    getStreakAndLevel(data, now),
    getStreakAndLevel({ ...data, activity }, now),
  );
  return { activity, milestones: [...milestones, ...statsMilestones] };
}
