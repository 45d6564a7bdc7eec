import { once } from 'node:events';
import { spawnExpo } from './expo';

interface ExportOptions {
  platforms: ('ios' | 'android' | 'web')[];
  into: string;
  flags?: string[];
}

/** Makes release bundles of the Expo project in a folder. */
export async function exportApp(projectFolder: URL, { platforms, into, flags = [] }: ExportOptions) {
  const args = ['export', ...platforms.flatMap((platform) => ['--platform', platform]), '--output-dir', into];
  const [exitCode] = await once(spawnExpo(projectFolder, [...args, ...flags]), 'exit');
  if (exitCode !== 0) throw new Error(`The export for ${platforms.join(' and ')} failed`);
}
