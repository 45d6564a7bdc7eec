import { defineText } from '@/lib/text/define-text';

export const useAccountText = defineText('account', {
  settings: { ko: '설정', en: 'Settings' },
  language: { ko: '언어', en: 'Language' },
  theme: { ko: '화면 테마', en: 'Theme' },
  auto: { ko: '자동', en: 'Auto' },
  autoDetail: { ko: '기기 설정을 따라요', en: 'Follows your device' },
  // A language goes by its own name, so that it can be found from the other.
  ko: { ko: '한국어', en: '한국어' },
  en: { ko: 'English', en: 'English' },
  light: { ko: '라이트', en: 'Light' },
  dark: { ko: '다크', en: 'Dark' },
  signOut: { ko: '로그아웃', en: 'Sign out' },
  signOutQuestion: { ko: '로그아웃할까요?', en: 'Sign out of Wontak?' },
  signOutDetail: {
    ko: '기록은 계정에 남아 있고, 다시 로그인하면 볼 수 있어요.',
    en: 'Your records stay in your account for when you sign in again.',
  },
  signOutLosesEdits: {
    ko: '아직 보내지 못한 수정이 {{n}}건 있어요. 지금 로그아웃하면 사라져요.',
    en: 'Signing out now discards {{n, counted(one: edit; other: edits)}} that could not be sent yet.',
  },
  discardAndSignOut: { ko: '수정을 버리고 로그아웃', en: 'Discard and sign out' },
  version: { ko: '원탁 버전 {{version}}', en: 'Wontak version {{version}}' },
});
