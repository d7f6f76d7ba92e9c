import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useIsShortWindow } from '@/hooks/use-is-short-window';

import { Backdrop } from './backdrop';
import { Confetti } from './confetti';
import { Mascot, type MascotPose } from './mascot';

/** The mascot, centred on the landscape. */
export function MascotScene({
  pose,
  hasConfetti = false,
}: {
  pose: MascotPose;
  hasConfetti?: boolean;
}): ReactNode {
  const isShortWindow = useIsShortWindow();
  return (
    <Backdrop>
      <View style={[styles.stage, !isShortWindow && styles.tallStage]}>
        <Mascot pose={pose} size={isShortWindow ? 96 : 192} />
        {hasConfetti && <Confetti />}
      </View>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', paddingTop: SPACING.lg },
  tallStage: { paddingTop: 40 },
});
