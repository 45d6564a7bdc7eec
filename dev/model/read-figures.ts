import type { Language } from '@wontak/contracts/common';
import { Metric } from '@wontak/contracts/facts';
import { metrics } from '@wontak/rules/facts';

const periods = ['', 'Year', 'YearAgo', 'Before'] as const;

/** A metric alone is its newest figure; `operatingMarginYearAgo` is the same quarter's a year before. */
type FigureName = `${Metric}${(typeof periods)[number]}`;

/** A figure that the prompt lacks is NaN, so every comparison with it is false. */
export type Figures = Record<FigureName, number>;

const noFigures = Object.fromEntries(
  Metric.options.flatMap((metric) => periods.map((period) => [metric + period, NaN])),
) as Figures;

/** Brackets after these hold what the stock is measured against. After others, a period or whose figure it is. */
const comparisons: Metric[] = ['excessReturn3m', 'excessReturn1y', 'beta', 'sectorWeight'];
const subjectIn = (label: string) => label.match(/ \((?!Q\d |Quarter to|Full year|Year to)(.+)\)$/)?.[1];

const yearLater = (label: string) => label.replace(/\d{4}/, (year) => String(Number(year) + 1));

/** Reads lines such as `- 2026년 3분기 영업이익률: 14.1%`. Of a large sum's value, only the sign is reliable. */
export function readFigures(lines: string[], language: Language) {
  const values = { ...noFigures };
  const printed: Record<string, string> = {};
  const others: { metric: Metric; subject: string; figure: string; value: number }[] = [];
  const newestLabels = new Map<Metric, string>();

  for (const line of lines) {
    const [, label = '', figure = ''] = line.match(/^- (.+): (.+?)(?: \(.+\))?$/) ?? [];
    const bareLabel = label.replace(/^\d{4}년 .*(분기|연간) | \(.+\)$/, '');
    const metric = Metric.options.find((option) => metrics[option].label[language] === bareLabel);
    if (!metric) continue;

    const value = Number(figure.replace('−', '-').replace(/[^\d.-]/g, ''));
    const subject = !comparisons.includes(metric) && subjectIn(label);
    if (subject) {
      others.push({ metric, subject, figure, value });
      continue;
    }

    const newest = newestLabels.get(metric);
    let name: FigureName = metric;
    if (/연간|\((Full year|Year to)/.test(label)) name = `${metric}Year`;
    else if (newest) name = `${metric}${yearLater(label) === newest ? 'YearAgo' : 'Before'}`;
    else newestLabels.set(metric, label);

    if (name in printed) continue;
    printed[name] = figure;
    values[name] = value;
  }
  return { values, printed, others };
}
