import { bigint, index, numeric, pgTable, primaryKey, text, boolean } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { owner } from './users';

export const watchItems = pgTable(
  'watch_items',
  {
    userId: owner(),
    symbol: text().notNull(),
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    alertAbove: numeric(),
    alertBelow: numeric(),
    /** The level has raised its alert, and raises no other until the price returns or the level is edited. */
    aboveReached: boolean().notNull().default(false),
    belowReached: boolean().notNull().default(false),
    /** The time of the quote that last changed those two. An older quote cannot change them back. */
    judgedAt: instant(),
    /** When the user last changed a level. A level set after a split is already on the new basis. */
    levelsSetAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.symbol] }), index().on(table.symbol)],
);
