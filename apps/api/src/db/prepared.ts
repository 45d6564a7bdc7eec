import { sql, type Column } from 'drizzle-orm';
import type { Queryable } from './connect';

/** Builds a statement once for each database, since building one costs more than running it. For hot paths. */
export function preparedOnce<Statement>(prepare: (db: Queryable) => Statement) {
  const statements = new WeakMap<Queryable, Statement>();
  return (db: Queryable) => {
    const statement = statements.get(db) ?? prepare(db);
    statements.set(db, statement);
    return statement;
  };
}

/** A prepared statement's optional filter. */
export const eqIfGiven = (column: Column, name: string) =>
  sql`(${sql.placeholder(name)}::text is null or ${column} = ${sql.placeholder(name)})`;
