import { defineRefusal } from '../../http/refusal';

export const emptyPortfolio = defineRefusal(400, 'empty_portfolio', {
  ko: '분석할 보유 종목이 없어요. 포트폴리오에 종목을 먼저 추가해 주세요. 이용 횟수는 그대로예요.',
  en: 'There are no holdings to analyze. Add one to your portfolio first. Nothing was counted.',
});

export const portfolioUnpriced = defineRefusal(503, 'price_unavailable', {
  ko: '지금은 최신 시세나 환율을 받을 수 없어 시작하지 않았어요. 이용 횟수는 그대로이니 잠시 후 다시 시도해 주세요.',
  en: 'We could not get current prices or the exchange rate, so nothing was started or counted. Please try again shortly.',
});

export const tooLittleData = defineRefusal(503, 'too_little_data', {
  ko: '리포트를 쓸 만큼 자료를 받지 못해 시작하지 않았어요. 이용 횟수는 그대로이니 잠시 후 다시 시도해 주세요.',
  en: 'We got too little data for a report, so nothing was started or counted. Please try again shortly.',
});
