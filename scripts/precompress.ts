import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

const encoders = Object.entries({ br: promisify(brotliCompress), gz: promisify(gzip) });

/** Writes a .br and a .gz beside each text file and font, so that serving them costs no processor time. */
export async function precompress(folder: string) {
  const names = (await readdir(folder, { recursive: true })).filter((name) => /\.(js|css|ttf)$/.test(name));
  await Promise.all(
    names.map(async (name) => {
      const content = await readFile(join(folder, name));
      for (const [ending, encode] of encoders)
        await writeFile(join(folder, `${name}.${ending}`), await encode(content));
    }),
  );
}
