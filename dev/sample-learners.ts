import omitBy from 'lodash/omitBy';

import { extractLessonId } from '@/domain/curriculum';
import { addCalendarDays } from '@/domain/dates';
import { NEW_PRACTICE_ATTEMPT } from '@/domain/practice/attempts';
import { createLessonProgress } from '@/domain/progress/lesson-progress';
import { createReviewCard, scheduleCard } from '@/domain/review/scheduling';
import { evaluateRewards } from '@/domain/rewards/milestones';
import { curriculum, loadChallenge } from '@/services/curriculum';
import type { KeyValueStorage } from '@/services/key-value-storage';
import {
  createEmptyCollections,
  toCollections,
  toLearnerData,
} from '@/store/persistence/collections';
import { loadRecords } from '@/store/persistence/load-records';
import { RecordWriter } from '@/store/persistence/record-writer';
import type { Lesson } from '@/types/content';
import type { LearnerData, Timestamp } from '@/types/learner';

import { addSampleAnswers } from './sample-practice';

const MID_COURSE_LESSON_ID = 'dictionaries';
const MID_COURSE_LESSON_INDEX = curriculum.lessons.findIndex(
  ({ id }) => id === MID_COURSE_LESSON_ID,
);
const DAILY_XP_CYCLE = [32, 12, 45, 58, 24, 38, 41];
const DUE_LESSON_COUNT = 2;

function addCompletedLesson(
  data: LearnerData,
  lesson: Lesson,
  daysAgo: number,
  now: Timestamp,
): void {
  const completedAt = addCalendarDays(now, -daysAgo);
  data.progress[lesson.id] = {
    ...createLessonProgress(),
    state: 'completed',
    completedAt,
    lastOpenedAt: completedAt,
    completionCount: 1,
    bestScore: 0.75,
  };
  for (const cardId of lesson.cardIds) {
    const card = scheduleCard(createReviewCard(cardId, completedAt), 'good', completedAt);
    data.cards[cardId] = daysAgo <= DUE_LESSON_COUNT ? card : scheduleCard(card, 'good', now);
  }
  const amount = DAILY_XP_CYCLE[daysAgo % DAILY_XP_CYCLE.length] ?? 0;
  data.activity = evaluateRewards(
    data,
    { id: `sample:${lesson.id}`, amount, source: 'lesson' },
    curriculum,
    completedAt,
  ).activity;
}

/** An onboarded learner who completed the first lessons, one a day up to yesterday. */
export function createSampleLearner(completedLessonCount: number, now: Timestamp): LearnerData {
  const data = toLearnerData(createEmptyCollections());
  data.settings = { ...data.settings, onboarded: true };
  curriculum.lessons.slice(0, completedLessonCount).forEach((lesson, index) => {
    addCompletedLesson(data, lesson, completedLessonCount - index, now);
  });
  return data;
}

/** A mid-course learner after a content update inserted a lesson among their completed ones. */
function createUpdatedLearner(now: Timestamp): LearnerData {
  const data = createSampleLearner(MID_COURSE_LESSON_INDEX + 2, now);
  delete data.progress[MID_COURSE_LESSON_ID];
  data.cards = omitBy(data.cards, ({ cardId }) => extractLessonId(cardId) === MID_COURSE_LESSON_ID);
  return data;
}

/** A learner who has completed every lesson and solved every challenge. */
export function createAllSolvedLearner(now: Timestamp): LearnerData {
  const data = createSampleLearner(curriculum.lessons.length, now);
  for (const { id } of curriculum.challenges) {
    const code = loadChallenge(id).solution;
    data.practice[id] = { ...NEW_PRACTICE_ATTEMPT, passed: true, code, passedCode: code };
  }
  data.activity = evaluateRewards(data, null, curriculum, now).activity;
  return data;
}

const SAMPLE_LEARNERS: Record<string, (now: Timestamp) => LearnerData> = {
  new: () => toLearnerData(createEmptyCollections()),
  onboarded: (now) => createSampleLearner(0, now),
  'mid-course': (now) => createSampleLearner(MID_COURSE_LESSON_INDEX, now),
  practising: (now) => addSampleAnswers(createSampleLearner(MID_COURSE_LESSON_INDEX + 4, now), now),
  'content-update': createUpdatedLearner,
  finished: (now) => createSampleLearner(curriculum.lessons.length, now),
  'all-solved': createAllSolvedLearner,
};

export async function replaceStoredLearner(
  storage: KeyValueStorage,
  data: LearnerData,
): Promise<void> {
  await storage.multiRemove(await storage.getAllKeys());
  const { records } = await loadRecords(storage);
  await new RecordWriter(storage, records).write(toCollections(data, curriculum.contentVersion));
}

/** Stores the sample that `?learner=` names, then drops the parameter so that a reload keeps data. */
export async function applyLearnerParameter(storage: KeyValueStorage): Promise<void> {
  const url = new URL(location.href);
  const createLearner = SAMPLE_LEARNERS[url.searchParams.get('learner') ?? ''];
  if (!createLearner) return;
  await replaceStoredLearner(storage, createLearner(new Date().toISOString()));
  url.searchParams.delete('learner');
  history.replaceState(null, '', url);
}
