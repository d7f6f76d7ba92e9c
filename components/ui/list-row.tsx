import { Children, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { CARD_PADDING, OUTLINE_WIDTH, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Column } from './layout';

interface GroupSegmentProps {
  isFirst?: boolean;
  isLast?: boolean;
  children: ReactNode;
}

/** One row's share of an outlined group, so that a virtualised list can render rows separately. */
export function GroupSegment({
  isFirst = false,
  isLast = false,
  children,
}: GroupSegmentProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.firstSegment,
        isLast ? styles.lastSegment : styles.overlappingSegment,
      ]}
    >
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

/** A short outlined group with a divider between its children. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children);
  return (
    <View>
      {rows.map((row, index) => (
        <GroupSegment key={index} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </GroupSegment>
      ))}
    </View>
  );
}

interface ListRowProps {
  label: string;
  title: ReactNode;
  onPress: () => void;
  titleColor?: ColorName;
  subtitle?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  isHighlighted?: boolean;
}

export function ListRow({
  label,
  title,
  onPress,
  titleColor,
  subtitle,
  leading,
  trailing,
  isHighlighted = false,
}: ListRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.row,
        isHighlighted && styles.highlighted,
        pressed && styles.pressed,
      ]}
    >
      {leading}
      <Column gap="none" isFlexible>
        <AppText variant="strong" color={titleColor} numberOfLines={3}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </Column>
      {trailing}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  segment: {
    overflow: 'hidden',
    borderLeftWidth: OUTLINE_WIDTH,
    borderRightWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  firstSegment: {
    borderTopWidth: OUTLINE_WIDTH,
    borderTopLeftRadius: RADIUS.md,
    borderTopRightRadius: RADIUS.md,
  },
  // FlashList tolerates a 1 pt error in row heights, which would leave gaps in the outline.
  overlappingSegment: { paddingBottom: 1, marginBottom: -1 },
  lastSegment: {
    borderBottomWidth: OUTLINE_WIDTH,
    borderBottomLeftRadius: RADIUS.md,
    borderBottomRightRadius: RADIUS.md,
  },
  divider: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.divider,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.md,
  },
  highlighted: { backgroundColor: colors.surfaceSelected },
  pressed: { backgroundColor: colors.track },
}));
