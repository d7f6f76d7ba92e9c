/** @jest-environment ./test/support/time-zone-environment.js */
import { hasUnsavedChanges } from '@/domain/playground/drafts';
import { snippetDeleted } from '@/store/events';
import { selectSnippets } from '@/store/selectors';
import { draftChanged } from '@/store/slices/drafts';
import { renameSnippet, saveSnippet } from '@/store/thunks/snippets';

import { createTestStore, setLocalTime, setUpClock } from './store-driver';

setUpClock();

const PROGRAM = { title: '  ', code: 'print(1)', inputFiles: { 'a.txt': 'a' } };

let store;
let snippetId;
beforeEach(() => {
  store = createTestStore();
  store.dispatch(saveSnippet(PROGRAM, { draftId: 'playground' }));
  [snippetId] = Object.keys(store.getState().snippets);
  setLocalTime('2027-01-11T10:00');
});

it('saves a snippet with a UUID, its input files and "Untitled" for a blank title', () => {
  expect(store.getState().snippets[snippetId]).toEqual({
    id: expect.stringMatching(/^[\da-f-]{36}$/),
    title: 'Untitled',
    code: 'print(1)',
    files: [expect.objectContaining({ path: 'a.txt' })],
    createdAt: '2027-01-11T09:00:00.000Z',
    updatedAt: '2027-01-11T09:00:00.000Z',
  });
});

it('links the draft to the saved snippet', () => {
  expect(store.getState().drafts.playground).toMatchObject({
    snippetId,
    baselineCode: 'print(1)',
    files: [{ path: 'a.txt' }],
  });
});

it('keeps createdAt when a snippet is overwritten', () => {
  store.dispatch(saveSnippet({ title: 'Two', code: 'print(2)' }, { snippetId }));
  expect(selectSnippets(store.getState())).toMatchObject([
    {
      code: 'print(2)',
      createdAt: '2027-01-11T09:00:00.000Z',
      updatedAt: '2027-01-11T10:00:00.000Z',
    },
  ]);
});

it('lists the most recently updated snippet first', () => {
  store.dispatch(saveSnippet({ title: 'Newer', code: '' }));
  expect(selectSnippets(store.getState()).map(({ title }) => title)).toEqual(['Newer', 'Untitled']);
});

it('renames the snippet and its draft', () => {
  store.dispatch(renameSnippet(snippetId, ' Dice '));
  expect(store.getState()).toMatchObject({
    snippets: { [snippetId]: { title: 'Dice' } },
    drafts: { playground: { title: 'Dice' } },
  });
});

it('keeps the code of a deleted snippet in its draft, as unsaved', () => {
  store.dispatch(snippetDeleted({ snippetId }));
  expect(store.getState().snippets).toEqual({});
  expect(hasUnsavedChanges(store.getState().drafts.playground)).toBe(true);
});

describe('when another draft replaces the snippet', () => {
  const replaceSnippet = () =>
    store.dispatch(saveSnippet({ title: 'Two', code: 'print(2)' }, { snippetId, draftId: 'step' }));

  it('an unedited draft follows it', () => {
    replaceSnippet();
    expect(store.getState().drafts.playground).toEqual({
      title: 'Two',
      code: 'print(2)',
      baselineCode: 'print(2)',
      snippetId,
    });
  });

  it('an edited draft keeps its code, as unsaved', () => {
    const draft = { ...store.getState().drafts.playground, code: 'print(3)' };
    store.dispatch(draftChanged({ draftId: 'playground', draft }));
    replaceSnippet();
    expect(store.getState().drafts.playground).toMatchObject({
      title: 'Two',
      code: 'print(3)',
      baselineCode: 'print(2)',
    });
  });
});
