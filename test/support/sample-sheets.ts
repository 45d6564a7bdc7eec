import { computeSheet } from '@wontak/api/features/conversations/sheet/compute-sheet';
import type { Evidence, PreviousDebate } from '@wontak/api/features/conversations/sheet/evidence';
import type { StockSheet } from '@wontak/contracts/facts';
import type { PortfolioSnapshot } from '@wontak/contracts/portfolio-snapshot';
import { sampleEvidence, sampleNow, sampleStock, statementsOf } from './sample-evidence';
import { samplePortfolios } from './sample-portfolios';

function haltedFor(sessions: number, evidence: Evidence): Evidence {
  const candles = evidence.candles!;
  const { close } = candles.at(-sessions - 1)!;
  return {
    ...evidence,
    quote: { ...evidence.quote, price: close, previousClose: close, changePercent: 0 },
    candles: [
      ...candles.slice(0, -sessions),
      ...candles.slice(-sessions).map(({ date }) => ({ date, close, high: 0, low: 0, volume: 0 })),
    ],
  };
}

function debatedBefore(sessions: number, evidence: Evidence): PreviousDebate {
  const candles = evidence.candles!.slice(0, -sessions);
  const { date, close } = candles.at(-1)!;
  const at = `${date}T06:30:00.000Z`;
  const then = { ...evidence, candles, quote: { ...evidence.quote, price: close, asOf: at } };
  const sheet = computeSheet(then, { now: new Date(at), portfolio: samplePortfolios.empty });
  return { conversationId: '7b0c3f0e-52a1-4c57-9d0e-3f6f1b6a9c21', judgment: 'neutral', at, sheet };
}

const samsung = sampleEvidence();
const smallCap = { dailySwing: 0.03, quarterlyDividend: null, dailyFlows: [-2e8, -3e8] };

const cases = {
  strong: {
    evidence: sampleEvidence({
      stock: sampleStock('000660', 'SK하이닉스', { englishName: 'SK hynix' }),
      path: [172_000, 198_000, 205_000, 236_000, 286_000],
      dailySwing: 0.018,
      statements: statementsOf({
        revenue: 21.4e12,
        growth: 36.2,
        margins: [27.5, 38.4],
        roe: 29.7,
        debtRatio: 44.8,
      }),
      per: 12.6,
      pbr: 2.31,
      marketCap: 208.2e12,
      dailyFlows: [62e9, 18e9],
      titles: ['차세대 메모리 공급 계약 체결', '새 공장 가동 앞당겨'],
    }),
  },
  weak: {
    evidence: sampleEvidence({
      stock: sampleStock('035720', '카카오', { englishName: 'Kakao', sector: 'IT 서비스' }),
      path: [61_000, 57_000, 51_000, 46_500, 36_400],
      dailySwing: 0.022,
      statements: statementsOf({
        revenue: 1.82e12,
        growth: -7.4,
        margins: [7.2, 2.9],
        roe: 1.6,
        debtRatio: 138.5,
      }),
      per: 48.3,
      pbr: 1.62,
      marketCap: 16.1e12,
      peerPer: 21.4,
      dailyFlows: [-9e9, -6e9],
      quarterlyDividend: null,
      titles: ['광고 매출 부진 이어져', '신규 서비스 출시 연기'],
    }),
  },
  mixed: {
    evidence: sampleEvidence({
      stock: sampleStock('005380', '현대차', { englishName: 'Hyundai Motor', sector: '운송장비·부품' }),
      path: [221_000, 262_000, 251_000, 226_000, 233_000],
      statements: statementsOf({
        revenue: 44.7e12,
        growth: 5.3,
        margins: [8.3, 7.4],
        roe: 11.2,
        debtRatio: 181.3,
      }),
      per: 5.4,
      pbr: 0.57,
      marketCap: 48.8e12,
      peerPer: 6.1,
      dailyFlows: [-7e9, 8e9],
      quarterlyDividend: '2500',
    }),
  },
  heldHeavily: { evidence: samsung, portfolio: samplePortfolios.concentrated },
  us: {
    evidence: sampleEvidence({
      stock: sampleStock('AAPL', '애플', {
        englishName: 'Apple',
        market: 'US',
        exchange: 'NASDAQ',
        currency: 'USD',
        sector: '하드웨어',
      }),
      path: [228, 196, 214, 239, 254.63],
      statements: statementsOf({
        revenue: 104.3e9,
        growth: 6.9,
        margins: [30.2, 31.7],
        roe: 148.2,
        debtRatio: 372.4,
      }),
      per: 35.8,
      pbr: 51.2,
      marketCap: 3.78e12,
      peerPer: 24.9,
      quarterlyDividend: '0.26',
    }),
    portfolio: samplePortfolios.spread,
  },
  etf: {
    evidence: sampleEvidence({
      stock: sampleStock('069500', 'KODEX 200', { kind: 'etf', sector: null }),
      path: [41_000, 43_700, 42_100, 44_900],
      dailySwing: 0.009,
      statements: null,
      per: null,
      pbr: null,
      marketCap: 7.4e12,
      dailyFlows: [1.1e9, -2.4e9],
      quarterlyDividend: '190',
      titles: ['순자산 증가세'],
    }),
  },
  preferred: {
    evidence: sampleEvidence({
      stock: sampleStock('005935', '삼성전자우', {
        englishName: 'Samsung Electronics (Pref.)',
        kind: 'preferred',
      }),
      path: [56_000, 64_000, 50_500, 54_000, 59_800],
      per: 12.1,
      pbr: 1.03,
      marketCap: 49.2e12,
      dailyFlows: [3e9, -1e9],
    }),
  },
  newListing: {
    evidence: sampleEvidence({
      ...smallCap,
      stock: sampleStock('0999A0', '누리로보틱스', {
        englishName: 'Nuri Robotics',
        exchange: 'KOSDAQ',
        sector: '기계·장비',
      }),
      path: [41_000, 33_500, 29_800],
      sessions: 9,
      statements: {
        quarters: statementsOf({ revenue: 18.4e9, margins: [4, 6.2] }).quarters.slice(-1),
        years: [],
        ratios: null,
      },
      per: 92.4,
      pbr: 7.85,
      marketCap: 352e9,
      titles: ['코스닥 상장 뒤 주가 출렁'],
    }),
  },
  lossMaker: {
    evidence: sampleEvidence({
      ...smallCap,
      stock: sampleStock('999910', '한결배터리', { englishName: 'Hangyeol Battery', exchange: 'KOSDAQ' }),
      path: [148_000, 121_000, 96_000, 118_000, 104_000],
      statements: statementsOf({
        revenue: 540e9,
        growth: -18.6,
        margins: [-3.1, -7.8],
        roe: -9.4,
        debtRatio: 164.2,
      }),
      per: -120,
      pbr: 5.94,
      marketCap: 10.2e12,
      titles: ['공장 가동률 하락'],
    }),
  },
  halted: {
    evidence: haltedFor(
      30,
      sampleEvidence({
        ...smallCap,
        stock: sampleStock('999920', '다온바이오', {
          englishName: 'Daon Bio',
          exchange: 'KOSDAQ',
          sector: '제약',
          flags: ['halted', 'administrative'],
        }),
        path: [8900, 7400, 6100, 3900, 2800],
        statements: statementsOf({
          revenue: 6.3e9,
          growth: -24.1,
          margins: [-12.5, -41.3],
          roe: -38.2,
          debtRatio: 287.6,
        }),
        per: -19,
        pbr: 2.12,
        marketCap: 84e9,
        titles: ['주권 매매거래 정지 지속'],
      }),
    ),
  },
  noHistory: { evidence: { ...samsung, candles: undefined } },
  repeat: { evidence: samsung, portfolio: samplePortfolios.spread, previous: debatedBefore(35, samsung) },
};

export type SampleName = keyof typeof cases;

interface Case {
  evidence: Evidence;
  portfolio?: PortfolioSnapshot;
  previous?: PreviousDebate;
}

const caseOf = (name: SampleName): Case => cases[name];

/** The account that a sample sheet was computed for. */
export const portfolioOfSample = (name: SampleName) => caseOf(name).portfolio ?? samplePortfolios.empty;

export const sampleSheets = Object.fromEntries(
  (Object.keys(cases) as SampleName[]).map((name) => {
    const { evidence, previous } = caseOf(name);
    return [name, computeSheet(evidence, { now: sampleNow, portfolio: portfolioOfSample(name), previous })];
  }),
) as Record<SampleName, StockSheet>;
