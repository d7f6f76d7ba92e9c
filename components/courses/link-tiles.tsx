import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { BevelPressable } from '@/components/ui/bevel-pressable';
import { Column } from '@/components/ui/layout';
import { PixelIcon } from '@/components/ui/pixel-icon';
import { TileRow } from '@/components/ui/tile-row';
import type { PixelIconName } from '@/constants/pixel-icons';
import { SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppSelector } from '@/hooks/use-store';
import { curriculum } from '@/services/curriculum';
import { selectSolvedChallenges } from '@/store/selectors';

export function LinkTiles(): ReactNode {
  const navigation = useAppNavigation();
  const solvedCount = useAppSelector(selectSolvedChallenges).length;
  return (
    <TileRow minTileWidth={168}>
      <LinkTile
        title="Challenges"
        caption={`${solvedCount} of ${curriculum.challenges.length} solved`}
        icon="mountain"
        onPress={() => navigation.navigate('Challenges')}
      />
      <LinkTile
        title="Reference"
        caption="Look it up"
        icon="book"
        onPress={() => navigation.navigate('Reference')}
      />
    </TileRow>
  );
}

interface LinkTileProps {
  title: string;
  caption: string;
  icon: PixelIconName;
  onPress: () => void;
}

function LinkTile({ title, caption, icon, onPress }: LinkTileProps): ReactNode {
  return (
    <BevelPressable
      aria-label={`${title}, ${caption}`}
      onPress={onPress}
      style={styles.tile}
      faceStyle={styles.face}
    >
      <PixelIcon name={icon} size={40} />
      <Column gap="none" isFlexible>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      </Column>
    </BevelPressable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  face: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.sm },
});
