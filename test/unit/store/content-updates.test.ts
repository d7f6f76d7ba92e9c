import { getLesson } from '@/domain/curriculum';
import { getStepIndex } from '@/domain/progress/lesson-progress';
import { getLessonState } from '@/domain/progress/unlocking';
import { answerStep, completeLesson } from '@/store/thunks/lessons';
import { createCurriculum } from '@/test/fixtures/curriculum';
import { entries } from '@/test/fixtures/storage-format-1.json';

import {
  finishLesson,
  getMilestoneName,
  launchApp,
  listXpEvents,
  restartApp,
  setUpClock,
} from './store-driver';

setUpClock();

// The update appends two lessons to Basics, and inserts a quiz at the start of every lesson.
const curriculum = createCurriculum({
  basics: ['print', 'variables', 'strings', 'planning', 'program'],
  'control-flow': ['conditions', 'loops'],
  'data-structures': ['lists'],
  'object-oriented': ['classes'],
  'files-errors-modules': ['files'],
  projects: ['game'],
});
curriculum.contentVersion = 'updated';
for (const { id, steps } of curriculum.lessons) steps.unshift({ id: `${id}/new`, kind: 'quiz' });

describe('a learner of format 1 who is midway through a changed lesson', () => {
  const lesson = getLesson(curriculum, 'variables');
  let store;

  beforeEach(async () => {
    ({ store } = await launchApp(entries, {}, { curriculum }));
  });

  it('resumes at the same step, with their answer and code', () => {
    const { currentStepId, attempts } = store.getState().progress.variables;
    expect(getStepIndex(lesson, currentStepId)).toBe(3);
    expect(attempts).toMatchObject({
      'variables/quiz': { passed: true },
      'variables/exercise': { code: 'total = \n', hintsUsed: 2 },
    });
  });

  it('is led to the inserted quiz by Finish, and completes the lesson with it', () => {
    store.dispatch(answerStep({ id: 'variables/exercise', kind: 'exercise' }, true));
    expect(store.dispatch(completeLesson(lesson))).toEqual({ unfinishedStepId: 'variables/new' });
    store.dispatch(answerStep({ id: 'variables/new', kind: 'quiz' }, true));
    expect(store.dispatch(completeLesson(lesson))).toMatchObject({ earnedXp: 21 });
  });

  it('keeps a completed lesson completed', () => {
    expect(store.getState().progress.print.state).toBe('completed');
  });
});

describe('a learner who had finished a course that grows', () => {
  let store;

  beforeEach(async () => {
    const app = await launchApp(entries);
    for (const lessonId of ['variables', 'strings']) finishLesson(app.store, lessonId);
    ({ store } = await restartApp(app.storage, {}, { curriculum }));
  });

  it.each([
    ['planning', 'available'],
    ['program', 'locked'],
  ])('finds the new lesson %s %s', (lessonId, expectedState) => {
    const lesson = getLesson(curriculum, lessonId);
    expect(getLessonState(curriculum, store.getState().progress, lesson)).toBe(expectedState);
  });

  it('keeps its achievement', () => {
    expect(listXpEvents(store).map(({ id }) => id)).toContain('achievement:course-basics');
  });

  it('has its new end celebrated, without a second achievement', () => {
    finishLesson(store, 'planning');
    const names = finishLesson(store, 'program').milestones.map(getMilestoneName);
    expect(names.filter((name) => name.startsWith('course'))).toEqual(['course']);
  });
});
