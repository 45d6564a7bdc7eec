import type { ProductId } from '@wontak/contracts/billing';
import type { MissionId, PointEntry } from '@wontak/contracts/garden';
import type { Allowance } from '@wontak/contracts/membership';
import type { Entitlement } from '@wontak/rules/standing';
import { date, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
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

/** Subscriptions and days of Pro share a table, so that a tier costs one index scan. */
export const entitlements = pgTable(
  'entitlements',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owner(),
    source: text().$type<Entitlement['source']>().notNull(),
    /** The store's name for a subscription. Being unique, it ties every receipt for it to one account. */
    subscriptionId: text().unique(),
    productId: text().$type<ProductId>(),
    grantedAt: instant().notNull(),
    endsAt: instant().notNull(),
  },
  (table) => [index().on(table.userId, table.endsAt)],
);

/** A ledger: rows are only added, and the balance is their sum. */
export const pointEntries = pgTable(
  'point_entries',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owner(),
    reason: text().$type<PointEntry['reason']>().notNull(),
    amount: integer().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId, table.createdAt, table.id)],
);

export const missionProgress = pgTable(
  'mission_progress',
  {
    userId: owner(),
    missionId: text().$type<MissionId>().notNull(),
    /** A Seoul day. */
    date: date().notNull(),
    count: integer().notNull(),
    /** How many of `count` have been paid for. */
    claimed: integer().notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.userId, table.missionId, table.date] })],
);
