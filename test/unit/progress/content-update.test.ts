import * as fc from 'fast-check';
import uniqueId from 'lodash/uniqueId';

import { createDraft } from '@/domain/playground/drafts';
import { reconcileWithContent } from '@/domain/progress/content-update';
import { findUnfinishedStepId, getStepIndex } from '@/domain/progress/lesson-progress';
import { findLessonToContinue, getLessonState } from '@/domain/progress/unlocking';
import { createCurriculum } from '@/test/fixtures/curriculum';
import { createCompletedProgress, createProgress } from '@/test/fixtures/learner-records';

const NOW = '2027-01-11T09:00:00.000Z';
const DRAFT = createDraft({ title: 'Example', code: 'print(1)' });

/** A learner of the course a, b, c. */
const DATA = {
  progress: {
    a: createCompletedProgress(),
    b: createProgress({
      state: 'in_progress',
      lastOpenedAt: NOW,
      currentStepId: 'b/exercise',
      attempts: { 'b/quiz': { passed: true }, 'b/exercise': { code: 'x' } },
    }),
  },
  cards: { 'a/first-card': { cardId: 'a/first-card', repetitions: 3 }, 'a/removed-card': {} },
  answers: {},
  practice: {},
  snippets: {},
  drafts: { playground: DRAFT, 'a/text': DRAFT, 'b/text': DRAFT },
};

function updateLessons(lessonIds, previousData = DATA) {
  const curriculum = createCurriculum({ course: lessonIds });
  const data = reconcileWithContent(previousData, curriculum, NOW, uniqueId);
  const states = Object.fromEntries(
    curriculum.lessons.map((lesson) => [
      lesson.id,
      getLessonState(curriculum, data.progress, lesson),
    ]),
  );
  return { curriculum, data, states };
}

function updateSteps(lessonId, localStepIds) {
  const curriculum = createCurriculum({ course: [lessonId] });
  const [lesson] = curriculum.lessons;
  lesson.steps = localStepIds.map((id) => ({ id: `${lessonId}/${id}`, kind: 'quiz' }));
  const data = reconcileWithContent(DATA, curriculum, NOW, uniqueId);
  return { lesson, data, progress: data.progress[lessonId] };
}

describe('lessons', () => {
  it('makes an inserted lesson available and keeps the later one open', () => {
    expect(updateLessons(['a', 'new', 'b', 'c']).states).toEqual({
      a: 'completed',
      new: 'available',
      b: 'in_progress',
      c: 'locked',
    });
  });

  it('unlocks the successor of a removed lesson', () => {
    expect(updateLessons(['a', 'c']).states).toEqual({ a: 'completed', c: 'available' });
  });

  it('drops the progress, cards and drafts of a removed lesson', () => {
    expect(updateLessons(['b', 'c']).data).toEqual({
      progress: { b: DATA.progress.b },
      cards: {},
      answers: {},
      practice: {},
      snippets: {},
      drafts: { playground: DRAFT, 'b/text': DRAFT },
    });
  });

  it('adds the new cards of a completed lesson and keeps existing schedules', () => {
    expect(updateLessons(['a', 'b']).data.cards).toEqual({
      'a/first-card': { cardId: 'a/first-card', repetitions: 3 },
      'a/second-card': expect.objectContaining({ repetitions: 0, dueAt: NOW }),
    });
  });
});

describe('records that are not a lesson’s', () => {
  function updateContent(records) {
    return updateLessons(['a', 'b'], { ...DATA, ...records }).data;
  }

  it.each(['anagrams', 'a/drill-item'])('keeps the progress record of %s', (id) => {
    const record = createProgress({ attempts: { [id]: { code: 'x' } } });
    expect(updateContent({ progress: { [id]: record } }).progress).toEqual({ [id]: record });
  });

  it.each(['anagrams', 'a/drill-item'])('keeps the draft of %s', (id) => {
    expect(updateContent({ drafts: { [id]: DRAFT } }).drafts).toEqual({ [id]: DRAFT });
  });

  it('keeps the attempt of a drill item in its lesson’s record', () => {
    const record = createProgress({ attempts: { 'a/drill-item': { attempts: 1 } } });
    expect(updateContent({ progress: { a: record } }).progress).toEqual({ a: record });
  });
});

describe('code typed into content that was removed', () => {
  function listSnippets(data) {
    return Object.values(data.snippets);
  }

  it('becomes a snippet when its lesson is removed', () => {
    expect(listSnippets(updateLessons(['a']).data)).toMatchObject([
      { title: 'Recovered code', code: 'x' },
    ]);
  });

  it('becomes a snippet when its step is removed', () => {
    expect(listSnippets(updateSteps('b', ['quiz']).data)).toMatchObject([{ code: 'x' }]);
  });

  it('becomes a snippet, with its files, when it was an edited example', () => {
    const draft = { ...DRAFT, code: 'print(2)', inputFiles: { 'a.txt': 'a' } };
    const { data } = updateLessons(['b'], { ...DATA, drafts: { 'a/text': draft } });
    expect(listSnippets(data)).toMatchObject([{ code: 'print(2)', inputFiles: { 'a.txt': 'a' } }]);
  });
});

describe('after any two updates', () => {
  function assertAfterUpdates(checkUpdates) {
    const idsArbitrary = fc.shuffledSubarray(['a', 'b', 'c', 'd', 'e'], { minLength: 2 });
    const property = fc.property(idsArbitrary, idsArbitrary, (firstIds, secondIds) => {
      const firstUpdate = updateLessons(firstIds);
      checkUpdates(firstUpdate, updateLessons(secondIds, firstUpdate.data));
    });
    fc.assert(property, { seed: 2027, numRuns: 500 });
  }

  it('Continue leads to an open lesson', () => {
    assertAfterUpdates((_firstUpdate, { curriculum, data, states }) => {
      expect(['available', 'in_progress']).toContain(
        states[findLessonToContinue(curriculum, data.progress).id],
      );
    });
  });

  it('a lesson that the learner unlocked, started or completed keeps its state', () => {
    assertAfterUpdates((firstUpdate, secondUpdate) => {
      for (const { id, order } of firstUpdate.curriculum.lessons) {
        const state = firstUpdate.states[id];
        const isInitialState = state === (order === 1 ? 'available' : 'locked');
        if (!isInitialState && id in secondUpdate.states)
          expect(secondUpdate.states[id]).toBe(state);
      }
    });
  });
});

describe('steps', () => {
  it('keeps a lesson completed when it gains a graded step', () => {
    expect(updateSteps('a', ['new', 'quiz']).progress.state).toBe('completed');
  });

  it('resumes at the same step after reordering', () => {
    const { lesson, progress } = updateSteps('b', ['new', 'exercise', 'quiz']);
    expect(getStepIndex(lesson, progress.currentStepId)).toBe(1);
  });

  it('drops a removed step, which then no longer blocks completion', () => {
    const { lesson, progress } = updateSteps('b', ['quiz']);
    expect(progress.currentStepId).toBeNull();
    expect(Object.keys(progress.attempts)).toEqual(['b/quiz']);
    expect(findUnfinishedStepId(lesson, progress)).toBeUndefined();
  });
});
