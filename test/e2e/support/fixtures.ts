import { test as base, expect } from '@playwright/test';

import { startPreviewServer } from '@/scripts/preview/preview-server';

import { AppDriver } from './app-driver';

export { expect };

/** Every test fails on a request to another origin, an uncaught error or a console warning. */
export const test = base.extend<{ app: AppDriver }, { previewUrl: string }>({
  previewUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring pattern.
    async ({}, provide) => {
      const server = await startPreviewServer();
      await provide(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],

  app: async ({ page, context, previewUrl }, provide) => {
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
      if (['warning', 'error'].includes(message.type())) violations.push(message.text());
    });

    await provide(new AppDriver(page, previewUrl));

    expect(violations).toEqual([]);
  },
});
