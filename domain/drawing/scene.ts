import type { CommandOfType, DrawingCommand } from '@/types/drawing';

import {
  createFillFigure,
  createTextFigure,
  createTurtleFigure,
  type Figure,
  type KeyedFigure,
} from './figures';
import { appendMark, eraseMarks, insertMark, type Layer } from './layers';
import { StrokeBuilder, type Mark } from './marks';
import { TurtleStates, type TurtleState } from './turtle-states';

export const DEFAULT_BACKGROUND = '#ffffff';
/** The time to stroke a self-crossing path grows faster than its length. */
const MAX_STROKE_SEGMENTS = 200;

/** The picture at one moment, from bottom to top. */
export interface Frame {
  background: string;
  layers: Layer[];
  /** The stroke that is still growing, and the line that is being drawn. */
  openMarks: Mark[];
  turtles: KeyedFigure[];
}

export function listMarks({ layers, openMarks }: Frame): Mark[] {
  return layers.flatMap((layer) => layer.marks).concat(openMarks);
}

function interpolateTurtle(
  turtle: TurtleState,
  command: DrawingCommand,
  progress: number,
): TurtleState {
  if (command.type === 'turn') {
    return { ...turtle, heading: command.heading - command.angle * (1 - progress) };
  }
  if (!('x' in command)) return turtle;
  const x = turtle.x + (command.x - turtle.x) * progress;
  return { ...turtle, x, y: turtle.y + (command.y - turtle.y) * progress };
}

/** The picture after the commands applied so far. */
export class Scene {
  commandCount = 0;
  private readonly turtles = new TurtleStates();
  /** By turtle id. A turtle at rest keeps its figure, which then is not rendered again. */
  private readonly turtleFigures: (KeyedFigure | undefined)[] = [];
  private background = DEFAULT_BACKGROUND;
  private layers: Layer[] = [];
  private stroke: StrokeBuilder | null = null;

  applyCommand(command: DrawingCommand): void {
    if ('id' in command) {
      this.drawCommand(command, this.turtles.getState(command.id));
      this.turtles.applyCommand(command);
      this.turtleFigures[command.id] = undefined;
    } else if (command.type === 'background') {
      this.background = command.color;
    }
    this.commandCount++;
  }

  /** Shows `progress`, from 0 to 1, of `nextCommand` without applying it. */
  createFrame(nextCommand?: DrawingCommand, progress = 0): Frame {
    const openMarks = this.stroke?.segmentCount ? [this.stroke.createMark('openStroke')] : [];
    let movingTurtle: TurtleState | undefined;
    if (nextCommand && 'id' in nextCommand && progress > 0) {
      const turtle = this.turtles.getState(nextCommand.id);
      movingTurtle = interpolateTurtle(turtle, nextCommand, progress);
      if (nextCommand.type === 'line' && this.stroke) {
        const line = new StrokeBuilder(this.stroke.style);
        line.addLine(this.commandCount, turtle, movingTurtle);
        openMarks.push(line.createMark('openLine'));
      }
    }
    const turtles = this.turtles
      .listVisibleStates()
      .map((turtle) =>
        turtle.id === movingTurtle?.id
          ? createTurtleFigure(movingTurtle)
          : (this.turtleFigures[turtle.id] ??= createTurtleFigure(turtle)),
      );
    return { background: this.background, layers: this.layers, openMarks, turtles };
  }

  private drawCommand(command: DrawingCommand, turtle: TurtleState): void {
    if (this.stroke?.segmentCount === MAX_STROKE_SEGMENTS) this.startStroke(this.stroke.style);
    switch (command.type) {
      case 'line':
        return this.stroke?.addLine(this.commandCount, turtle, command);
      case 'dot':
        return this.stroke?.addDot(this.commandCount, turtle);
      case 'stroke':
        return this.startStroke(command);
      case 'fill':
        return this.addMark(command, createFillFigure(command), command.startIndex);
      case 'stamp':
        return this.addMark(command, createTurtleFigure(turtle), this.commandCount);
      case 'text':
        return this.addMark(command, createTextFigure(command, turtle), this.commandCount);
      case 'erase':
        this.closeStroke();
        this.layers = eraseMarks(this.layers, command);
    }
  }

  private startStroke(style: CommandOfType<'stroke'>): void {
    this.closeStroke();
    this.stroke = new StrokeBuilder(style);
  }

  private closeStroke(): void {
    if (this.stroke?.segmentCount) this.layers = appendMark(this.layers, this.stroke.createMark());
    this.stroke = null;
  }

  private addMark(
    { type, id }: CommandOfType<'fill' | 'stamp' | 'text'>,
    figure: Figure,
    orderIndex: number,
  ): void {
    this.closeStroke();
    const commandIndexes = [this.commandCount];
    const key = `${this.commandCount}`;
    const mark = { ...figure, key, kind: type, turtleId: id, orderIndex, commandIndexes };
    this.layers = insertMark(this.layers, mark);
  }
}
