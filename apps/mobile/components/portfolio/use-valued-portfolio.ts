import { allocationOf } from '@wontak/rules/allocation';
import { accountOf, valuePortfolio } from '@wontak/rules/weights';
import { useMemo } from 'react';
import type { Tone } from '@/constants/theme';
import { quotesQuery } from '@/lib/queries/market';
import { usePortfolio, type ShownPortfolio } from '@/lib/queries/portfolio';
import { useOnline } from '@/lib/store/hooks';
import { usePolling } from '@/lib/store/use-polling';

const PRICES_EVERY_MS = 30_000;

/** For the largest stocks, in the bar and on their badges. Red and blue stay with price moves. */
const stockTones: Tone[] = ['primary', 'technical', 'fundamental', 'caution', 'positive', 'risk'];

function value(portfolio: ShownPortfolio) {
  const valuation = valuePortfolio(accountOf(portfolio));
  const allocation = allocationOf(valuation.rows, stockTones.length);
  const toneOf = (symbol: string) =>
    stockTones[allocation.largest.findIndex((stock) => stock.symbol === symbol)] ?? 'neutral';
  return { ...portfolio, ...valuation, allocation, toneOf };
}

export type ValuedPortfolio = ReturnType<typeof value>;
export type PortfolioRow = ValuedPortfolio['rows'][number];

/** A row just added has no price until the portfolio is fetched again. The form's quote fills that moment. */
function useQuoteOfNewRow({ holdings = [], quotes = [] }: Partial<ShownPortfolio> = {}) {
  const priced = new Set(quotes.map(({ symbol }) => symbol));
  const symbols = holdings.findLast(({ symbol }) => !priced.has(symbol))?.symbol ?? '';
  const skip = !useOnline() || !symbols;
  const { currentData } = quotesQuery.useQuery({ query: { symbols } }, { skip });
  return skip ? undefined : currentData?.[0];
}

/** The portfolio with its figures and colours. Its prices refresh while the screen is in view. */
export function useValuedPortfolio() {
  const { data, ...query } = usePortfolio(usePolling(PRICES_EVERY_MS));
  const newQuote = useQuoteOfNewRow(data);
  const valued = useMemo(
    () => data && value({ ...data, quotes: data.quotes.concat(newQuote ?? []) }),
    [data, newQuote],
  );
  return { ...query, data: valued };
}
