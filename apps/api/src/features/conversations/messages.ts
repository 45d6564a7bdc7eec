import type { Message } from '@wontak/contracts/conversations';
import { eq, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Queryable } from '../../db/connect';
import { preparedOnce } from '../../db/prepared';
import { messages } from '../../db/schema/conversations';

export type MessageDraft = Omit<Message, 'id' | 'createdAt'>;

export const newMessage = (draft: MessageDraft, now: Date): Message => ({
  ...draft,
  id: randomUUID(),
  createdAt: now.toISOString(),
});

export type PlacedMessage = Message & { conversationId: string; position: number };

export async function storeMessages(db: Queryable, placed: PlacedMessage[]) {
  // One JSON parameter costs a fraction of what a row of parameters for each message does.
  const rows = placed.map(({ conversationId, createdAt, ...row }) => ({
    ...row,
    conversation_id: conversationId,
    created_at: createdAt,
  }));
  await db.execute(
    sql`insert into ${messages} select * from json_populate_recordset(null::${messages}, ${JSON.stringify(rows)})`,
  );
}

const selectMessages = preparedOnce((db) =>
  db
    .select()
    .from(messages)
    .where(eq(messages.conversationId, sql.placeholder('id')))
    .orderBy(messages.position, messages.createdAt)
    .prepare('messages'),
);

export async function readMessages(db: Queryable, id: string): Promise<Message[]> {
  const rows = await selectMessages(db).execute({ id });
  return rows.map(({ conversationId, position, section, createdAt, ...message }) => ({
    ...message,
    ...(section && { section }),
    createdAt: createdAt.toISOString(),
  }));
}
