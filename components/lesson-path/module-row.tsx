import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Column, Row } from '@/components/ui/layout';
import { CARD_PADDING, OUTLINE_WIDTH, RADIUS, SPACING } from '@/constants/theme';
import { MAX_PATH_COLUMN_WIDTH } from '@/domain/lesson-path/geometry';
import type { ModuleRowData } from '@/domain/lesson-path/path-rows';
import { useCourseAppearance } from '@/hooks/use-course-appearance';
import { createThemedStyles } from '@/hooks/use-theme';

import { MIN_ROW_HEIGHTS } from './dimensions';
import { useLessonPath } from './lesson-path-context';
import { PathCanvas } from './path-canvas';

/** A module's heading. It fills the height of its row, so it hides the path there. */
export function ModuleRow({ row: { module, completion } }: { row: ModuleRowData }): ReactNode {
  const styles = useStyles();
  const { accentColor } = useCourseAppearance(useLessonPath().course.id);
  const { completedCount, totalCount } = completion;
  return (
    <View style={styles.row}>
      <PathCanvas height={MIN_ROW_HEIGHTS.module} />
      <Row
        accessible
        role="heading"
        aria-label={`Module ${module.order}, ${module.title}, ${completedCount} of ${totalCount} lessons completed`}
        style={[styles.heading, { backgroundColor: accentColor }]}
      >
        <Column gap="none" isFlexible>
          <AppText variant="label" color="onAccent">{`Module ${module.order}`}</AppText>
          <AppText variant="heading" color="onAccent">
            {module.title}
          </AppText>
        </Column>
        <AppText variant="strong" color="onAccent" isScaleCapped>
          {`${completedCount}/${totalCount}`}
        </AppText>
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { alignItems: 'center', paddingHorizontal: SPACING.lg },
  heading: {
    width: '100%',
    maxWidth: MAX_PATH_COLUMN_WIDTH - 2 * SPACING.lg,
    minHeight: MIN_ROW_HEIGHTS.module,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.sm,
    borderWidth: OUTLINE_WIDTH,
    borderBottomWidth: 2 * OUTLINE_WIDTH,
    borderRadius: RADIUS.md,
    borderColor: colors.onAccent,
  },
}));
