import type { Conversation, ConversationKind } from '@wontak/contracts/conversations';
import type { Allowance } from '@wontak/contracts/membership';
import { and, gte, lt, sql } from 'drizzle-orm';
import type { Core } from '../../../core';
import { given, preparedOnce } from '../../../db/prepared';
import { conversations } from '../../../db/schema/conversations';
import { defineRefusal, Refusal } from '../../../http/refusal';
import { advanceMission } from '../../membership/missions';
import { spendAllowance } from '../../membership/usage';
import { ownConversation, readConversation } from '../history';
import { failRunsNow, isRunning } from './fail-runs';
import type { LiveRun } from './live-run';
import { announceOutcome, type Outcome } from './signals';

const allowanceFor: Record<ConversationKind, Allowance> = {
  prechat: 'prechat',
  debate: 'debates',
  stockAnalysis: 'analyses',
  portfolioAnalysis: 'analyses',
};

const notClosing = defineRefusal(409, 'not_closing', {
  ko: '아직 결론이 나오지 않았어요.',
  en: 'There is no result to receive yet.',
});

const markDone = preparedOnce((db) =>
  db
    .update(conversations)
    .set({ status: 'done' })
    .where(
      and(
        ownConversation(sql.placeholder('userId'), sql.placeholder('id')),
        isRunning,
        gte(conversations.receiptDueAt, given('now')),
      ),
    )
    .returning({
      kind: conversations.kind,
      announced: sql`case when ${conversations.runner} <> ${given('runner')} then ${announceOutcome} end`,
    })
    .prepare('mark_done'),
);

interface Receipt {
  userId: string;
  id: string;
  /** This process. It needs no announcement, which would make all receipts commit one at a time. */
  runner: string;
  /** The run, if this process is streaming it. */
  live: LiveRun | undefined;
}

/** Reveals and charges for a closing run. For one that has ended, it only tells how: `done` or `failed`. */
export async function takeReceipt(core: Core, { userId, id, runner, live }: Receipt): Promise<Conversation> {
  const now = core.clock.now();
  const own = ownConversation(userId, id);
  try {
    const taken = await core.db.transaction(async (transaction) => {
      const [run] = await markDone(transaction).execute({ userId, id, runner, now });
      if (run) await spendAllowance(transaction, userId, allowanceFor[run.kind], now);
      if (run?.kind === 'debate') await advanceMission(transaction, userId, 'debate', now);
      return run;
    });
    if (taken) live?.ending.abort('done' satisfies Outcome);
    else await failRunsNow(core, and(own, lt(conversations.receiptDueAt, now)), 'no_receipt');
  } catch (error) {
    if (error instanceof Refusal) await failRunsNow(core, own, 'quota_exceeded');
    throw error;
  }

  const conversation = await readConversation(core.db, userId, id, live?.sheet);
  if (conversation.status === 'running') throw notClosing();
  return conversation;
}
