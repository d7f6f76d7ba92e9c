import times from 'lodash/times';
import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { css, type CSSAnimationProperties } from 'react-native-reanimated';
import { Defs, Path, RadialGradient, Stop, Svg } from 'react-native-svg';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { KeyframeView } from '@/components/ui/keyframe-view';
import { PixelIcon } from '@/components/ui/pixel-icon';
import { PopIn } from '@/components/ui/pop-in';
import type { PixelIconName } from '@/constants/pixel-icons';
import { RADIUS, SPACING } from '@/constants/theme';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { useTheme } from '@/hooks/use-theme';

const RAY_COUNT = 12;
/** The diameter of the rays, as a multiple of the icon's size. */
const RAY_SIZE_RATIO = 3;

/** Every other sector of the unit circle. */
const RAYS_PATH = times(RAY_COUNT * 2, (index) => {
  const angle = (index * Math.PI) / RAY_COUNT;
  const line = `L${Math.cos(angle).toFixed(3)} ${Math.sin(angle).toFixed(3)}`;
  return index % 2 === 0 ? `M0 0${line}` : `${line}Z`;
}).join('');

const ROTATION_ANIMATION: CSSAnimationProperties = {
  animationName: css.keyframes({
    from: { transform: [{ rotate: '0deg' }] },
    to: { transform: [{ rotate: '360deg' }] },
  }),
  animationDuration: 40_000,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'linear',
};

/** A large reward icon with a short `label`, in front of rotating rays. */
export function Emblem({ icon, label }: { icon: PixelIconName; label: string }): ReactNode {
  const isShortWindow = useIsShortWindow();
  const iconSize = isShortWindow ? 96 : 144;
  return (
    <View aria-hidden style={styles.container}>
      <Rays size={iconSize * RAY_SIZE_RATIO} />
      <PopIn staggerIndex={1} style={styles.emblem}>
        <PixelIcon name={icon} size={iconSize} />
        <Card style={styles.label}>
          <AppText variant={isShortWindow ? 'heading' : 'display'} allowFontScaling={false}>
            {label}
          </AppText>
        </Card>
      </PopIn>
    </View>
  );
}

function Rays({ size }: { size: number }): ReactNode {
  const { colors, isDark } = useTheme();
  const gradientId = useId();
  const color = isDark ? colors.primary : colors.surface;
  return (
    <KeyframeView animation={ROTATION_ANIMATION} style={styles.rays}>
      <Svg width={size} height={size} viewBox="-1 -1 2 2">
        <Defs>
          <RadialGradient id={gradientId} cx={0} cy={0} r={1} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={color} stopOpacity={0.85} />
            <Stop offset={0.95} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Path d={RAYS_PATH} fill={`url(#${gradientId})`} />
      </Svg>
    </KeyframeView>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  rays: { position: 'absolute' },
  emblem: { alignItems: 'center' },
  label: {
    marginTop: -SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
  },
});
