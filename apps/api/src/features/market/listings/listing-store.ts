import { Exchange } from '@wontak/contracts/market';
import { max, ne, not, sql } from 'drizzle-orm';
import type { Core } from '../../../core';
import { onlyRow } from '../../../db/only-row';
import { listings } from '../../../db/schema/market';
import { takeTurn } from '../../../db/take-turn';
import type { Listing, MarketSource } from '../../../integrations/kis/market-source';
import { marketUnavailable } from '../refusals';
import { createLocalCopy } from '../local-copy';
import { createDirectory } from './directory';
import { withReadableNames } from './readable-names';

/** No exchange loses a tenth of its listings between two loads: such a file was cut short. */
const LEAST_SHARE_KEPT = 0.9;

function assertComplete(loaded: Listing[], known: Listing[]) {
  if (!loaded.length) throw new Error('The listings came empty');
  for (const exchange of Exchange.options) {
    const countIn = (all: Listing[]) => all.filter((listing) => listing.exchange === exchange).length;
    if (countIn(loaded) < countIn(known) * LEAST_SHARE_KEPT)
      throw new Error(`${exchange} came with ${countIn(loaded)} of ${countIn(known)} listings`);
  }
}

/** The listings live in PostgreSQL, and each instance answers from its own directory of them. */
export function createListingStore(core: Core, source: MarketSource) {
  const { db, clock } = core;
  const copy = createLocalCopy(core, { version: 0, ...createDirectory([]) }, async (held) => {
    const { loadedAt } = onlyRow(
      await db
        .select({ loadedAt: max(listings.loadedAt) })
        .from(listings)
        .where(not(listings.delisted)),
    );
    const version = loadedAt?.getTime() ?? 0;
    if (version === held.version) return held;
    const rows = await db.select({ listing: listings.listing, delisted: listings.delisted }).from(listings);
    return { version, ...createDirectory(rows) };
  });

  async function refresh() {
    const loaded = (await source.listings()).map(withReadableNames);
    assertComplete(loaded, (await copy.reload()).listed);
    const loadedAt = clock.now();
    await db.transaction(async (transaction) => {
      await takeTurn(transaction, 'listings');
      await transaction.execute(sql`
        insert into ${listings} (symbol, listing, delisted, loaded_at)
        select distinct on (1) value->>'symbol', value, false, ${loadedAt}::timestamptz
        from jsonb_array_elements(${JSON.stringify(loaded)})
        on conflict (symbol) do update
          set listing = excluded.listing, delisted = false, loaded_at = excluded.loaded_at`);
      await transaction.update(listings).set({ delisted: true }).where(ne(listings.loadedAt, loadedAt));
    });
    await copy.reload();
  }

  return {
    refresh,
    async prepare() {
      if (!(await copy.reload()).listed.length) await refresh();
    },
    /** Refuses until a first load has succeeded, since "no such stock" would then be untrue. */
    async directory() {
      const held = copy.current();
      const directory = held.listed.length ? held : await copy.reload();
      if (!directory.listed.length) throw marketUnavailable();
      return directory;
    },
  };
}
