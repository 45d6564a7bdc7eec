import { expect, test } from 'vitest';
import { toStatements } from './statements';

const quarterly = (start, end, val, filed) => ({ start, end, val, filed, form: '10-Q' });
const annual = (start, end, val, filed) => ({ start, end, val, filed, form: '10-K' });
const balance = (end, val) => ({ end, val, filed: '2026-05-01', form: '10-Q' });

const read = (concepts) =>
  toStatements({
    cik: 1,
    facts: {
      'us-gaap': Object.fromEntries(
        Object.entries(concepts).map(([name, USD]) => [name, { units: { USD } }]),
      ),
    },
  });
const revenues = (periods) => periods.map((period) => period.revenue);

const firstThree = [
  quarterly('2025-01-01', '2025-03-31', 10, '2025-05-01'),
  quarterly('2025-04-01', '2025-06-30', 20, '2025-08-01'),
  quarterly('2025-07-01', '2025-09-30', 30, '2025-11-01'),
];
const yearToDate = [
  quarterly('2025-01-01', '2025-06-30', 30, '2025-08-01'),
  quarterly('2025-01-01', '2025-09-30', 60, '2025-11-01'),
];
const year = annual('2025-01-01', '2025-12-31', 100, '2026-02-15');
const fullYear = [...firstThree, ...yearToDate, year];

test.each([
  ['quarters and years to date', fullYear],
  ['quarters alone', [...firstThree, year]],
  ['years to date alone', [firstThree[0], ...yearToDate, year]],
])('gives four single quarters from %s', (_, Revenues) => {
  const { quarters, years } = read({ Revenues });
  expect(revenues(quarters)).toEqual([10, 20, 30, 40]);
  expect(years).toEqual([{ end: '2025-12-31', revenue: 100, operatingProfit: null, netIncome: null }]);
});

test('a later filing wins, even under another revenue concept', () => {
  const { quarters } = read({
    Revenues: fullYear,
    RevenueFromContractWithCustomerExcludingAssessedTax: [
      quarterly('2025-04-01', '2025-06-30', 5, '2025-08-01'),
      quarterly('2025-01-01', '2025-03-31', 11, '2026-05-01'),
      quarterly('2026-01-01', '2026-03-31', 50, '2026-05-01'),
    ],
  });
  expect(revenues(quarters)).toEqual([11, 20, 30, 40, 50]);
});

test('an amended year changes its fourth quarter, but a year recast after a later spin-off does not', () => {
  const amended = read({
    Revenues: [...fullYear, { ...year, val: 98, form: '10-K/A', filed: '2026-04-01' }],
  });
  expect(revenues(amended.quarters)).toEqual([10, 20, 30, 38]);
  const recast = read({ Revenues: [...fullYear, { ...year, val: 55, filed: '2028-02-15' }] });
  expect(revenues(recast.years)).toEqual([55]);
  expect(revenues(recast.quarters)).toEqual([10, 20, 30, 40]);
});

test('trailing twelve months and proxy statements are not fiscal years', () => {
  const trailing = quarterly('2024-07-01', '2025-06-30', 77, '2025-08-01');
  const proxy = { ...year, val: 100_000, form: 'DEF 14A', filed: '2026-04-01' };
  expect(read({ NetIncomeLoss: [...fullYear, trailing, proxy] }).years).toMatchObject([{ netIncome: 100 }]);
});

test('ROE is four quarters over average equity, and liabilities may come from the balance', () => {
  const { ratios } = read({
    NetIncomeLoss: [...fullYear, quarterly('2026-01-01', '2026-03-31', 60, '2026-05-01')],
    StockholdersEquity: [balance('2025-03-31', 400), balance('2026-03-31', 600)],
    LiabilitiesAndStockholdersEquity: [balance('2026-03-31', 1500)],
  });
  expect(ratios).toEqual({ end: '2026-03-31', roe: 30, debtRatio: 150 });
});

test('negative equity gives no ratios, and no income statement gives nothing', () => {
  const { ratios } = read({
    NetIncomeLoss: fullYear,
    StockholdersEquity: [balance('2025-12-31', -50)],
    Liabilities: [balance('2025-12-31', 900)],
  });
  expect(ratios).toEqual({ end: '2025-12-31', roe: null, debtRatio: null });
  expect(read({})).toBeNull();
});
