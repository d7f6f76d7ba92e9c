import type { IconName } from './icon';

export type AchievementMetric =
  | 'lessonCount'
  | 'perfectLessonCount'
  | 'unaidedLessonCount'
  | 'projectCount'
  | 'longestStreak'
  | 'goalDayCount'
  | 'reviewCount'
  | 'level';

export interface Achievement {
  id: string;
  title: string;
  /** The condition in the learner's words. */
  rule: string;
  icon: IconName;
  accent: 'blue' | 'green' | 'orange' | 'purple' | 'coral' | 'cyan';
  difficulty: 'easy' | 'medium' | 'hard';
  condition: { metric: AchievementMetric; target: number } | { courseId: string };
}

/** Something earned that is celebrated once. */
export type Milestone =
  | { kind: 'goal'; goalXp: number }
  | { kind: 'level'; level: number }
  | { kind: 'achievement'; achievement: Achievement };
