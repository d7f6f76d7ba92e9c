import { execFileSync, type ExecFileSyncOptions } from 'node:child_process';

type ExpoOptions = Pick<ExecFileSyncOptions, 'cwd' | 'stdio'> & {
  env?: Partial<NodeJS.ProcessEnv>;
};

/** Runs the Expo CLI without network access. Throws when it fails. */
export function runExpo(cliArguments: string[], { env, ...options }: ExpoOptions = {}): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    ...options,
  });
}
