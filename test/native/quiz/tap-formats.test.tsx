import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen, within } from '@testing-library/react-native';

import { QuizBody } from '@/components/quiz/quiz-body';
import { QuizView } from '@/components/quiz/quiz-view';
import { getAnnouncements } from '@/test/native/screens/system-events';
import {
  createFillGaps,
  createMatchPairs,
  createOrderLines,
  createSelectLine,
  parseDrill,
} from '@/test/support/practice-fixtures';
import { advanceTime, performAction } from '@/test/support/render-app';

const HOST = { header: null, continueLabel: 'Continue', onContinue: () => {} };
const onAnswer = jest.fn();

async function renderQuiz(item, attempt = { passed: false }) {
  const [step] = parseDrill([item]).items;
  render(<QuizView step={step} attempt={attempt} xp={1} host={HOST} onAnswer={onAnswer} />, {
    wrapper: NavigationContainer,
  });
  await advanceTime();
}

async function pressLabels(...labels) {
  for (const label of labels)
    await performAction(() => fireEvent.press(screen.getByLabelText(label)));
}

describe('fill-gaps', () => {
  beforeEach(() => renderQuiz(createFillGaps()));

  it('accepts the right tiles', async () => {
    await pressLabels('Place 5', 'Place 2', 'Check');
    expect(onAnswer.mock.calls).toEqual([[true]]);
  });

  it('disables Check while a gap is empty', async () => {
    await pressLabels('Place 5');
    expect(screen.getByLabelText('Check')).toBeDisabled();
  });

  it('fills the gap that was emptied', async () => {
    await pressLabels('Place 1', 'Place 2', 'Remove 1 from gap 1', 'Place 5');
    expect(screen.getByLabelText('Remove 5 from gap 1')).toBeOnTheScreen();
  });

  it('keeps the tiles out of the scrolling body', () => {
    expect(within(screen.UNSAFE_getByType(QuizBody)).queryByLabelText('Tiles')).toBeNull();
  });

  it('announces a placed tile to a screen reader', async () => {
    await pressLabels('Place 5');
    expect(getAnnouncements()).toContain('5 in gap 1');
  });

  it('places the answer on request after a wrong one', async () => {
    await pressLabels('Place 1', 'Place 2', 'Check', 'Show answer', 'Check');
    expect(onAnswer.mock.calls).toEqual([[false], [true]]);
  });
});

it('accepts lines in the right order', async () => {
  await renderQuiz(createOrderLines());
  await pressLabels('Add line: a = 1', 'Add line: a += 1', 'Add line: print(a)', 'Check');
  expect(onAnswer.mock.calls).toEqual([[true]]);
});

describe('select-line', () => {
  it('shows the corrected line', async () => {
    await renderQuiz(createSelectLine());
    await pressLabels('Line 2: print("a")', 'Check');
    expect(screen.getByText(/The line should be\s+print\(a\)/)).toBeOnTheScreen();
  });

  it('names the indentation of a line for a screen reader', async () => {
    await renderQuiz(createSelectLine({ code: 'if a:\n    pass' }));
    expect(screen.getByLabelText('Line 2: pass, indented 4 spaces')).toBeOnTheScreen();
  });
});

describe('match-pairs', () => {
  beforeEach(() => renderQuiz(createMatchPairs()));

  it('passes at the last pair, whichever side is tapped first', async () => {
    await pressLabels('word[0]', '"a"', 'ab', 'print(word)', 'word[2]', 'IndexError');
    expect(onAnswer.mock.calls).toEqual([[true]]);
  });

  it('puts each result beside its expression at the last pair', async () => {
    await pressLabels('word[0]', '"a"', 'ab', 'print(word)', 'word[2]', 'IndexError');
    const tiles = within(screen.getByLabelText('Results')).getAllByRole('radio');
    ['"a"', 'ab', 'IndexError'].forEach((result, index) => {
      expect(tiles[index]).toHaveAccessibleName(`${result}, matched`);
    });
  });

  it('reports a wrong pair at once', async () => {
    await pressLabels('word[0]', 'ab');
    expect(onAnswer.mock.calls).toEqual([[false]]);
  });

  it('keeps the feedback when a wrong result is double-tapped', async () => {
    await pressLabels('word[0]');
    fireEvent.press(screen.getByLabelText('ab'));
    await pressLabels('ab');
    expect(screen.getByText('Not quite')).toBeOnTheScreen();
  });

  it('keeps a right pair after a wrong one', async () => {
    await pressLabels('word[0]', '"a"', 'word[2]', 'ab', 'Try again');
    expect(screen.getByLabelText('word[0], matched')).toBeDisabled();
  });
});

it('shows the answer of a quiz that has already passed', async () => {
  await renderQuiz(createFillGaps(), { passed: true });
  expect(screen.getByLabelText('Remove 2 from gap 2')).toBeDisabled();
});
