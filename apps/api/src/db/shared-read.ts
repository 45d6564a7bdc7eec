import DataLoader from 'dataloader';
import { is, sql, type Column } from 'drizzle-orm';
import { PgTransaction } from 'drizzle-orm/pg-core';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { groupBy } from '../lib/in-groups';
import type { Queryable } from './connect';
import { preparedOnce } from './prepared';

type Values = Record<string, unknown>;
interface Ask {
  key: string;
  values: Values;
}

/** More would make the first of a crowd wait for the last. */
const MOST_KEYS = 50;
const LONGEST_WAIT_MS = 10;

export const isAskedFor = (column: Column) => sql`${column} = any(${sql.placeholder('keys')})`;

/** Gathers asks until a turn of the event loop brings no more. Node accepts one connection a turn. */
function gather<Answer>(answerAll: (asks: readonly Ask[]) => Promise<Answer[]>) {
  let asked = 0;
  async function batchScheduleFn(send: () => void) {
    const deadline = performance.now() + LONGEST_WAIT_MS;
    let seen;
    do {
      seen = asked;
      await nextTurn();
    } while (asked > seen && performance.now() < deadline);
    send();
  }
  const loader = new DataLoader(answerAll, { cache: false, maxBatchSize: MOST_KEYS, batchScheduleFn });
  return (ask: Ask) => {
    const answer = loader.load(ask);
    // Counted afterwards, so that even the first ask waits through one whole turn.
    asked++;
    return answer;
  };
}

/**
 * A prepared read of one key's rows. Those asked for at the same moment, with equal `values`, share a query.
 * A key must be spelled as the database spells it.
 */
export function sharedRead<Key extends string, Row extends Record<Key, string>>(
  keyField: Key,
  prepare: (db: Queryable) => { execute(values: Values): Promise<Row[]> },
) {
  const statementOn = preparedOnce(prepare);
  const askOn = preparedOnce((db) =>
    gather(async (asks) => {
      const answers = new Map<Ask, Row[] | undefined>();
      async function query(alike: Ask[]) {
        const rows = await statementOn(db).execute({
          ...alike[0]?.values,
          keys: alike.map(({ key }) => key),
        });
        const byKey = groupBy<Row, string>(rows, (row) => row[keyField]);
        for (const ask of alike) answers.set(ask, byKey.get(ask.key));
      }
      await Promise.all([...groupBy(asks, ({ values }) => JSON.stringify(values)).values()].map(query));
      return asks.map((ask) => answers.get(ask) ?? []);
    }),
  );

  // A transaction has nobody to share with, and would wait with its locks held.
  return (db: Queryable, key: string, values: Values = {}): Promise<readonly Row[]> =>
    is(db, PgTransaction) ? statementOn(db).execute({ ...values, keys: [key] }) : askOn(db)({ key, values });
}
