import type { Words } from '@wontak/contracts/common';
import type { FactSheet, Metric } from '@wontak/contracts/facts';
import type { Stock } from '@wontak/contracts/market';
import type { Finding, NamedStock, SectionName } from '@wontak/contracts/reports';
import { findFact } from './facts';

export const sectionWords: Record<SectionName, Words> = {
  earnings: { ko: '실적', en: 'Earnings' },
  valuation: { ko: '가치 평가', en: 'Valuation' },
  performance: { ko: '가격 흐름', en: 'Performance' },
  peers: { ko: '동종 기업', en: 'Peers' },
  risks: { ko: '리스크', en: 'Risks' },
  concentration: { ko: '집중도', en: 'Concentration' },
  sectors: { ko: '업종 구성', en: 'Sector mix' },
  currency: { ko: '환율 노출', en: 'Currency exposure' },
  cash: { ko: '현금', en: 'Cash' },
  factors: { ko: '살펴볼 요인', en: 'Factors to consider' },
};

export const findingWords: Record<Finding, Words> = {
  profitUp: { ko: '이익 증가', en: 'Profit rising' },
  profitFlat: { ko: '이익 제자리', en: 'Profit flat' },
  profitDown: { ko: '이익 감소', en: 'Profit falling' },
  backInProfit: { ko: '흑자 전환', en: 'Back in profit' },
  lossMaking: { ko: '영업 적자', en: 'Loss-making' },
  abovePeers: { ko: 'PER 높은 편', en: 'Higher PER' },
  nearPeers: { ko: 'PER 중간 수준', en: 'Similar PER' },
  belowPeers: { ko: 'PER 낮은 편', en: 'Lower PER' },
  nearHigh: { ko: '52주 고점권', en: 'Near its high' },
  midRange: { ko: '52주 중간', en: 'Mid-range' },
  nearLow: { ko: '52주 저점권', en: 'Near its low' },
  marginLeads: { ko: '이익률 상위', en: 'Margin ahead' },
  marginMiddling: { ko: '이익률 중간', en: 'Typical margin' },
  marginTrails: { ko: '이익률 하위', en: 'Margin behind' },
  flagged: { ko: '거래소 지정 종목', en: 'Exchange flag' },
  wideSwings: { ko: '변동성 큼', en: 'Wide swings' },
  usualSwings: { ko: '변동성 보통', en: 'Usual swings' },
  smallSwings: { ko: '변동성 작음', en: 'Small swings' },
  oneStockHeavy: { ko: '한 종목에 쏠림', en: 'Heavy in one' },
  fewStocksHeavy: { ko: '소수 종목에 쏠림', en: 'Heavy in a few' },
  fundLed: { ko: 'ETF 중심', en: 'Led by funds' },
  spreadOut: { ko: '큰 쏠림 없음', en: 'None dominates' },
  oneSectorHeavy: { ko: '한 업종에 쏠림', en: 'One dominates' },
  twoSectorsHeavy: { ko: '두 업종에 쏠림', en: 'Two dominate' },
  sectorsMixed: { ko: '큰 쏠림 없음', en: 'None dominates' },
  mostlyDollars: { ko: '달러 중심', en: 'Mostly dollars' },
  bothCurrencies: { ko: '원화·달러 혼합', en: 'Mixed' },
  mostlyWon: { ko: '원화 중심', en: 'Mostly won' },
  ampleCash: { ko: '넉넉함', en: 'Ample' },
  someCash: { ko: '보통', en: 'Moderate' },
  thinCash: { ko: '적음', en: 'Thin' },
  noCash: { ko: '등록 안 함', en: 'None entered' },
  overturned: { ko: '다시 볼 판단 있음', en: 'Condition met' },
  watching: { ko: '조건 지켜보는 중', en: 'Conditions open' },
};

/** What a report holds when no data is lacking. With no stock, the portfolio's. */
export function plannedSections(stock: Pick<Stock, 'kind'> | null): SectionName[] {
  if (!stock) return ['concentration', 'sectors', 'currency', 'cash', 'factors'];
  if (stock.kind === 'common' || stock.kind === 'reit') return ['earnings', 'valuation', 'peers', 'risks'];
  return stock.kind === 'preferred' ? ['earnings', 'valuation', 'risks'] : ['performance', 'risks'];
}

/** A peer's or a holding's fact. */
export const factOfStock = (sheet: Pick<FactSheet, 'facts'>, metric: Metric, { symbol }: NamedStock) =>
  findFact(sheet, `${metric}.${symbol}`);
