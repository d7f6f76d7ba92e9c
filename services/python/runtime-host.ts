import type { AssetName } from '@/python-runtime/protocol';

export interface PageListener {
  onMessage(text: string): void;
  /** The process that hosts the page ended, or the page failed to load. */
  onTerminated(): void;
}

export interface RuntimePage {
  postMessage(text: string): void;
  /** Destroys the page together with its worker, even one that is in a busy loop. */
  close(): void;
}

/** What the runner needs from its platform: a WebView, an iframe or a headless browser. */
export interface RuntimeHost {
  /** Loads a new instance of the runtime page. `listener` is only called asynchronously. */
  openPage(listener: PageListener): RuntimePage;
  /** Resolves to the asset's content as base64. */
  readAsset(name: AssetName): Promise<string>;
}
