import { fireEvent, screen, within } from '@testing-library/react-native';
import escapeRegExp from 'lodash/escapeRegExp';

import { TAB_ROLE } from '@/components/ui/tab-role';
import { extractLessonId, getById } from '@/domain/curriculum';
import { loadLessonContent } from '@/services/curriculum';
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

/** Opens a step whose title is unique through Search, and returns the step. */
export async function openStep(stepId) {
  const step = getById(loadLessonContent(extractLessonId(stepId)).steps, stepId);
  await pressButtons('Search');
  await fillField('Search lessons', step.title);
  await pressButtons(new RegExp(`^${escapeRegExp(step.title)},`));
  return step;
}

/** From Home. The correct choice is "Good morning". */
export function openFirstQuiz() {
  return pressButtons('Start Python Basics', 'Continue', 'Continue');
}

/** From Home, earning 5 XP on the way. The expected output is "Hello Python". */
export async function openFirstExercise() {
  await openFirstQuiz();
  await answerQuiz('Good morning');
  await pressButtons('Continue');
}
