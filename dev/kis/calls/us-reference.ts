import type { Exchange } from '@wontak/contracts/market';
import { dividendsOf } from '../market/dividends';
import { headlinesOf } from '../market/headlines';
import type { SampleMarket } from '../market/sample-market';
import { ANY, compactDate, DATE, defineCall, publicationFields } from './call';
import { OVERSEAS, usStock } from './us-prices';

const RIGHTS_PER_PAGE = 20;
const productTypes: Partial<Record<Exchange, string>> = { NASDAQ: '512', NYSE: '513', AMEX: '529' };

function declaredDividends(market: SampleMarket, ticker: string) {
  const stock = usStock(market, ticker);
  if (!stock) return [];
  return dividendsOf(stock, market.today())
    .filter(({ isDeclared }) => isDeclared)
    .map((dividend) => ({ ...dividend, stock }));
}

export const usReferenceCalls = (market: SampleMarket) => [
  defineCall({
    trId: 'HHPSTH60100C1',
    path: `${OVERSEAS}/news-title`,
    parameters: {
      NATION_CD: /^US$/,
      SYMB: ANY,
      INFO_GB: ANY,
      CLASS_CD: ANY,
      EXCHANGE_CD: ANY,
      DATA_DT: ANY,
      DATA_TM: ANY,
      CTS: ANY,
    },
    answer(query) {
      const stock = usStock(market, query.SYMB);
      if (!stock) return { outblock1: [] };
      const outblock1 = headlinesOf(stock, market.clock.now()).map(({ id, title, outlet, publishedAt }) => ({
        news_key: id,
        ...publicationFields(publishedAt),
        title,
        source: outlet,
        symb: query.SYMB,
      }));
      return { outblock1 };
    },
  }),

  defineCall({
    trId: 'HHDFS78330900',
    path: `${OVERSEAS}/rights-by-ice`,
    parameters: { NCOD: /^US$/, SYMB: ANY, ST_YMD: DATE, ED_YMD: DATE },
    answer: (query) => ({
      output1: declaredDividends(market, query.SYMB)
        .map(({ announcedOn, recordDate, payDate }) => ({
          ca_title: '현금배당',
          anno_dt: compactDate(announcedOn),
          div_lock_dt: compactDate(recordDate),
          record_dt: compactDate(recordDate),
          pay_dt: compactDate(payDate),
        }))
        .filter((row) => query.ST_YMD <= row.anno_dt && row.anno_dt <= query.ED_YMD),
    }),
  }),

  defineCall({
    trId: 'CTRGT011R',
    path: `${OVERSEAS}/period-rights`,
    parameters: {
      RGHT_TYPE_CD: /^03$/,
      INQR_DVSN_CD: /^02$/,
      INQR_STRT_DT: DATE,
      INQR_END_DT: DATE,
      PDNO: ANY,
      PRDT_TYPE_CD: ANY,
      CTX_AREA_NK50: ANY,
      CTX_AREA_FK50: ANY,
    },
    answer(query) {
      const rows = declaredDividends(market, query.PDNO)
        .map(({ stock, recordDate, amount }) => ({
          pdno: query.PDNO,
          prdt_type_cd: productTypes[stock.exchange],
          acpl_bass_dt: compactDate(recordDate),
          alct_frcr_unpr: (Number(amount.toFixed(2)) / stock.ticker.splitRatioOn(recordDate)).toFixed(5),
          crcy_cd: 'USD',
          dfnt_yn: 'Y',
        }))
        .filter((row) => query.INQR_STRT_DT <= row.acpl_bass_dt && row.acpl_bass_dt <= query.INQR_END_DT);
      const start = Number(query.CTX_AREA_NK50);
      const end = start + RIGHTS_PER_PAGE;
      return {
        ctx_area_fk50: query.PDNO.padEnd(50),
        ctx_area_nk50: (end < rows.length ? String(end) : '').padEnd(50),
        output: rows.slice(start, end),
      };
    },
  }),
];
