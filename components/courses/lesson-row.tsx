import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { getStepIndex } from '@/domain/progress/lesson-progress';
import { getLessonState } from '@/domain/progress/unlocking';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useTheme } from '@/hooks/use-theme';
import { curriculum } from '@/services/curriculum';
import type { Lesson } from '@/types/content';
import type { LearnerData, LessonState } from '@/types/learner';

const STATE_TILES = {
  locked: { icon: 'lock-closed', color: null },
  available: { icon: 'play', color: 'reward' },
  in_progress: { icon: 'play', color: 'reward' },
  completed: { icon: 'checkmark', color: 'success' },
} as const;

export function LessonRow({
  lesson,
  progress,
}: {
  lesson: Lesson;
  progress: LearnerData['progress'];
}): ReactNode {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const state = getLessonState(curriculum, progress, lesson);
  const tile = STATE_TILES[state];
  const isOpen = state === 'available' || state === 'in_progress';
  const stepCount = lesson.steps.length;
  const stepNumber = getStepIndex(lesson, progress[lesson.id]?.currentStepId ?? null) + 1;
  const subtitles: Record<LessonState, string> = {
    locked: `Locked · ${stepCount} steps`,
    available: `Ready to start · ${stepCount} steps`,
    in_progress: `Step ${stepNumber} of ${stepCount}`,
    completed: 'Completed',
  };

  return (
    <ListRow
      label={`${lesson.title}, ${subtitles[state]}`}
      title={lesson.title}
      titleColor={state === 'locked' ? 'textSecondary' : 'text'}
      subtitle={subtitles[state]}
      leading={
        <IconTile
          icon={tile.icon}
          accentColor={tile.color ? colors[tile.color] : undefined}
          size={36}
        />
      }
      trailing={isOpen && <Icon name="chevron-forward" />}
      isHighlighted={isOpen}
      onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
    />
  );
}
