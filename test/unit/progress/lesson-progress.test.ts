import { finishLessonAttempt, getStepIndex } from '@/domain/progress/lesson-progress';
import { curriculum } from '@/test/fixtures/curriculum';
import { createProgress } from '@/test/fixtures/learner-records';

const [lesson] = curriculum.lessons;
const NOW = '2027-01-11T09:00:00.000Z';
const FIRST_TRY = { attempts: 1, passed: true };

function finishWithExercise(exerciseAttempt, fields = {}) {
  const attempts = { 'print/quiz': FIRST_TRY, 'print/exercise': exerciseAttempt };
  return finishLessonAttempt(lesson, createProgress({ attempts, ...fields }), NOW);
}

it('completes the lesson and clears its step attempts', () => {
  expect(finishWithExercise(FIRST_TRY)).toEqual({
    state: 'completed',
    currentStepId: null,
    lastOpenedAt: NOW,
    completedAt: NOW,
    completionCount: 1,
    bestScore: 1,
    hasUnaidedCompletion: true,
    attempts: {},
    passedCode: {},
  });
});

it('starts a replay without the code that passed', () => {
  const passedCode = { 'print/exercise': 'print(1)' };
  expect(finishWithExercise({ ...FIRST_TRY, code: 'print(1)' }, { passedCode }).attempts).toEqual(
    {},
  );
});

it('keeps the code of a skipped exercise for the replay', () => {
  expect(finishWithExercise({ isSkipped: true, code: 'print(' }).attempts).toMatchObject({
    'print/exercise': { isSkipped: false, code: 'print(' },
  });
});

it('scores the share of graded steps passed at the first attempt', () => {
  expect(finishWithExercise({ attempts: 2, passed: true }).bestScore).toBe(0.5);
});

it('keeps the best results and the first completion time through a worse replay', () => {
  const earlierResults = {
    bestScore: 1,
    hasUnaidedCompletion: true,
    completedAt: '2027-01-01T09:00:00.000Z',
  };
  expect(finishWithExercise({ isSkipped: true }, earlierResults)).toMatchObject(earlierResults);
});

it.each([
  ['a hint', { ...FIRST_TRY, hintsUsed: 1 }],
  ['the solution', { ...FIRST_TRY, hasUsedSolution: true }],
  ['a skip', { isSkipped: true }],
])('does not count a lesson attempt with %s as unaided', (_name, attempt) => {
  expect(finishWithExercise(attempt).hasUnaidedCompletion).toBe(false);
});

it.each([
  ['print/exercise', 2],
  ['print/removed', 0],
  [null, 0],
])('resumes step %s at index %i', (stepId, expectedIndex) => {
  expect(getStepIndex(lesson, stepId)).toBe(expectedIndex);
});
