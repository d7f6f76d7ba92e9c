import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { createReviewCard } from '@/domain/review/scheduling';
import { cardGraded, gradeUndone, isProgressCleared, lessonCompleted } from '@/store/events';
import type { LearnerData } from '@/types/learner';

const INITIAL_STATE: LearnerData['cards'] = {};

export const cardsSlice = createSlice({
  name: 'cards',
  initialState: INITIAL_STATE,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(lessonCompleted, (cards, { payload: { lesson, now } }) => {
        for (const cardId of lesson.cardIds) cards[cardId] ??= createReviewCard(cardId, now);
      })
      .addMatcher(isAnyOf(cardGraded, gradeUndone), (cards, { payload: { card } }) => {
        cards[card.cardId] = card;
      })
      .addMatcher(isProgressCleared, () => INITIAL_STATE);
  },
});
