import type { Browser, CDPSession, Page } from 'playwright-core';

import type { PageListener } from '@/services/python/runtime-host';

import type { HeadlessEngine } from './headless-engine';

/**
 * Hosts `html` at about:blank and delivers messages as react-native-webview does on Android.
 * Messages use the DevTools protocol directly, because `page.evaluate` is slow for asset chunks.
 */
export async function createChromiumEngine(
  browser: Browser,
  html: string,
): Promise<HeadlessEngine> {
  const context = await browser.newContext();

  async function loadPage(page: Page, listener: PageListener): Promise<CDPSession> {
    page.on('crash', listener.onTerminated).on('close', listener.onTerminated);
    const session = await context.newCDPSession(page);
    session.on('Runtime.bindingCalled', ({ payload }) => listener.onMessage(payload));
    await session.send('Runtime.addBinding', { name: 'postToApp' });
    await page.evaluate('void (window.ReactNativeWebView = { postMessage: postToApp })');
    await page.setContent(html);
    return session;
  }

  return {
    openPage(listener) {
      const pagePromise = context.newPage();
      const sessionPromise = pagePromise.then((page) => loadPage(page, listener));
      sessionPromise.catch(listener.onTerminated);
      return {
        postMessage(data) {
          const event = `new MessageEvent('message', ${JSON.stringify({ data })})`;
          const expression = `document.dispatchEvent(${event})`;
          sessionPromise
            .then((session) => session.send('Runtime.evaluate', { expression }))
            .catch(listener.onTerminated);
        },
        close() {
          pagePromise.then((page) => page.close()).catch(listener.onTerminated);
        },
      };
    },
    close: () => browser.close(),
  };
}
