import { setTimeout as sleep } from 'node:timers/promises';
import type { LinkFault } from '@wontak/contracts/brokers';
import type { Core } from '../../core';
import { BrokerError, type Broker, type AccountStatement } from '../broker/broker';
import { toPositions } from '../broker/replies';
import { createKisClient, type KisClient } from './client/kis-client';
import { KisError, type KisFault } from './client/kis-error';
import { toKrxBalance, toUsBalance } from './replies/balances';
import { blank } from './requests/stock-query';

const KRX_BY_STOCK = {
  AFHR_FLPR_YN: 'N',
  INQR_DVSN: '02',
  UNPR_DVSN: '01',
  FUND_STTL_ICLD_YN: 'N',
  FNCG_AMT_AUTO_RDPT_YN: 'N',
  PRCS_DVSN: '00',
  ...blank('OFL_YN', 'CTX_AREA_FK100', 'CTX_AREA_NK100'),
};
const US_IN_DOLLARS_WITH_FRACTIONS = {
  WCRC_FRCR_DVSN_CD: '02',
  NATN_CD: '840',
  TR_MKET_CD: '00',
  INQR_DVSN_CD: '00',
};

const faultByCode: Partial<Record<string, LinkFault>> = {
  EGW00103: 'wrong_key',
  EGW00105: 'wrong_secret',
  EGW00201: 'broker_busy',
  EGW00215: 'broker_busy',
};
const faultByKind: Partial<Record<KisFault, LinkFault>> = {
  credentials: 'wrong_key_or_secret',
  account: 'wrong_account',
  environment: 'paper_key',
  busy: 'broker_busy',
};

function rethrowForUser(error: unknown): never {
  if (!(error instanceof KisError)) throw error;
  throw new BrokerError(
    faultByCode[error.code] ?? faultByKind[error.fault] ?? 'broker_unavailable',
    error.code,
  );
}

/** KIS documents no code for an account without overseas trading, so any lasting refusal is taken as that. */
function unlessNotEnrolled(error: unknown) {
  if (error instanceof KisError && ['account', 'request'].includes(error.fault)) return undefined;
  throw error;
}

async function readStatement(client: KisClient, number: string): Promise<AccountStatement> {
  const account = { CANO: number.slice(0, 8), ACNT_PRDT_CD: number.slice(8) };
  const krx = toKrxBalance(await client.getPages('krxBalance', { ...account, ...KRX_BY_STOCK }));
  const usPages = await client
    .getPages('usBalance', { ...account, ...US_IN_DOLLARS_WITH_FRACTIONS })
    .catch(unlessNotEnrolled);
  const us = toUsBalance(usPages ?? []);
  return {
    positions: toPositions([...krx.lots, ...us.lots]),
    cash: { krw: krx.cash, usd: us.cash },
    domesticOnly: !usPages,
  };
}

export const createKisBroker =
  ({ settings, clock }: Core): Broker =>
  ({ accountNumber: number, ...credentials }, { tokenStore, deadline }) => {
    let nextSlot = Promise.resolve();
    async function pace() {
      await nextSlot;
      if (deadline.aborted) throw new BrokerError('broker_unavailable', 'TOO_SLOW');
      nextSlot = sleep(settings.KIS_PACE_MS);
    }
    const client = createKisClient({ baseUrl: settings.KIS_BASE_URL, credentials, tokenStore, clock, pace });
    return {
      listAccounts: async () =>
        number ? [{ number, handle: number, ending: `${number.slice(4, 8)}-${number.slice(8)}` }] : [],
      readAccount: (handle) => readStatement(client, handle).catch(rethrowForUser),
    };
  };
