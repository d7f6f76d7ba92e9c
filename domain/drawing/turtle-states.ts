import type { CommandOfType, DrawingCommand } from '@/types/drawing';
import type { Point } from '@/types/geometry';

export interface TurtleState extends Point {
  id: number;
  heading: number;
  speed: number;
  shape: Omit<CommandOfType<'shape'>, 'type' | 'id'>;
  /** The distance from the turtle's position to the farthest edge of its shape. */
  radius: number;
  colors: { fill: string; outline: string };
}

const INITIAL_STATE: Omit<TurtleState, 'id'> = {
  x: 0,
  y: 0,
  heading: 0,
  speed: 3,
  shape: { polygons: [], outlineWidth: 1, isVisible: false },
  radius: 0,
  colors: { fill: '#000000', outline: '#000000' },
};

function measureRadius({ polygons, outlineWidth }: TurtleState['shape']): number {
  const points = polygons.flatMap((polygon) => polygon.points);
  return points.reduce((radius, [x, y]) => Math.max(radius, Math.hypot(x, y)), 0) + outlineWidth;
}

/** Each turtle's state after the commands applied so far. */
export class TurtleStates {
  private readonly states: TurtleState[] = [];

  /** Later commands mutate the returned state. */
  getState(id: number): TurtleState {
    return (this.states[id] ??= { ...INITIAL_STATE, id });
  }

  listVisibleStates(): TurtleState[] {
    return this.states.filter((state) => state.shape.isVisible);
  }

  applyCommand(command: DrawingCommand): void {
    if (!('id' in command)) return;
    const state = this.getState(command.id);
    if ('x' in command) {
      state.x = command.x;
      state.y = command.y;
    } else if (command.type === 'turn') {
      state.heading = command.heading;
    } else if (command.type === 'colors') {
      state.colors = command;
    } else if (command.type === 'speed') {
      state.speed = command.speed;
    } else if (command.type === 'shape') {
      state.shape = command;
      state.radius = measureRadius(command);
    }
  }
}
