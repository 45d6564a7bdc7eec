import type { Headline } from '@wontak/contracts/facts';
import type { EarningsPeriod, ForeignCurrency, IndexCode, Stock, StockFlag } from '@wontak/contracts/market';

// Symbols are canonical (BRK.B), dates are YYYY-MM-DD, series run oldest first, and money is in whole
// won or dollars. What the provider does not supply is null, never zero.

export type StockKey = Pick<Stock, 'symbol' | 'market' | 'exchange'>;

export interface Listing extends Stock {
  marketCap: number | null;
  listedOn: string | null;
  fiscalYearEndMonth: number | null;
  /** How many of the Dow, the Nasdaq 100 and the S&P 500 hold it. US listings carry no size. */
  indexMemberships: number;
}

export interface Price {
  symbol: string;
  price: number;
  previousClose: number | null;
}

export interface KeyFigures extends Price {
  marketCap: number | null;
  per: number | null;
  pbr: number | null;
  eps: number | null;
  high52w: number | null;
  low52w: number | null;
  sector: string | null;
  flags: StockFlag[];
}

export interface Candle {
  date: string;
  high: number;
  low: number;
  close: number;
  volume: number;
}

/** An index or an exchange rate: its latest level and its daily closes. */
export interface LevelSeries {
  level: number;
  previousClose: number | null;
  closes: { date: string; close: number }[];
}

export interface Statements {
  quarters: EarningsPeriod[];
  years: EarningsPeriod[];
  /** Percentages, as of the newest period. */
  ratios: { end: string; roe: number | null; debtRatio: number | null } | null;
}

/** Net purchases of one session, in won. */
export interface InvestorFlow {
  date: string;
  foreign: number;
  institutional: number;
}

export interface DeclaredDividend {
  recordDate: string;
  /** Published for US stocks only. */
  exDate: string | null;
  payDate: string | null;
  /** Per share, as a decimal string. Null until declared. */
  amount: string | null;
}

export interface DateRange {
  from: string;
  to: string;
}

/** A provider of market data. It pages, batches, paces and retries; caching is done above it. */
export interface MarketSource {
  listings(): Promise<Listing[]>;
  /** A stock that the provider does not know is left out. */
  prices(stocks: StockKey[]): Promise<Price[]>;
  keyFigures(stock: StockKey): Promise<KeyFigures | null>;
  /** Adjusted for splits unless `raw`. The last one may be a session still in progress. */
  candles(stock: StockKey, range: DateRange, options?: { raw: boolean }): Promise<Candle[]>;
  index(code: IndexCode, range: DateRange): Promise<LevelSeries>;
  /** Won for one unit of the currency. */
  exchangeRate(currency: ForeignCurrency, range: DateRange): Promise<LevelSeries>;
  /** Null for US stocks, funds and REITs. */
  statements(stock: StockKey & Pick<Listing, 'fiscalYearEndMonth'>): Promise<Statements | null>;
  investorFlows(stock: StockKey): Promise<InvestorFlow[]>;
  /** Newest first. */
  headlines(stock: StockKey): Promise<Headline[]>;
  /** By record date. */
  dividends(stock: StockKey, range: DateRange): Promise<DeclaredDividend[]>;
  krxCalendar(range: DateRange): Promise<{ date: string; open: boolean }[]>;
}

/** The same provider twice: calls made for a waiting user go ahead of those made by jobs. */
export type MarketSources = Record<'interactive' | 'background', MarketSource>;
