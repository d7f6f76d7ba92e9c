import { createLessonAward, createStepAward } from '@/domain/rewards/awards';
import { createCompletedProgress, createProgress } from '@/test/fixtures/learner-records';

it.each([
  ['quiz', { attempts: 1 }, 5, 1],
  ['quiz', { attempts: 2 }, 2, 0],
  ['quiz', { attempts: 4 }, 2, 0],
  ['exercise', { attempts: 5 }, 10, 2],
  ['exercise', { hintsUsed: 1 }, 8, 2],
  ['exercise', { hintsUsed: 2 }, 6, 1],
  ['exercise', { hintsUsed: 3 }, 4, 1],
  ['exercise', { hintsUsed: 4 }, 4, 1],
  ['exercise', { hintsUsed: 1, hasUsedSolution: true }, 4, 1],
])(
  'awards a %s with %j %i XP, and %i XP in a replay',
  (kind, attempt, expectedXp, expectedReplayXp) => {
    const step = { id: 'print/step', kind };
    const attempts = { [step.id]: attempt };
    expect(createStepAward(step, createProgress({ attempts }))).toEqual({
      id: 'step:print/step:0',
      amount: expectedXp,
      source: kind,
    });
    expect(createStepAward(step, createCompletedProgress({ attempts }))).toEqual({
      id: 'step:print/step:1',
      amount: expectedReplayXp,
      source: kind,
    });
  },
);

it.each([
  [10, 2],
  [20, 4],
])('awards a lesson its %i XP, and %i XP in a replay', (xp, expectedReplayXp) => {
  expect(createLessonAward({ id: 'print', xp }, createProgress()).amount).toBe(xp);
  expect(createLessonAward({ id: 'print', xp }, createCompletedProgress()).amount).toBe(
    expectedReplayXp,
  );
});
