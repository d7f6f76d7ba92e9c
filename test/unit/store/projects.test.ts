/** @jest-environment ./test/support/time-zone-environment.js */
import { applyLearnerBase, findProjectBase } from '@/domain/exercise/project';
import { curriculum, loadLessonContent } from '@/services/curriculum';
import { progressReset } from '@/store/events';
import { selectSnippets } from '@/store/selectors';
import { exerciseCodeEdited, projectBaseSwitched } from '@/store/slices/progress';
import { gradeExercise, saveProjectProgram } from '@/store/thunks/exercises';
import { renameSnippet, saveSnippet } from '@/store/thunks/snippets';

import { finishLesson, launchApp, restartApp, setUpClock, waitForWrites } from './store-driver';

setUpClock();

const REAL_CONTENT = { curriculum, loadLessonContent };
const LESSON_IDS = ['guessing-game-one-guess', 'guessing-game-loop', 'guessing-game-rounds'];

function listExercises(lessonId) {
  return loadLessonContent(lessonId).steps.filter((step) => step.kind === 'exercise');
}

const [FIRST_STEP, SECOND_STEP, THIRD_STEP] = listExercises('guessing-game-one-guess');
const LAST_STEP = listExercises('guessing-game-rounds').at(-1);

let store;
let storage;
beforeEach(async () => {
  ({ store, storage } = await launchApp({}, {}, REAL_CONTENT));
});

function getBase(step) {
  return findProjectBase(step, { progress: store.getState().progress, loadLessonContent });
}

function getLearnerStep(step) {
  return applyLearnerBase(step, getBase(step));
}

function typeCode(step, code) {
  store.dispatch(exerciseCodeEdited({ stepId: step.id, code }));
}

function passExercise(step, code) {
  typeCode(step, code);
  store.dispatch(gradeExercise(step, true, code));
}

function finishProjectLesson(lessonId = 'guessing-game-rounds') {
  finishLesson(store, lessonId);
  return store.dispatch(saveProjectProgram(lessonId));
}

function listSnippetCode() {
  return selectSnippets(store.getState()).map((snippet) => snippet.code);
}

it('starts every bundled project exercise with the solution of its base', () => {
  const steps = curriculum.lessons.flatMap(({ id }) => listExercises(id)).filter(getBase);
  const mismatches = steps.filter(
    (step) => !step.starterCode.startsWith(`${getBase(step).referenceCode}\n`),
  );
  expect(steps).not.toEqual([]);
  expect(mismatches).toEqual([]);
});

it('collects the code of all nine exercises, across lessons and restarts', async () => {
  let stepNumber = 0;
  for (const lessonId of LESSON_IDS) {
    for (const step of listExercises(lessonId)) {
      passExercise(step, `${getLearnerStep(step).starterCode}# mine ${++stepNumber}`);
    }
    finishProjectLesson(lessonId);
    ({ store, storage } = await restartApp(storage, {}, REAL_CONTENT));
  }
  expect(
    listSnippetCode()[0]
      .match(/(?<=# mine )\d/g)
      .join(''),
  ).toBe('123456789');
});

describe('an exercise', () => {
  it('starts from the reference when no earlier code is stored', () => {
    expect(getLearnerStep(LAST_STEP)).toEqual(LAST_STEP);
  });

  it('starts from the passing code, not from a later edit', () => {
    passExercise(FIRST_STEP, 'mine = 1\n');
    typeCode(FIRST_STEP, 'x');
    expect(getLearnerStep(SECOND_STEP).starterCode).toMatch(/^mine = 1\n\ndef parse_guess/);
  });

  it('takes the part of a skipped exercise from the reference', () => {
    passExercise(FIRST_STEP, 'mine = 1');
    expect(getLearnerStep(THIRD_STEP).starterCode).toMatch(
      /^mine = 1\n[^]*if 1 <= guess <= highest/,
    );
  });

  it('keeps the caret at its own part', () => {
    passExercise(FIRST_STEP, 'mine = 1');
    const { starterCode, caretOffset } = getLearnerStep(SECOND_STEP);
    expect(starterCode.slice(0, caretOffset)).toMatch(/# Fix the condition below\.$/);
  });

  it('takes its own part along to the reference version', () => {
    passExercise(FIRST_STEP, 'mine = 1');
    typeCode(SECOND_STEP, 'mine = 1\n\npart = 2');
    store.dispatch(projectBaseSwitched({ stepId: SECOND_STEP.id, base: getBase(SECOND_STEP) }));
    expect(store.getState().progress[LESSON_IDS[0]].attempts[SECOND_STEP.id]).toMatchObject({
      code: `${FIRST_STEP.solution}\n\npart = 2`,
      inactiveCode: 'mine = 1\n\npart = 2',
    });
  });

  it('starts from a passed attempt that was stored without passedCode', async () => {
    passExercise(FIRST_STEP, 'mine = 1');
    const { passedCode: _passedCode, ...record } = store.getState().progress[LESSON_IDS[0]];
    const entries = { 'snakelet:v1:progress:guessing-game-one-guess:0': JSON.stringify(record) };
    ({ store } = await launchApp(entries, {}, REAL_CONTENT));
    expect(getBase(SECOND_STEP).learnerCode).toBe('mine = 1');
  });

  it('starts from the reference after a reset', () => {
    passExercise(FIRST_STEP, 'mine = 1');
    store.dispatch(progressReset());
    expect(getLearnerStep(SECOND_STEP)).toEqual(SECOND_STEP);
  });
});

describe('the snippet', () => {
  it('holds the last passing code, not a later edit', () => {
    passExercise(LAST_STEP, 'mine = 1');
    typeCode(LAST_STEP, 'x');
    finishProjectLesson();
    expect(listSnippetCode()).toEqual(['mine = 1']);
  });

  it('holds the code of an earlier exercise when the last one never passed', () => {
    passExercise(THIRD_STEP, 'mine = 1');
    typeCode(LAST_STEP, 'x');
    finishProjectLesson();
    expect(listSnippetCode()).toEqual(['mine = 1']);
  });

  it('is not created when no code passed', () => {
    typeCode(LAST_STEP, 'x');
    expect(finishProjectLesson()).toBeNull();
  });

  it.each([0, 1, 2, 3, 5, 8])('is recoverable when Finish stops after %i writes', async (count) => {
    passExercise(LAST_STEP, 'mine = 1');
    await waitForWrites();
    storage.remainingWriteCount = count;
    finishProjectLesson();
    ({ store } = await restartApp(storage, {}, REAL_CONTENT));
    const { state } = store.getState().progress['guessing-game-rounds'];
    if (state !== 'completed') finishProjectLesson();
    expect(listSnippetCode()).toEqual(['mine = 1']);
  });

  describe('once saved', () => {
    let snippetId;
    beforeEach(() => {
      passExercise(LAST_STEP, 'first = 1');
      store.dispatch(saveProjectProgram('guessing-game-rounds'));
      [snippetId] = Object.keys(store.getState().snippets);
    });

    it('follows the next passing code', () => {
      passExercise(LAST_STEP, 'second = 2');
      finishProjectLesson();
      expect(listSnippetCode()).toEqual(['second = 2']);
    });

    it('keeps its code when other code passes in a replay', () => {
      finishProjectLesson();
      passExercise(LAST_STEP, 'second = 2');
      passExercise(LAST_STEP, 'third = 3');
      expect(listSnippetCode()).toEqual(['first = 1']);
    });

    it('keeps its code when the reference version passes', () => {
      store.dispatch(projectBaseSwitched({ stepId: LAST_STEP.id, base: getBase(LAST_STEP) }));
      passExercise(LAST_STEP, LAST_STEP.solution);
      expect(listSnippetCode()).toEqual(['first = 1']);
    });

    it('keeps an edit made in the Playground', () => {
      store.dispatch(saveSnippet({ title: 'Guessing game', code: 'edited = 1' }, { snippetId }));
      passExercise(LAST_STEP, 'second = 2');
      expect(finishProjectLesson()).toBeNull();
      expect(listSnippetCode()).toEqual(['edited = 1']);
    });

    it('keeps its code after a rename', () => {
      store.dispatch(renameSnippet(snippetId, 'Version 1'));
      passExercise(LAST_STEP, 'second = 2');
      expect(listSnippetCode()).toEqual(['first = 1']);
    });
  });
});
