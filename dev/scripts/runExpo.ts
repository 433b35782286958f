import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';

const OFFLINE_ENVIRONMENT = {
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  NODE_ENV: 'production',
} as const;

/** Runs the Expo CLI without a network. Throws, with its output, when the exit code is not 0. */
export function runExpo(commandArguments: string[], workingDirectory = process.cwd()): void {
  execFileSync(process.execPath, [resolve('node_modules/expo/bin/cli'), ...commandArguments], {
    cwd: workingDirectory,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    stdio: 'pipe',
  });
}
