import { StockFlag } from '@wontak/contracts/market';

export const flagsOf = (raised: Record<StockFlag, boolean>) =>
  StockFlag.options.filter((flag) => raised[flag]);

/** 02 is a warning and 03 a risk. 01, a caution, lasts a day and is too common to raise. */
export const isMarketWarning = (code: string | undefined) => code === '02' || code === '03';
