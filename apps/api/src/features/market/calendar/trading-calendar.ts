import type { Market } from '@wontak/contracts/common';
import type { TradingSession } from '@wontak/contracts/market';
import { addDays, seoulDay } from '@wontak/rules/seoul';
import { seekDay } from './day-rules';
import { opensByRule, sessionStartsOn } from './trading-hours';

/** Trading days from a trade to its settlement, by the first record date that it applied to. Newest first. */
const SETTLEMENT: Record<Market, { since: string; days: number }[]> = {
  KRX: [],
  US: [{ since: '2024-05-29', days: 1 }],
};
const USUAL_SETTLEMENT_DAYS = 2;

/** Dates are the exchange's own. `confirmedKrxDay` gives the feed's word on a day, where it has one. */
export function createTradingCalendar(confirmedKrxDay?: (date: string) => boolean | undefined) {
  const isTradingDay = (market: Market, date: string) =>
    (market === 'KRX' ? confirmedKrxDay?.(date) : undefined) ?? opensByRule(market, date);

  const seekTradingDay = (market: Market, date: string, step: 1 | -1) =>
    seekDay(date, step, (day) => isTradingDay(market, day));

  const sessionStarts = (market: Market, date: string) =>
    isTradingDay(market, date) ? sessionStartsOn[market](date) : [];

  // New York's date is Seoul's or the day before, which gives both searches their first day.
  function lastStart(market: Market, at: Date, of?: TradingSession) {
    for (let date = seoulDay(at); ; date = addDays(date, -1)) {
      const found = sessionStarts(market, date).findLast(
        (start) => start.at <= at && (!of || start.session === of),
      );
      if (found) return found;
    }
  }

  function nextSessionChange(market: Market, at: Date) {
    for (let date = addDays(seoulDay(at), -1); ; date = addDays(date, 1)) {
      const found = sessionStarts(market, date).find((start) => start.at > at);
      if (found) return found.at;
    }
  }

  return {
    isTradingDay,
    nextSessionChange,

    session: (market: Market, at: Date): TradingSession => lastStart(market, at).session,

    /** The newest regular session that has ended. */
    lastCompletedSession(market: Market, at: Date) {
      const { date, at: closedAt } = lastStart(market, at, 'after');
      return { date, closedAt };
    },

    /** The first day on which a purchase settles too late for the record date. */
    exDate(market: Market, recordDate: string) {
      const days = SETTLEMENT[market].find(({ since }) => recordDate >= since)?.days ?? USUAL_SETTLEMENT_DAYS;
      let date = addDays(recordDate, 1);
      for (let step = 0; step < days; step++) date = seekTradingDay(market, addDays(date, -1), -1);
      return date;
    },
  };
}

export type TradingCalendar = ReturnType<typeof createTradingCalendar>;
