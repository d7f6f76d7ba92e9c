import { loadChallenge } from '@/services/curriculum';

import { expect, test } from './support/fixtures';

const challenge = loadChallenge('gift-card-pair');
const QUADRATIC_SOLUTION = `def find_pair(prices, balance):
    for index, first in enumerate(prices):
        for second in prices[index + 1:]:
            if first + second == balance:
                return first, second`;

test('a slow answer is told why the large case rejects it', async ({ app }) => {
  await app.open('learner=onboarded&runTimeoutMs=2000');
  await app.openChallenge(challenge);
  await app.checkCode(QUADRATIC_SOLUTION);
  await expect(app.getGroup('Explanation')).toContainText('over a billion pairs');
  await app.press('Step through this test');
  await expect(app.getButton('Next')).toBeEnabled();
});

test('a solved challenge leads to the next in its topic', async ({ app }) => {
  await app.open('learner=finished');
  await app.dismissCelebrations();
  await app.openChallenge(challenge);
  await app.checkCode(challenge.solution);
  await app.press('Continue', 'Next challenge');
  await expect(app.getText(/^Hashing · /)).toBeVisible();
  await expect(app.getButton('Check')).toBeVisible();
});
