import type { Message } from '@wontak/contracts/conversations';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Queryable } from '../../db/connect';
import { messages } from '../../db/schema/conversations';

export type MessageDraft = Omit<Message, 'id' | 'createdAt'>;

export const newMessage = (draft: MessageDraft, now: Date): Message => ({
  ...draft,
  id: randomUUID(),
  createdAt: now.toISOString(),
});

export async function storeMessage(
  db: Queryable,
  conversationId: string,
  position: number,
  message: Message,
) {
  await db
    .insert(messages)
    .values({ ...message, conversationId, position, createdAt: new Date(message.createdAt) });
}

export async function readMessages(db: Queryable, id: string): Promise<Message[]> {
  const rows = await db
    .select()
    .from(messages)
    .where(eq(messages.conversationId, id))
    .orderBy(messages.position, messages.createdAt);
  return rows.map(({ conversationId, position, createdAt, ...message }) => ({
    ...message,
    createdAt: createdAt.toISOString(),
  }));
}
