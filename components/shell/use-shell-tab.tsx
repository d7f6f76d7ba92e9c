import { useIsFocused } from '@react-navigation/native';

import type { ConsoleTab } from '@/components/console/console-tabs';
import { useShellSession } from '@/hooks/use-shell-session';
import type { RunOptions } from '@/types/python';

import { LoadOrStopButton } from './load-or-stop-button';
import { ShellPane } from './shell-pane';

interface ShellTabOptions {
  hasCode: boolean;
  /** Returns the source of main.py. */
  getCode: () => string;
  /** Resolves to null when the program cannot be run. */
  loadRunOptions: () => Promise<RunOptions | null>;
  onChangeFocus: (isFocused: boolean) => void;
}

export function useShellTab({
  hasCode,
  getCode,
  loadRunOptions,
  onChangeFocus,
}: ShellTabOptions): ConsoleTab {
  const session = useShellSession();
  const isScreenFocused = useIsFocused();

  async function loadProgram(): Promise<void> {
    const options = await loadRunOptions();
    if (options) session.loadProgram(getCode(), options);
  }

  return {
    id: 'shell',
    label: 'Shell',
    status: <LoadOrStopButton onLoad={hasCode ? loadProgram : null} />,
    actions: [{ label: 'Restart shell', icon: 'refresh', onPress: session.restart }],
    // Screens share the session, and a covered one must not take the keyboard for its prompts.
    content: isScreenFocused && <ShellPane onChangeFocus={onChangeFocus} />,
  };
}
