import { canonicalSymbol } from '@wontak/contracts/common';
import type { KisReply } from '../client/send';
import type { KeyFigures, Price } from '../market-source';
import { flagsOf, isMarketWarning } from '../stock-flags';
import { EOK_WON, inUnits, nonZero, rowOf, rowsOf, textOf } from '../values';

/** An unknown stock comes back as a success with a blank or zero price. */
function priceOf(symbol: string | undefined, last?: string, base?: string): Price | null {
  const price = nonZero(last);
  return symbol && price ? { symbol: canonicalSymbol(symbol), price, previousClose: nonZero(base) } : null;
}

/** A multiple of a loss, or of negative equity, means nothing. */
function multipleOf(value: string | undefined) {
  const multiple = nonZero(value);
  return multiple && multiple > 0 ? multiple : null;
}

export const readKrxPrices = (reply: KisReply) =>
  rowsOf(reply.output).flatMap(
    (row) => priceOf(row.inter_shrn_iscd, row.inter2_prpr, row.inter2_prdy_clpr) ?? [],
  );

export const readUsPrices = (reply: KisReply) =>
  rowsOf(reply.output2).flatMap((row) => priceOf(row.symb, row.last, row.base) ?? []);

export function readKrxKeyFigures(symbol: string, reply: KisReply): KeyFigures | null {
  const row = rowOf(reply.output);
  const price = priceOf(symbol, row.stck_prpr, row.stck_sdpr);
  if (!price) return null;
  const status = row.iscd_stat_cls_code;
  return {
    ...price,
    marketCap: inUnits(nonZero(row.hts_avls), EOK_WON),
    per: multipleOf(row.per),
    pbr: multipleOf(row.pbr),
    eps: nonZero(row.eps),
    high52w: nonZero(row.w52_hgpr),
    low52w: nonZero(row.w52_lwpr),
    // The master files write 전기·전자 where this call writes 전기.전자.
    sector: textOf(row.bstp_kor_isnm?.replaceAll('.', '·')),
    flags: flagsOf({
      halted: status === '58',
      administrative: status === '51' || row.mang_issu_cls_code === 'Y',
      warning: status === '52' || status === '53' || isMarketWarning(row.mrkt_warn_cls_code),
      delisting: row.sltr_yn === 'Y',
    }),
  };
}

export function readUsKeyFigures(symbol: string, reply: KisReply): KeyFigures | null {
  const row = rowOf(reply.output);
  const price = priceOf(symbol, row.last, row.base);
  if (!price) return null;
  return {
    ...price,
    marketCap: nonZero(row.tomv),
    per: multipleOf(row.perx),
    pbr: multipleOf(row.pbrx),
    eps: nonZero(row.epsx),
    high52w: nonZero(row.h52p),
    low52w: nonZero(row.l52p),
    sector: textOf(row.e_icod),
    flags: [],
  };
}
