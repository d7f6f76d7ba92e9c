import { MAX_OUTPUT_LINES } from '@/constants/limits';
import { Terminal } from '@/domain/console/terminal';
import type { PythonRunner, RunEvent, RunOptions, RunResult } from '@/types/python';

import { normalizeEntry } from './entry-syntax';
import { SessionDrawing } from './session-drawing';
import {
  createCodeItems,
  createNoticeItem,
  locateFailure,
  type TranscriptItem,
} from './transcript';

const MAX_HISTORY_LENGTH = 500;
const EXIT_CALL = /^(?:sys\.exit|exit|quit)\(\)$/;

export interface ShellState {
  items: TranscriptItem[];
  /** The typed entries, oldest first. */
  history: string[];
  /** See `RunResult.namespaceOutline`. */
  namespaceOutline: string;
  phase: 'idle' | 'running' | 'awaitingInput';
  /** True from an entry's first `input()` until it ends. */
  isInteracting: boolean;
  isAnswerSecret: boolean;
  /** Grows with each entry and each answer. */
  submissionCount: number;
}

interface Entry {
  code: string;
  /** Null for a typed entry. */
  programOptions: RunOptions | null;
}

const INITIAL_STATE: ShellState = {
  items: [],
  history: [],
  namespaceOutline: '',
  phase: 'idle',
  isInteracting: false,
  isAnswerSecret: false,
  submissionCount: 0,
};

function createEntryItems({ code, programOptions }: Entry): TranscriptItem[] {
  return programOptions ? [createNoticeItem('loading')] : createCodeItems(code);
}

/** The shell's transcript and queue of entries, on a `runner` that nothing else uses. */
export class ShellSession {
  private readonly listeners = new Set<() => void>();
  private state = INITIAL_STATE;
  /** The first entry is the one that runs. */
  private queue: Entry[] = [];
  private finishedItems: TranscriptItem[] = [];
  private outputItems: TranscriptItem[] = [];
  private drawing = new SessionDrawing();
  private sessionId = 0;
  private programCode = '';
  /** True from the end of an entry until the interpreter that holds its effects is replaced. */
  private hasNamespace = false;
  private drafts = { entry: '', answer: '' };

  constructor(readonly runner: PythonRunner) {
    runner.subscribe(() => {
      if (this.queue.length > 0) return;
      this.reportLostNamespace();
      this.updateState({});
    });
  }

  // Arrow functions, so that they can be passed unbound.
  getState = (): ShellState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Unsent text outlives its field. It is not in the state, so a keystroke notifies no listener. */
  getDraft = (field: 'entry' | 'answer'): string => this.drafts[field];

  setDraft = (field: 'entry' | 'answer', text: string): void => {
    this.drafts[field] = text;
  };

  submitEntry = (text: string): void => {
    const code = normalizeEntry(text);
    if (code === '') return;
    const history = [...this.state.history.filter((entry) => entry !== code), code];
    this.updateState({ history: history.slice(-MAX_HISTORY_LENGTH) });
    this.enqueueEntry({ code, programOptions: null });
  };

  loadProgram = (code: string, options: RunOptions): void => {
    this.enqueueEntry({ code, programOptions: options });
  };

  /** A null `line` raises `KeyboardInterrupt` at the prompt. */
  submitInput = (line: string | null): void => {
    this.updateState({ phase: 'running', submissionCount: this.state.submissionCount + 1 });
    this.runner.submitInput(line);
  };

  stop = (): void => {
    if (this.state.phase === 'awaitingInput') this.submitInput(null);
    else this.runner.stop();
  };

  /** Discards the namespace and the transcript, and keeps the history. */
  restart = (): void => {
    this.sessionId++;
    this.hasNamespace = false;
    this.drawing = new SessionDrawing();
    this.queue = [];
    this.outputItems = [];
    this.finishedItems = [createNoticeItem('restarted')];
    this.runner.stop();
    this.updateState({ ...INITIAL_STATE, history: this.state.history });
  };

  /** Discards everything that the learner typed. */
  reset = (): void => {
    this.restart();
    this.finishedItems = [];
    this.drafts = { entry: '', answer: '' };
    this.updateState(INITIAL_STATE);
  };

  private updateState(changes: Partial<ShellState>): void {
    const pendingItems = this.queue.flatMap((entry, index) =>
      createEntryItems(entry).concat(index === 0 ? this.outputItems : []),
    );
    this.state = { ...this.state, ...changes, items: this.finishedItems.concat(pendingItems) };
    for (const listener of [...this.listeners]) listener();
  }

  private enqueueEntry(entry: Entry): void {
    this.queue.push(entry);
    this.updateState({ submissionCount: this.state.submissionCount + 1 });
    if (this.queue.length === 1) void this.runEntry(entry);
  }

  private async runEntry(entry: Entry): Promise<void> {
    const { sessionId } = this;
    const terminal = new Terminal();
    if (entry.programOptions) this.programCode = entry.code;
    this.updateState({ phase: 'running' });
    const result = await this.runner.run(entry.code, [], {
      ...entry.programOptions,
      shell: { sessionId, isProgram: entry.programOptions !== null },
      isInteractive: true,
      onEvent: (event) => this.receiveEvent(event, terminal),
    });
    if (sessionId !== this.sessionId) return;
    this.finishEntry(entry, result);
    const [nextEntry] = this.queue;
    if (nextEntry) await this.runEntry(nextEntry);
  }

  private receiveEvent(event: RunEvent, terminal: Terminal): void {
    if (event.type === 'needInput') {
      this.updateState({
        phase: 'awaitingInput',
        isInteracting: true,
        isAnswerSecret: event.isSecret,
      });
    } else if (event.type === 'drawing') {
      this.drawing.appendCommands(event.commands);
    } else {
      this.outputItems = terminal.write(event.chunks).map((row) => ({ type: 'output', row }));
      this.updateState({});
    }
  }

  private finishEntry(entry: Entry, result: RunResult): void {
    if (result.namespaceOutline === undefined) this.drawing.undoEntry();
    this.finishedItems = this.finishedItems
      .slice(-MAX_OUTPUT_LINES)
      .concat(
        createEntryItems(entry),
        this.outputItems,
        this.drawing.commitEntry(),
        this.describeResult(entry, result),
      );
    this.queue.shift();
    this.outputItems = [];
    this.drafts.answer = '';
    if (result.namespaceOutline !== undefined) {
      this.hasNamespace = true;
      this.state = { ...this.state, namespaceOutline: result.namespaceOutline };
    }
    this.reportLostNamespace();
    this.updateState({ phase: 'idle', isInteracting: false });
  }

  private describeResult({ code, programOptions }: Entry, result: RunResult): TranscriptItem[] {
    const { status, error, namespaceOutline } = result;
    if (status === 'unavailable') return [createNoticeItem('unavailable')];
    if (status === 'stopped' || status === 'crashed') return [createNoticeItem('stopped')];

    const items: TranscriptItem[] = [];
    if (status === 'error' && error?.typeName === 'KeyboardInterrupt') {
      items.push(createNoticeItem('stopped'));
    } else if (status !== 'completed') {
      items.push({ type: 'failure', ...locateFailure(result, code, this.programCode) });
    } else if (programOptions) {
      items.push(createNoticeItem('loaded'));
    } else if (EXIT_CALL.test(code)) {
      items.push(createNoticeItem('exitIgnored'));
    }
    const isUndone = namespaceOutline === undefined && this.runner.getState() === 'ready';
    return isUndone ? [...items, createNoticeItem('undone')] : items;
  }

  /** The runner leaves `ready` only to replace its page, and with it the interpreter. */
  private reportLostNamespace(): void {
    if (!this.hasNamespace || this.runner.getState() === 'ready') return;
    this.hasNamespace = false;
    this.drawing = new SessionDrawing();
    this.finishedItems.push(createNoticeItem('lost'));
    this.state = { ...this.state, namespaceOutline: '' };
  }
}
