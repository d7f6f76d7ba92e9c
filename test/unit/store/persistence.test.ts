/** @jest-environment ./test/support/time-zone-environment.js */
import { createDraft } from '@/domain/playground/drafts';
import { allDataDeleted, progressReset, snippetDeleted } from '@/store/events';
import { loadRecords } from '@/store/persistence/load-records';
import { RecordWriter } from '@/store/persistence/record-writer';
import { draftChanged } from '@/store/slices/drafts';
import { exerciseCodeEdited, hintRevealed } from '@/store/slices/progress';
import { answerStep } from '@/store/thunks/lessons';
import { MemoryStorage } from '@/test/support/memory-storage';

import {
  earnXp,
  getTotalXp,
  launchApp,
  restartApp,
  setUpClock,
  waitForWrites,
} from './store-driver';
import { entries } from './stored-records';

setUpClock();

function typeCode(store, code) {
  const draft = { ...createDraft({ title: 'Untitled', code: '' }), code };
  store.dispatch(draftChanged({ draftId: 'playground', draft }));
}

it('starts a fresh install with the default settings and writes nothing', async () => {
  const { store, storage } = await launchApp();
  expect(store.getState().settings).toMatchObject({
    theme: 'system',
    dailyGoalXp: 20,
    reminderOn: false,
    onboarded: false,
  });
  expect(storage.changedKeys).toEqual([]);
});

it('writes nothing at a launch that changes no record', async () => {
  const { storage } = await restartApp((await launchApp(entries)).storage);
  expect(storage.changedKeys).toEqual([]);
});

it('keeps the current step, attempts, hints and exercise code across a restart', async () => {
  const { store, storage } = await launchApp();
  const stepId = 'print/exercise';
  store.dispatch(exerciseCodeEdited({ stepId, code: 'print(' }));
  store.dispatch(answerStep({ id: stepId, kind: 'exercise' }, false));
  store.dispatch(hintRevealed({ stepId, hintCount: 2 }));
  const restarted = await restartApp(storage);
  expect(restarted.store.getState().progress.print).toMatchObject({
    currentStepId: stepId,
    attempts: { [stepId]: { attempts: 1, hintsUsed: 2, passed: false, code: 'print(' } },
  });
});

it('writes only the records that changed, inside a journal', async () => {
  const { store, storage } = await launchApp(entries);
  earnXp(store, 1);
  await waitForWrites();
  expect(storage.changedKeys).toEqual([
    'snakelet:v1:removal-journal',
    'snakelet:v1:activity:2027-01:0',
    'snakelet:v1:stats:current:0',
    'snakelet:v1:removal-journal',
  ]);
});

it('does not compare the records of an unchanged collection', async () => {
  const storage = new MemoryStorage(entries);
  const { records } = await loadRecords(storage);
  const listCardIds = jest.fn(Reflect.ownKeys);
  records.collections.cards = new Proxy(records.collections.cards, { ownKeys: listCardIds });
  await new RecordWriter(storage, records).write({ ...records.collections, drafts: {} });
  expect(listCardIds).not.toHaveBeenCalled();
});

it('combines the edits made during a write into one further write', async () => {
  const { store, storage } = await launchApp();
  typeCode(store, 'a');
  await Promise.resolve();
  typeCode(store, 'ab');
  typeCode(store, 'abc');
  const restarted = await restartApp(storage);
  expect(storage.changedKeys).toHaveLength(2);
  expect(restarted.store.getState().drafts.playground.code).toBe('abc');
});

it('keeps a deleted snippet deleted across a restart', async () => {
  const { store, storage } = await launchApp(entries);
  store.dispatch(snippetDeleted({ snippetId: Object.keys(store.getState().snippets)[0] }));
  expect((await restartApp(storage)).store.getState().snippets).toEqual({});
});

it('removes the records of a lesson that left the content, and keeps the XP', async () => {
  const orphanKey = 'snakelet:v1:progress:removed-lesson:0';
  const { store, storage } = await launchApp({
    ...entries,
    [orphanKey]: entries['snakelet:v1:progress:print:0'],
  });
  expect(storage.getEntries()).toEqual(entries);
  expect(getTotalXp(store)).toBe(39);
});

it('keeps only snippets, drafts and settings after Reset progress', async () => {
  const { store, storage } = await launchApp(entries);
  store.dispatch(progressReset());
  await waitForWrites();
  expect(await storage.getAllKeys()).toEqual([
    'snakelet:v1:snippets:7b0e3c1a-52d4-4f6b-9a38-0c5d1e2f4a67:0',
    'snakelet:v1:drafts:playground:0',
    'snakelet:v1:drafts:print/text:0',
    'snakelet:v1:settings:current:0',
  ]);
});

it('leaves storage empty and returns to onboarding after Delete all data', async () => {
  const { store, storage } = await launchApp({
    ...entries,
    'snakelet:v1:snippets:corrupt:0': '{',
    'snakelet:v1:settings:current:1': entries['snakelet:v1:settings:current:0'],
  });
  store.dispatch(allDataDeleted());
  await waitForWrites();
  expect(storage.getEntries()).toEqual({});
  expect(store.getState().settings.onboarded).toBe(false);
});
