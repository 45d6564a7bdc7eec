import type { Page } from '../../../integrations/ocr/ocr';
import { toEntries } from './entries';
import { toLine } from './lines';
import { readLot } from './lot';
import { toTokenLines } from './tokens';

/** What looks like a holding on the page, from the top: its words and its lot. */
export function parsePage(page: Page) {
  const lines = toTokenLines(page)
    .map(toLine)
    .filter(({ items }) => items.length);
  return toEntries(lines).flatMap(({ phrases, figures }) => {
    const lot = readLot(figures);
    return lot ? { phrases, lot } : [];
  });
}
