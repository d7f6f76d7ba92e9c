import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { PixelIcon } from '@/components/ui/pixel-icon';
import { OUTLINE_WIDTH, RADIUS } from '@/constants/theme';
import type { LessonRowData } from '@/domain/lesson-path/path-rows';
import { createThemedStyles } from '@/hooks/use-theme';

/** The state icon of a lesson. */
export function LessonMarker({ row }: { row: LessonRowData }): ReactNode {
  const styles = useStyles();
  if (row.state !== 'completed') {
    return (
      <View>
        {row.isLastInCourse ? (
          <PixelIcon name="trophy" size={64} />
        ) : (
          <PixelIcon name="apple" size={48} />
        )}
        {row.state === 'locked' && (
          <View style={styles.lock}>
            <PixelIcon name="lock" size={24} />
          </View>
        )}
      </View>
    );
  }
  if (row.progress?.bestScore === 1) return <PixelIcon name="star" size={40} />;
  return (
    <View style={styles.check}>
      <Icon name="checkmark-sharp" size={19} color="onAccent" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  lock: { position: 'absolute', right: -7, bottom: -3 },
  check: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 31,
    height: 31,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADIUS.pill,
    borderColor: colors.onAccent,
    backgroundColor: colors.reward,
  },
}));
