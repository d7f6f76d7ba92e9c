import { fireEvent, screen } from '@testing-library/react-native';

import { TAB_ROLE } from '@/components/ui/tab-role';
import { encodeContent } from '@/test/support/encode-content';
import { performAction, renderApp } from '@/test/support/render-app';

import {
  enterCode,
  getEditor,
  openStep,
  openTab,
  pressButtons,
  pressByRole,
} from './learner-actions';

const FAULTY_CODE = 'items = [1, 2';
const FIXED_CODE = 'items = [1, 2]';
const ERROR = {
  typeName: 'SyntaxError',
  message: "'[' was never closed",
  line: 1,
  columnRange: [8, 9],
  functionName: null,
  variables: [],
};

let pythonRunner;
let filePicker;

beforeEach(async () => {
  ({ pythonRunner, filePicker } = await renderApp());
  pythonRunner.defaultScript = { status: 'error', error: ERROR };
  pythonRunner.validLines = [FIXED_CODE];
});

describe('in the Playground', () => {
  beforeEach(async () => {
    await openTab('Playground');
    await enterCode(FAULTY_CODE);
    await pressButtons('Run');
  });

  it('edits the code', async () => {
    await pressButtons('Fix it');
    expect(getEditor()).toHaveTextContent(FIXED_CODE);
  });

  it('restores the code on Undo', async () => {
    await pressButtons('Fix it', 'Undo the fix');
    expect(getEditor()).toHaveTextContent(FAULTY_CODE);
  });

  it('is withdrawn after an edit', async () => {
    await enterCode('x');
    expect(screen.queryByRole('button', { name: 'Fix it' })).toBeNull();
  });
});

describe('in a module', () => {
  beforeEach(async () => {
    const source = `${FAULTY_CODE}\r\n`;
    await openTab('Playground');
    filePicker.pickFile.mockResolvedValueOnce({ name: 'shop.py', ...encodeContent(source) });
    const module = { path: 'shop.py', source, mainLine: 1 };
    pythonRunner.defaultScript = { status: 'error', error: { ...ERROR, module } };
    await pressButtons('Add a file or arguments', /^Import a file/, 'Run');
  });

  it('edits the file and keeps its line endings', async () => {
    await pressButtons('Fix it', 'Run');
    expect(pythonRunner.calls.at(-1).options.inputFiles).toEqual({
      'shop.py': 'items = [1, 2]\r\n',
    });
  });

  it('opens the file after a run from the key bar of main.py', async () => {
    await pressByRole(TAB_ROLE, /^main\.py/);
    await performAction(() => fireEvent(getEditor(), 'focus'));
    await pressButtons('Run');
    expect(screen.getByLabelText('Code of shop.py')).toBeOnTheScreen();
  });

  it('edits the file while main.py is selected', async () => {
    await pressByRole(TAB_ROLE, /^main\.py/);
    await pressButtons('Fix it');
    expect(screen.getByLabelText('Code of shop.py')).toHaveTextContent(FIXED_CODE);
  });
});

it('edits an exercise after a failed Check', async () => {
  await openStep('first-program/finish-the-sign');
  await enterCode(FAULTY_CODE);
  await pressButtons(/^Check/, 'Fix it');
  expect(getEditor()).toHaveTextContent(FIXED_CODE);
});
