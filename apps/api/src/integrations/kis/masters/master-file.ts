import iconv from 'iconv-lite';

export const linesOf = (file: Buffer) => iconv.decode(file, 'cp949').split(/\r?\n/).filter(Boolean);

/** Gives a field reader for each row. Offsets count bytes, so a field is cut out before it is decoded. */
export const fixedWidthRows = (file: Buffer) =>
  file
    .toString('latin1')
    .split(/\r?\n/)
    .filter(Boolean)
    .map((line) => Buffer.from(line, 'latin1'))
    .map(
      (row) => (offset: number, width: number) =>
        iconv.decode(row.subarray(offset, offset + width), 'cp949').trim(),
    );
