import { boxAround, heightOf, middleOf, overlapOf, usualHeight, widthOf, type Box } from './geometry';

// In pixels of the prepared image.
const SPECK = 4;
/** Logos, and the upright rules of a table, are taller than any letter that matters. */
const TALLEST_LETTER = 105;
/** More marks than this are a photograph's grain. */
const MAX_MARKS = 20_000;

// In heights of text.
const WIDEST_SPACE = 0.7;
const HALF_SYLLABLE = 0.65;
const GAP_IN_SYLLABLE = 0.25;
const TWO_LINES = 2;

function gather(boxes: Box[], reachDown: number, belongTogether: (upper: Box, lower: Box) => boolean): Box[] {
  const gathered: Box[] = [];
  let open: Box[] = [];
  for (const box of boxes.toSorted((a, b) => a.top - b.top)) {
    open = open.filter(({ bottom }) => bottom + reachDown > box.top);
    const home = open.find((upper) => belongTogether(upper, box));
    if (home) Object.assign(home, boxAround([home, box]));
    else {
      const started = boxAround([box]);
      open.push(started);
      gathered.push(started);
    }
  }
  return gathered.length < boxes.length ? gather(gathered, reachDown, belongTogether) : gathered;
}

const alongLines = (boxes: Box[]) =>
  gather(
    boxes,
    0,
    (a, b) => -overlapOf(a, b) < WIDEST_SPACE * Math.min(TALLEST_LETTER, Math.max(heightOf(a), heightOf(b))),
  );

/** An arrow that stands between two lines, close beside them, ties them into one run. */
function untied(run: Box, letters: Box[]) {
  const inside = letters.filter(
    (mark) => overlapOf(mark, run) > 0 && mark.top >= run.top && mark.bottom <= run.bottom,
  );
  const clear = inside.filter(({ top, bottom }) => bottom < middleOf(run) || top > middleOf(run));
  return clear.length && inside.length - clear.length <= 1 ? alongLines(clear) : run;
}

/**
 * Gathers marks into runs of words. The reader's own page analysis is made for prose: it drops lone digits,
 * and blends a name with the two lines of figures that it stands between.
 */
export function toTextBoxes(marks: Box[]) {
  const letters = marks.filter(
    (mark) => Math.max(widthOf(mark), heightOf(mark)) >= SPECK && heightOf(mark) <= TALLEST_LETTER,
  );
  if (letters.length > MAX_MARKS) return [];
  const runs = alongLines(letters);
  const text = usualHeight(runs.filter((run) => widthOf(run) > 2 * heightOf(run)));
  // The final consonants of 종목명 make a line of their own.
  const whole = gather(
    runs.flatMap((run) => (heightOf(run) > TWO_LINES * text ? untied(run, letters) : run)),
    GAP_IN_SYLLABLE * text,
    (upper, lower) =>
      overlapOf(upper, lower) > 0 && Math.min(heightOf(upper), heightOf(lower)) < HALF_SYLLABLE * text,
  );
  return alongLines(whole).filter((box) => heightOf(box) > text / 2 && heightOf(box) < 1.5 * TALLEST_LETTER);
}
