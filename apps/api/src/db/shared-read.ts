import DataLoader from 'dataloader';
import { sql, type Column } from 'drizzle-orm';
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

/**
 * A prepared read of one key's rows. Those asked for in the same turn of the event loop, with equal `values`, share
 * a query. A key must be spelled as the database spells it, so it is never a user's own text.
 */
export function sharedRead<Key extends string, Row extends Record<Key, string>>(
  keyField: Key,
  prepare: (db: Queryable) => { execute(values: Values): Promise<Row[]> },
) {
  const loaderFor = preparedOnce((db) => {
    const statement = prepare(db);
    let asked = 0;

    async function answer(asks: readonly Ask[]) {
      const answers = new Map<Ask, Row[] | undefined>();
      const queries = [...groupBy(asks, ({ values }) => JSON.stringify(values)).values()].map(
        async (alike) => {
          const rows = await statement.execute({ ...alike[0]?.values, keys: alike.map(({ key }) => key) });
          const byKey = groupBy<Row, string>(rows, (row) => row[keyField]);
          for (const ask of alike) answers.set(ask, byKey.get(ask.key));
        },
      );
      await Promise.all(queries);
      return asks.map((ask) => answers.get(ask) ?? []);
    }

    // Node accepts one connection a turn of the event loop, so a crowd arrives in single file.
    async function whenAsksPause(send: () => void) {
      const deadline = performance.now() + LONGEST_WAIT_MS;
      let seen;
      do {
        seen = asked;
        await nextTurn();
      } while (asked > seen && performance.now() < deadline);
      send();
    }

    const loader = new DataLoader(answer, {
      cache: false,
      maxBatchSize: MOST_KEYS,
      batchScheduleFn: whenAsksPause,
    });
    return (ask: Ask) => {
      const rows = loader.load(ask);
      asked++;
      return rows;
    };
  });

  return (db: Queryable, key: string, values: Values = {}): Promise<readonly Row[]> =>
    loaderFor(db)({ key, values });
}
