import type { AppDriver } from '@/test/e2e/support/app-driver';

export interface ScreenState {
  /** The preview's parameters. The default is a mid-course learner. */
  query?: string;
  performActions?: (app: AppDriver) => Promise<unknown>;
  /** Marks a state that appears only some time after the last action. */
  expectedText?: string | RegExp;
}

/** Opens a tab and presses the buttons in turn. */
export function navigateFromTab(tabName, ...buttonNames) {
  return async (app) => {
    await app.openTab(tabName);
    await app.press(...buttonNames);
  };
}

/** Leaves the request for the interpreter pending, so that Python stays in its starting state. */
export function suspendPythonStart(app) {
  return app.page.route('**/interpreter.*', () => {});
}
