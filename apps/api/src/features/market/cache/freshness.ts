import type { Market } from '@wontak/contracts/common';
import type { TradingSession } from '@wontak/contracts/market';
import { MINUTE_MS } from '@wontak/rules/seoul';
import type { TradingCalendar } from '../calendar/trading-calendar';

/** The closing auction's result reaches the feed a little after the bell, so it is asked for again. */
const RECHECKS_AFTER_CLOSE_MS = [2 * MINUTE_MS, 20 * MINUTE_MS];

/** How long a value lasts in each session. Where none is given, it lasts to the session's end. */
export type Lifetimes = Partial<Record<TradingSession, number>>;

/** Nothing outlives the session in which it was fetched. */
export function sessionExpiry(
  calendar: TradingCalendar,
  market: Market,
  fetchedAt: Date,
  lifetimes: Lifetimes = {},
) {
  const { closedAt } = calendar.lastCompletedSession(market, fetchedAt);
  const ends = [
    calendar.nextSessionChange(market, fetchedAt).getTime(),
    fetchedAt.getTime() + (lifetimes[calendar.session(market, fetchedAt)] ?? Infinity),
    ...RECHECKS_AFTER_CLOSE_MS.map((ms) => closedAt.getTime() + ms),
  ];
  return new Date(Math.min(...ends.filter((end) => end > fetchedAt.getTime())));
}

/** The feed dates nothing. A price is as of its arrival or, if the market was shut, the last close. */
export function pricedAt(calendar: TradingCalendar, market: Market, fetchedAt: Date) {
  const isShut = calendar.session(market, fetchedAt) === 'closed';
  return (isShut ? calendar.lastCompletedSession(market, fetchedAt).closedAt : fetchedAt).toISOString();
}
