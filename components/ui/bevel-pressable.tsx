import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import type { ColorName } from '@/constants/colors';
import { BEVEL_HEIGHT, MIN_TOUCH_SIZE, OUTLINE_WIDTH, RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export const PRESS_DEPTH = 3;

export const BEVEL_TONES = {
  neutral: { face: 'surface', bevel: 'track', outline: 'outline', text: 'text' },
  selected: { face: 'surfaceSelected', bevel: 'primary', outline: 'outline', text: 'text' },
  correct: { face: 'successSurface', bevel: 'success', outline: 'outline', text: 'text' },
  incorrect: { face: 'dangerSurface', bevel: 'danger', outline: 'outline', text: 'text' },
  primary: { face: 'primary', bevel: 'bevel', outline: 'onAccent', text: 'onAccent' },
  success: { face: 'success', bevel: 'successBevel', outline: 'onAccent', text: 'onAccent' },
  danger: { face: 'danger', bevel: 'dangerBevel', outline: 'onAccent', text: 'onAccent' },
  reward: { face: 'reward', bevel: 'rewardBevel', outline: 'onAccent', text: 'onAccent' },
} satisfies Record<string, Record<string, ColorName>>;

export type BevelTone = keyof typeof BEVEL_TONES;

interface BevelPressableProps extends Omit<PressableProps, 'style' | 'children'> {
  'aria-label': string;
  tone?: BevelTone;
  style?: StyleProp<ViewStyle>;
  faceStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** An outlined face on a bevel. It sinks inside its own bounds, so a press never moves siblings. */
export function BevelPressable({
  tone = 'neutral',
  style,
  faceStyle,
  children,
  ...pressableProps
}: BevelPressableProps): ReactNode {
  return (
    <Pressable role="button" style={[styles.pressable, style]} {...pressableProps}>
      {({ pressed }) => (
        <Bevel tone={tone} isPressed={pressed} faceStyle={faceStyle}>
          {children}
        </Bevel>
      )}
    </Pressable>
  );
}

interface BevelProps extends Pick<BevelPressableProps, 'faceStyle' | 'children'> {
  tone: BevelTone;
  isPressed: boolean;
}

function Bevel({ tone, isPressed, faceStyle, children }: BevelProps): ReactNode {
  const { colors } = useTheme();
  const { face, bevel, outline } = BEVEL_TONES[tone];
  return (
    <View
      style={[
        styles.base,
        { backgroundColor: colors[bevel], borderColor: colors[outline] },
        isPressed && styles.basePressed,
      ]}
    >
      <View style={[styles.face, { backgroundColor: colors[face] }, faceStyle]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pressable: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  base: {
    flexGrow: 1,
    paddingBottom: BEVEL_HEIGHT,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADIUS.md,
  },
  basePressed: { marginTop: PRESS_DEPTH, paddingBottom: BEVEL_HEIGHT - PRESS_DEPTH },
  face: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md - OUTLINE_WIDTH,
  },
});
