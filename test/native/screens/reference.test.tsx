import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  createLearnerStorage,
  performAction,
  renderApp,
} from '@/test/support/render-app';

import {
  enterCode,
  fillField,
  getEditor,
  openFirstExercise,
  openTab,
  pressButtons,
} from './learner-actions';

async function openSplitEntry() {
  await pressButtons('Search');
  await fillField('Search lessons', 'str.split');
  await pressButtons(/^text\.split\(\),/);
}

it('opens the topics from Courses', async () => {
  await renderApp();
  await openTab('Courses');
  await pressButtons(/^Reference,/, /^Loops,/, /^break,/);
  expect(screen.getByText('Loops · keyword')).toBeOnTheScreen();
});

it('opens the topics from the empty state of Search', async () => {
  await renderApp();
  await pressButtons('Search', /^Browse the reference/);
  expect(screen.getByRole('button', { name: /^Strings,/ })).toBeOnTheScreen();
});

it('keeps the results mounted after a trailing space', async () => {
  await renderApp();
  await pressButtons('Search');
  await fillField('Search lessons', 'split');
  const row = screen.getByLabelText(/^text\.split\(\),/);
  await fillField('Search lessons', 'split ');
  expect(row).toBeOnTheScreen();
});

it('returns from a related entry to the first one', async () => {
  await renderApp();
  await openSplitEntry();
  await pressButtons('Related: glue.join()', 'Back');
  expect(screen.getByText('text.split(sep=None, maxsplit=-1)')).toBeOnTheScreen();
});

it('opens an entry from inline code in a lesson', async () => {
  await renderApp();
  await pressButtons('Start Python Basics', 'Continue');
  await performAction(() => fireEvent.press(screen.getAllByRole('link', { name: /print/ })[0]));
  expect(screen.getByText('Input and output · built-in')).toBeOnTheScreen();
});

it('keeps the "Try it" draft of an entry after a restart', async () => {
  const storage = await createLearnerStorage();
  await renderApp({ storage });
  await openSplitEntry();
  await pressButtons('Try it');
  await enterCode('print(42)');
  await advanceTime(5_000);
  screen.unmount();

  await renderApp({ storage });
  await openSplitEntry();
  await pressButtons('Try it');
  expect(getEditor()).toHaveTextContent('print(42)');
});

it('opens an entry from signature help and returns to the code of the exercise', async () => {
  await renderApp();
  await openFirstExercise();
  await enterCode('print(1, 2');
  await performAction(() => fireEvent(getEditor(), 'focus'));
  await pressButtons(/^Look up print\(/, 'Back');
  expect(getEditor()).toHaveTextContent('print(1, 2');
});
