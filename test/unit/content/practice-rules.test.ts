import { checkChallenge, checkDrill } from '@/scripts/content/rules/practice-rules';
import { parseLesson } from '@/test/support/content-fixtures';
import {
  createChallenge,
  createFillGaps,
  createMatchPairs,
  createOrderLines,
  createSelectLine,
  parseChallenge,
  parseDrill,
} from '@/test/support/practice-fixtures';

describe('checkDrill', () => {
  function listMessages(item, lessonId = 'first') {
    return checkDrill(parseDrill([item], lessonId), [parseLesson()]).map(({ message }) => message);
  }

  it.each([createFillGaps(), createOrderLines(), createSelectLine(), createMatchPairs()])(
    'accepts a valid $format item',
    (item) => {
      expect(listMessages(item)).toEqual([]);
    },
  );

  it('reports a file that is named after no lesson', () => {
    expect(listMessages(createFillGaps(), 'absent')).toEqual(['id "absent" names no lesson']);
  });

  it.each([
    ['Duplicate step or item id "quiz"', createFillGaps({ id: 'quiz' })],
    ['code has 2 gaps, but answer has 1 tiles', createFillGaps({ answer: ['5'] })],
    ['actualOutput equals expectedOutput', createSelectLine({ actualOutput: 'x' })],
    ['Duplicate result "1"', createMatchPairs({ pairs: [...'abc'].map((name) => [name, '1']) })],
    [
      'The longest expression and result total 32 characters; the maximum is 31',
      createMatchPairs({ pairs: [...'abc'].map((name) => [name.repeat(16), name.repeat(16)]) }),
    ],
  ])('reports: %s', (message, item) => {
    expect(listMessages(item)).toEqual([message]);
  });

  it.each([
    ['four gaps', createFillGaps({ answer: [...'abcd'] })],
    ['six movable lines', createOrderLines({ code: [...'abcdef'].join('\n') })],
  ])('refuses %s', (_, item) => {
    expect(() => parseDrill([item])).toThrow('Too big');
  });
});

describe('checkChallenge', () => {
  const { tests, discussion } = createChallenge();

  function listMessages(overrides) {
    return checkChallenge(parseChallenge(overrides), ['first']).map(({ message }) => message);
  }

  it('accepts a valid challenge', () => {
    expect(listMessages({})).toEqual([]);
  });

  it.each([
    ['Unknown id "absent" in lessonIds', { lessonIds: ['absent'] }],
    ['Too few tests: 4', { tests: tests.slice(1) }],
    ['solution has 1 lines; expected 5 to 40', { solution: 'print(input())' }],
    ['solution has 41 lines; expected 5 to 40', { solution: 'pass\n'.repeat(41) }],
    ['slowSolution and a timeoutExplanation', { slowSolution: 'print(input())' }],
    ['has 0 python fences', { discussion: { ...discussion, alternative: 'None.' } }],
  ])('reports: %s', (message, overrides) => {
    expect(listMessages(overrides)).toEqual([expect.stringContaining(message)]);
  });
});
