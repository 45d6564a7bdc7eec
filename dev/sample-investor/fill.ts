import type { Core } from '@wontak/api/core';
import { advanceMission, claimReward } from '@wontak/api/features/membership/missions';
import type { Language } from '@wontak/contracts/common';
import type { Quote } from '@wontak/contracts/market';
import { levelAt } from '@wontak/rules/price-alerts';
import { DAY_MS } from '@wontak/rules/seoul';
import { randomUUID } from 'node:crypto';
import type { ApiClient } from '../api-client';

// Each part is filled only while it is empty, so a second sign-in doubles nothing and keeps what was changed.

const domestic = { market: 'KRX', currency: 'KRW' };
const holdings = [
  {
    ...domestic,
    symbol: '005930',
    quantity: '120',
    avgCost: '68200',
    note: { ko: '메모리 업황이 돌아설 때까지 보유', en: 'Holding until the memory cycle turns' },
  },
  {
    market: 'US',
    currency: 'USD',
    symbol: 'NVDA',
    quantity: '28.4125',
    avgCost: '161.2',
    note: { ko: '매달 소수점으로 모으는 중', en: 'Adding a fraction every month' },
  },
  { ...domestic, symbol: '035420', quantity: '20', avgCost: '232800', note: undefined },
];

/** Levels in percent from the price. Two are already passed, which raises alerts with no quote moved. */
const watched = [
  { symbol: '005930', above: 7.7 },
  { symbol: '035720', above: 0.7 },
  { symbol: 'AAPL', above: -1.8 },
  { symbol: '005380' },
  { symbol: 'TSLA', below: 1.2 },
];

/** Falling, fading and rising in the sample market, so that the judgments differ. */
const debated = ['035720', 'NVDA', '005930'];

const EARLIER_VISITS = 16;

export async function bodyOf(call: ReturnType<ApiClient['get']>) {
  const { status, body } = await call;
  if (status >= 400) throw new Error(`The sample investor was refused: ${body.error.message}`);
  return body;
}

export async function fillPortfolio(investor: ApiClient, language: Language) {
  if ((await bodyOf(investor.get('/portfolio'))).holdings.length) return;
  for (const { note, ...holding } of holdings)
    await bodyOf(investor.put(`/holdings/${randomUUID()}`, { ...holding, note: note?.[language] }));
  await bodyOf(investor.put('/cash', { krw: '2102000', usd: '500' }));
}

export async function fillWatchlist(investor: ApiClient) {
  if ((await bodyOf(investor.get('/watchlist'))).items.length) return;
  const quotes: Quote[] = await bodyOf(
    investor.get(`/quotes?symbols=${watched.map(({ symbol }) => symbol)}`),
  );
  for (const { symbol, above, below } of watched) {
    const quote = quotes.find((each) => each.symbol === symbol);
    const level = (percent?: number) => quote && percent && levelAt(quote.price, percent, quote.currency);
    await bodyOf(
      investor.put(`/watchlist/${symbol}`, { alertAbove: level(above), alertBelow: level(below) }),
    );
  }
}

export async function fillHistory(investor: ApiClient) {
  if ((await bodyOf(investor.get('/conversations'))).items.length) return;
  for (const symbol of debated) await investor.stream('/debates', { symbol });
}

/** The API pays for today alone, so earlier days are written directly. The debates' points are left to claim. */
export async function fillGarden(investor: ApiClient, userId: string, { db, clock }: Core) {
  if ((await bodyOf(investor.get('/garden'))).earned) return;
  for (let daysAgo = EARLIER_VISITS; daysAgo > 0; daysAgo -= 1) {
    const visit = new Date(clock.now().getTime() - daysAgo * DAY_MS);
    await claimReward(db, userId, 'checkin', visit);
    if (daysAgo % 2) continue;
    await advanceMission(db, userId, 'note', visit);
    await claimReward(db, userId, 'note', visit);
  }
  for (const mission of ['checkin', 'note']) await investor.post(`/missions/${mission}/claim`);
}
