// `npm run screenshots` writes build/screenshots/<device>/<state>-<theme>.png.
import { expect, test } from '@/test/e2e/support/fixtures';

import { openScreenState, SCREEN_STATES } from './screen-states';

const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
};

// A state is reached once, in the smallest viewport: what it scrolls into view there stays in view.
test.use({ viewport: VIEWPORTS.small });

for (const [stateName, state] of Object.entries(SCREEN_STATES)) {
  test(`${stateName} fits every window width`, async ({ app, page }) => {
    await openScreenState(app, state);
    const colorSchemes: ('light' | 'dark')[] = ['light', 'dark'];
    for (const [deviceName, viewport] of Object.entries(VIEWPORTS)) {
      await page.setViewportSize(viewport);
      for (const colorScheme of colorSchemes) {
        await page.emulateMedia({ colorScheme });
        await app.expectTheme(colorScheme);
        await app.waitUntilSettled();
        await page.screenshot({
          path: `build/screenshots/${deviceName}/${stateName}-${colorScheme}.png`,
        });
      }
      const contentWidth = await page.locator('#root').evaluate((root) => root.scrollWidth);
      expect.soft(contentWidth, deviceName).toBe(viewport.width);
      // The next viewport starts in the current theme, which saves a render of every screen.
      colorSchemes.reverse();
    }
  });
}
