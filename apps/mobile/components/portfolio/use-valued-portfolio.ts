import { allocationOf } from '@wontak/rules/allocation';
import { accountOf, valuePortfolio } from '@wontak/rules/weights';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import type { Tone } from '@/constants/theme';
import { usePortfolio, type ShownPortfolio } from '@/lib/queries/portfolio';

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

/** The portfolio with its figures and colours. Its prices refresh while the screen is in view. */
export function useValuedPortfolio() {
  const query = usePortfolio({
    pollingInterval: useIsFocused() ? PRICES_EVERY_MS : 0,
    skipPollingIfUnfocused: true,
  });
  return { ...query, data: useMemo(() => query.data && value(query.data), [query.data]) };
}
