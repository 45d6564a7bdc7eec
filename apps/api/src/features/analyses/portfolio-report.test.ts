import { Conversation } from '@wontak/contracts/conversations';
import { toSnapshot } from '@wontak/rules/weights';
import { expect, test } from 'vitest';
import { portfolioReport } from './portfolio-report';

const now = new Date('2027-01-07T05:00:00Z');
const krx = { market: 'KRX', currency: 'KRW' };
const samsung = { ...krx, symbol: '005930', name: '삼성전자', sector: '전기·전자' };
const hynix = { ...krx, symbol: '000660', name: 'SK하이닉스', sector: '전기·전자' };
const kodex = { ...krx, symbol: '069500', name: 'KODEX 200' };
const apple = { market: 'US', currency: 'USD', symbol: 'AAPL', name: '애플', sector: '하드웨어' };
const prices = { '005930': 70_000, '000660': 200_000, '069500': 40_000, AAPL: 200 };

function reportOf(holdings, cash = {}, known = prices) {
  const snapshot = toSnapshot(
    {
      holdings,
      cash: { krw: '0', usd: '0', ...cash },
      prices: new Map(Object.entries(known).map(([symbol, price]) => [symbol, { price }])),
      usdKrw: 1400,
    },
    now,
  );
  const rate = { rate: 1400, asOf: now.toISOString() };
  const sheet = Conversation.shape.sheet.parse(
    portfolioReport({ snapshot, rate, funds: new Set([kodex.symbol]), judgments: [] }),
  );
  return {
    ...sheet,
    figures: Object.fromEntries(sheet.facts.map(({ id, value }) => [id, value])),
    findings: Object.fromEntries(sheet.outline.sections.map(({ name, finding }) => [name, finding])),
  };
}

test('two currencies, one stock in two rows, and a stock with no price', () => {
  // ₩3.5M + ₩1M + ₩2.8M ($2,000) + ₩1M in stocks, and ₩1M + ₩0.7M ($500) in cash, make ₩10M.
  const { figures, findings, outline, gaps } = reportOf(
    [
      { ...samsung, quantity: '30', avgCost: '50000', note: '길게' },
      { ...apple, quantity: '10', avgCost: '350000', currency: 'KRW' },
      { ...krx, symbol: '999990', name: '멈춘 회사', sector: '화학', quantity: '100', avgCost: '90000' },
      { ...hynix, quantity: '5', avgCost: '200000' },
      { ...kodex, quantity: '25', avgCost: '32000' },
      { ...samsung, quantity: '20', avgCost: '65000', note: '증권사 계좌' },
    ],
    { krw: '1000000', usd: '500' },
  );
  expect(figures).toEqual({
    'holdingWeight.005930': 35,
    'profitPercent.005930': 25,
    'holdingWeight.AAPL': 28,
    'profitPercent.AAPL': -20,
    'holdingWeight.000660': 10,
    'profitPercent.000660': 0,
    'holdingWeight.069500': 10,
    'profitPercent.069500': 25,
    topThreeWeight: 73,
    // 83² ÷ (35² + 28² + 10² + 10²)
    effectiveHoldings: 3.1,
    'sectorShare.1': 45,
    'sectorShare.2': 28,
    fundWeight: 10,
    cashWeight: 17,
    dollarWeight: 35,
    'assumedDollarMove.up': 10,
    dollarRiseImpact: 3.5,
    'assumedDollarMove.down': -10,
    dollarFallImpact: -3.5,
    usdKrw: 1400,
  });
  expect(outline).toMatchObject({
    totalKrw: 10_000_000,
    dollarsKrw: 3_500_000,
    stockCount: 4,
    unpriced: { first: { name: '멈춘 회사' }, stockCount: 1 },
    notes: [{ stock: { symbol: '005930' }, text: '길게 / 증권사 계좌' }],
  });
  expect(gaps).toEqual(['weights']);
  expect(findings).toEqual({
    concentration: 'fewStocksHeavy',
    sectors: 'oneSectorHeavy',
    currency: 'bothCurrencies',
    cash: 'someCash',
    factors: null,
  });
});

test('one fund is no heavy stock, and has no sectors and no what-if', () => {
  const { figures, findings } = reportOf([{ ...kodex, quantity: '10', avgCost: '40000' }]);
  expect(findings).toEqual({
    concentration: 'fundLed',
    currency: 'mostlyWon',
    cash: 'noCash',
    factors: null,
  });
  expect(figures).toMatchObject({ fundWeight: 100, effectiveHoldings: 1, dollarWeight: 0 });
  expect(figures).not.toHaveProperty('dollarFallImpact');
});

test('of a thousand equal holdings, five are named and the rest are summed', () => {
  const holdings = Array.from({ length: 1000 }, (_, index) => ({
    ...samsung,
    symbol: `S${index}`,
    sector: `업종 ${index % 20}`,
    quantity: '1',
    avgCost: '100',
  }));
  const known = Object.fromEntries(holdings.map(({ symbol }) => [symbol, 100]));
  const { figures, findings, outline } = reportOf(holdings, {}, known);
  expect(figures).toMatchObject({ effectiveHoldings: 1000, topThreeWeight: 0.3, 'sectorShare.5': 5 });
  expect(outline).toMatchObject({ stockCount: 1000, rest: { holdings: 99.5, sectors: 75 } });
  expect(findings).toMatchObject({ concentration: 'spreadOut', sectors: 'sectorsMixed' });
});
