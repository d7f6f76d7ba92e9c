import type { DrawingCommand } from '@/types/drawing';

import {
  createEmptyBounds,
  extendBounds,
  intersectBounds,
  measureBounds,
  uniteBounds,
  type Bounds,
} from './bounds';
import { createTextFigure } from './figures';
import { TurtleStates, type TurtleState } from './turtle-states';

/** Pixels or degrees per millisecond at `speed(1)`. */
const SLOWEST_RATE = 0.1;
const SPEED_EXPONENT = 1.5;
/** At `speed(0)` lines still appear one after another. */
const FASTEST_MOVE_MS = 8;

/** What a run has drawn so far. */
export interface Drawing {
  /** Shared by all snapshots of one run, like `endTimesMs`. Only `commandCount` items are valid. */
  commands: readonly DrawingCommand[];
  /** When the animation of each command ends. */
  endTimesMs: readonly number[];
  commandCount: number;
  /** The region to show: everything that was ever visible, within the program's window. */
  bounds: Bounds;
  /** False while the program has only created and styled its turtles. */
  hasContent: boolean;
}

/** Collects a run's drawing commands, and measures their duration and extent. */
export class DrawingRecorder {
  private readonly commands: DrawingCommand[] = [];
  private readonly endTimesMs: number[] = [];
  private readonly turtles = new TurtleStates();
  private bounds = createEmptyBounds();
  private window: Bounds | null = null;
  private timeMs = 0;
  private strokeRadius = 0;
  private updateInterval = 1;

  append(commands: DrawingCommand[]): Drawing {
    commands.forEach((command) => this.recordCommand(command));
    return {
      commands: this.commands,
      endTimesMs: this.endTimesMs,
      commandCount: this.commands.length,
      bounds: this.calculateShownBounds(),
      hasContent: Number.isFinite(this.bounds.minX),
    };
  }

  private recordCommand(command: DrawingCommand): void {
    if ('id' in command) {
      const turtle = this.turtles.getState(command.id);
      this.timeMs += this.calculateDurationMs(command, turtle);
      this.measureCommand(command, turtle);
      this.turtles.applyCommand(command);
    } else if (command.type === 'pause') {
      this.timeMs += command.durationMs;
    } else if (command.type === 'tracer') {
      this.updateInterval = command.updateInterval;
    } else if (command.type === 'window') {
      this.window = measureBounds(command.corners);
    }
    this.commands.push(command);
    this.endTimesMs.push(this.timeMs);
  }

  private calculateDurationMs(command: DrawingCommand, turtle: TurtleState): number {
    if (this.updateInterval === 0) return 0;
    if (turtle.speed === 0 || this.updateInterval > 1) {
      return command.type === 'line' || command.type === 'move'
        ? FASTEST_MOVE_MS / this.updateInterval
        : 0;
    }
    const rate = SLOWEST_RATE * turtle.speed ** SPEED_EXPONENT;
    if (command.type === 'turn') return Math.abs(command.angle) / rate;
    if (command.type !== 'line' && command.type !== 'move') return 0;
    return Math.hypot(command.x - turtle.x, command.y - turtle.y) / rate;
  }

  private measureCommand(command: DrawingCommand, turtle: TurtleState): void {
    switch (command.type) {
      case 'line':
        extendBounds(this.bounds, turtle, this.strokeRadius);
        extendBounds(this.bounds, command, this.strokeRadius);
        break;
      case 'move':
        if (turtle.shape.isVisible) extendBounds(this.bounds, command, turtle.radius);
        break;
      case 'stroke':
        this.strokeRadius = command.width / 2;
        break;
      case 'dot':
        extendBounds(this.bounds, turtle, this.strokeRadius);
        break;
      case 'stamp':
        extendBounds(this.bounds, turtle, turtle.radius);
        break;
      case 'fill':
        this.bounds = uniteBounds(this.bounds, measureBounds(command.points));
        break;
      case 'text':
        this.bounds = uniteBounds(this.bounds, createTextFigure(command, turtle).bounds);
    }
  }

  private calculateShownBounds(): Bounds {
    const bounds = { ...this.bounds };
    for (const turtle of this.turtles.listVisibleStates())
      extendBounds(bounds, turtle, turtle.radius);
    if (!Number.isFinite(bounds.minX)) return measureBounds([[0, 0]]);
    return (this.window && intersectBounds(bounds, this.window)) ?? bounds;
  }
}
