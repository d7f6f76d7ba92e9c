import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OUTLINE_WIDTH } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import type { IconName } from '@/types/icon';

import { Icon } from './icon';

interface IconTileProps {
  /** Without one the tile is greyed, as for anything locked. */
  accentColor?: string;
  size: number;
  icon?: IconName;
  children?: ReactNode;
}

export function IconTile({ accentColor, size, icon, children }: IconTileProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: Math.min(size / 4, 14) },
        accentColor ? [styles.accented, { backgroundColor: accentColor }] : null,
      ]}
    >
      {accentColor ? <View style={styles.bevel} /> : null}
      {icon && (
        <Icon name={icon} size={size / 2} color={accentColor ? 'onAccent' : 'textSecondary'} />
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.track,
  },
  accented: { borderWidth: OUTLINE_WIDTH, borderColor: colors.onAccent },
  bevel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    opacity: 0.18,
    backgroundColor: colors.onAccent,
  },
}));
