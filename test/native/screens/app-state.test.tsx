import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/support/render-app';

import { enterCode, getEditor, openTab, pressButtons } from './learner-actions';
import { changeAppState } from './system-events';

describe('on foreground two days after a review', () => {
  beforeEach(async () => {
    await renderApp({ completedLessonCount: 1 });
    await openTab('Review');
    await pressButtons('Show answer', /^Again/);
    await openTab('Home');
    await changeAppState('background');
    // setSystemTime fires no timers, as in a suspended app.
    jest.setSystemTime(new Date(2027, 0, 13, 9, 0));
    await changeAppState('active');
  });

  it('ends the streak', () => {
    expect(screen.getByLabelText('Streak 0')).toBeOnTheScreen();
  });

  it('resets the daily goal', () => {
    expect(screen.getByLabelText('Daily goal: 0/20 XP')).toBeOnTheScreen();
  });

  it('counts the card that fell due again', () => {
    expect(screen.getByLabelText('Cards due: 3')).toBeOnTheScreen();
  });
});

it('flushes a pending write on background', async () => {
  const { storage } = await renderApp();
  await openTab('Playground');
  storage.shouldFailWrites = true;
  await enterCode('total = 1');
  storage.shouldFailWrites = false;
  await changeAppState('background');
  screen.unmount();
  await renderApp({ storage });
  await openTab('Playground');
  expect(getEditor()).toHaveTextContent('total = 1');
});
