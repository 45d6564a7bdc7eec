import { defineText } from '@/lib/text/define-text';

export const useChartText = defineText('charts', {
  lineSummary: {
    ko: '{{label}}. {{from}} {{first}}에서 {{to}} {{last}}까지. 최저 {{low}}, 최고 {{high}}.',
    en: '{{label}}. From {{first}} on {{from}} to {{last}} on {{to}}. Low {{low}}, high {{high}}.',
  },
  revenue: { ko: '매출', en: 'Revenue' },
  operatingProfit: { ko: '영업이익', en: 'Op. profit' },
  margin: { ko: '영업이익률', en: 'Margin' },
  unknown: { ko: '없음', en: 'n/a' },
});
