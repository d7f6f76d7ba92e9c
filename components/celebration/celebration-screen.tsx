import type { ReactNode } from 'react';

import { useCurrentCourseId } from '@/hooks/use-current-course-id';
import type { ScreenProps } from '@/types/navigation';

import { CelebrationSequence } from './celebration-sequence';

export function CelebrationScreen({ route, navigation }: ScreenProps<'Celebration'>): ReactNode {
  const courseId = useCurrentCourseId();
  return (
    <CelebrationSequence
      milestones={route.params.milestones}
      courseId={courseId}
      onFinish={navigation.goBack}
    />
  );
}
