import { defineText } from '@/lib/text/define-text';

export const useHistoryText = defineText('history', {
  title: { ko: '토론 기록', en: 'Debate History' },
  running: { ko: '진행 중', en: 'Running' },
  failed: { ko: '중단됨', en: 'Failed' },
  analysis: { ko: '심층 분석', en: 'Analysis' },
  empty: { ko: '아직 토론이 없어요', en: 'No debates yet' },
  onlyAnalyses: {
    ko: '아직 토론이 없어요. 심층 분석 리포트는 전체 보기에 있어요.',
    en: 'No debates yet. Your deep analyses are under See all.',
  },
  emptyHelp: {
    ko: '토론과 심층 분석은 여기에 자동으로 저장돼요.',
    en: 'Every debate and deep analysis is saved here.',
  },
});
