import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { PixelIcon } from '@/components/ui/pixel-icon';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppSelector } from '@/hooks/use-store';
import { curriculum } from '@/services/curriculum';
import { selectCompletedLessonCount, selectSettings } from '@/store/selectors';

/** Offers the placement quiz, and then its result, until the first lesson is completed. */
export function PlacementCard(): ReactNode {
  const navigation = useAppNavigation();
  const completedLessonCount = useAppSelector(selectCompletedLessonCount);
  const { recommendedCourseId } = useAppSelector(selectSettings);
  if (completedLessonCount > 0) return null;

  const course = curriculum.courses.find(({ id }) => id === recommendedCourseId);
  const title = course ? course.title : 'Know some Python?';
  const subtitle = course ? 'Suggested by your placement' : 'Find out where to start';
  return (
    <Card isFlush>
      <ListRow
        label={`${title} ${subtitle}`}
        title={title}
        subtitle={subtitle}
        leading={<PixelIcon name="signpost" size={36} />}
        trailing={<Icon name="chevron-forward" />}
        onPress={() =>
          course
            ? navigation.navigate('CourseDetail', { courseId: course.id })
            : navigation.navigate('Placement')
        }
      />
    </Card>
  );
}
