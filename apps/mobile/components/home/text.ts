import { defineText } from '@/lib/text/define-text';

export const useHomeText = defineText('home', {
  prompt: { ko: '어떤 종목을\n원탁에 올릴까요?', en: 'Bring a stock\nto the table' },
  thisMonth: { ko: '이번 달 토론', en: 'Debates this month' },
  left: { ko: '{{n}}회 남음', en: '{{n}} left' },
  newDebate: { ko: '새 토론', en: 'New debate' },
  recent: { ko: '최근 토론', en: 'Recent debates' },
  openWeb: { ko: '웹 버전 열기', en: 'Open web version' },
  meetCast: { ko: '원탁에 앉는 AI를 소개해요', en: 'Meet the AI at the table' },
  risk: {
    ko: '내 계좌가 얼마나 흔들릴 수 있는지 따져요',
    en: 'Looks for what could go wrong, and how hard it would hit you',
  },
  technical: {
    ko: '주가 흐름과 거래량, 수급을 읽어요',
    en: 'Reads the chart, the volume and where money is moving',
  },
  fundamental: {
    ko: '실적이 지금 주가를 받쳐 주는지 살펴요',
    en: 'Checks whether the business lives up to its price',
  },
  moderator: {
    ko: '판단과 이유, 판단이 틀리는 조건을 정리해요',
    en: 'Closes with a judgment, three reasons and what would prove it wrong',
  },
});
