import type { Ref } from 'react';
import type { View } from 'react-native';

import type { QuizSelection } from '@/domain/quiz/selection';

/** `selected` until the selection is graded. */
export type SelectionState = 'selected' | 'correct' | 'incorrect';

/** The props of every quiz format. Each renders siblings for the parent to space. */
export interface QuestionProps<Quiz> {
  quiz: Quiz;
  selection: QuizSelection;
  state: SelectionState;
  /** Receives the view that must stay visible beside the feedback. */
  answerRef?: Ref<View>;
  /** Without it the question is read-only. */
  onChange?: (selection: QuizSelection) => void;
}
