import { createCursorKeyframes } from '@/domain/lesson-path/cursor-keyframes';
import {
  calculateMarkerX,
  createCheckerData,
  createDotData,
  createLineData,
  sampleSegment,
} from '@/domain/lesson-path/geometry';
import { listPathRows } from '@/domain/lesson-path/path-rows';
import { curriculum } from '@/services/curriculum';

const LEFT_JOINT = { side: 'left', inset: 0, direction: 0 };
const RIGHT_JOINT = { side: 'right', inset: 0, direction: 0 };
const STRAIGHT_SEGMENT = { entry: LEFT_JOINT, exit: LEFT_JOINT };
const CROSSING_SEGMENT = { entry: LEFT_JOINT, exit: RIGHT_JOINT };

function listAdjacentPairs(items) {
  return items.slice(1).map((item, index) => [items[index], item]);
}

function calculateDegrees([start, end]) {
  return (Math.atan2(end.x - start.x, end.y - start.y) * 180) / Math.PI;
}

describe.each([320, 390, 820])('rows of unequal heights at width %i', (width) => {
  const heights = [80, 160, 97.5, 420, 104];
  const rowPoints = listPathRows(curriculum, {}, 'data-structures').map(
    ({ segment, type }, index) =>
      sampleSegment(segment, { width, height: type === 'connector' ? 104 : heights[index % 5] }),
  );

  it('meet at the same x', () => {
    for (const [upper, lower] of listAdjacentPairs(rowPoints)) {
      expect(lower[0].x).toBeCloseTo(upper.at(-1).x);
    }
  });

  it('meet without a corner', () => {
    for (const [upper, lower] of listAdjacentPairs(rowPoints)) {
      expect(Math.abs(calculateDegrees(upper.slice(-2)) - calculateDegrees(lower))).toBeLessThan(
        10,
      );
    }
  });

  it('leave room for the cursor at both edges', () => {
    const edgeDistances = rowPoints.flat().map(({ x }) => Math.min(x, width - x));
    expect(Math.min(...edgeDistances)).toBeGreaterThan(56);
  });
});

describe('sampleSegment', () => {
  it('crosses from the left lane to the right lane', () => {
    const points = sampleSegment(CROSSING_SEGMENT, { width: 390, height: 104 });
    expect([points[0], points.at(-1)]).toEqual([
      { x: 64, y: 0 },
      { x: 326, y: 104 },
    ]);
  });

  it('spaces the points of a curve equally', () => {
    const points = sampleSegment(CROSSING_SEGMENT, { width: 390, height: 104 });
    for (const [start, end] of listAdjacentPairs(points)) {
      expect(Math.hypot(end.x - start.x, end.y - start.y)).toBeCloseTo(5, 0);
    }
  });
});

it('keeps a marker in the centred column of a tablet', () => {
  expect(calculateMarkerX(STRAIGHT_SEGMENT, { width: 820, height: 80 })).toBe(174);
});

describe('SVG path data', () => {
  const points = sampleSegment(STRAIGHT_SEGMENT, { width: 390, height: 40 });

  it('ends a line at the fraction', () => {
    expect(createLineData(points, 0.25)).toBe('M64 0L64 5L64 10');
  });

  it('is empty for a row that the cursor has not reached', () => {
    expect(createLineData(points, -0.5)).toBe('');
  });

  it('keeps dots half a spacing from both edges', () => {
    expect(createDotData(points, 1)).toBe('M64 10h0.1M64 30h0.1');
  });

  it('stretches the checker pattern to an even row count', () => {
    expect(createCheckerData({ width: 80, height: 110 })).toBe('M0 0h40v55H0zM40 55h40v55H40z');
  });
});

describe('createCursorKeyframes', () => {
  const keyframes = createCursorKeyframes(3, [
    { segment: STRAIGHT_SEGMENT, size: { width: 390, height: 20 } },
    { segment: STRAIGHT_SEGMENT, size: { width: 390, height: 40 } },
  ]);

  it('runs from the middle of the first row to the middle of the last', () => {
    expect(keyframes.positions).toEqual([3.5, 3.75, 4, 4.125, 4.25, 4.375, 4.5]);
  });

  it('keeps one speed across rows of different heights', () => {
    expect(keyframes.yValues.map(Math.round)).toEqual([10, 15, 20, 25, 30, 35, 40]);
  });
});
