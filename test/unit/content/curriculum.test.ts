import countBy from 'lodash/countBy';

import { getCourseLessons } from '@/domain/curriculum';
import { countLessonItems } from '@/scripts/content/count-content';
import {
  curriculum,
  loadDrillFormats,
  loadDrillItem,
  loadExamplePrograms,
  loadLessonContent,
  loadSearchDocuments,
} from '@/services/curriculum';

const lessonContents = curriculum.lessons.map((lesson) => loadLessonContent(lesson.id));

it.each([
  [150, 'lessons'],
  [330, 'exercises'],
  [270, 'quizzes'],
  [420, 'cards'],
  [10, 'projects'],
])('ships at least %d %s', (minimum, name) => {
  expect(countLessonItems(lessonContents)[name]).toBeGreaterThanOrEqual(minimum);
});

it.each(['games', 'text', 'numbers', 'work'])('ships at least 6 examples of %s', (theme) => {
  expect(countBy(loadExamplePrograms(), 'theme')[theme]).toBeGreaterThanOrEqual(6);
});

it.each(['fill-gaps', 'order-lines', 'select-line', 'match-pairs'])(
  'ships at least 100 %s drill items',
  (format) => {
    expect(countBy(loadDrillFormats())[format]).toBeGreaterThanOrEqual(100);
  },
);

it.each(curriculum.courses.slice(0, 5))('fills a drill from the first lesson of $id', ({ id }) => {
  const [{ drillItemIds, steps }] = getCourseLessons(curriculum, id);
  expect(drillItemIds.length + countBy(steps, 'kind').quiz).toBeGreaterThanOrEqual(8);
});

it('ships at least 160 challenges', () => {
  expect(curriculum.challenges.length).toBeGreaterThanOrEqual(160);
});

it('ships at least 30 hard challenges', () => {
  expect(countBy(curriculum.challenges, 'difficulty').hard).toBeGreaterThanOrEqual(30);
});

it('starts with Python Basics', () => {
  expect(curriculum.courses[0].title).toBe('Python Basics');
});

it('points every step target of search at an existing step', () => {
  const stepIds = new Set(lessonContents.flatMap(({ steps }) => steps.map((step) => step.id)));
  expect(
    loadSearchDocuments().filter(
      ({ target }) => target.type === 'step' && !stepIds.has(target.stepId),
    ),
  ).toEqual([]);
});

it('throws for an unknown lesson id', () => {
  expect(() => loadLessonContent('absent')).toThrow('No bundled content for id "absent"');
});

it('lists the format of every drill item', () => {
  const items = curriculum.lessons.flatMap(({ drillItemIds }) => drillItemIds.map(loadDrillItem));
  expect(loadDrillFormats()).toEqual(
    Object.fromEntries(items.map(({ id, format }) => [id, format])),
  );
});

it('returns the same object for each load of a record', () => {
  expect(loadLessonContent('first-program')).toBe(loadLessonContent('first-program'));
});

it('does not load the files of other courses or of search to open a lesson', () => {
  const loadFile = jest.fn();
  jest.resetModules();
  jest.doMock('@/generated/content/courses/projects.json', loadFile);
  jest.doMock('@/generated/content/search.json', loadFile);

  jest.requireActual('@/services/curriculum').loadLessonContent('first-program');

  expect(loadFile).not.toHaveBeenCalled();
});
