import { riskExchanges as over } from '../exchanges/risk';
import { about } from './point';

export const accountPoints = about('account', [
  {
    when: (_, stock) => stock.position === 'concentrated',
    lean: -2,
    urgent: true,
    says: [
      '이 종목 비중이 자산의 {weight:라} [여기가 흔들리면 계좌 전체가 같이 흔들려요|종목 하나가 계좌의 성적을 좌우해요].',
      'Its weight is {weight} of your assets, so [when it shakes, the whole account shakes|one stock decides how your account does].',
    ],
    brief: [
      '비중이 자산의 {weight:라} 쏠림은 살펴볼 요인이에요.',
      'Its weight of {weight} in your assets makes concentration a factor to consider.',
    ],
    exchange: over.concentration,
  },
  {
    when: (f, stock) => stock.position === 'held' && f.weight < 10,
    lean: 0.5,
    urgent: true,
    says: [
      '이 종목 비중은 자산의 {weight:라} 틀려도 계좌가 크게 다치지는 않아요.',
      'Its weight is {weight} of your assets, so being wrong here would not wreck the account.',
    ],
    brief: [
      '비중이 자산의 {weight:로} 계좌에 주는 영향은 작아요.',
      'At a weight of {weight}, it has a small effect on your account.',
    ],
  },
  {
    when: (f, stock) => stock.position === 'held' && f.weight >= 10,
    lean: -0.2,
    urgent: true,
    says: [
      '이 종목 비중은 자산의 {weight:로}, 쏠린 건 아니어도 계좌에서 체감되는 크기예요.',
      'Its weight is {weight} of your assets, not lopsided but large enough to feel.',
    ],
    brief: [
      '비중이 자산의 {weight:로} 계좌에서 체감되는 크기예요.',
      'At a weight of {weight}, it is large enough to feel in your account.',
    ],
  },
  {
    when: (f) => f.drawdownImpact <= -3,
    lean: -1.5,
    says: [
      '지난 1년의 최대 낙폭이 되풀이되면 전체 자산이 {~drawdownImpact} 줄어요.',
      'If the deepest fall of the past year recurred, your total assets would lose {~drawdownImpact}.',
    ],
    brief: [
      '최대 낙폭이 재현되면 전체 자산이 {~drawdownImpact} 줄어드는 크기예요.',
      'A repeat of its deepest fall would cost your total assets {~drawdownImpact}.',
    ],
    exchange: over.fall,
  },
  {
    when: (f) => f.sectorWeight >= 35 && !(f.sectorWeight - f.weight < 5),
    lean: -0.7,
    says: [
      '같은 업종 비중이 {sectorWeight:라} 업황이 꺾이면 여러 종목이 한꺼번에 밀릴 수 있어요.',
      "The sector's weight in your assets is {sectorWeight}, and such stocks tend to fall together.",
    ],
    brief: [
      '같은 업종 비중이 {sectorWeight:로} 높아요.',
      "The sector's weight in your assets is high at {sectorWeight}.",
    ],
    exchange: over.concentration,
  },
  {
    when: (f, stock) => f.cashWeight < 8 && stock.position !== 'none',
    lean: -0.6,
    says: [
      '현금 비중이 {cashWeight:라} 계좌에 충격을 받아 줄 쿠션이 얇아요.',
      'Your cash share is {cashWeight}, a thin cushion if things go wrong.',
    ],
    brief: ['현금 비중은 {cashWeight:로} 여유가 적어요.', 'Your cash share is slim at {cashWeight}.'],
  },
  {
    when: (f, stock) => f.cashWeight >= 20 && stock.position !== 'none',
    lean: 0.3,
    says: [
      '현금 비중이 {cashWeight:라} 계좌에 충격을 받아 줄 쿠션은 있어요.',
      'Your cash share is {cashWeight}, a real cushion if things go wrong.',
    ],
    brief: ['현금 비중은 {cashWeight:로} 여유가 있어요.', 'Your cash share is ample at {cashWeight}.'],
  },
  {
    when: (f) => f.profitPercent >= 5,
    lean: 0.3,
    says: [
      '평단가 대비 수익률이 {profitPercent:라} 조정을 견딜 여유는 조금 있어요.',
      'Your P/L is {profitPercent}, which gives some room to absorb a dip.',
    ],
    brief: ['평단가 대비 수익률은 {profitPercent:예요}.', 'Your P/L stands at {profitPercent}.'],
  },
  {
    when: (f) => f.profitPercent <= -5,
    lean: -0.45,
    says: [
      '평단가 대비 수익률이 {profitPercent}인데, 본전 생각은 판단을 흐리기 쉬워요.',
      'Your P/L is {profitPercent}, and the wish to break even can cloud judgment.',
    ],
    brief: ['평단가 대비 수익률은 {profitPercent:예요}.', 'Your P/L stands at {profitPercent}.'],
  },
]);
