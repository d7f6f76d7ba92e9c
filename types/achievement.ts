/** Keys of `PIXEL_ICONS`. */
type AchievementIconName =
  | 'bolt'
  | 'book'
  | 'briefcase'
  | 'bulb'
  | 'cards'
  | 'chest'
  | 'crown'
  | 'dice'
  | 'egg'
  | 'flag'
  | 'flame'
  | 'folder'
  | 'gem'
  | 'mountain'
  | 'robot'
  | 'rocket'
  | 'signpost'
  | 'star'
  | 'target'
  | 'trophy';

export type AchievementMetric =
  | 'lessonCount'
  | 'perfectLessonCount'
  | 'unaidedLessonCount'
  | 'projectCount'
  | 'challengeCount'
  | 'hardChallengeCount'
  | 'challengeTrackCount'
  | 'longestStreak'
  | 'goalDayCount'
  | 'reviewCount'
  | 'level';

export interface Achievement {
  id: string;
  title: string;
  /** The condition in the learner's words. */
  rule: string;
  icon: AchievementIconName;
  difficulty: 'easy' | 'medium' | 'hard';
  condition: { metric: AchievementMetric; target: number } | { courseId: string };
}

/** Shown as a card. */
export type MinorMilestone =
  { kind: 'goal'; goalXp: number } | { kind: 'achievement'; achievement: Achievement };

/** Shown as a full screen. */
export type MajorMilestone =
  | { kind: 'streak'; dayCount: number }
  | { kind: 'level'; level: number }
  | { kind: 'course'; courseId: string };

/** Something earned that is celebrated once. */
export type Milestone = MinorMilestone | MajorMilestone;
