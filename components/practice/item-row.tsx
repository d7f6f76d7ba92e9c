import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';

import { loadPracticeItem } from './load-practice-item';

interface ItemRowProps {
  itemId: string;
  /** What `indicator` shows, for a screen reader. */
  statusText?: string;
  indicator?: ReactNode;
  onPress: () => void;
}

/** Names a practice item by its lesson, because many items share a title. */
export function ItemRow({ itemId, statusText, indicator, onPress }: ItemRowProps): ReactNode {
  const { step, lesson } = loadPracticeItem(itemId);
  const subtitle = step.kind === 'exercise' ? `Exercise: ${step.title}` : step.title;
  return (
    <ListRow
      label={[lesson.title, subtitle, statusText].filter(Boolean).join(', ')}
      title={lesson.title}
      subtitle={subtitle}
      trailing={
        <>
          {indicator}
          <Icon name="chevron-forward" />
        </>
      }
      onPress={onPress}
    />
  );
}
