/** @jest-environment ./test/support/time-zone-environment.js */
import { randomBytes } from 'node:crypto';

import range from 'lodash/range';

import { upsertFile } from '@/domain/files/program-files';
import { BLANK_PROGRAM, createDraft, hasUnsavedChanges } from '@/domain/playground/drafts';
import { allDataDeleted, progressReset, snippetDeleted } from '@/store/events';
import { openStore } from '@/store/persistence/open-store';
import { draftChanged } from '@/store/slices/drafts';
import { settingsChanged } from '@/store/slices/settings';
import { editDraft } from '@/store/thunks/drafts';
import { replaceSnippetProgram } from '@/store/thunks/exercises';
import { saveSnippet } from '@/store/thunks/snippets';
import { getFileStore, waitUntilStored } from '@/store/thunks/storage';
import { entries as format1Entries } from '@/test/fixtures/storage-format-1.json';

import {
  launchApp,
  restartApp,
  setUpClock,
  TEST_DEPENDENCIES,
  waitForWrites,
} from './store-driver';

setUpClock();

const MEGABYTE = 1024 * 1024;
const DRAFT_KEY = 'snakelet:v1:drafts:playground:0';
const BLANK_DRAFT = createDraft(BLANK_PROGRAM);

let store;
let storage;
beforeEach(async () => {
  ({ store, storage } = await launchApp({}, { capacityBytes: 512 * MEGABYTE }));
});

function createBytes(byteCount) {
  return { base64: randomBytes(byteCount).toString('base64') };
}

function editProgram(edit) {
  store.dispatch(editDraft('playground', BLANK_DRAFT, edit));
  return store.dispatch(waitUntilStored());
}

function setFile(path, content) {
  const file = store.dispatch(getFileStore()).createFile(path, content);
  return editProgram(({ files = [] }) => ({ files: upsertFile(files, file) }));
}

function saveDraft() {
  return store.dispatch(saveSnippet(store.getState().drafts.playground, { draftId: 'playground' }));
}

function openBlankDraft() {
  store.dispatch(draftChanged({ draftId: 'playground', draft: BLANK_DRAFT }));
}

async function readFiles({ files = [] }) {
  const fileStore = store.dispatch(getFileStore());
  const contents = {};
  for (const { path, content } of files) contents[path] = await fileStore.readContent(content);
  return contents;
}

async function restart(storageFaults = {}) {
  ({ store, storage } = await restartApp(storage, storageFaults));
  const { drafts, snippets } = store.getState();
  return { draft: drafts.playground, snippet: Object.values(snippets)[0] };
}

async function listChunkKeys() {
  await waitForWrites();
  return Object.keys(storage.getEntries()).filter((key) => key.startsWith('snakelet:v1:files:'));
}

it.each([
  ['5 MB of bytes', createBytes(5 * MEGABYTE)],
  ['text with a byte-order mark', '\uFEFFcafé 🐍\r\n'],
  ['an empty file', ''],
])('returns %s unchanged after a restart', async (_description, content) => {
  await setFile('data', content);
  expect(await readFiles((await restart()).draft)).toEqual({ data: content });
});

it('reads no chunk at launch', async () => {
  await setFile('a.txt', 'a');
  await restart({ unreadableKeys: new Set(await listChunkKeys()) });
  expect(store.getState().deviceStatus.corruptKeys).toEqual([]);
});

it('rejects the read of a file that lacks a chunk', async () => {
  await setFile('data', createBytes(MEGABYTE));
  await storage.multiRemove((await listChunkKeys()).slice(-1));
  await expect(readFiles((await restart()).draft)).rejects.toThrow('Missing file chunk');
});

it('writes only the draft for a keystroke in main.py', async () => {
  await setFile('data', createBytes(MEGABYTE));
  storage.changedKeys.length = 0;
  await editProgram(() => ({ code: 'p' }));
  expect(storage.changedKeys).toEqual([DRAFT_KEY]);
});

it('checks no file contents for a keystroke in main.py', async () => {
  await setFile('a.txt', 'a');
  const writeContents = jest.spyOn(store.dispatch(getFileStore()), 'writeContents');
  await editProgram(() => ({ code: 'p' }));
  expect(writeContents).not.toHaveBeenCalled();
});

describe.each(range(8))('a replacement that is interrupted after %i writes', (writeCount) => {
  const [oldContent, newContent] = [createBytes(MEGABYTE), createBytes(MEGABYTE)];
  let draft;
  beforeEach(async () => {
    await setFile('data', oldContent);
    storage.remainingWriteCount = writeCount;
    await setFile('data', newContent);
    ({ draft } = await restart());
  });

  it('leaves the old file until three chunks and the draft are written', async () => {
    expect(await readFiles(draft)).toEqual({ data: writeCount < 4 ? oldContent : newContent });
  });

  it('leaves no other chunk after the next launch', async () => {
    expect(await listChunkKeys()).toHaveLength(3);
  });
});

describe('a snippet saved from a draft', () => {
  let snippetId;
  beforeEach(async () => {
    await setFile('a.txt', 'saved');
    snippetId = saveDraft();
    await waitForWrites();
  });

  it('keeps its file through an action that precedes the loading of snippets', async () => {
    openBlankDraft();
    await waitForWrites();
    const openedStore = await openStore(storage, TEST_DEPENDENCIES);
    openedStore.store.dispatch(settingsChanged({ theme: 'dark' }));
    await waitForWrites();
    storage.changedKeys.length = 0;
    openedStore.finishLoading();
    expect(await listChunkKeys()).toHaveLength(1);
    expect(storage.changedKeys).toEqual(['snakelet:v1:settings:current:0']);
  });

  it('shares the stored content', async () => {
    expect(await listChunkKeys()).toHaveLength(1);
  });

  it('keeps its file when the draft replaces it', async () => {
    await setFile('a.txt', 'edited');
    expect(await readFiles((await restart()).snippet)).toEqual({ 'a.txt': 'saved' });
  });

  it('leaves its file to the draft when it is deleted', async () => {
    store.dispatch(snippetDeleted({ snippetId }));
    expect(await readFiles((await restart()).draft)).toEqual({ 'a.txt': 'saved' });
  });

  it('loses its chunks when it is deleted and no draft has them', async () => {
    openBlankDraft();
    store.dispatch(snippetDeleted({ snippetId }));
    expect(await listChunkKeys()).toEqual([]);
  });

  it('keeps its own file when a project replaces its code', async () => {
    const program = { title: 'Project', code: '', inputFiles: { 'a.txt': 'sample', 'b.txt': 'b' } };
    store.dispatch(replaceSnippetProgram(store.getState().snippets[snippetId], program));
    expect(await readFiles((await restart()).snippet)).toEqual({ 'a.txt': 'saved', 'b.txt': 'b' });
  });

  it('keeps its file through Reset progress', async () => {
    store.dispatch(progressReset());
    expect(await readFiles((await restart()).snippet)).toEqual({ 'a.txt': 'saved' });
  });

  it('is gone with its chunks after Delete all data', async () => {
    store.dispatch(allDataDeleted());
    await waitForWrites();
    expect(storage.getEntries()).toEqual({});
  });

  it('keeps a file that the draft drops while the snippet is unreadable', async () => {
    await restart({ unreadableKeys: new Set([`snakelet:v1:snippets:${snippetId}:0`]) });
    openBlankDraft();
    expect(await readFiles((await restart()).snippet)).toEqual({ 'a.txt': 'saved' });
  });

  describe('and replaced from a second draft', () => {
    function replaceSnippet(inputFiles, argumentText?) {
      const program = { title: 'Second', code: '', inputFiles, argumentText };
      store.dispatch(saveSnippet(program, { snippetId, draftId: 'step' }));
      return store.getState().drafts.playground;
    }

    it('gives its new files to a draft with unsaved code', async () => {
      await editProgram(() => ({ code: 'typed = 1' }));
      const draft = replaceSnippet({ 'a.txt': 'newer', 'b.txt': 'added' });
      expect(await readFiles(draft)).toEqual({ 'a.txt': 'newer', 'b.txt': 'added' });
    });

    it('gives its new arguments to a draft with unsaved code', async () => {
      await editProgram(() => ({ code: 'typed = 1' }));
      expect(replaceSnippet({}, '--top 3').argumentText).toBe('--top 3');
    });

    it('leaves the draft its unsaved file', async () => {
      await setFile('a.txt', 'typed');
      const draft = replaceSnippet({ 'a.txt': 'newer', 'b.txt': 'added' });
      expect(await readFiles(draft)).toEqual({ 'a.txt': 'typed', 'b.txt': 'added' });
    });

    it('leaves the draft its unsaved arguments', async () => {
      await editProgram(() => ({ argumentText: 'typed' }));
      expect(replaceSnippet({}, '--top 3').argumentText).toBe('typed');
    });
  });

  describe('and unreadable at one launch', () => {
    beforeEach(async () => {
      openBlankDraft();
      await restart({ unreadableKeys: new Set([`snakelet:v1:snippets:${snippetId}:0`]) });
    });

    it('has its file at the next', async () => {
      expect(await readFiles((await restart()).snippet)).toEqual({ 'a.txt': 'saved' });
    });

    it('loses its chunks with Delete all data', async () => {
      store.dispatch(allDataDeleted());
      expect(await listChunkKeys()).toEqual([]);
    });
  });
});

describe('a file that does not fit in storage', () => {
  const content = createBytes(MEGABYTE);
  let snippetId;
  let isStored;
  beforeEach(async () => {
    await setFile('old', createBytes(MEGABYTE));
    snippetId = saveDraft();
    openBlankDraft();
    await waitForWrites();
    storage.capacityBytes = 2 * MEGABYTE;
    isStored = await setFile('new', content);
  });

  it('is reported as not stored', () => {
    expect([isStored, store.getState().deviceStatus.writeFailure]).toEqual([false, 'storage_full']);
  });

  it('does not block other records', async () => {
    store.dispatch(settingsChanged({ fontSize: 12 }));
    await restart();
    expect(store.getState().settings.fontSize).toBe(12);
  });

  it('does not block a snippet that lacks it', async () => {
    const projectId = store.dispatch(saveSnippet({ title: 'Project', code: 'print(1)' }));
    await restart();
    expect(store.getState().snippets[projectId]).toMatchObject({ code: 'print(1)' });
  });

  it('leaves the stored value of a snippet that has it', async () => {
    store.dispatch(saveSnippet(store.getState().drafts.playground, { snippetId }));
    expect(Object.keys(await readFiles((await restart()).snippet))).toEqual(['old']);
  });

  it('is stored by the retry after a deletion frees space', async () => {
    store.dispatch(snippetDeleted({ snippetId }));
    await waitForWrites();
    await editProgram(() => ({}));
    expect(await readFiles((await restart()).draft)).toEqual({ new: content });
  });
});

describe('the inputFiles of format 1', () => {
  it.each(range(8))('become files, though the launch stops after %i writes', async (writeCount) => {
    ({ storage } = await launchApp(format1Entries, { remainingWriteCount: writeCount }));
    const { draft, snippet } = await restart();
    expect([await readFiles(draft), await readFiles(snippet)]).toEqual([
      { 'menu.txt': 'tea\n' },
      { 'menu.txt': 'tea\n' },
    ]);
  });

  it('leave the records', async () => {
    ({ storage } = await launchApp(format1Entries));
    expect(JSON.stringify(storage.getEntries())).not.toContain('inputFiles');
  });

  it('migrate only once', async () => {
    ({ storage } = await launchApp(format1Entries));
    await restart();
    expect(storage.changedKeys).toEqual([]);
  });

  it('do not count as unsaved changes', async () => {
    ({ store } = await launchApp(format1Entries));
    expect(hasUnsavedChanges(store.getState().drafts.playground)).toBe(false);
  });
});
