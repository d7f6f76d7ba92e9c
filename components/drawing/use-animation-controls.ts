import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { getEndTimeMs } from '@/domain/drawing/playback';
import type { Drawing } from '@/domain/drawing/recorder';
import type { IconName } from '@/types/icon';

import type { DrawingPlayback } from './use-drawing-frame';

export interface AnimationControls {
  playback: DrawingPlayback;
  /** The key of the `DrawingView`, which changes with each run and each replay. */
  viewKey: number;
  /** Skip or Replay. Null for a drawing without animation. */
  action: { label: string; icon: IconName; onPress: () => void } | null;
}

/** With Reduce Motion a drawing appears finished, and moves only when the learner replays it. */
export function useAnimationControls(drawing: Drawing | null): AnimationControls | null {
  const isMotionReduced = useReducedMotion();
  // A drawing that precedes the mount has already been shown.
  const [state, setState] = useState({
    commands: drawing?.commands,
    shownCount: drawing?.commandCount ?? 0,
    isReplaying: false,
    viewKey: 0,
  });

  function restartAnimation(isReplaying: boolean): void {
    setState({
      commands: drawing?.commands,
      shownCount: 0,
      isReplaying,
      viewKey: state.viewKey + 1,
    });
  }

  function finishAnimation({ commandCount }: Drawing): void {
    setState((current) => ({ ...current, shownCount: commandCount, isReplaying: false }));
  }

  if (state.commands !== drawing?.commands) restartAnimation(false);
  if (!drawing) return null;

  const { commandCount } = drawing;
  const animationStartIndex =
    isMotionReduced && !state.isReplaying ? commandCount : state.shownCount;
  const action: AnimationControls['action'] =
    animationStartIndex < commandCount
      ? { label: 'Skip ahead', icon: 'play-skip-forward', onPress: () => finishAnimation(drawing) }
      : { label: 'Replay', icon: 'refresh', onPress: () => restartAnimation(true) };
  return {
    playback: { drawing, animationStartIndex, onComplete: finishAnimation },
    viewKey: state.viewKey,
    action: getEndTimeMs(drawing, commandCount) > 0 ? action : null,
  };
}
