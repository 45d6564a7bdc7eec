import type { AlertDetail } from '@wontak/contracts/alerts';
import { sql } from 'drizzle-orm';
import type { Queryable } from '../../db/connect';
import { alerts } from '../../db/schema/alerts';
import { users } from '../../db/schema/users';

export interface NewAlert {
  userId: string;
  /** Unique for the user: an alert whose key was raised before is skipped. */
  key: string;
  symbol?: string;
  conversationId?: string;
  detail: AlertDetail;
}

/** Stores any number of alerts in one query. */
export async function raiseAlerts(db: Queryable, raised: NewAlert[], now: Date) {
  if (!raised.length) return;
  // The join passes over a user who has just left. The order keeps two instances from deadlocking.
  await db.execute(sql`
    insert into ${alerts} (user_id, key, symbol, conversation_id, detail, created_at)
    select alert.*, ${now.toISOString()} from jsonb_to_recordset(${JSON.stringify(raised)})
      as alert("userId" uuid, key text, symbol text, "conversationId" uuid, detail jsonb)
    join ${users} on ${users.id} = alert."userId"
    order by alert."userId", alert.key
    for key share of ${users}
    on conflict (user_id, key) do nothing`);
}
