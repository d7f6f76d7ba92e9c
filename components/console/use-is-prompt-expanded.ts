import { useKeyboardState } from 'react-native-keyboard-controller';

import { useIsShortWindow } from '@/hooks/use-is-short-window';

import type { PythonRun } from './use-python-run';

/** True while a program asks questions and there is no room to show the editor beside it. */
export function useIsPromptExpanded(run: PythonRun): boolean {
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isShortWindow = useIsShortWindow();
  return run.isInteracting && (isKeyboardVisible || isShortWindow);
}
