import type { Metric } from '@wontak/contracts/facts';
import type { Finding } from '@wontak/contracts/reports';
import type { Dossier } from '../dossier';
import type { Figures } from '../read-figures';
import { canWrite, write } from '../wording';

/** Peers, holdings and sectors by their rank. `{largest}` is one's name, and `{largestFigure}` its figure. */
const ranks = {
  richest: ['operatingMargin', 0],
  fastest: ['revenueGrowth', 0],
  dearest: ['per', 0],
  cheapest: ['per', -1],
  largest: ['holdingWeight', 0],
  second: ['holdingWeight', 1],
  best: ['profitPercent', 0],
  worst: ['profitPercent', -1],
  sector: ['sectorShare', 0],
  nextSector: ['sectorShare', 1],
} satisfies Record<string, [Metric, number]>;

type Ranked = Figures & Record<keyof typeof ranks, number>;
type Brief = Dossier & { values: Ranked; found(...findings: Finding[]): boolean };
type Test = (figures: Ranked, brief: Brief) => boolean;

/** A wording and when it applies. In it, `<return1y?rose|fell>` goes by the figure's sign. */
type Line = readonly [when: Finding | Test | true, ko: string, en: string];

/** One sentence of a reading: the first of its lines that applies, or none. */
export type Beat = Line[];

export function briefOf(dossier: Dossier, findings: string[]): Brief {
  const values = { ...dossier.values } as Ranked;
  const printed = { ...dossier.printed };
  for (const [rank, [metric, place]] of Object.entries(ranks)) {
    const other = dossier.others
      .filter((each) => each.metric === metric)
      .sort((a, b) => b.value - a.value)
      .at(place);
    values[rank as keyof typeof ranks] = other?.value ?? NaN;
    if (other) Object.assign(printed, { [rank]: other.subject, [`${rank}Figure`]: other.figure });
  }
  return {
    ...dossier,
    values,
    printed,
    found: (...wanted) => wanted.some((each) => findings.includes(each)),
  };
}

function applies([when, ...wording]: Line, brief: Brief) {
  const holds = typeof when === 'function' ? when(brief.values, brief) : when === true || brief.found(when);
  return holds && canWrite(wording, brief);
}

export function writeBeats(beats: Beat[], brief: Brief) {
  const bySign = (text: string) =>
    text.replace(/<(\w+)\?(.*?)\|(.*?)>/g, (_, name: keyof Ranked, up: string, down: string) =>
      brief.values[name] < 0 ? down : up,
    );
  return beats.flatMap((beat) => {
    const line = beat.find((each) => applies(each, brief));
    return line ? write([bySign(line[1]), bySign(line[2])], brief) : [];
  });
}
