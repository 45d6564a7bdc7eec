import type { Currency, Market } from '@wontak/contracts/common';
import type { HoldingSource } from '@wontak/contracts/portfolio';
import { index, numeric, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { owner } from './users';

export const holdings = pgTable(
  'holdings',
  {
    id: uuid().primaryKey(),
    userId: owner(),
    symbol: text().notNull(),
    market: text().$type<Market>().notNull(),
    /** Shown only when the listings lack the symbol. */
    name: text().notNull(),
    quantity: numeric().notNull(),
    avgCost: numeric().notNull(),
    currency: text().$type<Currency>().notNull(),
    source: text().$type<HoldingSource>().notNull(),
    brokerLinkId: uuid(),
    note: text().notNull().default(''),
    updatedAt: instant().notNull(),
    /** When the user last changed its stock, quantity or cost. Figures from before a split count the old shares. */
    lotChangedAt: instant(),
  },
  (table) => [index().on(table.userId), index().on(table.symbol)],
);

/** Keeps an edit that waited on another device from bringing a deleted row back. */
export const deletedHoldings = pgTable(
  'deleted_holdings',
  { userId: owner(), id: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

export const cashBalances = pgTable('cash_balances', {
  userId: owner().primaryKey(),
  krw: numeric().notNull(),
  usd: numeric().notNull(),
  updatedAt: instant().notNull(),
});
