import type { Browser, Page } from 'playwright-core';

import type { PageListener } from '@/services/python/runtime-host';

import type { HeadlessEngine } from './headless-engine';

/** Hosts `html` at about:blank and delivers messages as react-native-webview does on Android. */
export function createChromiumEngine(browser: Browser, html: string): HeadlessEngine {
  async function loadPage(page: Page, listener: PageListener): Promise<void> {
    page.on('crash', listener.onTerminated).on('close', listener.onTerminated);
    await page.exposeFunction('postToApp', listener.onMessage);
    await page.evaluate('void (window.ReactNativeWebView = { postMessage: postToApp })');
    await page.setContent(html);
  }

  return {
    openPage(listener) {
      const pagePromise = browser.newPage();
      function runOnPage(action: (page: Page) => Promise<unknown>): void {
        pagePromise.then(action).catch(listener.onTerminated);
      }

      runOnPage((page) => loadPage(page, listener));
      return {
        postMessage(data) {
          const event = `new MessageEvent('message', ${JSON.stringify({ data })})`;
          runOnPage((page) => page.evaluate(`document.dispatchEvent(${event})`));
        },
        close: () => runOnPage((page) => page.close()),
      };
    },
    close: () => browser.close(),
  };
}
