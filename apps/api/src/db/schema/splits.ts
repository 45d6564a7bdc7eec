import { date, doublePrecision, numeric, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { holdings } from './portfolio';

export const splits = pgTable(
  'splits',
  {
    symbol: text().notNull(),
    date: date().notNull(),
    ratio: doublePrecision().notNull(),
    closeBefore: doublePrecision().notNull(),
    /** The feed changed to the new shares at some time between these two. */
    oldUntil: instant().notNull(),
    newFrom: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.symbol, table.date] }),
    // A split that shows during a halt seems to fall on each next day in turn.
    unique().on(table.symbol, table.ratio, table.closeBefore),
  ],
);

/** Each followed stock's last quote that no unrecorded split could have moved. */
export const trustedPrices = pgTable('trusted_prices', {
  symbol: text().primaryKey(),
  price: doublePrecision().notNull(),
  previousClose: doublePrecision(),
  asOf: instant().notNull(),
  seenAt: instant().notNull(),
  /** When its candles last had their daily search for splits. */
  inspectedAt: instant(),
});

/** An offer stands while the holding still has this symbol, quantity and cost. */
export const splitOffers = pgTable('split_offers', {
  holdingId: uuid()
    .primaryKey()
    .references(() => holdings.id, { onDelete: 'cascade' }),
  symbol: text().notNull(),
  quantity: numeric().notNull(),
  avgCost: numeric().notNull(),
  date: date().notNull(),
  /** Of all the splits that the user has not answered. */
  ratio: doublePrecision().notNull(),
});
