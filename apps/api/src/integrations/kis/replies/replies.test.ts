import { expect, test } from 'vitest';
import { numberOf } from '../values';
import { readUsDividends } from './dividends';
import { readKrxCandles, readLatestLevel } from './series';
import { readStatements } from './statements';

test('numbers are read in every form that KIS pads them, and a blank is not zero', () => {
  const sent = ['-1600', '+5.61', ' 0.00', '000000000600', '', '  ', 'N/A', undefined];
  expect(sent.map(numberOf)).toEqual([-1600, 5.61, 0, 600, null, null, null, null]);
});

test('a day without a trade takes its close as its range, and blank rows are dropped', () => {
  const idle = {
    stck_bsop_date: '20270107',
    stck_clpr: '500',
    stck_hgpr: '0',
    stck_lwpr: '0',
    acml_vol: '0',
  };
  expect(readKrxCandles({ output2: [idle, {}] })).toEqual([
    { date: '2027-01-07', high: 500, low: 500, close: 500, volume: 0 },
  ]);
});

test('a successful zero is no exchange rate', () => {
  expect(readLatestLevel('ovrs', { output1: { ovrs_nmix_prpr: '0.00' } })).toBeNull();
});

test('statements follow a fiscal year that ends in March, and skip a quarter that cannot be told apart', () => {
  const income = (revenues) => ({
    output: Object.entries(revenues).map(([month, revenue]) => ({ stac_yymm: month, sale_account: revenue })),
  });
  const quarterly = income({ 202509: '0.00', 202512: '30', 202603: '42', 202606: '11', 202609: '25' });
  const { quarters, years } = readStatements(
    { quarterly, yearly: income({ 202603: '42', 202609: '25' }), ratios: {} },
    3,
  );
  expect(quarters).toMatchObject([
    { end: '2026-03-31', revenue: 12e8, operatingProfit: null },
    { end: '2026-06-30', revenue: 11e8 },
    { end: '2026-09-30', revenue: 14e8 },
  ]);
  expect(years).toMatchObject([{ end: '2026-03-31', revenue: 42e8 }]);
});

test("a US dividend survives a missing half, and another country's ticker is ignored", () => {
  const actions = [
    { ca_title: '현금배당', record_dt: '20270301', div_lock_dt: '20270301', pay_dt: '' },
    { ca_title: '주식분할', record_dt: '20270401' },
  ];
  const amounts = [
    { pdno: 'ZZ', prdt_type_cd: '513', acpl_bass_dt: '20261201', alct_frcr_unpr: '0.26000' },
    { pdno: 'ZZ', prdt_type_cd: '512', acpl_bass_dt: '20261200', alct_frcr_unpr: '0.26' },
    { pdno: 'ZZ', prdt_type_cd: '507', acpl_bass_dt: '20270301', alct_frcr_unpr: '900' },
  ];
  expect(readUsDividends('ZZ', { output1: actions }, [{ output: amounts }])).toEqual([
    { recordDate: '2027-03-01', exDate: '2027-03-01', payDate: null, amount: null },
    { recordDate: '2026-12-01', exDate: null, payDate: null, amount: '0.26' },
  ]);
});
