export const FIRST_TRY_QUIZ_XP = 5;
export const RETRIED_QUIZ_XP = 2;

export const MAX_EXERCISE_XP = 10;
export const MIN_EXERCISE_XP = 4;
export const HINT_PENALTY_XP = 2;

export const REPLAY_XP_FACTOR = 0.2;

export const REVIEW_XP = 1;
export const MAX_DAILY_REVIEW_XP = 30;

export const PRACTICE_XP = 1;
export const MAX_DAILY_PRACTICE_XP = 30;

export const ACHIEVEMENT_XP = { easy: 10, medium: 25, hard: 50 };

/** Level n needs LEVEL_XP_FACTOR · n · (n − 1) total XP. */
export const LEVEL_XP_FACTOR = 50;

/** The streak lengths that are celebrated: these, and every multiple of an interval. */
export const STREAK_MILESTONE_DAYS = [3, 7, 14, 30];
export const STREAK_MILESTONE_INTERVAL_DAYS = [50, 365];

export const DAILY_GOALS = [
  { xp: 10, icon: 'turtle', title: 'Relaxed', description: 'A quiz or two' },
  { xp: 20, icon: 'flame', title: 'Steady', description: 'About half a lesson' },
  { xp: 50, icon: 'rocket', title: 'Keen', description: 'Lesson + review' },
] as const;
