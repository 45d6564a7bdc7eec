import { defineText } from '@/lib/text/define-text';

export const useSplitText = defineText('splits', {
  title: { ko: '{{stock}} 주식 수가 바뀌었어요', en: '{{stock}} changed its share count' },
  more: { ko: '{{date}} 분할·무상증자', en: 'Split or bonus issue, {{date}}' },
  fewer: { ko: '{{date}} 병합·감자', en: 'Reverse split, {{date}}' },
  quantity: { ko: '수량', en: 'Quantity' },
  avgCost: { ko: '평단가', en: 'Average cost' },
  help: {
    ko: '반영하기 전에는 평가금액과 손익이 실제와 달라요.',
    en: 'Until you update it, this holding’s value and P/L are off.',
  },
  accept: { ko: '반영하기', en: 'Update' },
  dismiss: { ko: '그대로 두기', en: 'Keep as is' },
  accepted: { ko: '수량과 평단가를 바꿨어요', en: 'Quantity and average cost updated' },
});
