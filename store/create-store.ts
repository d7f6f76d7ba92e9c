import {
  combineSlices,
  configureStore,
  type EnhancedStore,
  type Middleware,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { FileStore } from '@/services/file-store';
import type { CurriculumOutline, LessonContent } from '@/types/content';

import { reduceActivity, reduceUnreadableActivity } from './slices/activity';
import { answersSlice } from './slices/answers';
import { cardsSlice } from './slices/cards';
import { celebrationsSlice } from './slices/celebrations';
import { clockSlice } from './slices/clock';
import { deviceStatusSlice } from './slices/device-status';
import { draftsSlice } from './slices/drafts';
import { practiceSlice } from './slices/practice';
import { progressSlice } from './slices/progress';
import { reduceReviewSession } from './slices/review-session';
import { settingsSlice } from './slices/settings';
import { snippetsSlice } from './slices/snippets';

const rootReducer = combineSlices(
  settingsSlice,
  progressSlice,
  cardsSlice,
  answersSlice,
  practiceSlice,
  snippetsSlice,
  draftsSlice,
  clockSlice,
  celebrationsSlice,
  deviceStatusSlice,
  {
    activity: reduceActivity,
    unreadableActivity: reduceUnreadableActivity,
    reviewSession: reduceReviewSession,
  },
);

/** The content that the store's rules apply to, and the source of record ids. */
export interface StoreDependencies {
  curriculum: CurriculumOutline;
  loadLessonContent: (lessonId: string) => LessonContent;
  generateId: () => string;
}

/** The third argument of every thunk. */
interface ThunkContext extends StoreDependencies {
  fileStore: FileStore;
  /** Resolves to whether the writes of every action so far succeeded. */
  waitForWrites: () => Promise<boolean>;
}

export type AppState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<AppState, ThunkContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, AppState, ThunkContext, UnknownAction>;
export type AppStore = { dispatch: AppDispatch } & EnhancedStore<AppState>;

export function createAppStore(
  extraArgument: ThunkContext,
  data: Partial<AppState> = {},
  middleware: Middleware[] = [],
): AppStore {
  return configureStore({
    reducer: rootReducer,
    preloadedState: data,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both development checks walk the whole XP history on every keystroke.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(middleware),
  });
}
