import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { findAdjacentLesson, getCourse } from '@/domain/curriculum';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { curriculum } from '@/services/curriculum';
import type { Lesson } from '@/types/content';

export function LockedLessonNotice({ lesson }: { lesson: Lesson }): ReactNode {
  const navigation = useAppNavigation();
  const course = getCourse(curriculum, lesson.courseId);
  const previousLesson = findAdjacentLesson(curriculum, lesson, -1);

  function openCourse(): void {
    if (navigation.getState().routes.at(-2)?.name === 'CourseDetail') navigation.goBack();
    else navigation.replace('CourseDetail', { courseId: course.id });
  }

  return (
    <Notice
      tone="info"
      icon="lock-closed"
      message={`To unlock “${lesson.title}”, complete “${previousLesson?.title}” in ${course.title}.`}
      action={{ label: 'See the course', onPress: openCourse }}
    />
  );
}

/** `depth` is the number of screens between the preview and the open lesson, the preview included. */
export function OpenLessonNotice({ depth }: { depth: number }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Notice
      tone="info"
      icon="bookmark"
      message="This is from the lesson that you’re in. Your place is kept."
      action={{ label: 'Back to the lesson', onPress: () => navigation.pop(depth) }}
    />
  );
}
