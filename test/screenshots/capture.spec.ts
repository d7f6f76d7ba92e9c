// `npm run screenshots` writes build/screenshots/<device>/<state>-<theme>.png.
import { expect, test } from '@/test/e2e/support/fixtures';

import { openScreenState, SCREEN_STATES } from './screen-states';

const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
};

for (const [deviceName, viewport] of Object.entries(VIEWPORTS)) {
  test.describe(deviceName, () => {
    test.use({ viewport });

    for (const [stateName, state] of Object.entries(SCREEN_STATES)) {
      test(`${stateName} fits the window width`, async ({ app, page }) => {
        await openScreenState(app, state);
        for (const colorScheme of ['light', 'dark'] as const) {
          await page.emulateMedia({ colorScheme });
          await app.expectTheme(colorScheme);
          await app.waitUntilSettled();
          await page.screenshot({
            path: `build/screenshots/${deviceName}/${stateName}-${colorScheme}.png`,
          });
        }
        expect(await page.locator('#root').evaluate((root) => root.scrollWidth)).toBe(
          viewport.width,
        );
      });
    }
  });
}
