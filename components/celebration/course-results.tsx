import meanBy from 'lodash/meanBy';
import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';

import { Row } from '@/components/ui/layout';
import { StatTile } from '@/components/ui/stat-tile';
import { getCourseLessons } from '@/domain/curriculum';
import { useAppSelector } from '@/hooks/use-store';
import { curriculum } from '@/services/curriculum';
import { selectLessonProgress } from '@/store/selectors';

export function CourseResults({ courseId }: { courseId: string }): ReactNode {
  const lessons = getCourseLessons(curriculum, courseId);
  const meanScore = useAppSelector((state) =>
    meanBy(lessons, ({ id }) => selectLessonProgress(state, id).bestScore),
  );
  return (
    <Row gap="sm">
      <StatTile icon="apple" value={lessons.length} caption="lessons" />
      <StatTile icon="target" value={Math.round(meanScore * 100)} suffix="%" caption="first try" />
      <StatTile
        icon="cards"
        value={sumBy(lessons, ({ cardIds }) => cardIds.length)}
        caption="cards"
      />
    </Row>
  );
}
