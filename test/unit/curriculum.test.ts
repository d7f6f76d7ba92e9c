import { extractLessonId, findAdjacentLesson, getLesson } from '@/domain/curriculum';
import { curriculum } from '@/test/fixtures/curriculum';

it.each([
  ['variables', 1, 'strings'],
  ['variables', -1, 'print'],
  ['strings', 1, undefined],
  ['conditions', -1, undefined],
])('finds the neighbour of %s at offset %i within its course', (lessonId, offset, expectedId) => {
  expect(findAdjacentLesson(curriculum, getLesson(curriculum, lessonId), offset)?.id).toBe(
    expectedId,
  );
});

it('throws for an unknown id', () => {
  expect(() => getLesson(curriculum, 'missing')).toThrow('Unknown content id "missing"');
});

it('extracts the lesson id from a step id', () => {
  expect(extractLessonId('first-program/say-hello')).toBe('first-program');
});
