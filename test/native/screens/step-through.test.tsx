import { fireEvent, screen, within } from '@testing-library/react-native';
import times from 'lodash/times';

import { performAction, renderApp } from '@/test/support/render-app';

import { enterCode, openTab, pressButtons } from './learner-actions';
import { getAnnouncements } from './system-events';

const MODULE_FRAME = { functionName: null, variables: [] };

let pythonRunner;

beforeEach(async () => {
  ({ pythonRunner } = await renderApp());
  await openTab('Playground');
  await enterCode('if ready\n    greet()');
});

function createTrace(...steps) {
  return {
    steps: steps.map((step) => ({
      event: 'line',
      line: 1,
      frames: [MODULE_FRAME],
      outputLength: 0,
      ...step,
    })),
    modules: [],
    isTruncated: steps.at(-1).event !== 'end',
  };
}

function recordRun(result) {
  pythonRunner.enqueueRuns(result);
  return pressButtons('Step');
}

it('lets a screen reader move the slider, and announces each step', async () => {
  await recordRun({ trace: createTrace({}, { event: 'end' }) });
  await performAction(() =>
    fireEvent(screen.getByLabelText('Position in the run'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    }),
  );
  expect(getAnnouncements()).toEqual(['Line 1 is about to run', 'The program has ended']);
});

it('shows the file of each step', async () => {
  const frames = [MODULE_FRAME, { ...MODULE_FRAME, modulePath: 'tax.py' }];
  const modules = [{ path: 'tax.py', source: 'RATE = 2' }];
  await recordRun({ trace: { ...createTrace({}, { frames }), modules } });
  expect(screen.queryByLabelText(/RATE = 2/)).toBeNull();
  await pressButtons('Next');
  expect(screen.getByLabelText(/RATE = 2/)).toBeOnTheScreen();
});

it('keeps an uncaught exception in view at the last step', async () => {
  const exceptionStep = { event: 'exception', line: 2, resultText: 'NameError' };
  await recordRun({ status: 'error', trace: createTrace({}, exceptionStep, { event: 'end' }) });
  await pressButtons('Next', 'Next');
  expect(screen.getByText('Line 2 raised NameError')).toBeOnTheScreen();
});

it('blames the time limit, not the recording, when the run timed out', async () => {
  await recordRun({ status: 'timeout', trace: createTrace({}) });
  expect(screen.getByText('Stopped: time limit')).toBeOnTheScreen();
  expect(screen.queryByText(/The program carried on/)).toBeNull();
});

it('says that a completed program outlasted its recording', async () => {
  await recordRun({ trace: createTrace({}, {}) });
  await pressButtons('Next');
  expect(screen.getByText(/^Only the first 2 steps could be recorded/)).toBeOnTheScreen();
});

it('shows a class body as a definition', async () => {
  const classFrame = { functionName: 'Dog', isClassBody: true, variables: [] };
  await recordRun({ trace: createTrace({ frames: [MODULE_FRAME, classFrame] }) });
  expect(screen.getByLabelText('Defining class Dog')).toBeOnTheScreen();
});

it('keeps the first of 12 printed lines', async () => {
  const stdout = times(12, (index) => `line ${index + 1}\n`).join('');
  await recordRun({ stdout, trace: createTrace({ outputLength: stdout.length }) });
  expect(screen.getByText('line 1')).toBeOnTheScreen();
});

it('restores a cleared console on Back', async () => {
  await recordRun({
    stdout: 'old\n\x1b[2Jnew\n',
    trace: createTrace({ outputLength: 4 }, { outputLength: 12 }),
  });
  const output = within(screen.getByLabelText('Output so far'));
  await pressButtons('Next');
  expect(output.queryByText(/old/)).toBeNull();
  await pressButtons('Back');
  expect(output.getByText('old')).toBeOnTheScreen();
});

it('records once Retry has started Python', async () => {
  pythonRunner.startResult = 'failed';
  await performAction(() => pythonRunner.setState('failed'));
  await recordRun({ trace: createTrace({}) });
  pythonRunner.startResult = 'ready';
  await pressButtons('Retry');
  expect(screen.getByText('Line 1 is about to run')).toBeOnTheScreen();
});

it('offers to record again after a crash', async () => {
  await recordRun({ status: 'crashed' });
  pythonRunner.enqueueRuns({ trace: createTrace({}) });
  await pressButtons('Record again');
  expect(screen.getByText('Line 1 is about to run')).toBeOnTheScreen();
});

it('names the line of a syntax error', async () => {
  await recordRun({
    status: 'error',
    traceback: "SyntaxError: expected ':'",
    error: {
      typeName: 'SyntaxError',
      message: "expected ':'",
      line: 1,
      columnRange: null,
      functionName: null,
      variables: [],
    },
    trace: createTrace({ event: 'end' }),
  });
  expect(screen.getByRole('heading', { name: 'Fix line 1 first' })).toBeOnTheScreen();
});

it('asks for code when no line ran', async () => {
  await recordRun({ trace: createTrace({ event: 'end' }) });
  expect(screen.getByText('Nothing to step through yet')).toBeOnTheScreen();
});
