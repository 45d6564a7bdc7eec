import type { Conversation, ConversationKind, ConversationSummary } from '@wontak/contracts/conversations';
import type { FactSheet } from '@wontak/contracts/facts';
import { percentChange } from '@wontak/rules/percent';
import { and, desc, eq, ne, notExists, sql, type Placeholder } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Core } from '../../core';
import type { Queryable } from '../../db/connect';
import { afterPageStart, PAGE_ROWS, pageStart, toPage } from '../../db/paging';
import { eqIfGiven, given, preparedOnce } from '../../db/prepared';
import { conclusions, conversations } from '../../db/schema/conversations';
import { trustedPrices } from '../../db/schema/splits';
import { notFound } from '../../http/common-refusals';
import { readSplits } from '../splits/share-basis';
import { readConditionRows, readVerdict, revealedConclusion, toConclusion } from './conclusions';
import { readMessages } from './messages';
import { failRuns } from './runs/fail-runs';
import { priceSinceDebate, splitsSinceDebate, toWatchedCondition } from './since-debate';

const summaryColumns = {
  id: conversations.id,
  kind: conversations.kind,
  status: conversations.status,
  failure: conversations.failure,
  symbol: conversations.symbol,
  stock: conversations.stock,
  price: conversations.price,
  judgment: conclusions.judgment,
  createdAt: conversations.createdAt,
};

export const ownConversation = (userId: string | Placeholder, id: string | Placeholder) =>
  and(eq(conversations.id, id), eq(conversations.userId, userId));

const selectPage = preparedOnce((db) =>
  db
    .select({ ...summaryColumns, latest: trustedPrices })
    .from(conversations)
    .leftJoin(conclusions, revealedConclusion)
    .leftJoin(trustedPrices, eq(trustedPrices.symbol, conversations.symbol))
    .where(
      and(
        eq(conversations.userId, sql.placeholder('userId')),
        ne(conversations.kind, 'prechat'),
        eqIfGiven(conversations.symbol, 'symbol'),
        eqIfGiven(conversations.kind, 'kind'),
        afterPageStart(conversations),
      ),
    )
    .orderBy(desc(conversations.createdAt), desc(conversations.id))
    .limit(PAGE_ROWS)
    .prepare('history_page'),
);

/** Three queries, and no call to the feed: the prices are those that the jobs last saw. */
export async function listHistory(
  db: Queryable,
  userId: string,
  { cursor, symbol, kind }: { cursor?: string; symbol?: string; kind?: ConversationKind },
): Promise<{ items: ConversationSummary[]; next: string | null }> {
  const rows = await selectPage(db).execute({ userId, symbol, kind, ...pageStart(cursor) });
  const concluded = rows.filter(({ judgment }) => judgment);
  const ids = concluded.map(({ id }) => id);
  const [recorded, conditionRows] = await Promise.all([
    readSplits(db, concluded),
    readConditionRows(db, ids),
  ]);
  return toPage(
    rows.map((row) => {
      const { price, latest, ...summary } = row;
      const { ratio, priceThen } = splitsSinceDebate(recorded, row);
      const priceNow = row.judgment && priceSinceDebate(recorded, row, latest);
      return {
        ...summary,
        conditions: conditionRows
          .filter(({ conversationId }) => conversationId === row.id)
          .map((condition) => toWatchedCondition(condition, ratio)),
        changeSince: priceThen && priceNow ? percentChange(priceThen, priceNow) : null,
      };
    }),
  );
}

const selectConversation = preparedOnce((db) =>
  db
    .select({
      ...summaryColumns,
      language: conversations.language,
      prechatId: conversations.prechatId,
      sheet: sql<FactSheet>`case when ${given('needsSheet')} then ${conversations.sheet} end`,
      contextSnapshot: conversations.contextSnapshot,
      summary: conversations.summary,
      withheldSentences: conversations.withheldSentences,
      tokens: { input: conversations.inputTokens, output: conversations.outputTokens },
    })
    .from(conversations)
    .leftJoin(conclusions, revealedConclusion)
    .where(ownConversation(sql.placeholder('userId'), sql.placeholder('id')))
    .prepare('conversation'),
);

/** Its sheet is most of the reading, so a caller who has that at hand passes it. */
export async function readConversation(
  db: Queryable,
  userId: string,
  id: string,
  sheet?: FactSheet,
): Promise<Conversation> {
  const [row] = await selectConversation(db).execute({ userId, id, needsSheet: !sheet });
  if (!row) throw notFound();
  const [messages, verdict] = await Promise.all([
    readMessages(db, row.id),
    row.judgment && readVerdict(db, row.id, row),
  ]);
  const { price, summary, ...conversation } = row;
  return {
    ...conversation,
    sheet: sheet ?? row.sheet,
    ...(summary && row.status === 'done' && { summary }),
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
