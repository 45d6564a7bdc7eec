import type { Message } from '@wontak/contracts/conversations';
import { randomUUID } from 'node:crypto';
import type { Queryable } from '../../db/connect';
import { preparedOnce, rowsFromJson } from '../../db/prepared';
import { messages } from '../../db/schema/conversations';
import { isAskedFor, sharedRead } from '../../db/shared-read';

export type MessageDraft = Omit<Message, 'id' | 'createdAt'>;

export const newMessage = (draft: MessageDraft, now: Date): Message => ({
  ...draft,
  id: randomUUID(),
  createdAt: now.toISOString(),
});

export type PlacedMessage = Message & { conversationId: string; position: number };

const insertMessages = preparedOnce((db) =>
  db.insert(messages).select(rowsFromJson(messages)).prepare('insert_messages'),
);

export async function storeMessages(db: Queryable, placed: PlacedMessage[]) {
  await insertMessages(db).execute({ rows: JSON.stringify(placed) });
}

const selectMessages = sharedRead('conversationId', (db) =>
  db
    .select()
    .from(messages)
    .where(isAskedFor(messages.conversationId))
    .orderBy(messages.position, messages.createdAt)
    .prepare('messages'),
);

export async function readMessages(db: Queryable, id: string): Promise<Message[]> {
  const rows = await selectMessages(db, id);
  return rows.map(({ conversationId, position, section, createdAt, ...message }) => ({
    ...message,
    ...(section && { section }),
    createdAt: createdAt.toISOString(),
  }));
}
