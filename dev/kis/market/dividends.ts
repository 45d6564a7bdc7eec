import { addDays, shiftMonth } from '@wontak/rules/seoul';
import type { SampleStock } from '../catalog';
import { chanceFor } from './chance';
import { nextOpenDay } from './sessions';
import { companyOf } from './traits';

const MONTHLY_PAYERS = ['O', 'JEPI', 'TLT'];
const MONTHS_BACK = 36;
const MONTHS_AHEAD = 3;
const NOTICE_DAYS = 70;

/** A stock's dividends from three years back to a quarter ahead, the last of them perhaps not yet declared. */
export function dividendsOf(stock: SampleStock, today: string) {
  const { symbol, market, yearlyDividend } = stock;
  if (yearlyDividend === 0) return [];
  const chance = chanceFor(`dividend ${companyOf(stock).symbol}`);
  const monthsApart = MONTHLY_PAYERS.includes(symbol) ? 1 : 3;
  const recordDateIn = (month: string) =>
    market === 'KRX'
      ? addDays(`${shiftMonth(month, 1)}-01`, -1)
      : nextOpenDay(market, `${month}-${chance.pick(1, ['04', '09', '14', '19', '22'])}`);

  return Array.from({ length: MONTHS_BACK + MONTHS_AHEAD }, (_, index) =>
    shiftMonth(today.slice(0, 7), MONTHS_AHEAD - index),
  )
    .filter((month) => (Number(month.slice(5)) + chance.pick(0, [0, 1, 2])) % monthsApart === 0)
    .map(recordDateIn)
    .map((recordDate) => {
      const announcedOn = addDays(recordDate, -NOTICE_DAYS);
      return {
        recordDate,
        announcedOn,
        isDeclared: announcedOn <= today,
        payDate: nextOpenDay(market, addDays(recordDate, market === 'KRX' ? 30 : 13)),
        amount: (yearlyDividend * monthsApart) / 12,
      };
    });
}
