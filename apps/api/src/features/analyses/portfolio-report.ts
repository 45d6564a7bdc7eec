import type { Gap } from '@wontak/contracts/facts';
import type { Portfolio } from '@wontak/contracts/portfolio';
import type { PortfolioSnapshot, Position } from '@wontak/contracts/portfolio-snapshot';
import type { PortfolioOutline, ReportSection } from '@wontak/contracts/reports';
import { DOLLAR_MOVE } from '@wontak/rules/metrics/portfolio';
import { sectorName } from '@wontak/rules/sector-name';
import { CONCENTRATED_WEIGHT } from '../conversations/prompts/reader-part';
import { atInstant, factsFrom } from '../conversations/sheet/section';
import { total } from '../conversations/sheet/series';
import { graded, named, ofStock, type ReportSheet } from './report-sheet';

/** A report names this many of each, so that neither it nor its prompts grow with the portfolio. */
const NAMED = { holdings: 5, sectors: 5, notes: 3, judgments: 4 };
/** In percent of total assets. */
const HEAVY = { threeStocks: 50, sector: 40, funds: 50 };

interface Account {
  snapshot: PortfolioSnapshot & { totalKrw: number };
  rate: Portfolio['usdKrw'];
  /** The symbols of ETFs and other baskets. */
  funds: Set<string>;
  judgments: PortfolioOutline['judgments'];
  hasStalePrices: boolean;
}

const valueOf = (positions: Position[]) => total(positions.map(({ valueKrw }) => valueKrw ?? 0));

function measure({ snapshot: { positions, totalKrw, cash, usdKrw }, funds }: Account) {
  const priced = positions.filter(({ valueKrw }) => valueKrw !== null);
  const companies = priced.filter(({ symbol }) => !funds.has(symbol));
  const weightOf = (members: Position[]) => (valueOf(members) / totalKrw) * 100;
  const sectors = [...new Set(companies.flatMap(({ sector }) => sector ?? []))]
    .map((name) => {
      const members = companies.filter(({ sector }) => sector === name);
      return { name, members, weight: weightOf(members) };
    })
    .sort((a, b) => b.weight - a.weight)
    .slice(0, NAMED.sectors);
  const dollarsKrw =
    valueOf(priced.filter(({ market }) => market === 'US')) + Math.round(Number(cash.usd) * (usdKrw ?? 0));
  return {
    priced,
    companies,
    baskets: priced.filter(({ symbol }) => funds.has(symbol)),
    sectors,
    weightOf,
    dollarsKrw,
    dollarWeight: (dollarsKrw / totalKrw) * 100,
    cashWeight: cash.weight ?? 0,
  };
}

type Measures = ReturnType<typeof measure>;

/** A basket is spread within itself, so only companies count as heavy. */
function concentration({ companies, baskets, weightOf }: Measures) {
  const heavy = companies.filter(({ weight }) => (weight ?? 0) >= CONCENTRATED_WEIGHT).length;
  if (heavy === 1) return 'oneStockHeavy';
  if (weightOf(companies.slice(0, 3)) >= HEAVY.threeStocks) return 'fewStocksHeavy';
  return weightOf(baskets) >= HEAVY.funds ? 'fundLed' : 'spreadOut';
}

function sectionsOf(measures: Measures, judgments: Account['judgments']): ReportSection[] {
  const { sectors, dollarWeight, cashWeight } = measures;
  const state = judgments[0]?.conditions[0]?.state;
  return [
    { name: 'concentration', finding: concentration(measures) },
    {
      name: 'sectors',
      finding: graded(sectors[0]?.weight, [HEAVY.sector, 'oneSectorHeavy'], [0, 'sectorsMixed']),
    },
    {
      name: 'currency',
      finding: graded(dollarWeight, [60, 'mostlyDollars'], [15, 'bothCurrencies'], [0, 'mostlyWon']),
    },
    {
      name: 'cash',
      finding: cashWeight
        ? graded(cashWeight, [20, 'ampleCash'], [8, 'someCash'], [0, 'thinCash'])
        : 'noCash',
    },
    { name: 'factors', finding: state ? (state === 'met' ? 'overturned' : 'watching') : null },
  ];
}

export function portfolioReport(account: Account): ReportSheet {
  const { snapshot, rate, hasStalePrices } = account;
  const { asOf, positions, totalKrw, cash } = snapshot;
  const measures = measure(account);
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
    ...sectors.map(({ name, members, weight }, rank) => ({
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
    fact(
      'effectiveHoldings',
      valueOf(priced) ** 2 / total(priced.map(({ valueKrw }) => (valueKrw ?? 0) ** 2)),
      'number',
    ),
    ...slices.map(({ share }) => share),
    fact('cashWeight', cashWeight, 'percent'),
    fact('dollarWeight', dollarWeight, 'percent'),
    ...(dollarsKrw
      ? [...whatIf('dollarRiseImpact', DOLLAR_MOVE), ...whatIf('dollarFallImpact', -DOLLAR_MOVE)]
      : []),
    rate && factsFrom('exchangeRate', atInstant(rate.asOf))('usdKrw', rate.rate, 'KRW'),
  ];
  const gaps: (Gap | false)[] = [unpriced.length > 0 && 'weights', hasStalePrices && 'livePrices'];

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
      sections: sectionsOf(measures, judgments).filter(({ name }) => name !== 'sectors' || sectors.length),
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
