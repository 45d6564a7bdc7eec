import type { Allowance } from '@wontak/contracts/membership';
import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { owner } from './users';

export const usageCounters = pgTable(
  'usage_counters',
  {
    userId: owner(),
    /** A Seoul month (YYYY-MM) or, for pre-chat, a Seoul day. */
    period: text().notNull(),
    allowance: text().$type<Allowance>().notNull(),
    used: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.period, table.allowance] })],
);
