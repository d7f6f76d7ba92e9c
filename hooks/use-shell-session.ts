import memoize from 'lodash/memoize';
import { useSyncExternalStore } from 'react';

import { ShellSession, type ShellState } from '@/domain/shell/shell-session';
import type { PythonRunner } from '@/types/python';

import { useServices } from './use-services';

const getSession = memoize((runner: PythonRunner) => new ShellSession(runner));

/** The app's one shell session, which outlives every screen and document. */
export function useShellSession(): ShellSession {
  return getSession(useServices().shellRunner);
}

export function useShellState(): ShellState {
  const { subscribe, getState } = useShellSession();
  return useSyncExternalStore(subscribe, getState);
}
