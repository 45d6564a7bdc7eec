import type { Tier } from '@wontak/contracts/membership';
import { quotas } from '@wontak/rules/quotas';
import { defineText } from '@/lib/text/define-text';

export const tierNames: Record<Tier, string> = { free: 'Free', pro: 'Pro', premium: 'Premium' };

export const useMembershipText = defineText('membership', {
  debates: { ko: '토론', en: 'Debates' },
  analyses: { ko: '심층 분석', en: 'Deep analyses' },
  questionsToday: { ko: '오늘 질문', en: 'Questions today' },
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
  debatesBenefit: {
    ko: `매달 토론 ${quotas.pro.debates}회부터 ${quotas.premium.debates}회까지`,
    en: `${quotas.pro.debates} to ${quotas.premium.debates} debates a month`,
  },
  analysesBenefit: { ko: '종목과 내 포트폴리오 심층 분석', en: 'Deep stock and portfolio analysis' },
  prechatBenefit: { ko: '사회자에게 무제한 질문', en: 'Unlimited moderator questions' },
  askModerator: { ko: '사회자에게 물어보기', en: 'Ask the moderator' },
});

export const usePlansText = defineText('plans', {
  plans: { ko: '구독', en: 'Plans' },
  period: { ko: '결제 주기', en: 'Billing period' },
  monthly: { ko: '월간', en: 'Monthly' },
  yearly: { ko: '연간', en: 'Yearly' },
  monthlyPlan: { ko: '{{tier}} 월간', en: '{{tier}} monthly' },
  yearlyPlan: { ko: '{{tier}} 연간', en: '{{tier}} yearly' },
  debates: { ko: '토론 월 {{n}}회', en: '{{n}} debates/mo' },
  analyses: { ko: '심층 분석 월 {{n}}회', en: '{{n}} analyses/mo' },
  saving: { ko: '월간보다 {{percent}}% 저렴', en: 'Save {{percent}}%' },
  subscribe: { ko: '{{plan}} 구독하기', en: 'Subscribe to {{plan}}' },
  change: { ko: '{{plan}}으로 바꾸기', en: 'Switch to {{plan}}' },
  current: { ko: '{{plan}} 이용 중', en: 'You are on {{plan}}' },
  monthlyTerms: {
    ko: '매월 자동 결제되고, 스토어에서 해지할 수 있어요.',
    en: 'Billed every month until you cancel in the store.',
  },
  yearlyTerms: {
    ko: '매년 자동 결제되고, 스토어에서 해지할 수 있어요.',
    en: 'Billed every year until you cancel in the store.',
  },
  daysKept: {
    ko: '남은 Pro 기간은 구독이 끝난 뒤 이어져요.',
    en: 'Your unused days of Pro are kept for afterwards.',
  },
  notForSale: { ko: '이 버전에서는 구독을 구매할 수 없어요.', en: 'Plans cannot be bought in this build.' },
  delivered: { ko: '{{plan}} 구독을 시작했어요', en: '{{plan}} has started' },
  undelivered: {
    ko: '결제가 확인됐어요. 원탁에 연결되는 대로 자동으로 적용돼요.',
    en: 'Your payment went through. The plan starts as soon as Wontak can be reached.',
  },
  nothing: {
    ko: '구매를 취소했어요. 결제된 금액은 없어요.',
    en: 'Purchase cancelled. You were not charged.',
  },
  failed: {
    ko: '결제하지 못했어요. 스토어의 결제 수단을 확인하고 다시 시도해 주세요.',
    en: 'The purchase failed. Check your payment method in the store and try again.',
  },
});

export const useRestoreText = defineText('restore', {
  title: { ko: '구매 복원', en: 'Restore purchases' },
  delivered: { ko: '구독을 복원했어요', en: 'Your subscription is restored' },
  undelivered: {
    ko: '구독을 찾았어요. 원탁에 연결되는 대로 적용돼요.',
    en: 'Subscription found. It applies as soon as Wontak can be reached.',
  },
  nothing: { ko: '복원할 구독이 없어요', en: 'There is no subscription to restore' },
  failed: {
    ko: '스토어에 연결하지 못했어요. 다시 시도해 주세요.',
    en: 'The store could not be reached. Please try again.',
  },
  noStore: { ko: '이 버전에서는 쓸 수 없어요', en: 'Not available in this build' },
});
