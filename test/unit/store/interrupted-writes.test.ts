/** @jest-environment ./test/support/time-zone-environment.js */
import isEqual from 'lodash/isEqual';
import uniq from 'lodash/uniq';

import { createDraft } from '@/domain/playground/drafts';
import { allDataDeleted, progressReset, snippetDeleted } from '@/store/events';
import { draftChanged } from '@/store/slices/drafts';
import { exerciseCodeEdited, hintRevealed } from '@/store/slices/progress';
import { settingsChanged } from '@/store/slices/settings';
import { answerStep, completeLesson, openStep } from '@/store/thunks/lessons';
import { gradeCard, undoGrade } from '@/store/thunks/review';
import { changeDailyGoal } from '@/store/thunks/rewards';
import { renameSnippet, saveSnippet } from '@/store/thunks/snippets';
import { curriculum } from '@/test/fixtures/curriculum';

import {
  advanceClock,
  getLearnerData,
  launchApp,
  listXpEvents,
  restartApp,
  setLocalTime,
  waitForWrites,
} from './store-driver';

const [lesson] = curriculum.lessons;
const [, quiz, exercise] = lesson.steps;
const PROGRAM = { title: 'Dice', code: 'print(6)' };
const MS_PER_DAY = 86_400_000;

const ACTIONS_BY_TIME = {
  '2027-01-30T09:00': {
    onboarding: settingsChanged({ onboarded: true, dailyGoalXp: 50 }),
    'opening a step': openStep('print/text'),
    'a wrong answer': answerStep(quiz, false),
    'a correct answer': answerStep(quiz, true),
    'typing in an exercise': exerciseCodeEdited({ stepId: exercise.id, code: 'print()' }),
    'a hint': hintRevealed({ stepId: exercise.id, hintCount: 1 }),
    'a passed exercise': answerStep(exercise, true),
    'lowering the goal': changeDailyGoal(10),
    'a lesson completion': completeLesson(lesson),
    'a review': gradeCard('print/first-card', 'good'),
    'an undo': undoGrade(),
  },
  '2027-01-31T23:59': {
    'a replayed quiz': answerStep(quiz, true),
    'a replayed exercise': answerStep(exercise, true),
    'a replay completion': completeLesson(lesson),
    'typing in the Playground': draftChanged({
      draftId: 'playground',
      draft: createDraft(PROGRAM),
    }),
    'saving a snippet': saveSnippet(PROGRAM, { snippetId: 'first', draftId: 'playground' }),
    'renaming a snippet': renameSnippet('first', 'Die'),
    'saving another snippet': saveSnippet(PROGRAM, { snippetId: 'second' }),
    'deleting a snippet': snippetDeleted({ snippetId: 'first' }),
  },
  '2027-02-01T09:00': {
    'a review that unlocks an achievement': gradeCard('print/first-card', 'again'),
    'an undo that empties a month': undoGrade(),
    'a review after an undo': gradeCard('print/first-card', 'easy'),
    'Reset progress': progressReset(),
    'an answer after the reset': answerStep(quiz, true),
    'Delete all data': allDataDeleted(),
  },
};

const HISTORY = Object.entries(ACTIONS_BY_TIME).flatMap(([localTime, actions]) =>
  Object.entries(actions).map(([name, action]) => ({ name, action, localTime })),
);
// A restart ends the review session, so an undo cannot be repeated. A repeated wrong answer is a
// second attempt.
const REPEATABLE_ENTRIES = HISTORY.filter(({ name }) => !/^(an undo|a wrong answer)/.test(name));

/** Runs HISTORY up to and including `lastEntry`, whose writes stop after `maxWriteCount` keys. */
async function runHistory(lastEntry, maxWriteCount = Infinity) {
  setLocalTime(HISTORY[0].localTime);
  const { store, storage } = await launchApp();
  for (const { localTime, action } of HISTORY.slice(0, HISTORY.indexOf(lastEntry))) {
    advanceClock(store, localTime);
    store.dispatch(action);
    await waitForWrites();
  }
  const previousWriteCount = storage.changedKeys.length;
  storage.remainingWriteCount = maxWriteCount;
  advanceClock(store, lastEntry.localTime);
  store.dispatch(lastEntry.action);
  await waitForWrites();
  return {
    store,
    storage,
    writeCount: storage.changedKeys.length - previousWriteCount,
  };
}

/** Interrupts each write of `entry` in turn, and calls `checkApp(reopenedApp, uninterruptedRun)`. */
async function interruptEachWrite(entry, checkApp, delayDays = 0) {
  const uninterruptedRun = await runHistory(entry);
  expect(uninterruptedRun.writeCount).toBeGreaterThan(0);
  for (let writeCount = 0; writeCount < uninterruptedRun.writeCount; writeCount += 1) {
    const { storage } = await runHistory(entry, writeCount);
    jest.setSystemTime(Date.now() + delayDays * MS_PER_DAY);
    await checkApp(await restartApp(storage), uninterruptedRun);
  }
}

function listEventIds(store) {
  return listXpEvents(store).map((event) => event.id);
}

it.each(HISTORY)('applies $name wholly or not at all', async (entry) => {
  const previousRun = await runHistory(entry, 0);
  await interruptEachWrite(entry, ({ storage }, uninterruptedRun) => {
    expect([
      previousRun.storage.getEntries(),
      uninterruptedRun.storage.getEntries(),
    ]).toContainEqual(storage.getEntries());
  });
});

it.each(REPEATABLE_ENTRIES)(
  'stores the uninterrupted result when $name is repeated',
  async (entry) => {
    await interruptEachWrite(entry, async ({ store, storage }, uninterruptedRun) => {
      store.dispatch(entry.action);
      expect(getLearnerData((await restartApp(storage)).store)).toEqual(
        getLearnerData(uninterruptedRun.store),
      );
    });
  },
);

describe.each([1, 31])('reopened %i days later', (delayDays) => {
  // Streak and goal achievements depend on the day of the repetition.
  function listAwards(store) {
    const events = listXpEvents(store).filter(({ source }) => source !== 'achievement');
    return events.map(({ id, amount }) => ({ id, amount }));
  }

  function listReviewCounts(store) {
    return Object.values(store.getState().cards).map((card) => card.reviewCount);
  }

  it.each(REPEATABLE_ENTRIES)('awards $name exactly once', async (entry) => {
    await interruptEachWrite(
      entry,
      ({ store }, { store: expectedStore }) => {
        // Once a grade is saved, grading that card on a later day is a new review.
        const isSavedReview =
          entry.name.startsWith('a review') &&
          isEqual(listReviewCounts(store), listReviewCounts(expectedStore));
        if (!isSavedReview) store.dispatch(entry.action);
        expect(listAwards(store)).toEqual(listAwards(expectedStore));
        expect(listEventIds(store)).toEqual(uniq(listEventIds(store)));
      },
      delayDays,
    );
  });
});
