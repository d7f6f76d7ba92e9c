import countBy from 'lodash/countBy';
import range from 'lodash/range';

import { drawDrillItemIds, listDrillLessons } from '@/domain/practice/drill';
import { drawPlacementItemIds, recommendCourse } from '@/domain/practice/placement';
import { createCurriculum, curriculum } from '@/test/fixtures/curriculum';
import { createCompletedProgress } from '@/test/fixtures/learner-records';

const TODAY = '2027-01-11';

describe('listDrillLessons', () => {
  const progress = { print: createCompletedProgress(), lists: createCompletedProgress() };

  it.each([
    ['every completed lesson', undefined, ['print', 'lists']],
    ["a module's completed lessons", 'basics', ['print']],
    ['all of a module that has no completed lesson', 'control-flow', ['conditions', 'loops']],
  ])('gives %s', (_, moduleId, expectedIds) => {
    expect(listDrillLessons(curriculum, progress, moduleId).map(({ id }) => id)).toEqual(
      expectedIds,
    );
  });
});

describe('drawDrillItemIds', () => {
  const lessons = ['a', 'b'].map((id) => ({
    id,
    moduleId: id,
    steps: [],
    drillItemIds: [`${id}/item`],
  }));

  /** With a constant random number, the weights alone determine the order. */
  function drawIds(overrides) {
    const context = { lessons, formats: {}, answers: {}, skills: [], today: TODAY };
    return drawDrillItemIds({ ...context, ...overrides }, () => 0.5);
  }

  it('draws eight items, with the formats in turn', () => {
    const formats = Object.fromEntries(
      range(20).map((index) => [index, index < 16 ? 'fill-gaps' : 'match-pairs']),
    );
    const drillItemIds = Object.keys(formats);
    const ids = drawIds({ lessons: [{ ...lessons[0], drillItemIds }], formats });
    expect(countBy(ids, (id) => formats[id])).toEqual({
      'fill-gaps': 4,
      'match-pairs': 4,
    });
  });

  it("includes a lesson's quizzes and not its exercises", () => {
    expect(drawIds({ lessons: curriculum.lessons.slice(0, 1) })).toEqual([
      'print/drill-item',
      'print/quiz',
    ]);
  });

  it('favours the weaker module', () => {
    const skills = [
      { id: 'a', level: 4 },
      { id: 'b', level: 2 },
    ];
    expect(drawIds({ skills })).toEqual(['b/item', 'a/item']);
  });

  it('favours the item that was answered longer ago', () => {
    const answers = { a: { 'a/item': { date: TODAY } }, b: { 'b/item': { date: '2027-01-04' } } };
    expect(drawIds({ answers })).toEqual(['b/item', 'a/item']);
  });
});

describe('placement', () => {
  const courses = createCurriculum({ first: ['a', 'b'], second: ['c', 'd'], projects: ['e'] });
  const listItemIds = (lessonIds) => [...lessonIds].map((id) => `${id}/drill-item`);

  it('draws from each half of every course but the projects', () => {
    expect(drawPlacementItemIds(courses)).toEqual(listItemIds('abcd'));
  });

  it.each([
    ['first', 'no correct answer', ''],
    ['first', 'one correct answer in each course', 'ac'],
    ['first', 'two misses in the first course', 'cd'],
    ['second', 'one miss in the second course', 'abc'],
    ['projects', 'one miss before a course without any', 'acd'],
    ['projects', 'no miss', 'abcd'],
  ])('recommends %s after %s', (expectedId, _, lessonIds) => {
    expect(recommendCourse(courses, listItemIds(lessonIds)).id).toBe(expectedId);
  });
});
