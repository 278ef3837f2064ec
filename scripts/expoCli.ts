import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { PROJECT_ROOT } from './generatedAssets';

/** Keeps Expo CLI off the network: no version checks, telemetry or debugger download. */
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Starts Expo CLI in the project root, attached to this process's terminal. */
export function spawnExpo(
  expoArguments: readonly string[],
  environment: Record<string, string> = {},
): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
    stdio: 'inherit',
  });
}

/** Runs Expo CLI to completion. Rejects unless it exits with code 0. */
export async function runExpo(expoArguments: readonly string[]): Promise<void> {
  const [exitCode, signal] = await once(spawnExpo(expoArguments), 'exit');
  if (exitCode !== 0) {
    throw new Error(`"expo ${expoArguments.join(' ')}" exited with ${exitCode ?? signal}`);
  }
}
