import times from 'lodash/times';

import { joinSpanText } from '@/domain/inline-spans';
import { explainSelection } from '@/domain/quiz/feedback';
import {
  getCorrectSelection,
  getRetrySelection,
  gradeSelection,
  shuffleTiles,
} from '@/domain/quiz/selection';
import { createQuiz } from '@/test/support/content-fixtures';
import {
  createFillGaps,
  createMatchPairs,
  createOrderLines,
  createSelectLine,
  parseDrill,
} from '@/test/support/practice-fixtures';

const [choice, gaps, repeatedGaps, lines, faultyLine, pairs] = parseDrill([
  createQuiz(),
  createFillGaps({ otherAnswers: [['2', '5']] }),
  createFillGaps({ answer: ['5', '5'] }),
  createOrderLines({ otherAnswers: [[2, 1, 3]] }),
  createSelectLine({
    code: 'a = "x"\nprint("a")\npass\nb = 1',
    corrections: [
      { line: 2, code: 'print(a)' },
      { line: 3, code: '    pass' },
      { line: 4, code: 'b = 2' },
    ],
  }),
  createMatchPairs(),
]).items;

it.each([
  ['no choice', 'incomplete', choice, []],
  ['the right choice', 'correct', choice, [0]],
  ['an empty gap', 'incomplete', gaps, [null, 1]],
  ['the first answer', 'correct', gaps, [0, 1]],
  ['another listed answer', 'correct', gaps, [1, 0]],
  ['a distractor', 'incorrect', gaps, [0, 2]],
  ['identical tiles in either order', 'correct', repeatedGaps, [1, 0]],
  ['a missing line', 'incomplete', lines, [0, 1]],
  ['another listed order', 'correct', lines, [1, 0, 2]],
  ['an unlisted order', 'incorrect', lines, [2, 1, 0]],
  ['the line of the second correction', 'correct', faultyLine, [3]],
  ['a line without a correction', 'incorrect', faultyLine, [1]],
  ['one right pair', 'incomplete', pairs, [0, null, null]],
  ['one wrong pair', 'incorrect', pairs, [0, 2, null]],
  ['every pair', 'correct', pairs, [0, 1, 2]],
])('grades %s as %s', (_, expectedGrade, quiz, selection) => {
  expect(gradeSelection(quiz, selection)).toBe(expectedGrade);
});

it('uses each of two identical tiles once in the correct selection', () => {
  expect(getCorrectSelection(repeatedGaps)).toEqual([0, 1]);
});

it('keeps the right pairs for the next try', () => {
  expect(getRetrySelection(pairs, [0, 2, null])).toEqual([0, null, null]);
});

it('never shuffles lines into a correct order', () => {
  const grades = times(100, () => gradeSelection(shuffleTiles(lines), [0, 1, 2]));
  expect(grades).not.toContain('correct');
});

it.each([
  ['Not two.', choice, [1]],
  ['The line should be print(a). Because.', faultyLine, [2]],
  ['One fix is b = 2. Because.', faultyLine, [4]],
  ['Line 3 has the wrong indentation. Because.', faultyLine, [3]],
  ['Line 1 can stay as it is. Because.', faultyLine, [1]],
  ['print(word) does not give IndexError. Because.', pairs, [0, 2, null]],
])('explains: %s', (expectedText, quiz, selection) => {
  expect(joinSpanText(explainSelection(quiz, selection))).toBe(expectedText);
});
