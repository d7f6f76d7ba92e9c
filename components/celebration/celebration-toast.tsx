import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Confetti } from '@/components/ui/confetti';
import { SlideIn } from '@/components/ui/slide-in';
import { CONTENT_COLUMN, SPACING } from '@/constants/theme';
import { isMinorMilestone } from '@/domain/rewards/milestones';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { celebrationsShown, toastOpened } from '@/store/slices/celebrations';

import { MilestoneCard } from './milestone-card';

const DISPLAY_DURATION_MS = 3_000;

/**
 * Shows queued minor milestones in turn. It takes no touches, and waits for the keyboard and any
 * full-screen celebration to close.
 */
export function CelebrationToast(): ReactNode {
  const dispatch = useAppDispatch();
  const { top } = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const milestone = useAppSelector(({ celebrations: { queue, isFullScreenOpen } }) =>
    isKeyboardVisible || isFullScreenOpen ? undefined : queue.find(isMinorMilestone),
  );

  useEffect(() => {
    if (!milestone) return undefined;
    dispatch(toastOpened(milestone));
    const timer = setTimeout(() => dispatch(celebrationsShown([milestone])), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [dispatch, milestone]);

  if (!milestone) return null;
  return (
    <View style={[styles.layer, { paddingTop: top + SPACING.xs }]}>
      <SlideIn key={JSON.stringify(milestone)} from="top" style={styles.toast}>
        <Confetti />
        <MilestoneCard milestone={milestone} />
      </SlideIn>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  toast: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.md },
});
