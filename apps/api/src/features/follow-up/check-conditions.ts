import type { Market } from '@wontak/contracts/common';
import { Condition } from '@wontak/contracts/conditions';
import type { Quote } from '@wontak/contracts/market';
import { addDays, daysBetween, MINUTE_MS, seoulDay } from '@wontak/rules/seoul';
import pLimit from 'p-limit';
import type { Listing } from '../../integrations/kis/market-source';
import { memoize } from '../../lib/memoize';
import { splitsSinceDebate, toWatchedCondition } from '../conversations/since-debate';
import type { MarketDeps } from '../market/market-data';
import { readTrustedPrices } from '../splits/follow-splits';
import { inspect } from '../splits/inspect';
import { readSplits } from '../splits/share-basis';
import { judgeByCloses, judgeByResults } from './judge';
import {
  readDueConditions,
  readOpenStocks,
  saveFindings,
  type DueCondition,
  type Finding,
} from './open-conditions';

/** By then the closing auction has reached the feed. */
const FINAL_AFTER_MS = 20 * MINUTE_MS;
/** How long past its end date a condition waits for missing data before it is shown as unchecked. */
const GRACE_DAYS = 2;
const STOCKS_AT_ONCE = 5;
const background = { background: true };

function createPeriods({ market: { calendar } }: MarketDeps, market: Market, now: Date) {
  const lastSessionAt = (at: Date) => calendar.lastCompletedSession(market, at).date;
  const final = lastSessionAt(new Date(now.getTime() - FINAL_AFTER_MS));
  // Debates of one day share their period, so the calendar is asked once for all of them.
  const between = memoize((eve: string) =>
    memoize((endDate: string) => {
      const all = Array.from({ length: daysBetween(eve, endDate) }, (_, day) => addDays(eve, day + 1)).filter(
        (day) => calendar.isTradingDay(market, day),
      );
      const sessions = all.filter((day) => day <= final);
      return { sessions, isOver: sessions.length === all.length };
    }),
  );
  return {
    final,
    of: ({ debate, row }: DueCondition) => between(lastSessionAt(debate.createdAt))(row.endDate),
  };
}

interface Check {
  listing: Listing;
  quote: Quote | undefined;
  periods: ReturnType<typeof createPeriods>;
  now: Date;
}

/** By date. Undefined when the feed fails or a split cannot be ruled out. */
async function readCloses(deps: MarketDeps, { listing, quote, periods }: Check, due: DueCondition[]) {
  const [since] = due.flatMap((condition) => periods.of(condition).sessions[0] ?? []).sort();
  if (!since) return new Map<string, never>();
  if (!quote || quote.stale) return undefined;
  const seen = (await readTrustedPrices(deps.db, [listing.symbol])).get(listing.symbol);
  // A split on the first day shows only beside the session before it.
  const history = await inspect(deps, quote, { seen, since: addDays(since, -14), ...background });
  return history && new Map(history.closes.map((close) => [close.date, close]));
}

/** Undefined when the feed fails, which the market cache has logged. */
const readQuarters = ({ market }: MarketDeps, listing: Listing) =>
  market.statements(listing, background).then(
    (statements) => statements?.quarters ?? [],
    () => undefined,
  );

async function checkStock(deps: MarketDeps, check: Check) {
  const { listing, periods, now } = check;
  const { symbol } = listing;
  const due = await readDueConditions(deps.db, symbol, periods.final, now);
  const onPrice = due.filter(({ row }) => row.metric === 'close');
  const [closes, quarters] = await Promise.all([
    readCloses(deps, check, onPrice),
    onPrice.length < due.length ? readQuarters(deps, listing) : undefined,
  ]);
  const recorded = await readSplits(deps.db, [listing]);
  const overdueBefore = addDays(seoulDay(now), -GRACE_DAYS);

  function judge(open: DueCondition, condition: Condition) {
    if (condition.metric !== 'close') {
      const { quarterEnd } = open.debate;
      const outcome = quarters && quarterEnd ? judgeByResults(condition, quarters, quarterEnd) : undefined;
      return { outcome, isUpToDate: Boolean(quarters) };
    }
    const period = periods.of(open);
    const newest = period.sessions.at(-1);
    return {
      outcome: closes && judgeByCloses(condition, closes, period),
      isUpToDate: !newest || closes?.has(newest),
    };
  }

  const findings = due.map((open): Finding => {
    const { conversationId, id, metric, endDate } = open.row;
    const { ratio } = splitsSinceDebate(recorded, open.debate);
    const condition = toWatchedCondition(open.row, ratio);
    const { outcome, isUpToDate } = judge(open, condition);
    const checked = {
      conversationId,
      id,
      checkedThrough: isUpToDate ? periods.final : open.row.checkedThrough,
    };
    if (!outcome) return { ...checked, state: endDate < overdueBefore ? 'unchecked' : 'watching' };

    const { date, value } = outcome.reading;
    const reading = { date, value: metric === 'close' ? value * ratio : value };
    if (outcome.state === 'held') return { ...checked, state: 'held', reading };
    // One close that passes two levels is one event.
    const key = `condition:${conversationId}:${metric === 'close' ? 'close' : 'results'}:${date}`;
    const detail = { type: 'condition', condition: Condition.parse(condition), value } as const;
    const alert = { userId: open.debate.userId, key, symbol, conversationId, detail };
    return { ...checked, state: 'met', reading, alert };
  });
  await saveFindings(deps.db, symbol, findings, now);
}

/** Reads each stock once a session, and looks at every close since each debate, so a missed run loses nothing. */
export async function checkConditions(deps: MarketDeps) {
  const { db, clock, market, log } = deps;
  const now = clock.now();
  const periodsIn = memoize((name: Market) => createPeriods(deps, name, now));
  const open = await readOpenStocks(db, now);
  const listings = await market.stocks(open.map(({ symbol }) => symbol));
  const due = open.flatMap(({ symbol, checkedThrough }) => {
    const listing = listings.get(symbol);
    return listing && checkedThrough < periodsIn(listing.market).final ? listing : [];
  });
  const quotes = await market.quotes(
    due.map(({ symbol }) => symbol),
    background,
  );
  const check = (listing: Listing) =>
    checkStock(deps, {
      listing,
      quote: quotes.get(listing.symbol),
      periods: periodsIn(listing.market),
      now,
    }).catch((error: unknown) => log.error({ error, symbol: listing.symbol }, 'conditions not checked'));
  await pLimit(STOCKS_AT_ONCE).map(due, check);
}
