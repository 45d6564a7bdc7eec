import type { BrokerCash, BrokerId, LinkFault } from '@wontak/contracts/brokers';
import type { Currency, Market } from '@wontak/contracts/common';
import type { HoldingSource } from '@wontak/contracts/portfolio';
import {
  boolean,
  index,
  jsonb,
  numeric,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { owner } from './users';

export const brokerLinks = pgTable(
  'broker_links',
  {
    id: uuid().primaryKey(),
    userId: owner(),
    broker: text().$type<BrokerId>().notNull(),
    accountHash: text().notNull(),
    accountEnding: text().notNull(),
    keyHash: text().notNull(),
    sealedCredentials: text().notNull(),
    domesticOnly: boolean().notNull(),
    cash: jsonb().$type<BrokerCash>().notNull(),
    /** Of the last sync that succeeded. */
    lastSyncAt: instant().notNull(),
    fault: text().$type<LinkFault>(),
    createdAt: instant().notNull(),
  },
  (table) => [uniqueIndex().on(table.userId, table.accountHash)],
);

/** Apart from the links, because a key's token has to outlast an attempt with a mistyped account number. */
export const brokerTokens = pgTable(
  'broker_tokens',
  {
    keyHash: text().primaryKey(),
    userId: owner(),
    sealedToken: text(),
    expiresAt: instant(),
    /** Until then, one process has the key to itself. */
    leasedUntil: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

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
    brokerLinkId: uuid().references(() => brokerLinks.id, { onDelete: 'cascade' }),
    note: text().notNull().default(''),
    updatedAt: instant().notNull(),
    /** When the user last changed its stock, quantity or cost. Figures from before a split count the old shares. */
    lotChangedAt: instant(),
  },
  (table) => [index().on(table.userId), index().on(table.symbol), index().on(table.brokerLinkId)],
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
