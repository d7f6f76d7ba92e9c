import { fireEvent, screen } from '@testing-library/react-native';

import { Question } from '@/components/quiz/question';
import { QuizView } from '@/components/quiz/quiz-view';
import { getCorrectSelection } from '@/domain/quiz/selection';
import { performAction, renderApp } from '@/test/support/render-app';

import { answerQuiz, openFirstQuiz, openTab, pressButtons } from './learner-actions';

/** The items are random, so this selects through `Question`; the formats have their own tests. */
async function answerItemCorrectly() {
  const question = screen.UNSAFE_getByType(Question);
  const { quiz } = question.props;
  await performAction(() => fireEvent(question, 'change', getCorrectSelection(quiz)));
  if (quiz.format !== 'match-pairs') await pressButtons('Check');
}

async function answerItemsCorrectly(itemCount) {
  for (let index = 0; index < itemCount; index += 1) {
    await answerItemCorrectly();
    await pressButtons(/^(Continue|Finish)$/);
  }
}

describe('a drill', () => {
  it('awards 1 XP for each of its eight items', async () => {
    await renderApp({ completedLessonCount: 1 });
    await pressButtons(/^Drill/);
    await answerItemsCorrectly(8);
    expect(screen.getByLabelText('+8 XP earned')).toBeOnTheScreen();
  });

  it('counts consecutive correct answers from the third', async () => {
    await renderApp({ completedLessonCount: 1 });
    await pressButtons(/^Drill/);
    await answerItemsCorrectly(2);
    await answerItemCorrectly();
    expect(screen.getByText('3 in a row!')).toBeOnTheScreen();
  });

  it('lists a lesson once, however many of its items were missed', async () => {
    await renderApp({ completedLessonCount: 1 });
    await pressButtons(/^Drill/);
    for (let index = 0; index < 2; index += 1) {
      await performAction(() => fireEvent(screen.UNSAFE_getByType(QuizView), 'answer', false));
      await answerItemsCorrectly(1);
    }
    await answerItemsCorrectly(6);
    expect(screen.getByLabelText('Your first program, 2 mistakes')).toBeOnTheScreen();
  });

  it('asks for a lesson while none is completed', async () => {
    await renderApp();
    await pressButtons(/^Drill/);
    expect(screen.getByText('One lesson first')).toBeOnTheScreen();
  });

  it('starts on a module from its row in Skills', async () => {
    await renderApp();
    await openTab('Profile');
    await pressButtons('0 strong skills', /^Numbers, Too few answers to tell/);
    expect(screen.getByText('Drill · Numbers')).toBeOnTheScreen();
  });
});

it('lists a wrong lesson answer as a mistake for tomorrow', async () => {
  await renderApp();
  await openFirstQuiz();
  await answerQuiz('"Good morning"');
  await pressButtons('Close lesson', 'Mistakes, Tomorrow');
  expect(screen.getByText('Back tomorrow')).toBeOnTheScreen();
});

it("keeps the placement's recommendation on Home", async () => {
  await renderApp();
  await pressButtons(/^Know some Python/, 'Start');
  await answerItemsCorrectly(2);
  await pressButtons(...Array(8).fill('Skip'), 'Not now');
  expect(
    screen.getByLabelText('Control Flow & Functions Suggested by your placement'),
  ).toBeOnTheScreen();
});

it('repeats a forgotten card without changing any record', async () => {
  const { storage } = await renderApp({ completedLessonCount: 1 });
  await openTab('Review');
  for (const grade of [/^Again/, /^Good/, /^Good/]) await pressButtons('Show answer', grade);
  const expectedEntries = storage.getEntries();

  await pressButtons('Go over 1 card again', 'Show answer', 'Not yet', 'Show answer', 'Got it');

  expect(storage.getEntries()).toEqual(expectedEntries);
});
