/** @jest-environment ./test/support/time-zone-environment.js */
import range from 'lodash/range';

import { listAchievementStatuses } from '@/domain/rewards/achievements';
import { selectTodayActivity } from '@/store/selectors';
import { celebrationsShown } from '@/store/slices/celebrations';
import { undoGrade } from '@/store/thunks/review';
import { changeDailyGoal } from '@/store/thunks/rewards';
import { curriculum } from '@/test/fixtures/curriculum';

import {
  advanceClock,
  createTestStore,
  earnXp,
  finishLesson,
  getMilestoneName,
  getTotalXp,
  gradeDueCards,
  launchApp,
  listCelebrations,
  restartApp,
  setUpClock,
} from './store-driver';

setUpClock();

let store;
beforeEach(() => {
  store = createTestStore();
});

describe('the daily goal', () => {
  it.each([
    [19, false],
    [20, true],
  ])('of 20 XP with %i XP earned has isGoalMet %s', (xp, isGoalMet) => {
    earnXp(store, xp);
    expect(selectTodayActivity(store.getState()).isGoalMet).toBe(isGoalMet);
  });

  it('stays met, and is not celebrated again, when the goal is raised', () => {
    earnXp(store, 20);
    store.dispatch(changeDailyGoal(50));
    expect(selectTodayActivity(store.getState()).isGoalMet).toBe(true);
    expect(earnXp(store, 30)).toEqual([]);
  });

  it('is met by lowering it to the XP already earned', () => {
    earnXp(store, 10);
    store.dispatch(changeDailyGoal(10));
    expect(store.getState().celebrations.queue).toEqual([{ kind: 'goal', goalXp: 10 }]);
  });

  it('starts again at midnight', () => {
    earnXp(store, 20);
    advanceClock(store, '2027-01-12T00:00');
    expect(selectTodayActivity(store.getState())).toEqual({ events: [], isGoalMet: false });
  });
});

describe('achievements', () => {
  it('stay locked until a lesson is completed', () => {
    earnXp(store, 300);
    expect(getTotalXp(store)).toBe(300);
  });

  it('can meet the goal with their XP, which can unlock another and raise the level', () => {
    finishLesson(store, 'print');
    advanceClock(store, '2027-01-12T09:00');
    earnXp(store, 35);
    advanceClock(store, '2027-01-13T09:00');
    expect(earnXp(store, 10).map(getMilestoneName)).toEqual([
      'streak-3',
      'goal',
      'goal-3',
      'streak',
      'level',
    ]);
  });

  it.each([
    ['lessons-1', { value: 1, target: 1, unlockedAt: '2027-01-11T09:00:00.000Z' }],
    ['course-basics', { value: 1, target: 3, unlockedAt: null }],
    ['goal-7', { value: 1, target: 7, unlockedAt: null }],
  ])('report %s after one lesson as %j', (achievementId, expectedStatus) => {
    finishLesson(store, 'print');
    const statuses = listAchievementStatuses(
      { ...store.getState(), solvedChallenges: [] },
      curriculum,
    );
    expect(statuses.find(({ achievement }) => achievement.id === achievementId)).toMatchObject(
      expectedStatus,
    );
  });
});

describe('a streak', () => {
  function earnXpOnDay(dayOffset) {
    advanceClock(store, new Date(2027, 0, 11 + dayOffset, 9));
    return earnXp(store, 1).filter(({ kind }) => kind === 'streak');
  }

  it('is celebrated at 3, 7, 14, 30, 50 and 100 of its first 100 days', () => {
    const milestones = range(100).flatMap(earnXpOnDay);
    expect(milestones.map(({ dayCount }) => dayCount)).toEqual([3, 7, 14, 30, 50, 100]);
  });

  it('is celebrated only by the first award of the day', () => {
    expect([0, 1, 2, 2].flatMap(earnXpOnDay)).toEqual([{ kind: 'streak', dayCount: 3 }]);
  });

  it('is celebrated again when it is rebuilt', () => {
    expect([0, 1, 2, 4, 5, 6].flatMap(earnXpOnDay)).toHaveLength(2);
  });
});

describe('a course', () => {
  it('is celebrated by its last lesson', () => {
    finishLesson(store, 'conditions');
    expect(finishLesson(store, 'loops').milestones).toContainEqual({
      kind: 'course',
      courseId: 'control-flow',
    });
  });

  it('is not celebrated by a replay', () => {
    finishLesson(store, 'lists');
    expect(finishLesson(store, 'lists').milestones).toEqual([]);
  });
});

describe('celebrations', () => {
  it('leave the queue once shown', () => {
    earnXp(store, 100);
    store.dispatch(celebrationsShown([{ kind: 'goal', goalXp: 20 }]));
    expect(store.getState().celebrations.queue).toEqual([{ kind: 'level', level: 2 }]);
  });

  it('do not repeat when the grade that earned them is corrected', () => {
    finishLesson(store, 'print');
    earnXp(store, 64);
    gradeDueCards(store, 'good', 1);
    expect(listCelebrations(store)).toEqual(['level']);
    store.dispatch(celebrationsShown([{ kind: 'level', level: 2 }]));
    store.dispatch(undoGrade());
    gradeDueCards(store, 'hard', 1);
    expect(listCelebrations(store)).toEqual([]);
  });

  it('do not repeat after a restart', async () => {
    const app = await launchApp();
    finishLesson(app.store, 'print');
    earnXp(app.store, 100);
    const restarted = await restartApp(app.storage);
    earnXp(restarted.store, 1);
    expect(listCelebrations(restarted.store)).toEqual([]);
  });
});
