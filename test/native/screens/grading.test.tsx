import { fireEvent, screen, within } from '@testing-library/react-native';

import { joinSpanText } from '@/domain/inline-spans';
import { listSteps } from '@/test/support/bundled-lessons';
import { performAction, renderApp } from '@/test/support/render-app';

import { enterCode, getEditor, openStep, openTab, passStep, pressButtons } from './learner-actions';
import { getAnnouncements } from './system-events';

let pythonRunner;

describe('a pass that types out the expected output', () => {
  let step;

  beforeEach(async () => {
    ({ pythonRunner } = await renderApp({ completedLessonCount: 2 }));
    pythonRunner.analysesByCode = {
      'print(414)': { concepts: ['builtin:print'], literals: ['414'] },
      'print(23 * 18)': { concepts: ['syntax:arithmetic'], literals: ['23', '18'] },
    };
    step = await openStep('numbers-and-arithmetic/count-seats');
    await enterCode('print(414)');
    await passStep(step, pythonRunner);
  });

  it('earns the full XP and an invitation to try again', () => {
    expect(getAnnouncements()).toContainEqual(expect.stringMatching(/^Passed! 10 XP\. \w/));
    expect(screen.getByRole('button', { name: 'Have a go' })).toBeOnTheScreen();
  });

  it('is acknowledged when a second pass computes it', async () => {
    await enterCode('print(23 * 18)');
    await passStep(step, pythonRunner);
    expect(screen.getByText(/^That’s the way/)).toBeOnTheScreen();
    expect(screen.queryByText('Have a go')).not.toBeOnTheScreen();
  });
});

describe('a whole program that meets its first requirement', () => {
  const step = listSteps('basics-program').at(-1);
  const [first, second] = step.requirements.map(({ description }) => joinSpanText(description));

  beforeEach(async () => {
    ({ pythonRunner } = await renderApp({ completedLessonCount: 30 }));
    await openStep(step.id);
    await enterCode('mine = 1');
    for (const { requirementId, expectedStdout } of step.tests) {
      const isMet = requirementId === step.requirements[0].id;
      pythonRunner.enqueueRuns({ stdout: isMet ? expectedStdout : '' });
    }
    await pressButtons('Check');
  });

  it('opens the cases of the second', () => {
    expect(screen.getByLabelText(`${first} passed`)).toBeCollapsed();
    expect(screen.getByLabelText(`${second} failed`)).toBeExpanded();
  });

  it('keeps the first ticked after a Run', async () => {
    await pressButtons('Run');
    expect(screen.getByLabelText(`${first} Met`)).toBeOnTheScreen();
  });

  it('shows only the second above the keyboard', async () => {
    await performAction(() => fireEvent(getEditor(), 'focus'));
    expect(within(screen.getByLabelText('Task')).getByRole('listitem')).toHaveAccessibleName(
      `${second} Not met yet`,
    );
  });

  it('is one snippet after it is saved and passes again', async () => {
    await passStep(step, pythonRunner);
    await pressButtons('Save to My snippets');
    await enterCode('mine = 2');
    await passStep(step, pythonRunner);
    await pressButtons('Close lesson', 'Back');
    await openTab('Playground');
    await pressButtons('My snippets');
    expect(screen.getAllByLabelText(new RegExp(`^Open ${step.snippetTitle}`))).toHaveLength(1);
  });
});
