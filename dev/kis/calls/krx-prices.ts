import { HALTED_SYMBOL } from '../catalog';
import { chanceFor } from '../market/chance';
import type { SampleMarket, TradedStock } from '../market/sample-market';
import type { Bar } from '../market/ticker';
import { ANY, changeOf, compactDate, dailyParameters, dailyRange, defineCall } from './call';

const QUOTATIONS = '/uapi/domestic-stock/v1/quotations';
const stockParameters = { FID_COND_MRKT_DIV_CODE: /^J$/, FID_INPUT_ISCD: ANY };
const UNKNOWN_QUOTE = { stck_prpr: '0', stck_sdpr: '0', per: '0.00', pbr: '0.00', eps: '0.00' };

const won = (amount: number) => String(Math.round(amount));

export function krxStock(market: SampleMarket, code: string) {
  const stock = market.stock(code);
  return stock?.market === 'KRX' ? stock : undefined;
}

const tradingFields = (bar: Bar) => ({
  stck_oprc: won(bar.open),
  stck_hgpr: won(bar.high),
  stck_lwpr: won(bar.low),
  prdy_vrss: won(changeOf(bar).amount),
  prdy_vrss_sign: changeOf(bar).sign,
  acml_vol: String(bar.volume),
  acml_tr_pbmn: won(bar.volume * bar.close),
});

const quoteFields = (bar: Bar) => ({
  stck_prpr: won(bar.close),
  stck_sdpr: won(bar.previousClose),
  prdy_ctrt: changeOf(bar).percent,
  ...tradingFields(bar),
});

/** Foreigners and institutions lean the way the price went, and individuals take the other side. */
function flowFields({ symbol }: TradedStock, bar: Bar, isFinal: boolean) {
  const chance = chanceFor(`flows ${symbol}`);
  const lean = Math.tanh((bar.close / bar.previousClose - 1) * 40);
  const frgn = Math.round(bar.volume * (0.16 * lean + 0.03 * chance.swing(bar.session * 2)));
  const orgn = Math.round(bar.volume * (0.05 * lean + 0.04 * chance.swing(bar.session * 2 + 1)));
  return Object.fromEntries(
    Object.entries({ frgn, orgn, prsn: -frgn - orgn }).flatMap(([investor, shares]) => [
      [`${investor}_ntby_qty`, isFinal ? String(shares) : ''],
      [`${investor}_ntby_tr_pbmn`, isFinal ? won((shares * bar.close) / 1e6) : ''],
    ]),
  );
}

export const krxPriceCalls = (market: SampleMarket) => [
  defineCall({
    trId: 'FHKST01010100',
    path: `${QUOTATIONS}/inquire-price`,
    parameters: stockParameters,
    answer(query) {
      const stock = krxStock(market, query.FID_INPUT_ISCD);
      if (!stock) return { output: UNKNOWN_QUOTE };
      const value = market.valuation(stock);
      const output = {
        ...quoteFields(stock.ticker.quote()),
        hts_avls: won(value.marketCap / 1e8),
        lstn_stcn: String(value.shares),
        per: value.per.toFixed(2),
        pbr: value.pbr.toFixed(2),
        eps: value.eps.toFixed(2),
        bps: value.bps.toFixed(2),
        w52_hgpr: won(value.high52w),
        w52_lwpr: won(value.low52w),
        bstp_kor_isnm: stock.sector?.replaceAll('·', '.') ?? '',
        stac_month: '12',
        iscd_stat_cls_code: stock.symbol === HALTED_SYMBOL ? '58' : '55',
        mrkt_warn_cls_code: '00',
        temp_stop_yn: 'N',
        sltr_yn: 'N',
      };
      return { output };
    },
  }),

  defineCall({
    trId: 'FHKST11300006',
    path: `${QUOTATIONS}/intstock-multprice`,
    parameters: { FID_COND_MRKT_DIV_CODE_1: /^J$/, FID_INPUT_ISCD_1: ANY },
    answer: (query) => ({
      output: Array.from({ length: 30 }, (_, index) => index + 1)
        .filter((place) => query[`FID_COND_MRKT_DIV_CODE_${place}`] === 'J')
        .flatMap((place) => krxStock(market, query[`FID_INPUT_ISCD_${place}`] ?? '') ?? [])
        .map(({ symbol, name, ticker }) => {
          const bar = ticker.quote();
          const change = changeOf(bar);
          return {
            inter_shrn_iscd: symbol,
            inter_kor_isnm: name,
            inter2_prpr: won(bar.close),
            inter2_prdy_clpr: won(bar.previousClose),
            inter2_prdy_vrss: won(change.amount),
            prdy_vrss_sign: change.sign,
            prdy_ctrt: change.percent,
            acml_vol: String(bar.volume),
          };
        }),
    }),
  }),

  defineCall({
    trId: 'FHKST03010100',
    path: `${QUOTATIONS}/inquire-daily-itemchartprice`,
    parameters: { ...stockParameters, ...dailyParameters, FID_ORG_ADJ_PRC: /^[01]$/ },
    answer(query) {
      const stock = krxStock(market, query.FID_INPUT_ISCD);
      if (!stock) return { output1: UNKNOWN_QUOTE, output2: [] };
      const bars = stock.ticker.bars({
        ...dailyRange(query),
        limit: 100,
        raw: query.FID_ORG_ADJ_PRC === '1',
      });
      return {
        output1: { hts_kor_isnm: stock.name, ...quoteFields(stock.ticker.quote()) },
        output2: bars.map((bar) => ({
          stck_bsop_date: compactDate(bar.date),
          stck_clpr: won(bar.close),
          ...tradingFields(bar),
        })),
      };
    },
  }),

  defineCall({
    trId: 'FHKST01010900',
    path: `${QUOTATIONS}/inquire-investor`,
    parameters: stockParameters,
    answer(query) {
      const stock = krxStock(market, query.FID_INPUT_ISCD);
      const { firstUnfinished } = market.sessions.KRX.current();
      const output = stock?.ticker.bars({ limit: 30 }).map((bar) => ({
        stck_bsop_date: compactDate(bar.date),
        stck_clpr: won(bar.close),
        ...flowFields(stock, bar, bar.session < firstUnfinished),
      }));
      return { output: output ?? [] };
    },
  }),
];
