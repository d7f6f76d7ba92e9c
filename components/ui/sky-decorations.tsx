import range from 'lodash/range';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { createThemedStyles, useTheme } from '@/hooks/use-theme';

const PIXEL_SIZE = 4;
/** More than any scene leaves free on a tablet. */
const SKY_HEIGHT = 600;
const CLOUD_COUNT = 8;
const STAR_COUNT = 36;
/** In sprite pixels, from the top row down. */
const CLOUD_ROW_WIDTHS = [4, 8, 12, 17, 19];
/** Successive multiples of this fraction spread evenly without forming columns. */
const GOLDEN_FRACTION = 0.618;

function getPosition(index: number, itemCount: number): ViewStyle {
  return {
    left: `${((0.25 + index * GOLDEN_FRACTION) % 1) * 92}%`,
    bottom: ((index + 0.4) * SKY_HEIGHT) / itemCount,
  };
}

/** Clouds, or stars in the dark theme, that continue a scene's sky above its image. */
export function SkyDecorations(): ReactNode {
  const styles = useStyles();
  const { isDark } = useTheme();
  const itemCount = isDark ? STAR_COUNT : CLOUD_COUNT;
  const sprite = isDark ? (
    <View style={styles.star} />
  ) : (
    CLOUD_ROW_WIDTHS.map((width) => (
      <View key={width} style={[styles.cloudRow, { width: width * PIXEL_SIZE }]} />
    ))
  );
  return (
    <View style={styles.sky}>
      {range(itemCount).map((index) => (
        <View key={index} style={[styles.item, getPosition(index, itemCount)]}>
          {sprite}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sky: { height: SKY_HEIGHT },
  item: { position: 'absolute', alignItems: 'center' },
  star: { width: PIXEL_SIZE, height: PIXEL_SIZE, backgroundColor: colors.reward },
  cloudRow: { height: PIXEL_SIZE, backgroundColor: colors.surface },
}));
