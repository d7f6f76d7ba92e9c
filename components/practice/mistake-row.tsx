import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/icon';
import { LevelMeter } from '@/components/ui/level-meter';
import { ListRow } from '@/components/ui/list-row';
import { REQUIRED_CORRECTION_COUNT, type Mistake } from '@/domain/practice/answers';

import { loadPracticeItem } from './load-practice-item';

interface MistakeRowProps {
  mistake: Mistake;
  onPress: () => void;
}

/** Names a mistake by its lesson, because many items share a title. */
export function MistakeRow({ mistake, onPress }: MistakeRowProps): ReactNode {
  const { step, lesson } = loadPracticeItem(mistake.id);
  const correctionCount = REQUIRED_CORRECTION_COUNT - mistake.pendingCorrectionCount;
  const subtitle = step.kind === 'exercise' ? `Exercise: ${step.title}` : step.title;
  return (
    <ListRow
      label={`${lesson.title}, ${subtitle}, right on ${correctionCount} of ${REQUIRED_CORRECTION_COUNT} days`}
      title={lesson.title}
      subtitle={subtitle}
      trailing={
        <>
          <LevelMeter level={correctionCount} maxLevel={REQUIRED_CORRECTION_COUNT} />
          <Icon name="chevron-forward" />
        </>
      }
      onPress={onPress}
    />
  );
}
