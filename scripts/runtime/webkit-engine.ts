import type { PageListener } from '@/services/python/runtime-host';

import type { HeadlessEngine } from './headless-engine';
import { startWebKitSession } from './webkit-session';

const LOAD_PAGE_SCRIPT = `
  const [html, resolve] = arguments;
  window.outbox = [];
  window.ReactNativeWebView = { postMessage: (text) => window.outbox.push(text) };
  document.open();
  document.write(html);
  document.close();
  resolve();`;

// WebDriver has no events, so one polling command carries the messages in both directions.
const EXCHANGE_MESSAGES_SCRIPT = `
  const [messages, resolve] = arguments;
  for (const data of messages) window.dispatchEvent(new MessageEvent('message', { data }));
  setTimeout(() => resolve(window.outbox.splice(0)), 5);`;

/** Hosts `html` at about:blank and delivers messages as react-native-webview does on iOS. */
export function createWebKitEngine(html: string): HeadlessEngine {
  const controllers: AbortController[] = [];

  async function runPage(
    queue: string[],
    listener: PageListener,
    signal: AbortSignal,
  ): Promise<void> {
    const executeScript = await startWebKitSession(signal);
    await executeScript(LOAD_PAGE_SCRIPT, html);
    while (!signal.aborted) {
      const messages = await executeScript<string[]>(EXCHANGE_MESSAGES_SCRIPT, queue.splice(0));
      for (const message of messages) listener.onMessage(message);
    }
  }

  return {
    openPage(listener) {
      const queue: string[] = [];
      const controller = new AbortController();
      controllers.push(controller);
      runPage(queue, listener, controller.signal).catch((error: unknown) => {
        if (controller.signal.aborted) return;
        console.error('WebKit failed; it needs WebKitWebDriver on PATH and a display.', error);
        listener.onTerminated();
      });
      return { postMessage: (text) => queue.push(text), close: () => controller.abort() };
    },
    async close() {
      for (const controller of controllers) controller.abort();
    },
  };
}
