import { defineText } from '@/lib/text/define-text';

export const usePrechatText = defineText('prechat', {
  greeting: {
    ko: '토론 전에 궁금한 점이 있나요? 여기서 나눈 이야기는 세 분석가에게 그대로 전할게요.',
    en: "Anything you'd like to ask before the debate? I'll pass what we say here on to the three analysts.",
  },
  ask: { ko: '사회자에게 묻기', en: 'Ask the moderator' },
  send: { ko: '보내기', en: 'Send' },
  askedToday: {
    ko: '오늘 질문 {{limit}}개 중 {{used}}개 사용',
    en: '{{used}} of {{limit}} questions used today',
  },
  tooLong: {
    ko: '{{limit}}자까지 보낼 수 있어요. 지금은 {{length}}자예요.',
    en: 'A message can have {{limit}} characters. This one has {{length}}.',
  },
  thinking: { ko: '가온이 자료를 살펴보고 있어요', en: 'Gaon is looking at the data' },
  unanswered: { ko: '답을 받지 못했어요. {{reason}}', en: 'No answer came. {{reason}}' },
  pickAnother: { ko: '다른 종목 고르기', en: 'Pick another stock' },
  startDebate: { ko: '토론 시작', en: 'Start debate' },
  newChat: { ko: '새 대화', en: 'New chat' },
  newChatTitle: { ko: '대화를 새로 시작할까요?', en: 'Start a new chat?' },
  newChatMessage: {
    ko: '지금까지 나눈 이야기는 이 화면에서 사라지고, 다음 토론에 전해지지 않아요.',
    en: 'What was said so far leaves this screen, and is not passed on to the next debate.',
  },
  askRisk: { ko: '가장 큰 위험은?', en: 'Biggest risk?' },
  askEarnings: { ko: '실적은 어때요?', en: 'How are earnings?' },
  askValuation: { ko: '비싼 편인가요?', en: 'Is it expensive?' },
  askTrend: { ko: '요즘 추세는요?', en: "How's the trend?" },
  askDividend: { ko: '배당은 얼마나 줘요?', en: 'What about dividends?' },
});
