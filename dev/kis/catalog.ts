import { usSectorNames } from '@wontak/api/integrations/kis/masters/us-sectors';
import type { Exchange, Stock } from '@wontak/contracts/market';
import { kosdaqBySector, kospiBySector } from './listed/krx';
import type { Figures, KrxRow, UsRow } from './listed/rows';
import { amexBySector, nasdaqBySector, nyseBySector } from './listed/us';
import { chanceFor } from './market/chance';
import { trends, type Trend } from './market/price-path';

export { HALTED_SYMBOL, NEW_LISTING_SYMBOL } from './listed/krx';

/** Starts at exactly $100 and holds still until it is moved. */
export const HUNDRED_DOLLAR_SYMBOL = 'DIS';

/** The latest year, in whole won or dollars. The margin and the growth are fractions. */
export interface Business {
  revenue: number;
  netIncome: number;
  operatingMargin: number;
  growth: number;
}

type Identity = Pick<Stock, 'symbol' | 'market' | 'exchange' | 'name' | 'englishName' | 'sector'>;

export interface SampleStock extends Identity, Pick<Stock, 'kind'> {
  /** At start-up. */
  price: number;
  trend: Trend;
  shares: number;
  yearlyDividend: number;
  /** Null for a fund. */
  business: Business | null;
}

export const AFTER_TAX = 0.8;

function kindOf({ market, symbol, name }: Identity, isFund: boolean): Stock['kind'] {
  if (isFund) return 'etf';
  if (name.endsWith('리츠')) return 'reit';
  return market === 'KRX' && /우B?$/.test(name) && !symbol.endsWith('0') ? 'preferred' : 'common';
}

function sampleStock(
  identity: Identity,
  [price, trend, size, per, margin, growth, dividendYield]: Figures,
): SampleStock {
  const marketCap = size * (identity.market === 'KRX' ? 1e12 : 1e9);
  const isFund = per === 0;
  const netIncome = Math.round(marketCap / per);
  const operatingMargin = margin / 100;
  const revenue = Math.round(netIncome / AFTER_TAX / operatingMargin);
  return {
    ...identity,
    kind: kindOf(identity, isFund),
    price,
    trend,
    shares: Math.round(marketCap / price),
    yearlyDividend: (price * dividendYield) / 100,
    business: isFund ? null : { revenue, netIncome, operatingMargin, growth: growth / 100 },
  };
}

const krxStocks = (exchange: Exchange, bySector: Record<string, KrxRow[]>) =>
  Object.entries(bySector).flatMap(([sector, rows]) =>
    rows.map(([symbol, name, ...figures]) =>
      sampleStock(
        { symbol, market: 'KRX', exchange, name, englishName: null, sector: sector || null },
        figures,
      ),
    ),
  );

const usStocks = (exchange: Exchange, bySector: Record<string, UsRow[]>) =>
  Object.entries(bySector).flatMap(([code, rows]) =>
    rows.map(([symbol, name, englishName, ...figures]) =>
      sampleStock(
        { symbol, market: 'US', exchange, name, englishName, sector: usSectorNames[code] ?? null },
        figures,
      ),
    ),
  );

/** Real names, tickers and sectors, with invented figures. */
export const sampleStocks = [
  ...krxStocks('KOSPI', kospiBySector),
  ...krxStocks('KOSDAQ', kosdaqBySector),
  ...usStocks('NASDAQ', nasdaqBySector),
  ...usStocks('NYSE', nyseBySector),
  ...usStocks('AMEX', amexBySector),
];

export const sampleStockBySymbol = new Map(sampleStocks.map((stock) => [stock.symbol, stock]));

const KRX_CODE = /^(\d[0-9A-Z]{5}|[A-Z]\d[0-9A-Z]{5,7})$/;
const US_TICKER = /^[A-Z][A-Z0-9]{0,7}(\.[A-Z]{0,2})?$/;

/** Makes up a company for any other well-formed symbol, so that the real master files can be used too. */
export function inventStock(symbol: string): SampleStock | undefined {
  const isKrx = KRX_CODE.test(symbol);
  if (!isKrx && !US_TICKER.test(symbol)) return undefined;
  const chance = chanceFor(`company ${symbol}`);
  const place = isKrx
    ? ({ market: 'KRX', exchange: 'KOSPI' } as const)
    : ({ market: 'US', exchange: 'NYSE' } as const);
  return sampleStock({ symbol, ...place, name: symbol, englishName: null, sector: null }, [
    Math.round(chance.between(0, 30, 1200)) * (isKrx ? 100 : 0.25),
    chance.pick(1, trends),
    chance.between(2, 0.2, 5),
    chance.between(3, 6, 40),
    chance.between(4, 3, 25),
    chance.between(5, -10, 20),
    chance.pick(6, [0, 1, 2, 3]),
  ]);
}
