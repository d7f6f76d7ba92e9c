import type { ReactNode } from 'react';

import { LinkTile } from '@/components/ui/link-tile';
import { TileRow } from '@/components/ui/tile-row';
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
      <LinkTile
        isStacked
        icon="dumbbell"
        title="Drill"
        caption="2 minutes"
        onPress={() => navigation.navigate('Drill')}
      />
      <LinkTile
        isStacked
        icon="bug"
        title="Mistakes"
        caption={mistakesCaption}
        onPress={() => navigation.navigate('Mistakes')}
      />
      <LinkTile
        isStacked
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
