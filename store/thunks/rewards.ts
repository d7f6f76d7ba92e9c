import { evaluateRewards } from '@/domain/rewards/milestones';
import type { AppThunk } from '@/store/create-store';
import { rewardsGranted } from '@/store/events';
import { getCurrentTimestamp } from '@/store/slices/clock';
import { settingsChanged } from '@/store/slices/settings';
import type { Milestone } from '@/types/achievement';
import type { Settings, XpAward } from '@/types/learner';

/** Returns the milestones reached. Pass `shouldQueueCelebrations: false` to show them yourself. */
export function grantRewards(
  award: XpAward | null,
  { shouldQueueCelebrations = true } = {},
): AppThunk<Milestone[]> {
  return (dispatch, getState, { curriculum }) => {
    const now = getCurrentTimestamp();
    const { activity, milestones } = evaluateRewards(getState(), award, curriculum, now);
    dispatch(
      rewardsGranted({ activity, celebrations: shouldQueueCelebrations ? milestones : [], now }),
    );
    return milestones;
  };
}

/** A lower goal may already be met by today's XP. */
export function changeDailyGoal(dailyGoalXp: Settings['dailyGoalXp']): AppThunk {
  return (dispatch) => {
    dispatch(settingsChanged({ dailyGoalXp }));
    dispatch(grantRewards(null));
  };
}
