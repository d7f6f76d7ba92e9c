/** @jest-environment ./test/support/time-zone-environment.js */
import chunk from 'lodash/chunk';
import range from 'lodash/range';
import moment from 'moment';

import { ACHIEVEMENTS } from '@/constants/achievements';
import { NEW_PRACTICE_ATTEMPT } from '@/domain/practice/attempts';
import { getGradedSteps } from '@/domain/progress/lesson-progress';
import { createChallengeAward } from '@/domain/rewards/awards';
import { curriculum } from '@/services/curriculum';
import { practicePassed } from '@/store/slices/practice';
import { grantRewards } from '@/store/thunks/rewards';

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

const CHALLENGES = range(100).map((index) => ({
  id: `challenge-${index}`,
  track: ['everyday', 'work', 'interview'][Math.floor(index / 40)],
  difficulty: 'hard',
  lessonIds: [],
}));

function createStoreWithChallenges() {
  return createTestStore({}, { curriculum: { ...curriculum, challenges: CHALLENGES } });
}

function solveChallenge(store, { id }) {
  store.dispatch(practicePassed({ exerciseId: id, code: '' }));
  return store.dispatch(grantRewards(createChallengeAward(id, NEW_PRACTICE_ATTEMPT)));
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

it('unlocks nothing when the first exercise is a challenge', () => {
  expect(solveChallenge(createStoreWithChallenges(), CHALLENGES[0])).toEqual([]);
});

it('unlocks achievements for a learner who only solves challenges', () => {
  const store = createStoreWithChallenges();
  const milestones = [11, 12, 13].flatMap((day, index) => {
    advanceClock(store, `2027-01-${day}T09:00`);
    return solveChallenge(store, CHALLENGES[index]);
  });
  expect(listAchievementIds(milestones)).toEqual(['streak-3', 'challenges-3']);
});

it('reports every achievement once in 100 days of the real lessons, reviews and challenges', () => {
  const store = createStoreWithChallenges();
  const lessonsByDay = chunk(curriculum.lessons, 3);
  const milestones = [];
  for (let dayIndex = 0; dayIndex < 100; dayIndex += 1) {
    advanceClock(store, moment('2027-01-11T09:00').add(dayIndex, 'days').format());
    for (const { id } of lessonsByDay[dayIndex] ?? [])
      milestones.push(...finishLesson(store, id).milestones);
    gradeDueCards(store, 'good', 11);
    solveChallenge(store, CHALLENGES[dayIndex]);
  }
  milestones.push(...store.getState().celebrations.queue);
  expect(listAchievementIds(milestones).sort()).toEqual(ACHIEVEMENTS.map(({ id }) => id).sort());
});
