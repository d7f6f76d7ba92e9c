import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { DURATION_MS, MIN_TOUCH_SIZE, OUTLINE_WIDTH, RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import { playSelectionHaptic } from '@/services/haptics';

const THUMB_TRAVEL = 20;

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Toggle({ label, isOn, onChange }: ToggleProps): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: DURATION_MS.fast }) },
    ],
  }));
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => {
        playSelectionHaptic();
        onChange(!isOn);
      }}
      style={styles.pressable}
    >
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pressable: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  track: {
    width: 52,
    padding: 2,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADIUS.pill,
    borderColor: colors.outline,
    backgroundColor: colors.track,
  },
  trackOn: { backgroundColor: colors.success },
  thumb: {
    width: 24,
    height: 24,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADIUS.pill,
    borderColor: colors.outline,
    backgroundColor: colors.thumb,
  },
}));
