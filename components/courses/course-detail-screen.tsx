import type { ReactNode } from 'react';

import { BackButton, SearchButton } from '@/components/navigation/header-buttons';
import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { GroupedList } from '@/components/ui/grouped-list';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { getCourse, getCourseLessons, getModuleLessons } from '@/domain/curriculum';
import { calculateCompletion, findFirstUnfinishedLesson } from '@/domain/progress/unlocking';
import { useAppSelector } from '@/hooks/use-store';
import { curriculum } from '@/services/curriculum';
import { selectProgressOverview } from '@/store/selectors';
import type { ScreenProps } from '@/types/navigation';

import { CourseBanner } from './course-banner';
import { LessonRow } from './lesson-row';

export function CourseDetailScreen({ route, navigation }: ScreenProps<'CourseDetail'>): ReactNode {
  const course = getCourse(curriculum, route.params.courseId);
  const progress = useAppSelector(selectProgressOverview);
  const nextLesson = findFirstUnfinishedLesson(getCourseLessons(curriculum, course.id), progress);
  const sections = curriculum.modules
    .filter(({ courseId }) => courseId === course.id)
    .map(({ id, order, title }) => {
      const lessons = getModuleLessons(curriculum, id);
      const { completedCount, totalCount } = calculateCompletion(lessons, progress);
      return {
        title: `Module ${order} · ${title}`,
        detail: `${completedCount}/${totalCount}`,
        items: lessons,
      };
    });

  return (
    <Screen>
      <Header
        title={`Course ${course.order}`}
        leading={<BackButton />}
        trailing={<SearchButton />}
      />
      <GroupedList
        key={course.id}
        banner={<CourseBanner course={course} />}
        sections={sections}
        renderItem={(lesson) => <LessonRow lesson={lesson} progress={progress} />}
      />
      {nextLesson && (
        <Footer>
          <Button
            label={`Next: ${nextLesson.title}`}
            tone="primary"
            onPress={() => navigation.navigate('Lesson', { lessonId: nextLesson.id })}
          />
        </Footer>
      )}
    </Screen>
  );
}
