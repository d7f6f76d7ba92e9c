import { findGapChoiceQuiz } from '@/test/support/bundled-lessons';

import { expect, test } from './support/fixtures';

const quiz = findGapChoiceQuiz();

test.use({ viewport: { width: 320, height: 568 } });

test.beforeEach(async ({ app }) => {
  await app.open('learner=finished');
  await app.openStep(quiz.id);
});

test('the selected choice appears in the gap', async ({ app }) => {
  const [[{ text }]] = quiz.choices;
  await app.getRadio(text).click();
  await expect(app.getText(text)).toHaveCount(2);
});

test('a wrong last choice stays above the feedback', async ({ app, page }) => {
  await app.answerQuiz(-1);
  await expect(app.getText('Not quite')).toBeVisible();
  await expect(page.getByRole('radio').last()).toBeInViewport({ ratio: 1 });
});
