import { boolean, date, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import type { Listing, Statements } from '../../integrations/kis/market-source';
import { instant } from '../columns';

/** A delisted stock keeps its row, since holdings and saved debates still name it. */
export const listings = pgTable('listings', {
  symbol: text().primaryKey(),
  listing: jsonb().$type<Listing>().notNull(),
  delisted: boolean().notNull(),
  loadedAt: instant().notNull(),
});

/** An expired row stays, as the last known value for when the feed fails. */
export const marketCache = pgTable('market_cache', {
  key: text().primaryKey(),
  value: jsonb(),
  fetchedAt: instant().notNull(),
  freshUntil: instant().notNull(),
});

/** The days that the feed has confirmed. They override the holiday rules. */
export const krxDays = pgTable('krx_days', {
  date: date().primaryKey(),
  open: boolean().notNull(),
});

export const usStatements = pgTable('us_statements', {
  symbol: text().primaryKey(),
  statements: jsonb().$type<Statements>().notNull(),
});
