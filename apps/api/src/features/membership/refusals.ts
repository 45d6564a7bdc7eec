import { defineRefusal } from '../../http/refusal';

export const alreadyCheckedIn = defineRefusal(409, 'already_checked_in', {
  ko: '오늘은 이미 출석했어요.',
  en: 'You have already checked in today.',
});

export const nothingToClaim = defineRefusal(409, 'nothing_to_claim', {
  ko: '지금은 이 미션에서 받을 포인트가 없어요.',
  en: 'This mission has no points to claim right now.',
});

export const tooFewPoints = defineRefusal<{ missing: number }>(409, 'too_few_points', {
  ko: ({ missing }) => `${missing} P가 더 필요해요.`,
  en: ({ missing }) => `You need ${missing} P more.`,
});

export const alreadySubscribed = defineRefusal(409, 'already_subscribed', {
  ko: '구독 중에는 체험을 시작할 수 없어요. 포인트는 그대로 남아 있어요.',
  en: 'A trial cannot be started during a subscription. You keep your points.',
});

export const noBilling = defineRefusal(501, 'billing_unavailable', {
  ko: '지금은 구매를 확인할 수 없어요.',
  en: 'Purchases cannot be confirmed at present.',
});

export const receiptInvalid = defineRefusal(400, 'receipt_invalid', {
  ko: '스토어에서 이 구매를 확인하지 못했어요.',
  en: 'The store does not recognise this purchase.',
});

export const receiptExpired = defineRefusal(400, 'receipt_expired', {
  ko: '이미 기간이 끝난 구독이에요.',
  en: 'That subscription has already ended.',
});

export const receiptTaken = defineRefusal(409, 'receipt_taken', {
  ko: '다른 원탁 계정에 연결된 구독이에요. 그 계정으로 로그인해 주세요.',
  en: 'That subscription belongs to another Wontak account. Please sign in to that one.',
});
