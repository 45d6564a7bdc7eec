import type { Exchange } from '@wontak/contracts/market';
import type { StockKey } from '../market-source';

const marketCodes: Record<Exchange, string> = {
  KOSPI: 'J',
  KOSDAQ: 'J',
  NASDAQ: 'NAS',
  NYSE: 'NYS',
  AMEX: 'AMS',
};

export const toKisSymbol = (symbol: string) => symbol.replaceAll('.', '/');

export const krxStockQuery = ({ exchange, symbol }: StockKey) => ({
  FID_COND_MRKT_DIV_CODE: marketCodes[exchange],
  FID_INPUT_ISCD: symbol,
});

export const usStockQuery = ({ exchange, symbol }: StockKey) => ({
  EXCD: marketCodes[exchange],
  SYMB: toKisSymbol(symbol),
});

/** KIS refuses a call that leaves out a parameter, even one that must be empty. */
export const blank = (...names: string[]) => Object.fromEntries(names.map((name) => [name, '']));
