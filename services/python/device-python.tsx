import {
  createRef,
  useSyncExternalStore,
  type ComponentType,
  type ReactElement,
  type RefObject,
} from 'react';
import type { WebView } from 'react-native-webview';

import type { PythonRunner } from '@/types/python';

import { HostedPythonRunner } from './hosted-python-runner';
import { readDeviceAsset } from './read-device-asset';
import type { PageListener, RuntimePage } from './runtime-host';
import { RuntimeWebView } from './runtime-web-view';

export interface PythonService {
  pythonRunner: PythonRunner;
  shellRunner: PythonRunner;
  /** Mount once at the root; the runners cannot start without it. */
  PythonHost: ComponentType;
}

interface MountedPage {
  key: number;
  webViewRef: RefObject<WebView | null>;
  listener: PageListener;
}

/** Holds the page that the runner has opened, for `PythonHost` to render. */
class PageStore {
  private page: MountedPage | null = null;
  private pageCount = 0;
  private onChange: (() => void) | null = null;

  getPage = (): MountedPage | null => this.page;

  subscribe = (onChange: () => void): (() => void) => {
    this.onChange = onChange;
    return () => (this.onChange = null);
  };

  openPage = (listener: PageListener): RuntimePage => {
    const webViewRef = createRef<WebView>();
    this.setPage({ key: this.pageCount++, webViewRef, listener });
    return {
      postMessage: (text) => webViewRef.current?.postMessage(text),
      close: () => this.setPage(null),
    };
  };

  private setPage(page: MountedPage | null): void {
    this.page = page;
    this.onChange?.();
  }
}

function CurrentPage({ store }: { store: PageStore }): ReactElement | null {
  const page = useSyncExternalStore(store.subscribe, store.getPage);
  // A new key destroys the previous native WebView, and with it a worker that is still busy.
  return (
    page && <RuntimeWebView key={page.key} webViewRef={page.webViewRef} listener={page.listener} />
  );
}

function createRunner({ openPage }: PageStore): PythonRunner {
  return new HostedPythonRunner({ openPage, readAsset: readDeviceAsset });
}

export function createDevicePython(): PythonService {
  const programStore = new PageStore();
  const shellStore = new PageStore();
  return {
    pythonRunner: createRunner(programStore),
    shellRunner: createRunner(shellStore),
    PythonHost: () => (
      <>
        <CurrentPage store={programStore} />
        <CurrentPage store={shellStore} />
      </>
    ),
  };
}
