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
  version: { ko: '앱 버전', en: 'Version' },
  name: { ko: '이름', en: 'Name' },
  changeName: { ko: '이름 바꾸기', en: 'Change your name' },
  nameRule: { ko: '1자에서 {{n}}자까지 쓸 수 있어요.', en: 'Use 1 to {{n}} characters.' },
  review: { ko: '리뷰 남기기', en: 'Leave a review' },
  reviewElsewhere: {
    ko: '여기서는 리뷰 창을 열 수 없어요. App Store나 Google Play에서 설치한 원탁 앱에서 남겨 주세요.',
    en: 'A review cannot be left from here. Please use the Wontak app installed from the App Store or Google Play.',
  },
  deleteAccount: { ko: '회원 탈퇴', en: 'Delete account' },
});

export const useDeletionText = defineText('deletion', {
  question: { ko: '정말 탈퇴할까요?', en: 'Delete your account?' },
  message: {
    ko: '아래 기록이 바로 삭제되고, 되돌릴 수 없어요.',
    en: 'All of this is erased at once, and for good.',
  },
  portfolio: { ko: '보유 종목, 메모, 관심 종목', en: 'Holdings, notes and watchlist' },
  debates: { ko: '토론, 분석, 알림', en: 'Debates, analyses and alerts' },
  keys: { ko: '증권사 연결과 키', en: 'Broker links and their keys' },
  points: { ko: '포인트와 남은 Pro 기간', en: 'Points and days of Pro' },
  billing: {
    ko: '구독이 있다면 스토어에서 따로 해지해야 결제가 멈춰요.',
    en: 'If you have a subscription, it is billed until you cancel it in the store.',
  },
  stillBilled: {
    ko: '구독 중이에요. 탈퇴해도 결제는 계속되니, 스토어에서 먼저 해지해 주세요.',
    en: 'You are subscribed. The store keeps billing after deletion, so cancel there first.',
  },
  kept: {
    ko: '초대 보상 중복을 막는 해시값만 남아요. 다시 가입해도 초대 보상은 받을 수 없어요.',
    en: 'Only a hash of your sign-in stays, so that joining again earns no invite reward.',
  },
  confirm: { ko: '모두 삭제하고 탈퇴', en: 'Delete everything' },
  deleted: { ko: '탈퇴가 완료됐어요', en: 'Your account was deleted' },
});
