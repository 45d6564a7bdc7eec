import type { Evidence } from '@wontak/api/features/conversations/sheet/evidence';
import type { Candle, Statements } from '@wontak/api/integrations/kis/market-source';
import type { Stock } from '@wontak/contracts/market';
import { percentChange } from '@wontak/rules/percent';
import { addDays, shiftMonth, weekdayOf } from '@wontak/rules/seoul';

// Every figure here is invented.

/** A Thursday, half an hour after the close in Seoul. */
export const sampleNow = new Date('2027-01-07T07:00:00Z');

function weekdaysUpTo(last: string, count: number) {
  const days: string[] = [];
  for (let day = last; days.length < count; day = addDays(day, -1)) {
    if (weekdayOf(day) % 6 !== 0) days.unshift(day);
  }
  return days;
}

export const candlesOf = (closes: number[], last = '2027-01-07'): Candle[] =>
  weekdaysUpTo(last, closes.length).map((date, day) => {
    const close = closes[day]!;
    return { date, close, high: close, low: close, volume: 1_000_000 };
  });

/** Repeatable, between -1 and 1. */
function noise(seed: number, day: number) {
  const wave = Math.sin(seed * 127.1 + day * 311.7) * 43758.5453;
  return (wave - Math.floor(wave)) * 2 - 1;
}

/** Closes that wander through evenly spaced waypoints, partly in step with the market, and end on the last. */
function wander(waypoints: number[], sessions: number, dailySwing: number, seed: number) {
  const closes: number[] = [];
  let stray = 0;
  for (let ago = 0; ago < sessions; ago++) {
    const place = (1 - ago / Math.max(1, sessions - 1)) * (waypoints.length - 1);
    const from = waypoints[Math.floor(place)]!;
    closes.unshift((from + (waypoints[Math.ceil(place)]! - from) * (place % 1)) * Math.exp(stray));
    stray = stray * 0.85 + dailySwing * (noise(0, ago) + 1.4 * noise(seed, ago));
  }
  return closes;
}

/** Twelve quarters to September 2026, whose margin moves evenly over the last five. */
export function statementsOf({
  revenue = 2e12,
  growth = 8,
  margins = [10, 12],
  roe = 9,
  debtRatio = 60,
}): Statements {
  const [yearAgo, newest] = margins as [number, number];
  const quarters = Array.from({ length: 19 }, (_, place) => {
    const ago = 18 - place;
    const season = 1 + 0.03 * noise(5, ago % 4) - 0.03 * noise(5, 0);
    const sales = Math.round((revenue * season) / (1 + growth / 100) ** (ago / 4));
    const margin = newest + ((yearAgo - newest) * Math.min(ago, 4)) / 4 + (ago > 4 ? noise(6, ago) : 0);
    const operatingProfit = Math.round((sales * margin) / 100);
    return {
      end: addDays(`${shiftMonth('2026-10', -3 * ago)}-01`, -1),
      revenue: sales,
      operatingProfit,
      netIncome: Math.round(operatingProfit * 0.82),
    };
  });
  const years = ['2022', '2023', '2024', '2025'].map((year) => {
    const sum = (line: 'revenue' | 'operatingProfit' | 'netIncome') =>
      quarters.filter(({ end }) => end.startsWith(year)).reduce((total, quarter) => total + quarter[line], 0);
    return {
      end: `${year}-12-31`,
      revenue: sum('revenue'),
      operatingProfit: sum('operatingProfit'),
      netIncome: sum('netIncome'),
    };
  });
  return { quarters: quarters.slice(-12), years, ratios: { end: '2026-09-30', roe, debtRatio } };
}

export const sampleStock = (symbol: string, name: string, rest: Partial<Stock> = {}): Stock => ({
  symbol,
  name,
  market: 'KRX',
  exchange: 'KOSPI',
  currency: 'KRW',
  englishName: null,
  kind: 'common',
  sector: '전기·전자',
  flags: [],
  ...rest,
});

function levels(waypoints: number[], dailySwing: number, seed: number, last: string) {
  const closes = candlesOf(wander(waypoints, 280, dailySwing, seed), last);
  return { level: closes.at(-1)!.close, previousClose: closes.at(-2)!.close, closes };
}

/** A full set of market data for one stock, from the few figures that give it its character. */
export function sampleEvidence({
  stock = sampleStock('005930', '삼성전자', { englishName: 'Samsung Electronics' }),
  path = [68_000, 79_000, 61_000, 66_000, 74_300],
  sessions = 280,
  dailySwing = 0.015,
  statements = statementsOf({
    revenue: 79.1e12,
    growth: 8.8,
    margins: [9.4, 14.1],
    roe: 8.6,
    debtRatio: 26.6,
  }) as Statements | null,
  per = 15 as number | null,
  pbr = 1.28 as number | null,
  marketCap = 443.6e12,
  peerPer = 17.2,
  dailyFlows = [41e9, -12e9],
  quarterlyDividend = '361' as string | null,
  titles = ['신제품 양산 일정 공개', '다음 달 실적 발표 앞두고 관망세'],
} = {}): Evidence {
  const isUs = stock.market === 'US';
  const last = isUs ? '2027-01-06' : '2027-01-07';
  const asOf = isUs ? '2027-01-06T21:00:00.000Z' : '2027-01-07T06:30:00.000Z';
  const seed = [...stock.symbol].reduce((sum, letter, place) => sum + letter.charCodeAt(0) * (place + 1), 0);
  const onTick = (value: number) => Number(isUs ? value.toFixed(2) : value.toPrecision(3));
  const candles = candlesOf(wander(path, sessions, dailySwing, seed).map(onTick), last).map((bar, day) => ({
    ...bar,
    high: onTick(bar.close * (1 + dailySwing / 2)),
    low: onTick(bar.close * (1 - dailySwing / 2)),
    volume: Math.round(bar.volume * (1 + noise(seed + 1, day) / 2)),
  }));
  const { symbol, market, currency, sector, flags } = stock;
  const price = candles.at(-1)!.close;
  const previousClose = candles.at(-2)?.close ?? null;
  return {
    stock,
    quote: {
      symbol,
      market,
      currency,
      price,
      previousClose,
      changePercent: previousClose && percentChange(previousClose, price),
      asOf,
      session: 'closed',
      stale: false,
    },
    candles,
    keyFigures: {
      symbol,
      price,
      previousClose,
      marketCap,
      per,
      pbr,
      eps: per && price / per,
      high52w: Math.max(...path),
      low52w: Math.min(...path),
      sector,
      flags,
    },
    statements,
    index: levels(
      stock.exchange === 'KOSDAQ'
        ? [790, 850, 810, 842]
        : isUs
          ? [20_400, 22_100, 21_900, 23_300]
          : [3050, 3240, 3130, 3310],
      0.004,
      0,
      last,
    ),
    usdKrw: { ...levels([1440, 1365, 1400], 0.002, 9, last), asOf },
    flows: candles.slice(-30).map(({ date }, day) => ({
      date,
      foreign: Math.round(dailyFlows[0]! * (1 + noise(seed + 2, day))),
      institutional: Math.round(dailyFlows[1]! * (1 + noise(seed + 3, day))),
    })),
    headlines: titles.map((title, ago) => ({
      title: `${stock.name}, ${title}`,
      outlet: '샘플경제',
      publishedAt: `${addDays(last, -ago)}T01:10:00.000Z`,
    })),
    dividends: quarterlyDividend
      ? ['2026-03-30', '2026-06-29', '2026-09-29', '2026-12-29'].map((exDate) => ({
          exDate,
          recordDate: addDays(exDate, 1),
          payDate: null,
          amount: quarterlyDividend,
        }))
      : [],
    peers: [0.8, 1, 1.4].map((scale) => ({ per: peerPer * scale, pbr: (peerPer / 11) * scale })),
  };
}
