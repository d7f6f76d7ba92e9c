import { screen, within } from '@testing-library/react-native';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { StatusBar } from 'react-native';

import { renderApp } from '@/test/support/render-app';

import {
  getEditor,
  openFirstQuiz,
  openSettings,
  openStep,
  openTab,
  pressButtons,
  pressByRole,
} from './learner-actions';

jest.mock('expo-system-ui');

it('applies the dark theme to the status bar, the root view and system controls', async () => {
  const { setNativeTheme } = await renderApp();
  await openSettings();
  await pressByRole('radio', 'Dark');
  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith('#0B1430');
  expect(setNativeTheme).toHaveBeenLastCalledWith('dark');
});

it('applies the code size, times the system font scale of 2, to the native input', async () => {
  await renderApp();
  await openSettings();
  await pressButtons('Larger code', 'Back');
  await openTab('Playground');
  expect(getEditor()).toHaveStyle({ fontSize: 32 });
});

describe('a larger code size', () => {
  beforeEach(async () => {
    await renderApp();
    await openSettings();
    await pressButtons('Larger code', 'Back');
    await openTab('Home');
  });

  it('applies to the choices of a quiz', async () => {
    await openFirstQuiz();
    expect(screen.getByText('Good morning')).toHaveStyle({ fontSize: 16 });
  });

  it('applies to the lines of a puzzle', async () => {
    await openStep('first-program/finish-the-sign');
    await pressButtons(/^Hint/, /^Next hint/, /^Next hint/, 'Order the lines');
    const line = within(screen.getByLabelText(/^Add line: .*lunch/));
    expect(line.getByText(/^print.*lunch/)).toHaveStyle({ fontSize: 14 });
  });
});

it('states that removing the app removes the data', async () => {
  await renderApp();
  await openSettings();
  expect(screen.getByText(/removing the app removes your data/)).toBeOnTheScreen();
});

it('lists the open-source licences', async () => {
  await renderApp();
  await openSettings();
  await pressButtons('Open-source licences');
  expect(screen.getAllByLabelText(/ MIT$/)[0]).toBeOnTheScreen();
});

it('opens the full privacy statement', async () => {
  await renderApp();
  await openSettings();
  await pressButtons('Privacy');
  expect(screen.getByRole('heading', { name: 'Deleting your data' })).toBeOnTheScreen();
});

describe.each([
  { title: 'Reset progress', confirmLabel: 'Reset', successText: 'Your progress has been reset.' },
  { title: 'Delete all data', confirmLabel: 'Delete everything', successText: 'Continue' },
])('"$title" while storage fails', ({ title, confirmLabel, successText }) => {
  let storage;
  beforeEach(async () => {
    ({ storage } = await renderApp({ completedLessonCount: 1 }));
    await openSettings();
    storage.shouldFailWrites = true;
    await pressButtons(title, confirmLabel);
  });

  it('says that the data is still on the phone', () => {
    expect(screen.getByText(/^Your data couldn’t be removed/)).toBeOnTheScreen();
  });

  it('shows its result only once Retry has stored it', async () => {
    expect(screen.queryByText(successText)).not.toBeOnTheScreen();
    storage.shouldFailWrites = false;
    await pressButtons('Retry');
    expect(screen.getByText(successText)).toBeOnTheScreen();
  });
});
