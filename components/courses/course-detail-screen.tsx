import { useState, type ReactNode } from 'react';

import { CelebrationLauncher } from '@/components/celebration/celebration-launcher';
import { LessonPath } from '@/components/lesson-path/lesson-path';
import { BackButton, SearchButton } from '@/components/navigation/header-buttons';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { getCourse } from '@/domain/curriculum';
import { curriculum } from '@/services/curriculum';
import type { ScreenProps, StackParams } from '@/types/navigation';

/** The scroll offset at which the header takes over the course title from the list's banner. */
const HEADER_TITLE_OFFSET = 160;

export function CourseDetailScreen({ route }: ScreenProps<'CourseDetail'>): ReactNode {
  return <CourseDetail key={route.params.courseId} {...route.params} />;
}

function CourseDetail({ courseId, completedLessonId }: StackParams['CourseDetail']): ReactNode {
  const course = getCourse(curriculum, courseId);
  const [isBannerHidden, setIsBannerHidden] = useState(false);
  return (
    <Screen>
      <Header
        title={isBannerHidden ? course.title : `Course ${course.order}`}
        leading={<BackButton />}
        trailing={<SearchButton />}
      />
      <LessonPath
        course={course}
        completedLessonId={completedLessonId}
        onScroll={(offset) => setIsBannerHidden(offset > HEADER_TITLE_OFFSET)}
      />
      <CelebrationLauncher />
    </Screen>
  );
}
