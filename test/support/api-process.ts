import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

const FROM_SOURCE = [
  '--import',
  './dev/typescript-in-threads.js',
  '--import',
  './test/support/shift-clock.ts',
  'apps/api/src/main.ts',
];

/** The production entry as a process of its own, on a stack's database and stand-ins. A built one keeps real time. */
export async function startApiProcess(stack, settings = {}, nodeArguments = FROM_SOURCE) {
  const child = spawn(process.execPath, nodeArguments, {
    env: {
      PATH: process.env.PATH,
      ...stack.environment,
      CLOCK_OFFSET_MS: String(stack.clock.now().getTime() - Date.now()),
      PORT: '0',
      LOG_LEVEL: 'info',
      ...settings,
    },
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  const exited = once(child, 'exit');
  const port = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('"listening"')) resolve(JSON.parse(line).port);
    });
    exited.then(() => reject(new Error('The API process ended before it listened')));
  });
  return {
    child,
    apiUrl: `http://127.0.0.1:${port}/v1`,
    async kill(signal = 'SIGKILL') {
      child.kill(signal);
      await exited;
    },
  };
}
