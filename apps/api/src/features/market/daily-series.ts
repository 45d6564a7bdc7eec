import type { Market } from '@wontak/contracts/common';
import type { DailyClose } from '@wontak/contracts/market';
import { addDays, seoulDay } from '@wontak/rules/seoul';
import type { DateRange } from '../../integrations/kis/market-source';
import type { TradingCalendar } from './calendar/trading-calendar';

/** A year's return needs a close from before the year, holidays or not. */
export const HISTORY_DAYS = 380;

export const daysAround = (now: Date, back: number, ahead = 0): DateRange => ({
  from: addDays(seoulDay(now), -back),
  to: addDays(seoulDay(now), ahead),
});

export const toCloses = (rows: DailyClose[]) => rows.map(({ date, close }) => ({ date, close }));

/** Drops the row of a session still in progress at `at`, whose close and volume are not final. */
export function completedOnly<Row extends { date: string }>(
  calendar: TradingCalendar,
  market: Market,
  at: Date,
  rows: Row[],
) {
  const { date } = calendar.lastCompletedSession(market, at);
  return rows.filter((row) => row.date <= date);
}
