import { spawnSync } from 'node:child_process';

/** Runs the Expo CLI without network access and exits this process if it fails. */
export function runExpo(cliArguments: string[], environment: Record<string, string> = {}): void {
  const { status } = spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...cliArguments],
    {
      stdio: 'inherit',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
    },
  );
  if (status !== 0) process.exit(status ?? 1);
}
