import type { DrawingCommand, StoredPicture } from '@/types/drawing';

import { DrawingRecorder, type Drawing } from './recorder';

/** The drawing of one hidden turtle that makes `picture`. */
export function convertToDrawing({ background, marks }: StoredPicture): Drawing {
  const id = 0;
  const commands: DrawingCommand[] = [{ type: 'background', color: background }];
  for (const { kind, color, width, points } of marks) {
    if (kind === 'fill') {
      commands.push({ type: 'fill', id, startIndex: commands.length, color, points });
      continue;
    }
    commands.push({ type: 'stroke', id, color, width });
    points.forEach(([x, y], index) => commands.push({ type: index ? 'line' : 'jump', id, x, y }));
    if (kind === 'dot') commands.push({ type: 'dot', id });
  }
  return new DrawingRecorder().append(commands);
}
