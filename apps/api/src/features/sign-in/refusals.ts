import { INVITE_CODE_LENGTH } from '@wontak/rules/invite-code';
import { defineRefusal } from '../../http/refusal';

export const wrongCode = defineRefusal<{ triesLeft: number }>(400, 'code_wrong', {
  ko: ({ triesLeft }) => `인증 코드가 맞지 않아요. ${triesLeft}번 더 입력할 수 있어요.`,
  en: ({ triesLeft }) => `That code is not right. ${triesLeft === 1 ? '1 try' : `${triesLeft} tries`} left.`,
});

export const deadCode = defineRefusal(400, 'code_expired', {
  ko: '이 코드는 더 이상 쓸 수 없어요. 새 코드를 받아 주세요.',
  en: 'That code can no longer be used. Please ask for a new one.',
});

export const addressRefused = defineRefusal(400, 'address_refused', {
  ko: '이 주소로는 메일을 보낼 수 없어요. 주소를 확인해 주세요.',
  en: 'That address cannot receive e-mail. Check it for a typo.',
});

export const mailUnavailable = defineRefusal(503, 'mail_unavailable', {
  ko: '메일을 보내지 못했어요. 잠시 후 다시 시도해 주세요.',
  en: 'We could not send the e-mail. Please try again shortly.',
});

export const unknownInviteCode = defineRefusal(400, 'invite_unknown', {
  ko: `없는 초대 코드예요. ${INVITE_CODE_LENGTH}자리를 다시 확인하거나, 비워 두고 계속해 주세요.`,
  en: `There is no such invite code. Check its ${INVITE_CODE_LENGTH} characters, or leave it empty.`,
});

export const unknownProvider = defineRefusal(400, 'provider_unknown', {
  ko: '지금은 쓸 수 없는 로그인 방법이에요.',
  en: 'That way of signing in is not offered.',
});

export const unlistedReturnAddress = defineRefusal(400, 'return_address_unlisted', {
  ko: '이 주소에서는 소셜 로그인을 쓸 수 없어요. 이메일로 로그인해 주세요.',
  en: 'Social sign-in is not set up for this address. Please sign in by e-mail.',
});

export const providerUnavailable = defineRefusal<{ provider: string }>(503, 'provider_unavailable', {
  ko: ({ provider }) => `${provider}에 연결하지 못했어요. 잠시 후 다시 시도해 주세요.`,
  en: ({ provider }) => `We could not reach ${provider}. Please try again shortly.`,
});

export const deadSocialSignIn = defineRefusal(400, 'sign_in_expired', {
  ko: '시간이 지났거나 이미 끝난 로그인이에요. 처음부터 다시 시도해 주세요.',
  en: 'That sign-in has expired or was already used. Please start again.',
});
