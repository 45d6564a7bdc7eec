import { Id, Instant } from '@wontak/contracts/common';
import type { Conversation, ConversationSummary } from '@wontak/contracts/conversations';
import { and, desc, eq, ne, notExists, sql, type Placeholder } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { Core } from '../../core';
import type { Queryable } from '../../db/connect';
import { preparedOnce } from '../../db/prepared';
import { conclusions, conversations } from '../../db/schema/conversations';
import { notFound } from '../../http/common-refusals';
import { defineRefusal } from '../../http/refusal';
import { readVerdict, revealedConclusion, toConclusion } from './conclusions';
import { readMessages } from './messages';
import { failRuns } from './runs/fail-runs';

const PAGE_SIZE = 30;

const badCursor = defineRefusal(400, 'invalid', {
  ko: 'cursor: 앞 페이지의 next 값이 아니에요.',
  en: 'cursor: not the `next` of an earlier page.',
});

const summaryColumns = {
  id: conversations.id,
  kind: conversations.kind,
  status: conversations.status,
  failure: conversations.failure,
  symbol: conversations.symbol,
  stock: conversations.stock,
  judgment: conclusions.judgment,
  createdAt: conversations.createdAt,
};

export const ownConversation = (userId: string | Placeholder, id: string | Placeholder) =>
  and(eq(conversations.id, id), eq(conversations.userId, userId));

function olderThan(cursor: string) {
  const place = z.tuple([Instant.startsWith('2'), Id]).safeParse(cursor.split('_')).data;
  if (!place) throw badCursor();
  return sql`(${conversations.createdAt}, ${conversations.id}) < (${place[0]}, ${place[1]})`;
}

export async function listHistory(
  db: Queryable,
  userId: string,
  { cursor, symbol }: { cursor?: string; symbol?: string },
): Promise<{ items: ConversationSummary[]; next: string | null }> {
  const rows = await db
    .select(summaryColumns)
    .from(conversations)
    .leftJoin(conclusions, revealedConclusion)
    .where(
      and(
        eq(conversations.userId, userId),
        ne(conversations.kind, 'prechat'),
        symbol ? eq(conversations.symbol, symbol) : undefined,
        cursor ? olderThan(cursor) : undefined,
      ),
    )
    .orderBy(desc(conversations.createdAt), desc(conversations.id))
    .limit(PAGE_SIZE + 1);
  const items = rows.slice(0, PAGE_SIZE).map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
  const last = rows.length > PAGE_SIZE ? items.at(-1) : undefined;
  return { items, next: last ? `${last.createdAt}_${last.id}` : null };
}

const selectConversation = preparedOnce((db) =>
  db
    .select({
      ...summaryColumns,
      language: conversations.language,
      prechatId: conversations.prechatId,
      sheet: conversations.sheet,
      contextSnapshot: conversations.contextSnapshot,
      withheldSentences: conversations.withheldSentences,
      tokens: { input: conversations.inputTokens, output: conversations.outputTokens },
    })
    .from(conversations)
    .leftJoin(conclusions, revealedConclusion)
    .where(ownConversation(sql.placeholder('userId'), sql.placeholder('id')))
    .prepare('conversation'),
);

export async function readConversation(db: Queryable, userId: string, id: string): Promise<Conversation> {
  const [row] = await selectConversation(db).execute({ userId, id });
  if (!row) throw notFound();
  const [messages, verdict] = await Promise.all([readMessages(db, id), row.judgment && readVerdict(db, id)]);
  return {
    ...row,
    createdAt: row.createdAt.toISOString(),
    messages,
    conclusion: verdict ? toConclusion(verdict, row.language) : null,
  };
}

/** Stops it if it is running, and takes its pre-chat along unless another debate uses that. */
export const removeConversation = ({ db, clock }: Core, userId: string, id: string) =>
  db.transaction(async (transaction) => {
    await failRuns(transaction, ownConversation(userId, id), 'deleted', clock.now());
    const [removed] = await transaction
      .delete(conversations)
      .where(ownConversation(userId, id))
      .returning({ prechatId: conversations.prechatId });
    if (!removed) throw notFound();
    if (!removed.prechatId) return;
    const debates = alias(conversations, 'debates');
    const usingIt = transaction
      .select({ id: debates.id })
      .from(debates)
      .where(eq(debates.prechatId, removed.prechatId));
    await transaction
      .delete(conversations)
      .where(and(eq(conversations.id, removed.prechatId), notExists(usingIt)));
  });
