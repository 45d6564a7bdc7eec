import { ForeignCurrency, IndexCode } from '@wontak/contracts/market';
import type { MarketOverview } from '@wontak/contracts/market-overview';
import { percentChange } from '@wontak/rules/percent';
import { addMonths, seoulDay } from '@wontak/rules/seoul';
import type { DatedLevels } from './levels';
import { suggestedSymbols } from './listings/well-known';
import type { MarketData } from './market-data';
import { orMissing } from './refusals';
import { toStock } from './to-stock';

/** An index or a rate that hangs must not hold up the others. The app asks again within seconds. */
const BRIEFLY = { firstWaitMs: 2500 };

const toLevel = ({ level, previousClose, asOf, stale }: DatedLevels) => ({
  level,
  changePercent: previousClose ? percentChange(previousClose, level) : null,
  asOf,
  stale,
});

function trendOf({ closes, level, asOf }: DatedLevels) {
  const from = addMonths(seoulDay(new Date(asOf)), -1);
  const month = closes.filter(({ date }) => date >= from).map(({ close }) => close);
  return month.at(-1) === level ? month : [...month, level];
}

async function readEach<Code extends string, Value>(codes: Code[], read: (code: Code) => Promise<Value>) {
  const entries = codes.map(async (code) => [code, (await orMissing(read(code))) ?? null]);
  return Object.fromEntries(await Promise.all(entries)) as Record<Code, Value | null>;
}

export async function readOverview(market: MarketData, now: Date): Promise<MarketOverview> {
  const [stocks, quotes, indices, rates] = await Promise.all([
    orMissing(market.stocks(suggestedSymbols)),
    orMissing(market.quotes(suggestedSymbols)),
    readEach(IndexCode.options, async (code) => {
      const index = await market.index(code, BRIEFLY);
      return { ...toLevel(index), trend: trendOf(index) };
    }),
    readEach(ForeignCurrency.options, (currency) => market.latestRate(currency, BRIEFLY).then(toLevel)),
  ]);
  return {
    sessions: { KRX: market.calendar.session('KRX', now), US: market.calendar.session('US', now) },
    indices,
    rates,
    majors: [...(stocks?.values() ?? [])].map((stock) => ({
      stock: toStock(stock),
      quote: quotes?.get(stock.symbol) ?? null,
    })),
  };
}
