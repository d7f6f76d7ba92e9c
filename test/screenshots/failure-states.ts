import { navigateFromTab, type ScreenState } from './screen-state';

const LOCKDOWN_QUERY = 'learner=mid-course&engine=lockdown&pythonStart=eager';

export const FAILURE_STATES: Record<string, ScreenState> = {
  'python-lockdown-mode': {
    query: LOCKDOWN_QUERY,
    performActions: (app) => app.openStep('dictionaries/restock'),
    expectedText: /^Lockdown Mode is blocking it/,
  },
  'python-failure-details': {
    query: LOCKDOWN_QUERY,
    performActions: (app) => app.openStep('dictionaries/restock').then(() => app.press('Details')),
    expectedText: /^WebAssembly is not available/,
  },
  'python-outdated-web-view': {
    query: 'learner=onboarded&engine=old-webview&pythonStart=eager',
    performActions: navigateFromTab('Playground'),
    expectedText: /^Android System WebView is too old/,
  },
  'storage-reset-failure': {
    performActions: async (app) => {
      await app.open('fault=storage');
      await navigateFromTab('Profile', 'Settings', 'Reset progress', 'Reset')(app);
    },
    expectedText: /^Your data couldn’t be removed/,
  },
  'reminder-revoked': {
    performActions: async (app) => {
      await navigateFromTab('Profile', 'Settings')(app);
      await app.page.getByRole('switch').click();
      await app.open('fault=notifications');
    },
    expectedText: /^Your daily reminder is off/,
  },
  'recovery-details': {
    performActions: async (app) => {
      await app.page.evaluate(() => localStorage.setItem('snakelet:v2:settings', '{}'));
      await app.restart();
      await app.press('Details');
    },
  },
};
