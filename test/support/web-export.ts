import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { exportWeb } from '../../scripts/export-web';

const project = new URL('../../dev/mobile/', import.meta.url);

export const WEB_ROOT = fileURLToPath(new URL('dist', project));

export default async function exportWebVersion() {
  if (process.env.REUSE_WEB_EXPORT && existsSync(join(WEB_ROOT, 'index.html'))) return;
  await exportWeb(project, WEB_ROOT);
}
