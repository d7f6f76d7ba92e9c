import type { RuntimeHost } from '@/services/python/runtime-host';

/** A desktop browser engine in the role of the phone's WebView. */
export interface HeadlessEngine extends Pick<RuntimeHost, 'openPage'> {
  close(): Promise<void>;
}
