import { loadPracticeItem } from '@/components/practice/load-practice-item';

import { expect, test } from './support/fixtures';

test('a mistake that is corrected without Python stays corrected after a restart', async ({
  app,
}) => {
  await app.open('learner=practising&fault=python&pythonStart=eager');
  await app.press('Mistakes, 6 to fix', /Fill the gaps/);
  await app.press('Place get', 'Place 0', 'Place 1', 'Check', 'Finish');
  await app.restart();
  await expect(app.getButton('Mistakes, 5 to fix')).toBeVisible();
});

test('an exercise in the mistakes list is corrected by passing it unaided', async ({ app }) => {
  await app.open('learner=practising');
  await app.press(/^Mistakes/, /Fix the delivery/);
  await app.checkCode(loadPracticeItem('dictionaries/restock').step.solution);
  await app.press('Finish', 'Done');
  await expect(app.getButton(/Fix the delivery, right on 1 of 2 days/)).toBeVisible();
});
