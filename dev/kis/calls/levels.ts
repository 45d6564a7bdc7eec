import type { SampleMarket } from '../market/sample-market';
import { changeOf, compactDate, dailyParameters, dailyRange, defineCall } from './call';
import { OVERSEAS } from './us-prices';

const charts = [
  {
    trId: 'FHKUP03500100',
    path: '/uapi/domestic-stock/v1/quotations/inquire-daily-indexchartprice',
    marketCodes: /^U$/,
    field: 'bstp_nmix',
    limit: 50,
    decimals: 2,
  },
  {
    trId: 'FHKST03030100',
    path: `${OVERSEAS}/inquire-daily-chartprice`,
    marketCodes: /^[NX]$/,
    field: 'ovrs_nmix',
    limit: 100,
    decimals: 4,
  },
];

/** Indices and exchange rates. */
export const levelCalls = (market: SampleMarket) =>
  charts.map(({ trId, path, marketCodes, field, limit, decimals }) =>
    defineCall({
      trId,
      path,
      parameters: { FID_COND_MRKT_DIV_CODE: marketCodes, ...dailyParameters },
      answer(query) {
        const level = market.level(query.FID_COND_MRKT_DIV_CODE, query.FID_INPUT_ISCD);
        if (!level) return { output1: { [`${field}_prpr`]: '0.00' }, output2: [] };
        const latest = level.ticker.quote();
        const change = changeOf(latest);
        return {
          output1: {
            hts_kor_isnm: level.topic,
            [`${field}_prpr`]: latest.close.toFixed(decimals),
            [`${field}_prdy_vrss`]: change.amount.toFixed(decimals),
            prdy_vrss_sign: change.sign,
            prdy_ctrt: change.percent,
          },
          output2: level.ticker.bars({ ...dailyRange(query), limit }).map((bar) => ({
            stck_bsop_date: compactDate(bar.date),
            [`${field}_prpr`]: bar.close.toFixed(decimals),
          })),
        };
      },
    }),
  );
