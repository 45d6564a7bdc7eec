import type { Box } from './geometry';
import type { GreyImage } from './prepare-image';

/** Keeps the soft edges of letters. */
const EDGE = 3;
const MARGIN = 12;
/** The lightest share of a cutting's greys is its paper, with whatever a JPEG has added to it. */
const PAPER = 0.15;

/** One box as a PGM file, black on white whatever its colours were. */
export function cutOut({ pixels, width, height, grounds }: GreyImage, box: Box) {
  const [left, right] = [Math.max(0, box.left - EDGE), Math.min(width, box.right + EDGE)];
  const [top, bottom] = [Math.max(0, box.top - EDGE), Math.min(height, box.bottom + EDGE)];
  const rows = Array.from(grounds.subarray(top, bottom), (ground, y) =>
    pixels
      .subarray((top + y) * width + left, (top + y) * width + right)
      .map((grey) => Math.abs(grey - ground)),
  );
  const strongest = Math.max(...rows.map((row) => row.reduce((most, ink) => Math.max(most, ink))));

  const gain = 255 / (strongest * (1 - PAPER));
  const [outerWidth, outerHeight] = [right - left + 2 * MARGIN, rows.length + 2 * MARGIN];
  const cutting = new Uint8ClampedArray(outerWidth * outerHeight).fill(255);
  rows.forEach((row, y) =>
    row.forEach((ink, x) => (cutting[(y + MARGIN) * outerWidth + x + MARGIN] = (strongest - ink) * gain)),
  );
  return {
    file: Buffer.concat([
      Buffer.from(`P5\n${outerWidth} ${outerHeight}\n255\n`),
      Buffer.from(cutting.buffer),
    ]),
    /** Where the cutting's left edge lies in the image. */
    offset: left - MARGIN,
  };
}
