import isEqual from 'lodash/isEqual';

import {
  MAX_CHUNK_LENGTH,
  runtimeMessageSchema,
  type AppMessage,
  type AssetName,
  type RuntimeMessage,
} from '@/python-runtime/protocol';
import type { FileContent, PageEnvironment, RunFiles, RunnerFailure } from '@/types/python';

import type { RuntimeHost, RuntimePage } from './runtime-host';

const START_TIMEOUT_MS = 30_000;
const START_TICK_MS = 1_000;

export type RunMessage = Exclude<
  RuntimeMessage,
  { type: 'environment' | 'pageLoaded' | 'chunkReceived' | 'ready' | 'fatalError' }
>;

export interface ConnectionListener {
  onReady(): void;
  /** A transfer that `prepareInputFiles` started has ended. */
  onInputFileSent(): void;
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
  /** The files that the worker holds. */
  private sentFiles = new Map<string, FileContent>();
  private isSendingFile = false;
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

  /**
   * Returns true when the worker holds all of `files`, and their run request must then follow.
   * Otherwise it transfers one file; call it again on `onInputFileSent`.
   */
  prepareInputFiles(files: RunFiles): boolean {
    if (this.isSendingFile) return false;
    const entries = Object.entries(files);
    const missingEntry = entries.find(
      ([path, content]) => !isEqual(content, this.sentFiles.get(path)),
    );
    if (missingEntry) {
      void this.sendInputFile(...missingEntry);
      return false;
    }
    this.sentFiles = new Map(entries);
    return true;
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
    const pageLoad = new Promise<void>((resolve) => (this.onPageLoaded = resolve));
    // In this order the worker loads each asset while the next one is still arriving.
    const workerTransfer = this.sendAsset('worker', pageLoad).then(() =>
      this.sendMessage({ type: 'boot', hashSeed: this.hashSeed }),
    );
    const interpreterTransfer = this.sendAsset('interpreter', workerTransfer);
    const bootstrapTransfer = this.sendAsset('bootstrap', interpreterTransfer);
    await this.sendAsset('stdlib', bootstrapTransfer);
  }

  /** Reads the asset at once, and sends it after `previousStep`. */
  private async sendAsset(name: AssetName, previousStep: Promise<void>): Promise<void> {
    const [content] = await Promise.all([this.host.readAsset(name), previousStep]);
    await this.sendChunks(content, (base64, isLast) => ({
      type: 'assetChunk',
      name,
      base64,
      isLast,
    }));
  }

  private async sendInputFile(path: string, content: FileContent): Promise<void> {
    const isBase64 = typeof content !== 'string';
    this.isSendingFile = true;
    await this.sendChunks(isBase64 ? content.base64 : content, (text, isLast) => ({
      type: 'inputFileChunk',
      path,
      text,
      isBase64,
      isLast,
    }));
    this.sentFiles.set(path, content);
    this.isSendingFile = false;
    this.listener.onInputFileSent();
  }

  /** Waits for each chunk's acknowledgement, which leaves the app's threads free in between. */
  private async sendChunks(
    content: string,
    createMessage: (chunk: string, isLast: boolean) => AppMessage,
  ): Promise<void> {
    // Empty `content` has one empty chunk.
    for (let start = 0; start === 0 || start < content.length; start += MAX_CHUNK_LENGTH) {
      const end = start + MAX_CHUNK_LENGTH;
      await new Promise<void>((resolve) => {
        this.onChunkReceived = resolve;
        this.sendMessage(createMessage(content.slice(start, end), end >= content.length));
      });
    }
  }
}
