import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { OUTLINE_WIDTH, RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

interface GroupSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's share of an outlined group, so that a virtualised list can render rows separately. */
export function GroupSegment({ isFirst, isLast, children }: GroupSegmentProps): ReactNode {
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
}));
