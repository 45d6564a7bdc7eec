import { percentChange } from '@wontak/rules/percent';
import { EMA, getAverage, getStandardDeviation, MACD, RSI, SMA } from 'trading-signals';

// Each function takes a series, oldest first, and gives null when it is too short to mean anything.

const RSI_SESSIONS = 14;
const VOLUME_SESSIONS = 20;
const VOLATILITY_SESSIONS = 60;
const FEWEST_FOR_VOLATILITY = 20;
const FEWEST_FOR_BETA = 60;
const SESSIONS_IN_YEAR = 252;

export const movingAverage = (values: number[], sessions: number) =>
  new SMA(sessions).updates(values.slice(-sessions)).at(-1) ?? null;

export function rsi(closes: number[]) {
  // With no loss to divide by, a price that never moved would score 100.
  const moved = new Set(closes.slice(-RSI_SESSIONS - 1)).size > 1;
  return moved ? (new RSI(RSI_SESSIONS).updates(closes).at(-1) ?? null) : null;
}

/** Published MACD starts each average from a simple mean. The library starts from the first price. */
class MeanSeededEma extends EMA {
  private readonly seed = new SMA(this.interval);

  override update(price: number, replace: boolean) {
    const input = this.seed.isStable ? price : this.seed.update(price, replace);
    return input === null ? NaN : super.update(input, replace);
  }
}

export function macd(closes: number[]) {
  const indicator = new MACD(new MeanSeededEma(12), new MeanSeededEma(26), new MeanSeededEma(9));
  const lines = indicator.updates(closes).at(-1);
  return lines && !Number.isNaN(lines.signal) ? lines : null;
}

/** The last session's volume over the average before it. */
export function volumeRatio(volumes: number[]) {
  const recent = volumes.slice(-VOLUME_SESSIONS - 1);
  const usual = movingAverage(recent.slice(0, -1), VOLUME_SESSIONS);
  // KRX halts a stock to split it, and the volumes from before are still counted in the old shares.
  return usual === null || recent.includes(0) ? null : recent.at(-1)! / usual;
}

const dailyReturns = (closes: number[]) =>
  closes.slice(1).map((close, day) => Math.log(close / closes[day]!));

/** Annualised, in percent. */
export function volatility(closes: number[]) {
  const returns = dailyReturns(closes.slice(-VOLATILITY_SESSIONS - 1));
  if (returns.length < FEWEST_FOR_VOLATILITY) return null;
  return getStandardDeviation(returns) * Math.sqrt(SESSIONS_IN_YEAR) * 100;
}

/** The deepest fall from a peak, as a negative percentage. */
export function maxDrawdown(closes: number[]) {
  if (closes.length < 2) return null;
  let peak = 0;
  let deepest = 0;
  for (const close of closes) {
    peak = Math.max(peak, close);
    deepest = Math.min(deepest, percentChange(peak, close));
  }
  return deepest;
}

/** Both series must cover the same dates. */
export function beta(closes: number[], indexCloses: number[]) {
  const stock = dailyReturns(closes);
  const index = dailyReturns(indexCloses);
  if (stock.length < FEWEST_FOR_BETA) return null;
  const covariance =
    getAverage(stock.map((move, day) => move * index[day]!)) - getAverage(stock) * getAverage(index);
  return covariance / getStandardDeviation(index) ** 2;
}
