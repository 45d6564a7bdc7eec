import { trendExchanges as over } from '../exchanges/trend';
import { about } from './point';

export const trendPoints = about('trend', [
  {
    when: (f) => f.sma60Gap >= 1.5 && f.sma20Gap >= 0,
    lean: (f) => (f.sma60Gap >= 4 ? 1.6 : 0.9),
    says: [
      '주가가 60일선보다 {~sma60Gap} 위에 있고 [20일선도 지키고 있어요|20일선까지 타고 가는 중이에요].',
      'The price is {~sma60Gap} above its 60-day average [and holding the 20-day line too|with the 20-day line under it as well].',
    ],
    brief: [
      '주가가 60일선보다 {~sma60Gap} 높아 오름세가 살아 있어요.',
      'The uptrend is intact, with the price {~sma60Gap} above its 60-day average.',
    ],
    exchange: over.uptrend,
  },
  {
    when: (f) => f.sma60Gap >= 1.5 && f.sma20Gap < 0,
    lean: 0.8,
    says: [
      '20일선은 내줬지만, 아직 60일선보다 {~sma60Gap} 위라 [숨 고르기에 가까워요|큰 흐름은 꺾이지 않았어요].',
      'It has lost the 20-day line, but at {~sma60Gap} above the 60-day average [this looks like a breather|the larger trend is unbroken].',
    ],
    brief: [
      '단기 조정에도 주가가 60일선보다 {~sma60Gap} 높아요.',
      'Despite a dip, the price is {~sma60Gap} above its 60-day average.',
    ],
    exchange: over.uptrend,
  },
  {
    when: (f) => f.sma60Gap <= -1.5 && f.sma20Gap > 0,
    lean: -0.8,
    says: [
      '20일선은 되찾았지만, 아직 60일선보다 {~sma60Gap} 아래라 [짧은 반등에 그치고 있어요|추세가 돌아섰다고 하긴 일러요].',
      'It has regained the 20-day line, but at {~sma60Gap} below the 60-day average [this is only a bounce|the trend has not turned].',
    ],
    brief: [
      '반등에도 주가가 60일선보다 {~sma60Gap} 낮아요.',
      'Despite a bounce, the price is {~sma60Gap} below its 60-day average.',
    ],
    exchange: over.downtrend,
  },
  {
    when: (f) => f.sma60Gap <= -1.5 && f.sma20Gap <= 0,
    lean: (f) => (f.sma60Gap <= -4 ? -1.6 : -0.9),
    says: [
      '주가가 60일선보다 {~sma60Gap} 아래에 있고 [20일선조차 못 넘고 있어요|20일선에도 막혀 있어요].',
      "The price is {~sma60Gap} below its 60-day average [and can't even clear the 20-day line|with the 20-day line overhead too].",
    ],
    brief: [
      '주가가 60일선보다 {~sma60Gap} 낮아 내림세가 이어지고 있어요.',
      'The downtrend continues, with the price {~sma60Gap} below its 60-day average.',
    ],
    exchange: over.downtrend,
  },
  {
    when: (f) => Math.abs(f.sma60Gap) < 1.5,
    lean: 0,
    says: [
      '주가가 60일선 대비 {sma60Gap:로} [선에 딱 붙어 있어요|딱 갈림길에 서 있어요].',
      'The gap to the 60-day average is just {sma60Gap}, so the price is [sitting right on the line|at a crossroads].',
    ],
    brief: [
      '주가가 60일선 대비 {sma60Gap:로} 방향을 정하지 못했어요.',
      'The gap to the 60-day average is {sma60Gap}, which gives no direction.',
    ],
    exchange: over.sideways,
  },
  {
    when: (f) => f.return3m >= 5 && f.excessReturn3m >= 1,
    lean: 1.2,
    says: [
      '3개월 동안 {~return3m} 올랐고, 지수 대비로도 {excessReturn3m:라} [시장 덕만 본 게 아니에요|제 힘으로 오른 거예요].',
      "It is up {~return3m} in three months and {~excessReturn3m} ahead of the index, so [this isn't just the tide|it is moving under its own power].",
    ],
    brief: [
      '3개월 동안 {~return3m} 올라 시장을 앞섰어요.',
      'It rose {~return3m} in three months, beating the market.',
    ],
    exchange: over.rally,
  },
  {
    when: (f) => f.return3m >= 5 && !(f.excessReturn3m >= 1),
    lean: 0.6,
    says: [
      '3개월 동안 {~return3m} 올랐으니 [힘은 붙어 있어요|흐름은 타고 있어요].',
      'It is up {~return3m} in three months, so it [has some pace|is moving with the current].',
    ],
    brief: ['3개월 동안 주가가 {~return3m} 올랐어요.', 'The price rose {~return3m} in three months.'],
    exchange: over.rally,
  },
  {
    when: (f) => f.return3m <= -5 && f.excessReturn3m <= -1,
    lean: -1.2,
    says: [
      '3개월 동안 {~return3m} 내렸고, 지수 대비로도 {excessReturn3m:라} [시장 탓만 할 수 없어요|이 종목이 유독 약해요].',
      "It is down {~return3m} in three months and {~excessReturn3m} behind the index, so [we can't blame the market|the weakness is its own].",
    ],
    brief: [
      '3개월 동안 {~return3m} 내려 시장에 뒤처졌어요.',
      'It fell {~return3m} in three months, trailing the market.',
    ],
    exchange: over.slide,
  },
  {
    when: (f) => f.return3m <= -5 && !(f.excessReturn3m <= -1),
    lean: -0.6,
    says: [
      '3개월 동안 {~return3m} 내려서 [힘이 많이 빠졌어요|발걸음이 무거워요].',
      'It is down {~return3m} in three months and [has lost its pace|looks heavy].',
    ],
    brief: ['3개월 동안 주가가 {~return3m} 내렸어요.', 'The price fell {~return3m} in three months.'],
    exchange: over.slide,
  },
  {
    when: (f) => Math.abs(f.return3m) < 5,
    lean: 0,
    says: [
      '3개월 수익률은 {return3m:로} [사실상 제자리걸음이에요|오르내린 끝에 거의 제자리예요].',
      'The 3-month return is {return3m}, [close to a round trip|so it has gone almost nowhere].',
    ],
    brief: [
      '3개월 수익률이 {return3m:로} 큰 움직임이 없었어요.',
      'The 3-month return of {return3m} shows little movement.',
    ],
    exchange: over.sideways,
  },
  {
    when: (f, stock) => f.high52wGap > -7 && f.high52wGap < 0 && !stock.isNew,
    lean: 0.5,
    says: [
      '52주 최고가 대비 {high52wGap:라} [위에서 누르는 매물이 많지 않아요|고점이 바로 눈앞이에요].',
      'It is only {~high52wGap} below the 52-week high, [with few trapped sellers overhead|so the top is in sight].',
    ],
    brief: [
      '52주 최고가 대비 {high52wGap:로} 고점에 가까워요.',
      'It trades just {~high52wGap} below its 52-week high.',
    ],
    exchange: over.uptrend,
  },
  {
    when: (f, stock) => f.high52wGap <= -20 && !stock.isNew,
    lean: -0.5,
    says: [
      '52주 최고가보다 {~high52wGap} 낮은 자리라 [오를 때마다 본전을 찾는 매물이 나오기 쉬워요|위로 갈수록 매물이 두꺼워요].',
      'It sits {~high52wGap} below the 52-week high, so [every rise meets people waiting to break even|there is a lot of supply overhead].',
    ],
    brief: [
      '주가가 52주 최고가보다 {~high52wGap} 낮아요.',
      'It trades {~high52wGap} below its 52-week high.',
    ],
    exchange: over.downtrend,
  },
  {
    when: (f) => f.return1y >= 10,
    lean: 0.4,
    says: [
      '길게 보면 1년 수익률이 {return1y:로} [큰 물줄기는 위를 향해요|꾸준히 쌓아 온 흐름이 있어요].',
      'The 1-year return is {return1y}, so the [long current runs upward|bigger picture is a climb].',
    ],
    brief: [
      '1년 수익률이 {return1y:로} 긴 흐름이 좋아요.',
      'The 1-year return of {return1y} shows a healthy long trend.',
    ],
    exchange: over.rally,
  },
  {
    when: (f) => f.return1y <= -10,
    lean: -0.4,
    says: [
      '길게 보면 1년 수익률이 {return1y:로} [큰 물줄기는 아래를 향해요|되찾아야 할 거리가 멀어요].',
      'The 1-year return is {return1y}, so [the long current runs downward|there is a lot of ground to make up].',
    ],
    brief: [
      '1년 수익률이 {return1y:로} 긴 흐름이 약해요.',
      'The 1-year return of {return1y} shows a weak long trend.',
    ],
    exchange: over.slide,
  },
]);
