import { z } from 'zod';
import { Currency, Instant, Market, PlainDate, StockSymbol, SymbolParams, typedText } from './common';
import { limits } from './limits';
import { defineRoute } from './route';

export const Exchange = z.enum(['KOSPI', 'KOSDAQ', 'NASDAQ', 'NYSE', 'AMEX']);
export type Exchange = z.infer<typeof Exchange>;

export const IndexCode = z.enum(['KOSPI', 'KOSDAQ', 'SP500', 'NASDAQ']);
export type IndexCode = z.infer<typeof IndexCode>;

export const ForeignCurrency = z.enum(['USD', 'JPY', 'EUR', 'CNY']);
export type ForeignCurrency = z.infer<typeof ForeignCurrency>;

export const StockFlag = z.enum(['halted', 'administrative', 'warning', 'delisting']);
export type StockFlag = z.infer<typeof StockFlag>;

export const Stock = z.object({
  symbol: z.string(),
  market: Market,
  exchange: Exchange,
  currency: Currency,
  /** The listing's own name: Korean where it has one. */
  name: z.string(),
  englishName: z.string().nullable(),
  kind: z.enum(['common', 'preferred', 'etf', 'etn', 'reit', 'fund']),
  sector: z.string().nullable(),
  flags: z.array(StockFlag),
});
export type Stock = z.infer<typeof Stock>;

export const TradingSession = z.enum(['pre', 'regular', 'after', 'closed']);
export type TradingSession = z.infer<typeof TradingSession>;

export const Quote = z.object({
  symbol: z.string(),
  market: Market,
  price: z.number(),
  currency: Currency,
  asOf: Instant,
  previousClose: z.number().nullable(),
  changePercent: z.number().nullable(),
  session: TradingSession,
  /** The feed failed, and this is the last value known. */
  stale: z.boolean(),
});
export type Quote = z.infer<typeof Quote>;

export const DailyClose = z.object({ date: PlainDate, close: z.number() });
export type DailyClose = z.infer<typeof DailyClose>;

/** One quarter alone (never cumulative) or one full year, in whole units of the stock's currency. */
export const EarningsPeriod = z.object({
  end: PlainDate,
  revenue: z.number().nullable(),
  operatingProfit: z.number().nullable(),
  netIncome: z.number().nullable(),
});
export type EarningsPeriod = z.infer<typeof EarningsPeriod>;

/** An empty query gives the best-known stocks. */
export const searchStocks = defineRoute({
  method: 'GET',
  path: '/stocks',
  query: z.object({ q: typedText(limits.searchCharacters).default('') }),
  reply: z.array(Stock),
});

export const getStock = defineRoute({
  method: 'GET',
  path: '/stocks/:symbol',
  params: SymbolParams,
  reply: Stock,
});

/** A symbol with no known price is left out of the reply. */
export const getQuotes = defineRoute({
  method: 'GET',
  path: '/quotes',
  query: z.object({
    symbols: z
      .string()
      .transform((list) => list.split(',').filter((symbol) => symbol.trim()))
      .pipe(z.array(StockSymbol).max(limits.symbolsPerQuoteCall)),
  }),
  reply: z.array(Quote),
});
