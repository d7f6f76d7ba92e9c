import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { RADIUS, SPACING } from '@/constants/theme';

interface HintButtonProps {
  /** The XP that a press deducts from the award. */
  costXp: number;
  isLabelHidden: boolean;
  onPress: () => void;
}

export function HintButton({ costXp, isLabelHidden, onPress }: HintButtonProps): ReactNode {
  return (
    <View>
      {costXp > 0 && (
        <View style={styles.costFrame}>
          <Card
            accessible
            role="img"
            aria-label={`The first hint costs ${costXp} XP`}
            color="rewardSurface"
            isFlush
            style={styles.cost}
          >
            <AppText variant="tab" isScaleCapped>{`−${costXp} XP`}</AppText>
          </Card>
        </View>
      )}
      <Button label="Hint" icon="bulb" isLabelHidden={isLabelHidden} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  costFrame: {
    position: 'absolute',
    top: -9,
    left: -SPACING.md,
    right: -SPACING.md,
    zIndex: 1,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  cost: { paddingHorizontal: SPACING.xs, borderRadius: RADIUS.pill },
});
