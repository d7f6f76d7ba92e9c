import { fireEvent, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { NativeCodeInput } from '@/components/editor/native-code-input';
import { createAndroidUserAgent, IPHONE_USER_AGENT } from '@/test/fixtures/user-agents';
import { listStepsBefore, sumStepXp } from '@/test/support/bundled-lessons';
import { FakePythonRunner } from '@/test/support/fake-python-runner';
import { MemoryStorage } from '@/test/support/memory-storage';
import { createLearnerStorage, performAction, renderApp } from '@/test/support/render-app';

import { getEditor, openFirstExercise, openTab, pressButtons } from './learner-actions';
import { changeAppState, getAnnouncements } from './system-events';

jest.mock('expo-splash-screen');

function FailingCodeInput(props) {
  if (props.state.text === 'crash') throw new Error('Simulated render error');
  return <NativeCodeInput {...props} />;
}

describe('after a render error', () => {
  beforeEach(async () => {
    await renderApp({ CodeInput: FailingCodeInput });
    await openFirstExercise();
    await performAction(() => fireEvent.changeText(getEditor(), 'crash'));
    // React logs each error that a boundary catches.
    console.error.mockClear();
  });

  it('shows the error as selectable text on Details', async () => {
    await pressButtons('Details');
    expect(screen.getByText(/^Error: Simulated render error/)).toHaveProp('selectable', true);
  });

  it('recovers with the progress intact', async () => {
    await pressButtons('Try again');
    const xp = sumStepXp(listStepsBefore('first-program/say-hello'));
    expect(screen.getByLabelText(`Daily goal: ${xp}/20 XP`)).toBeOnTheScreen();
  });
});

describe('when Python cannot start', () => {
  async function openPlaygroundWithFailure(environment) {
    const pythonRunner = new FakePythonRunner();
    pythonRunner.startResult = 'failed';
    pythonRunner.failure = { reason: 'CompileError: invalid opcode', environment };
    await renderApp({ pythonRunner });
    await openTab('Playground');
  }

  it('says how to exempt the app from Lockdown Mode', async () => {
    await openPlaygroundWithFailure({ userAgent: IPHONE_USER_AGENT, hasWebAssembly: false });
    expect(screen.getByText(/^Lockdown Mode .* Configure Web Browsing/)).toBeOnTheScreen();
  });

  it('says where to update an old WebView', async () => {
    await openPlaygroundWithFailure({
      userAgent: createAndroidUserAgent(90),
      hasWebAssembly: true,
    });
    expect(screen.getByText(/^Android System WebView .* Play Store/)).toBeOnTheScreen();
  });

  it('shows only the specified message without evidence of a cause', async () => {
    await openPlaygroundWithFailure(null);
    expect(screen.getByText('Python could not start. Restart the app.')).toBeOnTheScreen();
    expect(screen.queryByText(/Lockdown|WebView|CompileError/)).not.toBeOnTheScreen();
  });

  it('shows the reason and the user agent on Details', async () => {
    await openPlaygroundWithFailure({ userAgent: 'Mozilla/5.0', hasWebAssembly: true });
    await pressButtons('Details');
    expect(screen.getByText(/^CompileError: invalid opcode Mozilla\/5\.0/)).toBeOnTheScreen();
  });
});

describe('when storage cannot be opened', () => {
  beforeEach(async () => {
    const storage = await createLearnerStorage(1);
    jest.spyOn(storage, 'getAllKeys').mockRejectedValueOnce(new Error('Database is locked'));
    await renderApp({ storage });
  });

  it('replaces the splash screen with a message', () => {
    expect(SplashScreen.hide).toHaveBeenCalled();
    expect(screen.getByText('Your data couldn’t be opened')).toBeOnTheScreen();
  });

  it('shows the error on Details', async () => {
    await pressButtons('Details');
    expect(screen.getByText(/^Error: Database is locked/)).toBeOnTheScreen();
  });

  it('loads the data on "Try again"', async () => {
    await pressButtons('Try again');
    expect(screen.getByLabelText('Streak 1')).toBeOnTheScreen();
  });
});

it('asks for an update and writes nothing when the data has a newer format', async () => {
  const storage = new MemoryStorage({ 'snakelet:v2:settings': '{}' });
  await renderApp({ storage });
  await changeAppState('background');
  expect(screen.getByText('Please update Snakelet')).toBeOnTheScreen();
  expect(storage.changedKeys).toEqual([]);
});

it('announces full storage, and clears the message once Retry succeeds', async () => {
  const { storage } = await renderApp();
  storage.capacityBytes = storage.usedBytes;
  await pressButtons('Start Python Basics');
  expect(getAnnouncements()).toContainEqual(expect.stringMatching(/^Storage is full/));
  storage.capacityBytes = Infinity;
  await pressButtons('Retry');
  expect(screen.queryByText(/^Storage is full/)).not.toBeOnTheScreen();
});
