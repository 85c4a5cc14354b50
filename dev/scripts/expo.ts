import { spawnSync } from 'node:child_process';

/** An npm script cannot set variables in a way that works on every operating system. */
const OFFLINE_VARIABLES = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

const { status } = spawnSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), ...process.argv.slice(2)],
  { stdio: 'inherit', env: { ...process.env, ...OFFLINE_VARIABLES } },
);
process.exitCode = status ?? 1;
