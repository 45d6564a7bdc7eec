import { heightOf, widthOf } from '../../../integrations/ocr/geometry';
import { columnsOf, hasRoomFor, isHeader, underColumns, type Column } from './columns';
import type { Figure } from './figures';
import { itemsOf, type Line, type Phrase } from './lines';
import { bestOf, runsOf } from './lists';
import { SURE } from './tokens';

/** The part of the screen that may tell of one stock. */
export interface Entry {
  phrases: Phrase[];
  figures: Figure[];
  mentionsTrade: boolean;
}

interface PlacedLine extends Line {
  /** Of the nearest header above. */
  columns: Column[];
  /** A name stands on it or half a line below it, or it holds the badges over a name. */
  isNamed: boolean;
}

// From one line's middle to the next, in heights of text.
const APART = 2.25;
const HEADER_APART = 3;
const SIDE_BY_SIDE = 1.35;

/** A logo's letter or an arrow is about as wide as it is high. */
const isWordy = (phrase: Phrase) =>
  widthOf(phrase) > 1.3 * heightOf(phrase) || phrase.tokens.some((token) => token.englishConfidence >= SURE);

function nameOn({ items }: Line) {
  const first = items.find((item) => item.kind === 'figure' || (item.kind === 'phrase' && isWordy(item)));
  return first?.kind === 'phrase' ? first : undefined;
}

const isHeading = ({ items: [first] }: Line) => first?.kind === 'label' && first.meanings.includes('heading');
const isBadges = ({ items }: Line) =>
  items.every((item) => item.kind === 'label' && item.meanings.join() === 'tag');
const hasShares = (line: Line) => itemsOf('figure', line).some(({ unit }) => unit === 'shares');

function placeLines(lines: Line[]): PlacedLine[] {
  // 종목명 may stand alone between a header's two lines.
  const headers = new Set(
    lines.filter(
      (line, index) =>
        isHeader(line) ||
        (!itemsOf('figure', line).length &&
          [lines[index - 1], lines[index + 1]].every((next) => next && isHeader(next))),
    ),
  );
  let columns: Column[] = [];
  return runsOf(
    lines,
    (line, previous) =>
      !headers.has(line) || !headers.has(previous) || line.level - previous.level > HEADER_APART,
  )
    .flatMap((run) => {
      const name = headers.has(run[0]) ? undefined : nameOn(run[0]);
      if (headers.has(run[0])) columns = columnsOf(run);
      else if (name && !hasRoomFor(name, run[0], columns)) columns = [];
      return run.map((line) => ({ ...line, columns, isNamed: !!name }));
    })
    .map((line, index, all) => {
      const next = all[index + 1];
      const reach = isBadges(line) ? APART : SIDE_BY_SIDE;
      return next?.isNamed && next.level - line.level < reach ? { ...line, isNamed: true } : line;
    });
}

function startsEntry(line: PlacedLine, previous: PlacedLine, entry: PlacedLine[]) {
  if (isHeading(line)) return true;
  if (!line.isNamed || (previous.isNamed && line.level - previous.level < SIDE_BY_SIDE)) return false;
  if (line.level - previous.level > APART || !entry.some(({ isNamed }) => isNamed) || entry.some(isHeading))
    return true;
  const linesPerStock = Math.max(...line.columns.map(({ meanings }) => meanings.length));
  const filled = entry.filter((earlier) => itemsOf('figure', earlier).length > 1).length;
  return filled === linesPerStock || (hasShares(line) && entry.some(hasShares));
}

/** A card with labels over its own figures takes none from the card above. */
function figuresOf(lines: PlacedLine[]) {
  const [top = [], ...rest] = runsOf(lines, (line, previous) => line.columns !== previous.columns);
  const underOwn = rest.flatMap((run) => underColumns(run, run[0].columns));
  return [...underColumns(top, underOwn.length ? [] : (top[0]?.columns ?? [])), ...underOwn];
}

function toEntry(lines: PlacedLine[]): Entry {
  const phrases = itemsOf('phrase', ...lines.slice(0, 3));
  const widest = bestOf(phrases, widthOf);
  const isLogo = (phrase: Phrase) =>
    widest && phrase.right < widest.left && phrase.tokens.every(({ english }) => english.length < 4);
  return {
    phrases: phrases.filter((phrase) => !isLogo(phrase) || /[가-힣]{2}/.test(phrase.tokens[0]?.korean ?? '')),
    figures: figuresOf(lines),
    mentionsTrade: itemsOf('label', ...lines).some(({ meanings }) => meanings.includes('trade')),
  };
}

/** Cuts the screen before each name that stands apart from what is above it, or under a full row. */
export const toEntries = (lines: Line[]) =>
  runsOf(placeLines(lines), startsEntry)
    .filter((run) => run.some(({ isNamed }) => isNamed) && !run.some(isHeading))
    .map(toEntry)
    .filter(({ phrases, figures }) => phrases.length && figures.length);
