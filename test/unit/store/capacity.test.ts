/** @jest-environment ./test/support/time-zone-environment.js */
import times from 'lodash/times';
import moment from 'moment';

import { expo } from '@/app.json';
import { rewardsGranted } from '@/store/events';
import { selectStats } from '@/store/selectors';
import { saveSnippet } from '@/store/thunks/snippets';

import { launchApp, restartApp, setUpClock } from './store-driver';

setUpClock();

const [, { sizeInMb }] = expo.plugins.find(([path]) => path.includes('with-async-storage-size'));

function createActivity(dayCount, dailyEventCount) {
  const activity = {};
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
    const day = moment().subtract(dayIndex, 'days');
    const events = times(dailyEventCount, (index) => ({
      id: `review:a-lesson-with-a-long-id/card-${index}:${dayIndex}`,
      amount: 1,
      source: 'review',
      at: day.toISOString(),
    }));
    const month = (activity[day.format('YYYY-MM')] ??= {});
    month[day.format('YYYY-MM-DD')] = { events, isGoalMet: true };
  }
  return activity;
}

it.each([
  { snippetCount: 45, dayCount: 400, eventCount: 20_000 },
  { snippetCount: 500, dayCount: 1_826, eventCount: 91_300 },
])(
  'reloads $snippetCount full snippets and $eventCount XP events of $dayCount days',
  async ({ snippetCount, dayCount, eventCount }) => {
    const { store, storage } = await launchApp({}, { capacityBytes: sizeInMb * 1024 * 1024 });
    // Three bytes per character in UTF-8.
    const code = '語'.repeat(50_000);
    times(snippetCount, () => store.dispatch(saveSnippet({ title: 'Full', code })));
    const activity = createActivity(dayCount, eventCount / dayCount);
    store.dispatch(rewardsGranted({ activity, celebrations: [], now: store.getState().clock }));

    const state = (await restartApp(storage)).store.getState();
    expect(state.deviceStatus).toMatchObject({ corruptKeys: [], writeFailure: null });
    expect(Object.values(state.snippets).filter((snippet) => snippet.code === code).length).toBe(
      snippetCount,
    );
    expect(selectStats(state)).toMatchObject({ totalXp: eventCount, currentStreak: dayCount });
  },
);
