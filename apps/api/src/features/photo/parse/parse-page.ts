import { heightOf } from '../../../integrations/ocr/geometry';
import type { Page } from '../../../integrations/ocr/ocr';
import { toEntries, type Entry } from './entries';
import { toLine } from './lines';
import { readLot, type ReadLot } from './lot';
import { toTokenLines } from './tokens';

type Holding = Entry & { lot: ReadLot };

/** A whole figure has at least this share of the height of the other rows' smallest. */
const WHOLE = 0.9;

function asHolding(entry: Entry): Holding[] {
  const lot = readLot(entry.figures);
  // A holding may have 매수 and 매도 buttons.
  return lot && (lot.isValued || !entry.mentionsTrade) ? [{ ...entry, lot }] : [];
}

/** A bar above or below a scrolled list can hide part of a line, and what is left reads as other digits. */
function withoutSlicedFigures(holding: Holding, index: number, all: Holding[]) {
  const isAtEdge = index === 0 || index === all.length - 1;
  const others = all.toSpliced(index, 1).flatMap(({ lot }) => lot.figures);
  if (!isAtEdge || !others.length) return holding;
  const least = WHOLE * Math.min(...others.map(heightOf));
  const figures = holding.figures.filter((figure) => heightOf(figure) >= least);
  return figures.length < holding.figures.length ? asHolding({ ...holding, figures }) : holding;
}

/** What looks like a holding on the page, from the top: its words and its lot. */
export function parsePage(page: Page) {
  const lines = toTokenLines(page)
    .map(toLine)
    .filter(({ items }) => items.length);
  return toEntries(lines).flatMap(asHolding).flatMap(withoutSlicedFigures);
}
