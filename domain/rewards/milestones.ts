import { toLocalDate } from '@/domain/dates';
import type { Milestone } from '@/types/achievement';
import type { CurriculumOutline } from '@/types/content';
import type { Activity, LearnerData, Timestamp, XpAward } from '@/types/learner';

import { findNewAchievement } from './achievements';
import { getActivityDay, markGoalMet, recordAward, sumDayXp } from './activity';
import { summarizeActivity } from './activity-summary';
import { createAchievementAward } from './awards';
import { calculateLevelProgress } from './levels';

export interface RewardOutcome {
  activity: Activity;
  milestones: Milestone[];
}

function getLevel(activity: Activity): number {
  return calculateLevelProgress(summarizeActivity(activity).stats.totalXp).level;
}

/** Records one milestone that `data` has earned and does not hold yet. */
function recordNextMilestone(
  data: LearnerData,
  curriculum: CurriculumOutline,
  now: Timestamp,
): { activity: Activity; milestone: Milestone } | null {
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
  const milestones: Milestone[] = [];

  // Milestones chain: an achievement's XP can meet the goal, which can unlock another achievement.
  let next = recordNextMilestone({ ...data, activity }, curriculum, now);
  while (next) {
    activity = next.activity;
    milestones.push(next.milestone);
    next = recordNextMilestone({ ...data, activity }, curriculum, now);
  }

  const level = getLevel(activity);
  if (level > getLevel(data.activity)) milestones.push({ kind: 'level', level });

  return { activity, milestones };
}
