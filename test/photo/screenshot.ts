import { readFileSync } from 'node:fs';
import sharp from 'sharp';

/**
 * An invented broker's list: a heading, then 삼성전자, SK하이닉스, 엔비디아 in won, a misspelt 카카오뱅크
 * and a company that does not exist.
 */
export const screenshot = readFileSync(new URL('holdings.png', import.meta.url));

export const SCREENSHOT = { width: 780, rows: 5, rowHeight: 140, headingHeight: 280 };

/** A screenshot of only these rows, counted from 0. */
export function screenshotOfRows(first, last) {
  const { width, rowHeight, headingHeight } = SCREENSHOT;
  const top = headingHeight + first * rowHeight;
  return sharp(screenshot)
    .extract({ left: 0, top, width, height: (last - first + 1) * rowHeight })
    .toBuffer();
}

export const blankImage = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } }).png({ compressionLevel: 1 });
