import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { BevelPressable } from '@/components/ui/bevel-pressable';
import { PixelIcon } from '@/components/ui/pixel-icon';
import { TileRow } from '@/components/ui/tile-row';
import type { PixelIconName } from '@/constants/pixel-icons';
import { SPACING } from '@/constants/theme';
import type { Mistake } from '@/domain/practice/answers';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppSelector } from '@/hooks/use-store';
import { curriculum } from '@/services/curriculum';
import { selectMistakes } from '@/store/practice-selectors';
import { selectSolvedChallenges } from '@/store/selectors';

function describeMistakes(mistakes: Mistake[]): string {
  const dueCount = mistakes.filter(({ isDue }) => isDue).length;
  if (dueCount > 0) return `${dueCount} to fix`;
  return mistakes.length > 0 ? 'Tomorrow' : 'None';
}

export function PracticeTiles(): ReactNode {
  const navigation = useAppNavigation();
  const mistakesCaption = useAppSelector((state) => describeMistakes(selectMistakes(state)));
  const solvedCount = useAppSelector(selectSolvedChallenges).length;
  return (
    <TileRow minTileWidth={86}>
      <PracticeTile
        icon="dumbbell"
        title="Drill"
        caption="2 minutes"
        onPress={() => navigation.navigate('Drill')}
      />
      <PracticeTile
        icon="bug"
        title="Mistakes"
        caption={mistakesCaption}
        onPress={() => navigation.navigate('Mistakes')}
      />
      <PracticeTile
        icon="mountain"
        title="Challenges"
        caption={
          solvedCount > 0 ? `${solvedCount} solved` : `${curriculum.challenges.length} to try`
        }
        onPress={() => navigation.navigate('Challenges')}
      />
    </TileRow>
  );
}

interface PracticeTileProps {
  icon: PixelIconName;
  title: string;
  caption: string;
  onPress: () => void;
}

function PracticeTile({ icon, title, caption, onPress }: PracticeTileProps): ReactNode {
  return (
    <BevelPressable
      aria-label={`${title}, ${caption}`}
      onPress={onPress}
      style={styles.tile}
      faceStyle={styles.face}
    >
      <PixelIcon name={icon} size={48} />
      <AppText variant="captionStrong" isCentered>
        {title}
      </AppText>
      <AppText variant="caption" color="textSecondary" isCentered>
        {caption}
      </AppText>
    </BevelPressable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  face: { flexDirection: 'column', paddingVertical: SPACING.sm },
});
