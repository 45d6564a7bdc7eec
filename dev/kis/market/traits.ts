import type { Market } from '@wontak/contracts/common';
import {
  HALTED_SYMBOL,
  HUNDRED_DOLLAR_SYMBOL,
  NEW_LISTING_SYMBOL,
  sampleStockBySymbol,
  type SampleStock,
} from '../catalog';
import type { Trend } from './price-path';
import type { TickerTraits } from './ticker';

export const NEW_LISTING_SESSION = -11;
const KAKAO = '035720';

const specialTraits: Partial<Record<string, Partial<TickerTraits>>> = {
  [HUNDRED_DOLLAR_SYMBOL]: { stillFrom: 0 },
  // It waits just under 50,000, so that an alert at that level comes only when someone moves it.
  [KAKAO]: { stillFrom: 0 },
  [HALTED_SYMBOL]: { stillFrom: -25, halted: true },
  [NEW_LISTING_SYMBOL]: { firstSession: NEW_LISTING_SESSION },
};

const KRX_TICKS = [
  { below: 2_000, tick: 1 },
  { below: 5_000, tick: 5 },
  { below: 20_000, tick: 10 },
  { below: 50_000, tick: 50 },
  { below: 200_000, tick: 100 },
  { below: 500_000, tick: 500 },
];

function toKrxTick(price: number) {
  const tick = KRX_TICKS.find(({ below }) => price < below)?.tick ?? 1_000;
  return Math.round(price / tick) * tick;
}

const toDecimals = (decimals: number) => (price: number) => Number(price.toFixed(decimals));

/** A preferred share's company is that of its common share. */
export const companyOf = (stock: SampleStock) =>
  (stock.kind === 'preferred' && sampleStockBySymbol.get(`${stock.symbol.slice(0, 5)}0`)) || stock;

/** Daily. Fast change, losses and a price far above earnings each add to it. */
function volatilityOf({ business, price, shares }: SampleStock) {
  if (!business) return 0.009;
  const per = (price * shares) / business.netIncome;
  const speculation = per < 0 ? 0.008 : Math.min(0.018, Math.max(0, per - 40) / 10_000);
  return 0.013 + 0.025 * Math.abs(business.growth) + speculation;
}

export function stockTraits(stock: SampleStock): TickerTraits {
  const { symbol, market, price, trend, business } = stock;
  return {
    topic: companyOf(stock).symbol.replace(/\..*/, ''),
    market,
    price,
    trend,
    volatility: volatilityOf(stock),
    marketCorrelation: business ? 0.55 : 0.93,
    usualVolume: stock.shares * 0.003,
    round: market === 'KRX' ? toKrxTick : toDecimals(2),
    ...specialTraits[symbol],
  };
}

const index = (
  market: Market,
  price: number,
  trend: Trend,
  volatility: number,
  marketCorrelation: number,
) => ({
  market,
  price,
  trend,
  volatility,
  marketCorrelation,
  usualVolume: 450_000,
  round: toDecimals(2),
});

const exchangeRate = (price: number, trend: Trend) => ({
  ...index('KRX', price, trend, 0.003, 0),
  usualVolume: 0,
  round: toDecimals(price > 100 ? 2 : 4),
  stillFrom: 0,
});

/** `topic` is the name that `setQuote` takes, and `code` is KIS's market code and item code. */
export const levelTraits = [
  { topic: 'KOSPI', code: 'U 0001', ...index('KRX', 3412.58, 'rising', 0.008, 1) },
  { topic: 'KOSDAQ', code: 'U 1001', ...index('KRX', 871.2, 'fading', 0.011, 0.8) },
  { topic: 'SP500', code: 'N SPX', ...index('US', 6688.46, 'rising', 0.008, 1) },
  { topic: 'NASDAQ', code: 'N COMP', ...index('US', 22_660.01, 'rising', 0.011, 0.93) },
  { topic: 'USD/KRW', code: 'X FX@KRW', ...exchangeRate(1400, 'sideways') },
  { topic: 'USD/JPY', code: 'X FX@JPY', ...exchangeRate(148.6, 'rebounding') },
  { topic: 'EUR/USD', code: 'X FX@EUR', ...exchangeRate(1.1704, 'rising') },
  { topic: 'USD/CNY', code: 'X FX@CNY', ...exchangeRate(7.1276, 'sideways') },
];
