import Big from 'big.js';
import { z } from 'zod';
import type { BrokerPosition } from '../../broker/broker';
import { Decimal, readReply } from '../../broker/replies';
import { NO_ROWS, type KisReply } from '../client/send';
import { numberOf, rowOf, rowsOf, textOf } from '../values';

const Named = z.object({ pdno: z.string(), prdt_name: z.string().default('') });
const KrxLot = Named.extend({ hldg_qty: Decimal, pchs_avg_pric: Decimal });
// `ccld_qty_smtl1` counts by trade date. The settled quantity is 0 for days after a first purchase.
const UsLot = Named.extend({ ccld_qty_smtl1: Decimal, avg_unpr3: Decimal });
const Page = z.object({ output1: z.array(z.unknown()) });

/** KIS pads an empty list with a blank row, and lists a sold stock until the sale settles. */
const heldRows = (pages: KisReply[], quantityField: string) =>
  pages
    .flatMap((page) => (page.msg_cd === NO_ROWS ? [] : rowsOf(readReply(Page, page).output1)))
    .filter((row) => textOf(row.pdno) && numberOf(row[quantityField]) !== 0);

const cashOf = (amount: string | undefined) => Big(readReply(Decimal, textOf(amount) ?? '0'));

export function toKrxBalance(pages: KisReply[]) {
  const lots = readReply(z.array(KrxLot), heldRows(pages, 'hldg_qty')).map((row): BrokerPosition => ({
    symbol: row.pdno,
    name: row.prdt_name,
    market: 'KRX',
    quantity: row.hldg_qty,
    avgCost: row.pchs_avg_pric,
    currency: 'KRW',
  }));
  // The deposit once today's trades have settled.
  const deposit = pages.map((page) => rowOf(page.output2).prvs_rcdl_excc_amt).findLast(textOf);
  return { lots, cash: cashOf(deposit).toFixed() };
}

export function toUsBalance(pages: KisReply[]) {
  const lots = readReply(z.array(UsLot), heldRows(pages, 'ccld_qty_smtl1')).map((row): BrokerPosition => ({
    symbol: row.pdno,
    name: row.prdt_name,
    market: 'US',
    quantity: row.ccld_qty_smtl1,
    avgCost: row.avg_unpr3,
    currency: 'USD',
  }));
  const dollars = pages.flatMap((page) => rowsOf(page.output2)).find((row) => row.crcy_cd === 'USD') ?? {};
  const settled = cashOf(dollars.frcr_dncl_amt_2)
    .minus(cashOf(dollars.frcr_buy_amt_smtl))
    .plus(cashOf(dollars.frcr_sll_amt_smtl));
  return { lots, cash: settled.toFixed() };
}
