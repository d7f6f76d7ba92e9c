import { defineConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH_ARGUMENTS, findChromiumExecutable } from './scripts/runtime/chromium';

// Chromium otherwise renders its address bar's popups for every test, at a third of the CPU time.
const OMNIBOX_FEATURES = 'WebUIOmniboxPopup,WebUIOmniboxAimPopup';
// --disable-features replaces Playwright's own list, so its entries that contact servers follow.
const NETWORK_FEATURES =
  'AimEnabled,LensOverlay,MediaRouter,NetworkTimeServiceQuerying,OptimizationHints,PreconnectToSearch';

export default defineConfig({
  outputDir: 'build/test-results',
  fullyParallel: true,
  // More workers than cores, because a test is idle while a double-tap guard is active.
  workers: '150%',
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    contextOptions: { reducedMotion: 'reduce' },
    locale: 'en-US',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromiumExecutable(),
      args: [
        ...CHROMIUM_LAUNCH_ARGUMENTS,
        `--disable-features=${OMNIBOX_FEATURES},${NETWORK_FEATURES}`,
        // A test ends before optimised WebAssembly would repay its compilation.
        '--js-flags=--liftoff-only',
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'accessibility', testDir: 'test/accessibility' },
    { name: 'screenshots', testDir: 'test/screenshots' },
  ],
});
