import { defineText } from '@/lib/text/define-text';

export const useChartText = defineText('charts', {
  lineSummary: {
    ko: '{{label}}. {{from}} {{first}}에서 {{to}} {{last}}까지. 최저 {{low}}, 최고 {{high}}.',
    en: '{{label}}. From {{first}} on {{from}} to {{last}} on {{to}}. Low {{low}}, high {{high}}.',
  },
  range: { ko: '기간', en: 'Range' },
  all: { ko: '전체', en: 'All' },
  level: { ko: '판단 기준 {{price}}', en: 'Wrong past {{price}}' },
  quarter: { ko: '분기', en: 'Quarterly' },
  year: { ko: '연간', en: 'Yearly' },
  '1w': { ko: '1주', en: '1W' },
  '1m': { ko: '1개월', en: '1M' },
  '3m': { ko: '3개월', en: '3M' },
  '1y': { ko: '1년', en: '1Y' },
  '3y': { ko: '3년', en: '3Y' },
  revenue: { ko: '매출', en: 'Revenue' },
  operatingProfit: { ko: '영업이익', en: 'Op. profit' },
  margin: { ko: '영업이익률', en: 'Margin' },
  unknown: { ko: '없음', en: 'n/a' },
});
