import { getTableColumns, sql, type Column, type Placeholder, type Table } from 'drizzle-orm';
import type { Queryable } from './connect';

/**
 * Builds a statement once for the pool, and once for each connection that runs it in a transaction, since building
 * one costs more than running it. For hot paths.
 */
export function preparedOnce<Statement>(prepare: (db: Queryable) => Statement) {
  const statements = new WeakMap<object, Statement>();
  return (db: Queryable) => {
    const statement = statements.get(db._.session) ?? prepare(db);
    statements.set(db._.session, statement);
    return statement;
  };
}

/** The values of a prepared insert, each named as its column. */
export const placeholders = <Name extends string>(...names: Name[]) =>
  Object.fromEntries(names.map((name) => [name, sql.placeholder(name)])) as Record<Name, Placeholder<Name>>;

/** A placeholder where Drizzle takes only SQL, as in an update. */
export const given = (name: string) => sql`${sql.placeholder(name)}`;

/**
 * Any number of rows for a prepared insert, from the JSON given as `rows`. They have the schema's field names,
 * and get no defaults.
 */
export function rowsFromJson(table: Table) {
  const fields = Object.entries(getTableColumns(table)).map(
    ([name, column]) => `"${name}" ${column.getSQLType()}`,
  );
  return sql`select * from json_to_recordset(${given('rows')}) as given(${sql.raw(fields.join())})`;
}

/** A prepared statement's optional filter. */
export const eqIfGiven = (column: Column, name: string) =>
  sql`(${sql.placeholder(name)}::text is null or ${column} = ${sql.placeholder(name)})`;
