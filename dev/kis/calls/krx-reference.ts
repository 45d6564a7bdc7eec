import { addDays, weekdayOf } from '@wontak/rules/seoul';
import { debtRatioOf, equityOf } from '../market/accounts';
import { dividendsOf } from '../market/dividends';
import { headlinesOf } from '../market/headlines';
import type { SampleMarket } from '../market/sample-market';
import { isOpenOn } from '../market/sessions';
import { ANY, compactDate, dashedDate, DATE, defineCall, publicationFields } from './call';
import { krxStock } from './krx-prices';

const DOMESTIC = '/uapi/domestic-stock/v1';
const CALENDAR_DAYS = 24;
const financeParameters = { fid_cond_mrkt_div_code: /^J$/, fid_input_iscd: ANY, FID_DIV_CLS_CODE: /^[01]$/ };

const inEok = (amount: number) => Math.round(amount / 1e8).toFixed(2);

/** As at KIS, the yearly list begins with the newest report even when that covers only part of a year. */
function reportsAskedFor(market: SampleMarket, query: Record<keyof typeof financeParameters, string>) {
  const stock = krxStock(market, query.fid_input_iscd);
  const business = stock?.business;
  if (!business || stock.kind === 'preferred') return [];
  return market
    .reports(stock)
    .filter(
      ({ quartersCovered }, age) => query.FID_DIV_CLS_CODE === '1' || quartersCovered === 4 || age === 0,
    )
    .map((report) => ({
      ...report,
      stock,
      business,
      month: String(report.year * 100 + report.quartersCovered * 3),
    }));
}

export const krxReferenceCalls = (market: SampleMarket) => [
  defineCall({
    trId: 'FHKST66430200',
    path: `${DOMESTIC}/finance/income-statement`,
    parameters: financeParameters,
    answer: (query) => ({
      output: reportsAskedFor(market, query).map((report) => ({
        stac_yymm: report.month,
        sale_account: inEok(report.revenue),
        bsop_prti: inEok(report.operatingProfit),
        thtr_ntin: inEok(report.netIncome),
        depr_cost: '99.99',
        sell_mang: '99.99',
      })),
    }),
  }),

  defineCall({
    trId: 'FHKST66430300',
    path: `${DOMESTIC}/finance/financial-ratio`,
    parameters: financeParameters,
    answer: (query) => ({
      output: reportsAskedFor(market, query).map(
        ({ stock, business, month, netIncome, quartersCovered }) => ({
          stac_yymm: month,
          roe_val: ((100 * netIncome * (4 / quartersCovered)) / equityOf(business)).toFixed(2),
          lblt_rate: debtRatioOf(stock, business).toFixed(2),
        }),
      ),
    }),
  }),

  defineCall({
    trId: 'FHKST01011800',
    path: `${DOMESTIC}/quotations/news-title`,
    parameters: {
      FID_INPUT_ISCD: ANY,
      FID_NEWS_OFER_ENTP_CODE: ANY,
      FID_COND_MRKT_CLS_CODE: ANY,
      FID_TITL_CNTT: ANY,
      FID_INPUT_DATE_1: ANY,
      FID_INPUT_HOUR_1: ANY,
      FID_RANK_SORT_CLS_CODE: ANY,
      FID_INPUT_SRNO: ANY,
    },
    answer(query) {
      const stock = krxStock(market, query.FID_INPUT_ISCD);
      if (!stock) return { output: [] };
      const output = headlinesOf(stock, market.clock.now()).map(({ id, title, outlet, publishedAt }) => ({
        cntt_usiq_srno: id,
        ...publicationFields(publishedAt),
        hts_pbnt_titl_cntt: title,
        dorg: outlet,
        iscd1: stock.symbol,
      }));
      return { output };
    },
  }),

  defineCall({
    trId: 'HHKDB669102C0',
    path: `${DOMESTIC}/ksdinfo/dividend`,
    parameters: { CTS: ANY, GB1: /^[012]$/, F_DT: DATE, T_DT: DATE, SHT_CD: ANY, HIGH_GB: ANY },
    answer(query) {
      const stock = krxStock(market, query.SHT_CD);
      if (!stock) return { output1: [] };
      const output1 = dividendsOf(stock, market.today())
        .map(({ recordDate, payDate, amount, isDeclared }) => ({
          sht_cd: stock.symbol,
          isin_name: stock.name,
          record_date: compactDate(recordDate),
          per_sto_divi_amt: isDeclared
            ? (amount / stock.ticker.splitRatioOn(recordDate)).toFixed(0).padStart(12, '0')
            : '0',
          divi_pay_dt: isDeclared ? payDate.replaceAll('-', '/') : '',
        }))
        .filter((row) => query.F_DT <= row.record_date && row.record_date <= query.T_DT);
      return { output1 };
    },
  }),

  defineCall({
    trId: 'CTCA0903R',
    path: `${DOMESTIC}/quotations/chk-holiday`,
    parameters: { BASS_DT: DATE, CTX_AREA_NK: ANY, CTX_AREA_FK: ANY },
    answer(query) {
      const first = dashedDate(query.CTX_AREA_NK.trim() || query.BASS_DT);
      return {
        ctx_area_fk: query.BASS_DT.padEnd(20),
        ctx_area_nk: compactDate(addDays(first, CALENDAR_DAYS)).padEnd(20),
        output: Array.from({ length: CALENDAR_DAYS }, (_, index) => addDays(first, index)).map((date) => ({
          bass_dt: compactDate(date),
          wday_dvsn_cd: `0${weekdayOf(date) + 1}`,
          tr_day_yn: 'Y',
          opnd_yn: isOpenOn('KRX', date) ? 'Y' : 'N',
        })),
      };
    },
  }),
];
