import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { PixelIcon } from '@/components/ui/pixel-icon';
import { formatCount } from '@/domain/format-count';
import type { EndRowData } from '@/domain/lesson-path/path-rows';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppSelector } from '@/hooks/use-store';
import { selectLessonToContinue } from '@/store/selectors';

import { PathCard } from './path-card';
import { PathLabel } from './path-label';
import { PathRow } from './path-row';

export function EndRow({ row, rowIndex }: { row: EndRowData; rowIndex: number }): ReactNode {
  const { completedCount, totalCount } = row.completion;
  return (
    <PathRow row={row} rowIndex={rowIndex} marker={<PixelIcon name="crown" size={64} />}>
      {completedCount < totalCount ? (
        <PathLabel
          title="Earn the crown"
          subtitle={`${formatCount(totalCount - completedCount, 'lesson')} to go`}
          side={row.segment.exit.side}
        />
      ) : (
        <PathCard title="Course complete!" subtitle={`All ${totalCount} lessons done`}>
          <NextActionButton />
        </PathCard>
      )}
    </PathRow>
  );
}

function NextActionButton(): ReactNode {
  const navigation = useAppNavigation();
  const nextLesson = useAppSelector(selectLessonToContinue);
  return (
    <Button
      label={nextLesson ? 'Next course' : 'Playground'}
      tone="primary"
      isCompact
      onPress={() =>
        nextLesson
          ? navigation.navigate('CourseDetail', { courseId: nextLesson.courseId })
          : navigation.popTo('Tabs', { screen: 'Playground' })
      }
    />
  );
}
