import { lruMemoize } from '@reduxjs/toolkit';

import {
  summarizeActivity,
  type StoredSummary,
  type UnreadableActivity,
  type XpHistory,
} from '@/domain/rewards/activity-summary';
import type { CollectionName } from '@/domain/storage-keys';
import { DEFAULT_SETTINGS } from '@/store/slices/settings';
import type {
  Activity,
  ActivityMonth,
  AnswerRecord,
  Draft,
  LearnerData,
  LessonProgress,
  PracticeAttempt,
  ReviewCard,
  Settings,
  Snippet,
} from '@/types/learner';

/** The id of the only record in `settings` and in `stats`. */
export const SINGLETON_ID = 'current';

export interface RecordTypes {
  cards: ReviewCard;
  activity: ActivityMonth;
  progress: LessonProgress;
  answers: Record<string, AnswerRecord>;
  practice: PracticeAttempt;
  snippets: Snippet;
  drafts: Draft;
  settings: Settings;
  /** A summary of `activity`, which the app reads only when an activity record is corrupt. */
  stats: StoredSummary & { contentVersion: string };
}

/** Learner data as stored: each entry of each collection is one storage value. */
export type Collections = { [Name in CollectionName]: Record<string, RecordTypes[Name]> };

export function createEmptyCollections(): Collections {
  return {
    cards: {},
    activity: {},
    progress: {},
    answers: {},
    practice: {},
    snippets: {},
    drafts: {},
    settings: {},
    stats: {},
  };
}

const getStatsCollection = lruMemoize(
  (
    activity: Activity,
    unreadableActivity: UnreadableActivity | undefined,
    contentVersion: string,
  ): Collections['stats'] => {
    const { stats, achievementEvents } = summarizeActivity(activity, unreadableActivity);
    if (stats.totalXp === 0) return {};
    return { [SINGLETON_ID]: { ...stats, achievementEvents, contentVersion } };
  },
);

/** Default settings and zero stats have no record, so "Delete all data" leaves storage empty. */
export function toCollections(
  {
    cards,
    activity,
    progress,
    answers,
    practice,
    snippets,
    drafts,
    settings,
    unreadableActivity,
  }: LearnerData & XpHistory,
  contentVersion: string,
): Collections {
  return {
    cards,
    activity,
    progress,
    answers,
    practice,
    snippets,
    drafts,
    settings: settings === DEFAULT_SETTINGS ? {} : { [SINGLETON_ID]: settings },
    stats: getStatsCollection(activity, unreadableActivity, contentVersion),
  };
}

export function toLearnerData({ settings, stats: _stats, ...records }: Collections): LearnerData {
  return { ...records, settings: settings[SINGLETON_ID] ?? DEFAULT_SETTINGS };
}
