import type { LegalDocument } from './document';

/** What follows the four points of the consent screen. */
export const disclaimerSections: LegalDocument['sections'] = [
  {
    heading: { ko: '판단을 읽을 때', en: 'When you read a judgment' },
    points: [
      {
        ko: '분석가와 사회자는 모두 생성형 AI이며, 사람이 그 내용을 검토하지 않습니다. 같은 종목이라도 토론할 때마다 판단이 달라질 수 있습니다.',
        en: 'The analysts and the moderator are generative AI, and no person reviews what they say. Two debates on one stock can end differently.',
      },
      {
        ko: '긍정·중립·부정은 토론 당시의 근거를 요약한 것으로, 주가 전망이 아닙니다.',
        en: 'Positive, Neutral and Negative sum up the evidence at the time of the debate. They do not forecast the price.',
      },
      {
        ko: '주식 투자는 원금 손실이 날 수 있고, 해외 주식에는 환율 위험이 더해집니다. 과거의 성과는 미래의 수익을 보장하지 않습니다.',
        en: 'You can lose the money you invest, and foreign stocks add currency risk. Past results promise nothing about the future.',
      },
    ],
  },
  {
    heading: { ko: '시세와 알림', en: 'Prices and alerts' },
    points: [
      {
        ko: '시세, 재무 수치, 배당 일정은 외부 자료이며 늦거나 틀릴 수 있습니다. 기준 시각을 함께 확인하시기 바랍니다.',
        en: 'Prices, financial figures and dividend dates come from outside sources, and can be late or wrong. Check the time shown beside them.',
      },
      {
        ko: '알림은 늦거나 누락될 수 있으며 증권사의 주문 기능을 대신하지 않습니다.',
        en: 'An alert can come late or not at all, and is no substitute for an order at your broker.',
      },
      {
        ko: '평가 손익과 예상 배당금에는 세금과 수수료가 반영되어 있지 않습니다.',
        en: 'Gains, losses and expected dividends are shown before taxes and fees.',
      },
    ],
  },
];
