import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { BevelPressable } from '@/components/ui/bevel-pressable';
import { Column } from '@/components/ui/layout';
import { PixelIcon } from '@/components/ui/pixel-icon';
import { SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppSelector } from '@/hooks/use-store';
import { curriculum } from '@/services/curriculum';
import { selectSolvedChallenges } from '@/store/selectors';

export function ChallengesTile(): ReactNode {
  const navigation = useAppNavigation();
  const solvedCount = useAppSelector(selectSolvedChallenges).length;
  const caption = `${solvedCount} of ${curriculum.challenges.length} solved`;
  return (
    <BevelPressable
      aria-label={`Challenges, ${caption}`}
      onPress={() => navigation.navigate('Challenges')}
      faceStyle={styles.face}
    >
      <PixelIcon name="mountain" size={48} />
      <Column gap="none" isFlexible>
        <AppText variant="strong">Challenges</AppText>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      </Column>
    </BevelPressable>
  );
}

const styles = StyleSheet.create({ face: { gap: SPACING.sm, padding: SPACING.sm } });
