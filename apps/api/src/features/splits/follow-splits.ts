import type { Quote } from '@wontak/contracts/market';
import { DAY_MS, seoulDay } from '@wontak/rules/seoul';
import { sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import type { Queryable } from '../../db/connect';
import { trustedPrices } from '../../db/schema/splits';
import type { MarketDeps } from '../market/market-data';
import { carriesOn, inspect } from './inspect';

const STOCKS_AT_ONCE = 10;
/** Sorts a stock that was never seen before all others. */
const NEVER_SEEN = -1;

/** How many stocks' candles one run may read, at two calls each. */
interface InspectionBudget {
  /** Quotes that do not carry on from the last. Any more are held for this run. */
  suspects?: number;
  /** Stocks that give no cause for doubt, but are new or, with `daily`, have not had their daily inspection. */
  routine?: number;
  daily?: boolean;
  background?: boolean;
}

export async function readTrustedPrices(db: Queryable, symbols: string[]) {
  const rows = await db
    .select()
    .from(trustedPrices)
    .where(sql`${trustedPrices.symbol} = any(${sql.param(symbols)})`);
  return new Map(rows.map((row) => [row.symbol, row]));
}

// Ordered, so that two instances cannot deadlock.
const saveTrustedPrices = (db: Queryable, quotes: (Quote & { inspectedAt?: Date })[], now: Date) =>
  db.execute(sql`
    insert into ${trustedPrices} (symbol, price, previous_close, as_of, inspected_at, seen_at)
    select quote.*, ${now.toISOString()} from jsonb_to_recordset(${JSON.stringify(quotes)})
      as quote(symbol text, price float8, "previousClose" float8, "asOf" timestamptz, "inspectedAt" timestamptz)
    order by symbol
    on conflict (symbol) do update set (price, previous_close, as_of, seen_at, inspected_at) =
      (excluded.price, excluded.previous_close, excluded.as_of, excluded.seen_at,
        coalesce(excluded.inspected_at, ${trustedPrices.inspectedAt}))`);

/** Applies any split behind these quotes, and returns those that are safe to compare with stored prices. */
export async function followSplits(
  deps: MarketDeps,
  quotes: Quote[],
  { suspects = 20, routine = 5, daily = false, background = true }: InspectionBudget = {},
) {
  const now = deps.clock.now();
  const fresh = quotes.filter(({ stale }) => !stale);
  if (!fresh.length) return [];
  const lastSeen = await readTrustedPrices(
    deps.db,
    fresh.map(({ symbol }) => symbol),
  );
  const doubted = new Set(fresh.filter((quote) => !carriesOn(quote, lastSeen.get(quote.symbol))));
  const inspectedAt = ({ symbol }: Quote) =>
    lastSeen.has(symbol) ? Number(lastSeen.get(symbol)?.inspectedAt) : NEVER_SEEN;
  const due = fresh
    .filter(
      (quote) => !doubted.has(quote) && inspectedAt(quote) <= (daily ? now.getTime() - DAY_MS : NEVER_SEEN),
    )
    .sort((a, b) => inspectedAt(a) - inspectedAt(b));

  const cleared = new Set<Quote>();
  async function settle(quote: Quote) {
    const seen = lastSeen.get(quote.symbol);
    const since = seen && seoulDay(seen.inspectedAt ?? seen.seenAt);
    const history = await inspect(deps, quote, { seen, since, background }).catch((error: unknown) =>
      deps.log.error({ error, symbol: quote.symbol }, 'splits not checked'),
    );
    if (history) cleared.add(quote);
  }
  const toInspect = [...doubted].slice(0, suspects).concat(due.slice(0, routine));
  await pLimit(STOCKS_AT_ONCE).map(toInspect, settle);

  const trusted = fresh.filter((quote) => cleared.has(quote) || !doubted.has(quote));
  await saveTrustedPrices(
    deps.db,
    trusted.map((quote) => (daily && cleared.has(quote) ? { ...quote, inspectedAt: now } : quote)),
    now,
  );
  return trusted;
}
