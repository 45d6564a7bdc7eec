import type { Exchange } from './exchange';

export const trendExchanges = {
  uptrend: {
    gist: ['오름세', 'the uptrend'],
    objection: [
      '{who}, 주가가 높은 자리에 있다는 건 [결과이지 이유가 아니에요|지나온 길을 보여 줄 뿐이에요].',
      '{who}, a price that stands high is [a result, not a reason|only a record of where it has been].',
    ],
    question: [
      '[나쁜 소식이 나오는 날에도 그 흐름이 버텨 줄까요|악재가 하나 나와도 그 흐름이 이어질까요|뜻밖의 악재 앞에서도 이동평균선이 힘을 쓸까요]?',
      "[Would that trend survive a day of bad news|Can't one bad headline reverse a trend]?",
    ],
    concession: [
      '{who}, [인정해요, 악재 앞에서는 선이 하루 만에도 깨져요|악재는 차트가 못 막는다는 거, 인정해요].',
      '{who}, fair point: [bad news can break any line|no average stops bad news].',
    ],
  },
  downtrend: {
    gist: ['내림세', 'the downtrend'],
    objection: [
      '{who}, 주가가 밀렸다고 [회사까지 그만큼 나빠진 건 아니에요|사업의 값어치까지 같이 내려간 건 아니에요].',
      "{who}, a sagging price [doesn't make the business that much worse|and a failing business are different things].",
    ],
    question: [
      '[차트는 바닥을 지나고 나서야 바닥이었다고 알려 주지 않나요|형편이 먼저 돌아서면 차트가 그 바닥을 제때 알아볼까요]?',
      "[Doesn't a chart only show the bottom once it has passed|Would the chart spot the bottom in time]?",
    ],
    concession: [
      '{who}, [맞아요, 차트는 바닥을 한발 늦게 알려 줘요|차트가 바닥에서 늦는다는 건 인정해요].',
      '{who}, [true, a chart calls the bottom late|I grant that charts are late at the bottom].',
    ],
  },
  rally: {
    gist: ['최근 상승', 'the recent rise'],
    objection: [
      '{who}, 많이 올랐다는 건 [그만큼 기대를 미리 당겨 썼다는 뜻이기도 해요|앞으로 증명할 것도 늘었다는 뜻이에요].',
      '{who}, a good run also means [some of the future has been spent|there is more left to prove].',
    ],
    question: [
      '그 상승에서 실적이 만든 몫과 기대가 만든 몫을 가를 수 있나요?',
      'Can you tell how much of that rise is earnings and how much is hope?',
    ],
    concession: [
      '{who}, 상승이 실적 덕인지 기대 덕인지는 [솔직히 차트로 못 가려요|차트가 말해 주지 않죠, 인정해요].',
      "{who}, granted, the chart can't separate earnings from hope.",
    ],
  },
  slide: {
    gist: ['최근 하락', 'the recent slide'],
    objection: [
      '{who}, 많이 내렸다는 건 [나쁜 소식이 그만큼 값에 들어갔다는 뜻이기도 해요|시장의 눈높이도 낮아졌다는 뜻이에요].',
      '{who}, a slide also means [some of the bad news is already in the price|expectations have come down].',
    ],
    question: [
      '그 하락이 사업 탓인지 분위기 탓인지 차트로 알 수 있나요?',
      'Can the chart tell whether the business or the mood is to blame?',
    ],
    concession: [
      '{who}, 왜 내렸는지까지는 [차트가 말해 주지 않죠, 인정해요|솔직히 차트로 알 수 없어요].',
      '{who}, granted, the chart shows the fall and not its cause.',
    ],
  },
  sideways: {
    gist: ['방향 없는 흐름', 'the lack of direction'],
    objection: [
      '{who}, 주가가 멈춰 있는 동안에도 [사업은 움직여요|회사의 값어치는 달라져요].',
      "{who}, a business keeps moving [while its price stands still|even when the chart doesn't].",
    ],
    question: [
      '결국 이 균형을 깨는 건 다음 실적 아닐까요?',
      "Won't it be the next results that break this balance?",
    ],
    concession: [
      '{who}, 균형을 깨는 계기가 차트 밖에서 온다는 데는 동의해요.',
      '{who}, agreed, whatever breaks the balance will come from outside the chart.',
    ],
  },
  momentum: {
    gist: ['단기 탄력', 'the momentum'],
    objection: [
      '{who}, 보조지표는 며칠만 지나도 표정이 바뀌어요.',
      '{who}, those indicators change their tune within days.',
    ],
    question: ['그 신호가 석 달 뒤까지 유효할까요?', 'Will that signal still mean anything in three months?'],
    concession: [
      '{who}, 보조지표의 유통기한이 짧다는 건 인정해요.',
      '{who}, I admit that indicators have a short shelf life.',
    ],
  },
  flows: {
    gist: ['수급 흐름', 'the flows'],
    objection: [
      '{who}, 외국인과 기관은 환율이나 지수 편입처럼 회사와 상관없는 이유로도 움직여요.',
      '{who}, big investors also move for reasons unrelated to the company, such as currencies and index changes.',
    ],
    question: [
      '그 돈이 회사를 보고 움직였는지 알 수 있나요?',
      'Do we know that the money moved because of the company?',
    ],
    concession: [
      '{who}, 수급의 속사정까지는 알 수 없다는 건 맞아요.',
      '{who}, true, I can see the flows but not the motives.',
    ],
  },
} satisfies Record<string, Exchange>;
