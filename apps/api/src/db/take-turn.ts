import { sql } from 'drizzle-orm';
import type { Queryable } from './connect';

/** Waits until no other transaction, in any process, has this turn, and keeps it until this one ends. */
export const takeTurn = (transaction: Queryable, topic: string, subject = '') =>
  transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${topic}), hashtext(${subject}))`);
