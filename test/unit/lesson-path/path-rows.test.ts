import {
  findCursorIndex,
  findCursorStartIndex,
  findScrollIndex,
  listPathRows,
} from '@/domain/lesson-path/path-rows';
import { createCurriculum } from '@/test/fixtures/curriculum';
import { createCompletedProgress, createProgress } from '@/test/fixtures/learner-records';

const outline = createCurriculum({ basics: ['a', 'b', 'c', 'd'] });
const curriculum = {
  ...outline,
  modules: [
    { id: 'first', courseId: 'basics', order: 1 },
    { id: 'second', courseId: 'basics', order: 2 },
  ],
  lessons: outline.lessons.map((lesson) => ({
    ...lesson,
    moduleId: lesson.order <= 2 ? 'first' : 'second',
  })),
};

function listRows(completedLessonIds = [], otherProgress = {}) {
  const entries = completedLessonIds.map((lessonId) => [lessonId, createCompletedProgress()]);
  return listPathRows(curriculum, { ...Object.fromEntries(entries), ...otherProgress }, 'basics');
}

describe('listPathRows', () => {
  it('lists modules and lessons in order, with a connector between modules', () => {
    expect(listRows().map(({ key }) => key)).toEqual([
      'module:first',
      'lesson:a',
      'lesson:b',
      'connector:second',
      'module:second',
      'lesson:c',
      'lesson:d',
      'end',
    ]);
  });

  it('changes side only in a connector', () => {
    const rows = listRows().filter(({ segment }) => segment.entry.side !== segment.exit.side);
    expect(rows.map(({ key }) => key)).toEqual(['connector:second']);
  });

  it('counts the completed lessons of each module', () => {
    const rows = listRows(['a', 'b', 'c']).filter(({ type }) => type === 'module');
    expect(rows.map(({ completion }) => completion.completedCount)).toEqual([2, 1]);
  });

  it('makes the lesson last worked on the current one of two open lessons', () => {
    const c = createProgress({ state: 'in_progress', lastOpenedAt: '2030-01-01T00:00:00.000Z' });
    expect(listRows(['a'], { c }).filter(({ type }) => type === 'openLesson')).toMatchObject([
      { key: 'lesson:b', isCurrent: false },
      { key: 'lesson:c', isCurrent: true },
    ]);
  });
});

describe('findCursorIndex', () => {
  it.each([
    ['an unstarted course', [], 'lesson:a'],
    ['a finished module', ['a', 'b'], 'lesson:c'],
    ['a finished course', ['a', 'b', 'c', 'd'], 'end'],
    ['a lesson inserted among completed ones', ['a', 'c'], 'lesson:d'],
    ['a lesson inserted into a finished course', ['a', 'c', 'd'], 'end'],
  ])('follows the last completed lesson for %s', (_name, completedLessonIds, expectedKey) => {
    const rows = listRows(completedLessonIds);
    expect(rows[findCursorIndex(rows)].key).toBe(expectedKey);
  });
});

describe('findCursorStartIndex', () => {
  it('starts at the lesson that was just completed', () => {
    expect(findCursorStartIndex(listRows(['a', 'b']), 'b')).toBe(2);
  });

  it('starts at the cursor without a completion', () => {
    expect(findCursorStartIndex(listRows(['a', 'b']))).toBe(5);
  });

  it('starts at the cursor after the completion of an inserted lesson', () => {
    expect(findCursorStartIndex(listRows(['a', 'b']), 'a')).toBe(5);
  });
});

describe('findScrollIndex', () => {
  it('is undefined near the start of a course', () => {
    expect(findScrollIndex(listRows(['a']), 2)).toBeUndefined();
  });

  it('counts lessons, not the rows between modules', () => {
    expect(findScrollIndex(listRows(['a', 'b']), 1)).toBe(2);
  });

  it('shows the end of a finished course', () => {
    expect(findScrollIndex(listRows(['a', 'b', 'c', 'd']), 1)).toBe(6);
  });

  it('shows a lesson inserted into a finished course', () => {
    expect(findScrollIndex(listRows(['a', 'c', 'd']), 1)).toBe(1);
  });
});
