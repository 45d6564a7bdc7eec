import type { Market } from '@wontak/contracts/common';
import type { Quote } from '@wontak/contracts/market';
import type { MarketOverview } from '@wontak/contracts/market-overview';
import { MINUTE_MS } from '@wontak/rules/seoul';

/** The market that the screen's subtitle speaks of: the listed one, or else the open one, or else Korea. */
export function headlineStatus({ sessions, majors }: MarketOverview, listed?: Market) {
  const market = listed ?? (sessions.US === 'regular' ? 'US' : 'KRX');
  const asOf = majors.find(({ quote }) => quote?.market === market)?.quote?.asOf;
  return { market, session: sessions[market], asOf };
}

export const needsOwnTime = (quote: Quote, headlineAsOf?: string) =>
  !headlineAsOf || Math.abs(Date.parse(quote.asOf) - Date.parse(headlineAsOf)) > MINUTE_MS;
