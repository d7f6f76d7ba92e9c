import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { BevelPressable } from '@/components/ui/bevel-pressable';
import { FeatureSummary } from '@/components/ui/feature-list';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { FIRST_COURSE_ID } from '@/constants/courses';
import { DAILY_GOALS } from '@/constants/rewards';
import { SPACING } from '@/constants/theme';
import { getCourse, getCourseLessons } from '@/domain/curriculum';
import { estimateDayCount } from '@/domain/rewards/course-duration';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { curriculum } from '@/services/curriculum';
import { playSelectionHaptic } from '@/services/haptics';
import { selectSettings } from '@/store/selectors';
import { changeDailyGoal } from '@/store/thunks/rewards';

export function GoalOptions(): ReactNode {
  const dispatch = useAppDispatch();
  const { dailyGoalXp } = useAppSelector(selectSettings);
  const course = getCourse(curriculum, FIRST_COURSE_ID);
  const dayCount = estimateDayCount(getCourseLessons(curriculum, course.id), dailyGoalXp);
  return (
    <>
      <Column role="radiogroup" aria-label="Daily goal" gap="sm">
        {DAILY_GOALS.map(({ xp, ...summary }) => {
          const isSelected = xp === dailyGoalXp;
          return (
            <BevelPressable
              key={xp}
              role="radio"
              aria-label={`${summary.title}, ${xp} XP`}
              aria-checked={isSelected}
              tone={isSelected ? 'selected' : 'neutral'}
              faceStyle={styles.option}
              onPress={() => {
                playSelectionHaptic();
                dispatch(changeDailyGoal(xp));
              }}
            >
              <FeatureSummary {...summary} />
              <AppText variant="strong" isScaleCapped>{`${xp} XP`}</AppText>
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                color="link"
              />
            </BevelPressable>
          );
        })}
      </Column>
      <AppText variant="caption" color="textSecondary" isCentered>
        {`About ${dayCount} days to finish ${course.title}`}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  option: { gap: SPACING.sm, paddingHorizontal: 10, paddingVertical: SPACING.sm },
});
