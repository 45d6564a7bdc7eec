import { defineText } from '@/lib/text/define-text';

export const useConsentText = defineText('consent', {
  title: { ko: '시작하기 전에', en: 'Before you start' },
  subtitle: { ko: '네 가지만 확인해 주세요', en: 'Four things to know' },
  reference: { ko: '투자 참고 정보예요', en: 'Reference information only' },
  referenceDetail: {
    ko: '원탁의 토론과 분석은 투자 자문이나 매매 권유가 아닙니다.',
    en: 'Nothing in Wontak is investment advice or a recommendation to trade.',
  },
  fallible: { ko: 'AI는 틀릴 수 있어요', en: 'AI can be wrong' },
  fallibleDetail: {
    ko: '수치는 자료와 대조하지만 해석과 판단은 틀릴 수 있습니다. 투자 결정과 그 결과의 책임은 본인에게 있습니다.',
    en: 'Figures are checked against the data, but the reasoning may still be mistaken. You decide, and you are responsible for the outcome.',
  },
  data: { ko: '일부 정보가 AI 모델에 전달돼요', en: 'What the AI model receives' },
  dataDetail: {
    ko: '답변을 만들 때만 보냅니다.',
    en: 'It is sent only to write a reply to you.',
  },
  sent: { ko: '보내는 정보', en: 'Sent' },
  sentDetail: {
    ko: '질문, 메모, 보유 종목의 이름·비중·수익률, 현금 비중, 지난 토론의 판단',
    en: 'Your questions, notes and past judgments, your holdings’ names, weights and returns, and your cash weight',
  },
  neverSent: { ko: '보내지 않는 정보', en: 'Never sent' },
  neverSentDetail: {
    ko: '이름, 이메일, 계좌번호, 증권사 키',
    en: 'Your name, e-mail, account numbers and broker keys',
  },
  independent: { ko: 'AI 제공사와 무관해요', en: 'No tie to any AI provider' },
  independentDetail: {
    ko: '원탁은 어떤 AI 제공사와도 제휴하지 않았으며, 그 보증을 받지 않습니다.',
    en: 'No AI provider is affiliated with Wontak or endorses it.',
  },
  scope: {
    ko: '시작하면 만 14세 이상임을 확인하고, 위 내용과 이용약관, 개인정보 처리방침에 동의하게 돼요.',
    en: 'By continuing you confirm that you are 14 or older, and accept the above, the terms and the privacy policy.',
  },
  agree: { ko: '동의하고 시작하기', en: 'Agree and continue' },
  decline: { ko: '동의하지 않고 로그아웃', en: 'Decline and sign out' },
});
