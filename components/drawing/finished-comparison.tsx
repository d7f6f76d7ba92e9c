import type { ReactNode } from 'react';

import type { Drawing } from '@/domain/drawing/recorder';
import type { StoredPicture } from '@/types/drawing';

import { DrawingComparison } from './drawing-comparison';

interface FinishedComparisonProps {
  target: StoredPicture;
  drawing: Drawing | null;
  emptyMessage?: string;
}

/** The target beside a drawing that appears without animation. */
export function FinishedComparison({
  target,
  drawing,
  emptyMessage = 'Nothing drawn',
}: FinishedComparisonProps): ReactNode {
  const playback = drawing && { drawing, animationStartIndex: drawing.commandCount };
  return (
    <DrawingComparison
      target={target}
      controls={playback && { playback, viewKey: 0 }}
      emptyMessage={emptyMessage}
    />
  );
}
