import { describe, expect, it } from 'vitest';
import { yearlyGrowth } from './earnings';
import { factLabel, factPeriod, formatFact } from './facts';

describe('facts in words', () => {
  it.each([
    ['sma60', 70_100, 'KRW', '70,100원', '₩70,100'],
    ['price', 1_742_000, 'KRW', '1,742,000원', '₩1,742,000'],
    ['operatingMargin', 14.1, 'percent', '14.1%', '14.1%'],
    ['dayChange', 1.23, 'percent', '+1.23%', '+1.23%'],
    ['excessReturn3m', -2, 'percentPoint', '−2.0%p', '−2.0%p'],
    ['per', 15, 'multiple', '15.0배', '15.0x'],
    ['rsi14', 58.4, 'number', '58.4', '58.4'],
    ['macd', -1270, 'number', '−1,270', '−1,270'],
    ['revenue', 79.1e12, 'KRW', '79.1조 원', '₩79.1T'],
    ['foreignFlow', 325e9, 'KRW', '+3,250억 원', '+₩325B'],
  ])('prints %s of %d', (metric, value, unit, ...printed) => {
    expect(['ko', 'en'].map((language) => formatFact({ metric, value, unit }, language))).toEqual(printed);
  });

  it.each([
    ['close', '2027-01-07', '1월 7일 종가', 'Jan 7 close'],
    ['quarter', '2026-09-26', '2026년 3분기', 'Q3 2026'],
    ['quarter', '2027-01-02', '2026년 4분기', 'Q4 2026'],
    ['quarter', '2026-10-25', '2026년 10월 마감 분기', 'Quarter to Oct 2026'],
    ['year', '2025-12-31', '2025년 연간', 'Full year 2025'],
    ['year', '2026-01-31', '2026년 1월 결산 연간', 'Year to Jan 2026'],
  ])('names the %s that ends on %s', (kind, end, ...named) => {
    expect(['ko', 'en'].map((language) => factPeriod({ period: { kind, end } }, language))).toEqual(named);
  });

  it("names another holding in the reader's language", () => {
    const fact = {
      metric: 'holdingWeight',
      period: { kind: 'instant' },
      subject: '애플',
      englishSubject: 'Apple',
    };
    expect(factLabel(fact, 'ko')).toBe('보유 비중 (애플)');
    expect(factLabel(fact, 'en')).toBe('Weight of a holding (Apple)');
  });
});

describe('yearly growth', () => {
  const newest = { end: '2026-09-26', operatingProfit: 150 };
  const growthFrom = (end, operatingProfit) =>
    yearlyGrowth([{ end, operatingProfit }, newest], newest, 'operatingProfit');

  it('needs a profit in the period that ended a year before', () => {
    expect(growthFrom('2025-09-27', 100)).toBe(50);
    expect(growthFrom('2025-06-28', 100)).toBeNull();
    expect(growthFrom('2025-09-27', -100)).toBeNull();
  });
});
