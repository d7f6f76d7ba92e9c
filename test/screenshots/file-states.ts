import { readFileSync } from 'node:fs';

import type { ScreenState } from './screen-state';

const ADD_BUTTON = 'Add a file or arguments';
const BANK_ROWS = `02.03.2026;Rail;84,50
09.03.2026;Café Roma;12,40
11.03.2026;Paper Co;6,20
20.03.2026;Hotel Nord;140,00
`;
const BANK_EXPORT = `date;payee;amount\n${BANK_ROWS.repeat(301)}`;
const MONEY_MODULE = 'def parse_cents(text):\n    return int(text.replace(",", ""))';
const WRITING_PROGRAM = 'open("totals.csv", "w").write("Rail;84")\nprint("Travel is over budget")';

const LONG_NAME = 'Quarterly expenses for the northern region (final) v2.csv';
const WIDE_TABLE = `date,description\n02.03.2026,"${'Rail, return to Edinburgh. '.repeat(9)}"`;

function createState(performActions, expectedText?): ScreenState {
  return {
    performActions: (app) => app.openTab('Playground').then(() => performActions(app)),
    expectedText,
  };
}

function importFile(name, content, ...buttonNames) {
  return (app) => app.importFile(name, content).then(() => app.press(...buttonNames));
}

/** Opens a stored file after a restart. `breakReads` runs in the page. */
function reopenFile(breakReads) {
  return async (app) => {
    await app.importFile('bank.csv', BANK_ROWS);
    await app.page.waitForFunction(() => JSON.stringify(localStorage).includes('bank.csv'));
    await app.restart();
    await app.page.evaluate(breakReads);
    await app.openTab('Playground');
    await app.openTab('bank.csv');
  };
}

function suspendChunkReads() {
  IDBObjectStore.prototype.get = () => ({});
}

function rejectChunkReads() {
  IDBObjectStore.prototype.get = (key) => {
    throw new Error(`Simulated read failure for key "${key}"`);
  };
}

export const FILE_STATES: Record<string, ScreenState> = {
  'files-add': createState((app) => app.press(ADD_BUTTON)),
  'files-too-large': createState(importFile('film.mov', Buffer.alloc(5_300_000)), /limit of 5 MB/),
  'files-name-missing': createState((app) => app.press(ADD_BUTTON, /^New module/, 'Create')),
  'files-table': createState(importFile('bank.csv', BANK_EXPORT), /^1,204 rows/),
  'files-text': createState(importFile('bank.csv', BANK_EXPORT, 'Show as text')),
  'files-not-utf8': createState(
    importFile('old.txt', Buffer.from(BANK_EXPORT, 'latin1')),
    /^Read-only/,
  ),
  'files-binary': createState(importFile('shop.db', Buffer.alloc(8_192)), /^This file isn’t text/),
  'files-picture': createState(
    (app) => app.importFile('screens.png', readFileSync('docs/images/screens.png')),
    /^\d+ KB$/,
  ),
  'files-options': createState(importFile('bank.csv', BANK_EXPORT, 'Options for bank.csv')),
  'files-duplicate': createState(async (app) => {
    await app.importFile('bank.csv', BANK_EXPORT);
    await app.importFile('bank.csv', BANK_ROWS);
  }, /^This program already has/),
  'files-keep': createState(async (app) => {
    await app.press(ADD_BUTTON, /^Arguments/);
    await app.page.getByRole('textbox', { name: 'Arguments' }).fill('bank.csv --month 3');
    await app.closeOverlay('Save');
    await app.runCode(WRITING_PROGRAM);
  }, 'Keep it for the next run'),
  'files-kept': createState(
    (app) => app.runCode(WRITING_PROGRAM).then(() => app.press('Keep totals.csv')),
    'Kept for the next run',
  ),
  'files-not-kept': createState(async (app) => {
    await app.runCode(WRITING_PROGRAM);
    await app.getButton('Keep totals.csv').waitFor();
    await app.runCode('print(open("totals.csv").read())');
  }, 'File was not kept'),
  'files-module-error': createState(async (app) => {
    await app.addModule('money', MONEY_MODULE);
    await app.runCode('import money\nmoney.parse_cents("free")');
    await app.openTab('money.py, has the error');
  }),
  'files-empty': createState(importFile('bank.csv', ''), '0 bytes'),
  'files-long-text': createState(importFile(LONG_NAME, WIDE_TABLE), /^1 row/),
  'files-long-name-delete': createState(
    importFile(LONG_NAME, WIDE_TABLE, /^Options for/, `Delete ${LONG_NAME}`),
    'Delete this file?',
  ),
  'files-importing': createState(async (app) => {
    const fileChooser = app.page.waitForEvent('filechooser');
    await app.press(ADD_BUTTON, /^Import a file/);
    await fileChooser;
  }),
  'files-opening': createState(reopenFile(suspendChunkReads)),
  'files-unreadable': createState(reopenFile(rejectChunkReads), /^This file can’t be read/),
  'files-picture-corrupt': createState(
    importFile('photo.png', Buffer.alloc(64)),
    /^This picture can’t be shown/,
  ),
  'files-storage-failure': createState(async (app) => {
    await app.setFault('storage');
    await app.importFile('bank.csv', BANK_EXPORT);
  }, /^Your latest changes couldn’t be saved/),
};
