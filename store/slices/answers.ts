import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { extractLessonId } from '@/domain/curriculum';
import { recordAnswer } from '@/domain/practice/answers';
import { isProgressCleared } from '@/store/events';
import type { LearnerData, Timestamp } from '@/types/learner';

const INITIAL_STATE: LearnerData['answers'] = {};

export const answersSlice = createSlice({
  name: 'answers',
  initialState: INITIAL_STATE,
  reducers: {
    firstTryAnswered(
      answers,
      {
        payload: { itemId, isCorrect, now },
      }: PayloadAction<{ itemId: string; isCorrect: boolean; now: Timestamp }>,
    ) {
      const lessonAnswers = (answers[extractLessonId(itemId)] ??= {});
      lessonAnswers[itemId] = recordAnswer(lessonAnswers[itemId], isCorrect, now);
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(isProgressCleared, () => INITIAL_STATE);
  },
});

export const { firstTryAnswered } = answersSlice.actions;
