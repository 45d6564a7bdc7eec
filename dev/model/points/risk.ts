import { riskExchanges as over } from '../exchanges/risk';
import { about } from './point';

export const riskPoints = about('risk', [
  {
    when: (f) => f.volatility >= 42,
    lean: -1.3,
    says: [
      '연 변동성이 {volatility:라} [방향을 맞혀도 가는 길에 크게 흔들릴 수 있어요|며칠 사이에도 평가액이 크게 출렁여요].',
      'With volatility at {volatility}, [even being right can be a rough ride|a few days can change the picture].',
    ],
    brief: ['연 변동성이 {volatility:로} 출렁임이 커요.', 'Volatility is high at {volatility}.'],
    exchange: over.swings,
  },
  {
    when: (f) => f.volatility >= 27 && f.volatility < 42,
    lean: -0.3,
    says: [
      '연 변동성은 {volatility:로} [험하지는 않아도 얌전하지도 않아요|마음을 놓을 만큼 낮지는 않아요].',
      'Volatility is {volatility}, [not wild but not tame either|too high to ignore].',
    ],
    brief: [
      '연 변동성이 {volatility:로} 어느 정도 출렁임이 있어요.',
      'Volatility of {volatility} brings some swings.',
    ],
    exchange: over.swings,
  },
  {
    when: (f) => f.volatility < 27,
    lean: 1,
    says: [
      '연 변동성이 {volatility:로} [움직임이 차분한 편이에요|밤잠을 설칠 정도는 아니에요].',
      'Volatility is {volatility}, [which is on the calm side|not the kind that costs you sleep].',
    ],
    brief: ['연 변동성이 {volatility:로} 차분한 편이에요.', 'Volatility is modest at {volatility}.'],
    exchange: over.calm,
  },
  {
    when: (f, stock) => f.maxDrawdown <= -16 && stock.isNew,
    lean: -1,
    says: [
      '그 짧은 기간에도 최대 낙폭이 벌써 {maxDrawdown:예요}.',
      'Even in that short time, its deepest fall is already {maxDrawdown}.',
    ],
    brief: [
      '신규 상장 종목인데 최대 낙폭이 벌써 {maxDrawdown:예요}.',
      'Though newly listed, its deepest fall is already {maxDrawdown}.',
    ],
    exchange: over.fall,
  },
  {
    when: (f, stock) => f.maxDrawdown <= -33 && !stock.isNew,
    lean: -1.2,
    says: [
      '1년 최대 낙폭이 {maxDrawdown:로}, [한번 밀리면 깊게 밀리는 종목이에요|분위기가 바뀌면 바닥이 꽤 멀어요].',
      'Its deepest fall in a year was {maxDrawdown}, so [when it slips, it slips a long way|the floor can be far away].',
    ],
    brief: [
      '1년 최대 낙폭이 {maxDrawdown:로} 깊었어요.',
      'Its deepest fall in a year was a steep {maxDrawdown}.',
    ],
    exchange: over.fall,
  },
  {
    when: (f, stock) => f.maxDrawdown > -33 && f.maxDrawdown <= -16 && !stock.isNew,
    lean: -0.4,
    says: [
      '1년 최대 낙폭이 {maxDrawdown:라} [그만한 조정은 또 올 수 있어요|조정이 남의 일은 아니에요].',
      'Its deepest fall in a year was {maxDrawdown}, and [a dip like that can come again|that was no small dip].',
    ],
    brief: [
      '1년 최대 낙폭이 {maxDrawdown:로} 작지 않았어요.',
      'Its deepest fall in a year was a sizeable {maxDrawdown}.',
    ],
    exchange: over.fall,
  },
  {
    when: (f, stock) => f.maxDrawdown > -16 && !stock.isNew,
    lean: 0.8,
    says: [
      '1년 최대 낙폭이 {maxDrawdown}에 그쳐 [나쁠 때도 크게 무너지지 않았어요|힘든 구간도 잘 버텼어요].',
      'Its deepest fall in a year was only {maxDrawdown}, so [even the bad weeks were bearable|it held up when it mattered].',
    ],
    brief: [
      '1년 최대 낙폭이 {maxDrawdown}에 그쳤어요.',
      'Its deepest fall in a year was a mild {maxDrawdown}.',
    ],
    exchange: over.calm,
  },
  {
    when: (f) => f.beta >= 1.2,
    lean: -0.5,
    says: [
      '베타가 {beta:라} [시장이 기침하면 이 종목은 몸살을 앓아요|시장이 흔들릴 때 더 크게 흔들려요].',
      'With a beta of {beta}, [it catches a cold when the market sneezes|it shakes harder than the market does].',
    ],
    brief: [
      '베타가 {beta:로} 시장보다 크게 움직여요.',
      "A beta of {beta} means bigger moves than the market's.",
    ],
    exchange: over.market,
  },
  {
    when: (f) => f.beta > 0.8 && f.beta < 1.2,
    lean: -0.1,
    says: [
      '베타가 {beta:라} 시장이 밀리면 [같이 밀리는 건 피하기 어려워요|혼자 버티기는 어려워요].',
      'With a beta of {beta}, it [is no shelter when the market falls|tends to go wherever the market goes].',
    ],
    brief: [
      '베타가 {beta:로} 시장과 비슷하게 움직여요.',
      'A beta of {beta} means it moves much like the market.',
    ],
    exchange: over.market,
  },
  {
    when: (f) => f.beta >= 0 && f.beta <= 0.8,
    lean: 0.4,
    says: [
      '베타가 {beta:라} [시장이 흔들려도 덜 휩쓸려요|시장 충격은 덜 타는 편이에요].',
      'With a beta of {beta}, [it is less easily swept along by the market|market shocks reach it softened].',
    ],
    brief: ['베타가 {beta:로} 시장의 영향을 덜 받아요.', "A beta of {beta} softens the market's moves."],
    exchange: over.calm,
  },
  {
    when: (f) => f.debtRatio >= 0 && f.debtRatio < 70,
    lean: 0.9,
    says: [
      '부채비율이 {debtRatio:라} [업황이 나빠져도 버틸 체력은 있어요|빚 때문에 흔들릴 걱정은 적어요].',
      'The debt ratio is {debtRatio}, so [it can sit out a bad year|borrowing is not what would sink it].',
    ],
    brief: [
      '부채비율이 {debtRatio:로} 버틸 여력이 있어요.',
      'A debt ratio of {debtRatio} leaves room to absorb a shock.',
    ],
    exchange: over.sturdy,
  },
  {
    when: (f) => f.debtRatio >= 70 && f.debtRatio < 150,
    lean: 0.2,
    says: [
      '부채비율은 {debtRatio:로} [감당할 만한 수준이에요|가볍지는 않아도 무리는 아니에요].',
      'The debt ratio is {debtRatio}, [which is manageable|not light but no strain].',
    ],
    brief: ['부채비율이 {debtRatio:로} 감당할 만해요.', 'A debt ratio of {debtRatio} is manageable.'],
    exchange: over.sturdy,
  },
  {
    when: (f, stock) => f.debtRatio >= 150 && !stock.isLender && f.roe >= 25,
    lean: 0,
    says: [
      '부채비율 {debtRatio:는} 높지만, 버는 힘이 커서 당장의 짐은 아니에요.',
      'A debt ratio of {debtRatio} is high, but it earns enough to carry that for now.',
    ],
  },
  {
    when: (f, stock) => f.debtRatio >= 150 && !stock.isLender && !(f.roe >= 25),
    lean: -1,
    says: [
      '부채비율이 {debtRatio:라} [업황이 나쁠수록 빚이 무겁게 느껴져요|실수를 받아 줄 여유가 적어요].',
      'The debt ratio is {debtRatio}, [and that load feels heaviest in a bad year|which leaves little room for mistakes].',
    ],
    brief: ['부채비율이 {debtRatio:로} 재무 부담이 커요.', 'A debt ratio of {debtRatio} is a heavy load.'],
    exchange: over.debt,
  },
  {
    when: (f, stock) => f.debtRatio >= 150 && stock.isLender,
    lean: 0,
    says: [
      '부채비율 {debtRatio:는} 커 보이지만, 고객 돈이 부채로 잡히는 금융업에서는 흔한 일이에요.',
      "A debt ratio of {debtRatio} looks alarming, but in finance customers' money counts as debt.",
    ],
  },
  {
    when: (f) => f.netIncome < 0,
    lean: -0.9,
    says: [
      '최근 분기 순이익이 {netIncome:라} 적자가 길어지면 자금 조달이 걱정돼요.',
      'Net income was {netIncome} last quarter, and long losses can force a company to raise money.',
    ],
    brief: [
      '최근 분기 순이익이 {netIncome:로} 적자예요.',
      'Net income was {netIncome} in the latest quarter.',
    ],
    exchange: over.debt,
  },
  {
    when: (f) => !(Math.abs(f.usdKrwChange3m) >= 2),
    lean: -0.2,
    says: [
      '원·달러 환율이 지금의 {usdKrw}보다 내리면 주가가 그대로여도 원화 가치는 줄어요.',
      "If the USD/KRW rate slips from today's {usdKrw}, it is worth less in won even at the same price.",
    ],
  },
  {
    when: (f) => Math.abs(f.usdKrwChange3m) >= 2,
    lean: -0.35,
    says: [
      '3개월 환율 변동이 {usdKrwChange3m}였는데, 달러 자산은 주가가 그대로여도 원화 가치가 달라져요.',
      'The 3-month move in USD/KRW was {usdKrwChange3m}, and that changes its worth in won even if the price stands still.',
    ],
    brief: [
      '3개월 환율 변동이 {usdKrwChange3m:로} 원화 수익에 영향을 줘요.',
      'The 3-month move in USD/KRW of {usdKrwChange3m} feeds into returns in won.',
    ],
  },
]);
