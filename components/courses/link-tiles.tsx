import type { ReactNode } from 'react';

import { LinkTile } from '@/components/ui/link-tile';
import { TileRow } from '@/components/ui/tile-row';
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
