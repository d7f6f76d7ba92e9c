import type { DrawingCommand } from '@/types/drawing';

export const startStroke = (color = '#000000', id = 0): DrawingCommand => ({
  type: 'stroke',
  id,
  color,
  width: 2,
});

export const drawLineTo = (x: number, y: number, id = 0): DrawingCommand => ({
  type: 'line',
  id,
  x,
  y,
});

/** Two red lines, each of which takes one second. */
export const CORNER_COMMANDS: DrawingCommand[] = [
  { type: 'speed', id: 0, speed: 1 },
  startStroke('#ff0000'),
  drawLineTo(100, 0),
  drawLineTo(100, 100),
];
