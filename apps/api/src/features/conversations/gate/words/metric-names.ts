import type { Fact, Metric } from '@wontak/contracts/facts';
import type { Stretch } from './times';
import type { Owner, Topic } from './topics';

export interface MetricName {
  /** Any of these names the metric; the unit tells a level from a change in it. */
  topics: Topic[];
  /** Who must be mentioned. `subject` is the fact's own, such as another holding. */
  owner?: Owner | 'subject';
  /** Who may be mentioned, being part of what it means. */
  implies?: Owner;
  /** The time over which it builds up, wherever the clause states one. `none` if no time fits. */
  over?: Stretch | 'none';
  /** The time that is part of its name: the 60 of 60일선. */
  window?: Stretch;
  /** It belongs to one reported quarter or year. */
  reported?: true;
  /** Levels that everybody quotes, which claim nothing about this stock. */
  conventions?: number[];
}

const move: Topic[] = ['return', 'price', 'stock'];

export const metricNames: Record<Metric, MetricName> = {
  price: { topics: move, over: 'none' },
  dayChange: { topics: move, over: 'day' },
  return1w: { topics: move, over: 'week' },
  return1m: { topics: move, over: 'month' },
  return3m: { topics: move, over: 'quarter' },
  return6m: { topics: move, over: 'half' },
  return1y: { topics: move, over: 'year' },
  excessReturn3m: { topics: move, owner: 'index', over: 'quarter' },
  excessReturn1y: { topics: move, owner: 'index', over: 'year' },
  sma20: { topics: ['average', 'level'], window: 'month' },
  sma60: { topics: ['average', 'level'], window: 'quarter' },
  sma120: { topics: ['average', 'level'], window: 'half' },
  sma20Gap: { topics: ['average'], window: 'month', over: 'none' },
  sma60Gap: { topics: ['average'], window: 'quarter', over: 'none' },
  sma120Gap: { topics: ['average'], window: 'half', over: 'none' },
  rsi14: { topics: ['rsi'], conventions: [0, 14, 30, 50, 70, 100] },
  macd: { topics: ['macd'], conventions: [0] },
  macdSignal: { topics: ['signal'] },
  volumeRatio: { topics: ['volume'], conventions: [1] },
  high52w: { topics: ['high', 'level'], window: 'year' },
  low52w: { topics: ['low', 'level'], window: 'year' },
  high52wGap: { topics: ['high'], window: 'year' },
  low52wGap: { topics: ['low'], window: 'year' },
  foreignFlow: { topics: ['flow'], owner: 'foreigners', over: 'month' },
  institutionalFlow: { topics: ['flow'], owner: 'institutions', over: 'month' },

  volatility: { topics: ['volatility'] },
  maxDrawdown: { topics: ['drawdown'], over: 'year' },
  beta: { topics: ['beta'], implies: 'index', conventions: [1] },
  debtRatio: { topics: ['debt'], conventions: [100, 200] },
  usdKrw: { topics: ['exchangeRate'], implies: 'dollars' },
  usdKrwChange3m: { topics: ['exchangeRate'], implies: 'dollars', over: 'quarter' },

  revenue: { topics: ['revenue'], reported: true },
  revenueGrowth: { topics: ['revenue', 'growth'], reported: true, conventions: [0] },
  operatingProfit: { topics: ['operatingProfit'], reported: true },
  operatingProfitGrowth: { topics: ['operatingProfit', 'growth'], reported: true },
  operatingMargin: { topics: ['margin'], reported: true, conventions: [0] },
  netIncome: { topics: ['netIncome'], reported: true },
  eps: { topics: ['eps'], over: 'year' },
  roe: { topics: ['roe'] },

  marketCap: { topics: ['marketCap', 'stock'] },
  per: { topics: ['per', 'price'] },
  pbr: { topics: ['pbr'], conventions: [1] },
  peerPer: { topics: ['per'], owner: 'peers' },
  peerPbr: { topics: ['pbr'], owner: 'peers' },
  dividendYield: { topics: ['dividend'] },

  weight: { topics: ['weight'] },
  profitPercent: { topics: ['profit', 'return'], over: 'none' },
  drawdownImpact: { topics: ['assets'] },
  sectorWeight: { topics: ['weight'], owner: 'peers' },
  cashWeight: { topics: ['weight'], owner: 'cash' },
  dollarWeight: { topics: ['weight'], owner: 'dollars' },
  holdingWeight: { topics: ['weight'], owner: 'subject' },

  topThreeWeight: { topics: ['topThree', 'weight'] },
  effectiveHoldings: { topics: ['spread'] },
  sectorShare: { topics: ['weight'], owner: 'subject' },
  fundWeight: { topics: ['funds', 'weight'] },
  assumedDollarMove: { topics: ['exchangeRate'], implies: 'dollars', over: 'none' },
  dollarRiseImpact: { topics: ['assets'], implies: 'dollars' },
  dollarFallImpact: { topics: ['assets'], implies: 'dollars' },

  previousPrice: { topics: ['price', 'stock'], owner: 'lastDebate' },
  changeSincePrevious: { topics: move, owner: 'lastDebate', over: 'none' },
};

/** Who must be mentioned with a fact. A subject that the metric does not explain is a peer or a holding. */
export function ownerOfFact({ metric, subject }: Fact) {
  const { owner = 'subject', implies } = metricNames[metric];
  if (implies) return undefined;
  return owner === 'subject' ? subject : owner;
}
