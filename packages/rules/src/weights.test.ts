import { PortfolioSnapshot } from '@wontak/contracts/portfolio-snapshot';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { mergeLots, sumDecimals } from './money';
import { lotAfterSplit } from './splits';
import { toSnapshot, valuePortfolio } from './weights';

const now = new Date('2027-01-07T05:00:00Z');
const lotIn =
  (market, currency) =>
  (symbol, quantity, avgCost, rest = {}) => ({
    symbol,
    name: symbol,
    market,
    currency,
    quantity,
    avgCost,
    ...rest,
  });
const krx = lotIn('KRX', 'KRW');
const us = lotIn('US', 'USD');
const account = (holdings, prices, { krw = '0', usd = '0', usdKrw = 1400 } = {}) => ({
  holdings,
  cash: { krw, usd },
  prices: new Map(Object.entries(prices).map(([symbol, price]) => [symbol, { price }])),
  usdKrw,
});

describe('valuing a portfolio', () => {
  it('Minji holds ten $100 shares beside a million won: 58.3%', () => {
    const { rows, totalKrw } = valuePortfolio(
      account([us('KO', '10', '100')], { KO: 100 }, { krw: '1000000' }),
    );
    expect(totalKrw).toBe(2_400_000);
    expect(rows[0]).toMatchObject({
      value: 1000,
      valueKrw: 1_400_000,
      weight: expect.closeTo(58.333),
      profit: 0,
      profitPercent: 0,
    });
  });

  it('Junho has stocks and cash in both currencies', () => {
    const holdings = [krx('005930', '50', '80000'), us('AAPL', '10', '200')];
    expect(
      valuePortfolio(account(holdings, { '005930': 70_000, AAPL: 250 }, { krw: '1600000', usd: '1000' })),
    ).toMatchObject({
      rows: [
        { profit: -500_000, profitPercent: -12.5 },
        { profit: 500, profitKrw: 700_000, profitPercent: 25 },
      ],
      totalKrw: 10_000_000,
      profitKrw: 200_000,
      profitPercent: expect.closeTo(2.941),
      split: { KRX: { weight: 35 }, US: { weight: 35 }, cash: { valueKrw: 3_000_000, weight: 30 } },
      unpricedRows: 0,
    });
  });

  it("Seoyeon paid in won for a US stock, so her P/L includes the dollar's rise", () => {
    const { rows } = valuePortfolio(account([us('KO', '10', '125000', { currency: 'KRW' })], { KO: 100 }));
    expect(rows[0]).toMatchObject({ value: 1000, profit: 150_000, profitKrw: 150_000, profitPercent: 12 });
  });

  it('Doyun buys fractions, and no cent is lost to binary arithmetic', () => {
    const { rows } = valuePortfolio(
      account([us('O', '0.6242', '48.05'), us('T', '0.5', '2')], { O: 48.05, T: 2.01 }),
    );
    expect(rows.map(({ value }) => value)).toEqual([29.99, 1.01]);
  });

  it('Haeun has $1,000 of stock and no exchange rate: nothing is counted one to one', () => {
    const holdings = [us('KO', '10', '80'), krx('005930', '1', '70000')];
    expect(valuePortfolio(account(holdings, { KO: 100, '005930': 70_000 }, { usdKrw: null }))).toMatchObject({
      rows: [
        { value: 1000, valueKrw: null, weight: null, profit: 200, profitPercent: 25 },
        { valueKrw: 70_000, weight: null },
      ],
      totalKrw: null,
      profitKrw: null,
    });
  });

  it('Taeho holds only won, and needs no exchange rate', () => {
    expect(
      valuePortfolio(account([krx('005930', '1', '1')], { '005930': 70_000 }, { usdKrw: null })).rows[0]
        .weight,
    ).toBe(100);
  });

  it("One of Jiwoo's stocks has no price: the totals cover the rest and say so", () => {
    const holdings = [krx('005930', '10', '50000'), krx('999990', '100', '3000')];
    expect(valuePortfolio(account(holdings, { '005930': 60_000 }, { krw: '400000' }))).toMatchObject({
      rows: [{ weight: 60 }, { price: null, value: null, weight: null, profit: null }],
      totalKrw: 1_000_000,
      profitPercent: 20,
      unpricedRows: 1,
    });
  });

  it("None of Yuna's prices has arrived: her cash is not shown as all she has", () => {
    const valuation = valuePortfolio(account([krx('005930', '10', '50000')], {}, { krw: '400000' }));
    expect(valuation).toMatchObject({
      totalKrw: null,
      split: { cash: { valueKrw: 400_000, weight: null } },
      unpricedRows: 1,
    });
  });

  it('adds up for anyone: the rows and the cash make the total, and the weights make 100', () => {
    const lots = fc.array(
      fc.tuple(fc.constantFrom(krx, us), fc.integer({ min: 1, max: 1e9 }), fc.integer({ min: 1, max: 1e7 })),
      { maxLength: 30 },
    );
    fc.assert(
      fc.property(lots, (drawn) => {
        const holdings = drawn.map(([lot, millionths], place) =>
          lot(`S${place}`, (millionths / 1e6).toFixed(6), '10'),
        );
        const prices = Object.fromEntries(drawn.map(([, , cents], place) => [`S${place}`, cents / 100]));
        const { rows, totalKrw, split } = valuePortfolio(
          account(holdings, prices, { krw: '1234', usd: '5.67', usdKrw: 1387.45 }),
        );
        const sumOf = (figure) => [...rows, split.cash].reduce((sum, part) => sum + part[figure], 0);
        expect(sumOf('valueKrw')).toBe(totalKrw);
        expect(sumOf('weight')).toBeCloseTo(100, 8);
      }),
      { seed: 11 },
    );
  });
});

describe('the snapshot for a conversation', () => {
  it('Sumin holds one stock at two brokers, one showing won: it is one position', () => {
    const holdings = [
      krx('005930', '1', '30000'),
      us('AAPL', '0.1', '200', { note: '장기 보유' }),
      us('AAPL', '0.2', '350000', { currency: 'KRW', note: '' }),
    ];
    const snapshot = PortfolioSnapshot.parse(
      toSnapshot(account(holdings, { '005930': 35_000, AAPL: 250 }), now),
    );
    expect(snapshot.positions).toMatchObject([
      // ₩105,000 for ₩28,000 and ₩70,000.
      {
        symbol: 'AAPL',
        quantity: '0.3',
        weight: 75,
        profitPercent: expect.closeTo(7.143),
        notes: ['장기 보유'],
      },
      { symbol: '005930', weight: 25, notes: [] },
    ]);
  });

  it('A newcomer has no positions and no cash share', () => {
    expect(
      PortfolioSnapshot.parse(
        toSnapshot({ holdings: [], cash: { krw: '0', usd: '0' }, prices: new Map(), usdKrw: null }, now),
      ),
    ).toMatchObject({
      totalKrw: 0,
      cash: { weight: null },
      positions: [],
    });
  });
});

describe('lots', () => {
  it('Eunho buys more, and the lots merge at the weighted average', () => {
    expect(mergeLots({ quantity: '10', avgCost: '68200' }, { quantity: '5', avgCost: '74300' })).toEqual({
      quantity: '15',
      avgCost: '70233.333333',
    });
  });

  it("Chaewon's one share at $631.60 splits into ten", () => {
    const held = { quantity: '1', avgCost: '631.60', market: 'US', currency: 'USD', source: 'manual' };
    expect(lotAfterSplit(held, 10)).toEqual({
      quantity: '10',
      avgCost: '63.16',
    });
  });

  it('never writes an exponent', () => {
    expect(sumDecimals(['0.00000005', '0.00000005'])).toBe('0.0000001');
  });
});
