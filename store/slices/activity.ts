import type { UnknownAction } from '@reduxjs/toolkit';

import { gradeUndone, isProgressCleared, rewardsGranted } from '@/store/events';
import type { Activity } from '@/types/learner';

const INITIAL_STATE: Activity = {};

/** A plain reducer, because Immer would deep-freeze years of XP events on the first award. */
export function reduceActivity(
  activity: Activity = INITIAL_STATE,
  action: UnknownAction,
): Activity {
  if (rewardsGranted.match(action) || gradeUndone.match(action)) return action.payload.activity;
  return isProgressCleared(action) ? INITIAL_STATE : activity;
}
