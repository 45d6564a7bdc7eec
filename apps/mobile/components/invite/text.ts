import { INVITE_REWARD_DAYS as DAYS } from '@wontak/contracts/invites';
import { INVITE_CODE_LENGTH } from '@wontak/rules/invite-code';
import { defineText } from '@/lib/text/define-text';

export const useInviteText = defineText('invite', {
  title: { ko: '친구 초대', en: 'Invite friends' },
  offer: { ko: `친구도 나도 Pro ${DAYS}일`, en: `${DAYS} days of Pro each` },
  howItWorks: {
    ko: `친구가 내 코드로 가입할 때마다 ${DAYS}일씩 쌓여요.`,
    en: `Each friend who signs up with your code adds ${DAYS} more.`,
  },
  terms: {
    ko: '원탁에 처음 가입하는 친구만 해당돼요. 탈퇴 후 다시 가입하거나 같은 메일함의 다른 주소로 가입하면 혜택이 없어요.',
    en: 'Only for people new to Wontak. Signing up again, or with another address of the same mailbox, earns nothing.',
  },
  code: { ko: '초대 코드', en: 'Invite code' },
  copy: { ko: '코드 복사', en: 'Copy code' },
  copyCode: { ko: '초대 코드 {{code}} 복사', en: 'Copy invite code {{code}}' },
  codeCopied: { ko: '초대 코드를 복사했어요', en: 'Invite code copied' },
  share: { ko: '초대 링크 보내기', en: 'Share invite link' },
  linkCopied: { ko: '초대 링크를 복사했어요', en: 'Invite link copied' },
  notShared: {
    ko: '복사하거나 보내지 못했어요. 코드를 직접 알려 주세요.',
    en: 'That did not work. Please pass the code on yourself.',
  },
  message: {
    ko: `원탁에서 AI 분석가 셋의 종목 토론을 함께 봐요. 초대 코드로 가입하면 둘 다 Pro ${DAYS}일을 받아요.\n초대 코드: {{code}}\n{{link}}`,
    en: `Watch three AI analysts debate a stock on Wontak. Sign up with my code and we both get ${DAYS} days of Pro.\nInvite code: {{code}}\n{{link}}`,
  },
  appLink: { ko: '앱을 설치했다면: {{link}}', en: 'If you have the app: {{link}}' },

  friends: { ko: '가입한 친구', en: 'Friends who joined' },
  tally: { ko: '{{joined}}명 · Pro {{days}}일 받음', en: '{{joined}} joined · {{days}} days earned' },
  noFriends: { ko: '아직 가입한 친구가 없어요', en: 'Nobody has joined yet' },
  noFriendsHelp: {
    ko: '링크를 보내면 코드가 자동으로 입력돼요.',
    en: 'Your link fills in the code for them.',
  },
  daysAdded: { ko: `+${DAYS}일`, en: `+${DAYS} days` },
  noReward: { ko: '혜택 없음', en: 'No reward' },

  haveCode: { ko: '초대 코드가 있어요', en: 'I have an invite code' },
  placeholder: { ko: `영문·숫자 ${INVITE_CODE_LENGTH}자리`, en: `${INVITE_CODE_LENGTH} letters and digits` },
  fieldHint: {
    ko: `처음 가입하면 친구도 나도 Pro ${DAYS}일을 받아요.`,
    en: `New here? You both get ${DAYS} days of Pro.`,
  },
  rewarded: { ko: `Pro ${DAYS}일을 받았어요`, en: `You have ${DAYS} days of Pro` },
  rewardedWhy: {
    ko: '초대한 친구도 함께 받았어요.\n기간이 끝나도 결제되지 않아요.',
    en: 'So does the friend who invited you. Nothing is charged when they end.',
  },
  notRewarded: { ko: '초대 혜택은 적용되지 않았어요', en: 'No invite reward this time' },
  existingAccountWhy: {
    ko: '이미 가입한 계정으로 로그인했어요. 초대 코드는 처음 가입할 때만 쓸 수 있어요.',
    en: 'You are signed in to an account that you already had. Invite codes are for new accounts.',
  },
  joinedBeforeWhy: {
    ko: '계정은 만들어졌어요. 다만 같은 메일함이나 소셜 계정으로 가입한 적이 있어 혜택은 드릴 수 없어요.',
    en: 'Your account is ready, but this mailbox or social account has signed up before.',
  },
  continue: { ko: '계속하기', en: 'Continue' },
});
