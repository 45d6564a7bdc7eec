import type { Fact, Headline, StockSheet } from '@wontak/contracts/facts';
import type { PortfolioSnapshot } from '@wontak/contracts/portfolio-snapshot';
import { factsByGroup } from '@wontak/rules/facts';
import { quoteDay } from '@wontak/rules/quote-day';
import { addMonths, DAY_MS } from '@wontak/rules/seoul';
import { LRUCache } from 'lru-cache';
import { isDeepStrictEqual } from 'node:util';
import { toCloses } from '../../market/daily-series';
import { accountFacts } from './account-facts';
import { dividendFacts } from './dividend-facts';
import { earningsFacts } from './earnings-facts';
import { benchmarks, type Evidence, type PreviousDebate } from './evidence';
import { currencyFacts, flowFacts, indexFacts } from './market-facts';
import { previousFacts } from './previous-facts';
import { indicatorFacts, quoteFacts, rangeFacts, returnFacts } from './price-facts';
import type { Section } from './section';
import { since } from './series';
import { peerFacts, valuationFacts } from './valuation-facts';

const HEADLINES = 5;
const HEADLINE_MAX_AGE_MS = 30 * DAY_MS;
const CHART = { months: 6, quarters: 8, years: 4 };

const stockSections = [
  quoteFacts,
  returnFacts,
  indicatorFacts,
  rangeFacts,
  indexFacts,
  flowFacts,
  earningsFacts,
  currencyFacts,
  valuationFacts,
  peerFacts,
  dividendFacts,
];

const inReadingOrder = (facts: Fact[]) =>
  ([] as Fact[]).concat(...factsByGroup(facts).map(([, grouped]) => grouped));

const factsOf = (sections: Section[]) =>
  sections.flatMap(({ facts = [] }) => facts).filter((fact) => fact !== null);

const recentHeadlines = (headlines: Headline[], now: Date) =>
  headlines
    .filter(({ publishedAt }) => now.getTime() - Date.parse(publishedAt) <= HEADLINE_MAX_AGE_MS)
    .filter(({ title }, place, all) => all.findIndex((other) => other.title === title) === place)
    .slice(0, HEADLINES);

const workOut = (evidence: Evidence) => ({
  evidence,
  ofStock: stockSections.map((section) => section(evidence)),
  closes: toCloses(since(evidence.candles ?? [], addMonths(quoteDay(evidence.quote), -CHART.months))),
});

const lastWorkedOut = new LRUCache<string, ReturnType<typeof workOut>>({ max: 200 });

/** Whoever debates a stock on the same evidence shares its facts, and with them their prompt lines and readings. */
function stockPart(evidence: Evidence) {
  const { symbol } = evidence.stock;
  const last = lastWorkedOut.get(symbol);
  const part = last && isDeepStrictEqual(last.evidence, evidence) ? last : workOut(evidence);
  lastWorkedOut.set(symbol, part);
  return part;
}

interface Occasion {
  now: Date;
  portfolio: PortfolioSnapshot;
  previous?: PreviousDebate;
}

export function computeSheet(evidence: Evidence, { now, portfolio, previous }: Occasion): StockSheet {
  const { stock, quote, index, statements, headlines } = evidence;
  const { ofStock, closes } = stockPart(evidence);
  const deepestFall = factsOf(ofStock).find(({ id }) => id === 'maxDrawdown')?.value;
  const sections: Section[] = [
    ...ofStock,
    { gaps: [!headlines && 'news'] },
    accountFacts(stock, portfolio, deepestFall),
    previousFacts(evidence, previous),
  ];
  return {
    asOf: now.toISOString(),
    stock,
    quote,
    // The follow-up measures the index's move from this level, so it must be as new as the price.
    index: index && !index.stale ? { code: benchmarks[stock.exchange].code, level: index.level } : null,
    facts: inReadingOrder(factsOf(sections)),
    gaps: sections.flatMap(({ gaps = [] }) => gaps).filter((gap) => gap !== false),
    headlines: recentHeadlines(headlines ?? [], now),
    closes,
    quarters: statements?.quarters.slice(-CHART.quarters) ?? [],
    years: statements?.years.slice(-CHART.years) ?? [],
    previous: previous
      ? { conversationId: previous.conversationId, judgment: previous.judgment, at: previous.at }
      : null,
  };
}
