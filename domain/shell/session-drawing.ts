import { DrawingRecorder, type Drawing } from '@/domain/drawing/recorder';
import type { DrawingCommand } from '@/types/drawing';

import type { TranscriptItem } from './transcript';

/** The one picture to which all entries of a session add. */
export class SessionDrawing {
  private recorder = new DrawingRecorder();
  private committedDrawing: Drawing | null = null;
  private pendingDrawing: Drawing | null = null;

  appendCommands(commands: DrawingCommand[]): void {
    this.pendingDrawing = this.recorder.append(commands);
  }

  /** Returns the picture if the entry changed it. */
  commitEntry(): TranscriptItem[] {
    const drawing = this.pendingDrawing;
    this.committedDrawing = drawing ?? this.committedDrawing;
    this.pendingDrawing = null;
    return drawing?.hasContent ? [{ type: 'drawing', drawing }] : [];
  }

  undoEntry(): void {
    if (!this.pendingDrawing) return;
    const { commands = [], commandCount } = this.committedDrawing ?? {};
    this.recorder = new DrawingRecorder();
    this.recorder.append(commands.slice(0, commandCount));
    this.pendingDrawing = null;
  }
}
