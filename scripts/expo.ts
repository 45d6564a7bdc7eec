import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line in a project folder, with no call to Expo's own services. */
export const spawnExpo = (
  projectFolder: string | URL,
  args: string[],
  environment: Record<string, string> = {},
) =>
  spawn(process.execPath, [expoCli, ...args], {
    cwd: projectFolder,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...environment,
    },
  });
