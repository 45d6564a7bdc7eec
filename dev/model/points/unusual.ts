import type { Dossier } from '../dossier';
import { unusualExchanges as over } from '../exchanges/unusual';
import { about } from './point';

export const isLeveraged = ({ isBasket, name }: Dossier) =>
  isBasket && /레버리지|인버스|\b[23]X\b|ultra|leverage|inverse/i.test(name);

export const unusualRiskPoints = about('risk', [
  {
    when: (_, stock) => stock.flags.includes('halted'),
    lean: -6,
    urgent: true,
    says: [
      '거래정지 중에는 돈이 묶이고, 언제 어떤 가격으로 풀릴지 아무도 몰라요.',
      'While trading is halted, money is locked in, and nobody knows when or at what price it comes free.',
    ],
    brief: [
      '거래정지 중이라 언제 어떤 가격으로 재개될지 알 수 없어요.',
      'Trading is halted, with no telling when or where it reopens.',
    ],
    exchange: over.flagged,
  },
  {
    when: (_, stock) => stock.flags.includes('delisting'),
    lean: -6,
    urgent: true,
    says: [
      '상장폐지 절차에 들어간 종목이라 평소의 잣대가 통하지 않아요.',
      'It is being delisted, so the usual yardsticks no longer apply.',
    ],
    brief: ['상장폐지 절차가 진행 중이에요.', 'Delisting is under way.'],
    exchange: over.flagged,
  },
  {
    when: (_, stock) => stock.flags.includes('administrative'),
    lean: -4,
    urgent: true,
    says: [
      '관리종목으로 지정돼 있어, 사유가 풀리지 않으면 상장폐지까지 갈 수 있어요.',
      'The exchange has it under supervision, which can end in delisting if the cause is not cured.',
    ],
    brief: [
      '관리종목이라 상장폐지 위험이 있어요.',
      'It is under exchange supervision and at risk of delisting.',
    ],
    exchange: over.flagged,
  },
  {
    when: (_, stock) => stock.flags.includes('warning'),
    lean: -2,
    urgent: true,
    says: [
      '거래소가 시장경보를 낸 종목이라 가격이 평소와 다르게 움직일 수 있어요.',
      'The exchange has issued a warning on it, so the price may not behave normally.',
    ],
    brief: ['거래소의 시장경보가 걸려 있어요.', 'It carries a warning from the exchange.'],
    exchange: over.flagged,
  },
  {
    when: (_, stock) => isLeveraged(stock),
    lean: -1.5,
    urgent: true,
    says: [
      '하루 등락에 배수를 곱하는 상품이라, 지수가 오르내리다 제자리로 와도 손실이 쌓일 수 있어요.',
      "It multiplies each day's move, so losses can build even when the index ends up where it began.",
    ],
    brief: [
      '하루 등락에 배수를 곱하는 구조라 횡보장에서도 가치가 깎여요.',
      'Its daily reset wears away value in a sideways market.',
    ],
    exchange: over.decay,
  },
  {
    when: (_, stock) => stock.shareClass === 'etf' && !isLeveraged(stock),
    lean: 0.5,
    says: [
      '여러 자산을 한 바구니에 담은 상품이라 한 회사의 악재에 무너질 위험은 작아요.',
      "It holds a whole basket, so one company's bad news is unlikely to sink it.",
    ],
    brief: ['여러 자산에 분산돼 개별 기업 위험이 작아요.', 'A basket spreads the risk of any one company.'],
  },
  {
    when: (_, stock) => stock.isNew,
    lean: -0.8,
    urgent: true,
    says: [
      '거래 기록이 짧아서 나쁜 장에서 어디까지 밀리는지 아직 본 적이 없어요.',
      'With so short a record, we have never seen how far it sinks in a bad market.',
    ],
    exchange: over.unmeasured,
  },
  {
    when: (_, stock) => stock.gaps.includes('priceHistory'),
    lean: -0.3,
    urgent: true,
    says: [
      '변동성도 낙폭도 잴 수 없는데, 못 쟀다고 위험이 없는 건 아니에요.',
      'I can measure neither its swings nor its falls, and an unmeasured risk is still a risk.',
    ],
    brief: ['변동성과 낙폭을 재지 못했어요.', 'Neither its swings nor its falls could be measured.'],
    exchange: over.unmeasured,
  },
]);

export const unusualTrendPoints = about('trend', [
  {
    when: (_, stock) => stock.flags.includes('halted'),
    lean: 0,
    urgent: true,
    says: [
      '거래가 멈춰 있어서 이동평균도 RSI도 정지 전의 기록일 뿐이에요.',
      'With trading stopped, the averages and RSI are only a record of the days before.',
    ],
    brief: ['거래가 멈춰 추세 지표를 믿을 수 없어요.', 'The halt leaves every trend signal out of date.'],
    exchange: over.noChart,
  },
  {
    when: (_, stock) => stock.gaps.includes('priceHistory'),
    lean: 0,
    urgent: true,
    says: [
      '과거 시세를 받지 못해 이동평균도 RSI도 볼 수 없어요.',
      'The price history did not arrive, so I have no averages and no RSI.',
    ],
    brief: [
      '과거 시세가 없어 추세를 확인하지 못했어요.',
      'Without price history, the trend could not be checked.',
    ],
    exchange: over.noChart,
  },
  {
    when: (_, stock) => stock.isNew,
    lean: 0,
    urgent: true,
    says: [
      '거래 기간이 짧아 장기 이동평균선은 아직 그려지지도 않았어요.',
      "It has traded so briefly that the long averages don't exist yet.",
    ],
    brief: [
      '거래 기간이 짧아 긴 추세는 확인할 수 없어요.',
      'The trading record is too short to show a long trend.',
    ],
    exchange: over.noChart,
  },
]);

export const unusualEarningsPoints = about('earnings', [
  {
    when: (_, stock) => stock.isBasket,
    lean: 0,
    urgent: true,
    says: [
      '회사가 아니라 여러 자산을 담은 상품이라, 따져 볼 매출이나 영업이익이 따로 없어요.',
      'This is a basket rather than a company, so it has no revenue or profit of its own to examine.',
    ],
    brief: [
      '여러 자산을 담은 상품이라 자체 실적은 없어요.',
      'As a basket of assets, it has no earnings of its own.',
    ],
    exchange: over.basket,
  },
  {
    when: (_, stock) => stock.isBasket,
    lean: 0,
    says: [
      '대신 규모를 보면 시가총액이 {marketCap:예요}.',
      'What I can see is its size, a market cap of {marketCap}.',
    ],
  },
  {
    when: (_, stock) => stock.isBasket,
    lean: 0,
    says: [
      '이 상품의 값을 정하는 건 결국 기초자산의 형편이에요.',
      'In the end, its price is set by how the assets it follows are doing.',
    ],
  },
  {
    when: (_, stock) => stock.gaps.includes('statements'),
    lean: 0,
    urgent: true,
    says: [
      '최근 실적 자료가 없어서, 얼마를 팔아 얼마를 남기는지 확인하지 못했어요.',
      'Recent statements are missing, so I could not check what it sells or what it keeps.',
    ],
    brief: [
      '최근 실적 자료가 없어 이익 흐름은 확인하지 못했어요.',
      'Without recent statements, earnings could not be checked.',
    ],
    exchange: over.noBooks,
  },
  {
    when: (_, stock) => stock.shareClass === 'preferred',
    lean: 0,
    urgent: true,
    says: [
      '우선주라 의결권은 없지만, 실적은 보통주와 같은 장부를 보면 돼요.',
      'These preferred shares carry no vote, but they rest on the same earnings as the common stock.',
    ],
  },
]);
