import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** A broken connection, no room or connections left, a shutdown, and a standby after a failover. */
const OUTAGE_CODES = /^(08|53|57|25006)/;

/** Whether a query failed because the database is away, and through no fault of its own. */
export function isOutage(error: unknown) {
  if (!(error instanceof DrizzleQueryError)) return false;
  const { cause } = error;
  // The driver gives a lost connection no code. A TypeError is a value that it could not write.
  return cause instanceof pg.DatabaseError
    ? OUTAGE_CODES.test(cause.code ?? '')
    : !(cause instanceof TypeError);
}
