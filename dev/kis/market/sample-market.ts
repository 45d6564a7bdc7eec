import type { Clock } from '@wontak/api/clock';
import { canonicalSymbol } from '@wontak/contracts/common';
import { addDays, seoulDay } from '@wontak/rules/seoul';
import { inventStock, sampleStockBySymbol, type SampleStock } from '../catalog';
import { equityOf, reportsOf } from './accounts';
import { createSessions } from './sessions';
import { createTicker, type Ticker } from './ticker';
import { companyOf, levelTraits, stockTraits } from './traits';

export type TradedStock = SampleStock & { ticker: Ticker };

/** The invented market behind the stand-in. Every call reads from it, so their figures agree. */
export function createSampleMarket(clock: Clock) {
  const today = () => seoulDay(clock.now());
  const startDay = today();
  const sessions = { KRX: createSessions('KRX', clock), US: createSessions('US', clock) };
  const levels = levelTraits.map((traits) => ({
    ...traits,
    ticker: createTicker(traits, sessions[traits.market]),
  }));
  const traded = new Map<string, TradedStock>();

  function stock(spelling: string) {
    const symbol = canonicalSymbol(spelling);
    if (!traded.has(symbol)) {
      const sample = sampleStockBySymbol.get(symbol) ?? inventStock(symbol);
      if (sample)
        traded.set(symbol, { ...sample, ticker: createTicker(stockTraits(sample), sessions[sample.market]) });
    }
    return traded.get(symbol);
  }

  const reports = (company: SampleStock) => reportsOf(company, startDay, today());

  return {
    clock,
    today,
    sessions,
    stock,
    reports,
    level: (marketCode: string, itemCode: string) =>
      levels.find(({ code }) => code === `${marketCode} ${itemCode}`),

    tickerOf(symbol: string) {
      const found =
        levels.find(({ topic }) => canonicalSymbol(topic) === canonicalSymbol(symbol)) ?? stock(symbol);
      if (!found) throw new Error(`${symbol} is not a stock, an index or an exchange rate`);
      return found.ticker;
    },

    /** As at KIS, a KRX stock's EPS is that of the last full year, and a fund's ratios are zero. */
    valuation(listed: TradedStock) {
      const company = companyOf(listed);
      const { close, date } = listed.ticker.quote();
      const splitRatio = listed.ticker.splitRatio();
      const lastYear =
        company.market === 'KRX'
          ? reports(company).find(({ quartersCovered }) => quartersCovered === 4)
          : company.business;
      const perShare = (total: number) =>
        Number((total / company.shares / splitRatio).toFixed(company.market === 'KRX' ? 0 : 2));
      const eps = perShare(lastYear?.netIncome ?? 0);
      const bps = perShare(company.business ? equityOf(company.business) : 0);
      const year = listed.ticker.bars({ from: addDays(date, -364) });
      const shares = Math.round(listed.shares * splitRatio);
      return {
        shares,
        marketCap: shares * close,
        eps,
        bps,
        per: eps && close / eps,
        pbr: bps && close / bps,
        high52w: Math.max(close, ...year.map(({ high }) => high)),
        low52w: Math.min(close, ...year.map(({ low }) => low)),
      };
    },
  };
}

export type SampleMarket = ReturnType<typeof createSampleMarket>;
