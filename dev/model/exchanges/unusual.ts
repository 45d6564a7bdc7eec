import type { Exchange } from './exchange';

export const unusualExchanges = {
  flagged: {
    gist: ['거래소 조치', "the exchange's action"],
    objection: [
      '{who}, 거래소 조치는 경고이지 결말은 아니에요.',
      "{who}, the exchange's action is a warning, not an ending.",
    ],
    question: [
      '사유가 풀리면 얘기가 달라지지 않나요?',
      "Wouldn't the story change if the cause were cleared?",
    ],
    concession: [
      '{who}, 사유가 풀리면 그림이 달라진다는 건 맞아요.',
      '{who}, yes, the picture changes if the cause is cleared.',
    ],
  },
  decay: {
    gist: ['배수 상품의 구조', 'the daily reset'],
    objection: [
      '{who}, 그 구조는 추세가 한쪽으로 이어질 때는 오히려 힘이 돼요.',
      '{who}, that same design helps when a trend runs one way.',
    ],
    question: ['결국 문제는 구조보다 방향 아닌가요?', "Isn't direction the real question, more than design?"],
    concession: [
      '{who}, 방향이 맞을 때는 그 구조가 힘이 된다는 말은 맞아요.',
      '{who}, I grant that the design helps when the direction is right.',
    ],
  },
  basket: {
    gist: ['자체 실적이 없다는 점', 'the lack of earnings'],
    objection: [
      '{who}, 따져 볼 실적이 없어도 위험은 잴 수 있어요.',
      '{who}, even without earnings there is risk to measure.',
    ],
    question: [
      '담긴 자산이 한꺼번에 밀릴 때도 바구니가 도움이 될까요?',
      'Does a basket help when everything in it falls together?',
    ],
    concession: [
      '{who}, 시장 전체가 밀릴 때는 바구니도 소용없다는 점은 맞아요.',
      '{who}, you are right that a basket is no help when the whole market falls.',
    ],
  },
  unmeasured: {
    gist: ['재지 못한 위험', 'the unmeasured risk'],
    objection: [
      '{who}, 기록이 없다는 건 좋은 쪽으로도 열려 있다는 뜻이에요.',
      '{who}, a blank record leaves room for good surprises too.',
    ],
    question: [
      '보이지 않는 부분을 꼭 나쁜 소식으로 읽어야 하나요?',
      "Must we read what we can't see as bad news?",
    ],
    concession: [
      '{who}, 모른다는 것과 나쁘다는 것이 다르다는 말은 맞아요.',
      "{who}, you're right that unknown is not the same as bad.",
    ],
  },
  noChart: {
    gist: ['읽기 어려운 차트', 'the missing chart'],
    objection: [
      '{who}, 차트를 읽기 어려울 때일수록 사업을 봐야 해요.',
      '{who}, when the chart is silent, the business has to speak.',
    ],
    question: [
      '차트 없이도 회사의 형편은 판단할 수 있지 않을까요?',
      "Can't we judge the company without a chart?",
    ],
    concession: [
      '{who}, 인정해요, 오늘은 장부가 차트보다 할 말이 많네요.',
      '{who}, granted, today the books have more to say than the chart.',
    ],
  },
  noBooks: {
    gist: ['실적 자료의 공백', 'the missing statements'],
    objection: [
      '{who}, 실적을 볼 수 없다는 것 자체가 저에게는 위험이에요.',
      '{who}, not being able to see the earnings is itself a risk to me.',
    ],
    question: [
      '이익을 모르는 채로 지금 가격을 믿어도 될까요?',
      'Can a price be trusted without knowing the profit behind it?',
    ],
    concession: [
      '{who}, 이익을 모르고는 가격을 평가할 수 없다는 데 동의해요.',
      '{who}, I agree that a price cannot be judged without the profit behind it.',
    ],
  },
} satisfies Record<string, Exchange>;
