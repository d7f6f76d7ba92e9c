import {
  runtimeMessageSchema,
  type AppMessage,
  type AssetName,
  type RuntimeMessage,
} from '@/python-runtime/protocol';
import type { PageEnvironment, RunnerFailure } from '@/types/python';

import type { RuntimeHost, RuntimePage } from './runtime-host';

const START_TIMEOUT_MS = 30_000;
const START_TICK_MS = 1_000;
/** A multiple of 4, so that each chunk is valid base64 by itself. */
const ASSET_CHUNK_LENGTH = 768 * 1024;

export type RunMessage = Exclude<
  RuntimeMessage,
  { type: 'environment' | 'pageLoaded' | 'chunkReceived' | 'ready' | 'fatalError' }
>;

export interface ConnectionListener {
  onReady(): void;
  onRunMessage(message: RunMessage): void;
  /** The connection has closed itself. */
  onFailure(failure: RunnerFailure): void;
}

/** The lifetime of one page: loads it, boots its interpreter and validates its messages. */
export class RuntimeConnection {
  private readonly page: RuntimePage;
  private readonly startTimer: ReturnType<typeof setInterval>;
  private onChunkReceived: (() => void) | null = null;
  private onPageLoaded: (() => void) | null = null;
  private environment: PageEnvironment | null = null;
  private isClosed = false;

  constructor(
    private readonly host: RuntimeHost,
    private readonly hashSeed: number | null,
    private readonly listener: ConnectionListener,
  ) {
    // Counted in ticks, so that time for which the system suspends the app is not included.
    let elapsedMs = 0;
    this.startTimer = setInterval(() => {
      elapsedMs += START_TICK_MS;
      if (elapsedMs >= START_TIMEOUT_MS) this.fail(`Start-up exceeded ${START_TIMEOUT_MS} ms`);
    }, START_TICK_MS);
    this.page = host.openPage({
      onMessage: (text) => this.receiveText(text),
      onTerminated: () => this.fail('The page was terminated'),
    });
    this.sendAssets().catch((error: unknown) =>
      this.fail(`Asset transfer failed: ${String(error)}`),
    );
  }

  sendMessage(message: AppMessage): void {
    if (!this.isClosed) this.page.postMessage(JSON.stringify(message));
  }

  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    clearInterval(this.startTimer);
    this.page.close();
  }

  private fail(reason: string): void {
    if (this.isClosed) return;
    this.close();
    this.listener.onFailure({ reason, environment: this.environment });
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
      case 'environment':
        this.environment = message.environment;
        return;
      case 'pageLoaded':
        return this.markPageLoaded();
      case 'chunkReceived':
        return this.onChunkReceived?.();
      case 'ready':
        clearInterval(this.startTimer);
        return this.listener.onReady();
      case 'fatalError':
        return this.fail(message.message);
      default:
        return this.listener.onRunMessage(message);
    }
  }

  private markPageLoaded(): void {
    if (!this.onPageLoaded) return this.fail('The page reloaded and lost its interpreter');
    this.onPageLoaded();
    this.onPageLoaded = null;
  }

  private async sendAssets(): Promise<void> {
    const [worker, interpreter, stdlib] = await Promise.all([
      this.host.readAsset('worker'),
      this.host.readAsset('interpreter'),
      this.host.readAsset('stdlib'),
      new Promise<void>((resolve) => (this.onPageLoaded = resolve)),
    ]);
    await this.sendAsset('worker', worker);
    // In this order the worker instantiates the interpreter while the library is still arriving.
    this.sendMessage({ type: 'boot', hashSeed: this.hashSeed });
    await this.sendAsset('interpreter', interpreter);
    await this.sendAsset('stdlib', stdlib);
  }

  /** Waits for each chunk's acknowledgement, which leaves the app's threads free in between. */
  private async sendAsset(name: AssetName, content: string): Promise<void> {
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
