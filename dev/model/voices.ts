import type { Analyst } from '@wontak/contracts/conversations';
import type { Judgment } from '@wontak/contracts/facts';
import type { Wording } from './wording';

type ByStance = Record<Judgment | 'unsure', Wording>;

interface Voice {
  opens: ByStance;
  /** Takes up a colleague's claim, `{gist}`, when there is nothing to set against it. */
  agrees: Wording;
  /** Leads from that agreement into a question all the same. */
  presses: Wording;
  /** Leads from a concession back to the analyst's own case. */
  insists: Wording;
  /** The same for a neutral analyst, who has no case to return to. */
  adds: Wording;
  closes: ByStance;
}

const risk: Voice = {
  opens: {
    positive: [
      '[걱정거리부터 찾아봤는데 생각보다 많지 않네요|잘못될 구석을 찾는 게 제 일인데, 오늘은 할 말이 적어요].',
      '[I went looking for trouble and found less than I expected|My job is to find what can go wrong, and today the list is short].',
    ],
    neutral: [
      '[저는 얼마나 벌지보다 틀렸을 때 얼마나 아플지부터 볼게요|기대를 말하기 전에 짚고 갈 곳이 있어요|좋은 얘기는 두 분께 맡기고, 저는 잘못될 경우를 볼게요].',
      "[I'll start with how much it hurts if we are wrong|A few things need saying before we get to the hopes|I'll leave the hopes to my colleagues and look at what can go wrong].",
    ],
    negative: [
      '[솔직히 마음이 편한 종목은 아니에요|수익을 말하기 전에 잃을 수 있는 크기부터 볼게요|저는 걱정부터 꺼내야겠어요].',
      '[Frankly, this one makes me uneasy|Before anyone talks about gains, I want to measure the possible loss|I have to begin with a worry].',
    ],
    unsure: ['오늘은 모르는 것부터 말씀드릴게요.', "Let me begin with what we don't know."],
  },
  agrees: [
    '{who}이 짚은 {gist:는} [제 자료와도 맞아떨어져요|저도 눈여겨봤어요].',
    '{who}, what you say about {gist} [looks the same from the risk side|squares with my own figures].',
  ],
  presses: ['그래도 하나 묻자면,', 'I still have to ask:'],
  insists: ['그렇다 해도', 'Even so,'],
  adds: ['하나 더 짚자면,', 'One more thing:'],
  closes: {
    positive: [
      '[감당할 만한 위험이라 제 의견은 긍정이고|위험만 놓고 보면 저는 긍정이고], 출렁임이 갑자기 커지는지가 살펴볼 요인이에요.',
      '[The risks look bearable, so I am positive|On risk alone I am positive], and the factor to consider is any sudden rise in its swings.',
    ],
    neutral: [
      '[제 의견은 중립이고|저는 중립이고], 조정이 왔을 때 [견딜 만한 폭인지가|어디까지 감당할 수 있는지가] 살펴볼 요인이에요.',
      '[I end up neutral|I stay neutral], and the factor to consider is how deep a dip you could live with.',
    ],
    negative: [
      '[틀렸을 때 치를 값이 커서 제 의견은 부정이고|잃을 수 있는 폭이 커서 저는 부정이고], 이 위험들이 잦아드는지가 살펴볼 요인이에요.',
      '[Being wrong here costs too much, so I am negative|The room to lose is wide, so I am negative], and the factor to consider is whether these risks ease.',
    ],
    unsure: [
      '위험의 크기를 다 재지 못했으니 제 의견은 중립이에요.',
      'Since I could not size the whole risk, I am neutral.',
    ],
  },
};

const technical: Voice = {
  opens: {
    positive: [
      '[결론부터요, 흐름은 위쪽이에요|차트는 분명해요, 오름세예요|지금은 사는 쪽이 이기고 있어요].',
      '[Verdict first: the trend is up|The chart is clear, and it points up|Buyers are winning right now].',
    ],
    neutral: [
      '[차트는 아직 마음을 못 정했어요|신호가 엇갈려요|지금은 줄다리기 중이에요].',
      "[The chart hasn't made up its mind|The signals are split|It's a tug of war].",
    ],
    negative: [
      '[결론부터요, 흐름은 아래쪽이에요|차트가 무거워요|지금은 파는 쪽이 이기고 있어요].',
      '[Verdict first: the trend is down|This chart is heavy|Sellers are winning right now].',
    ],
    unsure: ['오늘은 읽을 차트가 마땅치 않아요.', "There isn't much of a chart to read today."],
  },
  agrees: [
    '{who}, {gist} 얘기는 [시장 분위기와도 맞아떨어져요|제가 보는 신호와도 통해요].',
    '{who}, I hear you on {gist}, and [the market is saying the same|my signals agree].',
  ],
  presses: ['그런데', 'But'],
  insists: ['그래도', 'Still,'],
  adds: ['참고로', 'For the record,'],
  closes: {
    positive: [
      '[저는 긍정이에요|흐름이 살아 있으니 긍정이에요].',
      "[I'm positive|The trend is alive, so I'm positive].",
    ],
    neutral: [
      '[저는 중립이에요|방향이 나올 때까지 중립이에요].',
      "[I'm neutral|I'm neutral until it picks a side].",
    ],
    negative: [
      '[저는 부정이에요|돌아섰다는 신호가 없으니 부정이에요].',
      "[I'm negative|The trend is against it, so I'm negative].",
    ],
    unsure: [
      '읽을 수 있는 신호가 나올 때까지 저는 중립이에요.',
      "I'm neutral until there is a signal to read.",
    ],
  },
};

const fundamental: Voice = {
  opens: {
    positive: [
      '[차트는 잠시 접어 두고 장부를 펴 보면, 기댈 만한 숫자가 보여요|주가는 결국 이익을 따라가는데, 이 회사는 그 바탕이 괜찮아요|실적을 차근차근 읽어 보면 반가운 대목이 많아요].',
      '[Set the chart aside and open the books, and you find numbers to lean on|Prices follow profit in the end, and here the groundwork is sound|Read the results slowly and there is a good deal to like].',
    ],
    neutral: [
      '[장부를 펴 보면 반가운 대목과 아쉬운 대목이 함께 있어요|실적을 차근차근 읽어 봐도 한쪽으로 기울지는 않아요].',
      '[Open the books and you find something to like and something to doubt|Read slowly, the results do not lean far either way].',
    ],
    negative: [
      '[장부를 차근차근 넘겨 보면 아쉬운 대목이 많아요|주가는 결국 이익을 따라가는데, 그 바탕이 약해요].',
      '[Open the books and there is a good deal to doubt|Prices follow profit in the end, and here the groundwork is weak].',
    ],
    unsure: [
      '저는 늘 장부부터 펴는데, 오늘은 사정이 조금 달라요.',
      'I always begin with the books, but today is a little different.',
    ],
  },
  agrees: [
    '{who}이 본 {gist}에는 [장부에서도 찾을 수 있는 이유가 있어요|그럴 만한 까닭이 있어요].',
    '{who}, [the books offer a reason for|there is a cause behind] {gist}.',
  ],
  presses: ['그래도 여쭙자면,', 'May I ask, though:'],
  insists: ['하지만', 'All the same,'],
  adds: ['한편', 'Meanwhile,'],
  closes: {
    positive: [
      '[버는 힘을 믿고 저는 긍정으로 보지만|사업이 받쳐 주니 제 의견은 긍정이지만], 다음 분기에 이익률이 꺾이면 생각을 고칠게요.',
      '[I trust the earning power and come down positive|With the business behind it I am positive], though a weaker margin next quarter would change my mind.',
    ],
    neutral: [
      '[저는 중립이고|제 의견은 중립이고], 다음 분기에 매출과 이익률이 같은 쪽을 가리키는지가 살펴볼 요인이에요.',
      'I come down neutral, and the factor to consider is whether sales and margin point the same way next quarter.',
    ],
    negative: [
      '[숫자가 돌아서기 전까지 저는 부정이고|지금의 실적으로는 부정이고], 다음 분기에 이익률이 살아나면 기꺼이 생각을 고칠게요.',
      '[Until the numbers turn I am negative|On these results I am negative], and a better margin next quarter would gladly change my mind.',
    ],
    unsure: [
      '이익으로 확인하지 못한 것에는 점수를 매기지 않는 게 제 원칙이라 중립이에요.',
      'I do not grade what I cannot check against earnings, so I am neutral.',
    ],
  },
};

export const voices: Record<Analyst, Voice> = { risk, technical, fundamental };
