import type { Exchange } from './exchange';

export const riskExchanges = {
  swings: {
    gist: ['출렁임', 'the swings'],
    objection: [
      '{who}, [흔들리는 폭과 가는 방향은 다른 얘기예요|출렁임은 아래로만이 아니라 위로도 나요].',
      '{who}, [how hard it shakes and where it heads are different things|swings go up as well as down].',
    ],
    question: [
      '[흔들린다는 것만으로 방향까지 말할 수 있나요|그 출렁임이 어느 쪽으로 날지도 알 수 있나요]?',
      '[Can swings alone tell us the direction|Do those swings say which way]?',
    ],
    concession: [
      '{who}, 출렁임이 방향까지 알려 주지는 않는다는 [지적은 맞아요|점은 받아들일게요].',
      "{who}, you're right that swings say nothing about direction.",
    ],
  },
  market: {
    gist: ['시장 충격', 'a market shock'],
    objection: [
      '{who}, [시장을 따라 내린다면 오를 때도 따라 올라요|베타는 시장이 오를 때도 똑같이 작동해요].',
      '{who}, [what follows the market down follows it up too|beta works the same way when the market rises].',
    ],
    question: [
      '[시장이 밀린다는 전제부터가 가정 아닌가요|그건 이 종목보다 시장 걱정 아닌가요]?',
      "[Isn't a falling market itself just an assumption|Isn't that a worry about the market more than this stock]?",
    ],
    concession: [
      '{who} 말대로 시장이 밀릴지는 [저도 장담할 수 없어요|저도 알 수 없어요].',
      "{who}, you're right, I don't know that the market will fall.",
    ],
  },
  fall: {
    gist: ['낙폭', 'the depth of its falls'],
    objection: [
      '{who}, 그 낙폭은 [백미러에 비친 풍경이에요|가장 나빴던 구간만 잘라 낸 숫자예요].',
      '{who}, that fall is [the view in the rear mirror|the single worst stretch of the year].',
    ],
    question: [
      '[지나간 낙폭이 앞으로 석 달의 잣대가 되나요|그때 그만큼 밀렸다고 이번에도 그럴까요]?',
      '[Is a past fall the right yardstick for the next three months|Why would the next dip match the last one]?',
    ],
    concession: [
      '{who}, 지난 낙폭이 [꼭 되풀이되지는 않는다는 점은 받아들일게요|예측이 아니라 가정이라는 건 맞아요].',
      '{who}, I accept that a past fall is a what-if and not a forecast.',
    ],
  },
  calm: {
    gist: ['차분한 움직임', 'its steadiness'],
    objection: [
      '{who}, [조용하다고 안전한 건 아니에요|덜 흔들리면서 천천히 밀리는 종목도 있어요].',
      '{who}, [quiet is not the same as safe|a stock can sink slowly without ever shaking].',
    ],
    question: [
      '[덜 흔들린다는 게 오를 이유가 되나요|차분하다는 것만으로 주가가 위로 가나요|안 다치는 것과 오르는 것은 다른 얘기 아닌가요]?',
      '[Is being calm any reason for it to rise|Does a smooth ride mean it is going anywhere]?',
    ],
    concession: [
      '{who}, 덜 흔들린다고 오르는 건 아니라는 [말은 맞아요|점은 받아들일게요].',
      "{who}, you're right that calm alone lifts nothing.",
    ],
  },
  sturdy: {
    gist: ['재무 체력', 'the balance sheet'],
    objection: [
      '{who}, 재무가 튼튼한 회사도 [주가는 얼마든지 밀려요|주가까지 튼튼한 건 아니에요].',
      '{who}, sound companies [have falling share prices all the time|can still have weak charts].',
    ],
    question: [
      '재무 체력이 석 달 안의 주가까지 지켜 주나요?',
      'Does a balance sheet protect the price over three months?',
    ],
    concession: [
      '{who}, 재무 체력이 지켜 주는 건 회사이지 주가가 아니라는 말은 맞아요.',
      '{who}, I concede that a balance sheet protects the company and not its price.',
    ],
  },
  debt: {
    gist: ['재무 부담', 'the financial strain'],
    objection: [
      '{who}, 재무 부담은 [시장이 이미 아는 얘기예요|어제오늘 나온 소식이 아니에요].',
      '{who}, the market [already knows about the finances|read those accounts long ago].',
    ],
    question: [
      '다 알려진 부담이 앞으로 석 달을 새로 흔들까요?',
      'Will a strain that everyone knows about move the next three months?',
    ],
    concession: [
      '{who}, 재무 부담이 새 소식은 아니라는 건 맞아요.',
      "{who}, it's true that the financial strain is not news.",
    ],
  },
  concentration: {
    gist: ['쏠림', 'the concentration'],
    objection: [
      '{who}, 비중은 [계좌의 사정이고 주가는 그걸 모르고 움직여요|계좌 얘기이지 종목 얘기는 아니에요].',
      "{who}, [the market doesn't know how much anyone holds|weight describes the account, not the stock].",
    ],
    question: [
      '비중이 작았더라도 이 종목을 똑같이 걱정하셨을까요?',
      'Would you worry as much if the position were small?',
    ],
    concession: [
      '{who} 말이 맞아요, 비중이 작았다면 제 걱정도 훨씬 덜했을 거예요.',
      "{who}, you're right, with a small position I would worry far less.",
    ],
  },
} satisfies Record<string, Exchange>;
