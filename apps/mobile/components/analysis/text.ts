import type { SectionName } from '@wontak/contracts/reports';
import { defineText } from '@/lib/text/define-text';

export const useAnalysisText = defineText('analysis', {
  stockAnalysis: { ko: '심층 분석', en: 'Deep analysis' },
  portfolioAnalysis: { ko: '포트폴리오 분석', en: 'Portfolio analysis' },
  analyzePortfolio: { ko: '포트폴리오 분석', en: 'Analyze portfolio' },
  analysisOf: { ko: '{{stock}} 심층 분석', en: 'Deep analysis of {{stock}}' },
  yourPortfolio: { ko: '내 포트폴리오', en: 'Your portfolio' },

  stockPitch: {
    ko: '숫자와 차트에 AI의 해설을 붙여, 한 편의 리포트로 정리해요.',
    en: 'Its figures and charts, read by AI, in one short report.',
  },
  portfolioPitch: {
    ko: '내 자산이 어디에 쏠려 있고 무엇에 흔들리는지 정리해요.',
    en: 'See what your assets lean on, and what would shake them.',
  },
  contents: { ko: '리포트에 담기는 내용', en: 'What the report contains' },
  summaryHelp: { ko: '바쁠 때는 이것만 읽어도 돼요', en: 'The whole report at a glance' },
  shorterFund: {
    ko: 'ETF와 펀드는 실적이나 동종 기업이 없어 리포트가 짧아요.',
    en: 'A fund has no earnings or peers, so its report is shorter.',
  },
  shorterPreferred: {
    ko: '우선주는 보통주와 값이 다르게 매겨져 동종 기업과 비교하지 않아요.',
    en: 'A preferred share is priced unlike common shares, so it is not set against peers.',
  },
  start: { ko: '분석 시작', en: 'Start analysis' },
  seePlans: { ko: 'Pro로 시작하기', en: 'Unlock with Pro' },
  paidOnly: {
    ko: 'Pro는 월 {{pro}}회, Premium은 월 {{premium}}회',
    en: '{{pro}} a month on Pro, {{premium}} on Premium',
  },
  left: {
    ko: '이번 달 {{left}}회 남음 · 끝까지 완성될 때만 차감',
    en: '{{left}} left this month · Counted only when finished',
  },
  noneLeft: { ko: '이번 달 심층 분석을 모두 썼어요', en: 'None left this month' },
  earlier: { ko: '지난 리포트', en: 'Earlier reports' },
  emptyTitle: { ko: '분석할 보유 종목이 없어요', en: 'No holdings to analyze' },
  emptyHelp: {
    ko: '종목을 하나만 추가해도 분석할 수 있어요.\n이용 횟수는 차감되지 않았어요.',
    en: 'Add one holding and the report can begin. No quota was used.',
  },

  summary: { ko: '세 줄 요약', en: 'In three lines' },
  totalAssets: { ko: '총자산 {{amount}}', en: '{{amount}}' },
  stockCount: { ko: '{{n}}종목', en: '{{n, counted(one: stock; other: stocks)}}' },
  writingSections: { ko: '해설을 쓰고 있어요', en: 'Writing the sections' },
  writingSummary: { ko: '요약을 쓰고 있어요', en: 'Writing the summary' },
  chartsReady: {
    ko: '숫자와 차트는 아래에서 먼저 볼 수 있어요.',
    en: 'The figures and charts are ready below.',
  },
  failed: { ko: '분석이 중단됐어요', en: 'Analysis failed' },
  unwritten: { ko: '이 부분의 해설은 쓰지 못했어요.', en: 'This section’s reading was not written.' },
  leftOut: { ko: '이 리포트에서 빠진 내용', en: 'What this report leaves out' },
  sectionsLacking: {
    ko: '자료가 부족해 뺀 부분: {{sections}}',
    en: 'Left out for lack of data: {{sections}}',
  },
  unpriced: { ko: '시세가 없는 종목: {{stocks}}', en: 'Without a price: {{stocks}}' },
  debateThis: { ko: '이 종목 토론하기', en: 'Debate this stock' },
  tapToDebate: { ko: '종목을 누르면 토론으로 이어져요.', en: 'Tap a stock to debate it.' },
  sharedSummary: { ko: '요약', en: 'In short' },
  figuresLeftOut: { ko: '보유 종목과 숫자는 뺐어요.', en: 'Holdings and figures are left out.' },

  revenueGrowth: { ko: '매출 증가율', en: 'Revenue YoY' },
  operatingProfitGrowth: { ko: '이익 증가율', en: 'Profit YoY' },
  return1m: { ko: '1개월', en: '1 month' },
  return3m: { ko: '3개월', en: '3 months' },
  return1y: { ko: '1년', en: '1 year' },
  volatility: { ko: '연 변동성', en: 'Volatility' },
  maxDrawdown: { ko: '1년 최대 낙폭', en: 'Deepest fall' },
  weight: { ko: '내 자산 중 비중', en: 'Your weight' },
  drawdownImpact: { ko: '낙폭 재현 시 내 자산', en: 'Hit to your assets' },
  topThreeWeight: { ko: '상위 세 종목', en: 'Largest three' },
  effectiveHoldings: { ko: '실질 종목 수', en: 'Effective holdings' },

  yearRange: { ko: '52주 범위', en: '52-week range' },
  priceThen: { ko: '주가 {{price}}', en: 'Price {{price}}' },
  thisStock: { ko: '이 종목', en: 'This stock' },
  peers: { ko: '동종 기업', en: 'Peers' },
  company: { ko: '종목 · 시가총액', en: 'Stock · Market cap' },
  margin: { ko: '이익률', en: 'Margin' },
  peersHelp: {
    ko: '업종과 규모가 비슷한 곳이에요. 이익률은 회사별 최근 분기의 영업이익률이에요.',
    en: 'Companies of like sector and size, each with its latest quarter’s operating margin.',
  },
  andMore: { ko: '{{stock}} 외 {{n}}종목', en: '{{stock}} and {{n}} more' },
  otherStocks: { ko: '나머지 {{n}}종목', en: '{{n, counted(one: other; other: others)}}' },
  funds: { ko: 'ETF·펀드', en: 'ETFs and funds' },
  otherSectors: { ko: '그 밖의 종목', en: 'Other stocks' },
  sectorsHelp: {
    ko: '현금을 포함한 총자산 기준이에요. 국내와 미국은 업종 분류가 달라요.',
    en: 'Shares of total assets, cash included. Korea and the US classify sectors differently.',
  },
  won: { ko: '원화', en: 'Won' },
  dollars: { ko: '달러', en: 'Dollars' },
  dollarRiseImpact: { ko: '환율 {{move}}% 오르면', en: 'Dollar up {{move}}%' },
  dollarFallImpact: { ko: '환율 {{move}}% 내리면', en: 'Dollar down {{move}}%' },
  whatIfHelp: {
    ko: '1달러 {{rate}} 기준, 주가는 그대로라고 가정한 총자산의 변화예요.',
    en: 'The change in total assets from {{rate}} to the dollar, with prices unchanged.',
  },
  stocks: { ko: '주식', en: 'Stocks' },
  conditions: { ko: '지난 판단이 틀리는 조건', en: 'Past judgments are wrong if' },
  assetImpact: { ko: '내 자산 {{percent}}', en: 'your assets {{percent}}' },
  notes: { ko: '내 메모', en: 'Your notes' },
  cash: { ko: '현금', en: 'Cash' },
});

export const useSectionHelp = defineText<SectionName>('analysis-sections', {
  earnings: { ko: '분기·연간 매출과 영업이익, 이익률', en: 'Revenue, profit and margin by quarter and year' },
  valuation: { ko: 'PER과 PBR, 52주 범위로 본 지금 주가', en: 'The price by PER, PBR and its 52-week range' },
  performance: { ko: '기간별 수익률과 52주 범위', en: 'Returns and the 52-week range' },
  peers: {
    ko: '업종과 규모가 비슷한 곳과 나란히 비교',
    en: 'Side by side with companies of like sector and size',
  },
  risks: {
    ko: '변동성과 낙폭, 내 계좌에 주는 영향',
    en: 'Swings, falls, and what they mean for your account',
  },
  concentration: { ko: '큰 종목에 얼마나 기대고 있는지', en: 'How much rides on your largest holdings' },
  sectors: { ko: '함께 오르내리기 쉬운 종목 묶음', en: 'Which holdings tend to move together' },
  currency: { ko: '환율이 10% 움직일 때 내 자산', en: 'What a 10% move in the dollar would do' },
  cash: { ko: '하락을 받아 줄 여유가 있는지', en: 'How much cushion you have in a fall' },
  factors: { ko: '내 메모와 지켜보는 조건에서 찾은 점', en: 'Drawn from your notes and open conditions' },
});
