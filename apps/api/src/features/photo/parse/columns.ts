import { overlapOf, type Box } from '../../../integrations/ocr/geometry';
import type { Figure } from './figures';
import { isRemark, type Meaning } from './labels';
import { itemsOf, type Line } from './lines';
import { bestOf } from './lists';

export interface Column {
  box: Box;
  /** From the top, for a table that gives each stock several lines. A label that is not known leaves a hole. */
  meanings: (Meaning | undefined)[];
}

const isAboutName = (meaning?: Meaning) => meaning === 'heading' || isRemark(meaning);

export function isHeader(line: Line) {
  const labels = itemsOf('label', line);
  const namesFigure = labels.some(({ meanings }) => !meanings.some(isAboutName));
  return (
    namesFigure && labels.length >= Math.max(2, line.items.length * 0.6) && !itemsOf('figure', line).length
  );
}

export function columnsOf(header: Line[]) {
  const columns: Column[] = [];
  for (const item of header.flatMap(({ items }) => items)) {
    const meanings = item.kind === 'label' ? item.meanings : [undefined];
    const above = columns.find(({ box }) => overlapOf(box, item) > 0);
    if (above) above.meanings.push(...meanings);
    else columns.push({ box: item, meanings: [...meanings] });
  }
  return columns;
}

/** Tabs and the labels of a summary look like a header, but leave a name neither a column nor a line of its own. */
export function hasRoomFor(name: Box, line: Line, columns: Column[]) {
  const has = (...wanted: Meaning[]) =>
    columns.some(({ meanings }) => wanted.some((meaning) => meanings.includes(meaning)));
  if (!itemsOf('figure', line).length && has('quantity') && has('average', 'cost', 'value')) return true;
  const first = bestOf(columns, ({ box }) => -box.left);
  return (
    !first ||
    name.right < first.box.left ||
    first.meanings.some((meaning) => !meaning || isAboutName(meaning))
  );
}

/** The figures of one stock's lines, each with the meaning that its place under the header gives it. */
export function underColumns(lines: Line[], columns: Column[]): Figure[] {
  const rows = lines.map((line) => itemsOf('figure', line)).filter((figures) => figures.length);
  const columnOf = (figure: Figure) => bestOf(columns, ({ box }) => overlapOf(box, figure));
  return rows.flatMap((figures, row) =>
    figures.map((figure) => {
      const column = columnOf(figure);
      const above = rows.slice(0, row).filter((others) => others.some((other) => columnOf(other) === column));
      // By the line where that is possible, so that a figure which was not read does not move the next one up.
      const place = rows.length === column?.meanings.length ? row : above.length;
      const meaning = column?.meanings[place];
      return { ...figure, meaning: figure.meaning ?? (isAboutName(meaning) ? undefined : meaning) };
    }),
  );
}
