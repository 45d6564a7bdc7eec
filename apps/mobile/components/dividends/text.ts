import { defineText } from '@/lib/text/define-text';

export const useDividendText = defineText('dividends', {
  title: { ko: '배당 캘린더', en: 'Dividend Calendar' },
  scope: { ko: '보유·관심 종목', en: 'Held and watched stocks' },
  expected: { ko: '{{month}} 예상 배당금 (세전)', en: 'Expected in {{month}}, before tax' },
  nothingPaid: { ko: '받을 배당 없음', en: 'None due' },
  basis: { ko: '보유 종목의 지급일 기준이에요', en: 'For the stocks you hold, by pay date' },
  undeclared: { ko: '금액 미정', en: 'Not declared yet' },
  converted: {
    ko: '{{dollars}} 포함 · 1달러 {{rate}} ({{asOf}})',
    en: 'Includes {{dollars}} at {{rate}} · {{asOf}}',
  },
  noRate: {
    ko: '환율을 받지 못해 달러는 따로 적었어요',
    en: 'There is no exchange rate, so dollars are shown apart',
  },
  leavesOutUndeclared: {
    ko: '금액이 미정인 {{n}}건은 합계에서 빠져 있어요',
    en: 'The total leaves out {{n, counted(one: dividend; other: dividends)}} with no amount yet',
  },
  leavesOutUndated: {
    ko: '지급일이 미정인 {{n}}건은 합계에서 빠져 있어요',
    en: 'The total leaves out {{n, counted(one: dividend; other: dividends)}} with no pay date yet',
  },
  pending: {
    ko: '{{n}}개 종목의 배당 일정을 확인하고 있어요.',
    en: 'Still checking {{n, counted(one: stock; other: stocks)}}.',
  },
  unavailable: {
    ko: '{{n}}개 종목은 배당 자료를 받지 못해 빠져 있어요.',
    en: 'Dividend records for {{n, counted(one: stock; other: stocks)}} are unavailable and left out.',
  },
  previousMonth: { ko: '이전 달', en: 'Previous month' },
  nextMonth: { ko: '다음 달', en: 'Next month' },
  chooseMonth: { ko: '월 선택', en: 'Choose a month' },
  showMonth: { ko: '{{month}} 보기', en: 'Show {{month}}' },
  ex: { ko: '배당락', en: 'Ex-date' },
  pay: { ko: '지급', en: 'Pay date' },
  exDate: { ko: '배당락일', en: 'Ex-date' },
  payDate: { ko: '지급일', en: 'Pay date' },
  perShare: { ko: '주당 {{amount}}', en: '{{amount}} a share' },
  wholeMonth: { ko: '이달 전체 보기', en: 'Show whole month' },
  noStocks: { ko: '배당을 살펴볼 종목이 없어요', en: 'No stocks to follow yet' },
  noStocksHelp: {
    ko: '보유 종목이나 관심 종목을 등록하면 배당락일과 지급일을 모아 드려요.',
    en: 'Add a holding or watch a stock, and its ex-dates and pay dates appear here.',
  },
  quietMonth: { ko: '이달에는 알려진 배당 일정이 없어요', en: 'No dividends known for this month' },
  quietDay: { ko: '이날은 배당 일정이 없어요', en: 'No dividends on this day' },
  quietHelp: {
    ko: '회사가 발표한 일정만 보여 드려요.',
    en: 'Only dates that companies have announced are shown.',
  },
  outOfReach: { ko: '이달의 배당 자료는 없어요', en: 'No records for this month' },
  outOfReachHelp: {
    ko: '{{from}}부터 {{to}}까지\n볼 수 있어요.',
    en: 'Records run from {{from}} to {{to}}.',
  },
  note: {
    ko: '배당락일 전 거래일까지 보유한 주식이 배당을 받아요. 금액은 오늘 보유 수량으로 계산한 세전 예상치이고, 미국 종목의 날짜는 현지 기준이에요.',
    en: "Shares held at the close before the ex-date earn the dividend. Amounts are estimates at today's quantity, before tax. US dates are New York's.",
  },
});
