import { build } from 'esbuild';
import api from '../apps/api/package.json';

/** Bundles our own code for Node. Libraries stay in node_modules, since some bring binaries and data files. */
export async function buildApi(into: string) {
  const { metafile } = await build({
    entryPoints: {
      server: 'apps/api/src/main.ts',
      'model-thread': 'apps/api/src/integrations/model/model-thread.ts',
      operator: 'apps/api/src/commands/main.ts',
    },
    outdir: into,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    charset: 'utf8',
    external: Object.keys(api.dependencies).filter((name) => !name.startsWith('@wontak/')),
    metafile: true,
  });
  return metafile;
}
