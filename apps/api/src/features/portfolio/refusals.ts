import { limits } from '@wontak/contracts/limits';
import { formatNumber } from '@wontak/rules/format-number';
import { defineRefusal } from '../../http/refusal';

export const tooManyHoldings = defineRefusal(400, 'too_many_holdings', {
  ko: `보유 종목은 ${formatNumber(limits.holdings)}개까지 등록할 수 있어요.`,
  en: `A portfolio holds at most ${formatNumber(limits.holdings)} rows.`,
});

export const holdingDeleted = defineRefusal(404, 'holding_deleted', {
  ko: '이미 삭제된 보유 종목이에요.',
  en: 'That holding has been deleted.',
});

export const wrongMarket = defineRefusal<{ symbol: string; market: string }>(400, 'invalid', {
  ko: ({ symbol, market }) => `${symbol} 종목의 시장은 ${market}예요.`,
  en: ({ symbol, market }) => `The market of ${symbol} is ${market}.`,
});

export const dollarCostInKorea = defineRefusal(400, 'invalid', {
  ko: '국내 주식의 평단가는 원화로 입력해 주세요.',
  en: 'A Korean stock has its cost in won.',
});
