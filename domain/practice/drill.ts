import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import unzip from 'lodash/unzip';

import { getModuleLessons } from '@/domain/curriculum';
import { toDayNumber } from '@/domain/dates';
import type { CurriculumOutline, Lesson, QuizStep } from '@/types/content';
import type { AnswerRecord, LearnerData, LocalDate } from '@/types/learner';

import type { Skill } from './skills';

export const DRILL_ITEM_COUNT = 8;
/** An item that was never answered counts as this old. */
const MAX_AGE_DAYS = 30;
/** By skill level. An unrated module (level 0) weighs as much as one that needs practice. */
const LEVEL_WEIGHTS = [4, 6, 4, 2, 1];

export interface DrillContext {
  lessons: Lesson[];
  /** Keyed by drill item id. */
  formats: Record<string, QuizStep['format']>;
  answers: LearnerData['answers'];
  skills: Skill[];
  today: LocalDate;
}

/** The completed lessons. With `moduleId`, those of that module, or all of it while it has none. */
export function listDrillLessons(
  curriculum: CurriculumOutline,
  progress: LearnerData['progress'],
  moduleId?: string,
): Lesson[] {
  const lessons = moduleId ? getModuleLessons(curriculum, moduleId) : curriculum.lessons;
  const completedLessons = lessons.filter(({ id }) => progress[id]?.state === 'completed');
  return moduleId && completedLessons.length === 0 ? lessons : completedLessons;
}

function calculateAgeDays(record: AnswerRecord | undefined, today: LocalDate): number {
  if (!record) return MAX_AGE_DAYS;
  return Math.min(MAX_AGE_DAYS, Math.abs(toDayNumber(today) - toDayNumber(record.date)));
}

/**
 * Draws the ids of one drill from the drill items and quizzes of `lessons`. The formats take turns,
 * and within a format an item's chance grows with its age and the weakness of its module.
 */
export function drawDrillItemIds(
  { lessons, formats, answers, skills, today }: DrillContext,
  getRandom: () => number = Math.random,
): string[] {
  const skillsById = keyBy(skills, 'id');
  const candidates = lessons.flatMap((lesson) => {
    const quizIds = lesson.steps.filter(({ kind }) => kind === 'quiz').map(({ id }) => id);
    const levelWeight = LEVEL_WEIGHTS[skillsById[lesson.moduleId]?.level ?? 0] ?? 1;
    return [...lesson.drillItemIds, ...quizIds].map((id) => {
      const weight = levelWeight * (1 + calculateAgeDays(answers[lesson.id]?.[id], today));
      // Sorting by an exponential variate of rate `weight` is weighted sampling without replacement.
      return { id, sortKey: -Math.log(getRandom()) / weight };
    });
  });
  const itemIds = candidates
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ id }) => id);
  const idsByFormat = groupBy(itemIds, (id) => formats[id] ?? 'lesson-quiz');
  return compact(unzip(Object.values(idsByFormat)).flat()).slice(0, DRILL_ITEM_COUNT);
}
