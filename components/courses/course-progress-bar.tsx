import type { ReactNode } from 'react';

import { ProgressBar } from '@/components/ui/progress-bar';
import { COURSE_APPEARANCES } from '@/constants/course-appearances';
import { useCourseCompletion } from '@/hooks/use-course-completion';
import type { Course } from '@/types/content';

export function CourseProgressBar({ course }: { course: Course }): ReactNode {
  const { percent } = useCourseCompletion(course.id);
  return (
    <ProgressBar
      label={`${course.title} progress`}
      fraction={percent / 100}
      valueText={`${percent}%`}
      accentColor={COURSE_APPEARANCES[course.id]?.accentColor}
    />
  );
}
