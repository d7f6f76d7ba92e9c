import type { ProgramFile } from './files';
import type { InputFiles } from './python';

/** An ISO 8601 instant in UTC, so that string order is time order. */
export type Timestamp = string;
/** YYYY-MM-DD in the device's time zone. */
export type LocalDate = string;

export interface Settings {
  theme: 'system' | 'light' | 'dark';
  dailyGoalXp: 10 | 20 | 50;
  reminderOn: boolean;
  /** Local HH:mm. */
  reminderTime: string;
  /** The app turned the reminder off, and the learner has not dismissed the message. */
  hasUnseenReminderFailure: boolean;
  fontSize: number;
  onboarded: boolean;
  /** The result of the placement quiz. */
  recommendedCourseId: string | null;
  /** Storage keys of corrupt values that the learner has been told about. */
  acknowledgedDamagedKeys: string[];
}

export interface StepAttempt {
  attempts: number;
  hintsUsed: number;
  passed: boolean;
  /** Skipped while Python was unavailable: done, but without XP. */
  isSkipped: boolean;
  /** The solution was shown, whole or as shuffled lines, before the step passed. */
  hasUsedSolution: boolean;
  /** Null until the learner edits the starter code. */
  code: string | null;
  /** In a project, `code` extends the reference solution instead of the learner's program. */
  isUsingReference: boolean;
  /** In a project, the code of the version that is not in the editor. */
  inactiveCode: string | null;
}

/** An exercise outside a lesson attempt: a challenge, or a lesson's exercise that is a mistake. */
export interface PracticeAttempt extends StepAttempt {
  passedCode: string | null;
}

/** The latest first try at a quiz, a drill item or a lesson's exercise. */
export interface AnswerRecord {
  isCorrect: boolean;
  answeredAt: Timestamp;
  date: LocalDate;
  /** Above zero while the item is a mistake: the correct answers that it still needs. */
  pendingCorrectionCount: number;
}

export type LessonState = 'locked' | 'available' | 'in_progress' | 'completed';

export interface LessonProgress {
  state: Exclude<LessonState, 'locked'>;
  /** Null between lesson attempts. */
  currentStepId: string | null;
  lastOpenedAt: Timestamp | null;
  completedAt: Timestamp | null;
  completionCount: number;
  bestScore: number;
  /** Some lesson attempt was completed without a hint, a solution or a skip. */
  hasUnaidedCompletion: boolean;
  /** The current lesson attempt, keyed by step id. */
  attempts: Record<string, StepAttempt>;
  /** The last code that passed each exercise, in any lesson attempt, keyed by step id. */
  passedCode: Record<string, string>;
}

export interface ReviewCard {
  cardId: string;
  ease: number;
  intervalDays: number;
  repetitions: number;
  dueAt: Timestamp;
  lapses: number;
  reviewCount: number;
}

export type XpSource = 'lesson' | 'quiz' | 'exercise' | 'review' | 'achievement';

export interface XpAward {
  /** Derived from what was earned, so that repeating the action cannot award it again. */
  id: string;
  amount: number;
  source: XpSource;
}

export interface XpEvent extends XpAward {
  at: Timestamp;
}

export interface ActivityDay {
  events: XpEvent[];
  isGoalMet: boolean;
}

export type ActivityMonth = Record<LocalDate, ActivityDay>;

/** Keyed by YYYY-MM. */
export type Activity = Record<string, ActivityMonth>;

export interface Stats {
  /** The streak that ends on `lastActiveDate`. */
  currentStreak: number;
  longestStreak: number;
  lastActiveDate: LocalDate | null;
  totalXp: number;
}

export interface Program {
  title: string;
  code: string;
  /** Text from bundled content or an older record. It becomes `files` on entering the store. */
  inputFiles?: InputFiles;
  files?: ProgramFile[];
  /** Command-line arguments, with shell quoting. */
  argumentText?: string;
}

/** Returns the fields to change in `program`. */
export type ProgramEdit = (program: Program) => Partial<Program>;

export interface Snippet extends Program {
  id: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

/** The document in a Playground editor. */
export interface Draft extends Program {
  snippetId: string | null;
  /** The code as it was opened or last saved. */
  baselineCode: string;
  /** For comparison only: their contents may have left storage. */
  baselineFiles?: ProgramFile[];
  baselineArgumentText?: string;
}

/** Everything that is stored. */
export interface LearnerData {
  settings: Settings;
  /** Keyed by lesson id. */
  progress: Record<string, LessonProgress>;
  cards: Record<string, ReviewCard>;
  /** Keyed by lesson id, then by step or drill item id. */
  answers: Record<string, Record<string, AnswerRecord>>;
  /** Keyed by challenge id or step id. */
  practice: Record<string, PracticeAttempt>;
  activity: Activity;
  snippets: Record<string, Snippet>;
  /** The Playground tab's draft, and one per edited "Try it" example, keyed by its step id. */
  drafts: Record<string, Draft>;
}
