import { and, eq, sql } from 'drizzle-orm';
import type { Database, Queryable } from '../../db/connect';
import { onlyRow } from '../../db/only-row';
import { conversations } from '../../db/schema/conversations';
import { defineRefusal } from '../../http/refusal';
import { ownConversation } from '../conversations/history';
import { newMessage, readMessages, storeMessages } from '../conversations/messages';
import type { Tally } from '../conversations/speech';
import { subjectColumns, type Subject } from '../conversations/subject';
import { spendAllowance } from '../membership/usage';

const prechatNotFound = defineRefusal(404, 'prechat_not_found', {
  ko: '이 종목에 대해 나눈 대화를 찾을 수 없어요. 이미 삭제됐을 수 있어요.',
  en: 'We could not find that chat about this stock. It may have been deleted.',
});

export async function readPrechat(db: Queryable, userId: string, symbol: string, id: string) {
  const [row] = await db
    .select({ sheet: conversations.sheet })
    .from(conversations)
    .where(
      and(ownConversation(userId, id), eq(conversations.kind, 'prechat'), eq(conversations.symbol, symbol)),
    );
  if (!row) throw prechatNotFound();
  return { id, sheet: row.sheet, messages: await readMessages(db, id) };
}

export type Prechat = Awaited<ReturnType<typeof readPrechat>>;

interface Question {
  userId: string;
  prechat: Prechat | undefined;
  subject: Subject;
  text: string;
}

/** Counts and stores a question. One that went unanswered and is sent again stays one message. */
export const storeQuestion = (db: Database, { userId, prechat, subject, text }: Question, now: Date) =>
  db.transaction(async (transaction) => {
    await spendAllowance(transaction, userId, 'prechat', now);
    const columns = subjectColumns(subject);
    const { id } = await transaction
      .insert(conversations)
      .values({ ...columns, id: prechat?.id, userId, kind: 'prechat', status: 'done', createdAt: now })
      .onConflictDoUpdate({ target: conversations.id, set: columns })
      .returning({ id: conversations.id })
      .then(onlyRow);

    const earlier = prechat?.messages ?? [];
    const last = earlier.at(-1);
    if (last?.speaker === 'user' && last.text === text) return { id, question: last, thread: earlier };
    const question = newMessage({ speaker: 'user', round: 0, answers: null, text, citations: [] }, now);
    await storeMessages(transaction, [{ ...question, conversationId: id, position: earlier.length }]);
    return { id, question, thread: [...earlier, question] };
  });

export async function addTally(db: Queryable, id: string, tally: Tally) {
  await db
    .update(conversations)
    .set({
      inputTokens: sql`${conversations.inputTokens} + ${tally.inputTokens}`,
      outputTokens: sql`${conversations.outputTokens} + ${tally.outputTokens}`,
      withheldSentences: sql`${conversations.withheldSentences} + ${tally.withheldSentences}`,
    })
    .where(eq(conversations.id, id));
}
