import { createGate } from '@wontak/api/features/conversations/gate/gate';
import type { Language } from '@wontak/contracts/common';
import type { Fact, StockSheet } from '@wontak/contracts/facts';

// The corpus quotes these values, so they are fixed here and not computed.
const asOf = '2027-01-07T06:30:00.000Z';
const periods = {
  previous: { kind: 'quarter', end: '2026-06-30' },
  yearAgo: { kind: 'quarter', end: '2025-09-30' },
  year: { kind: 'year', end: '2025-12-31' },
};

const facts = (byUnit: Record<string, Record<string, number>>, subjects: Record<string, string>) =>
  Object.entries(byUnit).flatMap(([unit, values]) =>
    Object.entries(values).map(([id, value]) => {
      const [metric, variant] = id.split('.');
      const isReported = /^(revenue|operating|netIncome)/.test(id);
      const newest = isReported ? { kind: 'quarter', end: '2026-09-30' } : { kind: 'instant', at: asOf };
      return {
        id,
        metric,
        value,
        unit,
        period: periods[variant] ?? newest,
        source: 'quote',
        subject: subjects[id],
      } as Fact;
    }),
  );

const sheet = (stock, sheetFacts: Fact[], titles: string[]) =>
  ({
    asOf,
    stock: { kind: 'common', flags: [], ...stock },
    facts: sheetFacts,
    headlines: titles.map((title) => ({ title, outlet: '한빛경제', publishedAt: asOf })),
  }) as StockSheet;

/** A rising stock in won, held heavily. */
export const rising = sheet(
  { symbol: '005930', name: '삼성전자', englishName: 'Samsung Electronics', sector: '전기·전자' },
  facts(
    {
      KRW: {
        price: 74_300,
        sma20: 72_850,
        sma60: 70_100,
        sma120: 66_420,
        high52w: 88_800,
        low52w: 49_900,
        foreignFlow: 3_250.4e8,
        institutionalFlow: -1_180.2e8,
        revenue: 79.0987e12,
        'revenue.year': 300.87e12,
        operatingProfit: 11.153e12,
        'operatingProfit.year': 32.73e12,
        netIncome: 9.78e12,
        eps: 4_950,
        marketCap: 443.6e12,
        previousPrice: 71_900,
      },
      percent: {
        dayChange: 1.23,
        return1w: -2.1,
        return1m: 4.7,
        return3m: 11.4,
        return6m: 19.6,
        return1y: 33.5,
        sma20Gap: 2,
        sma60Gap: 6,
        sma120Gap: 11.9,
        high52wGap: -16.3,
        low52wGap: 48.9,
        volatility: 31.7,
        maxDrawdown: -24.8,
        debtRatio: 26.6,
        revenueGrowth: 8.8,
        'revenueGrowth.year': 16.2,
        operatingProfitGrowth: 21.5,
        operatingMargin: 14.1,
        'operatingMargin.previous': 9.4,
        'operatingMargin.yearAgo': 12.6,
        'operatingMargin.year': 10.9,
        roe: 9.2,
        dividendYield: 1.9,
        weight: 38.2,
        profitPercent: 8.9,
        drawdownImpact: -9.5,
        sectorWeight: 55.6,
        cashWeight: 12,
        'holdingWeight.1': 17.4,
        changeSincePrevious: 3.3,
      },
      percentPoint: { excessReturn3m: 7.2, excessReturn1y: -5.4 },
      multiple: { per: 15, pbr: 1.38, peerPer: 18.2, peerPbr: 1.75, volumeRatio: 1.6 },
      number: { rsi14: 58.4, macd: 1_270, macdSignal: 1_045, beta: 1.12 },
    },
    {
      excessReturn3m: 'KOSPI',
      excessReturn1y: 'KOSPI',
      sectorWeight: '전기·전자',
      'holdingWeight.1': 'SK하이닉스',
    },
  ),
  ['삼성전자, 10조 원 규모 자사주 매입 발표', 'HBM3E 12단 공급 확대…D램 가격 13% 상승'],
);

/** A falling, loss-making stock in dollars. */
export const falling = sheet(
  { symbol: 'NVLT', name: '노바라이트', englishName: 'Novalight Inc.', sector: 'Semiconductors' },
  facts(
    {
      USD: {
        price: 42.18,
        sma20: 44.6,
        sma60: 48.35,
        sma120: 53.07,
        high52w: 78.4,
        low52w: 39.75,
        revenue: 2.437e9,
        'revenue.year': 10.82e9,
        operatingProfit: -112.1e6,
        'operatingProfit.yearAgo': 214e6,
        netIncome: -148e6,
        eps: -0.86,
        marketCap: 18.6e9,
      },
      KRW: { usdKrw: 1_382 },
      percent: {
        dayChange: -2.47,
        return1w: 1.5,
        return1m: -8.3,
        return3m: -21.7,
        return6m: -29.4,
        return1y: -37.9,
        sma20Gap: -5.4,
        sma60Gap: -12.8,
        sma120Gap: -20.5,
        high52wGap: -46.2,
        low52wGap: 6.1,
        volatility: 52.3,
        maxDrawdown: -48.7,
        debtRatio: 142.5,
        usdKrwChange3m: 2.8,
        revenueGrowth: -11.2,
        operatingMargin: -4.6,
        'operatingMargin.previous': 1.8,
        'operatingMargin.yearAgo': 7.8,
        roe: -6.9,
        weight: 7.3,
        profitPercent: -23.6,
        drawdownImpact: -3.6,
        cashWeight: 18.5,
        dollarWeight: 34.1,
      },
      percentPoint: { excessReturn3m: -26.1, excessReturn1y: -55.8 },
      multiple: { pbr: 3.42, peerPer: 27.5, peerPbr: 4.9, volumeRatio: 0.7 },
      number: { rsi14: 31.6, macd: -1.84, macdSignal: -1.52, beta: 1.67 },
    },
    { excessReturn3m: 'NASDAQ', excessReturn1y: 'NASDAQ' },
  ),
  ['Novalight to cut 9% of its workforce', 'Novalight wins $1.2 billion U.S. defense contract'],
);

export const notes = new Map([
  [rising, ['68,200원에 샀고 3년은 들고 갈 생각', 'PER이 8배라던데 맞나요?']],
  [
    falling,
    ['Bought at $55.20. I can stand a 35% loss at most.', 'I heard revenue grew 40%, is that right?'],
  ],
]);

export const gateFor = (language: Language, evidence = rising, more = {}) =>
  createGate({ sheet: evidence, language, userTexts: notes.get(evidence) ?? [], ...more });

export const languageOfSample = (sentence: string) =>
  /[가-힣]/.test(sentence) && !/[a-z] [a-z]/.test(sentence) ? 'ko' : 'en';
