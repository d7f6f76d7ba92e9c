import { createAndroidUserAgent, IPHONE_USER_AGENT } from '@/test/fixtures/user-agents';

import type { ScreenState } from './screen-state';

/** Restarts the app with a runtime page that has `userAgent` and lacks the global `missingName`. */
async function restartWithEngine(app, engine: { userAgent: string; missingName: string }) {
  await app.page.addInitScript(({ userAgent, missingName }) => {
    if (window === window.top) return;
    Object.defineProperty(navigator, 'userAgent', { value: userAgent });
    delete window[missingName];
  }, engine);
  await app.open('pythonStart=eager');
}

async function openExerciseInLockdownMode(app) {
  await restartWithEngine(app, { userAgent: IPHONE_USER_AGENT, missingName: 'WebAssembly' });
  await app.openStep('dictionaries/restock');
}

export const FAILURE_STATES: Record<string, ScreenState> = {
  'python-lockdown-mode': {
    performActions: openExerciseInLockdownMode,
    expectedText: /^Lockdown Mode is blocking it/,
  },
  'python-failure-details': {
    performActions: (app) => openExerciseInLockdownMode(app).then(() => app.press('Details')),
    expectedText: /^WebAssembly is not available/,
  },
  'python-outdated-web-view': {
    performActions: async (app) => {
      const userAgent = createAndroidUserAgent(79);
      await restartWithEngine(app, { userAgent, missingName: 'DecompressionStream' });
      await app.openTab('Playground');
    },
    expectedText: /^Android System WebView is too old/,
  },
  'recovery-details': {
    performActions: async (app) => {
      await app.page.evaluate(() => localStorage.setItem('snakelet:v2:settings', '{}'));
      await app.restart();
      await app.press('Details');
    },
  },
};
