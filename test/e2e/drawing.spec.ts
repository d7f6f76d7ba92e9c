import { expect, test } from './support/fixtures';

test('draws an example from the gallery and zooms in on it', async ({ app, page }) => {
  await app.open('learner=onboarded');
  await app.openTab('Playground');
  await app.press('Examples');
  await app.closeOverlay(/^Colour spiral/);
  await app.press('Run');
  const picture = page.getByRole('img', { name: /^A drawing of 180 lines and 1 turtle/ });
  await expect(picture.locator('path')).toHaveCount(181);

  await app.press('Full screen');
  await expect(picture.locator('path')).toHaveCount(181);
  const measureLine = async () => (await picture.locator('path').nth(100).boundingBox()).width;
  const fittedWidth = await measureLine();
  await app.press('Zoom in');
  await expect.poll(measureLine).toBeCloseTo(2 * fittedWidth, 0);
});
