import { calculatePlaybackRate, DrawingPlayer } from '@/domain/drawing/playback';
import { DrawingRecorder } from '@/domain/drawing/recorder';
import { listMarks } from '@/domain/drawing/scene';
import { createLargeDrawing } from '@/scripts/bench/large-drawing';
import { CORNER_COMMANDS, drawLineTo, startStroke } from '@/test/support/drawing-fixtures';

const recordDrawing = (commands) => new DrawingRecorder().append(commands);
const listPaths = ({ frame }) => listMarks(frame).map((mark) => mark.elements[0].pathData);

function listFramesToEnd(commands) {
  const drawing = recordDrawing(commands);
  const player = new DrawingPlayer();
  const results = [player.seek(drawing, Infinity)];
  while (!results.at(-1).isComplete) results.push(player.seek(drawing, Infinity));
  return results.map(({ frame }) => frame);
}

it('shows part of the line that is being drawn', () => {
  const result = new DrawingPlayer().seek(recordDrawing(CORNER_COMMANDS), 1_250);
  expect(listPaths(result)).toEqual(['M0 0L100 0', 'M100 0L100 25']);
});

describe('keys', () => {
  const shape = { type: 'shape', id: 0, polygons: [], outlineWidth: 1, isVisible: true };
  const drawing = recordDrawing([
    shape,
    ...CORNER_COMMANDS,
    { type: 'stamp', id: 0 },
    startStroke(),
    drawLineTo(0, 100),
    drawLineTo(0, 0),
  ]);

  function listKeys(timeMs) {
    const { frame } = new DrawingPlayer().seek(drawing, timeMs);
    return [...listMarks(frame), ...frame.turtles].map(({ key }) => key);
  }

  it('of the moving figures stay the same from one stroke to the next', () => {
    expect(listKeys(1_500)).toEqual(['openStroke', 'openLine', 'turtle0']);
    expect(listKeys(3_500).slice(-3)).toEqual(['openStroke', 'openLine', 'turtle0']);
  });

  it('of a finished stroke and a stamp are their first command indexes', () => {
    expect(listKeys(3_500).slice(0, -3)).toEqual(['3', '5']);
  });
});

it('seeks backwards', () => {
  const drawing = recordDrawing(CORNER_COMMANDS);
  const player = new DrawingPlayer();
  player.seek(drawing, 2_000);
  expect(listPaths(player.seek(drawing, 1_000))).toEqual(['M0 0L100 0']);
});

it('shows whole frames between the updates of a program that turned animation off', () => {
  const drawing = recordDrawing([
    { type: 'tracer', updateInterval: 0 },
    ...CORNER_COMMANDS,
    { type: 'pause', durationMs: 16 },
    drawLineTo(0, 0),
  ]);
  expect(listPaths(new DrawingPlayer().seek(drawing, 8))).toEqual(['M0 0L100 0L100 100']);
});

it('speeds a long animation up to eight seconds', () => {
  expect(calculatePlaybackRate(recordDrawing([{ type: 'pause', durationMs: 24_000 }]), 0)).toBe(3);
});

it('crops the picture to the window of the program', () => {
  const window = {
    type: 'window',
    corners: [
      [-50, -50],
      [50, 50],
    ],
  };
  const { bounds } = recordDrawing([window, startStroke(), drawLineTo(900, 0)]);
  expect(bounds).toEqual({ minX: -1, minY: -1, maxX: 50, maxY: 1 });
});

describe('100,000 lines in 5,000 colours', () => {
  const commands = createLargeDrawing(100_000, 5_000);

  it('add at most 100 paths in one frame', () => {
    const counts = listFramesToEnd(commands).map((frame) => listMarks(frame).length);
    const increases = counts.map((count, index) => count - (counts[index - 1] ?? 0));
    expect(Math.max(...increases)).toBeLessThanOrEqual(100);
  });

  it('are all drawn, in at most 13 bitmaps', () => {
    const frame = listFramesToEnd(commands).at(-1);
    expect(listMarks(frame).flatMap((mark) => mark.commandIndexes)).toHaveLength(100_000);
    expect(frame.layers.length).toBeLessThanOrEqual(13);
  });

  it('lie above a fill that began before them', () => {
    const fill = { type: 'fill', id: 0, startIndex: 0, color: '#00ff00', points: [[0, 0]] };
    expect(listMarks(listFramesToEnd(commands.concat(fill)).at(-1))[0].kind).toBe('fill');
  });

  it('leave no bitmap after they are erased', () => {
    const erasure = { type: 'erase', id: 0, startIndex: 0, endIndex: commands.length };
    expect(listFramesToEnd(commands.concat(erasure)).at(-1).layers).toEqual([]);
  });
});
