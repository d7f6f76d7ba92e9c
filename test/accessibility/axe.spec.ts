import axe from 'axe-core';

import { expect, test } from '@/test/e2e/support/fixtures';
import { openScreenState, SCREEN_STATES } from '@/test/screenshots/screen-states';

async function findSeriousViolations(page) {
  // The only frame is the interpreter's hidden page.
  const { violations } = await page.evaluate(() =>
    window.axe.run({ iframes: false, resultTypes: ['violations'] }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

for (const [stateName, state] of Object.entries(SCREEN_STATES)) {
  test(`${stateName} has no serious axe violation in either theme`, async ({ app, page }) => {
    await openScreenState(app, state);
    await page.evaluate(axe.source);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await app.expectTheme(colorScheme);
      expect.soft(await findSeriousViolations(page), colorScheme).toEqual([]);
    }
  });
}
