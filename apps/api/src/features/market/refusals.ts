import { defineRefusal, Refusal } from '../../http/refusal';

export const unknownStock = defineRefusal<{ symbol: string }>(404, 'unknown_stock', {
  ko: ({ symbol }) => `${symbol} 종목을 찾을 수 없어요. 종목 코드를 확인해 주세요.`,
  en: ({ symbol }) => `We could not find the stock ${symbol}. Please check the symbol.`,
});

export const marketUnavailable = defineRefusal(503, 'market_unavailable', {
  ko: '지금은 시장 정보를 불러올 수 없어요. 잠시 후 다시 시도해 주세요.',
  en: 'Market data is unavailable right now. Please try again shortly.',
});

/** For a part that a reply can do without. The cache has logged why it is missing. */
export const orMissing = <Value>(read: Promise<Value>) =>
  read.catch((error: unknown) => {
    if (error instanceof Refusal) return undefined;
    throw error;
  });
