import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { spawnExpo } from './expo';

interface ExportOptions {
  platforms: ('ios' | 'android' | 'web')[];
  into: string;
  flags?: string[];
}

/** Makes release bundles of the Expo project in a folder. */
export async function exportApp(projectFolder: URL, { platforms, into, flags = [] }: ExportOptions) {
  const args = ['export', ...platforms.flatMap((platform) => ['--platform', platform]), '--output-dir', into];
  // Left to itself, Metro would use only one of two cores.
  const workers = ['--max-workers', String(Math.min(availableParallelism(), 4))];
  const [exitCode] = await once(spawnExpo(projectFolder, [...args, ...workers, ...flags]), 'exit');
  if (exitCode !== 0) throw new Error(`The export for ${platforms.join(' and ')} failed`);
}
