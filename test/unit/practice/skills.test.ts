import { findWeakestSkill, listSkills } from '@/domain/practice/skills';
import { curriculum } from '@/test/fixtures/curriculum';

/** `results` has one character an answer, oldest first: `+` is correct and `-` incorrect. */
function createAnswers(lessonId, results) {
  const entries = [...results].map((result, index) => [
    `${lessonId}/${index}`,
    { isCorrect: result === '+', answeredAt: new Date(2027, 0, index).toISOString() },
  ]);
  return { [lessonId]: Object.fromEntries(entries) };
}

it.each([
  ['++++', 0],
  ['+++-------', 1],
  ['++++------', 2],
  ['+++++++---', 3],
  ['+++++++++-', 4],
  ['-----++++++++++', 4],
])('rates the answers %s as level %d', (results, expectedLevel) => {
  expect(listSkills(curriculum, createAnswers('print', results), [])[0].level).toBe(expectedLevel);
});

it('counts a solved challenge as a correct answer in the module of its lesson', () => {
  const skills = listSkills(curriculum, {}, curriculum.challenges);
  expect(skills.map(({ correctCount }) => correctCount)).toEqual([1, 0, 0, 0, 0, 0]);
});

it('finds the rated skill with the lowest share of correct answers', () => {
  const answers = {
    ...createAnswers('print', '++++-'),
    ...createAnswers('loops', '++---'),
    ...createAnswers('lists', '-'),
  };
  expect(findWeakestSkill(listSkills(curriculum, answers, [])).id).toBe('control-flow');
});
