import { calculateCourseGrid } from '@/domain/course-grid';

it.each([
  [360, 1, 2],
  [320, 1, 1],
  [320, 0.8, 1],
  [390, 1.3, 1],
])('at width %i and font scale %f has %i columns', (listWidth, fontScale, expectedCount) => {
  expect(calculateCourseGrid(listWidth, fontScale).columnCount).toBe(expectedCount);
});

it('centres the grid on a tablet', () => {
  expect(calculateCourseGrid(820, 1)).toEqual({ columnCount: 2, cardWidth: 298, margin: 106 });
});
