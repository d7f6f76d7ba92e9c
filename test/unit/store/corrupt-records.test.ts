/** @jest-environment ./test/support/time-zone-environment.js */
import { hasUnsavedChanges } from '@/domain/playground/drafts';
import { progressReset } from '@/store/events';
import { selectStats, selectStreak } from '@/store/selectors';
import { settingsChanged } from '@/store/slices/settings';
import { openStep } from '@/store/thunks/lessons';
import { gradeCard } from '@/store/thunks/review';

import {
  earnXp,
  finishLesson,
  getLearnerData,
  getTotalXp,
  launchApp,
  restartApp,
  setLocalTime,
  setUpClock,
} from './store-driver';
import { entries, expectedData } from './stored-records';

setUpClock();

const DECEMBER_KEY = 'snakelet:v1:activity:2026-12:0';
const JANUARY_KEY = 'snakelet:v1:activity:2027-01:0';
const SNIPPET_KEY = 'snakelet:v1:snippets:7b0e3c1a-52d4-4f6b-9a38-0c5d1e2f4a67:0';

function launchWithUnreadableKey(key, storedEntries = entries) {
  return launchApp(storedEntries, { unreadableKeys: new Set([key]) });
}

it.each([
  ['truncated JSON', '{"title":"Di'],
  ['an empty value', ''],
  ['null', 'null'],
  ['a missing field', '{"title":"Dice"}'],
  [
    'a value above 2 MB',
    JSON.stringify({ ...JSON.parse(entries[SNIPPET_KEY]), code: 'x'.repeat(2_200_000) }),
  ],
])('reports %s and loads the other records', async (_name, value) => {
  const { store } = await launchApp({ ...entries, 'snakelet:v1:snippets:corrupt:0': value });
  expect(store.getState().deviceStatus.corruptKeys).toEqual(['snakelet:v1:snippets:corrupt:0']);
  expect(getLearnerData(store)).toMatchObject(expectedData);
  expect(store.getState().snippets).not.toHaveProperty('corrupt');
});

it.each([
  '{"2027-01-01":null}',
  '{"2027-01-01":{"isGoalMet":false,"events":[null]}}',
  '{"2027-01-01":{"isGoalMet":false,"events":[{"id":"a","amount":"1","source":"quiz","at":""}]}}',
  '{"2027-13-45":{"isGoalMet":false,"events":[]}}',
])('reports the activity record %s', async (value) => {
  const { store } = await launchApp({ ...entries, [JANUARY_KEY]: value });
  expect(store.getState().deviceStatus.corruptKeys).toEqual([JANUARY_KEY]);
});

describe('a month with one XP event that has no `at`', () => {
  const corruptValue = entries[JANUARY_KEY].replace(',"at":"2027-01-01T08:30:00.000Z"', '');
  const corruptEntries = { ...entries, [JANUARY_KEY]: corruptValue };

  it('loads its valid events', async () => {
    const { store } = await launchApp(corruptEntries);
    expect(store.getState().activity['2027-01']['2027-01-01'].events).toMatchObject([
      { id: 'review:print/second-card:0' },
      { id: 'step:variables/quiz:0' },
    ]);
  });

  it('is reported', async () => {
    const { store } = await launchApp(corruptEntries);
    expect(store.getState().deviceStatus.corruptKeys).toEqual([JANUARY_KEY]);
  });

  it('is preserved, and each event counts once, when the month gains XP', async () => {
    const { store, storage } = await launchApp(corruptEntries);
    earnXp(store, 5);
    expect(getTotalXp((await restartApp(storage)).store)).toBe(44);
    expect(storage.getEntries()[JANUARY_KEY]).toBe(corruptValue);
  });
});

describe('an unreadable month of XP', () => {
  it('changes no stored value at launch', async () => {
    const { storage } = await launchWithUnreadableKey(JANUARY_KEY);
    expect(storage.changedKeys).toEqual([]);
  });

  it('keeps the total XP and the longest streak, also after more XP and a restart', async () => {
    const { store, storage } = await launchApp({ ...entries, [JANUARY_KEY]: '{' });
    earnXp(store, 5);
    const state = (await restartApp(storage)).store.getState();
    expect(selectStats(state)).toMatchObject({ totalXp: 44, longestStreak: 2 });
  });

  it('keeps the current streak going', async () => {
    setLocalTime('2027-01-02T09:00');
    const { store } = await launchWithUnreadableKey(JANUARY_KEY);
    earnXp(store, 1);
    expect(selectStreak(store.getState())).toBe(3);
  });

  it('counts towards the next level', async () => {
    const { store } = await launchWithUnreadableKey(JANUARY_KEY);
    expect(earnXp(store, 61)).toContainEqual({ kind: 'level', level: 2 });
  });

  it('no longer counts after Reset progress', async () => {
    const { store } = await launchWithUnreadableKey(JANUARY_KEY);
    store.dispatch(progressReset());
    expect(getTotalXp(store)).toBe(0);
  });
});

it('does not award an achievement again when its XP event is corrupt', async () => {
  const { storage } = await launchApp(entries);
  const { store } = await launchApp({ ...storage.getEntries(), [DECEMBER_KEY]: '{' });
  earnXp(store, 1);
  expect(getTotalXp(store)).toBe(40);
});

it('awards the XP that the summary counts for a card whose record is unreadable', async () => {
  const { store } = await launchWithUnreadableKey('snakelet:v1:cards:print/first-card:0');
  store.dispatch(gradeCard('print/first-card', 'good'));
  expect(store.getState().reviewSession.results).toMatchObject([{ xp: 1 }]);
  expect(getTotalXp(store)).toBe(40);
});

describe('a completed lesson whose record is unreadable', () => {
  it('stays completed', async () => {
    const { store } = await launchWithUnreadableKey('snakelet:v1:progress:print:0');
    expect(store.getState().progress.print?.state).toBe('completed');
  });

  it('awards the XP that its summary counts', async () => {
    const { store } = await launchWithUnreadableKey('snakelet:v1:progress:print:0');
    expect(finishLesson(store, 'print').earnedXp).toBe(5);
    expect(getTotalXp(store)).toBe(44);
  });
});

it.each(Object.keys(entries))(
  'preserves a corrupt %s and still saves new progress',
  async (key) => {
    const { store, storage } = await launchApp({ ...entries, [key]: '{corrupt' });
    finishLesson(store, 'print');
    finishLesson(store, 'variables');
    store.dispatch(settingsChanged({ fontSize: 12 }));
    const restarted = await restartApp(storage);
    expect(restarted.storage.getEntries()[key]).toBe('{corrupt');
    expect(getLearnerData(restarted.store)).toEqual(getLearnerData(store));
  },
);

it('treats the draft of a corrupt snippet as unsaved', async () => {
  const { store } = await launchWithUnreadableKey(SNIPPET_KEY);
  expect(hasUnsavedChanges(store.getState().drafts.playground)).toBe(true);
});

it('fails to open, rather than start as a new learner, when no value is readable', async () => {
  await expect(
    launchApp(entries, { unreadableKeys: new Set(Object.keys(entries)) }),
  ).rejects.toThrow('None of the 12 stored values could be read');
});

it('removes corrupt progress, but not a corrupt snippet, on Reset progress', async () => {
  const { store, storage } = await launchApp({
    ...entries,
    [JANUARY_KEY]: '{',
    [SNIPPET_KEY]: '{',
  });
  store.dispatch(progressReset());
  const restarted = await restartApp(storage);
  expect(store.getState().deviceStatus.corruptKeys).toEqual([SNIPPET_KEY]);
  expect(restarted.store.getState().deviceStatus.corruptKeys).toEqual([SNIPPET_KEY]);
});

describe('a value that becomes readable again', () => {
  it('adds its XP to the XP earned meanwhile', async () => {
    const { store, storage } = await launchWithUnreadableKey(JANUARY_KEY);
    earnXp(store, 5);
    expect(getTotalXp((await restartApp(storage)).store)).toBe(44);
  });

  it('counts once an achievement that was awarded again meanwhile, in another month', async () => {
    const { store, storage } = await launchWithUnreadableKey('snakelet:v1:activity:2026-12:0');
    earnXp(store, 5);
    expect(getTotalXp((await restartApp(storage)).store)).toBe(44);
  });

  it('restores a completed lesson that was started again meanwhile', async () => {
    const { store, storage } = await launchWithUnreadableKey('snakelet:v1:progress:print:0');
    store.dispatch(openStep('print/text'));
    expect((await restartApp(storage)).store.getState().progress.print.state).toBe('completed');
  });

  it('restores the attempts of a lesson that was not opened meanwhile', async () => {
    const { storage } = await launchWithUnreadableKey('snakelet:v1:progress:variables:0');
    expect((await restartApp(storage)).store.getState().progress).toMatchObject(
      expectedData.progress,
    );
  });

  it('restores the schedule of a card that was created again meanwhile', async () => {
    const { storage } = await launchWithUnreadableKey('snakelet:v1:cards:print/first-card:0');
    expect((await restartApp(storage)).store.getState().cards).toMatchObject(expectedData.cards);
  });

  it('does not override a later change to an older generation', async () => {
    const key = 'snakelet:v1:settings:current:1';
    const { store, storage } = await launchWithUnreadableKey(key, {
      ...entries,
      [key]: entries['snakelet:v1:settings:current:0'],
    });
    store.dispatch(settingsChanged({ fontSize: 12 }));
    expect((await restartApp(storage)).store.getState().settings.fontSize).toBe(12);
  });
});

it('forgets the acknowledgement of a corrupt value that a reset removes', async () => {
  const { store } = await launchWithUnreadableKey(JANUARY_KEY);
  store.dispatch(settingsChanged({ acknowledgedDamagedKeys: [JANUARY_KEY, SNIPPET_KEY] }));
  store.dispatch(progressReset());
  expect(store.getState().settings.acknowledgedDamagedKeys).toEqual([SNIPPET_KEY]);
});
