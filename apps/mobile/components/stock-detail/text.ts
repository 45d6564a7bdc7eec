import { defineText } from '@/lib/text/define-text';

export const useDetailText = defineText('stock-detail', {
  debate: { ko: '토론하기', en: 'Debate' },
  since: { ko: '{{day}}부터', en: 'Since {{day}}' },
  noPrice: { ko: '지금은 시세를 받을 수 없어요', en: 'The price is unavailable right now' },
  noChart: { ko: '차트를 불러오지 못했어요.', en: 'The chart could not be loaded.' },
  shortHistory: {
    ko: '차트를 그릴 만큼 거래 기록이 쌓이지 않았어요.',
    en: 'There is too little trading history for a chart.',
  },
  noFigure: {
    ko: '이 종목에는 해당하지 않거나 자료를 받지 못했어요.',
    en: 'This does not apply to the stock, or the data is unavailable.',
  },
  held: { ko: '{{shares}} 보유', en: '{{shares}} held' },
  weight: { ko: '비중 {{weight}}', en: 'Weight {{weight}}' },
  earlierDebates: { ko: '지난 토론', en: 'Earlier debates' },
});
