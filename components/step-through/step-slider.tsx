import clamp from 'lodash/clamp';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/ui/app-text';
import { MIN_TOUCH_SIZE, OUTLINE_WIDTH, RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

const THUMB_SIZE = 26;

interface StepSliderProps {
  stepIndex: number;
  stepCount: number;
  onChange: (stepIndex: number) => void;
}

export function StepSlider({ stepIndex, stepCount, onChange }: StepSliderProps): ReactNode {
  const styles = useStyles();
  const [travelWidth, setTravelWidth] = useState(1);
  const lastIndex = stepCount - 1;
  const thumbOffset = (travelWidth * stepIndex) / Math.max(1, lastIndex);
  const valueText = `Step ${stepIndex + 1} of ${stepCount}`;

  function selectStep(index: number): void {
    onChange(clamp(index, 0, lastIndex));
  }

  function selectStepAt({ x }: { x: number }): void {
    selectStep(Math.round(((x - THUMB_SIZE / 2) / travelWidth) * lastIndex));
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(selectStepAt)
    .onUpdate(selectStepAt);
  return (
    <GestureDetector gesture={dragGesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Position in the run"
        aria-valuemin={1}
        aria-valuemax={stepCount}
        aria-valuenow={stepIndex + 1}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          selectStep(stepIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onLayout={({ nativeEvent }) => setTravelWidth(nativeEvent.layout.width - THUMB_SIZE)}
        style={styles.slider}
      >
        <View style={styles.rail}>
          <View style={styles.track}>
            <View style={[styles.fill, { width: thumbOffset + THUMB_SIZE / 2 }]} />
          </View>
          <View style={[styles.thumb, { left: thumbOffset }]} />
        </View>
        <AppText
          variant="captionStrong"
          color="textSecondary"
          numberOfLines={1}
          isCentered
          isScaleCapped
          style={styles.value}
        >
          {valueText}
        </AppText>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => {
  const outlinedPill = {
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADIUS.pill,
    borderColor: colors.outline,
  };
  return {
    slider: { flex: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
    rail: { justifyContent: 'center', height: THUMB_SIZE },
    track: { ...outlinedPill, height: 14, overflow: 'hidden', backgroundColor: colors.track },
    fill: { height: '100%', backgroundColor: colors.primary },
    thumb: {
      ...outlinedPill,
      position: 'absolute',
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      backgroundColor: colors.thumb,
    },
    value: { userSelect: 'none', fontVariant: ['tabular-nums'] },
  };
});
