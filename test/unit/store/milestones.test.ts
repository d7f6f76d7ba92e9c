/** @jest-environment ./test/support/time-zone-environment.js */
import { listAchievementStatuses } from '@/domain/rewards/achievements';
import { selectTodayActivity } from '@/store/selectors';
import { celebrationShown } from '@/store/slices/celebrations';
import { changeDailyGoal } from '@/store/thunks/rewards';
import { curriculum } from '@/test/fixtures/curriculum';

import {
  advanceClock,
  createTestStore,
  earnXp,
  finishLesson,
  getMilestoneName,
  getTotalXp,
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
      'level',
    ]);
  });

  it.each([
    ['lessons-1', { value: 1, target: 1, unlockedAt: '2027-01-11T09:00:00.000Z' }],
    ['course-basics', { value: 1, target: 3, unlockedAt: null }],
    ['goal-7', { value: 1, target: 7, unlockedAt: null }],
  ])('report %s after one lesson as %j', (achievementId, expectedStatus) => {
    finishLesson(store, 'print');
    const statuses = listAchievementStatuses(store.getState(), curriculum);
    expect(statuses.find(({ achievement }) => achievement.id === achievementId)).toMatchObject(
      expectedStatus,
    );
  });
});

describe('celebrations', () => {
  it('are shown oldest first', () => {
    earnXp(store, 100);
    store.dispatch(celebrationShown());
    expect(store.getState().celebrations.queue).toEqual([{ kind: 'level', level: 2 }]);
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
