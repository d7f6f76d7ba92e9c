import type { AssetName } from '@/python-runtime/protocol';
import type { PageListener, RuntimeHost, RuntimePage } from '@/services/python/runtime-host';

const BRIDGE_SCRIPT =
  '<script>window.ReactNativeWebView = { postMessage: (text) => parent.postMessage(text, "*") };</script>';

function openIframe(html: string, listener: PageListener): RuntimePage {
  const iframe = document.createElement('iframe');
  iframe.title = 'Python runtime';
  iframe.hidden = true;
  // Without allow-same-origin the page has an opaque origin, as it does in the WebView.
  iframe.sandbox.add('allow-scripts');
  iframe.srcdoc = html.replace('<body>', `<body>${BRIDGE_SCRIPT}`);

  function forwardMessage(event: MessageEvent<string>): void {
    if (event.source === iframe.contentWindow) listener.onMessage(event.data);
  }
  window.addEventListener('message', forwardMessage);
  document.body.append(iframe);

  return {
    postMessage: (text) => iframe.contentWindow?.postMessage(text, '*'),
    close() {
      window.removeEventListener('message', forwardMessage);
      iframe.remove();
    },
  };
}

async function fetchBase64(url: string): Promise<string> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  const blob = await response.blob();
  const dataUrl = await new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
  return dataUrl.slice(dataUrl.indexOf(',') + 1);
}

/** The browser's stand-in for the WebView and the asset reader. */
export function createIframeHost(
  html: string,
  getAssetUrl: (name: AssetName) => string,
): RuntimeHost {
  return {
    openPage: (listener) => openIframe(html, listener),
    readAsset: async (name) => fetchBase64(getAssetUrl(name)),
  };
}
