import type { Gap } from '@wontak/contracts/facts';
import type { Portfolio } from '@wontak/contracts/portfolio';
import type { PortfolioOutline } from '@wontak/contracts/reports';
import { DOLLAR_MOVE } from '@wontak/rules/metrics/portfolio';
import { sectorName } from '@wontak/rules/sector-name';
import { atInstant, factsFrom } from '../conversations/sheet/section';
import { measure, type ValuedSnapshot } from './portfolio-measures';
import { portfolioSections } from './portfolio-sections';
import { named, ofStock, type ReportSheet } from './report-sheet';

/** A report names this many of each, so that neither it nor its prompts grow with the portfolio. */
const NAMED = { holdings: 5, sectors: 5, notes: 3, judgments: 4 };

interface Account {
  snapshot: ValuedSnapshot;
  rate: Portfolio['usdKrw'];
  /** The symbols of ETFs and other baskets. */
  funds: Set<string>;
  judgments: PortfolioOutline['judgments'];
}

export function portfolioReport(account: Account): ReportSheet {
  const { snapshot, rate } = account;
  const { asOf, positions, totalKrw, cash } = snapshot;
  const measures = measure(snapshot, account.funds);
  const { priced, baskets, sectors, weightOf, dollarsKrw, dollarWeight, cashWeight } = measures;
  const fact = factsFrom('portfolio', atInstant(asOf));

  const largest = priced.slice(0, NAMED.holdings);
  const noted = positions.filter(({ notes }) => notes.length).slice(0, NAMED.notes);
  const judgments = account.judgments.slice(0, NAMED.judgments);
  const mentioned = new Set(
    [...largest, ...noted, ...judgments.map(({ stock }) => stock)].map(({ symbol }) => symbol),
  );
  const unpriced = positions.slice(priced.length);

  const slices = [
    ...sectors.slice(0, NAMED.sectors).map(({ name, members, weight }, rank) => ({
      members,
      share: fact('sectorShare', weight, 'percent', {
        suffix: `${rank + 1}`,
        subject: name,
        englishSubject: sectorName(name, 'en'),
      }),
    })),
    { members: baskets, share: fact('fundWeight', weightOf(baskets), 'percent') },
  ]
    .flatMap(({ members, share }) => (share && members[0] ? { share, members, leader: members[0] } : []))
    .sort((a, b) => b.share.value - a.share.value);
  const sliced = new Set(slices.flatMap(({ members }) => members));

  const whatIf = (metric: 'dollarRiseImpact' | 'dollarFallImpact', move: number) => [
    fact('assumedDollarMove', move, 'percent', { suffix: move > 0 ? 'up' : 'down' }),
    fact(metric, (dollarWeight * move) / 100, 'percent'),
  ];
  const facts = [
    ...priced
      .filter(({ symbol }) => mentioned.has(symbol))
      .flatMap((position) => [
        fact('holdingWeight', position.weight, 'percent', ofStock(position)),
        fact('profitPercent', position.profitPercent, 'percent', ofStock(position)),
      ]),
    fact('topThreeWeight', priced.length >= 3 ? weightOf(priced.slice(0, 3)) : null, 'percent'),
    fact('effectiveHoldings', measures.effectiveHoldings, 'number'),
    ...slices.map(({ share }) => share),
    fact('cashWeight', cashWeight, 'percent'),
    fact('dollarWeight', dollarWeight, 'percent'),
    ...(dollarsKrw
      ? [...whatIf('dollarRiseImpact', DOLLAR_MOVE), ...whatIf('dollarFallImpact', -DOLLAR_MOVE)]
      : []),
    rate && factsFrom('exchangeRate', atInstant(rate.asOf))('usdKrw', rate.rate, 'KRW'),
  ];
  const gaps: (Gap | false)[] = [unpriced.length > 0 && 'weights', Boolean(snapshot.stale) && 'livePrices'];

  return {
    asOf,
    stock: null,
    quote: null,
    index: null,
    facts: facts.filter((each) => each !== null),
    gaps: gaps.filter((gap) => gap !== false),
    headlines: [],
    closes: [],
    quarters: [],
    years: [],
    previous: null,
    outline: {
      kind: 'portfolio',
      sections: portfolioSections(measures, judgments),
      totalKrw,
      dollarsKrw,
      cash: { krw: cash.krw, usd: cash.usd },
      stockCount: priced.length,
      largest: largest.map(named),
      sectors: slices.map(({ share, leader, members }) => ({
        factId: share.id,
        leader: named(leader),
        stockCount: members.length,
      })),
      rest: {
        holdings: weightOf(priced.slice(largest.length)),
        sectors: weightOf(priced.filter((position) => !sliced.has(position))),
      },
      unpriced: unpriced[0] ? { first: named(unpriced[0]), stockCount: unpriced.length } : null,
      notes: noted.map((position) => ({
        stock: named(position),
        text: position.notes.slice(0, NAMED.notes).join(' / '),
      })),
      judgments,
    },
  };
}
