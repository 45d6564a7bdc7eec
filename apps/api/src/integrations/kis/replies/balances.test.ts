import { expect, test } from 'vitest';
import { BrokerError } from '../../broker/broker';
import { toKrxBalance, toUsBalance } from './balances';

test("each of KIS's ways to say that nothing is held reads as no lots", () => {
  for (const page of [
    { rt_cd: '7', msg_cd: 'KIOK0560' },
    { output1: [], output2: [] },
    { output1: [{ pdno: '', hldg_qty: '', ccld_qty_smtl1: '' }] },
  ])
    for (const read of [toKrxBalance, toUsBalance]) expect(read([page])).toEqual({ lots: [], cash: '0' });
});

test('padded figures are read, and a missing list or quantity is an error', () => {
  const row = { pdno: '005930', prdt_name: '삼성전자', hldg_qty: ' 7', pchs_avg_pric: '+68200.0000' };
  expect(toKrxBalance([{ output1: [row], output2: [{ prvs_rcdl_excc_amt: '-000001600' }] }])).toMatchObject({
    lots: [{ quantity: '7', avgCost: '68200.0000' }],
    cash: '-1600',
  });
  for (const page of [{ rt_cd: '0' }, { output1: [{ ...row, hldg_qty: '' }] }])
    expect(() => toKrxBalance([page])).toThrow(BrokerError);
});
