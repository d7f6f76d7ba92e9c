import { screen } from '@testing-library/react-native';

import { createSampleLearner, replaceStoredLearner } from '@/dev/sample-learners';
import * as pathRows from '@/domain/lesson-path/path-rows';
import { createStepAttempt } from '@/domain/progress/lesson-progress';
import { markGoalMet, recordAward } from '@/domain/rewards/activity';
import { curriculum } from '@/services/curriculum';
import { createProgress } from '@/test/fixtures/learner-records';
import { MemoryStorage } from '@/test/support/memory-storage';
import { advanceTime, renderApp } from '@/test/support/render-app';

import { openTab, pressButtons } from './learner-actions';

async function renderLearner(fields) {
  const storage = new MemoryStorage();
  await replaceStoredLearner(storage, {
    ...createSampleLearner(0, new Date().toISOString()),
    ...fields,
  });
  await renderApp({ storage });
}

it('names the state of each lesson in a course', async () => {
  await renderApp({ completedLessonCount: 1 });
  await openTab('Courses');
  await pressButtons(/^Python Basics,.* \d% complete/);
  expect(screen.getByLabelText('Your first program, Completed')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Printing several things, Ready/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Numbers and arithmetic, Locked/)).toBeOnTheScreen();
});

it('names the completion of a module', async () => {
  await renderApp({ completedLessonCount: 1 });
  await pressButtons(/^Python Basics/);
  expect(
    screen.getByLabelText('Module 1, First programs, 1 of 5 lessons completed'),
  ).toBeOnTheScreen();
});

it('lists the rows once to open a course', async () => {
  const listPathRows = jest.spyOn(pathRows, 'listPathRows');
  await renderApp({ completedLessonCount: 1 });
  await pressButtons(/^Python Basics/);
  expect(listPathRows).toHaveBeenCalledTimes(1);
});

describe('the cursor after a completion', () => {
  function expectCursorAt(lessonId) {
    expect(screen.getByTestId(`lesson:${lessonId}`)).toContainElement(
      screen.getByTestId('path-cursor', { includeHiddenElements: true }),
    );
  }

  beforeEach(async () => {
    const { id, steps } = curriculum.lessons[0];
    const attempts = Object.fromEntries(
      steps.map((step) => [step.id, { ...createStepAttempt(), passed: true }]),
    );
    const progress = createProgress({ state: 'in_progress', currentStepId: steps.at(-1).id });
    await renderLearner({ progress: { [id]: { ...progress, attempts } } });
  });

  it.each([
    ['the course', [/^Python Basics/, /^Your first program, Step (\d) of \1/]],
    ['Home', ['Continue']],
  ])('moves on from a lesson that was opened from %s', async (_name, buttonNames) => {
    await pressButtons(...buttonNames, 'Finish', 'Continue');
    expectCursorAt('first-program');
    await advanceTime(1_000);
    expectCursorAt('printing-several-things');
  });

  it('ends its movement when the screen loses the focus', async () => {
    await pressButtons(/^Python Basics/, /^Your first program/, 'Finish', 'Continue');
    await pressButtons(/^Numbers and arithmetic, Locked/, 'Close preview');
    expectCursorAt('printing-several-things');
  });
});

it.each([10, 240])('shows a met goal as %i XP, without the goal of 20', async (amount) => {
  const activity = recordAward(
    {},
    { id: 'award', amount, source: 'quiz' },
    new Date().toISOString(),
  );
  await renderLearner({ activity: markGoalMet(activity, '2027-01-11') });
  expect(screen.getByLabelText(`Goal met: ${amount} XP`)).toHaveTextContent(`${amount} XP`);
});
