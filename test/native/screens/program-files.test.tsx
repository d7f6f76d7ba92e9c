import { fireEvent, screen } from '@testing-library/react-native';

import { TAB_ROLE } from '@/components/ui/tab-role';
import { MAX_EDITABLE_FILE_BYTES } from '@/constants/limits';
import { CORNER_COMMANDS } from '@/test/support/drawing-fixtures';
import { encodeContent } from '@/test/support/encode-content';
import { performAction, renderApp } from '@/test/support/render-app';

import {
  fillField,
  getEditor,
  openSettings,
  openTab,
  pressButtons,
  pressByRole,
} from './learner-actions';

const ADD_BUTTON = 'Add a file or arguments';

let pythonRunner;
let filePicker;
let storage;

beforeEach(async () => {
  ({ pythonRunner, filePicker, storage } = await renderApp());
  await openTab('Playground');
});

function importFile(name, text, encoding) {
  filePicker.pickFile.mockResolvedValueOnce({ name, ...encodeContent(text, encoding) });
  return pressButtons(ADD_BUTTON, /^Import a file/);
}

function createOutputFile(path, text) {
  return { path, text, byteCount: text.length, ...encodeContent(text) };
}

function writeFileInRun(path, text, status = 'completed') {
  pythonRunner.enqueueRuns({ status, outputFiles: [createOutputFile(path, text)] });
  return pressButtons('Run');
}

async function getNextRunOptions() {
  await pressButtons('Run');
  return pythonRunner.calls.at(-1).options;
}

async function expectNextRunFiles(inputFiles) {
  expect((await getNextRunOptions()).inputFiles).toEqual(inputFiles);
}

it('offers no table for an empty file', async () => {
  await importFile('bank.csv', '');
  expect(screen.getByText('0 bytes')).toBeOnTheScreen();
  expect(screen.queryByText('Show as table')).not.toBeOnTheScreen();
});

it('runs with a module that was typed', async () => {
  await pressButtons(ADD_BUTTON, /^New module/);
  await fillField('Name', 'money');
  await pressButtons('Create');
  await fillField('Code of money.py', 'RATE = 2');
  await expectNextRunFiles({ 'money.py': 'RATE = 2' });
});

it('leaves text pasted into a data file as it is', async () => {
  await pressButtons(ADD_BUTTON, /^New text file/);
  await fillField('Name', 'notes.txt');
  await pressButtons('Create');
  await fillField('Text of notes.txt', '>>> “tea”\tjam');
  await expectNextRunFiles({ 'notes.txt': '>>> “tea”\tjam' });
});

it('passes the arguments to the run', async () => {
  await pressButtons(ADD_BUTTON, /^Arguments/);
  await fillField('Arguments', '--top 3 "my notes.txt"');
  await performAction(() => fireEvent(screen.getByLabelText('Arguments'), 'submitEditing'));
  expect((await getNextRunOptions()).commandLineArguments).toEqual(['--top', '3', 'my notes.txt']);
});

it('names the limit when the picked file is too large', async () => {
  filePicker.pickFile.mockResolvedValueOnce('too_large');
  await pressButtons(ADD_BUTTON, /^Import a file/);
  expect(screen.getByText('This file is over the limit of 5 MB a file.')).toBeOnTheScreen();
});

it('says why a Windows-1252 file is read-only', async () => {
  await importFile('notes.txt', 'café au lait', 'latin1');
  expect(screen.getByText(/^Read-only: it isn’t UTF-8/)).toBeOnTheScreen();
});

it('opens an unreadable file after Run in the key bar', async () => {
  // A file that is too large to edit is read from storage for each run.
  await importFile('log.txt', 'x'.repeat(MAX_EDITABLE_FILE_BYTES + 1));
  await pressByRole(TAB_ROLE, /^main\.py/);
  for (const key of await storage.getAllKeys()) storage.unreadableKeys.add(key);
  await performAction(() => fireEvent(getEditor(), 'focus'));
  await pressButtons('Run');
  expect(screen.getByText(/^This file can’t be read from storage/)).toBeOnTheScreen();
});

it('starts a saved snippet from an imported .py file', async () => {
  filePicker.pickFile.mockResolvedValueOnce({ name: 'tax.py', ...encodeContent('print(1)\r\n') });
  await pressButtons('My snippets', 'Import a .py file');
  expect(getEditor()).toHaveTextContent('print(1)');
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

it("removes the picker's copies with Delete all data", async () => {
  await openSettings();
  await pressButtons('Delete all data', 'Delete everything');
  expect(filePicker.removeCopies).toHaveBeenCalledTimes(1);
});

describe('an imported file', () => {
  const importedFiles = { 'notes.txt': encodeContent('mine') };
  beforeEach(() => importFile('notes.txt', 'mine'));

  it('can be renamed', async () => {
    await pressButtons('Options for notes.txt', 'Rename notes.txt');
    await fillField('Name', 'diary.txt');
    await pressButtons('Rename');
    await expectNextRunFiles({ 'diary.txt': encodeContent('mine') });
  });

  it('is deleted after a question that names it', async () => {
    await pressButtons('Options for notes.txt', 'Delete notes.txt');
    expect(screen.getByText('“notes.txt” will be removed from this program.')).toBeOnTheScreen();
    await pressButtons('Delete');
    await expectNextRunFiles({});
  });

  it('can stay beside an import of the same name', async () => {
    await importFile('notes.txt', 'newer');
    await pressButtons('Keep both');
    await expectNextRunFiles({ ...importedFiles, 'notes_2.txt': encodeContent('newer') });
  });

  it('is named in the question before another program opens', async () => {
    await pressButtons('My snippets', 'New program');
    expect(screen.getByText('Changed files: notes.txt')).toBeOnTheScreen();
  });

  it('is not replaced by a successful run', async () => {
    await writeFileInRun('notes.txt', 'overwritten');
    await expectNextRunFiles(importedFiles);
  });

  it('returns when Keep is undone, and still ignores runs', async () => {
    await writeFileInRun('notes.txt', 'overwritten');
    await pressButtons('Keep notes.txt', 'Undo keeping notes.txt');
    await writeFileInRun('notes.txt', 'overwritten');
    await expectNextRunFiles(importedFiles);
  });
});

it('says that the file which an earlier run wrote was not kept', async () => {
  const message = "[Errno 44] No such file or directory: 'log.txt'";
  const error = { typeName: 'FileNotFoundError', message, line: 1, variables: [] };
  await writeFileInRun('log.txt', 'first');
  pythonRunner.enqueueRuns({ status: 'error', error });
  await pressButtons('Run');
  expect(screen.getByText('File was not kept')).toBeOnTheScreen();
});

describe('a kept file', () => {
  const keptFiles = { 'log.txt': encodeContent('first') };
  beforeEach(async () => {
    await writeFileInRun('log.txt', 'first');
    await pressButtons('Keep log.txt');
  });

  it('follows a successful run', async () => {
    await writeFileInRun('log.txt', 'second');
    await expectNextRunFiles({ 'log.txt': encodeContent('second') });
  });

  it('returns with Undo after a successful run', async () => {
    await writeFileInRun('log.txt', 'second');
    await pressButtons('Undo keeping log.txt');
    await expectNextRunFiles(keptFiles);
  });

  it('shows its Undo after a run that also draws', async () => {
    pythonRunner.enqueueRuns((run) => {
      run.options.onEvent({ type: 'drawing', commands: CORNER_COMMANDS });
      return { outputFiles: [createOutputFile('log.txt', 'second')] };
    });
    await pressButtons('Run');
    expect(screen.getByLabelText('Undo keeping log.txt')).toBeOnTheScreen();
  });

  it.each(['error', 'stopped', 'timeout'])('ignores a run that ends with %s', async (status) => {
    await writeFileInRun('log.txt', 'partial', status);
    await expectNextRunFiles(keptFiles);
  });

  it('stops following runs once the learner types in it', async () => {
    const tab = screen.getByLabelText('log.txt');
    await performAction(() => fireEvent.press(tab));
    await fillField('Text of log.txt', 'typed');
    await writeFileInRun('log.txt', 'second');
    await expectNextRunFiles({ 'log.txt': 'typed' });
  });

  it('is not reported as updated while storage fails', async () => {
    storage.shouldFailWrites = true;
    await writeFileInRun('log.txt', 'second');
    expect(screen.getByText('Not saved yet')).toBeOnTheScreen();
  });
});
