import { sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Core } from '../../../core';
import { marketCache } from '../../../db/schema/market';
import { createFlights } from './flights';

export interface Entry<Value = unknown> {
  key: string;
  value: Value;
  fetchedAt: Date;
  freshUntil: Date;
}

/** Counted in rows, such as candles: a few tens of megabytes. */
const MEMORY_ROWS = 300_000;
const ROWS_PER_ENTRY = 5;

const hasKeyIn = (keys: string[]) => sql`${marketCache.key} = any(${sql.param(keys)})`;

/** The cache's entries: shared through PostgreSQL, with the ones in use held in memory. */
export function createEntryStore({ db }: Pick<Core, 'db'>) {
  const memory = new LRUCache<string, Entry>({
    maxSize: MEMORY_ROWS,
    sizeCalculation: ({ value }) => ROWS_PER_ENTRY + (Array.isArray(value) ? value.length : 0),
  });
  const reads = createFlights();

  async function read(keys: string[]) {
    for (const stored of await db.select().from(marketCache).where(hasKeyIn(keys))) {
      const held = memory.get(stored.key);
      if (!held || stored.fetchedAt > held.fetchedAt) memory.set(stored.key, stored);
    }
  }

  return {
    held: (key: string) => memory.get(key),
    hold: (entry: Entry) => void memory.set(entry.key, entry),

    /** Brings into memory what any instance has shared, in at most one query. */
    async recall(keys: string[]) {
      const unread = keys.filter((key) => !reads.has(key));
      if (unread.length) reads.add(unread, read(unread));
      await reads.landed(keys);
    },

    async share(entries: Entry[]) {
      if (!entries.length) return;
      // Ordered, so that two instances writing the same keys cannot deadlock.
      await db.execute(sql`
        insert into ${marketCache} (key, value, fetched_at, fresh_until)
        select * from jsonb_to_recordset(${JSON.stringify(entries)})
          as entry(key text, value jsonb, "fetchedAt" timestamptz, "freshUntil" timestamptz)
        order by key
        on conflict (key) do update
          set value = excluded.value, fetched_at = excluded.fetched_at, fresh_until = excluded.fresh_until`);
    },

    async expire(keys: string[]) {
      const freshUntil = new Date(0);
      await db.update(marketCache).set({ freshUntil }).where(hasKeyIn(keys));
      await reads.landed(keys);
      for (const key of keys) Object.assign(memory.get(key) ?? {}, { freshUntil });
    },
  };
}
