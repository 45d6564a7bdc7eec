import { formatDay } from '@wontak/rules/format-date';
import { defineRefusal } from '../../../http/refusal';

export const priceUnavailable = defineRefusal(503, 'price_unavailable', {
  ko: '지금은 이 종목의 최신 시세를 받을 수 없어 시작하지 않았어요. 이용 횟수는 그대로이니 잠시 후 다시 시도해 주세요.',
  en: 'We could not get a current price for this stock, so nothing was started or counted. Please try again shortly.',
});

export const priceOutdated = defineRefusal<{ date: string }>(503, 'price_outdated', {
  ko: ({ date }) =>
    `이 종목의 시세가 ${formatDay(date, 'ko', { withYear: true })}에 멈춰 있어 시작하지 않았어요. 이용 횟수는 그대로예요.`,
  en: ({ date }) =>
    `This stock's prices stop on ${formatDay(date, 'en', { withYear: true })}, so nothing was started or counted.`,
});
