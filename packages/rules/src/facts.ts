import type { Language, Words } from '@wontak/contracts/common';
import type { Fact, FactSheet, Gap, Metric } from '@wontak/contracts/facts';
import { closingMonth } from './earnings';
import { formatDay, formatMoment, formatMonth } from './format-date';
import { formatLargeMoney, formatMoney, formatNumber } from './format-number';
import { accountMetrics } from './metrics/account';
import { companyMetrics } from './metrics/company';
import type { FactGroup, MetricDefinition } from './metrics/definition';
import { portfolioMetrics } from './metrics/portfolio';
import { riskMetrics } from './metrics/risk';
import { trendMetrics } from './metrics/trend';

export type { FactGroup };

type Figure = Pick<Fact, 'metric' | 'value' | 'unit'>;

export const metrics: Record<Metric, MetricDefinition> = {
  ...trendMetrics,
  ...riskMetrics,
  ...companyMetrics,
  ...accountMetrics,
  ...portfolioMetrics,
};

/** In the order in which a sheet is read. */
export const groupWords: Record<FactGroup, Words> = {
  trend: { ko: '주가와 추세', en: 'Price and trend' },
  risk: { ko: '리스크', en: 'Risk' },
  earnings: { ko: '실적', en: 'Earnings' },
  valuation: { ko: '가치 평가', en: 'Valuation' },
  user: { ko: '내 자산', en: 'Your account' },
  previous: { ko: '지난 토론', en: 'Last debate' },
};

/** The groups that have facts, in reading order. */
export function factsByGroup(facts: Fact[]) {
  const groups = new Map(Object.keys(groupWords).map((group) => [group as FactGroup, [] as Fact[]]));
  for (const fact of facts) groups.get(metrics[fact.metric].group)?.push(fact);
  return [...groups].filter(([, grouped]) => grouped.length > 0);
}

/** Short sentences without a full stop, so that they also stand in a list. */
export const gapWords: Record<Gap, Words> = {
  priceHistory: { ko: '과거 시세를 받지 못했어요', en: 'Price history was unavailable' },
  shortHistory: {
    ko: '거래 기간이 짧아 일부 추세 지표가 없어요',
    en: 'The trading history is too short for some trend figures',
  },
  index: { ko: '비교할 지수 자료를 받지 못했어요', en: 'The index to compare with was unavailable' },
  flows: {
    ko: '외국인·기관 수급 자료를 받지 못했어요',
    en: 'Foreign and institutional flows were unavailable',
  },
  statements: { ko: '최근 실적 자료가 없어요', en: 'Recent financial statements were unavailable' },
  valuation: {
    ko: 'PER, PBR 같은 가치 지표를 받지 못했어요',
    en: 'Valuation figures such as PER and PBR were unavailable',
  },
  peers: { ko: '비교할 동종 기업 자료가 없어요', en: 'Figures for comparable companies were unavailable' },
  dividends: { ko: '배당 자료를 받지 못했어요', en: 'Dividend records were unavailable' },
  news: { ko: '최근 뉴스를 받지 못했어요', en: 'Recent news was unavailable' },
  exchangeRate: { ko: '환율을 받지 못했어요', en: 'The exchange rate was unavailable' },
  weights: {
    ko: '시세나 환율이 없는 자산은 내 비중 계산에서 빠졌어요',
    en: 'Your weights leave out assets that lack a price or an exchange rate',
  },
  livePrices: {
    ko: '최신 시세나 환율을 받지 못한 자산은 마지막 값으로 계산했어요',
    en: 'Some assets are valued at their last known price or exchange rate',
  },
};

const sourceWords: Record<Fact['source'], Words> = {
  quote: { ko: '증권사 시세', en: "Broker's quote feed" },
  dailyPrices: { ko: '일별 시세에서 계산', en: 'Computed from daily prices' },
  flows: { ko: '투자자별 매매 동향', en: 'Trading by investor type' },
  statements: { ko: '회사 재무제표', en: 'Company financial statements' },
  filings: { ko: '미국 SEC 공시', en: 'SEC filings' },
  peers: { ko: '동종 기업 시세에서 계산', en: "Computed from peers' quotes" },
  dividends: { ko: '배당 내역에서 계산', en: 'Computed from dividend records' },
  exchangeRate: { ko: '환율 시세', en: 'Exchange rate feed' },
  portfolio: { ko: '내 포트폴리오에서 계산', en: 'Computed from your portfolio' },
  lastDebate: { ko: '지난 토론 기록', en: 'Your last debate' },
};

const unitSuffixes: Record<Exclude<Fact['unit'], 'KRW' | 'USD'>, Words> = {
  percent: { ko: '%', en: '%' },
  percentPoint: { ko: '%p', en: '%p' },
  multiple: { ko: '배', en: 'x' },
  number: { ko: '', en: '' },
};

export const findFact = (sheet: Pick<FactSheet, 'facts'>, id: string) =>
  sheet.facts.find((fact) => fact.id === id);

export const factSource = (fact: Pick<Fact, 'source'>, language: Language) =>
  sourceWords[fact.source][language];

/** How many decimals a figure is printed with. A large sum is shortened further. */
export function factDecimals({ metric, value, unit }: Figure) {
  if (unit === 'KRW') return 0;
  if (unit === 'USD') return Math.abs(value) < 1 ? 4 : 2;
  // MACD is on the price's scale: 1.27 for a stock in dollars, 1,270 for one in won.
  if (unit === 'number' && Math.abs(value) > 100) return 0;
  return metrics[metric].decimals;
}

/** 70,100원, +14.1%, 15.0배, 58.4 or 79.1조 원. */
export function formatFact(figure: Figure, language: Language) {
  const { metric, value, unit } = figure;
  const { signed, large } = metrics[metric];
  if (unit === 'KRW' || unit === 'USD') {
    return (large ? formatLargeMoney : formatMoney)(value, unit, language, { signed });
  }
  return formatNumber(value, { decimals: factDecimals(figure), signed }) + unitSuffixes[unit][language];
}

// Companies number their fiscal quarters as they like, so only a calendar quarter is given a number.
function quarterInWords(end: string, language: Language) {
  const month = closingMonth(end);
  const quarter = Number(month.slice(5)) / 3;
  if (Number.isInteger(quarter)) {
    return { ko: `${month.slice(0, 4)}년 ${quarter}분기`, en: `Q${quarter} ${month.slice(0, 4)}` }[language];
  }
  const named = formatMonth(month, language, { withYear: true });
  return { ko: `${named} 마감 분기`, en: `Quarter to ${named}` }[language];
}

function yearInWords(end: string, language: Language) {
  const month = closingMonth(end);
  if (month.endsWith('-12'))
    return { ko: `${month.slice(0, 4)}년 연간`, en: `Full year ${month.slice(0, 4)}` }[language];
  const named = formatMonth(month, language, { withYear: true });
  return { ko: `${named} 결산 연간`, en: `Year to ${named}` }[language];
}

/** 1월 7일 15:30, 1월 7일 종가, 2026년 3분기 or 2025년 연간. */
export function factPeriod({ period }: Pick<Fact, 'period'>, language: Language) {
  switch (period.kind) {
    case 'instant':
      return formatMoment(period.at, language);
    case 'close':
      return `${formatDay(period.end, language)} ${language === 'ko' ? '종가' : 'close'}`;
    case 'quarter':
      return quarterInWords(period.end, language);
    case 'year':
      return yearInWords(period.end, language);
  }
}

/** The metric's label, with the period or the subject that tells it from others of its kind. */
export function factLabel(
  fact: Pick<Fact, 'metric' | 'period' | 'subject' | 'englishSubject'>,
  language: Language,
) {
  const label = metrics[fact.metric].label[language];
  const subject = (language === 'en' && fact.englishSubject) || fact.subject;
  if (subject) return `${label} (${subject})`;
  if (fact.period.kind !== 'quarter' && fact.period.kind !== 'year') return label;
  // Ratios are dated by the newest statement, but do not measure that one period.
  if (fact.metric === 'roe' || fact.metric === 'debtRatio') return label;
  const period = factPeriod(fact, language);
  return language === 'ko' ? `${period} ${label}` : `${label} (${period})`;
}
