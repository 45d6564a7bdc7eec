import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { exportApp } from '../../dev/export-app';

const project = new URL('../../dev/mobile/', import.meta.url);

export const WEB_ROOT = fileURLToPath(new URL('dist', project));

export default async function exportWebVersion() {
  if (process.env.REUSE_WEB_EXPORT && existsSync(join(WEB_ROOT, 'index.html'))) return;
  await exportApp(project, { platforms: ['web'], into: WEB_ROOT });
}
