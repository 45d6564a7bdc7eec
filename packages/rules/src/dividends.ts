import type { Currency } from '@wontak/contracts/common';
import type { DividendEvent, DividendMonth } from '@wontak/contracts/dividends';
import Big from 'big.js';
import { roundMoney } from './money';
import { addDays, daysBetween, shiftMonth, weekdayOf } from './seoul';

export interface DividendEntry {
  kind: 'ex' | 'pay';
  date: string;
  event: DividendEvent;
}

export const nearestInReach = (month: string, { from, to }: DividendMonth['reach']) =>
  month < from ? from : month > to ? to : month;

export const isInReach = (month: string, reach: DividendMonth['reach']) =>
  nearestInReach(month, reach) === month;

/** The month's ex-dates and pay dates in order, held stocks first within a day. */
export function entriesIn(month: string, events: DividendEvent[]): DividendEntry[] {
  const isWatchedOnly = ({ event }: DividendEntry) => Number(event.quantity === null);
  return events
    .flatMap((event) =>
      (['ex', 'pay'] as const).flatMap((kind) => {
        const date = event[`${kind}Date`];
        return date?.startsWith(month) ? { kind, date, event } : [];
      }),
    )
    .sort((a, b) => daysBetween(b.date, a.date) || isWatchedOnly(a) - isWatchedOnly(b));
}

/** Before tax, in whole won or cents. Null unless the stock is held and the amount declared. */
export const expectedAmount = ({ amount, quantity, currency }: DividendEvent) =>
  amount === null || quantity === null ? null : roundMoney(Big(amount).times(quantity), currency);

/** What held stocks pay in the month. It adds up the rounded amounts, so that it agrees with a list of them. */
export function expectedIn(month: string, events: DividendEvent[], usdKrw: number | null) {
  const held = events.filter(({ quantity }) => quantity !== null);
  const paid = held.filter(({ payDate }) => payDate?.startsWith(month));
  const sumIn = (currency: Currency) =>
    paid
      .filter((event) => event.currency === currency)
      .reduce((sum, event) => sum.plus(expectedAmount(event) ?? 0), Big(0));
  const [won, dollars] = [sumIn('KRW'), sumIn('USD')];
  const undeclared = paid.filter(({ amount }) => amount === null).length;
  const isUnknown = (undeclared > 0 && undeclared === paid.length) || (dollars.gt(0) && !usdKrw);
  return {
    won: won.toNumber(),
    dollars: dollars.toNumber(),
    /** Null when no amount is declared yet, or when dollars lack a rate. */
    totalKrw: isUnknown ? null : roundMoney(won.plus(dollars.times(usdKrw ?? 0)), 'KRW'),
    /** Counts of the dividends that the sums leave out. */
    undeclared,
    undated: held.filter(({ payDate }) => payDate === null).length,
  };
}

/** A month as rows of seven days from Sunday, with null outside it. */
export function weeksOf(month: string) {
  const first = `${month}-01`;
  const lead = weekdayOf(first);
  const length = daysBetween(first, `${shiftMonth(month, 1)}-01`);
  return Array.from({ length: Math.ceil((lead + length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => {
      const day = addDays(first, week * 7 + weekday - lead);
      return day.startsWith(month) ? day : null;
    }),
  );
}
