import type { FactSheet, Headline } from '@wontak/contracts/facts';
import type { Exchange, IndexCode, Quote, Stock } from '@wontak/contracts/market';
import type { Split } from '@wontak/contracts/splits';
import { isCompany } from '@wontak/rules/stock-kind';
import type {
  Candle,
  DeclaredDividend,
  InvestorFlow,
  KeyFigures,
  LevelSeries,
  Statements,
} from '../../../integrations/kis/market-source';

/** The market data behind one sheet. A part is absent if it failed, came late or does not apply. */
export interface Evidence {
  stock: Stock;
  quote: Quote;
  /** Adjusted, completed sessions only. */
  candles?: Candle[];
  keyFigures?: KeyFigures | null;
  statements?: Statements | null;
  index?: LevelSeries & { stale?: boolean };
  usdKrw?: LevelSeries & { asOf: string };
  flows?: InvestorFlow[];
  headlines?: Headline[];
  dividends?: DeclaredDividend[];
  splits?: Split[];
  peers?: Pick<KeyFigures, 'symbol' | 'marketCap' | 'per' | 'pbr'>[];
}

export type PreviousDebate = NonNullable<FactSheet['previous']> & { sheet: FactSheet };

export const benchmarks: Record<Exchange, { code: IndexCode; name: string }> = {
  KOSPI: { code: 'KOSPI', name: 'KOSPI' },
  KOSDAQ: { code: 'KOSDAQ', name: 'KOSDAQ' },
  NASDAQ: { code: 'NASDAQ', name: 'Nasdaq' },
  NYSE: { code: 'SP500', name: 'S&P 500' },
  AMEX: { code: 'SP500', name: 'S&P 500' },
};

/** A preferred share trades at a discount of its own, and would always look cheap beside common shares. */
export const hasPeers = (stock: Stock) => isCompany(stock) && stock.kind !== 'preferred';

export const isHalted = ({ flags }: Stock) => flags.includes('halted');
