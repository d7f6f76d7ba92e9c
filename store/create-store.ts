import {
  combineSlices,
  configureStore,
  type EnhancedStore,
  type Middleware,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { LearnerData } from '@/types/learner';

import { reduceActivity } from './slices/activity';
import { cardsSlice } from './slices/cards';
import { celebrationsSlice } from './slices/celebrations';
import { clockSlice } from './slices/clock';
import { deviceStatusSlice } from './slices/device-status';
import { draftsSlice } from './slices/drafts';
import { progressSlice } from './slices/progress';
import { reduceReviewSession } from './slices/review-session';
import { settingsSlice } from './slices/settings';
import { snippetsSlice } from './slices/snippets';

const rootReducer = combineSlices(
  settingsSlice,
  progressSlice,
  cardsSlice,
  snippetsSlice,
  draftsSlice,
  clockSlice,
  celebrationsSlice,
  deviceStatusSlice,
  { activity: reduceActivity, reviewSession: reduceReviewSession },
);

export type AppState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<AppState, undefined, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, AppState, undefined, UnknownAction>;
export type AppStore = { dispatch: AppDispatch } & EnhancedStore<AppState>;

export function createAppStore(
  data: Partial<LearnerData> = {},
  middleware: Middleware[] = [],
): AppStore {
  return configureStore({
    reducer: rootReducer,
    preloadedState: data,
    // Both development checks walk the whole XP history on every keystroke.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }).concat(middleware),
  });
}
