import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { calculatePlaybackRate, DrawingPlayer, getEndTimeMs } from '@/domain/drawing/playback';
import type { Drawing } from '@/domain/drawing/recorder';

/** A longer gap, such as time in the background, pauses the animation instead of skipping it. */
const MAX_FRAME_INTERVAL_MS = 250;

export interface DrawingPlayback {
  /** Another run's drawing is animated from its start only in a new component instance. */
  drawing: Drawing;
  /** The commands before this index appear without animation. */
  animationStartIndex: number;
  onComplete?: (drawing: Drawing) => void;
}

type SeekResult = ReturnType<DrawingPlayer['seek']>;

/** Plays `drawing` to its end. Null until the first frame. */
export function useDrawingFrame({
  drawing,
  animationStartIndex,
  onComplete,
}: DrawingPlayback): SeekResult | null {
  const [player] = useState(() => new DrawingPlayer());
  const [result, setResult] = useState<SeekResult | null>(null);
  const timeMs = useRef(0);
  const reportCompletion = useEffectEvent((completed: Drawing) => onComplete?.(completed));

  useEffect(() => {
    timeMs.current = Math.max(timeMs.current, getEndTimeMs(drawing, animationStartIndex));
    const rate = calculatePlaybackRate(drawing, timeMs.current);
    const endTimeMs = getEndTimeMs(drawing, drawing.commandCount);
    let previousTimestamp: number | undefined;

    function showFrame(timestamp: number): void {
      const elapsedMs = Math.min(
        timestamp - (previousTimestamp ?? timestamp),
        MAX_FRAME_INTERVAL_MS,
      );
      previousTimestamp = timestamp;
      timeMs.current = Math.min(timeMs.current + elapsedMs * rate, endTimeMs);
      const nextResult = player.seek(drawing, timeMs.current);
      setResult(nextResult);
      if (nextResult.isComplete) reportCompletion(drawing);
      else requestId = requestAnimationFrame(showFrame);
    }

    let requestId = requestAnimationFrame(showFrame);
    return () => cancelAnimationFrame(requestId);
  }, [player, drawing, animationStartIndex]);

  return result;
}
