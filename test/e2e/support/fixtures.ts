import { test as base, expect } from '@playwright/test';

import { startPreviewServer } from '@/scripts/preview/preview-server';

import { AppDriver } from './app-driver';

export { expect };

/** react-native-web has no native animation driver, and says so once. */
const LIBRARY_WARNING = /^Animated: `useNativeDriver` is not supported/;

/** Every test fails on a request to another origin, an uncaught error or a console warning. */
export const test = base.extend<{ app: AppDriver; defaultQuery: string }, { previewUrl: string }>({
  // Python starts only if the test runs code, and no run ends unless the test shortens its timeout.
  defaultQuery: ['pythonStart=lazy&runTimeoutMs=600000&watchdogTimeoutMs=600000', { option: true }],

  previewUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring pattern.
    async ({}, provide) => {
      const server = await startPreviewServer();
      await provide(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],

  app: async ({ page, context, previewUrl, defaultQuery }, provide) => {
    const violations = [];
    await context.route(
      (url) => url.origin !== previewUrl,
      (route) => {
        violations.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    page.on('pageerror', (error) => violations.push(error.stack));
    page.on('console', (message) => {
      const isProblem = ['warning', 'error'].includes(message.type());
      if (isProblem && !LIBRARY_WARNING.test(message.text())) violations.push(message.text());
    });

    await provide(new AppDriver(page, previewUrl, defaultQuery));

    expect(violations).toEqual([]);
  },
});
