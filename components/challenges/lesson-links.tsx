import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/chip';
import { Column, Row } from '@/components/ui/layout';
import { SectionHeader } from '@/components/ui/section-header';
import { getLesson } from '@/domain/curriculum';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { curriculum } from '@/services/curriculum';

/** Each link passes a `stepId`, so opening it moves neither the saved step nor Continue. */
export function LessonLinks({ lessonIds }: { lessonIds: string[] }): ReactNode {
  const navigation = useAppNavigation();
  const lessons = lessonIds.map((lessonId) => getLesson(curriculum, lessonId));
  return (
    <Column gap="xs">
      <SectionHeader title="Lessons it uses" />
      <Row gap="sm" shouldWrap>
        {lessons.map(({ id, title, steps }) => (
          <Chip
            key={id}
            label={`Lesson: ${title}`}
            text={title}
            icon="book-outline"
            onPress={() => navigation.navigate('Lesson', { lessonId: id, stepId: steps[0]?.id })}
          />
        ))}
      </Row>
    </Column>
  );
}
