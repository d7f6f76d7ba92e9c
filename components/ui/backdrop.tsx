import range from 'lodash/range';
import type { ReactNode } from 'react';
import { Image, useWindowDimensions, View } from 'react-native';

import { CONTENT_COLUMN, SPACING } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

const DAY_IMAGE = require('@/assets/images/backdrop-day.png');
const NIGHT_IMAGE = require('@/assets/images/backdrop-night.png');

const TILE_WIDTH = 432;
const TILE_HEIGHT = 288;
/** Height of the grass, less the transparent rows under the mascot sprite. */
const GROUND_OFFSET = 14;

/** The pixel landscape at the top of a screen. Children stand on its grass. */
export function Backdrop({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { isDark } = useTheme();
  const sideTileCount = Math.round(useWindowDimensions().width / TILE_WIDTH / 2);
  return (
    <View style={styles.sky}>
      <View aria-hidden style={styles.tiles}>
        {range(-sideTileCount, sideTileCount + 1).map((tileIndex) => (
          <Image
            key={tileIndex}
            source={isDark ? NIGHT_IMAGE : DAY_IMAGE}
            fadeDuration={0}
            style={[styles.tile, tileIndex % 2 !== 0 && styles.mirrored]}
          />
        ))}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sky: { overflow: 'hidden', backgroundColor: colors.sky },
  tiles: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    justifyContent: 'center',
  },
  tile: { width: TILE_WIDTH, height: TILE_HEIGHT },
  mirrored: { transform: [{ scaleX: -1 }] },
  content: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.lg, paddingBottom: GROUND_OFFSET },
}));
