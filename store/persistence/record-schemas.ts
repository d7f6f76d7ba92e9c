import isString from 'lodash/isString';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import * as z from 'zod/mini';

import { MAX_CODE_FONT_SIZE, MIN_CODE_FONT_SIZE } from '@/constants/limits';
import type { CollectionName } from '@/domain/storage-keys';
import type { ActivityDay, ActivityMonth, LessonProgress, XpEvent } from '@/types/learner';

import type { RecordTypes } from './collections';

const count = z.int().check(z.nonnegative());
const localDate = z.iso.date();
const timestamp = z.iso.datetime();

const programFiles = z.optional(
  z.array(
    z.object({
      id: z.string(),
      path: z.string(),
      content: z.object({
        id: z.string(),
        encoding: z.enum(['text', 'base64']),
        byteCount: count,
        chunkCount: count,
      }),
      isFollowingRuns: z.boolean(),
    }),
  ),
);

const programShape = {
  title: z.string(),
  code: z.string(),
  inputFiles: z.optional(z.record(z.string(), z.string())),
  files: programFiles,
  argumentText: z.optional(z.string()),
};

function isXpEvent(value: unknown): boolean {
  const event = value as Partial<XpEvent> | null;
  return (
    typeof event?.id === 'string' &&
    Number.isInteger(event.amount) &&
    typeof event.source === 'string' &&
    typeof event.at === 'string'
  );
}

// A predicate, because an object schema per event would dominate the launch after years of use.
const activityDay = z.custom<ActivityDay>((value) => {
  const day = value as Partial<ActivityDay> | null;
  return (
    typeof day?.isGoalMet === 'boolean' && Array.isArray(day.events) && day.events.every(isXpEvent)
  );
});

const partialActivityMonth = z.catch(
  z.record(
    z.string(),
    z.catch(
      z.nullable(z.object({ events: z.array(z.any()), isGoalMet: z.catch(z.boolean(), false) })),
      null,
    ),
  ),
  {},
);

/** The valid days and XP events of a value that the activity schema rejects. */
export function extractValidActivity(value: unknown): ActivityMonth {
  const month: ActivityMonth = {};
  for (const [date, day] of Object.entries(partialActivityMonth.parse(value))) {
    if (day && localDate.safeParse(date).success) {
      month[date] = { ...day, events: day.events.filter(isXpEvent) };
    }
  }
  return month;
}

const stepAttempt = z.object({
  attempts: count,
  hintsUsed: count,
  passed: z.boolean(),
  isSkipped: z.boolean(),
  hasUsedSolution: z.boolean(),
  code: z.nullable(z.string()),
  isUsingReference: z._default(z.boolean(), false),
  inactiveCode: z._default(z.nullable(z.string()), null),
});

const lessonProgress = z.object({
  state: z.enum(['available', 'in_progress', 'completed']),
  currentStepId: z.nullable(z.string()),
  lastOpenedAt: z.nullable(timestamp),
  completedAt: z.nullable(timestamp),
  completionCount: count,
  bestScore: z.number(),
  hasUnaidedCompletion: z.boolean(),
  attempts: z.record(z.string(), stepAttempt),
  passedCode: z.optional(z.record(z.string(), z.string())),
});

/** For a record without `passedCode`, the latest text of each passed exercise is the best estimate. */
function inferPassedCode(attempts: LessonProgress['attempts']): LessonProgress['passedCode'] {
  return pickBy(
    mapValues(attempts, ({ passed, code }) => (passed ? code : null)),
    isString,
  );
}

export const RECORD_SCHEMAS: { [Name in CollectionName]: z.ZodMiniType<RecordTypes[Name]> } = {
  cards: z.object({
    cardId: z.string(),
    ease: z.number(),
    intervalDays: count,
    repetitions: count,
    dueAt: timestamp,
    lapses: count,
    reviewCount: count,
  }),
  activity: z.record(localDate, activityDay),
  progress: z.pipe(
    lessonProgress,
    z.transform((progress) => ({
      ...progress,
      passedCode: progress.passedCode ?? inferPassedCode(progress.attempts),
    })),
  ),
  answers: z.record(
    z.string(),
    z.object({
      isCorrect: z.boolean(),
      answeredAt: timestamp,
      date: localDate,
      pendingCorrectionCount: count,
    }),
  ),
  practice: z.extend(stepAttempt, { passedCode: z.nullable(z.string()) }),
  snippets: z.object({
    ...programShape,
    id: z.string(),
    createdAt: timestamp,
    updatedAt: timestamp,
  }),
  drafts: z.object({
    ...programShape,
    snippetId: z.nullable(z.string()),
    baselineCode: z.string(),
    baselineFiles: programFiles,
    baselineArgumentText: z.optional(z.string()),
  }),
  settings: z.object({
    theme: z.enum(['system', 'light', 'dark']),
    dailyGoalXp: z.literal([10, 20, 50]),
    reminderOn: z.boolean(),
    reminderTime: z.iso.time({ precision: z.TimePrecision.Minute }),
    hasUnseenReminderFailure: z._default(z.boolean(), false),
    fontSize: z.int().check(z.gte(MIN_CODE_FONT_SIZE), z.lte(MAX_CODE_FONT_SIZE)),
    onboarded: z.boolean(),
    recommendedCourseId: z._default(z.nullable(z.string()), null),
    acknowledgedDamagedKeys: z.array(z.string()),
  }),
  stats: z.object({
    currentStreak: count,
    longestStreak: count,
    lastActiveDate: z.nullable(localDate),
    totalXp: count,
    achievementEvents: z._default(z.array(z.custom<XpEvent>(isXpEvent)), []),
    contentVersion: z.string(),
  }),
};
