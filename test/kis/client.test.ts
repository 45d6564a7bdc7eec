import { createKisClient } from '@wontak/api/integrations/kis/client/kis-client';
import { describe, expect, test } from 'vitest';
import { OPERATOR_KEY } from '../../dev/kis/tokens';
import { kisRigForFile } from '../support/kis-rig';

const rig = await kisRigForFile();
const SAMSUNG = { FID_COND_MRKT_DIV_CODE: 'J', FID_INPUT_ISCD: '005930' };
const QUOTED = { output: { stck_prpr: '74300' } };
const TWO_PAGES = {
  RGHT_TYPE_CD: '03',
  INQR_DVSN_CD: '02',
  INQR_STRT_DT: '20250101',
  INQR_END_DT: '20261231',
  PDNO: 'O',
  PRDT_TYPE_CD: '',
  CTX_AREA_NK50: '',
  CTX_AREA_FK50: '',
};

function client({ token, ...options } = {}) {
  const tokenStore = { update: async (choose) => (token = await choose(token)) };
  return createKisClient({
    baseUrl: rig.url,
    clock: rig.clock,
    credentials: OPERATOR_KEY,
    tokenStore,
    pace: async () => {},
    ...options,
  });
}
const quote = (kis = client()) => kis.get('krxQuote', SAMSUNG);

describe('passing faults', () => {
  test.each(['EGW00201', 'EGW00215'])('%s is retried, in a new slot', async (code) => {
    let slots = 0;
    rig.kis.fail('*', { code, times: 1 });
    expect(await quote(client({ pace: async () => slots++ }))).toMatchObject(QUOTED);
    expect(slots).toBe(2);
  });

  test('retries are bounded', async () => {
    rig.kis.fail('*');
    await expect(quote()).rejects.toMatchObject({ fault: 'passing', code: 'EGW00001' });
    expect(rig.kis.calls).toHaveLength(4);
  });

  test('a stalled call times out', async () => {
    rig.kis.stall('token');
    await expect(quote(client({ timeoutMs: 20 }))).rejects.toMatchObject({
      fault: 'passing',
      code: 'NO_REPLY',
    });
  });

  test.each([
    ['a page of HTML', () => new Response('<h1>Bad gateway</h1>', { status: 502 })],
    ['a rate limit sent as HTTP 200', () => Response.json({ rt_cd: '1', msg_cd: 'EGW00201', msg1: '' })],
  ])('%s is retried', async (_, firstReply) => {
    const standIn = rig.kis;
    const answerOnce = () => {
      rig.kis = standIn;
      return firstReply();
    };
    rig.kis = { app: { fetch: answerOnce } };
    expect(await quote()).toMatchObject(QUOTED);
  });
});

describe('lasting faults', () => {
  test.each([
    ['EGW00304', 'credentials'],
    ['OPSQ2000', 'account'],
    ['EGW02007', 'environment'],
    ['OPSQ0002', 'request'],
  ])('%s is a fault of the %s, and is not retried', async (code, fault) => {
    rig.kis.fail('*', { code });
    await expect(quote()).rejects.toMatchObject({ fault, code });
    expect(rig.kis.calls).toHaveLength(1);
  });

  test('a missing parameter is named', async () => {
    await expect(client().get('krxQuote', { FID_COND_MRKT_DIV_CODE: 'J' })).rejects.toThrow(
      '[FID_INPUT_ISCD]',
    );
  });

  test.each(['appKey', 'appSecret'])('a wrong %s gets no token', async (part) => {
    const credentials = { ...OPERATOR_KEY, [part]: 'mistyped' };
    await expect(quote(client({ credentials }))).rejects.toMatchObject({ fault: 'credentials' });
    expect(rig.kis.calls).toEqual([]);
  });
});

describe('tokens', () => {
  test('one that KIS has revoked is replaced once for all waiting calls', async () => {
    const kis = client({ token: { value: 'revoked', expiresAt: new Date('2030-01-01') } });
    expect(await Promise.all([quote(kis), quote(kis), quote(kis)])).toMatchObject([QUOTED, QUOTED, QUOTED]);
    expect(rig.kis.tokenIssues).toHaveLength(1);
  });

  test('a second refusal is final', async () => {
    const kis = client();
    await quote(kis);
    rig.clock.advanceDays(0.5);
    rig.kis.fail('*', { code: 'EGW00123' });
    await expect(quote(kis)).rejects.toMatchObject({ fault: 'token' });
    expect(rig.kis.tokenIssues).toHaveLength(2);
  });

  test('when it is too soon for a new one, only that call fails', async () => {
    const kis = client();
    rig.kis.fail('*', { code: 'EGW00121', times: 1 });
    await expect(quote(kis)).rejects.toMatchObject({ fault: 'busy', code: 'EGW00133' });
    expect(await quote(kis)).toMatchObject(QUOTED);
  });
});

describe('pages', () => {
  test('are read again from the first when the rows change', async () => {
    rig.kis.fail('*', { code: 'SYDB0050', after: 1, times: 1 });
    const pages = await client().getPages('usDividendAmounts', TWO_PAGES);
    expect(pages.map((page) => page.output.length)).toEqual([20, 4]);
    expect(rig.kis.calls.map(({ query }) => query.CTX_AREA_NK50.trim())).toEqual(['', '20', '', '20']);
  });

  test('are never given in part', async () => {
    rig.kis.fail('*', { code: 'OPSQ0002', after: 1 });
    await expect(client().getPages('usDividendAmounts', TWO_PAGES)).rejects.toThrow('OPSQ0002');
  });
});
