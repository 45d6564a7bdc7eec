import { setImmediate } from 'node:timers/promises';
import type { Box } from './geometry';
import type { GreyImage } from './prepare-image';

/** More contrast than stripes and hairlines have, and less than the faintest label. */
const INK = 60;
/** A stroke longer than this share of the width is a table's rule. */
const RULE = 0.15;
const ROWS_PER_TURN = 500;

interface Mark extends Box {
  joinedTo?: Mark;
}

function wholeOf(mark: Mark) {
  let whole = mark;
  while (whole.joinedTo) whole = whole.joinedTo;
  if (whole !== mark) mark.joinedTo = whole;
  return whole;
}

function join(whole: Mark, part: Mark) {
  if (whole === part) return;
  whole.left = Math.min(whole.left, part.left);
  whole.top = Math.min(whole.top, part.top);
  whole.right = Math.max(whole.right, part.right);
  whole.bottom = Math.max(whole.bottom, part.bottom);
  part.joinedTo = whole;
}

function strokesIn({ pixels, width, grounds }: GreyImage, y: number) {
  const ground = grounds[y] ?? 0;
  const row = pixels.subarray(y * width, (y + 1) * width);
  const strokes: { from: number; to: number; mark: Mark }[] = [];
  for (let x = 0; x < width; x++) {
    const from = x;
    while (x < width && Math.abs((row[x] ?? 0) - ground) > INK) x++;
    if (x > from && x - from < RULE * width)
      strokes.push({
        from,
        to: x,
        mark: { left: from, top: y, right: x, bottom: y + 1, joinedTo: undefined },
      });
  }
  return strokes;
}

/** The box of each connected patch of ink. Other requests get a turn as it goes down the image. */
export async function findMarks(image: GreyImage): Promise<Box[]> {
  const marks: Mark[] = [];
  let above: ReturnType<typeof strokesIn> = [];
  for (let y = 0; y < image.height; y++) {
    if (y % ROWS_PER_TURN === 0) await setImmediate();
    const strokes = strokesIn(image, y);
    let first = 0;
    for (const { from, to, mark } of strokes) {
      while ((above[first]?.to ?? Infinity) < from) first++;
      for (let at = first, other; (other = above[at]) && other.from <= to; at++)
        join(wholeOf(other.mark), wholeOf(mark));
      if (!mark.joinedTo) marks.push(mark);
    }
    above = strokes;
  }
  return marks.filter(({ joinedTo }) => !joinedTo);
}
