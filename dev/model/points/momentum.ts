import { trendExchanges as over } from '../exchanges/trend';
import { about } from './point';

export const momentumPoints = about('trend', [
  {
    when: (f) => f.rsi14 >= 70,
    lean: -0.6,
    says: [
      'RSI가 {rsi14:로} 과열권이라 [속도는 부담스러워요|숨이 찰 때가 됐어요].',
      'RSI is {rsi14}, which is overheated, so [the pace is a worry|it may be running out of breath].',
    ],
    brief: ['RSI가 {rsi14:로} 과열 구간에 있어요.', 'RSI is in overheated territory at {rsi14}.'],
    exchange: over.momentum,
  },
  {
    when: (f) => f.rsi14 >= 55 && f.rsi14 < 70,
    lean: 0.6,
    says: [
      'RSI는 {rsi14:로} [힘은 있는데 과열은 아니에요|달아오르지 않은 채 힘이 실려 있어요].',
      'RSI is {rsi14}: [strong, but not overheated|firm, with no sign of froth].',
    ],
    brief: [
      'RSI가 {rsi14:로} 과열 없이 힘이 실려 있어요.',
      'RSI is firm at {rsi14} without being overheated.',
    ],
    exchange: over.momentum,
  },
  {
    when: (f) => f.rsi14 > 45 && f.rsi14 < 55,
    lean: 0,
    says: [
      'RSI는 {rsi14:로} [사는 힘과 파는 힘이 팽팽해요|어느 쪽으로도 기울지 않았어요].',
      'RSI is {rsi14}, [so buyers and sellers are evenly matched|right in the middle].',
    ],
    brief: ['RSI가 {rsi14:로} 중립 구간이에요.', 'RSI is neutral at {rsi14}.'],
    exchange: over.sideways,
  },
  {
    when: (f) => f.rsi14 > 30 && f.rsi14 <= 45,
    lean: -0.6,
    says: [
      'RSI는 {rsi14:로} [기운이 한풀 꺾여 있어요|당장은 힘이 빠져 있어요].',
      'RSI is {rsi14}: [on the soft side|short of energy for now].',
    ],
    brief: ['RSI가 {rsi14:로} 힘이 약해요.', 'RSI is soft at {rsi14}.'],
    exchange: over.momentum,
  },
  {
    when: (f) => f.rsi14 <= 30,
    lean: 0.3,
    says: [
      'RSI가 {rsi14:로} 과매도 구간이라 [파는 쪽도 지칠 만한 자리예요|짧은 되돌림은 나올 수 있어요].',
      'RSI is oversold at {rsi14}, so [sellers may be tiring|a short rebound would be no surprise].',
    ],
    brief: ['RSI가 {rsi14:로} 과매도 구간이에요.', 'RSI is in oversold territory at {rsi14}.'],
    exchange: over.momentum,
  },
  {
    when: (f) => f.macd > f.macdSignal,
    lean: 0.5,
    says: [
      'MACD가 시그널선 위에 있어 [단기 탄력은 위쪽이에요|오르는 힘이 붙고 있어요].',
      'MACD is above its signal line, so [short-term momentum points up|momentum is building].',
    ],
    exchange: over.momentum,
  },
  {
    when: (f) => f.macd < f.macdSignal,
    lean: -0.5,
    says: [
      'MACD가 시그널선 아래에 있어 [단기 탄력은 식고 있어요|밀어 올리는 힘은 약해요].',
      'MACD is under its signal line, so [short-term momentum is fading|the push is weakening].',
    ],
    exchange: over.momentum,
  },
  {
    when: (f) => f.return1m >= 2,
    lean: 0.3,
    says: [
      '최근 한 달만 보면 {~return1m} 올라 [발걸음이 가벼워요|분위기가 좋아요].',
      'Over the past month it has gained {~return1m}, [so the mood is good|a lively stretch].',
    ],
    brief: ['최근 한 달 동안 {~return1m} 올랐어요.', 'It rose {~return1m} over the past month.'],
    exchange: over.rally,
  },
  {
    when: (f) => f.return1m <= -2,
    lean: -0.3,
    says: [
      '최근 한 달만 보면 {~return1m} 내려 [분위기가 가라앉아 있어요|기세가 꺾여 있어요].',
      'Over the past month it has lost {~return1m}, [so the mood is subdued|a tired stretch].',
    ],
    brief: ['최근 한 달 동안 {~return1m} 내렸어요.', 'It fell {~return1m} over the past month.'],
    exchange: over.slide,
  },
  {
    when: (f) => f.volumeRatio >= 1.5,
    lean: 0,
    says: [
      '거래량이 평소의 {volumeRatio:로} [시장의 눈이 쏠려 있어요|손바뀜이 활발해요].',
      'Volume is {volumeRatio} its average, so [the market is paying attention|plenty of shares are changing hands].',
    ],
  },
  {
    when: (f) => f.volumeRatio <= 0.7,
    lean: -0.1,
    says: [
      '거래량은 평소의 {volumeRatio:로} [관심이 식어 있어요|한산해요].',
      'Volume is only {volumeRatio} its average, so [interest is thin|there is little conviction].',
    ],
  },
  {
    when: () => true,
    lean: 0,
    says: [
      '최근 1주 수익률은 {return1w}인데, 방향을 말하기엔 짧은 기간이에요.',
      'The 1-week return is {return1w}, too short a span to call a direction.',
    ],
    brief: ['최근 1주 수익률은 {return1w:예요}.', 'The 1-week return is {return1w}.'],
  },
  {
    when: () => true,
    lean: 0,
    says: [
      '전일 대비 등락률은 {dayChange}지만, 하루 움직임은 추세가 아니에요.',
      "The day's change is {dayChange}, but one day is not a trend.",
    ],
    brief: ['전일 대비 등락률은 {dayChange:예요}.', "The day's change is {dayChange}."],
  },
]);

export const flowPoints = about('flows', [
  {
    when: (f) => f.foreignFlow > 0 && f.institutionalFlow > 0,
    lean: 0.9,
    says: [
      '최근 20일 동안 외국인이 {~foreignFlow:를} 순매수했고 [기관도 같은 편이에요|기관까지 가세했어요].',
      'Foreign investors bought a net {~foreignFlow} over 20 days, [and institutions are on the same side|with institutions joining in].',
    ],
    brief: [
      '외국인이 20일 동안 {~foreignFlow:를} 순매수했고 기관도 함께 샀어요.',
      'Foreign investors bought a net {~foreignFlow} in 20 days, and institutions bought too.',
    ],
    exchange: over.flows,
  },
  {
    when: (f) => f.foreignFlow < 0 && f.institutionalFlow < 0,
    lean: -0.9,
    says: [
      '최근 20일 동안 외국인이 {~foreignFlow:를} 순매도했고 [기관도 받아 주지 않았어요|기관까지 등을 돌렸어요].',
      "Foreign investors sold a net {~foreignFlow} over 20 days, [and institutions didn't step in|with institutions leaving too].",
    ],
    brief: [
      '외국인이 20일 동안 {~foreignFlow:를} 순매도했고 기관도 함께 팔았어요.',
      'Foreign investors sold a net {~foreignFlow} in 20 days, and institutions sold too.',
    ],
    exchange: over.flows,
  },
  {
    when: (f) => f.foreignFlow > 0 && f.institutionalFlow < 0,
    lean: 0.35,
    says: [
      '기관은 팔았지만, 외국인은 20일 동안 {~foreignFlow:를} 순매수했어요.',
      'Institutions were sellers, but foreign investors bought a net {~foreignFlow} over 20 days.',
    ],
    brief: [
      '외국인이 20일 동안 {~foreignFlow:를} 순매수했고 기관은 팔았어요.',
      'Foreign investors bought a net {~foreignFlow} in 20 days, while institutions sold.',
    ],
    exchange: over.flows,
  },
  {
    when: (f) => f.foreignFlow < 0 && f.institutionalFlow > 0,
    lean: -0.35,
    says: [
      '기관은 샀지만, 외국인은 20일 동안 {~foreignFlow:를} 순매도했어요.',
      'Institutions were buyers, but foreign investors sold a net {~foreignFlow} over 20 days.',
    ],
    brief: [
      '외국인이 20일 동안 {~foreignFlow:를} 순매도했고 기관은 샀어요.',
      'Foreign investors sold a net {~foreignFlow} in 20 days, while institutions bought.',
    ],
    exchange: over.flows,
  },
]);
