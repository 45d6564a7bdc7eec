import { pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { owner } from './users';

/** Never pruned: a phone may replay an edit after any time in a drawer. */
export const appliedEdits = pgTable(
  'applied_edits',
  { userId: owner(), keyHash: text().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.keyHash] })],
);
