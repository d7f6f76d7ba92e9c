import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 320, height: 568 } });

test.beforeEach(async ({ app }) => {
  await app.open('learner=mid-course');
  await app.openStep('dictionaries/add-a-pair');
});

test('the selected choice appears in the gap', async ({ app }) => {
  await app.getRadio('desks.append("Omar", 12)').click();
  await expect(app.getText('desks.append("Omar", 12)')).toHaveCount(2);
});

test('a wrong last choice stays above the feedback', async ({ app, page }) => {
  await app.answerQuiz(-1);
  await expect(app.getText('Not quite')).toBeVisible();
  await expect(page.getByRole('radio').last()).toBeInViewport({ ratio: 1 });
});
