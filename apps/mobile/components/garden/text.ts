import { formatNumber } from '@wontak/rules/format-number';
import { trial } from '@wontak/rules/garden';
import { defineText } from '@/lib/text/define-text';

export const formatPoints = (points: number, { signed = false } = {}) =>
  `${formatNumber(points, { signed })}\u00a0P`;

const { days } = trial;
const cost = formatPoints(trial.cost);

export const trialProgress = (points: number) => `${Math.min(points, trial.cost)} / ${cost}`;

export const useGardenText = defineText('garden', {
  motto: { ko: '기록이 쌓일수록 나무가 자라요', en: 'Small habits grow a tree' },
  myPoints: { ko: '내 포인트', en: 'My points' },
  streak: { ko: '{{n}}일 연속 출석 중', en: '{{n}}-day streak' },
  noStreak: { ko: '출석으로 물을 주세요', en: 'Check in to water it' },

  seed: { ko: '씨앗', en: 'Seed' },
  sprout: { ko: '새싹', en: 'Sprout' },
  seedling: { ko: '모종', en: 'Seedling' },
  sapling: { ko: '묘목', en: 'Sapling' },
  youngTree: { ko: '어린 나무', en: 'Young tree' },
  blossom: { ko: '꽃 핀 나무', en: 'In blossom' },
  fruit: { ko: '열매 맺은 나무', en: 'Bearing fruit' },
  growsIn: { ko: '{{points}} 더 모으면 자라요', en: 'Grows in {{points}}' },

  missions: { ko: '오늘의 미션', en: "Today's missions" },
  missionsReset: {
    ko: '미션은 자정에 새로 시작해요. 포인트는 그 전에 받아 주세요.',
    en: 'Claim by midnight KST, when missions reset.',
  },
  checkin: { ko: '오늘의 출석', en: 'Daily check-in' },
  debate: { ko: '토론 마치기', en: 'Finish a debate' },
  note: { ko: '메모 남기기', en: 'Write a note' },
  checkIn: { ko: '출석하기', en: 'Check in' },
  dailyReward: { ko: '매일 {{reward}}', en: '{{reward}} a day' },
  streakAndReward: { ko: '{{n}}일 연속 · {{reward}}', en: 'Day {{n}} · {{reward}}' },
  claim: { ko: '{{points}} 받기', en: 'Claim {{points}}' },
  claimed: { ko: '{{points}}를 받았어요', en: 'You earned {{points}}' },
  done: { ko: '완료', en: 'Done' },
  noteHint: { ko: '보유 종목에 메모를 남겨 보세요', en: 'Add a note to one of your holdings' },

  trial: { ko: `Pro ${days}일 체험`, en: `${days}-day Pro trial` },
  trialShort: { ko: '{{points}}만 더 모으면 시작할 수 있어요', en: 'Earn {{points}} more to start it' },
  extensionShort: {
    ko: `{{points}}를 더 모으면 ${days}일 늘릴 수 있어요`,
    en: `Earn {{points}} more to add ${days} days`,
  },
  proUntil: { ko: '{{time}}까지 Pro 이용 중', en: 'You have Pro until {{time}}' },
  subscribed: {
    ko: '구독 중에는 체험을 시작할 수 없어요. 포인트는 사라지지 않아요.',
    en: 'Not available during a subscription. Your points never expire.',
  },
  startTrial: { ko: '체험 시작하기', en: 'Start trial' },
  extendTrial: { ko: `${days}일 늘리기`, en: `Add ${days} days` },
  trialForPoints: { ko: `${cost}로 Pro ${days}일 체험`, en: `Try Pro for ${days} days · ${cost}` },
  earnTrial: { ko: '포인트로 Pro 체험 · {{progress}}', en: 'Earn a Pro trial · {{progress}}' },
  trialQuestion: { ko: `포인트로 Pro ${days}일을 받을까요?`, en: `Get ${days} days of Pro for your points?` },
  trialDetail: {
    ko: `${cost}를 쓰면 {{points}}가 남아요. 기간이 끝나도 결제되지 않아요.`,
    en: `It costs ${cost}, which leaves you {{points}}. Nothing is billed when it ends.`,
  },
  spend: { ko: `${cost} 쓰기`, en: `Spend ${cost}` },
  trialStarted: { ko: `Pro ${days}일을 받았어요`, en: `You got ${days} days of Pro` },

  history: { ko: '포인트 내역', en: 'Points history' },
  bonus: { ko: '보너스', en: 'Bonus' },
  totals: { ko: '보유 {{points}} · 누적 {{earned}}', en: '{{points}} now · {{earned}} earned' },
  noHistory: { ko: '아직 모은 포인트가 없어요', en: 'No points yet' },
  noHistoryHelp: {
    ko: '출석하고, 토론을 마치고, 메모를 남기면 쌓여요.',
    en: 'Check in, finish a debate or write a note to earn some.',
  },
  seeMissions: { ko: '오늘의 미션 보기', en: "See today's missions" },
});
