import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

export const rateLimits = pgTable('rate_limits', {
  keyHash: text().primaryKey(),
  count: integer().notNull(),
  resetsAt: instant().notNull(),
});
