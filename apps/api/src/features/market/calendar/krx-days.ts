import { addDays, seoulDay } from '@wontak/rules/seoul';
import { sql } from 'drizzle-orm';
import type { Core } from '../../../core';
import { krxDays } from '../../../db/schema/market';
import type { MarketSource } from '../../../integrations/kis/market-source';
import { createLocalCopy } from '../local-copy';

/** What one call returns. KIS asks for no more than about one a day. */
const DAYS_AHEAD = 23;

/** The feed's word on which days KRX opens. */
export function createKrxDays(core: Core, source: MarketSource) {
  const { db, clock } = core;
  const copy = createLocalCopy(core, new Map<string, boolean>(), async () => {
    const days = await db.select().from(krxDays);
    return new Map(days.map(({ date, open }) => [date, open]));
  });

  async function refresh() {
    const today = seoulDay(clock.now());
    const days = await source.krxCalendar({ from: today, to: addDays(today, DAYS_AHEAD) });
    if (!days.some((day) => day.open)) throw new Error('The KRX calendar came with no open day');
    await db
      .insert(krxDays)
      .values(days)
      .onConflictDoUpdate({ target: krxDays.date, set: { open: sql`excluded.open` } });
    await copy.reload();
  }

  return {
    isOpen: (date: string) => copy.current().get(date),
    refresh,
    async prepare() {
      if (!(await copy.reload()).has(seoulDay(clock.now()))) await refresh();
    },
  };
}
