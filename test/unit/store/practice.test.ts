import range from 'lodash/range';

import { listMistakes } from '@/domain/practice/answers';
import { progressReset } from '@/store/events';
import { selectSkills } from '@/store/practice-selectors';
import { selectToday } from '@/store/selectors';
import { firstTryAnswered } from '@/store/slices/answers';
import {
  practiceCodeEdited,
  practicePassed,
  practiceRestarted,
  practiceSolutionRevealed,
} from '@/store/slices/practice';
import { solutionRevealed } from '@/store/slices/progress';
import { settingsChanged } from '@/store/slices/settings';
import { answerStep } from '@/store/thunks/lessons';
import { answerPracticeItem } from '@/store/thunks/practice';
import { createCurriculum, curriculum } from '@/test/fixtures/curriculum';

import {
  advanceClock,
  createTestStore,
  finishLesson,
  getLearnerData,
  getTotalXp,
  launchApp,
  listXpEvents,
  restartApp,
  setUpClock,
} from './store-driver';

const ITEM_ID = 'print/drill-item';
const QUIZ = { id: 'print/quiz', kind: 'quiz' };
const EXERCISE = { id: 'print/exercise', kind: 'exercise' };

setUpClock();

function getMistakes(store) {
  return listMistakes(store.getState().answers, selectToday(store.getState()));
}

/** Each answer is a day of January 2027 and whether it is correct. */
function createStoreWithAnswers(...answers) {
  const store = createTestStore();
  for (const [day, isCorrect] of answers) {
    advanceClock(store, `2027-01-${day}T09:00`);
    store.dispatch(answerPracticeItem(ITEM_ID, isCorrect));
  }
  return store;
}

describe('mistakes', () => {
  it('keeps a lesson quiz that was answered incorrectly and then correctly', () => {
    const store = createTestStore();
    store.dispatch(answerStep(QUIZ, false));
    store.dispatch(answerStep(QUIZ, true));
    expect(getMistakes(store)).toEqual([{ id: QUIZ.id, pendingCorrectionCount: 2, isDue: false }]);
  });

  it('lists an exercise that needed the solution', () => {
    const store = createTestStore();
    store.dispatch(solutionRevealed({ stepId: EXERCISE.id }));
    store.dispatch(answerStep(EXERCISE, true));
    expect(getMistakes(store)).toMatchObject([{ id: EXERCISE.id }]);
  });

  it('omits an exercise that only failed a check', () => {
    const store = createTestStore();
    store.dispatch(answerStep(EXERCISE, false));
    expect(getMistakes(store)).toEqual([]);
  });

  it('falls due on the next day', () => {
    const store = createStoreWithAnswers([11, false]);
    advanceClock(store, '2027-01-12T00:00');
    expect(getMistakes(store)).toMatchObject([{ isDue: true }]);
  });

  it('leaves after correct answers on two later days', () => {
    expect(getMistakes(createStoreWithAnswers([11, false], [12, true], [14, true]))).toEqual([]);
  });

  it('counts two correct answers on one day once', () => {
    const store = createStoreWithAnswers([11, false], [12, true], [12, true]);
    expect(getMistakes(store)).toMatchObject([{ pendingCorrectionCount: 1 }]);
  });

  it('needs two correct answers again after another incorrect one', () => {
    const store = createStoreWithAnswers([11, false], [12, true], [13, false]);
    expect(getMistakes(store)).toMatchObject([{ pendingCorrectionCount: 2 }]);
  });
});

describe('XP', () => {
  it('is 1 from the source "quiz" for a correct first try', () => {
    expect(listXpEvents(createStoreWithAnswers([11, true]))).toMatchObject([
      { amount: 1, source: 'quiz' },
    ]);
  });

  it('is not awarded for an incorrect first try', () => {
    expect(getTotalXp(createStoreWithAnswers([11, false]))).toBe(0);
  });

  it('stops at 30 a day and resumes on the next', () => {
    const answers = [...range(35).map(() => [11, true]), [12, true]];
    expect(getTotalXp(createStoreWithAnswers(...answers))).toBe(31);
  });
});

it.each(['cards', 'progress'])('leaves %s unchanged', (sliceName) => {
  const store = createTestStore();
  finishLesson(store, 'print');
  const expectedSlice = store.getState()[sliceName];
  store.dispatch(answerPracticeItem('variables/quiz', true));
  expect(store.getState()[sliceName]).toBe(expectedSlice);
});

describe('a solved challenge', () => {
  const pass = { exerciseId: 'gift-card-pair', code: '' };

  function countCorrectSetAnswers(...actions) {
    const store = createTestStore();
    for (const action of actions) store.dispatch(action);
    return selectSkills(store.getState()).find(({ title }) => title === 'Sets').correctCount;
  }

  it('counts towards a skill', () => {
    expect(countCorrectSetAnswers(practicePassed(pass))).toBe(1);
  });

  it('does not count when it needed the solution', () => {
    expect(countCorrectSetAnswers(practiceSolutionRevealed(pass), practicePassed(pass))).toBe(0);
  });
});

describe('restarting an exercise', () => {
  const edit = { exerciseId: EXERCISE.id, code: 'print(1)' };

  it('keeps code that has not passed', () => {
    const store = createTestStore();
    store.dispatch(practiceCodeEdited(edit));
    store.dispatch(practiceRestarted(edit));
    expect(store.getState().practice[EXERCISE.id].code).toBe('print(1)');
  });

  it('keeps the passing code for restoring', () => {
    const store = createTestStore();
    store.dispatch(practicePassed(edit));
    store.dispatch(practiceRestarted(edit));
    expect(store.getState().practice[EXERCISE.id]).toMatchObject({
      passed: false,
      code: null,
      passedCode: 'print(1)',
    });
  });

  it('keeps code that was edited after it passed', () => {
    const store = createTestStore();
    store.dispatch(practicePassed(edit));
    store.dispatch(practiceCodeEdited({ ...edit, code: 'print(2)' }));
    store.dispatch(practiceRestarted(edit));
    expect(store.getState().practice[EXERCISE.id].code).toBe('print(2)');
  });
});

describe('records', () => {
  async function launchWithPractice() {
    const app = await launchApp();
    app.store.dispatch(answerPracticeItem(ITEM_ID, false));
    app.store.dispatch(practiceCodeEdited({ exerciseId: 'anagrams', code: 'print(1)' }));
    app.store.dispatch(settingsChanged({ recommendedCourseId: 'projects' }));
    return app;
  }

  it('survive a restart with a content update', async () => {
    const { storage, store } = await launchWithPractice();
    const dependencies = { curriculum: createCurriculum({ basics: ['new', 'print'] }) };
    const restartedApp = await restartApp(storage, {}, dependencies);
    expect(getLearnerData(restartedApp.store)).toEqual(getLearnerData(store));
  });

  it('lose the mistake of a removed item', async () => {
    const { storage } = await launchWithPractice();
    const lessons = curriculum.lessons.map((lesson) => ({ ...lesson, drillItemIds: [] }));
    const { store } = await restartApp(storage, {}, { curriculum: { ...curriculum, lessons } });
    expect(getMistakes(store)).toEqual([]);
  });

  it('lose the mistake of a step that is no longer graded', async () => {
    const { storage, store } = await launchApp();
    store.dispatch(answerStep(QUIZ, false));
    const steps = [{ id: QUIZ.id, kind: 'text' }];
    const lessons = curriculum.lessons.with(0, { ...curriculum.lessons[0], steps });
    const restartedApp = await restartApp(storage, {}, { curriculum: { ...curriculum, lessons } });
    expect(getMistakes(restartedApp.store)).toEqual([]);
  });

  it('keep the code of a removed challenge as a snippet', async () => {
    const { storage } = await launchWithPractice();
    const { store } = await restartApp(
      storage,
      {},
      { curriculum: { ...curriculum, challenges: [] } },
    );
    expect(Object.values(store.getState().snippets)).toMatchObject([{ code: 'print(1)' }]);
  });

  it('are cleared by Reset progress', async () => {
    const { storage, store } = await launchWithPractice();
    store.dispatch(progressReset());
    const restartedApp = await restartApp(storage);
    expect(getLearnerData(restartedApp.store)).toEqual(getLearnerData(createTestStore()));
  });

  it('do not grow over five years of daily answers', () => {
    const store = createTestStore();
    const recordLengths = range(5 * 365).map((dayIndex) => {
      const now = new Date(2027, 0, dayIndex).toISOString();
      store.dispatch(firstTryAnswered({ itemId: ITEM_ID, isCorrect: true, now }));
      return JSON.stringify(store.getState().answers).length;
    });
    expect(new Set(recordLengths).size).toBe(1);
  });
});
