import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { PixelIconName } from '@/constants/pixel-icons';
import { SPACING } from '@/constants/theme';

import { AppText } from './app-text';
import { BevelPressable } from './bevel-pressable';
import { Column } from './layout';
import { PixelIcon } from './pixel-icon';

interface LinkTileProps {
  icon: PixelIconName;
  title: string;
  caption: string;
  /** Puts the icon above the text, for a row of three. */
  isStacked?: boolean;
  onPress: () => void;
}

/** A button for a `TileRow` that opens another screen. */
export function LinkTile({
  icon,
  title,
  caption,
  isStacked = false,
  onPress,
}: LinkTileProps): ReactNode {
  return (
    <BevelPressable
      aria-label={`${title}, ${caption}`}
      onPress={onPress}
      style={styles.tile}
      faceStyle={isStacked ? styles.stackedFace : styles.face}
    >
      <PixelIcon name={icon} size={isStacked ? 48 : 40} />
      <Column gap="none" isFlexible={!isStacked}>
        <AppText variant={isStacked ? 'captionStrong' : 'strong'} isCentered={isStacked}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary" isCentered={isStacked}>
          {caption}
        </AppText>
      </Column>
    </BevelPressable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  face: { gap: SPACING.sm, padding: SPACING.sm },
  stackedFace: { flexDirection: 'column', paddingVertical: SPACING.sm },
});
