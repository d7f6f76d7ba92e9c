import type { UnknownAction } from '@reduxjs/toolkit';

import { NO_UNREADABLE_ACTIVITY, type UnreadableActivity } from '@/domain/rewards/activity-summary';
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

/** Set at launch, when an activity record is corrupt. */
export function reduceUnreadableActivity(
  unreadableActivity = NO_UNREADABLE_ACTIVITY,
  action: UnknownAction,
): UnreadableActivity {
  return isProgressCleared(action) ? NO_UNREADABLE_ACTIVITY : unreadableActivity;
}
