import { defineText } from '@/lib/text/define-text';

export const useStockText = defineText('stocks', {
  pick: { ko: '종목 고르기', en: 'Pick a stock' },
  search: { ko: '종목 검색', en: 'Search stocks' },
  searchPlaceholder: { ko: '종목명, 초성, 종목코드', en: 'Name or ticker' },
  clear: { ko: '검색어 지우기', en: 'Clear search' },
  wellKnown: { ko: '대표 종목', en: 'Well-known stocks' },
  results: { ko: '검색 결과', en: 'Results' },
  noMatch: { ko: '맞는 종목이 없어요', en: 'No stocks found' },
  noMatchHelp: {
    ko: '국내와 미국 상장 종목을 찾을 수 있어요. 삼성전자, ㅅㅅㅈㅈ, AAPL처럼 입력해 보세요.',
    en: 'Korean and US listings are covered. Try a name or a ticker, such as Samsung, 005930 or AAPL.',
  },
  KOSPI: { ko: '코스피', en: 'KOSPI' },
  KOSDAQ: { ko: '코스닥', en: 'KOSDAQ' },
  NASDAQ: { ko: '나스닥', en: 'Nasdaq' },
  NYSE: { ko: '뉴욕', en: 'NYSE' },
  AMEX: { ko: '아멕스', en: 'AMEX' },
  preferred: { ko: '우선주', en: 'Preferred' },
  etf: { ko: 'ETF', en: 'ETF' },
  etn: { ko: 'ETN', en: 'ETN' },
  reit: { ko: '리츠', en: 'REIT' },
  fund: { ko: '펀드', en: 'Fund' },
  halted: { ko: '거래정지', en: 'Halted' },
  administrative: { ko: '관리종목', en: 'Under supervision' },
  warning: { ko: '시장경보', en: 'Market warning' },
  delisting: { ko: '정리매매', en: 'Delisting' },
});
