import { getCourseLessons } from '@/domain/curriculum';
import {
  calculateCompletion,
  findLessonToContinue,
  getLessonState,
} from '@/domain/progress/unlocking';
import { createCurriculum } from '@/test/fixtures/curriculum';
import { createProgress } from '@/test/fixtures/learner-records';

const curriculum = createCurriculum({ first: ['a', 'b', 'c'], second: ['x', 'y'] });

/** Each lesson was opened a day after the one listed before it. */
function createHistory(statesByLessonId) {
  return Object.fromEntries(
    Object.entries(statesByLessonId).map(([lessonId, state], index) => [
      lessonId,
      createProgress({ state, lastOpenedAt: `2027-01-1${index}T09:00:00.000Z` }),
    ]),
  );
}

it.each([
  [{}, 'available locked locked available locked'],
  [{ a: 'in_progress' }, 'in_progress locked locked available locked'],
  [{ a: 'completed' }, 'completed available locked available locked'],
  [{ x: 'completed' }, 'available locked locked completed available'],
])('after %j the lessons are: %s', (states, expectedStates) => {
  const progress = createHistory(states);
  expect(
    curriculum.lessons.map((lesson) => getLessonState(curriculum, progress, lesson)).join(' '),
  ).toBe(expectedStates);
});

it('rounds the percentage down', () => {
  const progress = createHistory({
    a: 'completed',
    b: 'completed',
    c: 'in_progress',
    x: 'completed',
  });
  expect(calculateCompletion(getCourseLessons(curriculum, 'first'), progress)).toEqual({
    completedCount: 2,
    totalCount: 3,
    percent: 66,
  });
});

it.each([
  ['the first lesson for a new learner', {}, 'a'],
  ['the unfinished lesson last worked on', { a: 'in_progress', x: 'in_progress' }, 'x'],
  ['the next lesson of that course', { a: 'in_progress', x: 'completed' }, 'y'],
  [
    'the first unfinished lesson after a course ends',
    { a: 'completed', x: 'completed', y: 'completed' },
    'b',
  ],
  [
    'nothing when all are completed',
    { a: 'completed', b: 'completed', c: 'completed', x: 'completed', y: 'completed' },
    undefined,
  ],
])('continues with %s', (_name, states, expectedId) => {
  expect(findLessonToContinue(curriculum, createHistory(states))?.id).toBe(expectedId);
});
