import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { getLesson } from '@/domain/curriculum';
import { formatCount } from '@/domain/format-count';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { curriculum } from '@/services/curriculum';

interface MissedLessonRowProps {
  lessonId: string;
  incorrectCount: number;
}

/** It passes a `stepId`, so opening the lesson moves neither the saved step nor Continue. */
export function MissedLessonRow({ lessonId, incorrectCount }: MissedLessonRowProps): ReactNode {
  const navigation = useAppNavigation();
  const { title, steps } = getLesson(curriculum, lessonId);
  const subtitle = formatCount(incorrectCount, 'mistake');
  return (
    <ListRow
      label={`${title}, ${subtitle}`}
      title={title}
      subtitle={subtitle}
      trailing={<Icon name="chevron-forward" />}
      onPress={() => navigation.navigate('Lesson', { lessonId, stepId: steps[0]?.id })}
    />
  );
}
