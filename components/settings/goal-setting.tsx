import type { ReactNode } from 'react';

import { PixelIcon } from '@/components/ui/pixel-icon';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { DAILY_GOALS } from '@/constants/rewards';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectSettings } from '@/store/selectors';
import { changeDailyGoal } from '@/store/thunks/rewards';

const GOAL_OPTIONS = DAILY_GOALS.map(({ xp, icon }) => ({
  value: xp,
  label: `${xp} XP`,
  image: <PixelIcon name={icon} size={48} />,
}));

export function GoalSetting(): ReactNode {
  const dispatch = useAppDispatch();
  const { dailyGoalXp } = useAppSelector(selectSettings);
  return (
    <SegmentedControl
      label="Daily goal"
      options={GOAL_OPTIONS}
      selectedValue={dailyGoalXp}
      onSelect={(xp) => dispatch(changeDailyGoal(xp))}
    />
  );
}
