import clamp from 'lodash/clamp';
import partition from 'lodash/partition';
import { useDeferredValue, type ReactNode } from 'react';
import { Pressable, useWindowDimensions } from 'react-native';

import { Medal } from '@/components/celebration/medal';
import { AppText } from '@/components/ui/app-text';
import { Row } from '@/components/ui/layout';
import { SectionHeader } from '@/components/ui/section-header';
import { Sheet } from '@/components/ui/sheet';
import { MAX_CONTENT_WIDTH, MAX_CONTROL_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import type { AchievementStatus } from '@/domain/rewards/achievements';
import { useOverlay } from '@/hooks/use-overlay';
import { useAppSelector } from '@/hooks/use-store';
import { createThemedStyles } from '@/hooks/use-theme';
import { selectAchievementStatuses } from '@/store/selectors';

import { AchievementDetails } from './achievement-details';

const MAX_COLUMN_COUNT = 6;
const INITIAL_ROW_COUNT = 2;
const MEDAL_SIZE = 80;
const MIN_CELL_WIDTH = MEDAL_SIZE + SPACING.sm;

function useColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * SPACING.sm;
  const cellWidth = MIN_CELL_WIDTH * clamp(fontScale, 1, MAX_CONTROL_FONT_SCALE);
  return Math.min(Math.floor(gridWidth / cellWidth), MAX_COLUMN_COUNT);
}

export function AchievementGrid(): ReactNode {
  const styles = useStyles();
  const columnCount = useColumnCount();
  const statuses = useAppSelector(selectAchievementStatuses);
  const sheet = useOverlay<AchievementStatus>();
  const [unlockedStatuses, lockedStatuses] = partition(statuses, 'unlockedAt');
  // The later rows start below the viewport, so they mount in a second commit.
  const mountedCount = useDeferredValue(statuses.length, INITIAL_ROW_COUNT * columnCount);
  return (
    <>
      <SectionHeader
        title="Achievements"
        detail={`${unlockedStatuses.length}/${statuses.length}`}
      />
      <Row gap="none" shouldWrap style={styles.grid}>
        {[...unlockedStatuses, ...lockedStatuses].slice(0, mountedCount).map((status) => (
          <Pressable
            key={status.achievement.id}
            role="button"
            aria-label={`${status.achievement.title}, ${status.unlockedAt ? 'unlocked' : 'locked'}`}
            onPress={() => sheet.open(status)}
            style={({ pressed }) => [
              styles.cell,
              { width: `${Math.floor(100 / columnCount)}%` },
              pressed && styles.pressed,
            ]}
          >
            <Medal
              achievement={status.achievement}
              size={MEDAL_SIZE}
              isLocked={!status.unlockedAt}
            />
            <AppText
              variant="caption"
              color={status.unlockedAt ? 'text' : 'textSecondary'}
              isCentered
              isScaleCapped
              style={styles.title}
            >
              {status.achievement.title}
            </AppText>
          </Pressable>
        ))}
      </Row>
      <Sheet
        title={sheet.content?.achievement.title ?? ''}
        isVisible={sheet.isVisible}
        onClose={sheet.close}
      >
        {sheet.content && <AchievementDetails status={sheet.content} />}
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: {
    alignItems: 'stretch',
    justifyContent: 'center',
    marginHorizontal: -SPACING.sm,
    marginTop: -6,
  },
  cell: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 2,
    paddingVertical: 6,
    borderRadius: RADIUS.md,
  },
  pressed: { backgroundColor: colors.surfaceSelected },
  title: { fontSize: 13 },
}));
