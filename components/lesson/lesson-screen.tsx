import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { getLesson } from '@/domain/curriculum';
import { getLessonState } from '@/domain/progress/unlocking';
import { useAppSelector } from '@/hooks/use-store';
import { curriculum } from '@/services/curriculum';
import type { ScreenProps } from '@/types/navigation';

import { LessonPager } from './lesson-pager';
import { LessonPreview } from './lesson-preview';
import { LockedLessonNotice, OpenLessonNotice } from './preview-notices';
import { useOpenLessonDepth } from './use-open-lesson-depth';

export function LessonScreen(props: ScreenProps<'Lesson'>): ReactNode {
  const { lessonId, stepId } = props.route.params;
  const lesson = getLesson(curriculum, lessonId);
  const isLocked = useAppSelector(
    (state) => getLessonState(curriculum, state.progress, lesson) === 'locked',
  );
  const openLessonDepth = useOpenLessonDepth(props);
  return (
    <Screen>
      {isLocked || openLessonDepth > 0 ? (
        <LessonPreview
          lesson={lesson}
          stepId={stepId}
          notice={
            isLocked ? (
              <LockedLessonNotice lesson={lesson} />
            ) : (
              <OpenLessonNotice depth={openLessonDepth} />
            )
          }
        />
      ) : (
        <LessonPager lesson={lesson} stepId={stepId} />
      )}
    </Screen>
  );
}
