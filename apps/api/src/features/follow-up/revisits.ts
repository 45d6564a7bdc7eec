import type { Revisit } from '@wontak/contracts/follow-up';
import { and, desc, eq, not, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/connect';
import { preparedOnce } from '../../db/prepared';
import { alerts } from '../../db/schema/alerts';
import { conversations } from '../../db/schema/conversations';
import { notFound } from '../../http/common-refusals';
import { ownConversation } from '../conversations/history';

const SHOWN = 3;

// A met condition counts as seen once its alert is read, so Home's card and the bell never disagree.

const selectUnseen = preparedOnce((db) =>
  db
    .selectDistinctOn([conversations.id], {
      conversationId: conversations.id,
      stock: conversations.stock,
      detail: alerts.detail,
      raisedAt: alerts.createdAt,
    })
    .from(alerts)
    .innerJoin(conversations, eq(conversations.id, alerts.conversationId))
    .where(and(eq(alerts.userId, sql.placeholder('userId')), not(alerts.read)))
    .orderBy(conversations.id, desc(alerts.createdAt))
    .prepare('unseen_conditions'),
);

export async function readRevisits(db: Queryable, userId: string): Promise<Revisit[]> {
  const unread = await selectUnseen(db).execute({ userId });
  return unread
    .sort((a, b) => b.raisedAt.getTime() - a.raisedAt.getTime())
    .flatMap(({ conversationId, stock, detail }) =>
      stock && detail.type === 'condition' ? { conversationId, stock, condition: detail.condition } : [],
    )
    .slice(0, SHOWN);
}

export async function markSeen(db: Queryable, userId: string, id: string) {
  if (!(await db.$count(conversations, ownConversation(userId, id)))) throw notFound();
  await db
    .update(alerts)
    .set({ read: true })
    .where(and(eq(alerts.conversationId, id), not(alerts.read)));
}
