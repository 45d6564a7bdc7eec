import type { Customers } from '../../brokers/customers';
import type { SampleLot } from '../../brokers/sample-accounts';
import { refusal } from '../refusals';
import { ANY, defineCall } from './call';

const PAGE_ROWS = 50;
const accountParameters = { CANO: /^\d{8}$/, ACNT_PRDT_CD: /^\d\d$/ };

const unsettledCost = (lots: SampleLot[]) =>
  lots.reduce((sum, [, , quantity, avgCost, state]) => sum + (state ? quantity * avgCost : 0), 0);

export function balanceCalls(customers: Customers) {
  function accountFor(query: Record<keyof typeof accountParameters, string>, appKey: string) {
    const account = customers.accountOf(appKey);
    if (account?.number !== query.CANO + query.ACNT_PRDT_CD) throw refusal('OPSQ2000');
    return account;
  }

  return [
    defineCall({
      trId: 'TTTC8434R',
      path: '/uapi/domestic-stock/v1/trading/inquire-balance',
      parameters: {
        ...accountParameters,
        AFHR_FLPR_YN: /^N$/,
        OFL_YN: /^$/,
        INQR_DVSN: /^02$/,
        UNPR_DVSN: /^01$/,
        FUND_STTL_ICLD_YN: /^N$/,
        FNCG_AMT_AUTO_RDPT_YN: /^N$/,
        PRCS_DVSN: /^00$/,
        CTX_AREA_FK100: ANY,
        CTX_AREA_NK100: ANY,
      },
      answer(query, appKey) {
        const { krx, krw = 0 } = accountFor(query, appKey);
        const start = Number(query.CTX_AREA_NK100);
        const end = start + PAGE_ROWS;
        return {
          ctx_area_fk100: `${query.CANO}^${query.ACNT_PRDT_CD}^`.padEnd(100),
          ctx_area_nk100: String(end < krx.length ? end : '').padEnd(100),
          output1: krx.slice(start, end).map(([pdno, prdt_name, quantity, avgCost]) => ({
            pdno,
            prdt_name,
            hldg_qty: String(quantity),
            pchs_avg_pric: avgCost.toFixed(4),
            pchs_amt: (quantity * avgCost).toFixed(),
            prpr: '0',
          })),
          output2: [{ dnca_tot_amt: (krw + unsettledCost(krx)).toFixed(), prvs_rcdl_excc_amt: String(krw) }],
        };
      },
    }),
    defineCall({
      trId: 'CTRP6504R',
      path: '/uapi/overseas-stock/v1/trading/inquire-present-balance',
      parameters: {
        ...accountParameters,
        WCRC_FRCR_DVSN_CD: /^02$/,
        NATN_CD: /^840$/,
        TR_MKET_CD: /^00$/,
        INQR_DVSN_CD: /^00$/,
      },
      answer(query, appKey) {
        const { us, usd = 0 } = accountFor(query, appKey);
        // A guess: KIS does not document its reply to an account that is not enrolled.
        if (!us) throw refusal('OPSQ2000');
        return {
          output1: us.map(([pdno, prdt_name, quantity, avgCost, state]) => ({
            pdno,
            prdt_name,
            ccld_qty_smtl1: quantity.toFixed(8),
            cblc_qty13: (state ? 0 : quantity).toFixed(8),
            avg_unpr3: avgCost.toFixed(8),
            buy_crcy_cd: 'USD',
          })),
          output2: [
            {
              crcy_cd: 'USD',
              frcr_dncl_amt_2: (usd + unsettledCost(us)).toFixed(6),
              frcr_buy_amt_smtl: unsettledCost(us).toFixed(6),
              frcr_sll_amt_smtl: '0.000000',
            },
          ],
          output3: {},
        };
      },
    }),
  ];
}
