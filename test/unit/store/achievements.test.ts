/** @jest-environment ./test/support/time-zone-environment.js */
import chunk from 'lodash/chunk';
import moment from 'moment';

import { ACHIEVEMENTS } from '@/constants/achievements';
import { getGradedSteps } from '@/domain/progress/lesson-progress';
import { curriculum } from '@/services/curriculum';

import {
  advanceClock,
  createTestStore,
  finishLesson,
  gradeDueCards,
  setUpClock,
} from './store-driver';

setUpClock();

function listAchievementIds(milestones) {
  return milestones.flatMap((milestone) => milestone.achievement?.id ?? []);
}

it('has at least 24 distinct achievements', () => {
  expect(new Set(ACHIEVEMENTS.map(({ id }) => id)).size).toBeGreaterThanOrEqual(24);
});

it('has a graded step in every real lesson, so that bestScore is defined', () => {
  expect(curriculum.lessons.filter((lesson) => getGradedSteps(lesson).length === 0)).toEqual([]);
});

it('unlocks only "First lesson" with the first real lesson', () => {
  const { milestones } = finishLesson(
    createTestStore({}, { curriculum }),
    curriculum.lessons[0].id,
  );
  expect(listAchievementIds(milestones)).toEqual(['lessons-1']);
});

it('reports every achievement once in 100 days of the real lessons and 11 reviews a day', () => {
  const store = createTestStore({}, { curriculum });
  const lessonsByDay = chunk(curriculum.lessons, 3);
  const milestones = [];
  for (let dayIndex = 0; dayIndex < 100; dayIndex += 1) {
    advanceClock(store, moment('2027-01-11T09:00').add(dayIndex, 'days').format());
    for (const { id } of lessonsByDay[dayIndex] ?? [])
      milestones.push(...finishLesson(store, id).milestones);
    gradeDueCards(store, 'good', 11);
  }
  milestones.push(...store.getState().celebrations.queue);
  expect(listAchievementIds(milestones).sort()).toEqual(ACHIEVEMENTS.map(({ id }) => id).sort());
});
