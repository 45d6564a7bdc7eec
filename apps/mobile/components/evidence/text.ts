import { defineText } from '@/lib/text/define-text';

export const useEvidenceText = defineText('evidence', {
  title: { ko: '근거 자료', en: 'Evidence' },
  intro: {
    ko: 'AI가 본 자료를 그때 그대로 남겨 뒀어요.\n항목을 누르면 뜻과 출처가 나와요.',
    en: 'This is the data that the AI saw, kept as it was. Tap a figure for its meaning and source.',
  },
  gaps: { ko: '빠진 자료', en: 'Missing data' },
  headlines: { ko: '최근 뉴스', en: 'Recent headlines' },
  priceChart: { ko: '종가 차트', en: 'Closing prices' },
});
