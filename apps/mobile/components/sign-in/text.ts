import { defineText } from '@/lib/text/define-text';

export const useSignInText = defineText('signIn', {
  tagline: { ko: '한 종목, 세 가지 시선', en: 'One stock, three views' },
  pitch: {
    ko: 'AI 분석가 셋이 토론하고,\n판단이 바뀌는 조건까지 짚어 드려요',
    en: 'Three AI analysts debate it, then say what would prove them wrong',
  },
  expired: {
    ko: '로그인이 만료됐어요. 다시 로그인해 주세요.',
    en: 'Your session has ended. Please sign in again.',
  },
  email: { ko: '이메일', en: 'E-mail' },
  emailInvalid: {
    ko: 'name@example.com 형식으로 입력해 주세요.',
    en: 'Enter an address like name@example.com.',
  },
  sendCode: { ko: '인증 코드 받기', en: 'Send code' },
  or: { ko: '또는', en: 'or' },
  continueWith: { ko: '{{provider}} 계속하기', en: 'Continue with {{provider}}' },
  loadProviders: { ko: '다른 로그인 방법 불러오기', en: 'Load other ways to sign in' },
  signingIn: { ko: '로그인하고 있어요', en: 'Signing you in' },
  cancelled: { ko: '로그인을 취소했어요.', en: 'Sign-in was cancelled.' },
  providerFailed: {
    ko: '소셜 계정을 확인하지 못했어요. 잠시 후 다시 시도해 주세요.',
    en: 'Your social account could not be confirmed. Please try again shortly.',
  },
  tookTooLong: {
    ko: '시간이 많이 지났어요. 처음부터 다시 시도해 주세요.',
    en: 'That took too long. Please start again.',
  },
  checkMail: { ko: '메일함을 확인해 주세요', en: 'Check your inbox' },
  code: { ko: '인증 코드', en: 'Sign-in code' },
  codeHint: {
    ko: '{{minutes}}분 동안 쓸 수 있어요. 메일이 없으면 스팸함도 살펴보세요.',
    en: 'It works for {{minutes}} minutes. No mail? Look in spam too.',
  },
  codeInvalid: { ko: '숫자 {{digits}}자리를 입력해 주세요.', en: 'Enter all {{digits}} digits.' },
  paste: { ko: '붙여넣기', en: 'Paste' },
  nothingToPaste: {
    ko: '복사한 코드를 찾지 못했어요. 직접 입력해 주세요.',
    en: 'No copied code was found. Please type it in.',
  },
  signIn: { ko: '로그인', en: 'Sign in' },
  resend: { ko: '코드 다시 받기', en: 'Resend code' },
  resent: {
    ko: '새 코드를 보냈어요. 이전 코드는 쓸 수 없어요.',
    en: 'A new code is on its way. The earlier one no longer works.',
  },
  changeEmail: { ko: '이메일 바꾸기', en: 'Change address' },
});
