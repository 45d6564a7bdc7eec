import type { Tier } from '@wontak/contracts/membership';
import { defineText } from '@/lib/text/define-text';

export const tierNames: Record<Tier, string> = { free: 'Free', pro: 'Pro', premium: 'Premium' };

export const useMembershipText = defineText('membership', {
  debates: { ko: '토론', en: 'Debates' },
  analyses: { ko: '심층 분석', en: 'Deep analyses' },
  prechat: { ko: '사회자 질문', en: 'Questions' },
  questionsToday: { ko: '오늘 질문', en: 'Questions today' },
  perMonth: { ko: '매월', en: 'a month' },
  perDay: { ko: '매일', en: 'a day' },
  times: { ko: '{{n}}회', en: '{{n}}' },
  unlimited: { ko: '무제한', en: 'No limit' },
  notIncluded: { ko: '없음', en: 'None' },
  currentTier: { ko: '이용 중', en: 'Current' },
  plans: { ko: '요금제', en: 'Plans' },
  subscription: { ko: '구독', en: 'Subscription' },
  trial: { ko: '체험', en: 'Trial' },
  invite: { ko: '초대', en: 'Invite' },
  until: { ko: '{{day}}까지', en: 'Until {{day}}' },
  renews: { ko: '{{day}}에 초기화', en: 'Resets {{day}}' },
  debatesSpent: { ko: '이번 달 토론을 모두 썼어요', en: 'No debates left this month' },
  analysesSpent: { ko: '이번 달 심층 분석을 모두 썼어요', en: 'No deep analyses left this month' },
  prechatSpent: { ko: '오늘 질문을 모두 썼어요', en: 'No questions left today' },
  needsPaidTier: { ko: '심층 분석은 Pro부터 쓸 수 있어요', en: 'Deep analysis starts with Pro' },
  refills: { ko: '{{day}}에 {{n}}회가 다시 채워져요', en: 'You get {{n}} more on {{day}}' },
  askModerator: { ko: '사회자에게 물어보기', en: 'Ask the moderator' },
  questionsLeft: {
    ko: '사회자에게는 오늘 {{n}}번 더 물어볼 수 있어요.',
    en: 'You can still ask {{n, counted(one: question; other: questions)}} today.',
  },
});
