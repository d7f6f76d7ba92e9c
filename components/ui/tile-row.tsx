import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Row } from './layout';

interface TileRowProps {
  /** At the default text size. It grows with the system's font scale. */
  minTileWidth: number;
  /** Each needs `flexGrow: 1` to match the height of the tallest. */
  children: ReactNode;
}

/** Tiles of equal width, which wrap where they do not fit side by side. */
export function TileRow({ minTileWidth, children }: TileRowProps): ReactNode {
  const flexBasis = minTileWidth * useWindowDimensions().fontScale;
  return (
    <Row shouldWrap style={styles.row}>
      {Children.map(
        children,
        (tile) => tile && <View style={[styles.tile, { flexBasis }]}>{tile}</View>,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  tile: { flexGrow: 1, flexShrink: 1 },
});
