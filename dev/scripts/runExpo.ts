import { spawnSync } from 'node:child_process';

/** An npm script cannot set variables in a way that works on every operating system. */
const OFFLINE_VARIABLES = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs Expo's command line without a network, and returns its exit code. */
export function runExpo(cliArguments: string[]): number {
  const { status } = spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...cliArguments],
    { stdio: 'inherit', env: { ...process.env, ...OFFLINE_VARIABLES } },
  );
  return status ?? 1;
}
