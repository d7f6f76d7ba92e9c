import { fireEvent, screen, within } from '@testing-library/react-native';
import escapeRegExp from 'lodash/escapeRegExp';

import { TAB_ROLE } from '@/components/ui/tab-role';
import { getStep, listAnswerTaps, listStepsBefore } from '@/test/support/bundled-lessons';
import { performAction } from '@/test/support/render-app';

export async function pressByRole(role, name) {
  const element = screen.getByRole(role, { name });
  await performAction(() => fireEvent.press(element));
}

export async function pressButtons(...names) {
  for (const name of names) await pressByRole('button', name);
}

export async function openTab(name) {
  // The tab bar follows the screens, which can have tab lists of their own.
  const tabBar = screen.UNSAFE_getAllByProps({ role: 'tablist' }).at(-1);
  const tab = within(tabBar).getByRole(TAB_ROLE, { name });
  await performAction(() => fireEvent.press(tab));
}

export async function openSettings() {
  await openTab('Profile');
  await pressButtons('Settings');
}

export async function fillField(label, text) {
  const field = screen.getByLabelText(label);
  await performAction(() => fireEvent.changeText(field, text));
}

export function getEditor() {
  return screen.getByLabelText(/^(Code editor|Your code)$/);
}

export async function enterCode(code) {
  await performAction(() => fireEvent(getEditor(), 'focus'));
  await performAction(() => fireEvent.changeText(getEditor(), code));
  await performAction(() => fireEvent(getEditor(), 'blur'));
}

export async function answerQuiz(choiceText) {
  await pressByRole('radio', choiceText);
  await pressButtons('Check');
}

async function answerQuizCorrectly(quiz) {
  for (const { group, role, name, index = 0 } of listAnswerTaps(quiz)) {
    const scope = group ? within(screen.getByLabelText(group)) : screen;
    const control = scope.getAllByRole(role, { name })[index];
    await performAction(() => fireEvent.press(control));
  }
}

export function enqueuePassingRuns(pythonRunner, step) {
  pythonRunner.enqueueRuns(...step.tests.map((test) => ({ stdout: test.expectedStdout })));
}

/** Only an exercise needs `pythonRunner`. */
export async function passStep(step, pythonRunner) {
  if (step.kind === 'quiz') await answerQuizCorrectly(step);
  if (step.kind !== 'exercise') return;
  enqueuePassingRuns(pythonRunner, step);
  await pressButtons(/^Check/);
}

export async function completeSteps(steps, pythonRunner) {
  for (const step of steps) {
    await passStep(step, pythonRunner);
    await pressButtons(/^(Continue|Finish)$/);
  }
}

/** Opens a step whose title is unique through Search, and returns the step. */
export async function openStep(stepId) {
  const step = getStep(stepId);
  await pressButtons('Search');
  await fillField('Search lessons', step.title);
  await pressButtons(new RegExp(`^${escapeRegExp(step.title)},`));
  return step;
}

/** From Home. The correct choice is "Good morning". */
export async function openFirstQuiz() {
  await pressButtons('Start Python Basics');
  await completeSteps(listStepsBefore('first-program/predict-greeting'));
}

/** From Home, passing the quizzes on the way. The expected output is "Hello Python". */
export async function openFirstExercise() {
  await pressButtons('Start Python Basics');
  await completeSteps(listStepsBefore('first-program/say-hello'));
}
