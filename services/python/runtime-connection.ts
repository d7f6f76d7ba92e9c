import {
  ASSET_NAMES,
  runtimeMessageSchema,
  type AppMessage,
  type RuntimeMessage,
} from '@/python-runtime/protocol';

import type { RuntimeHost, RuntimePage } from './runtime-host';

const START_TIMEOUT_MS = 30_000;
/** A multiple of 4, so that each chunk is valid base64 by itself. */
const ASSET_CHUNK_LENGTH = 768 * 1024;

export type RunMessage = Exclude<
  RuntimeMessage,
  { type: 'pageLoaded' | 'chunkReceived' | 'ready' | 'fatalError' }
>;

export interface ConnectionListener {
  onReady(): void;
  onRunMessage(message: RunMessage): void;
  /** The connection has closed itself. */
  onFailure(reason: string): void;
}

/** The lifetime of one page: loads it, boots its interpreter and validates its messages. */
export class RuntimeConnection {
  private readonly page: RuntimePage;
  private readonly startTimer: ReturnType<typeof setTimeout>;
  private onChunkReceived: (() => void) | null = null;
  private hasPageLoaded = false;
  private isClosed = false;

  constructor(
    private readonly host: RuntimeHost,
    private readonly hashSeed: number | null,
    private readonly listener: ConnectionListener,
  ) {
    this.startTimer = setTimeout(
      () => this.fail(`Start-up exceeded ${START_TIMEOUT_MS} ms`),
      START_TIMEOUT_MS,
    );
    this.page = host.openPage({
      onMessage: (text) => this.receiveText(text),
      onTerminated: () => this.fail('The page was terminated'),
    });
  }

  sendMessage(message: AppMessage): void {
    if (!this.isClosed) this.page.postMessage(JSON.stringify(message));
  }

  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    clearTimeout(this.startTimer);
    this.page.close();
  }

  private fail(reason: string): void {
    if (this.isClosed) return;
    this.close();
    this.listener.onFailure(reason);
  }

  private receiveText(text: string): void {
    if (this.isClosed) return;
    let message: RuntimeMessage;
    try {
      message = runtimeMessageSchema.parse(JSON.parse(text));
    } catch (error) {
      return this.fail(`Invalid message from the page: ${String(error)}`);
    }

    switch (message.type) {
      case 'pageLoaded':
        return this.startTransfer();
      case 'chunkReceived':
        return this.onChunkReceived?.();
      case 'ready':
        clearTimeout(this.startTimer);
        return this.listener.onReady();
      case 'fatalError':
        return this.fail(message.message);
      default:
        return this.listener.onRunMessage(message);
    }
  }

  private startTransfer(): void {
    if (this.hasPageLoaded) return this.fail('The page reloaded and lost its interpreter');
    this.hasPageLoaded = true;
    this.sendAssets().then(
      () => this.sendMessage({ type: 'boot', hashSeed: this.hashSeed }),
      (error: unknown) => this.fail(`Asset transfer failed: ${String(error)}`),
    );
  }

  /** Waits for each chunk's acknowledgement, which leaves the app's threads free in between. */
  private async sendAssets(): Promise<void> {
    for (const name of ASSET_NAMES) {
      const content = await this.host.readAsset(name);
      for (let start = 0; start < content.length; start += ASSET_CHUNK_LENGTH) {
        const end = start + ASSET_CHUNK_LENGTH;
        const base64 = content.slice(start, end);
        await new Promise<void>((resolve) => {
          this.onChunkReceived = resolve;
          this.sendMessage({ type: 'assetChunk', name, base64, isLast: end >= content.length });
        });
      }
    }
  }
}
