import sortedLastIndex from 'lodash/sortedLastIndex';

import type { DrawingCommand } from '@/types/drawing';

import type { Drawing } from './recorder';
import { Scene, type Frame } from './scene';

/** A longer animation is sped up to this duration. */
const MAX_ANIMATION_MS = 8_000;

/** Bounds the work of one frame: 3,000 lines or turns, or 100 new native views. */
const MAX_COST_PER_FRAME = 3_000;
const VIEW_COST = 30;
const VIEW_COMMAND_TYPES: ReadonlySet<DrawingCommand['type']> = new Set([
  'stroke',
  'fill',
  'stamp',
  'text',
  'shape',
  'erase',
]);

/** When the animation of the first `commandCount` commands ends. */
export function getEndTimeMs(drawing: Drawing, commandCount: number): number {
  return drawing.endTimesMs[commandCount - 1] ?? 0;
}

/** The drawing's milliseconds per real millisecond, for an animation from `startTimeMs`. */
export function calculatePlaybackRate(drawing: Drawing, startTimeMs: number): number {
  const remainingMs = getEndTimeMs(drawing, drawing.commandCount) - startTimeMs;
  return Math.max(1, remainingMs / MAX_ANIMATION_MS);
}

/** Produces the frames of a drawing, and starts again when given another run's. */
export class DrawingPlayer {
  private scene = new Scene();
  private commands?: Drawing['commands'];

  /** Advances towards `timeMs` by at most one frame's work, so a distant time takes several calls. */
  seek(drawing: Drawing, timeMs: number): { frame: Frame; isComplete: boolean } {
    const { commands, commandCount } = drawing;
    const targetCount = Math.min(sortedLastIndex(drawing.endTimesMs, timeMs), commandCount);
    if (commands !== this.commands || targetCount < this.scene.commandCount)
      this.scene = new Scene();
    this.commands = commands;
    const { scene } = this;

    let cost = 0;
    let command = commands[scene.commandCount];
    while (command && scene.commandCount < targetCount && cost < MAX_COST_PER_FRAME) {
      scene.applyCommand(command);
      cost += VIEW_COMMAND_TYPES.has(command.type) ? VIEW_COST : 1;
      command = commands[scene.commandCount];
    }

    const isComplete = scene.commandCount === commandCount;
    if (isComplete || scene.commandCount < targetCount)
      return { frame: scene.createFrame(), isComplete };
    const startMs = getEndTimeMs(drawing, targetCount);
    const progress = (timeMs - startMs) / (getEndTimeMs(drawing, targetCount + 1) - startMs);
    return { frame: scene.createFrame(command, progress), isComplete };
  }
}
