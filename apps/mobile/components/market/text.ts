import { defineText } from '@/lib/text/define-text';

export const useMarketText = defineText('market', {
  KRX: { ko: '국내', en: 'Korea' },
  US: { ko: '미국', en: 'US' },
  pre: { ko: '{{market}} 개장 전', en: '{{market}} pre-market' },
  regular: { ko: '{{market}} 장중', en: '{{market}} open' },
  after: { ko: '{{market}} 정규장 마감', en: '{{market}} after hours' },
  closed: { ko: '{{market}} 장 마감', en: '{{market}} closed' },
  KOSPI: { ko: '코스피', en: 'KOSPI' },
  KOSDAQ: { ko: '코스닥', en: 'KOSDAQ' },
  SP500: { ko: 'S&P 500', en: 'S&P 500' },
  NASDAQ: { ko: '나스닥', en: 'Nasdaq' },
  USD: { ko: '달러', en: 'USD' },
  JPY: { ko: '100엔', en: '100 JPY' },
  EUR: { ko: '유로', en: 'EUR' },
  CNY: { ko: '위안', en: 'CNY' },
  rates: { ko: '환율 (원)', en: 'Exchange rates in won' },
  lists: { ko: '종목 목록', en: 'Stock lists' },
  watched: { ko: '관심 종목', en: 'Watchlist' },
  majorKRX: { ko: '국내 주요', en: 'Major KRX' },
  majorUS: { ko: '미국 주요', en: 'Major US' },
  unavailable: { ko: '정보 없음', en: 'Unavailable' },
  stale: {
    ko: '새 시세를 받지 못해 마지막 값을 보여 드려요.',
    en: 'New prices are not arriving. The last known ones are shown with their times.',
  },
  nothingWatched: { ko: '관심 종목이 아직 없어요', en: 'Your watchlist is empty' },
  nothingWatchedHelp: {
    ko: '종목 화면에서 별을 누르면 여기에 모이고, 가격 알림도 받을 수 있어요.',
    en: 'Tap the star on a stock to keep it here and set price alerts for it.',
  },
  findStock: { ko: '종목 찾기', en: 'Find a stock' },
  note: {
    ko: '시세는 늦을 수 있고, 시각은 한국 시간이에요.\n지수 차트는 최근 1개월, 등락률은 전일 대비예요.',
    en: 'Quotes may be delayed, and times are Korean time. Index charts cover a month; changes are on the day.',
  },
});
