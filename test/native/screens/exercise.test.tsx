import { fireEvent, screen } from '@testing-library/react-native';

import { curriculum } from '@/services/curriculum';
import { performAction, renderApp } from '@/test/support/render-app';

import {
  enqueuePassingRuns,
  enterCode,
  getEditor,
  openFirstExercise,
  openStep,
  openTab,
  passStep,
  pressButtons,
  pressByRole,
} from './learner-actions';
import { getAnnouncements } from './system-events';

const ALL_HINT_BUTTONS = ['Hint', /^Next hint/, /^Next hint/];

let services;

async function passExercise(step, code) {
  await enterCode(code);
  await passStep(step, services.pythonRunner);
}

function getResultAnnouncements() {
  return getAnnouncements().filter((text) => /tests? passed$/.test(text));
}

it('announces only the real results of an exercise that was rendered as the next step', async () => {
  services = await renderApp();
  await openFirstExercise();
  services.pythonRunner.enqueueRuns({ stdout: 'Hello Python' });
  await pressButtons('Check');
  expect(getResultAnnouncements()).toEqual(['1 of 1 test passed']);
});

describe('an exercise with typed code', () => {
  let step;

  beforeEach(async () => {
    services = await renderApp();
    step = await openStep('first-program/finish-the-sign');
    await enterCode('mine = 1');
  });

  it('shows the price of the first hint', () => {
    expect(screen.getByLabelText('The first hint costs 2 XP')).toBeOnTheScreen();
  });

  it('shows no results before a Check', () => {
    expect(screen.queryByLabelText('Test results')).not.toBeOnTheScreen();
  });

  it('announces no results before a Check', () => {
    expect(getResultAnnouncements()).toEqual([]);
  });

  it('neither shows nor announces results after Run has discarded them', async () => {
    await passExercise(step, 'mine = 2');
    await pressButtons('Run');
    expect(screen.queryByLabelText('Test results')).not.toBeOnTheScreen();
    expect(getResultAnnouncements()).toEqual(['1 of 1 test passed']);
  });

  it('marks the results as out of date after an edit', async () => {
    await passExercise(step, 'mine = 2');
    await enterCode('x');
    expect(screen.getByText(/^Out of date/)).toBeOnTheScreen();
    expect(screen.getByText('Passed earlier')).toBeOnTheScreen();
  });

  it('announces a repeated result that arrives before the blur event', async () => {
    await pressButtons('Check');
    await performAction(() => fireEvent(getEditor(), 'focus'));
    await performAction(() => fireEvent.changeText(getEditor(), 'mine = 2'));
    await pressButtons('Check');
    await performAction(() => fireEvent(getEditor(), 'blur'));
    expect(getAnnouncements().filter((text) => text === '0 of 1 test passed')).toHaveLength(2);
  });

  it('announces the result of unchanged code that is checked from the key bar', async () => {
    await pressButtons('Check');
    await performAction(() => fireEvent(getEditor(), 'focus'));
    await pressButtons('Check');
    expect(getAnnouncements().filter((text) => text === '0 of 1 test passed')).toHaveLength(2);
  });

  it('restores the last code that passed', async () => {
    await passExercise(step, 'mine = 2');
    await enterCode('x');
    await pressButtons('Restore passing code');
    expect(getEditor()).toHaveTextContent('mine = 2');
  });

  it('offers Undo after "Use this solution"', async () => {
    await pressButtons(...ALL_HINT_BUTTONS, 'Show solution', 'Use this solution', 'Undo');
    expect(getEditor()).toHaveTextContent('mine = 1');
  });

  describe('and an ordered line puzzle', () => {
    beforeEach(async () => {
      await pressButtons(...ALL_HINT_BUTTONS, 'Order the lines');
      await pressButtons(/^Add line: .*Thanks/, /^Add line: .*lunch/, /^Add line: .*two/);
    });

    it('keeps the code when the order fails', async () => {
      await pressButtons('Check this order', 'Close');
      expect(getEditor()).toHaveTextContent('mine = 1');
    });

    it('keeps the board when the order fails and the sheet is reopened', async () => {
      await pressButtons('Check this order', 'Close', 'Hint', 'Order the lines');
      expect(screen.getAllByLabelText(/^Remove line/)).toHaveLength(3);
    });

    it('offers Undo when the order passes', async () => {
      enqueuePassingRuns(services.pythonRunner, step);
      await pressButtons('Check this order', 'Undo');
      expect(getEditor()).toHaveTextContent('mine = 1');
    });
  });
});

it('shows the cases after a timeout as not run', async () => {
  services = await renderApp({ completedLessonCount: 20 });
  await openStep('powers-and-precedence/oven-temperature');
  services.pythonRunner.enqueueRuns({ status: 'timeout' });
  await pressButtons('Check');
  expect(screen.getByText('0 passed, 1 failed, 2 not run')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/, not run$/)).toHaveLength(2);
});

async function openSecondProjectExercise(firstCode) {
  services = await renderApp();
  await passExercise(await openStep('guessing-game-one-guess/compare-guess'), firstCode);
  await pressButtons('Close lesson', 'Back');
  await openStep('guessing-game-one-guess/parse-guess');
}

it('names a trial call from an earlier exercise when a Check fails', async () => {
  await openSecondProjectExercise('mine = 1\nprint(mine)');
  await pressButtons('Check');
  expect(screen.getByText(/^Line 2 is left from an earlier exercise/)).toBeOnTheScreen();
});

describe('the second exercise of a project', () => {
  beforeEach(() => openSecondProjectExercise('mine = 1'));

  it('starts from the code that passed the first', () => {
    expect(getEditor()).toHaveTextContent(/^mine = 1\s+def parse_guess/);
  });

  it('switches to the reference version', async () => {
    await pressByRole('radio', 'Reference');
    expect(getEditor()).toHaveTextContent(/def compare_guess/);
  });

  it('offers the reference when the solution fails', async () => {
    await pressButtons(...ALL_HINT_BUTTONS, 'Show solution', 'Use this solution');
    await pressButtons('Try the reference');
    expect(getEditor()).toHaveTextContent(/def compare_guess[^]*if 1 <= guess <= highest/);
  });

  it('offers the reference when the correct order of the line puzzle fails', async () => {
    await pressButtons(...ALL_HINT_BUTTONS, 'Order the lines');
    await pressButtons(/^Add line: .*if 1/, /^Add line: .*return guess/, /^Add line: .*None/);
    await pressButtons('Check this order');
    expect(screen.getByText('Try the reference')).toBeOnTheScreen();
  });

  it('keeps the edits of both versions', async () => {
    await enterCode('own = 2');
    await pressByRole('radio', 'Reference');
    await enterCode('reference = 3');
    await pressByRole('radio', 'My program');
    expect(getEditor()).toHaveTextContent('own = 2');
    await pressByRole('radio', 'Reference');
    expect(getEditor()).toHaveTextContent('reference = 3');
  });
});

describe('the last exercise of a project', () => {
  let step;

  beforeEach(async () => {
    services = await renderApp({ completedLessonCount: curriculum.lessons.length });
    step = await openStep('guessing-game-rounds/whole-game');
    await passExercise(step, 'first = 1');
  });

  it('has one snippet after it is saved and passes again', async () => {
    await pressButtons('Save to My snippets');
    await passExercise(step, 'second = 2');
    expect(screen.getByText('Saved to My snippets')).toBeOnTheScreen();
    await pressButtons('Close lesson', 'Back');
    await openTab('Playground');
    await pressButtons('My snippets');
    expect(screen.getAllByLabelText(/^Open Guessing game/)).toHaveLength(1);
  });

  it('does not say "Saved" while storage fails', async () => {
    services.storage.shouldFailWrites = true;
    await pressButtons('Save to My snippets');
    expect(screen.queryByText('Saved to My snippets')).not.toBeOnTheScreen();
  });
});

it('steps through a failed hidden case with its input, and without its expected output', async () => {
  services = await renderApp({ completedLessonCount: 20 });
  await openStep('asking-with-input/destination');
  services.pythonRunner.enqueueRuns({ stdout: 'Ticket to Bath' }, { stdout: 'Ticket to Glasgow' });
  await pressButtons('Check', 'Step through this test');
  expect(services.pythonRunner.calls.at(-1)).toMatchObject({
    stdin: ['St Albans'],
    options: { isInteractive: false, shouldTrace: true },
  });
  expect(screen.queryByText(/Ticket to St Albans/, { includeHiddenElements: true })).toBeNull();
});
