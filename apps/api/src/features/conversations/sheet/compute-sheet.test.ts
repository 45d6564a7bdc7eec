import { FactSheet, Metric } from '@wontak/contracts/facts';
import { factLabel, findFact } from '@wontak/rules/facts';
import { toSnapshot } from '@wontak/rules/weights';
import { portfolioMetrics } from '@wontak/rules/metrics/portfolio';
import { describe, expect, it } from 'vitest';
import {
  candlesOf,
  sampleEvidence,
  sampleNow,
  sampleStock,
  statementsOf,
} from '../../../../../../test/support/sample-evidence';
import { samplePortfolios } from '../../../../../../test/support/sample-portfolios';
import { sampleSheets } from '../../../../../../test/support/sample-sheets';
import { computeSheet } from './compute-sheet';

const usual = sampleEvidence();
const usStock = sampleStock('KO', '코카콜라', { market: 'US', exchange: 'NYSE', currency: 'USD' });
const sheetOf = (changes, occasion = {}) =>
  computeSheet(
    { ...usual, ...changes, quote: { ...usual.quote, ...changes.quote } },
    { now: sampleNow, portfolio: samplePortfolios.empty, ...occasion },
  );
const valuesOf = (sheet) => Object.fromEntries(sheet.facts.map(({ id, value }) => [id, value]));
const present = (sheet, ...ids) => ids.filter((id) => findFact(sheet, id));

describe('every sheet', () => {
  it.each(Object.entries(sampleSheets))('%s is small, unambiguous and survives storage', (_, sheet) => {
    expect(FactSheet.parse(JSON.parse(JSON.stringify(sheet)))).toEqual(sheet);
    expect(sheet.facts.length).toBeLessThanOrEqual(75);
    expect(sheet.closes.length).toBeLessThanOrEqual(135);
    for (const name of [
      (fact) => fact.id,
      (fact) => factLabel(fact, 'ko'),
      (fact) => factLabel(fact, 'en'),
    ]) {
      expect(new Set(sheet.facts.map(name)).size).toBe(sheet.facts.length);
    }
  });

  it('has a use for each metric', () => {
    const used = Object.values(sampleSheets).flatMap(({ facts }) => facts.map(({ metric }) => metric));
    expect(new Set(used)).toEqual(new Set(Metric.options.filter((metric) => !(metric in portfolioMetrics))));
  });

  it('stands on a price alone, and lists all that is missing', () => {
    const sheet = computeSheet(
      { stock: usual.stock, quote: usual.quote },
      { now: sampleNow, portfolio: samplePortfolios.empty },
    );
    expect(Object.keys(valuesOf(sheet))).toEqual(['price', 'dayChange']);
    expect(sheet.gaps).toEqual([
      'priceHistory',
      'index',
      'flows',
      'statements',
      'valuation',
      'peers',
      'dividends',
      'news',
    ]);
  });

  it('keeps five distinct headlines of the past month', () => {
    const headline = (title, publishedAt = '2027-01-06T00:00:00Z') => ({
      title,
      outlet: '샘플경제',
      publishedAt,
    });
    const titlesOf = (headlines) =>
      sheetOf({ headlines })
        .headlines.map(({ title }) => title)
        .join('');
    expect(titlesOf([...'aabcdef'].map((title) => headline(title)))).toBe('abcde');
    expect(titlesOf([headline('a'), headline('b', '2026-11-01T00:00:00Z')])).toBe('a');
  });
});

describe('the trend', () => {
  const climb = candlesOf(
    Array.from({ length: 280 }, (_, day) => 7210 + 10 * day),
    '2027-01-06',
  );
  const morning = { price: 11_000, session: 'regular', asOf: '2027-01-07T01:00:00.000Z' };

  it('takes indicators from completed sessions, and gaps and returns from the live price', () => {
    const sheet = sheetOf({ candles: climb, quote: morning });
    expect(valuesOf(sheet)).toMatchObject({
      sma20: 9905,
      sma20Gap: 11.1,
      sma120: 9405,
      return1w: 10.4,
      volumeRatio: 1,
      high52w: 11_000,
      high52wGap: 0,
      low52w: 7400,
    });
    expect(findFact(sheet, 'volumeRatio').period).toEqual({ kind: 'close', end: '2027-01-06' });
    expect(findFact(sheet, 'foreignFlow').period).toEqual({ kind: 'close', end: '2027-01-06' });
  });

  it('keeps no outdated index level for the follow-up to measure from', () => {
    expect(sheetOf({}).index).toMatchObject({ level: usual.index.level });
    expect(sheetOf({ index: { ...usual.index, stale: true } }).index).toBeNull();
  });

  it("counts returns from New York's date when its evening session runs past midnight UTC", () => {
    const weekReturnAt = (asOf) =>
      valuesOf(sheetOf({ stock: usStock, candles: climb, quote: { market: 'US', asOf } })).return1w;
    expect(weekReturnAt('2027-01-06T00:30:00Z')).toBe(weekReturnAt('2027-01-05T23:30:00Z'));
  });

  it('compares with the index on the same dates, even when the index lags a day', () => {
    const index = { level: 10_000, previousClose: null, closes: climb.slice(0, -1) };
    expect(valuesOf(sheetOf({ candles: climb, quote: morning, index }))).toMatchObject({
      excessReturn3m: 0,
      excessReturn1y: 0,
      beta: 1,
    });
  });
});

describe('kinds of stock', () => {
  it('misses nothing that an ETF, a preferred share or a US stock never has', () => {
    const { etf, preferred, us } = sampleSheets;
    expect([...etf.gaps, ...preferred.gaps, ...us.gaps]).toEqual([]);
    expect(present(etf, 'per', 'revenue', 'peerPer', 'dividendYield')).toEqual(['dividendYield']);
    expect(present(preferred, 'revenue', 'peerPer')).toEqual(['revenue']);
    expect(present(us, 'foreignFlow', 'usdKrw')).toEqual(['usdKrw']);
    expect(findFact(us, 'revenue').source).toBe('filings');
  });

  it('gives a new listing only the figures that its history can bear', () => {
    const { newListing } = sampleSheets;
    expect(newListing.gaps).toEqual(['shortHistory']);
    expect(present(newListing, 'return1w', 'return1m', 'sma20', 'rsi14', 'volatility')).toEqual(['return1w']);
  });

  it('reads no momentum into a halt, and dates the averages by the last trade', () => {
    const { halted } = sampleSheets;
    expect(present(halted, 'rsi14', 'macd', 'volumeRatio', 'dayChange', 'return1m', 'foreignFlow')).toEqual(
      [],
    );
    expect(findFact(halted, 'sma20').period).toEqual({ kind: 'close', end: '2026-11-26' });
  });

  it("gives a loss-maker no PER, and last year's loss in place of a growth rate", () => {
    const ids = ['per', 'operatingProfitGrowth', 'operatingProfit.yearAgo', 'eps', 'pbr'];
    expect(present(sampleSheets.lossMaker, ...ids)).toEqual(['operatingProfit.yearAgo', 'eps', 'pbr']);
  });

  it("drops last fiscal year's PER once four quarters add up to a loss", () => {
    expect(present(sheetOf({ statements: statementsOf({ margins: [4, -12] }) }), 'per', 'eps')).toEqual([]);
  });

  it('shows no ratio over negative equity', () => {
    expect(
      present(sheetOf({ statements: statementsOf({ roe: 80, debtRatio: -450 }) }), 'roe', 'debtRatio'),
    ).toEqual([]);
  });

  it('says so when newer results should have come', () => {
    const statements = { ...usual.statements, quarters: usual.statements.quarters.slice(0, -1) };
    expect(sheetOf({ statements }).gaps).toEqual(['statements']);
  });
});

describe('valuation', () => {
  it('follows the live price, and leaves loss-making peers out of the median', () => {
    const peers = [25, -8, 15].map((per) => ({ per, pbr: null }));
    expect(valuesOf(sheetOf({ quote: { price: 81_730 }, peers }))).toMatchObject({ per: 16.5, peerPer: 20 });
  });

  it('makes no norm of two peers that are far apart', () => {
    expect(sheetOf({ peers: [7, 240].map((per) => ({ per, pbr: null })) }).gaps).toEqual(['peers']);
  });

  it.each([
    [
      'four quarters, though five fall within a year',
      usStock,
      {
        '2025-12-12': '1',
        '2026-03-13': '1',
        '2026-06-12': '1',
        '2026-09-11': '1',
        '2026-12-04': '1',
        '2027-03-05': '1',
      },
      4,
    ],
    [
      "last year's amount while this year's is undeclared",
      usual.stock,
      { '2025-12-29': '3', '2026-06-29': '1', '2026-12-29': null },
      4,
    ],
    [
      'nothing across a US split',
      usStock,
      { '2026-03-13': '2', '2026-06-12': '2', '2026-09-11': '0.2', '2026-12-04': '0.2' },
      undefined,
    ],
    ['nothing across a Korean split', usual.stock, { '2026-03-30': '25' }, undefined],
  ])('takes the dividend yield from %s', (_, stock, paid, expected) => {
    const dividends = Object.entries(paid).map(([exDate, amount]) => ({
      exDate,
      recordDate: exDate,
      payDate: null,
      amount,
    }));
    expect(
      valuesOf(sheetOf({ stock, dividends, quote: { price: 100 }, keyFigures: null })).dividendYield,
    ).toBe(expected);
  });
});

describe("the user's facts", () => {
  it('counts all rows of the stock together', () => {
    expect(valuesOf(sampleSheets.heldHeavily)).toMatchObject({
      weight: 58.3,
      profitPercent: 6.5,
      sectorWeight: 73.3,
      cashWeight: 7.2,
      dollarWeight: 13.2,
      maxDrawdown: -27.4,
      drawdownImpact: -16,
    });
  });

  it('invents nothing for an empty account', () => {
    expect(sheetOf({}).facts.filter(({ source }) => source === 'portfolio')).toEqual([]);
  });

  it('gives no weight while dollars cannot be converted', () => {
    const holdings = [{ ...usual.stock, quantity: '10', avgCost: '50000' }];
    const portfolio = toSnapshot(
      {
        holdings,
        cash: { krw: '0', usd: '900' },
        prices: new Map([['005930', { price: 60_000 }]]),
        usdKrw: null,
      },
      sampleNow,
    );
    const sheet = sheetOf({}, { portfolio });
    expect(present(sheet, 'weight', 'cashWeight', 'profitPercent')).toEqual(['profitPercent']);
    expect(sheet.gaps).toEqual(['weights']);
  });
});

describe('since the last debate', () => {
  const debatedAt = (price, scale) => {
    const candles = usual.candles.slice(0, -20).map((bar) => ({ ...bar, close: bar.close * scale }));
    const asOf = `${candles.at(-1).date}T06:30:00Z`;
    return {
      previous: { ...sampleSheets.repeat.previous, sheet: sheetOf({ candles, quote: { price, asOf } }) },
    };
  };

  it.each([
    ['a plain move', 70_000, 1],
    ['a dividend adjustment', 70_000, 1.01],
    ['a 10-for-1 split', 700_000, 10],
  ])('tells the true change across %s', (_, price, scale) => {
    expect(valuesOf(sheetOf({}, debatedAt(price, scale)))).toMatchObject({
      previousPrice: 70_000,
      changeSincePrevious: 6.1,
    });
  });

  it("does not take a high yielder's payouts for a split, but follows a real one", () => {
    const priceThen = (splits, price, scale) =>
      valuesOf(sheetOf({ splits }, debatedAt(price, scale))).previousPrice;
    expect(priceThen([], 70_000, 1.2)).toBe(70_000);
    expect(priceThen([{ date: usual.candles.at(-5).date, ratio: 10 }], 700_000, 12)).toBe(70_000);
  });

  it('keeps the judgment but gives no move when a split cannot be ruled out', () => {
    const sheet = sheetOf({ candles: undefined }, debatedAt(700_000, 10));
    expect(sheet.previous).toEqual(sampleSheets.repeat.previous);
    expect(present(sheet, 'previousPrice', 'changeSincePrevious')).toEqual([]);
  });
});
