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
      '{who}, 방향이 맞을 때는 그 구조가 힘이 된다는 건 인정해요.',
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
  blind: {
    gist: ['근거가 부족하다는 점', 'the thin evidence'],
    objection: [
      '{who}, 그쪽 근거가 모자라다면 제 쪽 자료로 조금 메워 볼게요.',
      '{who}, where your evidence runs out, let me see what mine can add.',
    ],
    question: [
      '보이지 않는 부분을 나쁜 소식으로 읽을 필요는 없지 않을까요?',
      "Need we read what we can't see as bad news?",
    ],
    concession: [
      '{who}, 모른다는 것과 나쁘다는 것이 다르다는 데는 동의해요.',
      '{who}, I agree that unknown is not the same as bad.',
    ],
  },
} satisfies Record<string, Exchange>;
