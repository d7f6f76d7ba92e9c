import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/layout';
import { extractLessonId, getLesson } from '@/domain/curriculum';
import { getEntryTitle } from '@/domain/reference/entry';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { curriculum, loadReferenceEntry } from '@/services/curriculum';
import type { ReferenceEntry } from '@/types/reference';

export function RelatedLinks({ entry }: { entry: ReferenceEntry }): ReactNode {
  const navigation = useAppNavigation();
  const { relatedIds, stepId } = entry;
  const lesson = stepId ? getLesson(curriculum, extractLessonId(stepId)) : null;
  return (
    <Row gap="sm" shouldWrap>
      {relatedIds.map((entryId) => {
        const title = getEntryTitle(loadReferenceEntry(entryId));
        return (
          <Chip
            key={entryId}
            label={`Related: ${title}`}
            text={title}
            textVariant="code"
            onPress={() => navigation.push('ReferenceEntry', { entryId })}
          />
        );
      })}
      {lesson && (
        <Chip
          label={`Lesson: ${lesson.title}`}
          onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id, stepId })}
        />
      )}
    </Row>
  );
}
