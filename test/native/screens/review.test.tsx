import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/support/render-app';

import { openTab, pressButtons } from './learner-actions';
import { changeAppState, getAnnouncements } from './system-events';

async function gradeCardsGood(cardCount) {
  for (let index = 0; index < cardCount; index += 1) await pressButtons('Show answer', /^Good/);
}

it('announces the revealed answer and the next interval', async () => {
  await renderApp({ completedLessonCount: 1 });
  await openTab('Review');
  await gradeCardsGood(1);
  expect(getAnnouncements()).toEqual(['Answer shown', 'Previous card returns in 6 days']);
});

it('returns from the summary to the last card on Undo', async () => {
  await renderApp({ completedLessonCount: 1 });
  await openTab('Review');
  await gradeCardsGood(3);
  expect(screen.getByText('Review complete!')).toBeOnTheScreen();
  await pressButtons('Undo');
  expect(screen.getByText('1 left')).toBeOnTheScreen();
});

it('reviews cards past the daily cap of 30 XP', async () => {
  await renderApp({ completedLessonCount: 11 });
  jest.setSystemTime(new Date(2027, 1, 1, 9, 0));
  await changeAppState('active');
  await openTab('Review');
  const dueCardCount = Number.parseInt(screen.getByText(/^\d+ left$/).props.children);
  expect(dueCardCount).toBeGreaterThan(30);
  await gradeCardsGood(dueCardCount);
  expect(screen.getByLabelText('+30 XP earned')).toBeOnTheScreen();
});
