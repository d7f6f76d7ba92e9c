import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { shallowEqual } from 'react-redux';

import { isMajorMilestone } from '@/domain/rewards/milestones';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { celebrationsShown } from '@/store/slices/celebrations';

/** Opens queued major milestones over the current screen, once the keyboard has closed. */
export function CelebrationLauncher(): null {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const milestones = useAppSelector(
    (state) => state.celebrations.queue.filter(isMajorMilestone),
    shallowEqual,
  );

  useEffect(() => {
    if (milestones.length === 0 || isKeyboardVisible) return;
    dispatch(celebrationsShown(milestones));
    navigation.dispatch(StackActions.push('Celebration', { milestones }));
  }, [dispatch, isKeyboardVisible, milestones, navigation]);

  return null;
}
