import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';

import { isMajorMilestone } from '@/domain/rewards/milestones';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { celebrationsShown } from '@/store/slices/celebrations';

/**
 * Opens queued major milestones over its screen while that has the focus. Only overviews and
 * summaries render it, so that a celebration never interrupts an activity.
 */
export function CelebrationLauncher(): null {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const milestones = useAppSelector(
    (state) => state.celebrations.queue.filter(isMajorMilestone),
    shallowEqual,
  );

  useEffect(() => {
    if (milestones.length === 0 || !isFocused) return;
    dispatch(celebrationsShown(milestones));
    navigation.dispatch(StackActions.push('Celebration', { milestones }));
  }, [dispatch, isFocused, milestones, navigation]);

  return null;
}
