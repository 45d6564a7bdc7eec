import { defineText } from '@/lib/text/define-text';

export const useFollowUpText = defineText('follow-up', {
  revisit: { ko: '판단을 다시 살펴볼 때예요', en: 'Time for a second look' },
  'close-above': { ko: '{{level}} 위로 마감', en: 'Closed above {{level}}' },
  'close-below': { ko: '{{level}} 아래로 마감', en: 'Closed below {{level}}' },
  'operatingMargin-above': { ko: '영업이익률 {{level}} 초과', en: 'Operating margin above {{level}}' },
  'operatingMargin-below': { ko: '영업이익률 {{level}} 미만', en: 'Operating margin below {{level}}' },
  'revenueGrowth-above': { ko: '매출 증가율 {{level}} 초과', en: 'Revenue growth above {{level}}' },
  'revenueGrowth-below': { ko: '매출 증가율 {{level}} 미만', en: 'Revenue growth below {{level}}' },

  overturned: { ko: '이 판단은 더 이상 맞지 않아요', en: 'This judgment no longer holds' },
  close: { ko: '{{when}} 종가 {{value}}', en: 'Closed at {{value}} on {{when}}' },
  operatingMargin: { ko: '{{when}} 영업이익률 {{value}}', en: '{{when}}: operating margin {{value}}' },
  revenueGrowth: { ko: '{{when}} 매출 증가율 {{value}}', en: '{{when}}: revenue growth {{value}}' },
  debateAgain: { ko: '지금 자료로 다시 토론하기', en: 'Debate it again' },

  sinceDebate: { ko: '토론 이후', en: 'Since the debate' },
  then: { ko: '토론 때', en: 'Then' },
  now: { ko: '지금', en: 'Now' },
  index: { ko: '지수', en: 'Index' },
  againstIndex: { ko: '{{index}} 대비', en: 'vs {{index}}' },
  afterSplit: {
    ko: '{{date}} 주식 수 변경({{shares}})에 맞춰 토론 때 가격과 조건을 환산했어요. 토론 내용은 당시 가격 그대로예요.',
    en: 'The price then and the conditions follow the split of {{date}} ({{shares}}). The debate’s own words keep the old prices.',
  },

  since: { ko: '이후', en: 'Since' },
  watching: {
    ko: '조건 {{open}}개 지켜보는 중',
    en: '{{open, counted(one: open condition; other: open conditions)}}',
  },
  met: { ko: '판단이 어긋났어요', en: 'No longer holds' },
  held: { ko: '판단이 유지됐어요', en: 'Held to the end' },
  unchecked: { ko: '확인하지 못했어요', en: 'Not checked' },
});
