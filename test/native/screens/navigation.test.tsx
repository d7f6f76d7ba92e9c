import { screen } from '@testing-library/react-native';
import { Keyboard, Platform } from 'react-native';

import { getStepLabel } from '@/test/support/bundled-lessons';
import { MemoryStorage } from '@/test/support/memory-storage';
import { renderApp } from '@/test/support/render-app';

import { enterCode, fillField, openFirstExercise, openTab, pressButtons } from './learner-actions';
import { getAnnouncements, pressAndroidBack } from './system-events';

it('shows the streak, due cards and next lesson on Home', async () => {
  await renderApp({ completedLessonCount: 1 });
  expect(screen.getByLabelText('Streak 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Cards due: 3')).toBeOnTheScreen();
  expect(screen.getByText('Printing several things')).toBeOnTheScreen();
});

it('shows the unlock date of an achievement on Profile', async () => {
  await renderApp({ completedLessonCount: 1 });
  await openTab('Profile');
  await pressButtons('First lesson, unlocked');
  expect(screen.getByText('Unlocked on 10 Jan 2027')).toBeOnTheScreen();
});

describe('after an award on another tab', () => {
  beforeEach(async () => {
    await renderApp({ completedLessonCount: 1 });
    await openTab('Review');
    await pressButtons('Show answer', /^Good/);
  });

  it('does not render the hidden Home', () => {
    expect(screen.getByLabelText('Streak 1', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('updates Home when it regains focus', async () => {
    await openTab('Home');
    expect(screen.getByLabelText('Streak 2')).toBeOnTheScreen();
  });
});

describe('Search', () => {
  beforeEach(async () => {
    await renderApp();
    await pressButtons('Search');
  });

  it('announces the result count', async () => {
    await fillField('Search lessons', 'xylophone');
    expect(getAnnouncements()).toEqual(['0 results']);
  });

  it('dismisses the keyboard and opens the matching step', async () => {
    jest.spyOn(Keyboard, 'dismiss');
    await fillField('Search lessons', 'how print works');
    await pressButtons(/^How print works,/);
    expect(Keyboard.dismiss).toHaveBeenCalled();
    expect(screen.getByLabelText(getStepLabel('first-program/parts-of-print'))).toBeOnTheScreen();
  });
});

if (Platform.OS === 'android') {
  describe('the Back button', () => {
    it('closes the hint sheet first and the lesson second', async () => {
      await renderApp();
      await openFirstExercise();
      await pressButtons('Hint');
      await pressAndroidBack();
      expect(screen.queryByText('Hint 1 of 3')).not.toBeOnTheScreen();
      expect(screen.getByText('Your turn')).toBeOnTheScreen();
      await pressAndroidBack();
      expect(screen.getByLabelText('Home')).toBeSelected();
    });

    it('cancels a confirmation and leaves the sheet under it open', async () => {
      await renderApp();
      await openTab('Playground');
      await enterCode('print(1)');
      await pressButtons('Save snippet', 'Save', 'My snippets', 'Delete Untitled');
      await pressAndroidBack();
      expect(screen.queryByText('Delete this snippet?')).not.toBeOnTheScreen();
      expect(screen.getByLabelText(/^Open Untitled/)).toBeOnTheScreen();
    });

    it('returns to the previous onboarding slide', async () => {
      await renderApp({ storage: new MemoryStorage() });
      await pressButtons('Continue', 'Continue');
      await pressAndroidBack();
      expect(screen.getByLabelText('Page 2 of 3')).toBeOnTheScreen();
    });
  });
}
