// A script of its own, so that it also runs in an engine too old to parse main.ts.
import type { RuntimeMessage } from '@/python-runtime/protocol';

declare const ReactNativeWebView: { postMessage(text: string): void };

function sendToApp(message: RuntimeMessage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

const hasWebAssembly = typeof WebAssembly === 'object';
sendToApp({ type: 'environment', environment: { userAgent: navigator.userAgent, hasWebAssembly } });
if (!hasWebAssembly) sendToApp({ type: 'fatalError', message: 'WebAssembly is not available' });
window.addEventListener('error', ({ message }) => sendToApp({ type: 'fatalError', message }));
