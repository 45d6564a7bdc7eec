import { canonicalSymbol } from '@wontak/contracts/common';
import Big from 'big.js';
import type { KisReply } from '../client/send';
import type { DeclaredDividend } from '../market-source';
import { dateOf, nonZero, rowsOf, textOf, type Row } from '../values';

const US_PRODUCT_TYPES = ['512', '513', '529'];

/** Zero stands for an amount that is not declared yet. */
function amountOf(value: string | undefined) {
  const amount = nonZero(value);
  return amount === null ? null : Big(amount).toFixed();
}

const byDate = (rows: Row[], field: string) =>
  new Map(
    rows.flatMap((row) => {
      const date = dateOf(row[field]);
      return date ? [[date, row] as const] : [];
    }),
  );

export const readKrxDividends = (reply: KisReply): DeclaredDividend[] =>
  [...byDate(rowsOf(reply.output1), 'record_date')].map(([recordDate, row]) => ({
    recordDate,
    exDate: null,
    payDate: dateOf(row.divi_pay_dt),
    amount: amountOf(row.per_sto_divi_amt),
  }));

/** One call has the dates and another the amounts. Either may lack a dividend that the other has. */
export function readUsDividends(
  symbol: string,
  actions: KisReply,
  amountPages: KisReply[],
): DeclaredDividend[] {
  const dates = byDate(
    rowsOf(actions.output1).filter((row) => textOf(row.ca_title) === '현금배당'),
    'record_dt',
  );
  const amounts = byDate(
    amountPages
      .flatMap((page) => rowsOf(page.output))
      .filter(
        (row) =>
          canonicalSymbol(row.pdno ?? '') === symbol && US_PRODUCT_TYPES.includes(row.prdt_type_cd ?? ''),
      ),
    'acpl_bass_dt',
  );
  return [...new Set([...dates.keys(), ...amounts.keys()])].map((recordDate) => ({
    recordDate,
    exDate: dateOf(dates.get(recordDate)?.div_lock_dt),
    payDate: dateOf(dates.get(recordDate)?.pay_dt),
    amount: amountOf(amounts.get(recordDate)?.alct_frcr_unpr),
  }));
}
