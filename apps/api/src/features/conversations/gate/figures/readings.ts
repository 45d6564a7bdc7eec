import type { Fact, Metric } from '@wontak/contracts/facts';
import { closingMonth } from '@wontak/rules/earnings';
import { metrics } from '@wontak/rules/facts';
import { oncePer } from '../../../../lib/memoize';
import { metricNames, ownerOfFact, type MetricName } from '../words/metric-names';
import type { ReportPeriod } from '../words/times';
import type { Cue } from './cues';
import { theStock } from './proper-names';
import type { Figure, Sign } from './read-figures';
import { mentions } from './sentence';

/** One thing that a number may be. */
export interface Reading {
  /** Readings of one kind are spoken of in the same words: all returns, all averages. */
  kind: string;
  name: MetricName;
  fact?: Fact;
  owner?: string;
  /** Of a reported result: `newest`, `previous`, `yearAgo` or `year`. */
  age?: string;
  /** Absent from what is never negative. */
  sign?: Sign;
  /** Makes it a look-alike that no sheet holds: the same fact, but of this cue's owner, time or move. */
  adopts?: Cue;
}

/** What a look-alike adopts when no cue makes it one: "14% of the smartphone market". */
export const unlistedWords: Cue = { start: 0, end: 0 };

/** One shape for every reading keeps the lookups fast. */
export const toReading = ({ kind, name, fact, owner, age, sign }: Reading, adopts?: Cue): Reading => ({
  kind,
  name,
  fact,
  owner,
  age,
  sign,
  adopts,
});

/** Whatever none of the facts is: market share, or the percentage in "EPS rose 12%". */
export function offSheet(facts: Reading[], cues: Cue[]) {
  const strays = cues.filter((cue) => cue.topics && !facts.some(({ name }) => mentions([cue], name.topics)));
  return toReading({
    kind: 'off sheet',
    name: { topics: ['other', ...strays.flatMap((cue) => cue.topics ?? [])] },
  });
}

/** "3 of us", "tested three times", 절반만 맞아요. */
export const count = toReading({ kind: 'count', name: { topics: [] } });

const conventions = Object.values(metricNames)
  .filter((name) => name.conventions)
  .map(({ topics, conventions }) => toReading({ kind: 'convention', name: { topics, conventions } }));

/** RSI's 70 or a PBR of 1, as a yardstick that claims nothing about this stock. */
export const conventionsAt = ({ size, unit }: Figure, cues: Cue[]) =>
  unit === 'KRW' || unit === 'USD'
    ? []
    : conventions.filter(
        ({ name }) => name.conventions?.includes(size) && (!unit || mentions(cues, name.topics)),
      );

const mayBeNegative: Metric[] = ['operatingProfit', 'operatingMargin', 'netIncome', 'eps', 'roe'];

/** A fact as it is and, where it has a sign, as its opposite. */
export const readingsOf = oncePer((fact: Fact): Reading[] => {
  const { metric, unit, value, id } = fact;
  const name = metricNames[metric];
  const kind = [name.topics[0], unit === 'KRW' || unit === 'USD' ? 'money' : unit, name.owner]
    .join(' ')
    .trim();
  const age = name.reported && (/\.(previous|yearAgo|year)$/.exec(id)?.[1] ?? 'newest');
  const hasSign = metrics[metric].signed || value < 0 || mayBeNegative.includes(metric);
  // The deepest fall is never a rise.
  const signs =
    hasSign && metric !== 'maxDrawdown' ? ([1, -1] as const) : [hasSign ? (-1 as const) : undefined];
  return signs.map((sign) => toReading({ kind, name, fact, owner: ownerOfFact(fact), age, sign }));
});

const isQuarter = (said: ReportPeriod) =>
  typeof said === 'object' ? 'quarter' in said : ['quarter', 'lastQuarter', 'newest'].includes(said);

function isOfPeriod(said: ReportPeriod, { fact, age, name }: Reading) {
  if (said === 'future') return age || (name.over ?? 'none') !== 'none' ? false : undefined;
  // A year's deepest fall is not last quarter's.
  if (name.over === 'year' && isQuarter(said)) return false;
  if (!fact || !age || fact.period.kind === 'instant') return undefined;
  const { kind, end } = fact.period;
  const isGrowth = Boolean(metrics[fact.metric].signed);
  switch (said) {
    case 'quarter':
    case 'year':
      return said === kind;
    case 'newest':
      return age === 'newest';
    case 'quarterBefore':
      return age === 'previous';
    case 'lastQuarter':
      return kind === 'quarter' && age !== 'yearAgo';
    case 'yearBefore':
      return isGrowth || age === 'yearAgo';
    case 'lastYear':
      return isGrowth || age === 'yearAgo' || kind === 'year';
  }
  const [year = 0, month = 0] = closingMonth(end).split('-').map(Number);
  if ('year' in said) return said.year === year;
  // A company whose quarters are not the calendar's numbers them as it likes.
  return kind === 'quarter' && (month % 3 !== 0 || said.quarter === month / 3);
}

/** A lead on the index, or the foreigners' buying, is the stock's as well. */
const sharedWithStock: MetricName['owner'][] = ['index', 'foreigners', 'institutions', 'lastDebate'];

/** A respect in which a cue can agree with a reading or contradict it. */
export interface Aspect {
  key: 'topics' | 'owner' | 'stretch' | 'period' | 'direction';
  /** Undefined where the reading has no such aspect. */
  agrees(cue: Cue, reading: Reading): boolean | undefined;
  /** What it says of a reading that no cue agrees with it. */
  unsaid(reading: Reading): string | false | undefined;
}

export const aspects: Aspect[] = [
  {
    key: 'topics',
    agrees: ({ topics, window }, { name }) =>
      name === count.name
        ? undefined
        : topics?.some((topic) => name.topics.includes(topic)) &&
          (!window || !name.window || window === name.window),
    unsaid: ({ fact, kind, owner, name }) =>
      fact
        ? owner
          ? 'unnamed but owned'
          : name.topics.includes('stock')
            ? 'unnamed move'
            : 'unnamed'
        : kind === 'convention' && 'unnamed convention',
  },
  {
    key: 'owner',
    agrees(cue, { fact, owner, name }) {
      if (cue.owner !== theStock.owner) return fact && cue.owner === (owner ?? name.implies);
      return fact && !sharedWithStock.includes(name.owner) ? !owner : undefined;
    },
    unsaid: ({ owner }) => owner && 'no owner',
  },
  {
    key: 'stretch',
    // In "and 18% below the 120-day" the length is all that is left of the name.
    agrees: ({ stretch }, { name: { over, window } }) =>
      (over ?? window) && (stretch === over || stretch === window),
    unsaid: ({ name }) => name.over && name.over !== 'none' && name.topics.includes('stock') && 'no stretch',
  },
  {
    key: 'period',
    agrees: ({ period }, reading) => period && isOfPeriod(period, reading),
    unsaid: ({ age }) => age && age !== 'newest' && 'no period',
  },
  {
    key: 'direction',
    agrees({ direction, topics }, { sign, fact }) {
      // A margin that has fallen need not be negative.
      const isMoveOfLevel =
        !topics && direction?.manner !== 'stands' && fact && mayBeNegative.includes(fact.metric);
      return sign && !isMoveOfLevel ? direction?.sign === sign : undefined;
    },
    unsaid: ({ sign }) => sign === -1 && 'no minus',
  },
];
